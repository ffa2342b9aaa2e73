import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';

interface LoseInputDialogProps {
  onLeave: () => void;
  onStay: () => void;
}

/** Asks before the user leaves a form whose draft could not be stored. */
export function LoseInputDialog({ onLeave, onStay }: LoseInputDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      visible
      destructive
      icon={TriangleAlert}
      title={t('taskDetail.storage.leaveTitle')}
      message={t('taskDetail.storage.leaveMessage')}
      confirmLabel={t('taskDetail.storage.leave')}
      cancelLabel={t('taskDetail.storage.stay')}
      onConfirm={onLeave}
      onCancel={onStay}
    />
  );
}
