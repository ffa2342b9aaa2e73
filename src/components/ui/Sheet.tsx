import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_FONT_SCALE, SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { createStylesHook } from '@/hooks/useTheme';
import { IsInBannerContext } from './Banner';
import { MaxFontScaleContext } from './BarFontScaleLimit';
import { SheetFooter } from './SheetFooter';
import { SheetPanel } from './SheetPanel';
import { Text } from './Text';

const CONTENT_MARGIN = 18;
/** A sheet's title is often a sentence, which at a larger scale would push the message out of view. */
const MAX_TITLE_FONT_SCALE = 1.5;

interface SheetProps {
  visible: boolean;
  /** Called by the scrim, the drag gesture and Android's back button. */
  onClose: () => void;
  title: string;
  message?: string;
  /** A decoration above the title, left out at large text. */
  badge?: ReactNode;
  /** Stays visible while the content scrolls. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** iOS presents one modal per parent: render a sheet that opens over another among that one's children. */
export function Sheet({
  visible,
  onClose,
  title,
  message,
  badge,
  footer,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();

  return (
    <Modal
      visible={visible}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      {/* On Android a Modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.root}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={() => onClose()}
          style={styles.scrim}
        />
        <KeyboardAvoidingView
          behavior="padding"
          pointerEvents="box-none"
          style={[styles.container, { paddingTop: insets.top + SPACING.page }]}
        >
          {/* A sheet must not inherit the font limit of a footer or the button colours of a banner. */}
          <MaxFontScaleContext value={MAX_FONT_SCALE}>
            <IsInBannerContext value={false}>
              <SheetPanel visible={visible} onClose={onClose}>
                <ScrollView
                  keyboardShouldPersistTaps="handled"
                  alwaysBounceVertical={false}
                  persistentScrollbar
                  contentContainerStyle={styles.content}
                >
                  {!isLargeText && badge}
                  <View style={styles.heading}>
                    <Text variant="title" role="heading" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
                      {title}
                    </Text>
                    {message ? <Text color="textSecondary">{message}</Text> : null}
                  </View>
                  {children}
                </ScrollView>
                {footer ? <SheetFooter style={styles.content}>{footer}</SheetFooter> : null}
              </SheetPanel>
            </IsInBannerContext>
          </MaxFontScaleContext>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  root: { flex: 1 },
  scrim: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.scrim,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  container: { flex: 1, justifyContent: 'flex-end' },
  content: { gap: SPACING.medium, paddingHorizontal: CONTENT_MARGIN },
  heading: { gap: 6 },
}));
