import { concatenateBytes } from "@/lib/bytes";
import type { Bitmap } from "./bitmap";

const INITIALIZE = [0x1b, 0x40];
const RASTER_IMAGE = [0x1d, 0x76, 0x30, 0x00];
/** Four lines move the last row past the tear bar. */
const FEED = [0x1b, 0x64, 4];
const CUT = [0x1d, 0x56, 0x42, 0x00];
/** Small printers overrun their buffer on a taller image. */
const MAX_BAND_ROW_COUNT = 72;

function encodeUint16(value: number): number[] {
  return [value & 0xff, value >> 8];
}

/**
 * A whole print job. It holds only raster data, because firmware neither joins nor reorders Arabic
 * letters; no user text can therefore reach the printer as a command.
 */
export function encodeEscPos({ width, height, data }: Bitmap): Uint8Array {
  const rowByteCount = width / 8;
  const parts: ArrayLike<number>[] = [INITIALIZE];
  for (let rowIndex = 0; rowIndex < height; rowIndex += MAX_BAND_ROW_COUNT) {
    const rowCount = Math.min(MAX_BAND_ROW_COUNT, height - rowIndex);
    parts.push(
      [...RASTER_IMAGE, ...encodeUint16(rowByteCount), ...encodeUint16(rowCount)],
      data.subarray(rowIndex * rowByteCount, (rowIndex + rowCount) * rowByteCount),
    );
  }
  return concatenateBytes([...parts, FEED, CUT]);
}
