import { encodeWithinLimit } from "./photo-scaling";

const encodeSquare = async (dimension) => new Uint8Array(dimension * dimension);

test("scales down until the photo fits maxByteCount", async () => {
  const bytes = await encodeWithinLimit({ maxDimension: 400, maxByteCount: 60_000 }, encodeSquare);

  expect(bytes.length).toBe(225 * 225);
});
