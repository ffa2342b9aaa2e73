import type { ReactElement } from 'react';
import { OntSwapFlow } from '@/components/swap/OntSwapFlow';
import { SwapLoadingScreen, SwapMessageScreen } from '@/components/swap/SwapMessageScreen';
import { ErrorState } from '@/components/ui/ErrorState';
import { useTask } from '@/hooks/tasks/useTask';
import type { RootScreenProps } from '@/types/navigation';

export function OntSwapScreen({ route, navigation }: RootScreenProps<'OntSwap'>): ReactElement {
  const { taskId, editedSequenceNumber } = route.params;
  const { view, error, refetch } = useTask(taskId);
  const closeFlow = (): void => navigation.popTo('TaskDetail', { taskId });

  if (view) {
    return (
      <OntSwapFlow
        key={`${taskId}:${editedSequenceNumber}`}
        view={view}
        editedSequenceNumber={editedSequenceNumber}
        onClose={closeFlow}
      />
    );
  }
  if (!error) return <SwapLoadingScreen onClose={closeFlow} />;
  return (
    <SwapMessageScreen onClose={closeFlow}>
      <ErrorState onRetry={() => void refetch()} />
    </SwapMessageScreen>
  );
}
