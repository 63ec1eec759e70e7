import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PeriodControls } from "@/components/reports/date-controls";
import { ChipGroup } from "@/components/ui";
import { getUnitRange, type DateRange } from "@/lib/ledger";
import { useToday } from "@/lib/queries";
import type { Period } from "@/lib/reports/periods";

const CHOICES = ["day", "week", "month", "all", "custom"] as const;

/** `day` is always today, and `all` has no dates. */
export type PeriodValue = Period | { unit: "day" } | { unit: "all" };

function createPeriodValue(unit: PeriodValue["unit"], today: string): PeriodValue {
  if (unit === "day" || unit === "all") return { unit };
  return unit === "custom"
    ? { unit, startDate: getUnitRange(today, "month").startDate, endDate: today }
    : { unit, ...getUnitRange(today, unit) };
}

export interface PeriodSelection {
  value: PeriodValue;
  onChange: (value: PeriodValue) => void;
  /** Absent for `all`. */
  range?: DateRange;
}

/** Starts at the current month. */
export function usePeriodSelection(): PeriodSelection {
  const today = useToday();
  const [chosenValue, onChange] = useState<PeriodValue>();
  const value = chosenValue ?? createPeriodValue("month", today);
  if (value.unit === "all") return { value, onChange };
  const { startDate, endDate } = value.unit === "day" ? getUnitRange(today, "day") : value;
  return { value, onChange, range: { startDate, endDate } };
}

/** Chips for the length of a period, over the controls that move it. */
export function PeriodFilter({ value, onChange }: PeriodSelection): ReactElement {
  const { t } = useTranslation("periods");
  const today = useToday();
  return (
    <>
      <ChipGroup<PeriodValue["unit"]>
        label={t("label")}
        options={CHOICES.map((unit) => ({ value: unit, label: t(unit) }))}
        value={value.unit}
        onChange={(unit) => onChange(createPeriodValue(unit, today))}
      />
      {"startDate" in value && (
        <View className="-my-2 items-center">
          <PeriodControls value={value} onChange={onChange} />
        </View>
      )}
    </>
  );
}
