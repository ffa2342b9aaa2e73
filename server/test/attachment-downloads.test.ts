import sharp from 'sharp';
import { expect, it } from 'vitest';
import { createUploader, PHOTO } from './support/attachments.js';
import { createUser } from './support/factories.js';
import { buildNoiseImage, buildPdf } from './support/media-files.js';
import { client, technician, tenant } from './support/technician.js';
import { createClient } from './support/test-server.js';

const PDF = buildPdf();

const uploader = createUploader({ technician, client });
const pdfAttachment = await uploader.uploadFile(PDF);

async function downloadThumbnail(image) {
  const attachment = await uploader.uploadFile(await image.toBuffer(), PHOTO);
  await uploader.waitForThumbnail(attachment);
  return (await client.get(`/attachments/${attachment.id}/thumbnail`).expect('Content-Type', 'image/jpeg'))
    .body;
}

it('sends the content to any user of the tenant, as a download that cannot run', async () => {
  const colleague = createUploader({ technician, client: await createClient(await createUser(tenant)) });

  const { body, headers } = await colleague.downloadContent(pdfAttachment);

  expect(body).toEqual(PDF);
  expect(headers).toMatchObject({
    'content-type': 'application/pdf',
    'content-length': '1000',
    'content-disposition': 'attachment; filename=a.pdf',
    'content-security-policy': "default-src 'none'; sandbox",
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
  });
});

it.each([
  ['page.html', 'filename=page.html.pdf'],
  ['../../plan.PDF', 'filename=plan.PDF'],
  ['a"\r\nSet-Cookie: b.pdf', "filename*=UTF-8''a%22%0D%0ASet-Cookie%3A%20b.pdf"],
  ['план.pdf', "filename*=UTF-8''%D0%BF%D0%BB%D0%B0%D0%BD.pdf"],
])('names the download of %j safely', async (fileName, expectedParameter) => {
  const attachment = await uploader.uploadFile(PDF, { fileName });

  const { headers } = await uploader.downloadContent(attachment);

  expect(headers['content-type']).toBe('application/pdf');
  expect(headers['content-disposition']).toContain(expectedParameter);
});

it.each([
  ['bytes=100-199', 100, 199],
  ['bytes=900-5000', 900, 999],
  ['bytes=-10', 990, 999],
])('sends the range %s', async (range, start, end) => {
  const response = await uploader.downloadContent(pdfAttachment).set('Range', range);

  expect(response).toMatchObject({ status: 206, headers: { 'content-range': `bytes ${start}-${end}/1000` } });
  expect(response.body).toEqual(PDF.subarray(start, end + 1));
});

it('refuses a range past the end', async () => {
  const response = await uploader.downloadContent(pdfAttachment).set('Range', 'bytes=1000-');

  expect(response).toMatchObject({ status: 416, headers: { 'content-range': 'bytes */1000' } });
});

it.each(['content', 'thumbnail'])('sends no %s before confirmation', async (resource) => {
  const { id } = await uploader.sendFile(await buildNoiseImage().jpeg().toBuffer(), PHOTO);

  expect((await client.get(`/attachments/${id}/${resource}`)).status).toBe(404);
});

it('keeps the thumbnail of pure noise within 40 kB', async () => {
  const thumbnail = await downloadThumbnail(buildNoiseImage(384, 384).threshold(128).png());

  expect(thumbnail.length).toBeLessThanOrEqual(40_000);
});

it('turns a thumbnail upright', async () => {
  const thumbnail = await downloadThumbnail(
    buildNoiseImage(800, 400).blur(3).withMetadata({ orientation: 6 }).jpeg(),
  );

  expect(await sharp(thumbnail).metadata()).toMatchObject({ width: 192, height: 384 });
});

it('leaves the location and all other metadata out of a thumbnail', async () => {
  const thumbnail = await downloadThumbnail(
    buildNoiseImage()
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 52/1 0/1' } })
      .jpeg(),
  );

  expect(await sharp(thumbnail).metadata()).not.toHaveProperty('exif');
});
