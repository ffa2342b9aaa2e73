import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { RADII, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  testID: string;
  children: ReactNode;
}

/** One row of a section's card. The list is virtualized, so each row draws its own part of the card. */
export function CardSegment({ isFirst, isLast, testID, children }: CardSegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <View testID={testID} style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      <View style={!isFirst && styles.divided}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  segment: {
    paddingHorizontal: SPACING.card,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: {
    paddingTop: 2,
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  last: {
    marginBottom: SPACING.medium,
    paddingBottom: 2,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
}));
