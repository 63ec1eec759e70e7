import type { ReactElement } from "react";
import { Switch as PaperSwitch } from "react-native-paper";

import { useThemeColors } from "@/hooks/use-theme";

import { ListRow, type ListRowProps } from "./list-row";

interface SwitchProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Switch({ label, value, onChange, disabled }: SwitchProps): ReactElement {
  const colors = useThemeColors();
  return (
    <PaperSwitch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      disabled={disabled}
      color={colors["primary-solid"]}
      hitSlop={12}
    />
  );
}

type SwitchRowProps = Omit<SwitchProps, "label"> &
  Pick<ListRowProps, "title" | "subtitle" | "icon" | "iconTone">;

export function SwitchRow({ value, onChange, disabled, ...row }: SwitchRowProps): ReactElement {
  return (
    <ListRow {...row} action={<Switch label={row.title} {...{ value, onChange, disabled }} />} />
  );
}
