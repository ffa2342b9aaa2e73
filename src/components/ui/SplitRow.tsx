import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { MaxFontScaleContext } from './BarFontScaleLimit';

const DEFAULT_MIN_CONTENT_WIDTH = 112;

interface SplitRowProps {
  children: ReactNode;
  trailing?: ReactNode;
  /** The width that `children` need at 100% text. */
  minContentWidth?: number;
}

/** Fills the rest of a row. `trailing` moves below the text when a narrow screen or large text leaves no room. */
export function SplitRow({
  children,
  trailing,
  minContentWidth = DEFAULT_MIN_CONTENT_WIDTH,
}: SplitRowProps): ReactElement {
  const fontScale = Math.min(useWindowDimensions().fontScale, use(MaxFontScaleContext));
  return (
    <View style={styles.row}>
      <View style={[styles.content, { flexBasis: minContentWidth * fontScale }]}>{children}</View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.small,
    rowGap: SPACING.tiny,
  },
  content: { flexGrow: 1, flexShrink: 1 },
  trailing: { maxWidth: '100%' },
});
