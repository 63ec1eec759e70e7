import type { ComponentProps, ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { DocumentActionBar, DocumentPreview } from "@/components/documents";
import { IconTile, Screen, Text, type IconName } from "@/components/ui";
import type { Tone } from "@/constants/theme";

export interface DocumentStatus {
  icon: IconName;
  tone: Tone;
  title: string;
  caption?: string;
}

interface DocumentScreenProps {
  status: DocumentStatus;
  source: ComponentProps<typeof DocumentPreview>["source"];
  actions?: ReactNode;
  children?: ReactNode;
}

/** A receipt or a certificate as it prints, under its status and above the ways to send it. */
export function DocumentScreen(props: DocumentScreenProps): ReactElement {
  const { status, source, actions, children } = props;
  return (
    <Screen leading="close" actions={actions} footer={<DocumentActionBar source={source} />}>
      <View className="items-center gap-0.5 pb-1">
        <IconTile
          icon={status.icon}
          tone={status.tone}
          size="xl"
          className="mb-2 h-[72px] w-[72px] rounded-full"
        />
        <Text role="heading" aria-level={1} variant="title" align="center">
          {status.title}
        </Text>
        <Text aria-live="polite" variant="caption" tone="muted" align="center">
          {status.caption}
        </Text>
      </View>
      <DocumentPreview source={source} />
      {children}
    </Screen>
  );
}
