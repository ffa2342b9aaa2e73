import { useNavigation, usePreventRemove } from '@react-navigation/native';

/** While `onStepBack` is given, Android's back button and the back gesture call it instead of leaving. */
export function useStepBack(onStepBack: (() => void) | undefined): void {
  const navigation = useNavigation();
  usePreventRemove(onStepBack !== undefined, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') onStepBack?.();
    else navigation.dispatch(action);
  });
}
