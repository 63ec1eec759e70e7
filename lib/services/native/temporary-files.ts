import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { sanitizeFileName } from "../file-name";

/**
 * Android's share sheet returns before the receiving app has read the file, so a shared file is
 * deleted after this delay, or at the next launch if the app ends first.
 */
const RETENTION_MS = 5 * 60_000;

function getRootDirectory(): Directory {
  return new Directory(Paths.cache, "outgoing");
}

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function deleteTemporaryFiles(): void {
  deleteIfPresent(getRootDirectory());
}

/** Passes `callback` a path that does not exist yet, and deletes whatever it writes there. */
export async function withTemporaryFile<Value>(
  name: string,
  callback: (file: File) => Promise<Value>,
): Promise<Value> {
  const directory = new Directory(getRootDirectory(), randomUUID());
  directory.create({ intermediates: true });
  try {
    return await callback(new File(directory, sanitizeFileName(name)));
  } finally {
    setTimeout(() => deleteIfPresent(directory), RETENTION_MS);
  }
}
