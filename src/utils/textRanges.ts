export type TextRange = readonly [start: number, end: number];

interface TextSegment {
  text: string;
  isInRange: boolean;
}

/** Splits `text` at the bounds of the half-open `ranges`, which may overlap and be in any order. */
export function splitByRanges(text: string, ranges: readonly TextRange[]): TextSegment[] {
  const startIndexes = [...new Set([0, ...ranges.flat()])]
    .filter((index) => index >= 0 && index < text.length)
    .sort((left, right) => left - right);

  return startIndexes.map((startIndex, segmentIndex) => ({
    text: text.slice(startIndex, startIndexes[segmentIndex + 1]),
    isInRange: ranges.some(([start, end]) => start <= startIndex && startIndex < end),
  }));
}
