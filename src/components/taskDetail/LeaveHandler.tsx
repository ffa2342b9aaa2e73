import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { LoseInputDialog } from '@/components/forms/LoseInputDialog';

interface LeaveHandlerProps {
  /** True if leaving would lose input. The user is then asked first, and `onLeave` is not called. */
  hasUnstoredInput: boolean;
  onLeave?: () => void;
}

/** Handles every way of leaving the screen: the header's button, the swipe gesture and Android's back button. */
export function LeaveHandler({ hasUnstoredInput, onLeave }: LeaveHandlerProps): ReactElement | null {
  const navigation = useNavigation();
  const [preventedAction, setPreventedAction] = useState<NavigationAction>();
  usePreventRemove(hasUnstoredInput, ({ data }) => setPreventedAction(data.action));

  useEffect(() => {
    if (hasUnstoredInput || !onLeave) return undefined;
    return navigation.addListener('beforeRemove', onLeave);
  }, [navigation, hasUnstoredInput, onLeave]);

  if (!preventedAction) return null;
  return (
    <LoseInputDialog
      onLeave={() => navigation.dispatch(preventedAction)}
      onStay={() => setPreventedAction(undefined)}
    />
  );
}
