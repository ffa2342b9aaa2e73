import { listUnsentChanges } from '@/database/queueQueries';
import { ImageWriteError } from '@/services/platform/MediaPicker';
import { describeRefusals } from '@/utils/attachments/describeAttachment';
import { HEIC_FILE } from '../../server/test/support/media-files';
import { createUser } from '../support/factories';
import { DOCUMENT, PHOTO } from '../support/pickedFiles';
import { openPhoneWithTask } from './Phone';

const MEGABYTE = 1024 * 1024;
const VIDEO = { fileName: 'drop.mp4', mime: 'video/mp4', bytes: Buffer.from('video') };

async function killWithCameraOpen(phone) {
  phone.mediaPicker.nextFiles = null;
  await new Promise((resolve) => {
    jest.spyOn(phone.mediaPicker.openedSources, 'push').mockImplementation(resolve);
    void phone.account.attachmentImporter.pickFiles(phone.parent, 'photo');
  });
  await phone.restart();
  phone.mediaPicker.pendingFiles = [PHOTO];
}

it.each(
  [
    [{ ...VIDEO, sizeBytes: 200 * MEGABYTE + 1 }, '“drop.mp4” is over the 200 MB limit.'],
    [
      { ...VIDEO, durationSeconds: 181 },
      '“drop.mp4” is over the limit of 3 minutes. Trim it and add it again.',
    ],
    [{ ...DOCUMENT, sizeBytes: 20 * MEGABYTE + 1 }, '“permit.pdf” is over the 20 MB limit.'],
    [{ ...PHOTO, bytes: Buffer.alloc(20 * MEGABYTE + 1) }, '“ont.jpg” is over the 20 MB limit.'],
    [{ ...PHOTO, bytes: Buffer.alloc(0) }, '“ont.jpg” is empty.'],
    [{ ...DOCUMENT, mime: 'text/html' }, "“permit.pdf” isn't a photo, an MP4 or MOV video, or a PDF."],
  ].map(([file, message]) => [message, file]),
)('refuses one file of a selection and queues the rest: %s', async (message, file) => {
  const { phone } = await openPhoneWithTask();

  const { refusals } = await phone.addFilesOffline(file, DOCUMENT);

  expect(describeRefusals(refusals, phone.account.profile.getValue().tenant.limits)).toBe(message);
  expect(await phone.listAttachments()).toHaveLength(1);
});

it('accepts a video exactly at both limits', async () => {
  const { phone } = await openPhoneWithTask();

  const result = await phone.addFilesOffline({ ...VIDEO, sizeBytes: 200 * MEGABYTE, durationSeconds: 180 });

  expect(result).toMatchObject({ addedCount: 1, refusals: [] });
});

it('rounds the duration of a video to whole seconds, as the server does', async () => {
  const { phone } = await openPhoneWithTask();

  const result = await phone.addFilesOffline({ ...VIDEO, durationSeconds: 180.04 });

  expect(result).toMatchObject({ addedCount: 1, refusals: [] });
});

it('converts HEIC bytes named a.jpg to a JPEG of at most 2,560 px', async () => {
  const { phone } = await openPhoneWithTask();
  phone.mediaPicker.convertImage = () => PHOTO.bytes;

  await phone.addFiles({ ...PHOTO, fileName: 'a.jpg', bytes: HEIC_FILE });
  await phone.sendAll();

  const [attachment] = await phone.listAttachments();
  expect(phone.mediaPicker.renderedSizes[0]).toBe(2560);
  expect(await phone.downloadFromServer(attachment)).toEqual(PHOTO.bytes);
});

it('queues nothing when the file cannot be copied to app storage', async () => {
  const { phone } = await openPhoneWithTask();
  phone.fileStorage.isFull = true;

  const { refusals } = await phone.addFilesOffline(PHOTO);

  expect(refusals).toMatchObject([{ reason: 'storageFailed' }]);
  expect(await phone.listAttachments()).toEqual([]);
});

it('keeps a photo for a task that has a failed change', async () => {
  const { phone } = await openPhoneWithTask();
  await phone.faultScope.setFault('conflict');
  await phone.addFiles(DOCUMENT);
  await phone.sendAll();

  await phone.addFiles(PHOTO);

  expect(await phone.listAttachments()).toMatchObject([{ state: 'pending' }, { state: 'failed' }]);
});

it('deletes the file of a discarded process, and no other', async () => {
  const { phone } = await openPhoneWithTask();
  await phone.addFilesOffline(DOCUMENT, PHOTO);
  await phone.faultScope.setFault('conflict');
  await phone.sendAll();
  phone.network.setConnected(false);
  const [failed] = await phone.account.database.read(listUnsentChanges);

  await phone.account.queue.discardProcess(failed);
  await phone.account.attachmentImporter.removeUnreferencedFiles();

  expect(phone.fileStorage.listPaths('document')).toEqual([expect.stringMatching(/\.jpg$/)]);
});

it('recovers a capture for the user who opened the camera, and not for the next user', async () => {
  const { phone, tenant, technician } = await openPhoneWithTask();
  await killWithCameraOpen(phone);

  await phone.signIn(await createUser(tenant));
  const otherResult = await phone.account.attachmentImporter.recoverFiles();
  await phone.signIn(technician);
  const ownResult = await phone.account.attachmentImporter.recoverFiles();

  expect(otherResult).toBeUndefined();
  expect(ownResult).toMatchObject({ parent: phone.parent, addedCount: 1 });
});

it('adds each file once when the app is killed halfway through a selection', async () => {
  const { phone } = await openPhoneWithTask();
  phone.mediaPicker.nextFiles = [DOCUMENT, PHOTO];
  const [firstFile] = await phone.account.attachmentImporter.pickFiles(phone.parent, 'gallery');
  await phone.account.attachmentImporter.importFiles(phone.parent, [firstFile]);
  await phone.restart();

  const result = await phone.account.attachmentImporter.recoverFiles();

  expect(result).toMatchObject({ addedCount: 1, refusals: [] });
  expect(await phone.listAttachments()).toHaveLength(2);
});

it('recovers a capture at the next sign-in when the session expired while the camera was open', async () => {
  const { phone, technician } = await openPhoneWithTask();
  const { account, credential } = phone.sessionManager.state.getValue();
  phone.mediaPicker.nextFiles = [PHOTO];
  const files = await account.attachmentImporter.pickFiles(phone.parent, 'photo');
  await phone.sessionManager.expireSession(credential.token);
  await account.attachmentImporter.importFiles(phone.parent, files);
  await phone.signIn(technician);

  const result = await phone.account.attachmentImporter.recoverFiles();

  expect(result).toMatchObject({ addedCount: 1, refusals: [] });
});

it('reports a full disk, not a damaged image, when the converted JPEG cannot be written', async () => {
  const { phone } = await openPhoneWithTask();
  jest
    .spyOn(phone.mediaPicker, 'renderJpeg')
    .mockRejectedValue(new ImageWriteError('No space left on device'));

  const result = await phone.addFilesOffline(PHOTO);

  expect(result).toMatchObject({
    refusals: [{ reason: 'storageFailed' }],
    unstoredFiles: [{ fileName: PHOTO.fileName }],
  });
});
