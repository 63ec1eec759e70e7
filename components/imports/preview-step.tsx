import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, CardRow, KeyValue, ListScreen, Money, SectionHeader, Text } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import { type ImportedInvoice, sumImportTotals } from "@/lib/import";

import { createColumnsStep } from "./import-step";
import { ImportSummary } from "./import-summary";
import { Omissions } from "./omissions";
import type { StepProps } from "./use-import-flow";

function ContractRow({ invoice }: { invoice: ImportedInvoice }): ReactElement {
  const { t } = useTranslation(["imports", "common"]);
  const { formatDate, formatPhone, joinParts } = useFormat();
  const { customerName, phone, item, saleDate, terms, schedule, remainingAmount } = invoice;
  return (
    <CardRow
      title={customerName}
      subtitle={joinParts(item, t("common:monthCount", { count: schedule.installments.length }))}
      value={<Money amount={remainingAmount} currency={terms.currency} alwaysVisible />}
    >
      <Text variant="small" tone="muted" className="-mt-1.5">
        {joinParts(
          phone && formatPhone(phone),
          t("preview.contractDates", {
            saleDate: formatDate(saleDate),
            firstDueDate: formatDate(terms.firstDueDate),
          }),
        )}
      </Text>
    </CardRow>
  );
}

export function PreviewStep({ flow, step }: StepProps<"preview">): ReactElement {
  const { t } = useTranslation("imports");
  const { source, parsed, plan } = step;
  const { newInvoices, newCustomers, matchedCustomerCount } = plan;
  const hasNewRows = newInvoices.length + newCustomers.length > 0;
  const hints = [
    ...(newInvoices.length > 0 ? [t("preview.effect")] : []),
    ...(matchedCustomerCount > 0 ? [t("preview.matchedHint")] : []),
  ];
  return (
    <ListScreen
      title={t("preview.title")}
      subtitle={source.fileName}
      header={
        <>
          {hasNewRows && (
            <ImportSummary
              invoiceCount={newInvoices.length}
              customerCount={newCustomers.length}
              totals={sumImportTotals(newInvoices)}
            >
              {matchedCustomerCount > 0 && (
                <KeyValue
                  label={t("preview.matchedCustomers")}
                  value={String(matchedCustomerCount)}
                />
              )}
              {hints.length > 0 && (
                <Text variant="caption" tone="muted">
                  {hints.join(" ")}
                </Text>
              )}
            </ImportSummary>
          )}
          <Omissions parsed={parsed} plan={plan} />
          <Button
            variant="secondary"
            icon="view-column"
            label={t("columns.adjust")}
            onPress={() => flow.showStep({ ...createColumnsStep(source), previousStep: step })}
          />
          {newInvoices.length > 0 && (
            <SectionHeader title={t("preview.contracts")} count={newInvoices.length} />
          )}
        </>
      }
      query={{ data: newInvoices, isError: false, refetch: () => flow.review(source) }}
      getKey={({ importKey }) => importKey}
      renderItem={(invoice) => <ContractRow invoice={invoice} />}
      empty={
        hasNewRows
          ? { compact: true, icon: "people", title: t("preview.customersOnly") }
          : {
              icon: "done-all",
              tone: "success",
              title: t("preview.nothingNewTitle"),
              message: t("preview.nothingNewMessage"),
            }
      }
      footer={
        <Button
          size="lg"
          label={t(hasNewRows ? "preview.save" : "start.chooseAnother")}
          onPress={hasNewRows ? () => flow.save(parsed) : flow.chooseFile}
        />
      }
    />
  );
}
