import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ChipGroup, Columns, DateInput, Field } from "@/components/ui";
import { getUnitRange, type DateRange } from "@/lib/ledger";
import { useToday } from "@/lib/queries";

export type Period = "day" | "week" | "month" | "all" | "custom";

const ALL_PERIODS: readonly Period[] = ["day", "week", "month", "all", "custom"];

export interface PeriodSelection {
  period: Period;
  /** Absent for the period `all`. */
  range?: DateRange;
  setPeriod: (period: Period) => void;
  setCustomRange: (range: DateRange) => void;
}

export function usePeriodSelection(initialPeriod: Period): PeriodSelection {
  const today = useToday();
  const [period, setPeriod] = useState(initialPeriod);
  const [customRange, setCustomRange] = useState(() => ({
    ...getUnitRange(today, "month"),
    endDate: today,
  }));
  const range =
    period === "all" ? undefined : period === "custom" ? customRange : getUnitRange(today, period);
  return { period, range, setPeriod, setCustomRange };
}

interface PeriodFilterProps {
  selection: PeriodSelection;
  periods?: readonly Period[];
}

/** Chips for the usual periods, and two dates for any other. */
export function PeriodFilter({
  selection,
  periods = ALL_PERIODS,
}: PeriodFilterProps): ReactElement {
  const { t } = useTranslation("periods");
  const today = useToday();
  const { period, range, setPeriod, setCustomRange } = selection;

  /** The other end follows a date that passes it, so that the range is never inverted. */
  function changeDate(current: DateRange, end: keyof DateRange, date: string): void {
    if (date === "") return;
    const next = { ...current, [end]: date };
    setCustomRange(next.startDate <= next.endDate ? next : { startDate: date, endDate: date });
  }

  return (
    <>
      <ChipGroup
        label={t("label")}
        options={periods.map((value) => ({ value, label: t(value) }))}
        value={period}
        onChange={setPeriod}
      />
      {period === "custom" && range && (
        <Columns>
          {(["startDate", "endDate"] as const).map((end) => (
            <Field key={end} label={t(end)}>
              <DateInput
                label={t(end)}
                value={range[end]}
                today={today}
                maximumDate={today}
                onChange={(date) => changeDate(range, end, date)}
              />
            </Field>
          ))}
        </Columns>
      )}
    </>
  );
}
