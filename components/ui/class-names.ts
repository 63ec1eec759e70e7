import { clsx, type ClassValue } from "clsx";
import { twMerge } from "tailwind-merge";

import type { TextTone, Tone } from "@/constants/theme";

export function mergeClasses(...values: ClassValue[]): string {
  return twMerge(clsx(values));
}

// Tailwind finds classes by scanning the source, so each one is spelled out.
export const TEXT_CLASSES: Record<TextTone, string> = {
  foreground: "text-foreground",
  muted: "text-muted",
  inverse: "text-inverse",
  primary: "text-primary",
  success: "text-success",
  warning: "text-warning",
  danger: "text-danger",
  accent: "text-accent",
  neutral: "text-neutral",
};

export const SOFT_CLASSES: Record<Tone, string> = {
  primary: "bg-primary-soft",
  success: "bg-success-soft",
  warning: "bg-warning-soft",
  danger: "bg-danger-soft",
  accent: "bg-accent-soft",
  neutral: "bg-neutral-soft",
};

export const SOLID_CLASSES: Record<Tone, string> = {
  primary: "bg-primary-solid",
  success: "bg-success-solid",
  warning: "bg-warning-solid",
  danger: "bg-danger-solid",
  accent: "bg-accent-solid",
  neutral: "bg-neutral-solid",
};

/** Centers content at a readable width on a computer. */
export const CONTENT_WIDTH_CLASSES = "w-full max-w-content self-center";

export const FOCUS_RING_CLASSES =
  "web:focus-visible:outline web:focus-visible:outline-2 web:focus-visible:-outline-offset-2 web:focus-visible:outline-foreground";
