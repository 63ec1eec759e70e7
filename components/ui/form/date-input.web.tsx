import type { ReactElement } from "react";

import { useAppearance, useFontFamily } from "@/hooks/use-theme";

import { mergeClasses } from "../class-names";
import type { DateInputProps } from "./date-input";

const VARIANT_CLASSES = {
  field: "h-12 w-full rounded-xl border-input text-[15px]",
  chip: "my-[5px] h-[34px] self-start rounded-full border-border text-[13px]",
};

export function DateInput({
  label,
  value,
  onChange,
  minimumDate,
  maximumDate,
  variant = "field",
  invalid,
}: DateInputProps): ReactElement {
  const { colorScheme } = useAppearance();
  const fontFamily = useFontFamily(variant === "chip" ? "semibold" : "regular");
  return (
    <input
      type="date"
      aria-label={label}
      aria-invalid={invalid}
      value={value}
      min={minimumDate}
      max={maximumDate ?? "2999-12-31"}
      onChange={(event) => onChange(event.target.value)}
      className={mergeClasses(
        "min-w-0 border bg-card px-3 text-foreground outline-none focus-within:border-primary",
        VARIANT_CLASSES[variant],
        invalid && "border-danger",
      )}
      style={{ colorScheme, fontFamily }}
    />
  );
}
