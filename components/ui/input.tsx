import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { Platform, TextInput, View, type TextInputProps } from "react-native";

import { FONT_FAMILIES, MAX_FONT_SCALE } from "@/constants/theme";
import { useAppearance, useFontFamily, useThemeColors } from "@/hooks/use-theme";

import { IconButton } from "./button";
import { mergeClasses } from "./class-names";
import { Icon } from "./icon";

export const INPUT_FRAME_CLASSES =
  "min-h-12 flex-row items-center gap-2 rounded-xl border border-input bg-card px-3.5";

/** In a right-to-left box, a phone draws "12." as ".12" and reverses the groups of a phone number. */
const LEFT_TO_RIGHT_MODES: readonly TextInputProps["inputMode"][] = [
  "decimal",
  "numeric",
  "tel",
  "email",
];
/** Android follows `direction`; iOS and browsers follow `writingDirection`. */
const LEFT_TO_RIGHT_STYLE = { direction: "ltr", writingDirection: "ltr" } as const;

/** A browser otherwise writes typed text to its session-restore files, as plaintext. */
const DEFAULT_AUTO_COMPLETE = Platform.OS === "web" ? "off" : undefined;

const LARGE_FONT_SIZE = 34;
/** The number of characters that fit at `LARGE_FONT_SIZE` on a 320 pt screen. */
const LARGE_FITTING_LENGTH = 9;

function getLargeFontSize(text = ""): number {
  return Math.floor(LARGE_FONT_SIZE * Math.min(1, LARGE_FITTING_LENGTH / text.length));
}

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  prefix?: ReactNode;
  suffix?: ReactNode;
  invalid?: boolean;
  /** Large centered figures, for the one amount that a form is about. */
  large?: boolean;
}

/** A bare text box. Forms use the labelled fields in ./form instead. */
export function Input({
  prefix,
  suffix,
  invalid,
  large,
  className,
  style,
  onFocus,
  onBlur,
  autoComplete = DEFAULT_AUTO_COMPLETE,
  ...props
}: InputProps): ReactElement {
  const colors = useThemeColors();
  const { colorScheme, direction, fittingFontScale } = useAppearance();
  const fontFamily = useFontFamily("regular");
  const [isFocused, setIsFocused] = useState(false);
  // Unlike Text, a TextInput's left and right are not mirrored on any platform.
  const startEdge = direction === "rtl" ? "right" : "left";
  return (
    <View
      className={mergeClasses(
        INPUT_FRAME_CLASSES,
        isFocused && "border-primary",
        invalid && "border-danger",
        className,
      )}
    >
      {prefix}
      <TextInput
        placeholderTextColor={colors.muted}
        cursorColor={colors.primary}
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={large ? fittingFontScale : MAX_FONT_SCALE}
        textAlignVertical={props.multiline ? "top" : "center"}
        autoComplete={autoComplete}
        aria-invalid={invalid}
        className={mergeClasses(
          "min-w-0 flex-1 self-stretch px-0 py-2.5 text-foreground web:outline-none",
          props.multiline && "min-h-24",
        )}
        style={[
          large
            ? {
                fontFamily: FONT_FAMILIES.latin.heading,
                fontSize: getLargeFontSize(props.value),
                textAlign: "center",
                minHeight: 72,
              }
            : { fontFamily, fontSize: 16, textAlign: startEdge },
          LEFT_TO_RIGHT_MODES.includes(props.inputMode) ? LEFT_TO_RIGHT_STYLE : undefined,
          style,
        ]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {suffix}
    </View>
  );
}

export interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the field's accessibility label. */
  placeholder: string;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Input
      {...props}
      role="searchbox"
      aria-label={props.placeholder}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      className="pe-0.5"
      prefix={<Icon name="search" size={22} />}
      suffix={
        props.value !== "" && (
          <IconButton
            plain
            icon="close"
            label={t("actions.clearSearch")}
            onPress={() => props.onChangeText("")}
          />
        )
      }
    />
  );
}
