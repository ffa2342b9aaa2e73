import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Sheet } from '@/components/ui/Sheet';
import { StorageFailureBanner } from './StorageFailureBanner';

interface DraftSheetProps extends Omit<ComponentProps<typeof Sheet>, 'visible'> {
  hasStorageFailed: boolean;
  hasSaveFailed: boolean;
}

/** A sheet, shown while mounted, whose form keeps a draft. It asks before closing if the draft is not stored. */
export function DraftSheet({
  hasStorageFailed,
  hasSaveFailed,
  onClose,
  children,
  ...props
}: DraftSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const stayInForm = (): void => setIsConfirming(false);

  // The same Sheet asks: on iOS, a modal that unmounts together with its nested modal can stay on screen.
  if (isConfirming) {
    return (
      <Sheet
        visible
        title={t('taskDetail.storage.leaveTitle')}
        message={t('taskDetail.storage.leaveMessage')}
        onClose={stayInForm}
        footer={
          <ButtonRow>
            <Button variant="secondary" label={t('taskDetail.storage.stay')} onPress={stayInForm} />
            <Button variant="danger" label={t('taskDetail.storage.leave')} onPress={onClose} />
          </ButtonRow>
        }
      />
    );
  }
  return (
    <Sheet {...props} visible onClose={hasStorageFailed ? () => setIsConfirming(true) : onClose}>
      {children}
      {/* On Android the sheet's window covers toasts. */}
      {(hasStorageFailed || hasSaveFailed) && <StorageFailureBanner />}
    </Sheet>
  );
}
