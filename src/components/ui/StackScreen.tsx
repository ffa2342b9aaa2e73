import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { MAX_FONT_SCALE, SPACING } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { createStylesHook } from '@/hooks/useTheme';
import { BarFontScaleLimit } from './BarFontScaleLimit';
import { FooterFontScaleLimit } from './FooterFontScaleLimit';
import { IconButton } from './IconButton';
import { Screen } from './Screen';
import { ScreenTitle } from './ScreenTitle';
import { SplitRow } from './SplitRow';
import { Text } from './Text';
import { ToastSpacer } from './ToastSpacer';

interface StackScreenProps {
  title: string;
  subtitle?: string;
  /** At large text, moves the title and subtitle into the `ScreenScrollView` among `children`. */
  hasScrollingTitle?: boolean;
  onBack: () => void;
  backVariant?: 'back' | 'close';
  trailing?: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Has no page margins; `ScreenScrollView` adds them. */
  children: ReactNode;
}

export function StackScreen({
  title,
  subtitle,
  hasScrollingTitle = false,
  onBack,
  backVariant = 'back',
  trailing,
  footer,
  children,
}: StackScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const isNarrowScreen = useIsNarrowScreen();
  const isLargeText = useIsLargeText();
  const isTitleCompact = isLargeText || (isNarrowScreen && Boolean(trailing));
  const isTitleScrolling = hasScrollingTitle && isLargeText;
  const [footerHeight, setFooterHeight] = useState(0);
  const footerLayout = footer ? { footerHeight, bottomPadding: SPACING.page } : {};

  return (
    <Screen
      {...footerLayout}
      scrollingTitle={isTitleScrolling && <ScreenTitle title={title} subtitle={subtitle} />}
    >
      <View
        style={[styles.header, isNarrowScreen && styles.narrowHeader, isLargeText && styles.largeTextHeader]}
      >
        <IconButton
          icon={backVariant === 'close' ? X : ChevronLeft}
          label={t(`common.${backVariant}`)}
          onPress={onBack}
        />
        {isTitleScrolling ? (
          <View style={styles.loneTrailing}>{trailing}</View>
        ) : (
          <BarFontScaleLimit>
            <SplitRow trailing={trailing}>
              <Text
                variant="title"
                role="heading"
                numberOfLines={2}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                style={[isTitleCompact && styles.narrowTitle, isLargeText && styles.largeTextTitle]}
              >
                {title}
              </Text>
              {subtitle ? (
                <Text variant="metadata" color="textMuted" numberOfLines={2}>
                  {subtitle}
                </Text>
              ) : null}
            </SplitRow>
          </BarFontScaleLimit>
        )}
      </View>
      <View testID="screen-content" style={styles.body}>
        {children}
      </View>
      <ToastSpacer barClearance={footer ? footerHeight + SPACING.small : 0} />
      {footer ? (
        <KeyboardStickyView
          // The keyboard covers the home bar, so the footer's inset for it slides behind the keyboard.
          offset={{ opened: bottomInset - SPACING.medium }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: bottomInset }]}
        >
          <FooterFontScaleLimit>{footer}</FooterFontScaleLimit>
        </KeyboardStickyView>
      ) : null}
    </Screen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    paddingVertical: SPACING.medium,
    paddingHorizontal: SPACING.page,
  },
  narrowHeader: { gap: SPACING.small },
  narrowTitle: { fontSize: 17, lineHeight: 22 },
  largeTextHeader: { paddingVertical: SPACING.small },
  // As large as a row's title, on lines that leave the content its height.
  largeTextTitle: { fontSize: 16, lineHeight: 19 },
  loneTrailing: { flex: 1, alignItems: 'flex-end' },
  body: { flex: 1 },
  footer: {
    gap: SPACING.small,
    paddingTop: SPACING.medium,
    paddingHorizontal: SPACING.page,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
