import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListGroup, Section } from "@/components/ui";
import { changeLanguage, LANGUAGE_NAMES } from "@/store/language";
import {
  setPreferences,
  usePreferences,
  type LanguagePreference,
  type ThemePreference,
} from "@/store/preferences";

import { OptionRow } from "./option-row";

export function AppearanceGroup(): ReactElement {
  const { t } = useTranslation("settings");
  const language = usePreferences((preferences) => preferences.language);
  const theme = usePreferences((preferences) => preferences.theme);
  const systemOption = { value: "system", label: t("systemOption") } as const;
  return (
    <Section title={t("appearance")}>
      <ListGroup>
        <OptionRow<LanguagePreference>
          icon="language"
          label={t("language")}
          options={[
            systemOption,
            { value: "ar", label: LANGUAGE_NAMES.ar },
            { value: "en", label: LANGUAGE_NAMES.en },
          ]}
          value={language}
          onChange={(value) => void changeLanguage(value)}
        />
        <OptionRow<ThemePreference>
          icon="dark-mode"
          label={t("theme")}
          options={[
            systemOption,
            { value: "light", label: t("themes.light") },
            { value: "dark", label: t("themes.dark") },
          ]}
          value={theme}
          onChange={(value) => void setPreferences({ theme: value })}
        />
      </ListGroup>
    </Section>
  );
}
