import { use, type ReactElement, type Ref } from 'react';
import { RefreshControl, StyleSheet, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { ScreenLayoutContext } from './Screen';

/** Leaves room below the caret for the rest of the field and its error. */
const CARET_CLEARANCE = 48;

interface ScreenScrollViewProps extends ScrollViewProps {
  ref?: Ref<KeyboardAwareScrollViewRef>;
  /** Enables pull to refresh. */
  onRefresh?: () => void;
  refreshing?: boolean;
  /** The distance that the caret keeps from the keyboard; by default it clears the footer. */
  bottomOffset?: number;
}

export function ScreenScrollView({
  onRefresh,
  refreshing = false,
  contentContainerStyle,
  children,
  ...props
}: ScreenScrollViewProps): ReactElement {
  const { colors } = useTheme();
  const { bottomPadding, footerHeight, scrollingTitle } = use(ScreenLayoutContext);
  return (
    <KeyboardAwareScrollView
      keyboardShouldPersistTaps="handled"
      bottomOffset={footerHeight + CARET_CLEARANCE}
      refreshControl={
        onRefresh && (
          <RefreshControl refreshing={refreshing} onRefresh={onRefresh} tintColor={colors.textMuted} />
        )
      }
      {...props}
      contentContainerStyle={[styles.content, { paddingBottom: bottomPadding }, contentContainerStyle]}
    >
      {scrollingTitle}
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.medium, paddingHorizontal: SPACING.page },
});
