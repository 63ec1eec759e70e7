import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ActivityIndicator } from "react-native-paper";

import { useFormatFileSize } from "@/components/attachments/file-format";
import { Banner, Card, Text } from "@/components/ui";

import type { ExportState } from "./use-export";

export function ExportStatus({ state }: { state: ExportState }): ReactNode {
  const { t } = useTranslation("privacy");
  const formatFileSize = useFormatFileSize();
  switch (state.phase) {
    case "idle":
      return null;
    case "sync_failed":
    case "download_failed":
      return <Banner tone="danger" message={t(`export.errors.${state.phase}`)} />;
    case "done":
      return (
        <>
          <Banner tone="success" title={t("export.done")} message={state.fileName} />
          {state.omittedCount > 0 && (
            <Banner tone="warning" message={t("export.omitted", { count: state.omittedCount })} />
          )}
        </>
      );
    default:
      // The file is streamed, so its size is unknown until it ends.
      return (
        <Card role="status" tone="primary" className="flex-row items-center gap-3">
          <ActivityIndicator aria-hidden size={22} />
          <View className="flex-1">
            <Text variant="strong">{t(`export.${state.phase}`)}</Text>
            <Text variant="caption" tone="muted">
              {state.phase === "downloading"
                ? t("export.received", { size: formatFileSize(state.byteCount) })
                : t("export.syncingHint")}
            </Text>
          </View>
        </Card>
      );
  }
}
