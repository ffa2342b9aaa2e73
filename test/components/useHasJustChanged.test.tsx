import { act, renderHook } from '@testing-library/react-native';
import { useHasJustChanged } from '@/hooks/taskDetail/useHasJustChanged';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('reports a change back to the previous value within the double tap interval', () => {
  const { result, rerender } = renderHook(useHasJustChanged, { initialProps: 'closed' });

  rerender('scan');
  rerender('closed');

  expect(result.current).toBe(true);
});

it('stops reporting a change after the double tap interval', () => {
  const { result, rerender } = renderHook(useHasJustChanged, { initialProps: 'closed' });
  rerender('scan');

  act(() => jest.advanceTimersByTime(400));

  expect(result.current).toBe(false);
});
