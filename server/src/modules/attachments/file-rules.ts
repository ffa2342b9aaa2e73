import { LIMITS } from '../../limits.js';

export const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
const VIDEO_TYPES = ['video/mp4', 'video/quicktime'];

export const RULES_BY_KIND = {
  photo: { maxBytes: LIMITS.photoBytes, mimeTypes: IMAGE_TYPES },
  video: { maxBytes: LIMITS.videoBytes, mimeTypes: VIDEO_TYPES },
  document: { maxBytes: LIMITS.documentBytes, mimeTypes: ['application/pdf', ...IMAGE_TYPES] },
};

/** A small file can declare dimensions that take gigabytes to decode. */
export const MAX_PIXEL_COUNT = 64_000_000;
