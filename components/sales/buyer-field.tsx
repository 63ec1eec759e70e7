import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { CustomerPicker } from "@/components/customers/customer-picker";
import { Avatar, Badge, Banner, CardRow, Field, IconTile, Text } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import type { CustomerDetail, PaymentRecord } from "@/lib/db/customers";
import { listTotals } from "@/lib/ledger";
import { usePaymentRecord } from "@/lib/queries/customers";

import type { SaleForm } from "./use-sale-form";

interface BuyerFieldProps {
  form: SaleForm;
  customer?: CustomerDetail;
  isRefused: boolean;
}

/** The sale's customer, with how they have paid so far. */
export function BuyerField({ form, customer, isRefused }: BuyerFieldProps): ReactElement {
  const { t } = useTranslation("sales");
  const navigation = useNavigation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { field, fieldState } = useController({ control: form.control, name: "customerId" });
  const record = usePaymentRecord(customer?.id).data;
  return (
    <Field
      hideLabel
      label={t("buyer.choose")}
      error={fieldState.invalid && !customer ? t("buyer.required") : undefined}
    >
      <CardRow
        chevron
        testID="sale-customer"
        leading={
          customer ? (
            <Avatar name={customer.name} />
          ) : (
            <IconTile icon="person-add-alt" className="h-10 w-10 rounded-full" />
          )
        }
        title={customer?.name ?? t("buyer.choose")}
        titleTone={customer ? "foreground" : "primary"}
        subtitle={customer ? record && <RecordSummary record={record} /> : t("buyer.chooseHint")}
        onPress={() => setIsPickerOpen(true)}
      />
      {customer && isRefused && (
        <Banner
          tone="danger"
          icon="block"
          title={t("buyer.blockedTitle", { name: customer.name })}
          message={t("buyer.blockedMessage")}
          action={{
            label: t("buyer.open"),
            onPress: () => navigation.navigate("Customer", { customerId: customer.id }),
          }}
        />
      )}
      {isPickerOpen && (
        <CustomerPicker onSelect={field.onChange} onClose={() => setIsPickerOpen(false)} />
      )}
    </Field>
  );
}

function RecordSummary({ record }: { record: PaymentRecord }): ReactElement {
  const { t } = useTranslation(["sales", "common"]);
  const { formatPrivateMoney, joinParts } = useFormat();
  const { installmentCount, onTimeCount, worstDelayDays } = record;
  const debts = listTotals(record.balances).map(({ amount, currency }) =>
    formatPrivateMoney(amount, currency),
  );
  return (
    <>
      <Text variant="caption" tone="muted" className="w-full">
        {debts.length > 0 ? t("record.owes", { amount: joinParts(...debts) }) : t("record.noDebt")}
      </Text>
      {installmentCount > 0 && (
        <Badge
          tone={worstDelayDays === 0 ? "success" : "neutral"}
          icon={worstDelayDays === 0 ? "check" : "history"}
          label={t("record.onTime", { onTime: onTimeCount, total: installmentCount })}
        />
      )}
      {worstDelayDays > 0 && (
        <Badge
          tone="warning"
          icon="schedule"
          label={t("record.worstDelay", { days: t("common:dayCount", { count: worstDelayDays }) })}
        />
      )}
      {record.hasWriteOff && <Badge tone="danger" icon="money-off" label={t("record.writeOff")} />}
    </>
  );
}
