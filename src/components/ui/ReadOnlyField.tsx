import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';
import { Field } from './Field';
import { Text } from './Text';

interface ReadOnlyFieldProps extends Pick<ViewProps, 'style' | 'testID'> {
  label: string;
  value: string;
  /** Keeps the height of a multiline input. */
  multiline?: boolean;
}

export function ReadOnlyField({
  label,
  value,
  multiline = false,
  style,
  testID,
}: ReadOnlyFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <Field label={label} style={style}>
      <View testID={testID} style={[styles.box, multiline && styles.multilineBox]}>
        <Text variant="input" color="textMuted" selectable>
          {value}
        </Text>
      </View>
    </Field>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  box: {
    minHeight: SIZES.input,
    justifyContent: 'center',
    paddingVertical: SPACING.medium,
    paddingHorizontal: SPACING.card,
    borderRadius: RADII.input,
    backgroundColor: colors.surfaceRaised,
  },
  multilineBox: { minHeight: SIZES.multilineInput, justifyContent: 'flex-start' },
}));
