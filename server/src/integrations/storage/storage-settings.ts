import { z } from 'zod';

export const storageSettingsShape = {
  /** Holds the attachments. Every instance needs the same directory. */
  MEDIA_DIRECTORY: z.string().min(1).default('media'),
};
