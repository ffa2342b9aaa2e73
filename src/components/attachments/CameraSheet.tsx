import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import type { CameraSheetState } from '@/hooks/attachments/useAddAttachments';
import { useProfile } from '@/hooks/useAccount';
import type { MediaSource } from '@/services/platform/MediaPicker';
import { formatLimits } from '@/utils/attachments/describeAttachment';

interface CameraSheetProps {
  state: CameraSheetState;
  onSelect: (source: MediaSource) => void;
  onClose: () => void;
}

/** Android's camera opens for either a photo or a video, so the user chooses first. */
export function CameraSheet({ state, onSelect, onClose }: CameraSheetProps): ReactElement {
  const { t } = useTranslation();
  const { limits } = useProfile().tenant;

  function openSettings(): void {
    onClose();
    void Linking.openSettings();
  }

  if (state === 'denied')
    return (
      <Sheet
        visible
        onClose={onClose}
        badge={<IconBadge icon={CameraOff} />}
        title={t('attachments.camera.deniedTitle')}
        message={t('attachments.camera.deniedMessage')}
        footer={
          <ButtonRow>
            <Button variant="secondary" label={t('attachments.camera.openSettings')} onPress={openSettings} />
            <Button
              icon={Images}
              label={t('attachments.camera.openGallery')}
              onPress={() => onSelect('gallery')}
            />
          </ButtonRow>
        }
      />
    );

  return (
    <Sheet visible={state === 'choosing'} onClose={onClose} title={t('attachments.action.camera')}>
      <ListCard>
        <ListRow
          leading={<IconBadge icon={Camera} />}
          title={t('attachments.camera.takePhoto')}
          subtitle={t('attachments.camera.photoHint')}
          chevron
          onPress={() => onSelect('photo')}
        />
        <ListRow
          leading={<IconBadge icon={Video} />}
          title={t('attachments.camera.recordVideo')}
          subtitle={t('attachments.camera.videoHint', formatLimits('video', limits))}
          chevron
          onPress={() => onSelect('video')}
        />
      </ListCard>
    </Sheet>
  );
}
