import { useRef, useState, type ReactElement } from "react";
import { View } from "react-native";

import { useAppearance, useFontFamily } from "@/hooks/use-theme";

import { mergeClasses } from "../class-names";
import { Icon } from "../icon";
import { INPUT_FRAME_CLASSES } from "../input";
import { Text } from "../text";
import type { DateInputProps } from "./date-input";
import { useDateText } from "./use-date-text";

const CHIP_CLASSES =
  "my-[5px] min-h-[34px] flex-row-reverse gap-1.5 self-start rounded-full border-border";

/**
 * The browser orders day and month by its own language, so 02/10 can be misread. The input is
 * therefore visible only during keyboard entry; otherwise it lies transparent over the date in words.
 */
export function DateInput({
  label,
  value,
  onChange,
  minimumDate,
  maximumDate,
  today,
  variant,
  invalid,
}: DateInputProps): ReactElement {
  const { colorScheme } = useAppearance();
  const fontFamily = useFontFamily("regular");
  const text = useDateText(value, today);
  const [isTyping, setIsTyping] = useState(false);
  const isPointerFocus = useRef(false);
  const isChip = variant === "chip";
  return (
    <View
      className={mergeClasses(
        INPUT_FRAME_CLASSES,
        isChip && CHIP_CLASSES,
        isTyping && "border-primary",
        invalid && "border-danger",
      )}
    >
      {!isTyping && (
        <>
          <Text
            aria-hidden
            variant={isChip ? "label" : "body"}
            className={isChip ? undefined : "flex-1"}
          >
            {text}
          </Text>
          <Icon name="event" size={isChip ? 16 : 20} tone={isChip ? "foreground" : "muted"} />
        </>
      )}
      <input
        type="date"
        aria-label={label}
        aria-invalid={invalid}
        value={value}
        min={minimumDate}
        max={maximumDate ?? "2999-12-31"}
        onChange={(event) => onChange(event.target.value)}
        onPointerDown={() => {
          isPointerFocus.current = true;
        }}
        onClick={(event) => !isTyping && event.currentTarget.showPicker()}
        onFocus={() => setIsTyping(!isPointerFocus.current)}
        onKeyDown={() => setIsTyping(true)}
        onBlur={() => {
          isPointerFocus.current = false;
          setIsTyping(false);
        }}
        className={
          isTyping
            ? "min-w-0 flex-auto bg-transparent text-sm text-foreground outline-none"
            : "absolute inset-x-0 -inset-y-1.5 h-auto w-full cursor-pointer opacity-0"
        }
        style={{ colorScheme, fontFamily }}
      />
    </View>
  );
}
