import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ExportStatus } from "@/components/settings/export-status";
import { useExport } from "@/components/settings/use-export";
import { ConnectionNotice, useCanReachServer } from "@/components/sync/connection-notice";
import {
  Button,
  Icon,
  ListGroup,
  ListRow,
  Screen,
  Section,
  SwitchRow,
  Text,
} from "@/components/ui";
import { useAccount } from "@/hooks/use-account";
import { EXPORT_FORMATS, type ExportOptions } from "@/lib/api/export-request";

const FORMAT_ICONS = { csv: "table-chart", json: "data-object" } as const;

export function ExportScreen(): ReactElement {
  const { t } = useTranslation(["privacy", "common"]);
  const { role } = useAccount().account;
  const canReachServer = useCanReachServer();
  const { state, startExport, cancelExport } = useExport();
  const [options, setOptions] = useState<ExportOptions>({
    format: "csv",
    includesAttachments: false,
  });
  const isRunning = state.phase === "syncing" || state.phase === "downloading";
  return (
    <Screen
      title={t("export.title")}
      footer={
        <>
          <ExportStatus state={state} />
          {isRunning ? (
            <Button
              variant="secondary"
              size="lg"
              label={t("common:actions.cancel")}
              onPress={cancelExport}
            />
          ) : (
            <Button
              size="lg"
              icon="file-download"
              label={t("export.action")}
              disabled={!canReachServer}
              onPress={() => void startExport(options)}
            />
          )}
        </>
      }
    >
      <ConnectionNotice message={t("export.offline")} />
      <Text tone="muted" className="px-1">
        {t(`export.contents.${role}`)}
      </Text>
      <Section title={t("export.format")}>
        <View role="radiogroup" aria-label={t("export.format")}>
          <ListGroup>
            {EXPORT_FORMATS.map((format) => {
              const isSelected = format === options.format;
              return (
                <ListRow
                  key={format}
                  icon={FORMAT_ICONS[format]}
                  iconTone={isSelected ? "primary" : "neutral"}
                  title={t(`export.formats.${format}.title`)}
                  subtitle={t(`export.formats.${format}.hint`)}
                  selected={isSelected}
                  value={
                    <Icon
                      name={isSelected ? "radio-button-checked" : "radio-button-unchecked"}
                      tone={isSelected ? "primary" : "muted"}
                    />
                  }
                  onPress={() => !isRunning && setOptions({ ...options, format })}
                />
              );
            })}
          </ListGroup>
        </View>
      </Section>
      <ListGroup>
        <SwitchRow
          icon="attach-file"
          iconTone="neutral"
          title={t("export.attachments")}
          subtitle={t("export.attachmentsHint")}
          value={options.includesAttachments}
          disabled={isRunning}
          onChange={(includesAttachments) => setOptions({ ...options, includesAttachments })}
        />
      </ListGroup>
      <Text variant="caption" tone="muted" className="px-1">
        {t("export.warning")}
      </Text>
    </Screen>
  );
}
