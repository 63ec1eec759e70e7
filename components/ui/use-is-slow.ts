import { useEffect, useState } from "react";

/** Most reads and writes end sooner, and an indicator for them would only flash and delay the result. */
const SLOW_THRESHOLD_MS = 250;

/** Whether `isWaiting` has been true for long enough to show a spinner or a skeleton. */
export function useIsSlow(isWaiting: boolean): boolean {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (!isWaiting) return;
    const timer = setTimeout(() => setIsSlow(true), SLOW_THRESHOLD_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isWaiting]);
  return isWaiting && isSlow;
}
