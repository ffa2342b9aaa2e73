import { Image } from 'expo-image';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BarFontScaleLimit } from '@/components/ui/BarFontScaleLimit';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { Text } from '@/components/ui/Text';
import { DURATIONS_MS, RADII, SPACING } from '@/constants/theme';
import { useThumbnailUri } from '@/hooks/attachments/useAttachmentFiles';
import { createStylesHook } from '@/hooks/useTheme';
import type { AttachmentView } from '@/types/attachments';
import { KIND_ICONS } from './kindIcons';
import { useUploadStatus } from './useUploadStatus';

interface AttachmentTileProps {
  attachment: AttachmentView;
  onPress: () => void;
}

export function AttachmentTile({ attachment, onPress }: AttachmentTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { kind, fileName } = attachment;
  const uri = useThumbnailUri(attachment);
  const status = useUploadStatus(attachment);

  return (
    <PressableSurface
      aria-label={t('attachments.tileLabel', {
        kind: t(`attachments.kind.${kind}`),
        fileName,
        status: status.label,
      })}
      onPress={() => onPress()}
      style={styles.tile}
    >
      {uri && (
        <Image
          testID="thumbnail"
          source={{ uri }}
          accessibilityLabel=""
          cachePolicy="none"
          transition={DURATIONS_MS.press}
          style={StyleSheet.absoluteFill}
        />
      )}
      <BarFontScaleLimit>
        <View style={styles.symbol}>
          {kind === 'video' && (
            <View style={styles.playBadge}>
              <Icon icon={Play} size={18} color="onInverse" />
            </View>
          )}
          {kind !== 'video' && !uri && <Icon icon={KIND_ICONS[kind]} size={26} color="textSecondary" />}
          {kind === 'document' && !uri && (
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {fileName}
            </Text>
          )}
        </View>
        <View style={styles.status}>
          <Pill {...status} />
        </View>
      </BarFontScaleLimit>
    </PressableSurface>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    aspectRatio: 1,
    padding: 6,
    overflow: 'hidden',
    borderRadius: RADII.input,
    backgroundColor: colors.surfaceRaised,
  },
  symbol: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.tiny,
    paddingTop: SPACING.tiny,
  },
  playBadge: {
    padding: 11,
    marginTop: SPACING.small,
    borderRadius: RADII.round,
    backgroundColor: colors.scrim,
  },
  status: { flexDirection: 'row' },
}));
