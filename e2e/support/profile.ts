import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

/** The `texts` that occur, as UTF-8 or UTF-16, in any file under `profileDirectory`. */
export function findStoredTexts(profileDirectory: string, texts: string[]): string[] {
  const files = readdirSync(profileDirectory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => readFileSync(path.join(entry.parentPath, entry.name)));
  // A byte search, because Buffer's own UTF-16 search skips odd offsets.
  return texts.filter((text) =>
    [Buffer.from(text), Buffer.from(text, "utf16le")].some((bytes) =>
      files.some((file) => file.includes(bytes)),
    ),
  );
}
