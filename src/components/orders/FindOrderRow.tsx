import type { ReactElement } from 'react';

export function FindOrderRow(): ReactElement | null {
  return null;
}
