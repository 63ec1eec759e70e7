import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { pressControl } from "./user-actions";

interface PickerOptions {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onValueChange(event: object, date: Date): void;
}

/** Opens the picker of the date field `label`, and returns what the native picker receives. */
export async function openDatePicker(label: string): Promise<PickerOptions> {
  await pressControl(new RegExp(`^${label}:`));
  return Platform.OS === "android"
    ? (jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0] as PickerOptions)
    : (screen.getByTestId("date-picker").props as PickerOptions);
}

export async function chooseDate(label: string, date: string, time = "12:00"): Promise<void> {
  const picker = await openDatePicker(label);
  await act(async () => picker.onValueChange({}, new Date(`${date}T${time}`)));
  if (Platform.OS === "ios") await pressControl("Done");
}
