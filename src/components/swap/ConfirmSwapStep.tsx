import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DeviceRow } from '@/components/devices/DeviceRow';
import { SerialText } from '@/components/devices/SerialText';
import { StorageFailureBanner } from '@/components/forms/StorageFailureBanner';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListCard } from '@/components/ui/ListCard';
import { Pill } from '@/components/ui/Pill';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/theme';
import type { OntSwapForm } from '@/hooks/swap/useOntSwapForm';
import type { Task } from '@/types/api';
import type { DeviceSelection } from '@/types/drafts';
import { getSelectionSerial, isResolvedDevice } from '@/utils/devices/deviceSelection';
import { joinDetails } from '@/utils/joinDetails';
import { SwapStepScreen } from './SwapStepScreen';

interface ConfirmSwapStepProps {
  task: Task;
  form: OntSwapForm;
  newDevice: DeviceSelection;
  /** Keeps a tap that was meant for the previous step's button from submitting the swap. */
  isSubmitLocked: boolean;
  hasStorageFailed: boolean;
  onBack: () => void;
}

export function ConfirmSwapStep({
  task,
  form,
  newDevice,
  isSubmitLocked,
  hasStorageFailed,
  onBack,
}: ConfirmSwapStepProps): ReactElement {
  const { t } = useTranslation();
  const { oldDevice, note } = form.draft;

  return (
    <SwapStepScreen
      hasScrollingTitle
      task={task}
      step="confirm"
      title={t(oldDevice ? 'swap.confirm.title' : 'swap.confirm.assignTitle')}
      onBack={onBack}
      footer={
        <Button
          icon={ArrowLeftRight}
          label={t(oldDevice ? 'swap.confirm.submit' : 'swap.confirm.assignSubmit')}
          loading={isSubmitLocked}
          onPress={() => form.submitSwap(newDevice)}
        />
      }
    >
      <ScreenScrollView>
        {hasStorageFailed && <StorageFailureBanner />}
        {oldDevice && (
          <>
            <View style={styles.oldOnt}>
              <SectionHeader title={t('swap.comingOut')} />
              <ListCard>
                <DeviceRow
                  device={oldDevice}
                  subtitle={oldDevice.model}
                  trailing={<Pill tone="warning" label={t('swap.confirm.willBeReturned')} />}
                />
              </ListCard>
            </View>
            <View style={styles.arrow}>
              <IconBadge icon={ArrowDown} />
            </View>
          </>
        )}
        <HeroCard>
          <Text variant="overline" color="onAccent" role="heading">
            {t('swap.goingIn')}
          </Text>
          <SerialText variant="serialTitle" color="onAccent" serial={getSelectionSerial(newDevice)} />
          <Text color="onAccent">
            {isResolvedDevice(newDevice)
              ? joinDetails(newDevice.model, task.subscriber.address)
              : t('devices.checkedWhenSent')}
          </Text>
        </HeroCard>
        <TextField
          multiline
          label={t('swap.confirm.note')}
          placeholder={t('swap.confirm.notePlaceholder')}
          error={form.noteError}
          value={note}
          onChangeText={(text) => form.changeDraft({ note: text })}
        />
        <Text variant="metadata" color="textMuted" style={styles.caption}>
          {t('swap.confirm.caption')}
        </Text>
      </ScreenScrollView>
    </SwapStepScreen>
  );
}

const styles = StyleSheet.create({
  oldOnt: { gap: SPACING.small },
  arrow: { alignItems: 'center' },
  caption: { paddingHorizontal: SPACING.tiny },
});
