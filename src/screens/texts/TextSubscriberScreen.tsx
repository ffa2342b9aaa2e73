import type { ReactElement } from 'react';

export function TextSubscriberScreen(): ReactElement | null {
  return null;
}
