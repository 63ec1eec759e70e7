import { applyLanguage, getDeviceLanguage, type Language } from "@/lib/i18n";

import { type LanguagePreference, setPreferences } from "./preferences";

/** Each language is named in itself, so that its readers find it from the other one. */
export const LANGUAGE_NAMES: Record<Language, string> = { ar: "العربية", en: "English" };

export function resolveLanguage(preference: LanguagePreference): Language {
  return preference === "system" ? getDeviceLanguage() : preference;
}

/** A phone reloads the app to change direction, so the choice is stored first. */
export async function changeLanguage(language: LanguagePreference): Promise<void> {
  await setPreferences({ language });
  await applyLanguage(resolveLanguage(language));
}
