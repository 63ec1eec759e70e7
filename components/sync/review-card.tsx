import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, Text, useConfirm } from "@/components/ui";

interface ReviewCardProps {
  header: ReactNode;
  message: string;
  children: ReactNode;
}

/** One thing to decide: a row that names it, why it is here, and the choices. */
export function ReviewCard({ header, message, children }: ReviewCardProps): ReactElement {
  return (
    <Card className="gap-0 p-0 pt-1">
      {header}
      <View className="gap-2 px-3.5 pb-3.5">
        <Text className="pb-1">{message}</Text>
        {children}
      </View>
    </Card>
  );
}

export function useConfirmDiscardChange(): () => Promise<boolean> {
  const { t } = useTranslation("sync");
  const confirm = useConfirm();
  return () =>
    confirm({
      tone: "danger",
      icon: "delete",
      title: t("failed.discardTitle"),
      message: t("failed.discardMessage"),
      confirmLabel: t("failed.discardConfirm"),
    });
}
