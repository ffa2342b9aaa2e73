import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Info from 'lucide-react-native/icons/info';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { KeyValueRow } from '@/components/ui/KeyValueRow';
import { ListCard } from '@/components/ui/ListCard';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import type { OntSwapForm } from '@/hooks/swap/useOntSwapForm';
import { joinNoteBodies } from '@/services/queue/definitions/noteInput';
import type { Device, Task } from '@/types/api';
import { listCurrentOnts } from '@/utils/swap/swapSteps';
import { CurrentOntCard } from './CurrentOntCard';
import { CurrentOntChoice } from './CurrentOntChoice';
import { SwapStepScreen } from './SwapStepScreen';
import { WallUnitButton } from './WallUnitButton';

interface CurrentOntStepProps {
  task: Task;
  form: OntSwapForm;
  onClose: () => void;
}

export function CurrentOntStep({ task, form, onClose }: CurrentOntStepProps): ReactElement {
  const { t } = useTranslation();
  const [wasContinuePressed, setWasContinuePressed] = useState(false);
  const { accountNo, address, plan } = task.subscriber;
  const { note, oldDevice } = form.draft;
  const onts = listCurrentOnts(task);
  const hasSeveralOnts = onts.length > 1;
  const oldOnt = hasSeveralOnts ? onts.find(({ id }) => id === oldDevice?.id) : onts[0];
  const isChoiceMissing = hasSeveralOnts && !oldOnt;

  function selectOldOnt(ont: Device): void {
    form.changeDraft({ oldDevice: ont });
    form.goToStep('current');
  }

  function continueToReplacement(): void {
    if (isChoiceMissing) return setWasContinuePressed(true);
    form.changeDraft({ oldDevice: oldOnt ?? null });
    form.goToStep('replacement');
  }

  return (
    <SwapStepScreen
      hasScrollingTitle
      task={task}
      step="current"
      title={t('swap.current.title')}
      backVariant="close"
      onBack={onClose}
      footer={
        <Button
          icon={ArrowRight}
          label={t(onts.length > 0 ? 'swap.current.continue' : 'swap.assign')}
          onPress={continueToReplacement}
        />
      }
    >
      <ScreenScrollView>
        {form.hasOldOntChanged && (
          <Banner tone="warning" icon={TriangleAlert} message={t('swap.current.changed')} />
        )}
        {hasSeveralOnts ? (
          <CurrentOntChoice
            onts={onts}
            selectedId={oldOnt?.id}
            error={wasContinuePressed && isChoiceMissing ? t('swap.current.pickFirst') : undefined}
            onSelect={selectOldOnt}
          />
        ) : (
          <CurrentOntCard ont={oldOnt} />
        )}
        <ListCard>
          <KeyValueRow label={t('swap.current.account')} value={accountNo} valueVariant="serial" />
          <KeyValueRow label={t('swap.current.address')} value={address} />
          <KeyValueRow label={t('swap.current.plan')} value={plan} />
        </ListCard>
        {note !== '' && (
          <Banner tone="neutral" icon={NotebookPen} title={t('swap.confirm.note')} message={note} />
        )}
        {note === '' && onts.length > 0 && (
          <Banner tone="info" icon={Info} message={t('swap.current.check')} />
        )}
        <WallUnitButton onAddToNote={(text) => form.changeDraft({ note: joinNoteBodies(note, text) })} />
      </ScreenScrollView>
    </SwapStepScreen>
  );
}
