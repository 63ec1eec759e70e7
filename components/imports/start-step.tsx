import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, EmptyState, ListGroup, ListRow, Screen, showToast } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import { useServices } from "@/hooks/use-services";
import { buildImportTemplate } from "@/lib/import";

import { PastImports } from "./past-imports";
import type { ImportFlow } from "./use-import-flow";

const GUIDE_ROWS = [
  { name: "prepare", icon: "table-rows" },
  { name: "check", icon: "fact-check" },
  { name: "repeat", icon: "playlist-add" },
] as const;

export function StartStep({ flow }: { flow: ImportFlow }): ReactElement {
  const { t } = useTranslation("imports");
  const { language } = useFormat();
  const { fileSharing } = useServices();

  async function shareTemplate(): Promise<void> {
    try {
      await fileSharing.share(buildImportTemplate(language));
    } catch {
      showToast(t("start.templateFailed"), { tone: "danger" });
    }
  }

  return (
    <Screen
      title={t("title")}
      subtitle={t("subtitle")}
      footer={
        <Button size="lg" icon="upload-file" label={t("start.choose")} onPress={flow.chooseFile} />
      }
    >
      <EmptyState
        compact
        icon="upload-file"
        title={t("start.title")}
        message={t("start.message")}
      />
      <ListGroup>
        {GUIDE_ROWS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`start.steps.${name}`)}
            subtitle={t(`start.steps.${name}Detail`)}
          />
        ))}
      </ListGroup>
      <Button variant="soft" icon="download" label={t("start.template")} onPress={shareTemplate} />
      <PastImports onUndo={flow.undo} />
    </Screen>
  );
}
