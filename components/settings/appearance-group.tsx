import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  ListGroup,
  ListRow,
  OptionSheet,
  Section,
  type IconName,
  type Option,
} from "@/components/ui";
import { changeLanguage, LANGUAGE_NAMES } from "@/store/language";
import {
  setPreferences,
  usePreferences,
  type LanguagePreference,
  type ThemePreference,
} from "@/store/preferences";

interface OptionRowProps<Value extends string> {
  icon: IconName;
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function OptionRow<Value extends string>({
  icon,
  ...choice
}: OptionRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const chosenOption = choice.options.find((option) => option.value === choice.value);
  return (
    <>
      <ListRow
        icon={icon}
        title={choice.label}
        value={chosenOption?.label}
        chevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...choice} onClose={() => setIsOpen(false)} />}
    </>
  );
}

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
