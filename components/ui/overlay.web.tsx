import type { ReactElement } from "react";
import { Modal } from "react-native";

import type { OverlayProps } from "./overlay";
import { ThemeScope } from "./theme-scope";

/** The browser's modal traps focus and closes on Escape. It renders outside the root's theme scope. */
export function Overlay({ label, onRequestClose, children }: OverlayProps): ReactElement {
  return (
    <Modal transparent aria-label={label} onRequestClose={onRequestClose}>
      <ThemeScope>{children}</ThemeScope>
    </Modal>
  );
}
