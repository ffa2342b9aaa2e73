import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DeviceRow } from '@/components/devices/DeviceRow';
import { Button } from '@/components/ui/Button';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { ReadOnlyField } from '@/components/ui/ReadOnlyField';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SPACING } from '@/constants/theme';
import { useDraftKeys } from '@/hooks/useDraftKeys';
import { listSwapOutcomes } from '@/services/devices/swapOutcomes';
import type { RecordView } from '@/services/queue/recordViews';
import type { Task } from '@/types/api';
import { listCurrentOnts } from '@/utils/swap/swapSteps';
import { SWAP_STATUS_STYLES } from './swapStatusStyles';
import { SwapSummary } from './SwapSummary';

interface OntSwapSectionProps {
  view: RecordView<Task>;
  isReadOnly: boolean;
  onOpenSwap: () => void;
}

interface OpenSwapButtonProps {
  taskId: string;
  /** Replaced while the task has a swap draft. */
  label: string;
  onPress: () => void;
}

function OpenSwapButton({ taskId, label, onPress }: OpenSwapButtonProps): ReactElement {
  const { t } = useTranslation();
  const hasDraft = useDraftKeys().some(
    ({ recordId, formName }) => recordId === taskId && formName === 'ontSwap',
  );
  return (
    <Button
      variant="secondary"
      size="compact"
      icon={ArrowLeftRight}
      label={hasDraft ? t('swap.resume') : label}
      onPress={onPress}
    />
  );
}

function SwapEntry({ task, onOpenSwap }: { task: Task; onOpenSwap: () => void }): ReactElement {
  const { t } = useTranslation();
  const currentOnts = listCurrentOnts(task);
  return (
    <View style={styles.section}>
      <SectionHeader title={t('swap.section')} />
      <ListCard>
        {currentOnts.map((ont) => (
          <DeviceRow
            key={ont.id}
            device={ont}
            trailing={<Pill label={t('swap.installed')} tone="success" />}
          />
        ))}
        {currentOnts.length === 0 && (
          <ListRow leading={<IconBadge icon={HardDrive} />} title={t('swap.current.noneTitle')} />
        )}
      </ListCard>
      <OpenSwapButton
        taskId={task.id}
        label={t(currentOnts.length > 0 ? 'swap.open' : 'swap.assign')}
        onPress={onOpenSwap}
      />
    </View>
  );
}

/** The entry to the swap flow, and the outcome of each swap of the task. */
export function OntSwapSection({ view, isReadOnly, onOpenSwap }: OntSwapSectionProps): ReactElement {
  const { t } = useTranslation();
  const swaps = listSwapOutcomes(view);
  if (swaps.length === 0 && isReadOnly)
    return <ReadOnlyField label={t('swap.section')} value={t('swap.none')} />;
  if (swaps.length === 0) return <SwapEntry task={view.record} onOpenSwap={onOpenSwap} />;

  return (
    <View style={styles.section}>
      {swaps.map((swap) => (
        <View key={swap.id} style={styles.section}>
          <SectionHeader
            title={t('swap.section')}
            trailing={
              <Pill {...SWAP_STATUS_STYLES[swap.status]} label={t(`swap.outcome.${swap.status}.label`)} />
            }
          />
          <SwapSummary swap={swap} />
        </View>
      ))}
      {!isReadOnly && swaps.every(({ status }) => status === 'done') && (
        <OpenSwapButton taskId={view.record.id} label={t('swap.openAgain')} onPress={onOpenSwap} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.small } });
