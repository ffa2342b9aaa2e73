import { StackActions } from '@react-navigation/native';
import type { RootNavigation, RootStackParams } from '@/types/navigation';

/** Returns to a task that is already in the stack, because a second form would overwrite the first one's draft. */
export function openTask(navigation: RootNavigation, params: RootStackParams['TaskDetail']): void {
  const popCount = [...(navigation.getState()?.routes ?? [])]
    .reverse()
    .findIndex(
      (route) =>
        route.name === 'TaskDetail' &&
        route.params &&
        'taskId' in route.params &&
        route.params.taskId === params.taskId,
    );
  if (popCount < 0) {
    // From another task, `navigate` would replace that task.
    navigation.dispatch(StackActions.push('TaskDetail', params));
    return;
  }
  if (popCount > 0) navigation.dispatch(StackActions.pop(popCount));
  if (params.editedSequenceNumber !== undefined) navigation.navigate('TaskDetail', params);
}
