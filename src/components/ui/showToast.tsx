import { AccessibilityInfo } from 'react-native';
import { toast } from 'sonner-native';
import { ToastCard, type ToastCardProps } from './ToastCard';

const DURATION_MS = 4_000;
const DURATION_WITH_ACTION_MS = 10_000;

/** Returns the function that dismisses the toast. */
export function showToast({ message, icon, action }: ToastCardProps): () => void {
  const dismissToast = (): void => void toast.dismiss(toastId);
  const dismissingAction = action && {
    label: action.label,
    onPress: () => {
      dismissToast();
      action.onPress();
    },
  };
  const toastId = toast.custom(
    <ToastCard message={message} icon={icon} action={dismissingAction} onDismiss={dismissToast} />,
    {
      duration: action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    },
  );
  AccessibilityInfo.announceForAccessibility(message);
  return dismissToast;
}
