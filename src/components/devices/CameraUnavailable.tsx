import CameraOff from 'lucide-react-native/icons/camera-off';
import Keyboard from 'lucide-react-native/icons/keyboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { StackScreen } from '@/components/ui/StackScreen';
import type { CameraAccess } from '@/hooks/devices/useCameraAccess';

interface CameraUnavailableProps {
  camera: CameraAccess;
  onTypeSerial: () => void;
  onClose: () => void;
}

export function CameraUnavailable({ camera, onTypeSerial, onClose }: CameraUnavailableProps): ReactElement {
  const { t } = useTranslation();
  const cause = camera.status === 'denied' ? 'denied' : 'failed';
  return (
    <StackScreen
      title={t('devices.scanner.title')}
      backVariant="close"
      onBack={onClose}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t(`devices.scanner.${cause}.action`)}
            onPress={cause === 'denied' ? camera.openSettings : camera.requestAccess}
          />
          <Button icon={Keyboard} label={t('devices.scanner.typeSerial')} onPress={onTypeSerial} />
        </ButtonRow>
      }
    >
      <ScreenScrollView>
        <EmptyState
          icon={CameraOff}
          title={t(`devices.scanner.${cause}.title`)}
          message={t(`devices.scanner.${cause}.message`)}
        />
      </ScreenScrollView>
    </StackScreen>
  );
}
