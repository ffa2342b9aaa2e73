import { StackActions, useNavigation } from '@react-navigation/native';

/** Returns to a task that is already in the stack, because a second form would overwrite the first one's draft. */
export function useOpenTask(): (taskId: string) => void {
  const navigation = useNavigation();
  return function openTask(taskId) {
    const popCount = [...(navigation.getState()?.routes ?? [])]
      .reverse()
      .findIndex(
        ({ name, params }) =>
          name === 'TaskDetail' && params && 'taskId' in params && params.taskId === taskId,
      );
    if (popCount > 0) navigation.dispatch(StackActions.pop(popCount));
    // From another task, `navigate` would replace that task.
    else if (popCount < 0) navigation.dispatch(StackActions.push('TaskDetail', { taskId }));
  };
}
