import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./text";

interface KeyValueProps {
  label: string;
  /** A string, or an element such as `Money` or `Badge`. */
  value: ReactNode;
  testID?: string;
}

/** A labelled figure. Stack several in a `Card`, with `<Divider dashed />` before a total. */
export function KeyValue({ label, value, testID }: KeyValueProps): ReactElement {
  return (
    <View testID={testID} className="flex-row items-center justify-between gap-4">
      <Text tone="muted" className="shrink" style={{ fontSize: 14 }}>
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
