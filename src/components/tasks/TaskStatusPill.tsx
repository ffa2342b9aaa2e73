import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui/Pill';
import type { TaskSummary } from '@/types/api';
import { getDisplayStatus, STATUS_TONES } from './taskAppearance';

export function TaskStatusPill({ task }: { task: TaskSummary }): ReactElement {
  const { t } = useTranslation();
  const status = getDisplayStatus(task);
  return <Pill label={t(`tasks.status.${status}`)} tone={STATUS_TONES[status]} />;
}
