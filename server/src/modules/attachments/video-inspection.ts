import mediaInfoFactory from 'mediainfo.js';
import { LIMITS } from '../../limits.js';
import { FileRefusedError, type StoredFile } from './stored-file.js';

/** Three minutes at 240 frames a second have an index of about 1 MB. */
const MAX_INDEX_BYTES = 8 * 1024 * 1024;
/** A fragmented video has two top-level boxes per fragment; any other has about four in all. */
const MAX_BOX_COUNT = 30_000;

const HEADER_BYTES = 8;
const LARGE_HEADER_BYTES = 16;
const INDEX_BOX_TYPES = ['ftyp', 'moov', 'moof'];
const FRAME_BOX_TYPE = 'mdat';

/** A top-level element of an MP4 or QuickTime file (ISO/IEC 14496-12, 4.2). */
interface Box {
  type: string;
  offset: number;
  sizeBytes: number;
}

function throwVideoDamaged(): never {
  throw new FileRefusedError('file_damaged', 'The video is truncated or has no video track.');
}

async function readBox(file: StoredFile, offset: number): Promise<Box> {
  const header = Buffer.alloc(LARGE_HEADER_BYTES);
  header.set(await file.readBytes(LARGE_HEADER_BYTES, offset));
  const type = header.toString('latin1', 4, HEADER_BYTES);
  const sizeField = header.readUInt32BE();
  // 0 means "to the end of the file", and 1 that a 64-bit size follows.
  if (sizeField === 0) return { type, offset, sizeBytes: file.sizeBytes - offset };
  return {
    type,
    offset,
    sizeBytes: sizeField === 1 ? Number(header.readBigUInt64BE(HEADER_BYTES)) : sizeField,
  };
}

async function listBoxes(file: StoredFile): Promise<Box[]> {
  const boxes: Box[] = [];
  let offset = 0;
  while (offset < file.sizeBytes) {
    if (boxes.length === MAX_BOX_COUNT) {
      throw new FileRefusedError(
        'file_too_large',
        `The video has more than ${MAX_BOX_COUNT} top-level boxes.`,
      );
    }
    const box = await readBox(file, offset);
    offset += box.sizeBytes;
    if (box.sizeBytes < HEADER_BYTES || offset > file.sizeBytes) {
      if (box.type === FRAME_BOX_TYPE || INDEX_BOX_TYPES.includes(box.type)) throwVideoDamaged();
      // Players ignore a trailer that is not a box.
      break;
    }
    boxes.push(box);
  }
  return boxes;
}

/** Returns the video without its frames, since MediaInfo would hold a frame of any size in memory. */
async function readVideoIndex(file: StoredFile): Promise<Buffer> {
  const boxes = await listBoxes(file);
  if (!boxes.some(({ type }) => type === FRAME_BOX_TYPE)) throwVideoDamaged();

  const indexBoxes = boxes.filter(({ type }) => INDEX_BOX_TYPES.includes(type));
  const indexBytes = indexBoxes.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  if (indexBytes > MAX_INDEX_BYTES) {
    throw new FileRefusedError(
      'file_too_large',
      `The index of the video has ${indexBytes} bytes; the limit is ${MAX_INDEX_BYTES}.`,
    );
  }
  const contents: Buffer[] = [];
  for (const { sizeBytes, offset } of indexBoxes) contents.push(await file.readBytes(sizeBytes, offset));
  return Buffer.concat(contents);
}

export async function getVideoDurationSeconds(file: StoredFile): Promise<number> {
  const index = await readVideoIndex(file);
  const mediaInfo = await mediaInfoFactory();
  const { media } = await mediaInfo
    .analyzeData(index.length, (length, offset) => index.subarray(offset, offset + length))
    .finally(() => mediaInfo.close());
  const container = media?.track.find((track) => track['@type'] === 'General');
  const hasVideoTrack = media?.track.some((track) => track['@type'] === 'Video');
  if (!container?.Duration || !hasVideoTrack) throwVideoDamaged();

  // A camera that stops at the limit records a few frames more.
  const durationSeconds = Math.round(container.Duration);
  if (durationSeconds > LIMITS.videoSeconds) {
    throw new FileRefusedError(
      'video_too_long',
      `The video lasts ${durationSeconds} seconds; the limit is ${LIMITS.videoSeconds}.`,
    );
  }
  return durationSeconds;
}
