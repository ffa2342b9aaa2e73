import AsyncStorage from '@react-native-async-storage/async-storage';
import type { MediaSource, PickedFile } from '@/services/platform/MediaPicker';
import type { AttachmentParent } from '@/types/attachments';

/** One key for all users: the system holds one result, and it belongs to whoever opened a picker last. */
const OPEN_PICK_KEY = 'openPick';

/** A picked file with the id of the attachment that it becomes, so that a recovery never adds it twice. */
export interface IdentifiedFile extends PickedFile {
  id: string;
  /** True for a video from the camera, of which no other copy exists. */
  isRecording?: boolean;
}

/** A use of the camera or a picker whose files have not all been queued. */
interface OpenPick {
  storageKey: string;
  parent: AttachmentParent;
  /** Set until the picker returns. */
  source?: MediaSource;
  /** Undefined until the picker returns. */
  files?: IdentifiedFile[];
}

export function saveOpenPick(openPick: OpenPick): Promise<void> {
  return AsyncStorage.setItem(OPEN_PICK_KEY, JSON.stringify(openPick));
}

export async function findOpenPick(): Promise<OpenPick | undefined> {
  const json = await AsyncStorage.getItem(OPEN_PICK_KEY);
  return json === null ? undefined : (JSON.parse(json) as OpenPick);
}

/** Clears the pick that holds `files`, except for `remainingFiles`. Leaves a pick that the user has opened since. */
export async function clearOpenPick(
  files: IdentifiedFile[] | undefined,
  remainingFiles: IdentifiedFile[] = [],
): Promise<void> {
  const openPick = await findOpenPick();
  if (!openPick || JSON.stringify(openPick.files) !== JSON.stringify(files)) return;
  if (remainingFiles.length > 0) await saveOpenPick({ ...openPick, files: remainingFiles });
  else await AsyncStorage.removeItem(OPEN_PICK_KEY);
}
