import type { FileStorage, StoragePath } from '@/services/platform/FileStorage';

/** The Cache API holds blobs across a reload. Its keys are URLs. */
function openFiles(): Promise<Cache> {
  return caches.open('files');
}

async function findBlob(path: StoragePath): Promise<Blob | undefined> {
  return (await (await openFiles()).match(`/${path}`))?.blob();
}

async function getBlob(path: StoragePath): Promise<Blob> {
  const blob = await findBlob(path);
  if (!blob) throw new Error(`File "${path}" does not exist.`);
  return blob;
}

async function saveBlob(path: StoragePath, blob: Blob): Promise<void> {
  await (await openFiles()).put(`/${path}`, new Response(blob));
}

async function deleteFile(path: StoragePath): Promise<void> {
  await (await openFiles()).delete(`/${path}`);
}

async function listFileNames(directory: StoragePath): Promise<string[]> {
  const prefix = `${location.origin}/${directory}/`;
  const requests = await (await openFiles()).keys();
  return requests.filter(({ url }) => url.startsWith(prefix)).map(({ url }) => url.slice(prefix.length));
}

export const previewFileStorage: FileStorage = {
  importFile: async (sourceUri, path) => saveBlob(path, await (await fetch(sourceUri)).blob()),
  async findUri(path) {
    const blob = await findBlob(path);
    return blob ? URL.createObjectURL(blob) : null;
  },
  getSize: async (path) => (await findBlob(path))?.size ?? 0,
  readBytes: async (path, offset, length) =>
    new Uint8Array(await (await getBlob(path)).slice(offset, offset + length).arrayBuffer()),
  appendBytes: async (path, bytes) => saveBlob(path, new Blob([(await findBlob(path)) ?? '', bytes])),
  async moveFile(sourcePath, destinationPath) {
    await saveBlob(destinationPath, await getBlob(sourcePath));
    await deleteFile(sourcePath);
  },
  listFileNames,
  deleteFile,
  async deleteDirectory(directory) {
    for (const name of await listFileNames(directory)) await deleteFile(`${directory}/${name}`);
  },
  async openInViewer(path, mime) {
    window.open(URL.createObjectURL(new Blob([await getBlob(path)], { type: mime })));
  },
};
