import UPNG from "upng-js";

export interface PrintedPaper {
  width: number;
  /** One entry per dot; true is black. */
  rows: boolean[][];
  bandHeights: number[];
  isCut: boolean;
}

/** Interprets a job as a printer would, and throws on any byte that is not a known command. */
export function decodeEscPos(bytes: Uint8Array): PrintedPaper {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const paper: PrintedPaper = { width: 0, rows: [], bandHeights: [], isCut: false };
  if (view.getUint16(0) !== 0x1b40) throw new Error("The job does not start with ESC @");

  let offset = 2;
  while (offset < bytes.length) {
    if (view.getUint16(offset) === 0x1b64) {
      offset += 3;
    } else if (view.getUint32(offset) === 0x1d564200) {
      paper.isCut = true;
      offset += 4;
    } else if (view.getUint32(offset) === 0x1d763000) {
      const rowByteCount = view.getUint16(offset + 4, true);
      const rowCount = view.getUint16(offset + 6, true);
      offset += 8;
      paper.width = rowByteCount * 8;
      paper.bandHeights.push(rowCount);
      for (let rowIndex = 0; rowIndex < rowCount; rowIndex++, offset += rowByteCount) {
        paper.rows.push(decodeRow(view, offset, paper.width));
      }
    } else {
      throw new Error(`Unknown command at offset ${offset}`);
    }
  }
  return paper;
}

function decodeRow(view: DataView, offset: number, width: number): boolean[] {
  return Array.from(
    { length: width },
    (_, x) => (view.getUint8(offset + Math.floor(x / 8)) & (128 >> (x % 8))) !== 0,
  );
}

export function encodePaperAsPng({ width, rows }: PrintedPaper): Uint8Array {
  const pixels = Uint32Array.from(rows.flat(), (isBlack) => (isBlack ? 0xff000000 : 0xffffffff));
  return new Uint8Array(UPNG.encode([pixels.buffer], width, rows.length, 0));
}
