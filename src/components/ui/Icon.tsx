import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Colors } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: keyof Colors;
}

/** A decorative icon in a theme colour, hidden from screen readers. */
export const Icon = memo(function Icon({ icon: Glyph, size = 20, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
});
