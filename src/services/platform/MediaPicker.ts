export type MediaSource = 'photo' | 'video' | 'gallery' | 'file';

/** A temporary file, which the system may delete at any time. */
export interface PickedFile {
  uri: string;
  fileName: string;
  mime: string;
  sizeBytes: number;
  /** Set for a video whose duration the system reports. */
  durationSeconds?: number;
}

/** `renderJpeg` decoded its input and could not write the result, as on a full disk. */
export class ImageWriteError extends Error {}

export interface MediaPicker {
  /** Prompts if the system still allows it, and returns whether the camera may be used. */
  requestCameraPermission(): Promise<boolean>;
  /** Opens the camera (`photo`, `video`) or a system picker. Returns no file if the user cancels. */
  pickFiles(source: MediaSource, maxVideoSeconds: number): Promise<PickedFile[]>;
  /** Returns, once, what the user picked after Android had killed the app. */
  recoverFiles(): Promise<PickedFile[]>;
  /** Renders an image, or a video's first frame, as an upright JPEG whose longer side is at most `maxPixels`. */
  renderJpeg(file: PickedFile, maxPixels: number): Promise<PickedFile>;
  /** Opens the system's share sheet, from which the user can save the file. */
  shareFile(file: PickedFile): Promise<void>;
  /** Deletes the temporary file. An original in the user's gallery is never touched. */
  releaseFile(file: PickedFile): void;
}
