import { AccessibilityInfo } from 'react-native';
import { toast } from 'sonner-native';
import { ToastCard, type ToastCardProps } from './ToastCard';

const DURATION_MS = 4_000;
const DURATION_WITH_ACTION_MS = 10_000;

/** Returns the function that dismisses the toast. */
export function showToast({ message, icon, action }: ToastCardProps): () => void {
  const dismissingAction = action && {
    label: action.label,
    onPress: () => {
      toast.dismiss(toastId);
      action.onPress();
    },
  };
  const toastId: string | number = toast.custom(
    <ToastCard message={message} icon={icon} action={dismissingAction} />,
    {
      duration: action ? DURATION_WITH_ACTION_MS : DURATION_MS,
      // On a small screen the toast covers content, and a swipe is hard in gloves.
      onPress: () => toast.dismiss(toastId),
    },
  );
  AccessibilityInfo.announceForAccessibility(message);
  return () => void toast.dismiss(toastId);
}
