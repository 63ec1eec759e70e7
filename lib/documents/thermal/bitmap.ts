import UPNG from "upng-js";

export const PAPER_WIDTHS_MM = [58, 80] as const;
export type PaperWidthMm = (typeof PAPER_WIDTHS_MM)[number];

export const DOT_COUNTS: Record<PaperWidthMm, number> = { 58: 384, 80: 576 };

/** One bit per dot, row by row, most significant bit leftmost; 1 is black. */
export interface Bitmap {
  /** A multiple of 8. */
  width: number;
  height: number;
  data: Uint8Array;
}

/** Above the midpoint, so that antialiased strokes stay solid on paper. */
const BLACK_THRESHOLD = 160;

/**
 * Crops or pads each row to `width`, since a capture can be a pixel off after layout rounding.
 * Transparent pixels count as paper.
 */
export function convertPngToBitmap(png: Uint8Array, width: number): Bitmap {
  const image = UPNG.decode(new Uint8Array(png).buffer);
  const pixels = new DataView(UPNG.toRGBA8(image)[0] ?? new ArrayBuffer(0));
  const rowByteCount = width / 8;
  const columnCount = Math.min(width, image.width);
  const data = new Uint8Array(rowByteCount * image.height);
  for (let y = 0; y < image.height; y++) {
    for (let x = 0; x < columnCount; x++) {
      if (!isBlack(pixels.getUint32((y * image.width + x) * 4))) continue;
      const index = y * rowByteCount + (x >> 3);
      data[index] = (data[index] ?? 0) | (0x80 >> (x & 7));
    }
  }
  return { width, height: image.height, data };
}

function isBlack(rgba: number): boolean {
  const luminance =
    0.299 * (rgba >>> 24) + 0.587 * ((rgba >>> 16) & 0xff) + 0.114 * ((rgba >>> 8) & 0xff);
  const opacity = (rgba & 0xff) / 255;
  return 255 - (255 - luminance) * opacity < BLACK_THRESHOLD;
}
