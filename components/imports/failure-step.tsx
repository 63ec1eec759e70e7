import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge, Banner, Button, CardRow, ListScreen, Screen, Text } from "@/components/ui";
import { useErrorMessage } from "@/hooks/use-error-message";
import { useFormat } from "@/hooks/use-format";
import { type CellReference, type RowError, shortenCellText } from "@/lib/import";

import { createColumnsStep, type ImportFailure } from "./import-step";
import type { StepProps } from "./use-import-flow";

const BYTES_PER_MEGABYTE = 1024 * 1024;

function useFailureMessage(failure: ImportFailure): string {
  const { t } = useTranslation("imports");
  const quoteCell = ({ address, text }: CellReference): string =>
    t("errors.quotedCell", { address, text });
  switch (failure.code) {
    case "file_too_large":
      return t("errors.file_too_large", { megabytes: failure.maxByteCount / BYTES_PER_MEGABYTE });
    case "too_many_rows":
      return t("errors.too_many_rows", { limit: failure.limit });
    case "unsupported_encoding":
    case "malformed_quotes":
      return t(`errors.${failure.code}`, { rowNumber: failure.rowNumber });
    case "mixed_decimal_separators":
    case "mixed_date_orders": {
      const [first, second] = failure.cells;
      return t(`errors.${failure.code}`, { first: quoteCell(first), second: quoteCell(second) });
    }
    case "invalid_rows": {
      const { invalidRowCount, rowCount } = failure;
      return t("errors.invalid_rows", { invalidRowCount, rowCount });
    }
    default:
      return t(`errors.${failure.code}`);
  }
}

/** Where a form's wording would not fit a cell, the import has its own. */
function useCauseMessage({ code, ...figures }: RowError): string {
  const { t } = useTranslation("imports");
  const { formatDate, formatMoney } = useFormat();
  const getErrorMessage = useErrorMessage();
  const { amount, currency, date } = figures;
  switch (code) {
    case "required":
    case "invalid_date":
    case "ambiguous_amount":
    case "unknown_currency":
    case "formula_error":
    case "extra_cells":
      return t(`causes.${code}`);
    case "date_too_early":
      return t("causes.date_too_early", { date: date && formatDate(date) });
    case "amount_above_total":
    case "inconsistent_amount":
      return t(`causes.${code}`, { amount: amount && currency && formatMoney(amount, currency) });
    default:
      return getErrorMessage({ code, ...figures });
  }
}

function RowErrorCard({ error }: { error: RowError }): ReactElement {
  const { t } = useTranslation("imports");
  const { joinParts } = useFormat();
  const { rowNumber, field, cell } = error;
  return (
    <CardRow
      title={joinParts(t("row", { rowNumber }), field && t(`fields.${field}`))}
      subtitle={cell && joinParts(shortenCellText(cell.text))}
      value={cell && <Badge tone="danger" label={t("cell", { address: cell.address })} />}
    >
      <Text variant="caption" weight="medium" tone="danger" className="-mt-1">
        {useCauseMessage(error)}
      </Text>
    </CardRow>
  );
}

export function FailureStep({ flow, step }: StepProps<"failure">): ReactElement {
  const { t } = useTranslation("imports");
  const { source, failure } = step;
  const message = useFailureMessage(failure);
  const frame = {
    title: t("title"),
    subtitle: source?.fileName,
    footer: (
      <>
        {source && source.table.rows.length > 0 && (
          <Button
            variant="secondary"
            label={t("columns.adjust")}
            onPress={() => flow.showStep({ ...createColumnsStep(source), previousStep: step })}
          />
        )}
        <Button size="lg" label={t("start.chooseAnother")} onPress={flow.chooseFile} />
      </>
    ),
  };
  const banner = <Banner tone="danger" title={t("errors.title")} message={message} />;
  if (failure.code !== "invalid_rows") return <Screen {...frame}>{banner}</Screen>;
  return (
    <ListScreen
      {...frame}
      header={banner}
      query={{ data: failure.rowErrors, isError: false, refetch: flow.chooseFile }}
      getKey={({ rowNumber, field, code }) => [rowNumber, field, code].join()}
      renderItem={(error) => <RowErrorCard error={error} />}
      empty={{ icon: "error-outline", title: t("errors.title") }}
    />
  );
}
