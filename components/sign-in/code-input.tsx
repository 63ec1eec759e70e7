import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";

import { mergeClasses, Text } from "@/components/ui";
import { useDirection } from "@/hooks/use-theme";
import { normalizeDigits } from "@/lib/ledger";

export const CODE_LENGTH = 6;

interface CodeInputProps {
  value: string;
  onChange: (code: string) => void;
  invalid: boolean;
  disabled: boolean;
}

/** One transparent input lies over the boxes, so that paste and the keyboard's autofill work. */
export function CodeInput({ value, onChange, invalid, disabled }: CodeInputProps): ReactElement {
  const { t } = useTranslation("accounts");
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : -1;
  // Digits run left to right in both languages.
  const rowClass = useDirection() === "rtl" ? "flex-row-reverse" : "flex-row";
  return (
    <View className={mergeClasses("w-full max-w-md", disabled && "opacity-50")}>
      <View aria-hidden className={mergeClasses("gap-2", rowClass)}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={mergeClasses(
              "h-14 flex-1 justify-center rounded-xl border border-border bg-card",
              index === activeIndex && "border-primary",
              invalid && "border-danger",
            )}
          >
            <Text variant="title" align="center" maxFontSizeMultiplier={1.3}>
              {value[index] ?? ""}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t("code.label")}
        aria-invalid={invalid}
        value={value}
        onChangeText={(text) =>
          onChange(normalizeDigits(text).replace(/\D/g, "").slice(0, CODE_LENGTH))
        }
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        editable={!disabled}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        // iOS gives no touches to a view whose opacity is 0.01 or less.
        className="absolute inset-0 text-base text-transparent opacity-[0.02] web:outline-none"
      />
    </View>
  );
}
