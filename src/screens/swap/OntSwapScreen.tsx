import type { ReactElement } from 'react';

export function OntSwapScreen(): ReactElement | null {
  return null;
}
