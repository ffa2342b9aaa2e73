import type { TFunction } from 'i18next';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { showToast } from '@/components/ui/showToast';
import { useUploads } from '@/hooks/attachments/useUploads';
import { useUnsentChanges } from '@/hooks/queue/useUnsentChanges';
import { useProfile } from '@/hooks/useAccount';
import { useDraftKeys } from '@/hooks/useDraftKeys';
import { useServices } from '@/hooks/useServices';

function describeUnsentWork(t: TFunction, changeCount: number, draftCount: number): string | undefined {
  const changes = changeCount > 0 ? t('account.signOut.changes', { count: changeCount }) : undefined;
  const drafts = draftCount > 0 ? t('account.signOut.drafts', { count: draftCount }) : undefined;
  return changes && drafts ? t('account.signOut.changesAndDrafts', { changes, drafts }) : (changes ?? drafts);
}

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const { sessionManager } = useServices();
  const { user } = useProfile();
  const [isConfirming, setIsConfirming] = useState(false);
  const changeCount = useUnsentChanges()?.length ?? 0;
  const uploadCount = useUploads().data?.length ?? 0;
  const work = describeUnsentWork(t, changeCount + uploadCount, useDraftKeys().length);

  function signOut(): void {
    setIsConfirming(false);
    sessionManager.signOut().catch(() => showToast({ message: t('account.signOut.failed') }));
  }

  return (
    <>
      <Button
        variant="danger"
        icon={LogOut}
        label={t('account.signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        destructive
        icon={LogOut}
        title={t(work ? 'account.signOut.unsentTitle' : 'account.signOut.title')}
        message={
          work ? t('account.signOut.unsentMessage', { work, name: user.name }) : t('account.signOut.message')
        }
        confirmLabel={t('account.signOut.action')}
        onConfirm={signOut}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
