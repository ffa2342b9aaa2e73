import { buildPdf } from '../../server/test/support/media-files';
import { createUser } from '../support/factories';
import { DOCUMENT, PHOTO } from '../support/pickedFiles';
import { openPhoneWithTask } from './Phone';

const MEGABYTE = 1024 * 1024;

it('keeps unsent files at sign-out, and removes uploaded ones', async () => {
  const { phone } = await openPhoneWithTask();
  await phone.addFiles(PHOTO);
  await phone.sendAll();
  await phone.addFilesOffline(DOCUMENT);

  await phone.sessionManager.signOut();

  expect([...phone.fileStorage.files.values()]).toEqual([DOCUMENT.bytes]);
});

it('sends an unsent file when its user signs in again, and not for another user', async () => {
  const { phone, tenant, technician } = await openPhoneWithTask();
  await phone.addFilesOffline(PHOTO);

  await phone.signIn(await createUser(tenant));
  await phone.account.attachmentImporter.removeUnreferencedFiles();
  await phone.sendAll();
  const otherRequests = [...phone.network.requests];
  await phone.signIn(technician);
  await phone.sendAll();

  expect(otherRequests).not.toContain('POST /attachments');
  expect(await phone.listAttachments()).toMatchObject([{ state: 'uploaded' }]);
});

it('resumes an interrupted download, and then opens the file offline', async () => {
  const { phone } = await openPhoneWithTask();
  const bytes = buildPdf(2.5 * MEGABYTE);
  await phone.addFiles({ ...DOCUMENT, bytes });
  await phone.sendAll();
  await phone.fileStorage.clearCacheDirectory();
  const [attachment] = await phone.listAttachments();
  const loadContent = (onProgress) =>
    phone.account.attachmentDownloader.loadContent(attachment, { onProgress });
  await expect(loadContent((offset) => phone.network.setConnected(offset === 0))).rejects.toThrow();
  phone.network.setConnected(true);
  const offsets = [];

  await loadContent((offset) => offsets.push(offset));
  phone.network.setConnected(false);
  const { path } = await loadContent();

  expect(offsets).toEqual([MEGABYTE, 2 * MEGABYTE]);
  expect(phone.fileStorage.files.get(path).equals(bytes)).toBe(true);
});
