import { createStore } from "zustand/vanilla";

const coverStore = createStore(() => ({ isCovered: false }));

/** Records whether the app lock covers the screens. */
export function setScreenCovered(isCovered: boolean): void {
  coverStore.setState({ isCovered });
}

/** System UI such as the share sheet is drawn above the app lock, so it must wait for this. */
export function waitUntilUncovered(): Promise<void> {
  return new Promise((resolve) => {
    if (!coverStore.getState().isCovered) return resolve();
    const unsubscribe = coverStore.subscribe(({ isCovered }) => {
      if (isCovered) return;
      unsubscribe();
      resolve();
    });
  });
}
