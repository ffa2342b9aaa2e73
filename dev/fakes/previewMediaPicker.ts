import type { MediaPicker, MediaSource, PickedFile } from '@/services/platform/MediaPicker';
import { requestPreviewCameraPermission } from './requestPreviewCameraPermission';

/** The browser's file chooser stands in for the camera and for both pickers. */
const INPUT_OPTIONS: Record<MediaSource, Pick<HTMLInputElement, 'accept' | 'multiple'>> = {
  photo: { accept: 'image/*', multiple: false },
  video: { accept: 'video/*', multiple: false },
  gallery: { accept: 'image/*,video/*', multiple: true },
  file: { accept: 'application/pdf,image/*', multiple: true },
};

function chooseFiles(source: MediaSource): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file' }, INPUT_OPTIONS[source]);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(Array.from(input.files ?? []));
    input.click();
  });
}

function loadVideo(uri: string): Promise<HTMLVideoElement> {
  const video = Object.assign(document.createElement('video'), { src: uri, preload: 'auto' });
  return new Promise((resolve, reject) => {
    video.onloadeddata = () => resolve(video);
    video.onerror = reject;
  });
}

async function describeBlob(blob: Blob, fileName: string): Promise<PickedFile> {
  const uri = URL.createObjectURL(blob);
  const video = blob.type.startsWith('video/') ? await loadVideo(uri).catch(() => undefined) : undefined;
  return { uri, fileName, mime: blob.type, sizeBytes: blob.size, durationSeconds: video?.duration };
}

export const previewMediaPicker: MediaPicker = {
  requestCameraPermission: requestPreviewCameraPermission,
  pickFiles: async (source) =>
    Promise.all((await chooseFiles(source)).map((file) => describeBlob(file, file.name))),
  recoverFiles: async () => [],
  async renderJpeg({ uri, mime, fileName }, maxPixels) {
    const source = mime.startsWith('video/') ? await loadVideo(uri) : await (await fetch(uri)).blob();
    const bitmap = await createImageBitmap(source);
    const scale = Math.min(1, maxPixels / Math.max(bitmap.width, bitmap.height));
    const canvas = new OffscreenCanvas(Math.round(bitmap.width * scale), Math.round(bitmap.height * scale));
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    return describeBlob(await canvas.convertToBlob({ type: 'image/jpeg' }), fileName);
  },
  shareFile: async ({ uri }) => void window.open(uri),
  releaseFile: ({ uri }) => URL.revokeObjectURL(uri),
};
