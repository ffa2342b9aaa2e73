import Flashlight from 'lucide-react-native/icons/flashlight';
import Info from 'lucide-react-native/icons/info';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { StackScreen } from '@/components/ui/StackScreen';
import { RADII, SPACING, THEMES } from '@/constants/theme';
import { useCameraAccess } from '@/hooks/devices/useCameraAccess';
import { useLabelReader } from '@/hooks/devices/useLabelReader';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useServices } from '@/hooks/useServices';
import { createStylesHook } from '@/hooks/useTheme';
import type { DeviceTarget } from '@/utils/devices/deviceAvailability';
import { hasWifiPayload } from '@/utils/devices/parseLabel';
import { CameraUnavailable } from './CameraUnavailable';
import { LabelResultList } from './LabelResultList';

/** Stands for every Wi-Fi payload among the repeated frames, so that no password is held. */
const WIFI_SCAN_KEY = 'WIFI:';

interface LabelScannerProps {
  target: DeviceTarget;
  onTypeSerial: () => void;
  onClose: () => void;
}

/** Stays open for several labels, and lists the result of each. */
export function LabelScanner({ target, onTypeSerial, onClose }: LabelScannerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { Viewfinder } = useServices().barcodeScanner;
  const camera = useCameraAccess();
  const { results, isLookingUp, readLabel } = useLabelReader(target);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [skippedCode, setSkippedCode] = useState<'wifi' | 'unreadable' | null>(null);
  const scanKeys = useRef(new Set<string>());

  // The camera reads a label's other codes too. Once its device is found, advice to try another code is wrong.
  const hasFoundDevice = results.some(({ lookup }) => lookup.status === 'found');

  function handleScan(payload: string): void {
    const isWifi = hasWifiPayload(payload);
    const scanKey = isWifi ? WIFI_SCAN_KEY : payload;
    if (scanKeys.current.has(scanKey)) return;
    scanKeys.current.add(scanKey);
    if (isWifi) setSkippedCode('wifi');
    else setSkippedCode(readLabel(payload) ? null : 'unreadable');
  }

  if (camera.status === 'denied' || camera.status === 'failed')
    return <CameraUnavailable camera={camera} onTypeSerial={onTypeSerial} onClose={onClose} />;

  return (
    <StackScreen
      title={t('devices.scanner.title')}
      subtitle={t('devices.scanner.hint')}
      backVariant="close"
      onBack={onClose}
      trailing={
        <IconButton
          icon={Flashlight}
          variant={isTorchOn ? 'primary' : 'surface'}
          label={t(isTorchOn ? 'devices.scanner.torchOff' : 'devices.scanner.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      }
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon={Keyboard}
            largeTextIcon={Keyboard}
            label={t('devices.scanner.typeSerial')}
            onPress={onTypeSerial}
          />
          <Button label={t('devices.done')} loading={isLookingUp} onPress={onClose} />
        </ButtonRow>
      }
    >
      <View style={[styles.viewfinder, isLargeText && styles.shortViewfinder]}>
        {camera.status === 'granted' && (
          <Viewfinder isTorchOn={isTorchOn} onScan={handleScan} onError={camera.reportFailure} />
        )}
        <View style={styles.aimFrame} />
      </View>
      <ScreenScrollView>
        <LabelResultList results={results} target={target} />
        {skippedCode && !hasFoundDevice && (
          <Banner alert tone="info" icon={Info} message={t(`devices.label.${skippedCode}`)} />
        )}
      </ScreenScrollView>
    </StackScreen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  viewfinder: {
    height: '57%',
    marginHorizontal: SPACING.page,
    marginBottom: SPACING.medium,
    overflow: 'hidden',
    borderRadius: RADII.heroCard,
    // The accent frame needs a dark ground until the camera starts.
    backgroundColor: THEMES.dark.colors.surfaceRaised,
  },
  shortViewfinder: { height: '38%' },
  aimFrame: {
    position: 'absolute',
    top: '28%',
    bottom: '28%',
    left: '10%',
    right: '10%',
    borderRadius: RADII.card,
    borderWidth: 3,
    borderColor: colors.accent,
    pointerEvents: 'none',
  },
}));
