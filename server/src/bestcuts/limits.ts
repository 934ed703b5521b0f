// Limits of a best cuts upload, besides the photo count in core.
const MEGABYTE = 1024 * 1024;

export const UPLOAD_LIMITS = {
  maxPhotoBytes: 8 * MEGABYTE,
  maxPhotoPixels: 4096 * 3072,
  /** The JPEGs stay in memory until the reply, so this bounds the memory of a request. */
  maxTotalBytes: 80 * MEGABYTE,
} as const;
