import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui";

export function StepHeading({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <View className="gap-2 py-3">
      <Text role="heading" aria-level={1} variant="display">
        {title}
      </Text>
      <Text tone="muted">{message}</Text>
    </View>
  );
}
