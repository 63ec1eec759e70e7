import UPNG from "upng-js";
import { decodeEscPos } from "@/dev/services/esc-pos-decoder";
import { convertPngToBitmap } from "./bitmap";
import { encodeEscPos } from "./esc-pos";

const BLACK = [0, 0, 0, 255];
const WHITE = [255, 255, 255, 255];

function createPng(width, height, getPixel) {
  const pixels = Array.from({ length: width * height }, (_, index) =>
    getPixel(index % width, Math.floor(index / width)),
  );
  return new Uint8Array(UPNG.encode([Uint8Array.from(pixels.flat()).buffer], width, height, 0));
}

test("frames a raster image with initialize, feed and cut", () => {
  const bytes = encodeEscPos({ width: 16, height: 1, data: Uint8Array.of(0x80, 0x01) });
  expect(Buffer.from(bytes).toString("hex")).toBe(
    ["1b40", "1d763000", "0200", "0100", "8001", "1b6404", "1d564200"].join(""),
  );
});

test.each([384, 576])("decodes back to the same image at %i dots", (width) => {
  const isBlack = (x, y) => (x * 7 + y * 13) % 5 < 2;
  const png = createPng(width, 150, (x, y) => (isBlack(x, y) ? BLACK : WHITE));

  const paper = decodeEscPos(encodeEscPos(convertPngToBitmap(png, width)));

  expect(paper).toMatchObject({ width, bandHeights: [72, 72, 6], isCut: true });
  expect(paper.rows.every((row, y) => row.every((dot, x) => dot === isBlack(x, y)))).toBe(true);
});

test("prints dark gray and leaves light gray and transparent pixels white", () => {
  const pixels = [[90, 90, 90, 255], [200, 200, 200, 255], [0, 0, 0, 0], BLACK];
  const png = createPng(8, 64, (x) => pixels[x % 4]);
  expect(convertPngToBitmap(png, 8).data[0]).toBe(0b10011001);
});

test.each([
  [15, [0xff, 0xfe]],
  [17, [0xff, 0xff]],
])("fits a capture that is %i pixels wide to 16 dots", (captureWidth, expectedRow) => {
  const png = createPng(captureWidth, 64, () => BLACK);
  expect([...convertPngToBitmap(png, 16).data.subarray(-2)]).toEqual(expectedRow);
});
