import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { RADII, SIZES, SPACING } from '@/constants/theme';

export function TicketListSkeleton({ cardCount }: { cardCount: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={styles.card}>
          <Skeleton width={SIZES.badge} height={SIZES.badge} radius={RADII.round} />
          <View style={styles.content}>
            <Skeleton width={112} height={22} />
            <Skeleton width="85%" height={16} />
            <Skeleton width="55%" height={12} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.small },
  card: { flexDirection: 'row', gap: SPACING.medium },
  content: { flex: 1, gap: SPACING.small },
});
