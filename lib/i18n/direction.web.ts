import { getDirection } from "./bidi";

export async function applyDirection(language: string): Promise<void> {
  document.documentElement.lang = language;
  document.documentElement.dir = getDirection(language);
}
