import type { StoredSession } from "@/store/account-storage";

const FRAGMENT_PREFIX = "#session=";

/** A link that opens the dev web app at `path`, signed in. Tests and screenshots use it. */
export function createSessionLink(appUrl: string, path: string, session: StoredSession): string {
  return `${appUrl}${path}${FRAGMENT_PREFIX}${encodeURIComponent(JSON.stringify(session))}`;
}

export function parseSessionFragment(fragment: string): StoredSession | undefined {
  if (!fragment.startsWith(FRAGMENT_PREFIX)) return undefined;
  return JSON.parse(decodeURIComponent(fragment.slice(FRAGMENT_PREFIX.length)));
}
