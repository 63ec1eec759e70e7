import "./view-capture.css";

import type { View } from "react-native";

import { captureView } from "@/lib/services/native/capture-view";

const DIRECTION_MARK_BOUNDARY = /(?=[\u200e\u200f\u2066-\u2069])|(?<=[\u200e\u200f\u2066-\u2069])/;

/**
 * html2canvas counts a direction mark as part of the word beside it, and draws a word that spans
 * two direction runs letter by letter, without Arabic joins. Its words end with their text node.
 */
function splitAtDirectionMarks(root: Element): void {
  for (const element of root.querySelectorAll("*")) {
    for (const node of Array.from(element.childNodes)) {
      if (node instanceof Text) node.replaceWith(...node.data.split(DIRECTION_MARK_BOUNDARY));
    }
  }
}

export function captureBrowserView(view: View): Promise<Uint8Array> {
  if (view instanceof Element) splitAtDirectionMarks(view);
  return captureView(view);
}
