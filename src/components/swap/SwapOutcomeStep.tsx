import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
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
  return (
    <SwapStepScreen
      task={task}
      step="outcome"
      title={t('swap.title')}
      backVariant="close"
      onBack={onClose}
      footer={<Button label={t('swap.backToTask')} onPress={onClose} />}
    >
      <ScreenScrollView>
        <View aria-live="polite">
          <EmptyState
            {...SWAP_STATUS_STYLES[swap.status]}
            title={t(`swap.outcome.${swap.status}.title`)}
            message={t(`swap.outcome.${swap.status}.message`)}
          />
        </View>
        <SwapSummary swap={swap} />
      </ScreenScrollView>
    </SwapStepScreen>
  );
}
