import Camera from 'lucide-react-native/icons/camera';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Images from 'lucide-react-native/icons/images';
import Loader from 'lucide-react-native/icons/loader';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { SPACING } from '@/constants/theme';
import { useAddAttachments } from '@/hooks/attachments/useAddAttachments';
import { useProfile } from '@/hooks/useAccount';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import type { AttachmentParent } from '@/types/attachments';
import { describeRefusals } from '@/utils/attachments/describeAttachment';
import { CameraPanel } from './CameraPanel';

/** The footer under an `AttachmentGrid`. */
export function AttachmentActions({ parent }: { parent: AttachmentParent }): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const isNarrowScreen = useIsNarrowScreen();
  const { limits } = useProfile().tenant;
  const adder = useAddAttachments(parent);
  const { busySource, cameraPanel, preparingCount, refusals } = adder;

  function renderPanel(): ReactElement | null {
    if (cameraPanel !== 'closed')
      return (
        <CameraPanel
          state={cameraPanel}
          onSelect={adder.addFiles}
          onClose={() => adder.setCameraPanel('closed')}
        />
      );
    if (preparingCount > 0)
      return (
        <Banner tone="info" icon={Loader} message={t('attachments.adding', { count: preparingCount })} />
      );
    if (adder.hasFailed)
      return <Banner tone="danger" icon={CircleAlert} message={t('attachments.pickFailed')} />;
    if (refusals.length === 0) return null;
    return (
      <Banner
        tone="danger"
        icon={CircleAlert}
        title={t('attachments.refusal.title', { count: refusals.length })}
        message={describeRefusals(refusals, limits)}
      >
        <ButtonRow>
          <Button
            variant="secondary"
            size="compact"
            label={t('attachments.action.dismiss')}
            onPress={adder.clearOutcome}
          />
          {adder.retryFiles && (
            <Button size="compact" label={t('queue.action.retry')} onPress={adder.retryFiles} />
          )}
        </ButtonRow>
      </Banner>
    );
  }

  const panel = renderPanel();
  return (
    <>
      {panel && (
        <ScrollView alwaysBounceVertical={false} style={{ maxHeight: height / 2 }}>
          {panel}
        </ScrollView>
      )}
      <ButtonRow>
        <Button
          icon={Camera}
          label={t('attachments.action.camera')}
          loading={busySource === 'photo' || busySource === 'video'}
          onPress={() => adder.setCameraPanel(cameraPanel === 'closed' ? 'choosing' : 'closed')}
          style={styles.button}
        />
        <Button
          variant="secondary"
          icon={isNarrowScreen ? undefined : Images}
          largeTextIcon={Images}
          label={t('attachments.action.gallery')}
          loading={busySource === 'gallery'}
          onPress={() => adder.addFiles('gallery')}
          style={styles.button}
        />
        <Button
          variant="secondary"
          icon={isNarrowScreen ? undefined : Paperclip}
          largeTextIcon={Paperclip}
          label={t('attachments.action.file')}
          loading={busySource === 'file'}
          onPress={() => adder.addFiles('file')}
          style={styles.button}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: SPACING.card } });
