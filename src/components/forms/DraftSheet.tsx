import { useState, type ComponentProps, type ReactElement } from 'react';
import { Sheet } from '@/components/ui/Sheet';
import { LoseInputDialog } from './LoseInputDialog';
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
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Sheet {...props} visible onClose={hasStorageFailed ? () => setIsConfirming(true) : onClose}>
      {children}
      {/* On Android the sheet's window covers toasts. */}
      {(hasStorageFailed || hasSaveFailed) && <StorageFailureBanner />}
      {isConfirming && <LoseInputDialog onLeave={onClose} onStay={() => setIsConfirming(false)} />}
    </Sheet>
  );
}
