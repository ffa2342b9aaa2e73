import { useState, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { SPACING } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { FooterFontScaleLimit } from './FooterFontScaleLimit';
import { barClearances, useRegisterHeight } from './toastLayout';

/** Covers the panel's margin and padding beyond the bottom inset, and a gap. */
const TOAST_GAP = 2 * SPACING.medium;

/** Keeps toasts above itself, because on iOS they are drawn over a sheet. */
export function SheetFooter({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  const [height, setHeight] = useState(0);
  useRegisterHeight(barClearances, useBottomInset() + height + TOAST_GAP);
  return (
    <View onLayout={(event) => setHeight(event.nativeEvent.layout.height)} style={style}>
      <FooterFontScaleLimit>{children}</FooterFontScaleLimit>
    </View>
  );
}
