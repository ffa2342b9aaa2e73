import { useEffect, useId } from 'react';
import { Observable } from '@/utils/Observable';

type Heights = Observable<Record<string, number>>;

/** The height of each visible toast, with its gap. */
export const toastHeights: Heights = new Observable({});
/** The distance from the bottom edge that each visible tab bar or footer keeps free of toasts. */
export const barClearances: Heights = new Observable({});

/** Holds `height` in `heights` while the calling component is mounted. A `height` of 0 holds no entry. */
export function useRegisterHeight(heights: Heights, height: number): void {
  const id = useId();
  useEffect(() => {
    if (height === 0) return;
    heights.setValue({ ...heights.getValue(), [id]: height });
    return () =>
      heights.setValue(Object.fromEntries(Object.entries(heights.getValue()).filter(([key]) => key !== id)));
  }, [heights, id, height]);
}
