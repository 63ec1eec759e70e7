import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  Badge,
  Banner,
  Button,
  CardRow,
  ListGroup,
  ListRow,
  OptionSheet,
  Screen,
  Text,
} from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import {
  assignColumn,
  changeHeaderRow,
  HEADER_SEARCH_ROW_COUNT,
  IMPORT_FIELDS,
  type ImportField,
  listColumns,
  listMissingFields,
  summarizeRow,
  type TableColumn,
  type TableLayout,
} from "@/lib/import";

import type { StepProps } from "./use-import-flow";

export function ColumnsStep({ flow, step }: StepProps<"columns">): ReactElement {
  const { t } = useTranslation(["imports", "common"]);
  const { joinParts } = useFormat();
  const { source, layout, duplicateField } = step;
  const { table } = source;
  const [openColumn, setOpenColumn] = useState<TableColumn>();
  const [isChoosingHeader, setIsChoosingHeader] = useState(false);
  const missingLabels = listMissingFields(layout.columns).map((field) => t(`fields.${field}`));
  const setLayout = (newLayout: TableLayout): void => flow.showStep({ ...step, layout: newLayout });
  const getColumnTitle = ({ header, name }: TableColumn): string =>
    header || t("columns.column", { name });
  const getRowLabel = (rowNumber: number): string =>
    rowNumber === 0 ? t("columns.noHeader") : t("row", { rowNumber });

  return (
    <Screen
      title={t("columns.title")}
      subtitle={source.fileName}
      footer={
        <>
          {missingLabels.length > 0 && (
            <Banner
              tone="warning"
              message={t("columns.missing", { fields: joinParts(...missingLabels) })}
            />
          )}
          <Button
            size="lg"
            label={t("common:actions.continue")}
            disabled={missingLabels.length > 0}
            // Earlier answers were about the previous columns, so they are asked again.
            onPress={() => flow.review({ ...source, answers: { layout } })}
          />
        </>
      }
    >
      {duplicateField && (
        <Banner
          tone="warning"
          message={t("columns.duplicate", { field: t(`fields.${duplicateField}`) })}
        />
      )}
      <CardRow
        title={t("columns.headerRow")}
        value={getRowLabel(layout.headerRowNumber)}
        chevron
        onPress={() => setIsChoosingHeader(true)}
      />
      <Text variant="caption" tone="muted" className="px-1">
        {t("columns.hint")}
      </Text>
      <ListGroup>
        {listColumns(table, layout).map((column) => (
          <ListRow
            key={column.index}
            title={getColumnTitle(column)}
            subtitle={joinParts(column.name, column.sample)}
            value={
              column.field ? (
                <Badge tone="primary" icon="check" label={t(`fields.${column.field}`)} />
              ) : (
                <Badge label={t("columns.ignored")} />
              )
            }
            chevron
            onPress={() => setOpenColumn(column)}
          />
        ))}
      </ListGroup>
      {openColumn && (
        <OptionSheet<ImportField | "ignored">
          label={getColumnTitle(openColumn)}
          options={[
            { value: "ignored", label: t("columns.ignored") },
            ...IMPORT_FIELDS.map((value) => ({ value, label: t(`fields.${value}`) })),
          ]}
          value={openColumn.field ?? "ignored"}
          onChange={(field) =>
            setLayout(assignColumn(layout, openColumn.index, field === "ignored" ? null : field))
          }
          onClose={() => setOpenColumn(undefined)}
        />
      )}
      {isChoosingHeader && (
        <OptionSheet
          label={t("columns.headerRow")}
          options={[
            { value: "0", label: getRowLabel(0) },
            ...table.rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((row) => ({
              value: String(row.rowNumber),
              label: getRowLabel(row.rowNumber),
              description: joinParts(...summarizeRow(row)),
            })),
          ]}
          value={String(layout.headerRowNumber)}
          onChange={(rowNumber) => setLayout(changeHeaderRow(table, layout, Number(rowNumber)))}
          onClose={() => setIsChoosingHeader(false)}
        />
      )}
    </Screen>
  );
}
