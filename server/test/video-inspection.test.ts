import { expect, it, vi } from 'vitest';
import { getVideoDurationSeconds } from '../src/modules/attachments/video-inspection.js';
import { buildBox, buildVideo } from './support/media-files.js';

const VIDEO = buildVideo({ isIndexFirst: true });
const FRAME_BOX_OFFSET = VIDEO.indexOf('mdat') - 4;
const INDEX = VIDEO.subarray(0, FRAME_BOX_OFFSET);
const FRAMES = VIDEO.subarray(FRAME_BOX_OFFSET + 8);

function openFile(...parts) {
  const bytes = Buffer.concat(parts);
  return {
    sizeBytes: bytes.length,
    readBytes: vi.fn(async (length, offset) => bytes.subarray(offset, offset + length)),
  };
}

function buildLargeFrameHeader() {
  const header = Buffer.from('\0\0\0\x01mdat'.padEnd(16));
  header.writeBigUInt64BE(BigInt(header.length + FRAMES.length), 8);
  return header;
}

it('does not read the frames of a video', async () => {
  const file = openFile(buildVideo({ seconds: 1, dataBytes: 3_000_000 }));

  await getVideoDurationSeconds(file);

  expect(file.readBytes.mock.calls.reduce((sum, [length]) => sum + length, 0)).toBeLessThan(1000);
});

it.each([
  ['frames that extend to the end of the file', [INDEX, Buffer.from('\0\0\0\0mdat'), FRAMES]],
  ['frames with a 64-bit size', [INDEX, buildLargeFrameHeader(), FRAMES]],
  ['a trailer that is not a box', [VIDEO, Buffer.from('camera vendor data')]],
])('reads the duration of a video with %s', async (_description, parts) => {
  expect(await getVideoDurationSeconds(openFile(...parts))).toBe(5);
});

it.each([
  ['no frames', /truncated/, [INDEX]],
  ['an index over 8 MB', /limit is 8388608/, [VIDEO, buildBox('moof', Buffer.alloc(8 * 1024 * 1024))]],
  ['too many boxes', /more than 30000/, [VIDEO, ...Array(30_000).fill(buildBox('free'))]],
])('refuses a video with %s', async (_description, messagePattern, parts) => {
  await expect(getVideoDurationSeconds(openFile(...parts))).rejects.toThrow(messagePattern);
});
