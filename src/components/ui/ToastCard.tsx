import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { Pressable } from 'react-native';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { createStylesHook } from '@/hooks/useTheme';
import { BarFontScaleLimit } from './BarFontScaleLimit';
import { Button } from './Button';
import { Icon } from './Icon';
import { SplitRow } from './SplitRow';
import { Text } from './Text';
import { toastHeights, useRegisterHeight } from './toastLayout';

export interface ToastCardProps {
  message: string;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
}

export function ToastCard({
  message,
  icon,
  action,
  onDismiss,
}: ToastCardProps & { onDismiss: () => void }): ReactElement {
  const styles = useStyles();
  const [height, setHeight] = useState(0);
  useRegisterHeight(toastHeights, height);
  // Beside an icon and a button, a narrow screen's message would take more lines and cover more content.
  const isIconHidden = useIsNarrowScreen() && action !== undefined;
  return (
    // A tap dismisses too, because a swipe is hard in gloves.
    <Pressable
      role="status"
      accessible={false}
      onPress={onDismiss}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height + SPACING.small)}
      style={styles.toast}
    >
      {icon && !isIconHidden && <Icon icon={icon} color="onInverse" />}
      <BarFontScaleLimit>
        <SplitRow
          trailing={
            action && (
              <Button size="compact" label={action.label} onPress={action.onPress} style={styles.action} />
            )
          }
        >
          <Text variant="notice" color="onInverse">
            {message}
          </Text>
        </SplitRow>
      </BarFontScaleLimit>
    </Pressable>
  );
}

const useStyles = createStylesHook(({ colors, scheme }) => ({
  toast: {
    minHeight: SIZES.primaryButton,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    marginHorizontal: SPACING.page,
    padding: SPACING.medium,
    paddingLeft: SPACING.page,
    borderRadius: RADII.card,
    // In the dark scheme, the surface and the shadow do not separate the toast from a card.
    borderWidth: 1,
    borderColor: scheme === 'dark' ? colors.borderStrong : colors.toastSurface,
    backgroundColor: colors.toastSurface,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  action: { minWidth: 70 },
}));
