import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Skeleton } from '@/components/ui/Skeleton';
import { RADII, SIZES, SPACING } from '@/constants/theme';

export function HistorySkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t('common.loading')} style={styles.rightAligned}>
      <Skeleton height={64} width="80%" radius={RADII.card} />
      <Skeleton height={14} width="55%" />
      <Skeleton height={44} width="65%" radius={RADII.card} />
      <Skeleton height={14} width="55%" />
    </View>
  );
}

export function ComposerSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={38} width="80%" radius={RADII.round} />
      <Skeleton height={17} width={64} />
      <Skeleton height={SIZES.multilineInput} />
      <View style={styles.rightAligned}>
        <Skeleton height={SIZES.primaryButton} width="40%" radius={RADII.round} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  rightAligned: { alignItems: 'flex-end', gap: SPACING.medium },
});
