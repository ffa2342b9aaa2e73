import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AVATAR_COLORS, RADII, SIZES } from '@/constants/theme';
import { getInitials } from '@/utils/initials';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  size?: 'regular' | 'large';
}

export function Avatar({ name, size = 'regular' }: AvatarProps): ReactElement {
  const isLarge = size === 'large';
  const diameter = isLarge ? SIZES.largeBadge : SIZES.badge;
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: diameter, height: diameter, backgroundColor: selectColor(name) }]}
    >
      <Text variant={isLarge ? 'rowTitle' : 'label'} color="onAccent" maxFontSizeMultiplier={1.2}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

function selectColor(name: string): string | undefined {
  const checksum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_COLORS[checksum % AVATAR_COLORS.length];
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.round },
});
