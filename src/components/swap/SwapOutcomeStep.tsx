import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LiveRegion } from '@/components/ui/LiveRegion';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import type { SwapOutcome } from '@/services/devices/swapOutcomes';
import type { Task } from '@/types/api';
import { SWAP_STATUS_STYLES } from './swapStatusStyles';
import { SwapStepScreen } from './SwapStepScreen';
import { SwapSummary } from './SwapSummary';

interface SwapOutcomeStepProps {
  task: Task;
  swap: SwapOutcome;
  onClose: () => void;
}

export function SwapOutcomeStep({ task, swap, onClose }: SwapOutcomeStepProps): ReactElement {
  const { t } = useTranslation();
  const title = t(`swap.outcome.${swap.status}.title`);
  return (
    <SwapStepScreen
      hasScrollingTitle
      task={task}
      step="outcome"
      title={t('swap.title')}
      backVariant="close"
      onBack={onClose}
      footer={<Button label={t('swap.backToTask')} onPress={onClose} />}
    >
      <ScreenScrollView>
        <LiveRegion announcement={title}>
          <EmptyState
            {...SWAP_STATUS_STYLES[swap.status]}
            title={title}
            message={t(`swap.outcome.${swap.status}.message`)}
          />
        </LiveRegion>
        <SwapSummary swap={swap} />
      </ScreenScrollView>
    </SwapStepScreen>
  );
}
