import PackageOpen from 'lucide-react-native/icons/package-open';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { IconBadge } from '@/components/ui/IconBadge';
import { IconButton } from '@/components/ui/IconButton';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StackScreen } from '@/components/ui/StackScreen';
import { RADII, SPACING } from '@/constants/theme';
import { useDeviceListTarget, type DeviceListOptions } from '@/hooks/devices/useDeviceListTarget';
import { useHasJustChanged } from '@/hooks/taskDetail/useHasJustChanged';
import { createStylesHook } from '@/hooks/useTheme';
import { getSelectionSerial } from '@/utils/devices/deviceSelection';
import { DeviceRow } from './DeviceRow';
import { DeviceSearch } from './DeviceSearch';
import { FullScreenModal } from './FullScreenModal';
import { LabelScanner } from './LabelScanner';

interface DevicePickerProps extends DeviceListOptions {
  /** Says, while there is no device, that a note is enough. */
  showsEmptyCard: boolean;
}

/** The Hardware section of a task's form. */
export function DevicePicker({ showsEmptyCard, ...options }: DevicePickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const target = useDeviceListTarget(options);
  const [mode, setMode] = useState<'scan' | 'search' | 'closed'>('closed');
  // Done is where Complete is, so the empty modal stays to absorb the second tap of a double tap.
  const hasModeJustChanged = useHasJustChanged(mode);
  const { devices, onChange } = options;
  const closeModal = (): void => setMode('closed');

  return (
    <View style={styles.section}>
      <SectionHeader title={t('devices.hardware')} count={devices.length || undefined} />
      {devices.length > 0 && (
        <ListCard>
          {devices.map((device, index) => (
            <View key={`${index}:${getSelectionSerial(device)}`} style={styles.row}>
              <DeviceRow device={device} style={styles.device} />
              <IconButton
                icon={X}
                variant="plain"
                label={t('devices.remove', { serial: getSelectionSerial(device) })}
                onPress={() => onChange(devices.filter((other) => other !== device))}
              />
            </View>
          ))}
        </ListCard>
      )}
      {devices.length === 0 && showsEmptyCard && (
        <ListRow
          leading={<IconBadge icon={PackageOpen} />}
          title={t('devices.empty.title')}
          subtitle={t('devices.empty.message')}
          style={styles.emptyCard}
        />
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          size="compact"
          icon={ScanBarcode}
          label={t('devices.scanner.title')}
          onPress={() => setMode('scan')}
        />
        <Button
          variant="secondary"
          size="compact"
          icon={Search}
          label={t('devices.search.title')}
          onPress={() => setMode('search')}
        />
      </ButtonRow>
      {(mode !== 'closed' || hasModeJustChanged) && (
        <FullScreenModal label={t('devices.hardware')} onClose={closeModal}>
          {mode === 'scan' && (
            <LabelScanner target={target} onTypeSerial={() => setMode('search')} onClose={closeModal} />
          )}
          {mode === 'search' && (
            <StackScreen
              title={t('devices.search.title')}
              subtitle={t('devices.search.selectedCount', { count: devices.length })}
              backVariant="close"
              onBack={closeModal}
              footer={<Button label={t('devices.done')} onPress={closeModal} />}
            >
              <DeviceSearch target={target} isStockOnly onScan={() => setMode('scan')} />
            </StackScreen>
          )}
        </FullScreenModal>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  section: { gap: SPACING.small },
  row: { flexDirection: 'row', alignItems: 'center' },
  device: { flex: 1 },
  emptyCard: {
    paddingVertical: SPACING.card,
    paddingHorizontal: SPACING.card,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
}));
