const MAX_NAME_LENGTH = 100;

/** Reserved by a file system, or left unescaped in a file URL that Android's `URI.create` rejects. */
const RESERVED_CHARACTERS = /[/\\:*?"<>|#%[\]^]/g;

/** Names can hold users' text. 100 UTF-16 units of Arabic stay below a file system's 255 bytes. */
export function sanitizeFileName(name: string): string {
  const cleanName = name.replace(/[\p{Cc}\p{Cf}]/gu, "").replace(RESERVED_CHARACTERS, "-");
  const extension = /\.\w{1,5}$/.exec(cleanName)?.[0] ?? "";
  const stem = cleanName.slice(0, cleanName.length - extension.length).replace(/^[.\s]+/, "");
  const shortStem = stem.slice(0, MAX_NAME_LENGTH).replace(/[\ud800-\udbff]$/, "");
  return (shortStem.trim() || "wafi") + extension;
}
