import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconTile, ProgressBar, Screen, Text } from "@/components/ui";
import type { ImportProgress } from "@/lib/import";

export function ProgressStep({ progress }: { progress: ImportProgress }): ReactElement {
  const { t } = useTranslation("imports");
  const label = t(`progress.${progress.phase}`);
  return (
    <Screen title={t("title")} leading="none">
      <View className="w-full max-w-sm grow justify-center gap-3 self-center px-4 pb-16">
        <IconTile icon="table-rows" size="xl" className="mb-2 self-center" />
        <Text variant="heading" align="center" aria-live="polite">
          {label}
        </Text>
        <ProgressBar
          label={label}
          tone="primary"
          progress={progress.completedCount / progress.totalCount}
        />
        <Text variant="caption" tone="muted" align="center">
          {t("progress.hint")}
        </Text>
      </View>
    </Screen>
  );
}
