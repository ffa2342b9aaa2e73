import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { RADII, SIZES, SPACING } from '@/constants/theme';

const ROW_COUNT = 4;

export function TaskListSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      <View style={styles.heading}>
        <Skeleton width={96} height={12} />
      </View>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Card key={index} style={styles.row}>
          <Skeleton width={SIZES.badge} height={SIZES.badge} radius={RADII.round} />
          <View style={styles.lines}>
            <Skeleton width="35%" height={12} />
            <Skeleton width="60%" height={16} />
            <Skeleton width="85%" height={12} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.small },
  heading: { padding: SPACING.tiny, paddingTop: SPACING.small },
  row: { flexDirection: 'row', gap: SPACING.medium },
  lines: { flex: 1, gap: 10, paddingVertical: 2 },
});
