import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui/Pill';
import { isBlocking } from '@/services/queue/queueRules';
import type { UnsentChange } from '@/types/queue';

export function WaitingMark({ changes }: { changes: UnsentChange[] }): ReactElement | null {
  const { t } = useTranslation();
  if (changes.length === 0) return null;
  if (changes.some(isBlocking))
    return <Pill tone="danger" icon={TriangleAlert} label={t('queue.mark.blocked')} />;
  return <Pill tone="warning" icon={Clock} label={t('queue.mark.waiting')} />;
}
