import { createContext, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '@/constants/theme';

export const IsInButtonRowContext = createContext(false);

/** Buttons share the row's width, the main one taking most of it, and wrap when they do not fit. */
export function ButtonRow({ style, ...props }: ViewProps): ReactElement {
  return (
    <IsInButtonRowContext value={true}>
      <View {...props} style={[styles.row, style]} />
    </IsInButtonRowContext>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
});
