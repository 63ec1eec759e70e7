import { useState, type ReactElement } from "react";

import { ListRow, OptionSheet, type IconName, type Option } from "@/components/ui";
import type { Tone } from "@/constants/theme";

interface OptionRowProps<Value extends string> {
  icon: IconName;
  iconTone?: Tone;
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function OptionRow<Value extends string>({
  icon,
  iconTone,
  ...choice
}: OptionRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const chosenOption = choice.options.find((option) => option.value === choice.value);
  return (
    <>
      <ListRow
        icon={icon}
        iconTone={iconTone}
        title={choice.label}
        value={chosenOption?.label}
        chevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...choice} onClose={() => setIsOpen(false)} />}
    </>
  );
}
