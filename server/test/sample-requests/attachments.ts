import {
  buildAttachmentRequest,
  buildPatchHeaders,
  createUploader,
  PHOTO,
  TUS_HEADERS,
} from '../support/attachments.js';
import { buildNoiseImage, buildPdf } from '../support/media-files.js';

export async function createAttachment({ technician }) {
  return { body: await buildAttachmentRequest(technician) };
}

export async function listAttachments(sampleUser) {
  const uploader = createUploader(sampleUser);
  const { parentType, parentId } = await uploader.createAttachment();
  await uploader.createAttachment({ parentId });
  return { query: { parentType, parentId } };
}

export async function getUploadOffset(sampleUser) {
  const { id } = await createUploader(sampleUser).createAttachment();
  return { params: { id }, headers: TUS_HEADERS };
}

export async function uploadAttachmentBytes(sampleUser) {
  const { id } = await createUploader(sampleUser).createAttachment();
  return { params: { id }, headers: buildPatchHeaders(0), body: buildPdf() };
}

export async function confirmAttachment(sampleUser) {
  const { id } = await createUploader(sampleUser).sendFile(buildPdf());
  return { params: { id } };
}

export async function getAttachmentContent(sampleUser) {
  const { id } = await createUploader(sampleUser).uploadFile(buildPdf());
  return { params: { id } };
}

export async function getAttachmentThumbnail(sampleUser) {
  const uploader = createUploader(sampleUser);
  const attachment = await uploader.uploadFile(await buildNoiseImage(8, 8).jpeg().toBuffer(), PHOTO);
  await uploader.waitForThumbnail(attachment);
  return { params: { id: attachment.id } };
}
