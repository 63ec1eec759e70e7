import { getLocales } from "expo-localization";

import { applyDirection } from "./direction";
import { createI18n, type Language } from "./instance";

export type { Language };

export const i18n = createI18n("en");

export function getDeviceLanguage(): Language {
  return getLocales()[0].languageCode === "ar" ? "ar" : "en";
}

/** On a phone this reloads the app when the direction changes, so persist the choice first. */
export async function applyLanguage(language: Language): Promise<void> {
  await i18n.changeLanguage(language);
  await applyDirection(language);
}
