import type { ReactElement } from "react";
import { Pressable, type PressableProps } from "react-native";

import { FOCUS_RING_CLASSES, mergeClasses } from "./class-names";

/** The base of every control: a button role, a pressed state and a keyboard focus ring. */
export function Touchable({ className, ...props }: PressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      className={mergeClasses("active:opacity-70", FOCUS_RING_CLASSES, className)}
      {...props}
    />
  );
}
