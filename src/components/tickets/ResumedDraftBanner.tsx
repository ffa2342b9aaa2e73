import History from 'lucide-react-native/icons/history';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';

/** Says that the form holds earlier input, and offers to clear it. It is gone once the input is cleared. */
export function ResumedDraftBanner({ onStartOver }: { onStartOver: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const [step, setStep] = useState<'notice' | 'confirming' | 'cleared'>('notice');
  if (step === 'cleared') return null;

  function startOver(): void {
    setStep('cleared');
    onStartOver();
  }

  return (
    <>
      <Banner tone="info" icon={History} message={t('tickets.new.draftNotice')}>
        <Button
          variant="secondary"
          size="compact"
          label={t('tickets.new.startOver')}
          onPress={() => setStep('confirming')}
        />
      </Banner>
      <ConfirmDialog
        visible={step === 'confirming'}
        destructive
        icon={History}
        title={t('tickets.new.startOverTitle')}
        message={t('tickets.new.startOverMessage')}
        confirmLabel={t('tickets.new.startOver')}
        cancelLabel={t('tickets.new.keepDraft')}
        onConfirm={startOver}
        onCancel={() => setStep('notice')}
      />
    </>
  );
}
