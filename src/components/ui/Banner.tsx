import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { createContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADII, SIZES, SPACING, TONE_COLORS, type Tone } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTheme } from '@/hooks/useTheme';
import { joinDetails } from '@/utils/joinDetails';
import { Icon } from './Icon';
import { LiveRegion } from './LiveRegion';
import { PressableSurface } from './PressableSurface';
import { Text } from './Text';

export const IsInBannerContext = createContext(false);

interface BannerProps extends Pick<ViewProps, 'testID'> {
  tone: Tone;
  icon: LucideIcon;
  message: string;
  /** Turns the banner into a card, with the message below the title. */
  title?: string;
  /** Has a screen reader speak the banner when it appears. Defaults to true for the `danger` tone. */
  alert?: boolean;
  /** Makes the whole banner a button. Do not combine it with controls in `children`. */
  onPress?: () => void;
  /** Actions, shown below the message. */
  children?: ReactNode;
}

export function Banner({
  tone,
  icon,
  message,
  title,
  alert = tone === 'danger',
  onPress,
  children,
  testID,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { foreground, background } = TONE_COLORS[tone];
  const style = [styles.banner, title ? styles.card : null, { backgroundColor: colors[background] }];
  const content = (
    <>
      <View style={styles.heading}>
        {!isLargeText && <Icon icon={icon} size={18} color={foreground} />}
        <Text variant={title ? 'rowTitle' : 'notice'} color={foreground} style={styles.headingText}>
          {title ?? message}
        </Text>
        {onPress && <Icon icon={ChevronRight} size={18} color={foreground} />}
      </View>
      {title ? <Text>{message}</Text> : null}
      <IsInBannerContext value={true}>{children}</IsInBannerContext>
    </>
  );

  if (onPress) {
    return (
      <PressableSurface testID={testID} onPress={() => onPress()} style={[style, styles.pressable]}>
        {content}
      </PressableSurface>
    );
  }
  return (
    <LiveRegion
      testID={testID}
      role={alert ? 'alert' : undefined}
      announcement={alert ? joinDetails(title, message) : undefined}
      style={style}
    >
      {content}
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'center',
    gap: 10,
    paddingVertical: 10,
    paddingHorizontal: SPACING.card,
    borderRadius: RADII.input,
  },
  card: { paddingVertical: SPACING.card, borderRadius: RADII.card },
  pressable: { minHeight: SIZES.touchTarget },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  headingText: { flex: 1 },
});
