import type { ReactElement } from "react";
import { Modal } from "react-native";

import type { OverlayProps } from "./overlay";
import { ThemeScope } from "./theme-scope";
import { useBrowserBack } from "./use-browser-back";

/** The browser's modal traps focus and closes on Escape. It renders outside the root's theme scope. */
export function Overlay({ label, onRequestClose, children }: OverlayProps): ReactElement {
  useBrowserBack(onRequestClose);
  return (
    <Modal transparent aria-label={label} onRequestClose={onRequestClose}>
      <ThemeScope>{children}</ThemeScope>
    </Modal>
  );
}
