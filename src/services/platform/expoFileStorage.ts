import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { FileStorage, StoragePath } from './FileStorage';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

function splitPath(path: StoragePath): [Directory, ...string[]] {
  const [root, ...segments] = path.split('/');
  return [root === 'document' ? Paths.document : Paths.cache, ...segments];
}

function getFile(path: StoragePath): File {
  return new File(...splitPath(path));
}

function getWritableFile(path: StoragePath): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteEntry(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const expoFileStorage: FileStorage = {
  importFile: async (sourceUri, path) => new File(sourceUri).copy(getWritableFile(path), { overwrite: true }),
  async findUri(path) {
    const file = getFile(path);
    return file.exists ? file.uri : null;
  },
  async getSize(path) {
    const file = getFile(path);
    return file.exists ? file.size : 0;
  },
  async readBytes(path, offset, length) {
    // `File.slice` would load the whole file.
    const handle = getFile(path).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },
  async appendBytes(path, bytes) {
    const file = getWritableFile(path);
    if (!file.exists) file.create();
    // On iOS, `File.write` appends with a call that raises an uncatchable exception on a full disk.
    const handle = file.open(FileMode.Append);
    try {
      handle.writeBytes(bytes);
    } finally {
      handle.close();
    }
  },
  moveFile: async (sourcePath, destinationPath) =>
    getFile(sourcePath).move(getWritableFile(destinationPath), { overwrite: true }),
  async listFileNames(path) {
    const directory = new Directory(...splitPath(path));
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },
  deleteFile: async (path) => deleteEntry(getFile(path)),
  deleteDirectory: async (path) => deleteEntry(new Directory(...splitPath(path))),
  async openInViewer(path, mime) {
    const file = getFile(path);
    // iOS has no intent for viewing. Its share sheet previews the file and lists the apps that open it.
    if (Platform.OS === 'ios') return shareAsync(file.uri);
    await startActivityAsync('android.intent.action.VIEW', {
      data: file.contentUri,
      type: mime,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  },
};
