import CloudOff from 'lucide-react-native/icons/cloud-off';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useIsOffline } from '@/hooks/useAccount';

interface ServiceTextDialogProps {
  visible: boolean;
  message: string;
  children?: ReactNode;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ServiceTextDialog({ children, ...props }: ServiceTextDialogProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return (
    <ConfirmDialog
      {...props}
      icon={MessageSquare}
      title={t('texts.confirm.title')}
      confirmLabel={t('texts.action.send')}
    >
      {children}
      {isOffline && <Banner tone="warning" icon={CloudOff} message={t('texts.confirm.offline')} />}
    </ConfirmDialog>
  );
}
