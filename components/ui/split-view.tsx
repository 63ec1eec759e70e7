import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { EmptyState, type EmptyStateProps } from "./states";

interface SplitViewProps {
  list: ReactNode;
  /** The selected record's screen, or nothing. */
  detail: ReactNode;
  placeholder: EmptyStateProps;
}

/** A list beside the selected record, for the wide layout. */
export function SplitView({ list, detail, placeholder }: SplitViewProps): ReactElement {
  return (
    <View className="flex-1 flex-row bg-background">
      <View className="w-[45%] max-w-[440px] border-e border-border">{list}</View>
      <View className="min-w-0 flex-1">{detail || <EmptyState {...placeholder} />}</View>
    </View>
  );
}
