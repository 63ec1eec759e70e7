import { useState, type ComponentProps, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DateInput, IconButton, Text } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import { addDays, validatePastDate } from "@/lib/ledger";
import { useToday } from "@/lib/queries";
import { formatRange, getAdjacentRange, type Period } from "@/lib/reports/periods";

type PastDateInputProps = Pick<ComponentProps<typeof DateInput>, "label" | "value" | "onChange">;

/** Passes on only complete dates up to today. A browser's input reports every digit of a year. */
function PastDateInput({ label, value, onChange }: PastDateInputProps): ReactElement {
  const today = useToday();
  const [draft, setDraft] = useState({ value, text: value });
  if (draft.value !== value) setDraft({ value, text: value });
  return (
    <DateInput
      variant="chip"
      label={label}
      value={draft.text}
      today={today}
      maximumDate={today}
      invalid={draft.text !== value}
      onChange={(text) => {
        setDraft({ value, text });
        if (!validatePastDate(text, today)) onChange(text);
      }}
    />
  );
}

interface StepperProps {
  kind: "daily" | "period";
  isAtEnd: boolean;
  onStep: (step: 1 | -1) => void;
  children: ReactNode;
}

function Stepper({ kind, isAtEnd, onStep, children }: StepperProps): ReactElement {
  const { t } = useTranslation("reports");
  return (
    <View className="-mx-2 max-w-full flex-row items-center">
      <IconButton
        plain
        icon="chevron-left"
        label={t(`${kind}.previous`)}
        onPress={() => onStep(-1)}
      />
      {children}
      <IconButton
        plain
        icon="chevron-right"
        label={t(`${kind}.next`)}
        disabled={isAtEnd}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

export function DayControls({ value, onChange }: Omit<PastDateInputProps, "label">): ReactElement {
  const { t } = useTranslation("reports");
  const today = useToday();
  return (
    <Stepper
      kind="daily"
      isAtEnd={value >= today}
      onStep={(step) => onChange(addDays(value, step))}
    >
      <PastDateInput label={t("daily.date")} value={value} onChange={onChange} />
    </Stepper>
  );
}

interface PeriodControlsProps {
  value: Period;
  onChange: (period: Period) => void;
}

export function PeriodControls({ value, onChange }: PeriodControlsProps): ReactElement {
  const { t } = useTranslation("reports");
  const { language } = useFormat();
  const today = useToday();
  const { unit, startDate, endDate } = value;

  if (unit !== "custom") {
    return (
      <Stepper
        kind="period"
        isAtEnd={endDate >= today}
        onStep={(step) => onChange({ unit, ...getAdjacentRange(value, unit, step) })}
      >
        <Text variant="label" align="center" className="shrink">
          {formatRange(value, language)}
        </Text>
      </Stepper>
    );
  }
  // A date beyond the other end takes that end along, so the range is never reversed.
  return (
    <View className="max-w-full flex-row flex-wrap items-center gap-x-1.5">
      <PastDateInput
        label={t("period.from")}
        value={startDate}
        onChange={(date) =>
          onChange({ unit, startDate: date, endDate: date > endDate ? date : endDate })
        }
      />
      <Text aria-hidden tone="muted">
        –
      </Text>
      <PastDateInput
        label={t("period.to")}
        value={endDate}
        onChange={(date) =>
          onChange({ unit, startDate: date < startDate ? date : startDate, endDate: date })
        }
      />
    </View>
  );
}
