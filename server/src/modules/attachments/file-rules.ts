export const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

export const MIME_TYPES_BY_KIND = {
  photo: IMAGE_TYPES,
  video: ['video/mp4', 'video/quicktime'],
  document: ['application/pdf', ...IMAGE_TYPES],
};

/** A small file can declare dimensions that take gigabytes to decode. */
export const MAX_PIXEL_COUNT = 64_000_000;
