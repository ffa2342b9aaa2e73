import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';
import { ShowAllButton } from './ShowAllButton';

const COLLAPSED_LINE_COUNT = 4;
const MAX_UNCOLLAPSED_LENGTH = 240;

/** What the user entered, as selectable text. Long input starts collapsed. */
export function ChangeInput({ inputLines }: { inputLines: string[] }): ReactElement | null {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  if (inputLines.length === 0) return null;

  const text = inputLines.join('\n');
  const isLong = text.length > MAX_UNCOLLAPSED_LENGTH || text.split('\n').length > COLLAPSED_LINE_COUNT;
  return (
    <View style={styles.box}>
      <Text
        selectable
        color="textSecondary"
        numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      >
        {text}
      </Text>
      {isLong && <ShowAllButton isExpanded={isExpanded} onChange={setIsExpanded} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  box: { padding: SPACING.medium, borderRadius: RADII.input, backgroundColor: colors.background },
}));
