import type { ReactElement } from "react";
import { View } from "react-native";

import type { Tone } from "@/constants/theme";

import { mergeClasses, SOLID_CLASSES } from "./class-names";

interface ProgressBarProps {
  /** From 0 to 1; values outside are clamped. */
  progress: number;
  label: string;
  /** `inverse` is for a hero card. */
  tone?: Tone | "inverse";
}

export function ProgressBar({ progress, label, tone = "success" }: ProgressBarProps): ReactElement {
  const percent = Math.round(Math.min(Math.max(progress || 0, 0), 1) * 100);
  const fillClasses = { ...SOLID_CLASSES, success: "bg-progress", inverse: "bg-inverse" }[tone];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={mergeClasses(
        "h-1.5 flex-row overflow-hidden rounded-full",
        tone === "inverse" ? "bg-white/25" : "bg-neutral-soft",
      )}
    >
      <View
        className={mergeClasses("rounded-full", fillClasses)}
        style={{ width: `${percent}%` }}
      />
    </View>
  );
}
