import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { RADII, SPACING, type Tone } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { createStylesHook } from '@/hooks/useTheme';
import { Button } from './Button';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

const MAX_TEXT_WIDTH = 280;

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; icon?: LucideIcon; onPress: () => void };
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  // On a short screen, space above would push the action behind the tab bar.
  const isShortScreen = useIsShortScreen();
  const textStyle = [styles.text, !isLargeText && { maxWidth: MAX_TEXT_WIDTH }];
  return (
    <View style={[styles.container, !isShortScreen && { paddingTop: height * 0.1 }]}>
      {!isLargeText && (
        <View style={styles.ring}>
          <IconBadge icon={icon} tone={tone} size={76} />
        </View>
      )}
      <Text variant="title" role="heading" style={textStyle}>
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" style={textStyle}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} variant="secondary" size="compact" style={styles.action} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { alignItems: 'center', gap: SPACING.small, padding: SPACING.page },
  ring: { padding: 9, borderRadius: RADII.round, borderWidth: 1, borderColor: colors.border },
  text: { textAlign: 'center' },
  action: { marginTop: SPACING.small, paddingHorizontal: 20 },
}));
