import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Skeleton } from '@/components/ui/Skeleton';
import { RADII, SIZES, SPACING } from '@/constants/theme';

const SUBSCRIBER_CARD_HEIGHT = 132;

export function TaskSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenScrollView>
      <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.content}>
        <Skeleton height={SUBSCRIBER_CARD_HEIGHT} radius={RADII.card} />
        {[SIZES.input, SIZES.input, SIZES.multilineInput].map((height, index) => (
          <View key={index} style={styles.field}>
            <Skeleton width="35%" height={14} />
            <Skeleton height={height} />
          </View>
        ))}
      </View>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.page },
  field: { gap: SPACING.small },
});
