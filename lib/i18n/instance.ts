// Hermes has no Intl.PluralRules, which i18next needs for Arabic's six plural forms.
import "intl-pluralrules";

import { createInstance, type i18n as I18n } from "i18next";

import * as ar from "@/locales/ar";
import * as en from "@/locales/en";
import type { Translation } from "@/locales/translation";

import { getDirection, isolateText } from "./bidi";

export type Language = "ar" | "en";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof en;
  }
}

const resources: Record<Language, Translation<typeof en>> = { ar, en };

/** Creates a translator that wraps each interpolated value in Unicode isolates where needed. */
export function createI18n(language: Language): I18n {
  const instance = createInstance();
  void instance.init({
    resources,
    lng: language,
    fallbackLng: "en",
    defaultNS: "common",
    initAsync: false,
    interpolation: { escape: (value) => isolateText(value, getDirection(instance.language)) },
  });
  return instance;
}
