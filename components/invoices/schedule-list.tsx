import { useDeferredValue, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, ListGroup, ListRow, Money, Text, type IconName } from "@/components/ui";
import type { Tone } from "@/constants/theme";
import { useFormat } from "@/hooks/use-format";
import type { DisplayedInstallment } from "@/lib/db/invoices/displayed-schedule";
import type { Currency, Installment } from "@/lib/ledger";

import { useStatusName } from "./invoice-status";

type ScheduleEntry = Installment | DisplayedInstallment;

const STATUS_STYLES: Record<DisplayedInstallment["status"], { icon?: IconName; tone?: Tone }> = {
  paid: { icon: "check-circle", tone: "success" },
  overdue: { icon: "error", tone: "danger" },
  partial: { icon: "timelapse", tone: "warning" },
  pending: {},
  written_off: { icon: "money-off" },
  cancelled: { icon: "block" },
};

/** As many as a phone shows without scrolling. The rest mount after the first frame. */
const FIRST_FRAME_ROW_COUNT = 5;

interface ScheduleListProps {
  /** Allocated installments show their status; plain ones only their date and amount. */
  installments: readonly ScheduleEntry[];
  currency: Currency;
  firstNumber?: number;
  /** Ignores the hide-amounts preference, as a form's preview must. */
  isPreview?: boolean;
}

export function ScheduleList({
  installments,
  firstNumber = 1,
  ...row
}: ScheduleListProps): ReactElement {
  const rowLimit = useDeferredValue(Infinity, FIRST_FRAME_ROW_COUNT);
  return (
    <ListGroup>
      {installments.slice(0, rowLimit).map((installment, index) => (
        <ScheduleRow key={index} {...row} installment={installment} number={firstNumber + index} />
      ))}
    </ListGroup>
  );
}

interface ScheduleRowProps extends Pick<ScheduleListProps, "currency" | "isPreview"> {
  installment: ScheduleEntry;
  number: number;
}

function ScheduleRow({ installment, number, currency, isPreview }: ScheduleRowProps): ReactElement {
  const { t } = useTranslation(["invoices", "common"]);
  const format = useFormat();
  const formatAmount = isPreview ? format.formatAmount : format.formatPrivateAmount;
  const getStatusName = useStatusName();
  const allocated = "status" in installment ? installment : undefined;
  const { icon, tone } = STATUS_STYLES[allocated?.status ?? "pending"];

  function describeStatus(share: DisplayedInstallment): string {
    const { status, paidAmount, remainingAmount } = share;
    if (status === "pending") return "";
    if (status === "paid") return t("schedule.paid");
    const isOwed = status === "partial" || status === "overdue";
    const figures = {
      paid: formatAmount(paidAmount, currency),
      remaining: formatAmount(remainingAmount, currency),
    };
    return format.joinParts(
      t(`schedule.${getStatusName(status)}`),
      paidAmount.isZero()
        ? isOwed && t("common:dayCount", { count: share.daysOverdue })
        : t(isOwed ? "schedule.progress" : "schedule.paidPart", figures),
    );
  }

  return (
    <ListRow
      testID={`${isPreview ? "preview" : "installment"}-${number}`}
      tone={tone}
      title={format.formatDate(installment.dueDate)}
      subtitle={allocated && describeStatus(allocated)}
      leading={
        icon ? (
          <Icon name={icon} tone={tone} size={28} />
        ) : (
          <View className="h-7 w-7 items-center justify-center rounded-full bg-neutral-soft">
            <Text variant="small" tone="neutral" align="center" allowFontScaling={false}>
              {number}
            </Text>
          </View>
        )
      }
      value={
        <Money
          hideCurrency
          alwaysVisible={isPreview}
          amount={installment.amount}
          currency={currency}
          tone={tone}
        />
      }
    />
  );
}
