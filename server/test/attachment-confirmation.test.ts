import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';
import { changes } from '../src/database/schema/index.js';
import { ProblemError } from '../src/http/problems.js';
import { getAttachment } from '../src/modules/attachments/attachments.repository.js';
import { createUploader, DOCUMENT, PHOTO, VIDEO } from './support/attachments.js';
import { buildNoiseImage, buildPdf, buildVideo, HEIC_FILE } from './support/media-files.js';
import { client, technician } from './support/technician.js';
import { context } from './support/test-server.js';

const JPEG = await buildNoiseImage().jpeg().toBuffer();
const PNG = await buildNoiseImage().png().toBuffer();
const WEBP = await buildNoiseImage().webp().toBuffer();
const PDF = buildPdf();
const HTML = Buffer.from('<!doctype html><script>alert(1)</script>');
const SVG = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>');
const OVERSIZED_IMAGE = await sharp({
  create: { width: 8001, height: 8000, channels: 3, background: 'white' },
})
  .jpeg({ quality: 1 })
  .toBuffer();

const uploader = createUploader({ technician, client });
const truncateFile = (bytes) => bytes.subarray(0, Math.floor(bytes.length * 0.9));

it.each([
  ['a JPEG', PHOTO, JPEG, { mime: 'image/jpeg' }],
  ['a PNG that was declared as a JPEG', PHOTO, PNG, { mime: 'image/png' }],
  ['a PDF', DOCUMENT, PDF, { mime: 'application/pdf', durationSeconds: null }],
  ['an image as a document', DOCUMENT, WEBP, { mime: 'image/webp' }],
  ['a video with a leading index', VIDEO, buildVideo({ isIndexFirst: true }), { durationSeconds: 5 }],
  ['a video a few frames over 3 minutes', VIDEO, buildVideo({ seconds: 180.25 }), { durationSeconds: 180 }],
])('accepts %s', async (_description, values, bytes, expected) => {
  const attachment = await uploader.sendFile(bytes, values);

  const response = await uploader.confirmUpload(attachment);

  expect(response).toMatchObject({ status: 200, body: { uploadState: 'uploaded', ...expected } });
});

it.each([
  ['HEIC bytes named a.jpg', 'file_type_unsupported', /image\/heic/, PHOTO, HEIC_FILE],
  ['HTML named a.pdf', 'file_type_unsupported', /unknown/, DOCUMENT, HTML],
  ['SVG named a.jpg', 'file_type_unsupported', /unknown/, PHOTO, SVG],
  ['a JPEG named a.mp4', 'file_type_unsupported', /image\/jpeg/, VIDEO, JPEG],
  ['a single byte', 'file_type_unsupported', /unknown/, PHOTO, JPEG.subarray(0, 1)],
  ['a JPEG signature alone', 'file_damaged', /truncated/, PHOTO, JPEG.subarray(0, 4)],
  ['a truncated JPEG', 'file_damaged', /truncated/, PHOTO, truncateFile(JPEG)],
  ['a truncated PNG', 'file_damaged', /truncated/, PHOTO, truncateFile(PNG)],
  ['a truncated WebP', 'file_damaged', /truncated/, PHOTO, truncateFile(WEBP)],
  ['a truncated PDF', 'file_damaged', /truncated/, DOCUMENT, truncateFile(PDF)],
  ['a video truncated before its index', 'file_damaged', /truncated/, VIDEO, truncateFile(buildVideo())],
  [
    'a video truncated after its index',
    'file_damaged',
    /truncated/,
    VIDEO,
    truncateFile(buildVideo({ isIndexFirst: true })),
  ],
  ['a video of 181 seconds', 'video_too_long', /181 seconds.*180/, VIDEO, buildVideo({ seconds: 181 })],
  ['an image over the pixel limit', 'file_too_large', /8001 x 8000/, PHOTO, OVERSIZED_IMAGE],
])('refuses %s with %s', async (_description, code, detailPattern, values, bytes) => {
  const attachment = await uploader.sendFile(bytes, values);

  const { body } = await uploader.confirmUpload(attachment);

  expect(body).toMatchObject({ code, detail: expect.stringMatching(detailPattern) });
  expect(await uploader.readAttachment(attachment)).toMatchObject({
    uploadState: 'failed',
    failureCode: code,
  });
});

describe('after 400 of 1,000 bytes', () => {
  async function sendPart() {
    const attachment = await uploader.createAttachment();
    await uploader.sendBytes(attachment, PDF.subarray(0, 400)).expect(204);
    return attachment;
  }

  it('refuses the confirmation', async () => {
    const attachment = await sendPart();

    const { body } = await uploader.confirmUpload(attachment);

    expect(body).toMatchObject({
      status: 409,
      code: 'upload_incomplete',
      detail: expect.stringContaining('400 of 1000'),
    });
    expect((await uploader.readAttachment(attachment)).uploadState).toBe('failed');
  });

  it('accepts the remaining bytes after the refusal', async () => {
    const attachment = await sendPart();
    await uploader.confirmUpload(attachment).expect(409);

    await uploader.sendBytes(attachment, PDF.subarray(400), 400).expect(204);
    const { body } = await uploader.confirmUpload(attachment);

    expect(body).toMatchObject({ uploadState: 'uploaded', failureCode: null });
  });
});

it('accepts a new upload from offset 0 after a refusal of the content', async () => {
  const attachment = await uploader.sendFile(Buffer.alloc(PDF.length));
  await uploader.confirmUpload(attachment).expect(422);

  await uploader.sendBytes(attachment, PDF).expect(204);

  expect((await uploader.confirmUpload(attachment)).body.uploadState).toBe('uploaded');
});

it.each([
  [200, PDF],
  [422, HTML],
])('answers %i to each of several concurrent confirmations', async (status, bytes) => {
  const attachment = await uploader.sendFile(bytes);

  const responses = await Promise.all([1, 2, 3].map(() => uploader.confirmUpload(attachment)));

  expect(responses.map((response) => response.status)).toEqual([status, status, status]);
});

it('records one change for an attachment that is confirmed twice', async () => {
  const attachment = await uploader.uploadFile(PDF);

  await uploader.confirmUpload(attachment).expect(200);

  expect(
    await context.database.select().from(changes).where(eq(changes.recordId, attachment.id)),
  ).toMatchObject([{ type: 'attachment_uploaded', taskId: attachment.parentId, userId: technician.id }]);
});

it('leaves the attachment pending if its bytes cannot be made durable', async () => {
  const attachment = await uploader.sendFile(PDF);
  const { flushFile } = Object.getPrototypeOf(context.fileStorage);
  const { fileKey } = await getAttachment(context.database, {
    tenantId: technician.tenantId,
    id: attachment.id,
  });
  // Thumbnail jobs of other tests flush their files meanwhile.
  vi.spyOn(context.fileStorage, 'flushFile').mockImplementation((key) =>
    key === fileKey
      ? Promise.reject(new ProblemError('storage_full', ''))
      : flushFile.call(context.fileStorage, key),
  );

  const response = await uploader.confirmUpload(attachment);

  expect(response.status).toBe(507);
  expect((await uploader.readAttachment(attachment)).uploadState).toBe('pending');
});
