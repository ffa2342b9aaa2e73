import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';
import type { FieldConflict } from '@/utils/queue/describeProblem';

const SIDES = ['submittedValue', 'serverValue'] as const;

export function ConflictValues({ conflict }: { conflict: FieldConflict }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <Text variant="label">{conflict.label}</Text>
      <View style={styles.sides}>
        {SIDES.map((side) => (
          <View key={side} accessible testID={`conflict-${side}`} style={styles.side}>
            <Text variant="metadata" color="textMuted">
              {t(`queue.conflict.${side}`)}
            </Text>
            <Text selectable>{conflict[side]}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  box: {
    gap: SPACING.tiny,
    padding: SPACING.medium,
    borderRadius: RADII.input,
    backgroundColor: colors.background,
  },
  sides: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.medium, rowGap: SPACING.small },
  side: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
}));
