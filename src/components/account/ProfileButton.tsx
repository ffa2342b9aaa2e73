import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { SIZES } from '@/constants/theme';
import { useProfile } from '@/hooks/useAccount';

export function ProfileButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { user } = useProfile();
  return (
    <PressableSurface aria-label={t('account.openProfile')} onPress={() => onPress()} style={styles.target}>
      <Avatar name={user.name} />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  target: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
