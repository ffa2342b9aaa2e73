import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { formatChangeName, type ChangeSummary } from '@/hooks/queue/changeSummaries';
import { useAccount } from '@/hooks/useAccount';
import { runQueueAction } from './runQueueAction';

export function RedoButton({ summary }: { summary: ChangeSummary }): ReactElement {
  const { t } = useTranslation();
  const { queue } = useAccount();
  return (
    <Button
      size="compact"
      icon={RotateCw}
      label={t('queue.action.redo')}
      aria-label={t('queue.action.redoChange', { change: formatChangeName(summary) })}
      onPress={() => void runQueueAction(() => queue.redoChange(summary.change))}
    />
  );
}
