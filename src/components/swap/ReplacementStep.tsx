import ArrowRight from 'lucide-react-native/icons/arrow-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeviceSearch } from '@/components/devices/DeviceSearch';
import { FullScreenModal } from '@/components/devices/FullScreenModal';
import { LabelScanner } from '@/components/devices/LabelScanner';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import type { OntSwapForm } from '@/hooks/swap/useOntSwapForm';
import type { Task } from '@/types/api';
import type { DeviceSelection } from '@/types/drafts';
import { getUnavailableReason, type DeviceTarget } from '@/utils/devices/deviceAvailability';
import { getSelectionSerial } from '@/utils/devices/deviceSelection';
import { SwapStepScreen } from './SwapStepScreen';

interface ReplacementStepProps {
  task: Task;
  form: OntSwapForm;
  /** The earlier choice, if it can no longer be used. */
  refusedDevice: DeviceSelection | null;
  onAddToNote: (text: string) => void;
  onBack: () => void;
}

export function ReplacementStep({
  task,
  form,
  refusedDevice,
  onAddToNote,
  onBack,
}: ReplacementStepProps): ReactElement {
  const { t } = useTranslation();
  const [isStockOnly, setIsStockOnly] = useState(false);
  const [isScanning, setIsScanning] = useState(false);
  const closeScanner = (): void => setIsScanning(false);

  const target: DeviceTarget = {
    // A selection leaves this step at once.
    isSelected: () => false,
    getUnavailableReason: (selection) => getUnavailableReason(selection, form.rules),
    selectDevice(newDevice) {
      form.changeDraft({ newDevice });
      form.goToStep('confirm');
    },
    addToNote: onAddToNote,
  };

  return (
    <SwapStepScreen
      task={task}
      step="replacement"
      title={t('swap.replacement.title')}
      onBack={onBack}
      footer={
        form.replacement && (
          <Button
            icon={ArrowRight}
            label={t('swap.replacement.continueWith', { serial: getSelectionSerial(form.replacement) })}
            onPress={() => form.goToStep('confirm')}
          />
        )
      }
    >
      <DeviceSearch target={target} isStockOnly={isStockOnly} onScan={() => setIsScanning(true)}>
        <ChipRow wrap>
          <Chip
            role="checkbox"
            label={t('swap.replacement.inStockOnly')}
            selected={isStockOnly}
            onPress={() => setIsStockOnly(!isStockOnly)}
          />
        </ChipRow>
        {refusedDevice && (
          <Banner
            tone="danger"
            icon={TriangleAlert}
            message={t('swap.replacement.refused', { serial: getSelectionSerial(refusedDevice) })}
          />
        )}
      </DeviceSearch>
      {isScanning && (
        <FullScreenModal label={t('devices.scanner.title')} onClose={closeScanner}>
          <LabelScanner target={target} onTypeSerial={closeScanner} onClose={closeScanner} />
        </FullScreenModal>
      )}
    </SwapStepScreen>
  );
}
