import { v7 as createUuidV7 } from "uuid";
import type { RandomSource } from "./storage";

const UUID_BYTE_COUNT = 16;

export function createRandomSource(getBytes: (byteCount: number) => Uint8Array): RandomSource {
  return { getBytes, createId: () => createUuidV7({ random: getBytes(UUID_BYTE_COUNT) }) };
}
