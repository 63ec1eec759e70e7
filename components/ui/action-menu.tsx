import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ActionList } from "./action-grid";
import { IconButton } from "./button";
import { ListGroup } from "./card";
import type { Option, OptionGroupProps } from "./chip";
import { Icon, type IconName } from "./icon";
import { ListRow } from "./list-row";
import { Sheet } from "./sheet";

interface ActionMenuProps {
  title: string;
  subtitle?: string;
  actions: ActionList;
  onClose: () => void;
}

/** A sheet of actions that closes when one is chosen. */
export function ActionMenu({ actions, ...sheet }: ActionMenuProps): ReactElement {
  return (
    <Sheet {...sheet}>
      <ListGroup>
        {actions
          .filter((action) => action !== false)
          .map(({ label, icon, tone, disabled, onPress }) => (
            <ListRow
              key={label}
              title={label}
              titleTone={disabled ? "muted" : tone === "danger" ? "danger" : "foreground"}
              icon={icon}
              iconTone={disabled ? "neutral" : tone}
              onPress={
                disabled
                  ? undefined
                  : () => {
                      sheet.onClose();
                      onPress();
                    }
              }
            />
          ))}
      </ListGroup>
    </Sheet>
  );
}

/** A header's "more" button with its menu. */
export function ActionMenuButton({
  icon = "more-horiz",
  label,
  ...menu
}: Omit<ActionMenuProps, "onClose"> & { icon?: IconName; label?: string }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={icon} label={label ?? t("actions.more")} onPress={() => setIsOpen(true)} />
      {isOpen && <ActionMenu {...menu} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export interface SheetOption<Value extends string> extends Option<Value> {
  description?: string;
}

interface OptionSheetProps<Value extends string> extends OptionGroupProps<Value> {
  options: readonly SheetOption<Value>[];
  onClose: () => void;
}

/** A sheet in which one option is chosen. It closes on the choice. */
export function OptionSheet<Value extends string>({
  label,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet title={label} onClose={onClose}>
      <ListGroup>
        {options.map((option) => (
          <ListRow
            key={option.value}
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            selected={option.value === value}
            value={option.value === value && <Icon name="check" tone="primary" />}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
