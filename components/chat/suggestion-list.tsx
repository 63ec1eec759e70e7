import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, mergeClasses, Text, Touchable } from "@/components/ui";

import type { Suggestion } from "./threads";

interface SuggestionListProps {
  suggestions: Suggestion[];
  disabled: boolean;
  onSelect: (suggestion: Suggestion) => void;
}

export function SuggestionList({
  suggestions,
  disabled,
  onSelect,
}: SuggestionListProps): ReactElement {
  const { t } = useTranslation("chat");
  return (
    <View className={mergeClasses("gap-2", disabled && "opacity-45")}>
      {suggestions.map((suggestion) => (
        <Touchable
          key={suggestion}
          disabled={disabled}
          onPress={() => onSelect(suggestion)}
          className="min-h-12 flex-row items-center gap-3 rounded-xl border border-border bg-card px-3.5 py-2"
        >
          <Text className="flex-1">{t(`suggestions.${suggestion}`)}</Text>
          <Icon name="arrow-forward" size={18} tone="primary" />
        </Touchable>
      ))}
    </View>
  );
}
