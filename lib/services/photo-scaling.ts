interface PixelSize {
  width: number;
  height: number;
}

export const JPEG_QUALITY = 0.8;

export function fitWithin(size: PixelSize, maxDimension: number): PixelSize {
  const scale = Math.min(1, maxDimension / Math.max(size.width, size.height));
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}

export function getPhotoName(originalName: string | null | undefined, extension: string): string {
  return `${(originalName ?? "photo").replace(/\.[^.]*$/, "")}.${extension}`;
}
