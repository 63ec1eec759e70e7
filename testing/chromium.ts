import { existsSync } from "node:fs";
import path from "node:path";

/** The headless shell comes first because it needs about half the CPU time. */
const EXECUTABLE_NAMES = [
  "chromium-headless-shell",
  "chromium",
  "chromium-browser",
  "google-chrome",
];

export const PHONE_VIEWPORT = { width: 390, height: 844 };

/** `CHROMIUM_PATH`, or a Chromium on `PATH`. Without either, Playwright uses its own download. */
export function findChromium(): string | undefined {
  const directories: string[] = (process.env.PATH ?? "").split(path.delimiter);
  const candidates = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  return process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
}
