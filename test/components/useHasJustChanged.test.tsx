import { act, renderHook } from '@testing-library/react-native';
import { useHasJustChanged } from '@/hooks/taskDetail/useHasJustChanged';

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

it('is false on mount', () => {
  const { result } = renderHook(() => useHasJustChanged('open'));

  expect(result.current).toBe(false);
});

it('is true for the length of a double tap after a mount with another previous value', () => {
  const { result } = renderHook(() => useHasJustChanged('uncovered', 'covered'));
  const resultOnMount = result.current;

  act(() => jest.advanceTimersByTime(400));

  expect([resultOnMount, result.current]).toEqual([true, false]);
});
