/** The assumed size of a JPEG that is 1280 pixels wide. The host states none in advance. */
const ESTIMATED_IMAGE_BYTES = 250_000;

const MAX_BYTES_WITHOUT_CONSENT = 100_000_000;

export function estimateDownloadBytes(imageCount: number): number {
  return imageCount * ESTIMATED_IMAGE_BYTES;
}

export function isConsentRequired(imageCount: number): boolean {
  return estimateDownloadBytes(imageCount) > MAX_BYTES_WITHOUT_CONSENT;
}
