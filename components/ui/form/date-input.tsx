import DateTimePicker from "@react-native-community/datetimepicker";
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

/** The pickers work in the device's zone. Noon stays on its date across a clock change. */
function convertToLocalNoon(date: string): Date {
  return moment(date).hour(12).toDate();
}

export function DateInput(props: DateInputProps): ReactElement {
  const { label, value, today, variant, invalid } = props;
  const [isOpen, setIsOpen] = useState(false);
  const text = useDateText(value, today);
  const openPicker = (): void => setIsOpen(true);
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
      {isOpen && <DatePicker {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** Android's picker is a dialog of its own; iOS's is a view, so it goes in a sheet. */
function DatePicker({
  label,
  value,
  today,
  minimumDate,
  maximumDate,
  onChange,
  onClose,
}: DateInputProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { colorScheme } = useAppearance();
  const colors = useThemeColors();
  const [draft, setDraft] = useState(() =>
    convertToLocalNoon(value || (today ?? minimumDate ?? moment().format("YYYY-MM-DD"))),
  );
  const range = {
    minimumDate: minimumDate ? moment(minimumDate).toDate() : undefined,
    maximumDate: maximumDate ? moment(maximumDate).endOf("day").toDate() : undefined,
  };

  function chooseDate(date: Date): void {
    onClose();
    onChange(moment(date).format("YYYY-MM-DD"));
  }

  if (Platform.OS === "android") {
    return (
      <DateTimePicker
        {...range}
        testID="date-picker"
        value={draft}
        firstDayOfWeek={SATURDAY}
        onValueChange={(_, date) => chooseDate(date)}
        onDismiss={onClose}
      />
    );
  }
  return (
    <Sheet
      title={label}
      onClose={onClose}
      footer={<Button label={t("actions.done")} size="lg" onPress={() => chooseDate(draft)} />}
    >
      <DateTimePicker
        {...range}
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
