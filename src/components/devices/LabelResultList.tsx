import type { ReactElement } from 'react';
import { ListCard } from '@/components/ui/ListCard';
import type { LabelResult } from '@/hooks/devices/useLabelReader';
import type { DeviceTarget } from '@/utils/devices/deviceAvailability';
import { LabelResultRow } from './LabelResultRow';

interface LabelResultListProps {
  results: LabelResult[];
  target: DeviceTarget;
}

export function LabelResultList({ results, target }: LabelResultListProps): ReactElement | null {
  if (results.length === 0) return null;
  return (
    <ListCard aria-live="polite">
      {results.map((result) => (
        <LabelResultRow key={result.payload} result={result} target={target} />
      ))}
    </ListCard>
  );
}
