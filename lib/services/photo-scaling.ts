import type { PhotoOptions } from "./files";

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

const SHRINK_FACTOR = 0.75;

/** Calls `encode` with ever smaller dimensions until its result fits `maxByteCount`. */
export async function encodeWithinLimit(
  { maxDimension, maxByteCount = Infinity }: PhotoOptions,
  encode: (maxDimension: number) => Promise<Uint8Array>,
): Promise<Uint8Array> {
  for (
    let dimension = maxDimension;
    dimension >= 1;
    dimension = Math.floor(dimension * SHRINK_FACTOR)
  ) {
    const bytes = await encode(dimension);
    if (bytes.length <= maxByteCount) return bytes;
  }
  throw new RangeError(`No dimension fits maxByteCount ${maxByteCount}`);
}

export function getPhotoName(originalName: string | null | undefined, extension: string): string {
  return `${(originalName ?? "photo").replace(/\.[^.]*$/, "")}.${extension}`;
}
