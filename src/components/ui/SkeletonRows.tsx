import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { ListCard } from './ListCard';
import { Skeleton } from './Skeleton';

interface SkeletonRowsProps {
  rowCount?: number;
}

/** The loading state of a `ListCard` of rows. */
export function SkeletonRows({ rowCount = 3 }: SkeletonRowsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListCard accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={SIZES.badge} height={SIZES.badge} radius={RADII.round} />
          <View style={styles.lines}>
            <Skeleton width="55%" height={14} />
            <Skeleton width="80%" height={11} />
          </View>
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.medium, paddingVertical: 11 },
  lines: { flex: 1, gap: SPACING.small },
});
