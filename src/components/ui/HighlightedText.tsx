import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FONTS } from '@/constants/theme';
import { splitByRanges, type TextRange } from '@/utils/textRanges';
import { Text, type TextProps } from './Text';

interface HighlightedTextProps extends Omit<TextProps, 'children'> {
  text: string;
  /** The [start, end) index pairs of `text` to emphasise. */
  ranges: readonly TextRange[];
}

export function HighlightedText({ text, ranges, variant, ...props }: HighlightedTextProps): ReactElement {
  const isMonospace = variant === 'serial' || variant === 'serialTitle';
  return (
    <Text {...props} variant={variant}>
      {splitByRanges(text, ranges).map((segment, index) =>
        segment.isInRange ? (
          <Text
            key={index}
            variant={variant}
            color="accentText"
            style={isMonospace ? styles.monospaceMatch : styles.match}
          >
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  match: { fontFamily: FONTS.semibold },
  // The monospace font has one weight, and colour alone must not carry the emphasis.
  monospaceMatch: { textDecorationLine: 'underline' },
});
