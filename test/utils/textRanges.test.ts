import { splitByRanges } from '@/utils/textRanges';

describe('splitByRanges', () => {
  it('returns the whole text when there is no range', () => {
    expect(splitByRanges('HG8245H', [])).toEqual([{ text: 'HG8245H', isInRange: false }]);
  });

  it('excludes the end index from a range', () => {
    expect(splitByRanges('HG8245H', [[0, 3]])).toEqual([
      { text: 'HG8', isInRange: true },
      { text: '245H', isInRange: false },
    ]);
  });

  it('repeats no character when ranges overlap and are unordered', () => {
    const segments = splitByRanges('HG8245H', [
      [2, 5],
      [0, 3],
    ]);

    expect(segments.map((segment) => segment.text).join('')).toBe('HG8245H');
  });

  it('clamps a range that extends past the text', () => {
    expect(splitByRanges('HG8', [[-2, 9]])).toEqual([{ text: 'HG8', isInRange: true }]);
  });
});
