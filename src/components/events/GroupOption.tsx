import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { SplitRow } from '@/components/ui/SplitRow';
import { Text } from '@/components/ui/Text';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';
import type { EventGroup } from '@/types/events';

interface GroupOptionProps {
  group: EventGroup;
  isChecked: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function GroupOption({ group, isChecked, disabled, onPress }: GroupOptionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <PressableSurface
      role="checkbox"
      aria-checked={isChecked}
      disabled={disabled}
      dimmed={disabled}
      onPress={() => onPress()}
      style={[styles.row, isChecked && styles.checkedRow]}
    >
      <SplitRow
        trailing={
          group.activeEventCount > 0 && (
            <Text variant="metadata" color="textMuted">
              {t('events.filter.active', { activeCount: group.activeEventCount })}
            </Text>
          )
        }
      >
        <Text variant="rowTitle">{group.name}</Text>
      </SplitRow>
      <View style={[styles.box, isChecked && styles.checkedBox]}>
        {isChecked && <Icon icon={Check} size={16} color="onAccent" />}
      </View>
    </PressableSurface>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    minHeight: SIZES.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    paddingVertical: SPACING.small,
    paddingHorizontal: SPACING.card,
    borderRadius: RADII.input,
  },
  checkedRow: { backgroundColor: colors.surfaceRaised },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
  },
  checkedBox: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
