import type { Appearance } from '@/contexts/ThemeProvider';
import { useStoredValue } from '@/hooks/useStoredValue';

/** Holds the signed-in user's appearance, which is undefined while it is being read. */
export function useAppearance(): [Appearance | undefined, (appearance: Appearance) => void] {
  const [appearance, setAppearance] = useStoredValue<Appearance>({ area: 'preference', name: 'appearance' });
  return [appearance === null ? 'system' : appearance, setAppearance];
}
