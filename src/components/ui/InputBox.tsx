import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { MAX_FONT_SCALE, RADII, SIZES, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { createStylesHook, useTheme } from '@/hooks/useTheme';

export interface InputBoxProps extends Omit<TextInputProps, 'style' | 'editable'> {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Shows the error border. */
  invalid?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The bordered input that `TextField` and `SearchField` share. */
export function InputBox({
  leading,
  trailing,
  invalid = false,
  style,
  onFocus,
  onBlur,
  ...props
}: InputBoxProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      style={[
        styles.box,
        style,
        isFocused && !props.readOnly && styles.focusedBox,
        invalid && styles.invalidBox,
        props.readOnly && styles.readOnlyBox,
      ]}
    >
      {leading}
      <TextInput
        aria-invalid={invalid}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accentText}
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          props.multiline && styles.multilineInput,
          props.readOnly && styles.readOnlyInput,
        ]}
      />
      {trailing}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.card,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  // An inset shadow thickens the border without moving the text.
  focusedBox: { borderColor: colors.accentText, boxShadow: `inset 0 0 0 1px ${colors.accentText}` },
  invalidBox: { borderColor: colors.danger, boxShadow: `inset 0 0 0 1px ${colors.danger}` },
  readOnlyBox: {
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surfaceRaised,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.input - 2,
    paddingHorizontal: 0,
    // No lineHeight: iOS misaligns a single-line input that has one.
    fontFamily: TYPOGRAPHY.input.fontFamily,
    fontSize: TYPOGRAPHY.input.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: {
    minHeight: SIZES.multilineInput - 2,
    maxHeight: 2 * SIZES.multilineInput,
    paddingVertical: SPACING.medium,
    lineHeight: TYPOGRAPHY.input.lineHeight,
    textAlignVertical: 'top',
  },
  readOnlyInput: { color: colors.textMuted },
}));
