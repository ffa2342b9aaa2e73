import type { ComponentProps, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { HighlightedText } from '@/components/ui/HighlightedText';

/** On one line of a small phone, a longer serial would shrink below the default text size. */
const MAX_SINGLE_LINE_LENGTH = 24;

interface SerialTextProps extends Partial<Omit<ComponentProps<typeof HighlightedText>, 'text'>> {
  serial: string;
}

/** A serial has no word to wrap at, so enlarged text grows only as far as its line allows. */
export function SerialText({ serial, ...props }: SerialTextProps): ReactElement {
  const isSingleLine = useWindowDimensions().fontScale > 1 && serial.length <= MAX_SINGLE_LINE_LENGTH;
  return (
    <HighlightedText
      variant="serial"
      text={serial}
      ranges={[]}
      numberOfLines={isSingleLine ? 1 : undefined}
      adjustsFontSizeToFit={isSingleLine}
      {...props}
    />
  );
}
