import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerControllerQualityType,
  type ImagePickerResult,
} from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { createVideoPlayer, type VideoThumbnail } from 'expo-video';
import { ImageWriteError, type MediaPicker, type MediaSource, type PickedFile } from './MediaPicker';

const JPEG_QUALITY = 0.85;

function describeFile(uri: string, fileName?: string | null, mime?: string): PickedFile {
  // The pickers' own `fileSize` can be missing, or be that of the original.
  const file = new File(uri);
  // Despite their declared types, `type` is null for an unknown extension and `size` for an unreadable file.
  return { uri, fileName: fileName ?? file.name, mime: mime || file.type || '', sizeBytes: file.size || 0 };
}

function describeAssets({ assets }: ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ uri, fileName, mimeType, duration: durationMs }) => ({
    ...describeFile(uri, fileName, mimeType),
    durationSeconds: durationMs ? durationMs / 1000 : undefined,
  }));
}

// `quality` stays at its default of 1: a lower one decodes each image in full, which can exhaust Android's memory.
async function pickFiles(source: MediaSource, maxVideoSeconds: number): Promise<PickedFile[]> {
  switch (source) {
    case 'photo':
      return describeAssets(await launchCameraAsync({ mediaTypes: 'images' }));
    case 'video':
      return describeAssets(
        await launchCameraAsync({
          mediaTypes: 'videos',
          // A recording that the camera stops runs a few frames over.
          videoMaxDuration: maxVideoSeconds - 1,
          // At iOS's default quality, a video of the longest duration would exceed the size limit.
          videoQuality: UIImagePickerControllerQualityType.VGA640x480,
        }),
      );
    case 'gallery':
      return describeAssets(
        await launchImageLibraryAsync({
          mediaTypes: ['images', 'videos'],
          allowsMultipleSelection: true,
          shouldDownloadFromNetwork: true,
        }),
      );
    case 'file': {
      const { assets } = await getDocumentAsync({ type: ['application/pdf', 'image/*'], multiple: true });
      return (assets ?? []).map(({ uri, name, mimeType }) => describeFile(uri, name, mimeType));
    }
  }
}

async function readFirstFrame(uri: string): Promise<VideoThumbnail> {
  const player = createVideoPlayer(null);
  try {
    await player.replaceAsync(uri);
    const [frame] = await player.generateThumbnailsAsync([0]);
    if (!frame) throw new Error('The video has no frame at 0 s.');
    return frame;
  } finally {
    player.release();
  }
}

async function renderJpeg(file: PickedFile, maxPixels: number): Promise<PickedFile> {
  const frame = file.mime.startsWith('video/') ? await readFirstFrame(file.uri) : undefined;
  const context = ImageManipulator.manipulate(frame ?? file.uri);
  // Native bitmaps are released at once, so that a batch of photos does not wait for garbage collection.
  const nativeObjects = [frame, context] as ({ release(): void } | undefined)[];
  try {
    const original = await context.renderAsync();
    nativeObjects.push(original);
    const { width, height } = original;
    if (Math.max(width, height) > maxPixels)
      context.resize(width >= height ? { width: maxPixels } : { height: maxPixels });
    const image = await context.renderAsync();
    nativeObjects.push(image);
    const { uri } = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .catch((cause: unknown) => {
        throw new ImageWriteError('Cannot write the JPEG to the cache directory.', { cause });
      });
    return describeFile(uri, file.fileName, 'image/jpeg');
  } finally {
    for (const nativeObject of nativeObjects) nativeObject?.release();
  }
}

export const expoMediaPicker: MediaPicker = {
  requestCameraPermission: async () => (await requestCameraPermissionsAsync()).granted,
  pickFiles,
  async recoverFiles() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? describeAssets(result) : [];
  },
  renderJpeg,
  shareFile: ({ uri, mime }) => shareAsync(uri, { mimeType: mime }),
  releaseFile({ uri }) {
    const file = new File(uri);
    if (uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
  },
};
