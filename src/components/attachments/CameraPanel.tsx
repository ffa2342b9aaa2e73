import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import type { CameraPanelState } from '@/hooks/attachments/useAddAttachments';
import { useProfile } from '@/hooks/useAccount';
import type { MediaSource } from '@/services/platform/MediaPicker';
import { formatLimits } from '@/utils/attachments/describeAttachment';

interface CameraPanelProps {
  state: Exclude<CameraPanelState, 'closed'>;
  onSelect: (source: MediaSource) => void;
  onClose: () => void;
}

/**
 * Android's camera opens for either a photo or a video, so the user chooses first. This is not a `Sheet`,
 * because iOS can present or dismiss only one of a modal and a picker at a time.
 */
export function CameraPanel({ state, onSelect, onClose }: CameraPanelProps): ReactElement {
  const { t } = useTranslation();
  const { limits } = useProfile().tenant;

  function openSettings(): void {
    onClose();
    void Linking.openSettings();
  }

  if (state === 'denied')
    return (
      <Banner
        tone="warning"
        icon={CameraOff}
        title={t('attachments.camera.deniedTitle')}
        message={t('attachments.camera.deniedMessage')}
      >
        <ButtonRow>
          <Button
            variant="secondary"
            size="compact"
            label={t('attachments.camera.openSettings')}
            onPress={openSettings}
          />
          <Button
            size="compact"
            icon={Images}
            label={t('attachments.camera.openGallery')}
            onPress={() => onSelect('gallery')}
          />
        </ButtonRow>
      </Banner>
    );

  return (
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
  );
}
