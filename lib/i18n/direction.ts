import { reloadAppAsync } from "expo";
import { I18nManager } from "react-native";

import { getDirection } from "./bidi";

/** Native views read the layout direction once, so a change reloads the app. */
export async function applyDirection(language: string): Promise<void> {
  const isRightToLeft = getDirection(language) === "rtl";
  I18nManager.allowRTL(isRightToLeft);
  I18nManager.forceRTL(isRightToLeft);
  if (I18nManager.isRTL !== isRightToLeft) await reloadAppAsync("Layout direction changed");
}
