import type { ReactElement } from "react";

import { mergeClasses } from "../class-names";
import { Icon, type IconName } from "../icon";
import { INPUT_FRAME_CLASSES } from "../input";
import { Text } from "../text";
import { Touchable } from "../touchable";

interface PickerButtonProps {
  label: string;
  text: string;
  icon: IconName;
  invalid?: boolean;
  onPress: () => void;
}

/** Looks like an input, and opens a picker. */
export function PickerButton({
  label,
  text,
  icon,
  invalid,
  onPress,
}: PickerButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      onPress={onPress}
      className={mergeClasses(INPUT_FRAME_CLASSES, "py-1", invalid && "border-danger")}
    >
      <Text className="flex-1">{text}</Text>
      <Icon name={icon} />
    </Touchable>
  );
}
