import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { Text } from '@/components/ui/Text';
import { SIZES, SPACING } from '@/constants/theme';

interface ShowAllButtonProps {
  isExpanded: boolean;
  onChange: (isExpanded: boolean) => void;
}

export function ShowAllButton({ isExpanded, onChange }: ShowAllButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PressableSurface aria-expanded={isExpanded} onPress={() => onChange(!isExpanded)} style={styles.button}>
      <Text variant="label" color="accentText">
        {t(isExpanded ? 'queue.action.showLess' : 'queue.action.showAll')}
      </Text>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: SIZES.touchTarget, justifyContent: 'center', marginVertical: -SPACING.small },
});
