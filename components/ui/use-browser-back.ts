import { useEffect, useEffectEvent } from "react";

/** The part of the Navigation API's event that is used here. TypeScript 5.9 does not declare it. */
interface NavigateEvent extends Event {
  navigationType: string;
  userInitiated: boolean;
}

/** The listeners of the mounted callers, the most recent last. */
const listeners: EventListener[] = [];

/**
 * Cancels the browser's Back and Forward, and calls the most recently mounted caller's `onBack`. A
 * browser allows one cancellation per user interaction, so a second Back in a row also navigates.
 */
export function useBrowserBack(onBack: () => void): void {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    const { navigation } = window as { navigation?: EventTarget };
    function handleNavigate(event: Event): void {
      const { navigationType, userInitiated } = event as NavigateEvent;
      if (navigationType !== "traverse" || !userInitiated) return;
      if (listeners.at(-1) !== handleNavigate) return;
      event.preventDefault();
      handleBack();
    }
    listeners.push(handleNavigate);
    navigation?.addEventListener("navigate", handleNavigate);
    return () => {
      listeners.splice(listeners.indexOf(handleNavigate), 1);
      navigation?.removeEventListener("navigate", handleNavigate);
    };
  }, []);
}
