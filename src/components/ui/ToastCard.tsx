import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { createStylesHook } from '@/hooks/useTheme';
import { BarFontScaleLimit } from './BarFontScaleLimit';
import { Button } from './Button';
import { Icon } from './Icon';
import { SplitRow } from './SplitRow';
import { Text } from './Text';

export interface ToastCardProps {
  message: string;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
}

export function ToastCard({ message, icon, action }: ToastCardProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View role="status" style={styles.toast}>
      {icon && !isLargeText && <Icon icon={icon} color="onInverse" />}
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
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  toast: {
    minHeight: SIZES.primaryButton,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    marginHorizontal: SPACING.page,
    padding: SPACING.medium,
    paddingLeft: SPACING.page,
    borderRadius: RADII.card,
    backgroundColor: colors.toastSurface,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  action: { minWidth: 70 },
}));
