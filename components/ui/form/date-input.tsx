import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import moment from "moment";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { useFormat } from "@/hooks/use-format";
import { useAppearance, useThemeColors } from "@/hooks/use-theme";

import { Button } from "../button";
import { Chip } from "../chip";
import { Sheet } from "../sheet";
import { PickerButton } from "./picker-button";
import { useDateText } from "./use-date-text";

export interface DateInputProps {
  label: string;
  /** `YYYY-MM-DD`, or an empty string for no date. */
  value: string;
  onChange: (date: string) => void;
  minimumDate?: string;
  maximumDate?: string;
  /** Shown as "Today" when it is the value, and where an empty picker opens. */
  today?: string;
  variant?: "field" | "chip";
  invalid?: boolean;
}

const SATURDAY = 6;
const PICKER_LOCALES = { ar: "ar_JO@numbers=latn", en: "en_JO" };

interface PickerDates {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

/**
 * The pickers work in the device's zone, where noon stays on its date across a clock change. They
 * throw on a minimum above the maximum, and show a value outside the range as the nearest limit.
 */
function getPickerDates({ value, today, minimumDate, maximumDate }: DateInputProps): PickerDates {
  function clampDate(date: string): string {
    const raisedDate = minimumDate && date < minimumDate ? minimumDate : date;
    return maximumDate && raisedDate > maximumDate ? maximumDate : raisedDate;
  }
  const initialDate = value || (today ?? minimumDate ?? formatPickedDate(new Date()));
  return {
    value: moment(clampDate(initialDate)).hour(12).toDate(),
    minimumDate: minimumDate ? moment(clampDate(minimumDate)).toDate() : undefined,
    maximumDate: maximumDate ? moment(maximumDate).endOf("day").toDate() : undefined,
  };
}

function formatPickedDate(date: Date): string {
  return moment(date).format("YYYY-MM-DD");
}

export function DateInput(props: DateInputProps): ReactElement {
  const { label, value, today, variant, invalid, onChange } = props;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const text = useDateText(value, today);

  // Android's component form resets the open dialog's selection whenever its parent renders.
  function openPicker(): void {
    if (Platform.OS !== "android") return setIsSheetOpen(true);
    DateTimePickerAndroid.open({
      ...getPickerDates(props),
      firstDayOfWeek: SATURDAY,
      onValueChange: (_, date) => onChange(formatPickedDate(date)),
    });
  }

  return (
    <>
      {variant === "chip" ? (
        <Chip
          icon="event"
          label={text}
          accessibilityLabel={`${label}: ${text}`}
          onPress={openPicker}
        />
      ) : (
        <PickerButton
          label={label}
          text={text}
          icon="event"
          invalid={invalid}
          onPress={openPicker}
        />
      )}
      {isSheetOpen && <DatePickerSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

/** The iOS picker is a view, with no dialog of its own. */
function DatePickerSheet({
  onClose,
  ...props
}: DateInputProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { colorScheme } = useAppearance();
  const colors = useThemeColors();
  const dates = getPickerDates(props);
  const [draft, setDraft] = useState(dates.value);

  function confirmDraft(): void {
    onClose();
    props.onChange(formatPickedDate(draft));
  }

  return (
    <Sheet
      title={props.label}
      onClose={onClose}
      footer={<Button label={t("actions.done")} size="lg" onPress={confirmDraft} />}
    >
      <DateTimePicker
        {...dates}
        testID="date-picker"
        value={draft}
        display="inline"
        locale={PICKER_LOCALES[language]}
        themeVariant={colorScheme}
        accentColor={colors["primary-solid"]}
        style={{ alignSelf: "center" }}
        onValueChange={(_, date) => setDraft(date)}
      />
    </Sheet>
  );
}
