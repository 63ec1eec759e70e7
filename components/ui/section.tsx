import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { useFormat } from "@/hooks/use-format";
import { useDirection } from "@/hooks/use-theme";

import { Button } from "./button";
import { Text } from "./text";

interface SectionHeaderProps {
  title: string;
  count?: number;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({ title, count, action }: SectionHeaderProps): ReactElement {
  const { joinParts } = useFormat();
  // Letter spacing would break the joins between Arabic letters.
  const caseClasses = useDirection() === "ltr" ? "uppercase tracking-wide" : "";
  return (
    <View className="flex-row items-center justify-between gap-3 px-1 pt-1">
      <Text
        role="heading"
        aria-level={2}
        variant="label"
        tone="muted"
        className={`shrink ${caseClasses}`}
      >
        {joinParts(title, count)}
      </Text>
      {action && <Button {...action} variant="link" size="sm" className="-my-3" />}
    </View>
  );
}

export function Section({
  children,
  ...header
}: SectionHeaderProps & { children: ReactNode }): ReactElement {
  return (
    <View className="gap-2">
      <SectionHeader {...header} />
      {children}
    </View>
  );
}
