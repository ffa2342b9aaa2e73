import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { CHIP_TARGET_PADDING } from './Chip';

interface ChipRowProps {
  children: ReactNode;
  /** Wraps onto more lines instead of scrolling, so that every choice is visible. */
  wrap?: boolean;
}

/** Expects a parent with page margins, and scrolls across them to the screen edges. */
export function ChipRow({ children, wrap = false }: ChipRowProps): ReactElement {
  if (wrap) return <View style={styles.wrappingRow}>{children}</View>;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollingRow}
      contentContainerStyle={styles.scrollingContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginVertical: -CHIP_TARGET_PADDING },
  scrollingRow: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -SPACING.page,
    marginVertical: -CHIP_TARGET_PADDING,
  },
  scrollingContent: { gap: 6, paddingHorizontal: SPACING.page },
});
