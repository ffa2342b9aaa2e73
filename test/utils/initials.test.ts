import { getInitials } from '@/utils/initials';

describe('getInitials', () => {
  it.each([
    ['takes the first and last words', 'Mary Ann Lindqvist', 'ML'],
    ['takes one letter from a single word', 'dana', 'D'],
    ['ignores extra whitespace', '  José   Álvarez ', 'JÁ'],
    ['keeps a surrogate pair whole', '𠮷田 Ken', '𠮷K'],
    ['returns an empty string for a blank name', ' ', ''],
  ])('%s', (_title, name, expected) => {
    expect(getInitials(name)).toBe(expected);
  });
});
