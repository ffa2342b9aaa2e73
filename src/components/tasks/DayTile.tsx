import type { ReactElement } from 'react';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/theme';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { createStylesHook } from '@/hooks/useTheme';
import { formatDate, formatRelativeDate } from '@/utils/dates';

interface DayTileProps {
  date: string;
  today: string;
  selected: boolean;
  onPress: () => void;
}

export function DayTile({ date, today, selected, onPress }: DayTileProps): ReactElement {
  const styles = useStyles();
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <PressableSurface
      role="radio"
      aria-checked={selected}
      onPress={() => onPress()}
      style={[styles.tile, isNarrowScreen && styles.narrowTile, selected && styles.selected]}
    >
      <Text variant="rowTitle" color={selected ? 'background' : 'text'} maxFontSizeMultiplier={1.5}>
        {formatRelativeDate(date, today)}
      </Text>
      <Text variant="metadata" color={selected ? 'background' : 'textMuted'}>
        {formatDate(date, 'monthDay')}
      </Text>
    </PressableSurface>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    paddingVertical: SPACING.medium,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.border,
  },
  narrowTile: { flexBasis: '45%' },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
}));
