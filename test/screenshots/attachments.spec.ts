import { truncate, writeFile } from 'node:fs/promises';
import { createTask, getRow, insertRows } from '../support/factories';
import { captureScreen, expect, test } from '../support/playwright';
import { chooseFiles, drawPhoto, openTaskPhotos, recordVideo } from '../support/playwright/attachmentSteps';
import { openQueue } from '../support/playwright/queueSteps';
import { failRequests, holdRequests } from '../support/playwright/requestSteps';
import { getButton, goBack } from '../support/playwright/screenSteps';

const MEGABYTE = 1024 * 1024;
const PERMIT = { name: 'Permit.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.7\n%%EOF') };

test.beforeEach(async ({ page, app, technician }) => {
  await createTask(technician);
  await app.signIn(technician);
  await openTaskPhotos(page);
});

test('adding attachments', async ({ page, app }) => {
  await page.getByText('No attachments yet').waitFor();
  await captureScreen(page, 'attachments-empty');

  await chooseFiles(page, 'File', [
    { ...PERMIT, name: 'Site survey.pdf', buffer: Buffer.alloc(21 * MEGABYTE) },
    { name: 'scan.png', mimeType: 'image/png', buffer: PERMIT.buffer },
  ]);
  await page.getByText("2 files weren't added").waitFor();
  await captureScreen(page, 'attachments-refused');

  await getButton(page, 'Camera').click();
  await captureScreen(page, 'attachments-camera');

  await app.setCameraPermission('denied');
  await page.getByRole('button', { name: /^Take photo/ }).click();
  await page.getByText('Camera access is off').waitFor();
  await captureScreen(page, 'attachments-camera-denied');
});

test('files that the phone cannot keep', async ({ page }, testInfo) => {
  const recordingPath = testInfo.outputPath('drop.mp4');
  await writeFile(recordingPath, '');
  await truncate(recordingPath, 201 * MEGABYTE);
  await getButton(page, 'Camera').click();
  await chooseFiles(page, /^Record video/, recordingPath);
  await getButton(page, 'Save a copy').waitFor();
  await captureScreen(page, 'attachments-recording');

  await getButton(page, 'Discard').click();
  await captureScreen(page, 'attachments-recording-discard');

  await getButton(page, 'Discard').click();
  await page.evaluate(() => {
    Cache.prototype.put = () => Promise.reject(new Error('The disk is full.'));
  });
  await chooseFiles(page, 'File', PERMIT);
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'attachments-storage-full');
});

test('500 attachments that are not on the phone', async ({ page, app, tenant, technician }) => {
  const listUrl = /\/attachments\?/;
  const { id: taskId } = await getRow('tasks', { tenantId: tenant.id });
  const values = {
    tenantId: tenant.id,
    taskId,
    uploaderId: technician.id,
    kind: 'document',
    mime: PERMIT.mimeType,
    fileName: 'Right of way permit, Quarry Road.pdf',
    sizeBytes: 12 * MEGABYTE,
    uploadState: 'uploaded',
    createdAt: new Date().toISOString(),
  };
  await page.getByText('No attachments yet').waitFor();
  await holdRequests(page, listUrl);
  await app.restart();
  await openTaskPhotos(page);
  await captureScreen(page, 'attachments-loading');

  await failRequests(page, listUrl);
  await app.restart();
  await openTaskPhotos(page);
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'attachments-error');

  await insertRows('attachments', Array(500).fill(values));
  await page.unroute(listUrl);
  await getButton(page, 'Try again').click();
  const tile = page.getByRole('button', { name: /^Document/ }).first();
  await tile.waitFor();
  await captureScreen(page, 'attachments-many');

  const heldRoute = new Promise((resolve) => void page.route(/\/content$/, resolve));
  await tile.click();
  await captureScreen(page, 'attachments-downloading');

  await app.goOffline();
  await (await heldRoute).abort();
  await page.getByText('Not on this phone yet').waitFor();
  await captureScreen(page, 'attachments-preview-offline');
});

test('video preview', async ({ page, app }) => {
  await app.goOffline();
  await chooseFiles(page, 'Gallery', await recordVideo(page, 'drop.mp4'));
  await getButton(page, 'Video drop.mp4, Pending').locator('img').click();
  await expect(page.locator('video')).toHaveJSProperty('videoWidth', 640);
  await captureScreen(page, 'attachments-video');

  await getButton(page, 'Close').click();
  await chooseFiles(page, 'Gallery', { name: 'cut.mp4', mimeType: 'video/mp4', buffer: Buffer.alloc(1024) });
  await getButton(page, 'Video cut.mp4, Pending').click();
  await page.getByText("This phone can't play this video").waitFor();
  await captureScreen(page, 'attachments-video-unreadable');
});

test('attachments in every state', async ({ page, app }) => {
  const photos = await Promise.all([30, 150, 210].map((hue) => drawPhoto(page, `ont-${hue}.png`, { hue })));
  await chooseFiles(page, 'Gallery', [PERMIT, photos[0], photos[1]]);
  await getButton(page, 'Photo ont-150.jpg, Uploaded').click();
  await captureScreen(page, 'attachments-photo');
  await getButton(page, 'Close').click();
  await getButton(page, 'Document Permit.pdf, Uploaded').click();
  await captureScreen(page, 'attachments-document');
  await getButton(page, 'Close').click();

  await chooseFiles(page, 'File', { ...PERMIT, name: 'Quote.pdf', buffer: Buffer.from('<html></html>') });
  await page.getByTestId('failed-upload').waitFor();
  await page.route('**/upload', (route) =>
    Number(route.request().headers()['upload-offset']) >= 3 * MEGABYTE ? undefined : route.continue(),
  );
  await chooseFiles(page, 'Gallery', {
    name: 'drop.mp4',
    mimeType: 'video/mp4',
    buffer: Buffer.alloc(5 * MEGABYTE),
  });
  await getButton(page, 'Video drop.mp4, 60%').waitFor();
  await captureScreen(page, 'attachments-grid');

  await app.goOffline();
  await chooseFiles(page, 'Gallery', photos[2]);
  await getButton(page, 'Photo ont-210.jpg, Pending').waitFor();
  await captureScreen(page, 'attachments-offline');

  await goBack(page);
  await goBack(page);
  await openQueue(page);
  await captureScreen(page, 'queue-uploads');
});
