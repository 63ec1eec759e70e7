import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { useAppearance } from "@/hooks/use-theme";

import { Text } from "./text";

interface KeyValueProps {
  label: string;
  /** A string, or an element such as `Money` or `Badge`. */
  value: ReactNode;
  testID?: string;
}

/** A labelled figure. Stack several in a `Card`, with `<Divider dashed />` before a total. */
export function KeyValue({ label, value, testID }: KeyValueProps): ReactElement {
  const { fontScale } = useAppearance();
  // Enlarged text moves the value to a line of its own before it breaks a word of the label.
  const labelBasis = fontScale > 1 ? 110 * fontScale : 0;
  return (
    <View testID={testID} className="flex-row flex-wrap items-center justify-end gap-x-3">
      <Text
        tone="muted"
        className="min-w-0 shrink grow"
        style={{ fontSize: 14, flexBasis: labelBasis }}
      >
        {label}
      </Text>
      <View className="max-w-[65%] items-end">
        {typeof value === "string" ? (
          <Text weight="medium" align="end" className="max-w-full" style={{ fontSize: 14 }}>
            {value}
          </Text>
        ) : (
          value
        )}
      </View>
    </View>
  );
}
