import { randomBytes } from 'node:crypto';
import sharp from 'sharp';

const FRAMES_PER_SECOND = 30;

function encodeIntegers(...values: number[]): Buffer {
  const bytes = Buffer.alloc(values.length * 4);
  values.forEach((value, index) => bytes.writeUInt32BE(value, index * 4));
  return bytes;
}

/** Builds a box of the ISO base media file format. */
export function buildBox(type: string, ...parts: (Buffer | string)[]): Buffer {
  const content = Buffer.concat(parts.map((part) => (typeof part === 'string' ? Buffer.from(part) : part)));
  return Buffer.concat([encodeIntegers(content.length + 8), Buffer.from(type), content]);
}

function buildMovieBox(frameCount: number, frameBytes: number, dataOffset: number): Buffer {
  const times = encodeIntegers(0, 0, 0, FRAMES_PER_SECOND, frameCount);
  const sampleEntry = buildBox('jpeg', encodeIntegers(0, 1, 0, 0, 0, 0, (320 << 16) | 240), Buffer.alloc(50));
  const frameOffsets = Array.from({ length: frameCount }, (_, index) => dataOffset + index * frameBytes);
  const sampleTable = buildBox(
    'stbl',
    buildBox('stsd', encodeIntegers(0, 1), sampleEntry),
    buildBox('stts', encodeIntegers(0, 1, frameCount, 1)),
    buildBox('stsc', encodeIntegers(0, 1, 1, 1, 1)),
    buildBox('stsz', encodeIntegers(0, frameBytes, frameCount)),
    buildBox('stco', encodeIntegers(0, frameCount, ...frameOffsets)),
  );
  const media = buildBox(
    'mdia',
    buildBox('mdhd', times, Buffer.alloc(4)),
    buildBox('hdlr', Buffer.alloc(8), 'vide', Buffer.alloc(13)),
    buildBox('minf', buildBox('vmhd', encodeIntegers(1, 0, 0)), sampleTable),
  );
  const trackHeader = buildBox('tkhd', encodeIntegers(3, 0, 0, 1, 0, frameCount), Buffer.alloc(60));
  return buildBox('moov', buildBox('mvhd', times, Buffer.alloc(80)), buildBox('trak', trackHeader, media));
}

/** Builds an MP4 container with random frames. A camera writes the index last; an export writes it first. */
export function buildVideo({ seconds = 5, dataBytes = 100_000, isIndexFirst = false } = {}): Buffer {
  const frameCount = Math.round(seconds * FRAMES_PER_SECOND);
  const frameBytes = Math.floor(dataBytes / frameCount);
  const fileType = buildBox('ftyp', 'isom', Buffer.alloc(4), 'isommp42');
  const data = buildBox('mdat', randomBytes(frameCount * frameBytes));
  const indexBytes = isIndexFirst ? buildMovieBox(frameCount, 0, 0).length : 0;
  const index = buildMovieBox(frameCount, frameBytes, fileType.length + indexBytes + 8);
  return Buffer.concat(isIndexFirst ? [fileType, index, data] : [fileType, data, index]);
}

/** Builds an image of noise, which is the content that compresses worst. */
export function buildNoiseImage(width = 320, height = 240): ReturnType<typeof sharp> {
  const noise = { type: 'gaussian', mean: 128, sigma: 120 } as const;
  return sharp({ create: { width, height, channels: 3, background: 'gray', noise } });
}

/** Builds a file with the first and last line of a PDF. Each 8 bytes between them are unique. */
export function buildPdf(sizeBytes = 1000): Buffer {
  const bytes = Buffer.alloc(sizeBytes, ' ');
  for (let offset = 0; offset < sizeBytes; offset += 8) bytes.write(String(offset), offset);
  bytes.write('%PDF-1.7\n');
  bytes.write('\n%%EOF', sizeBytes - 6);
  return bytes;
}

export const HEIC_FILE = buildBox('ftyp', 'heic', Buffer.alloc(4), 'mif1heic');
