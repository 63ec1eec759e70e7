import { useCallback, useEffect, useState } from "react";

const TICK_INTERVAL_MS = 250;

export interface Countdown {
  isRunning: boolean;
  /** `9:05` */
  remainingTime: string;
  start(seconds: number): void;
}

/** Counts toward a deadline, so that the time in the background counts too. */
export function useCountdown(initialSeconds = 0): Countdown {
  const [deadline, setDeadline] = useState(() => Date.now() + initialSeconds * 1000);
  const [remainingSeconds, setRemainingSeconds] = useState(initialSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(
      () => setRemainingSeconds(Math.max(0, Math.ceil((deadline - Date.now()) / 1000))),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [deadline, isRunning]);

  const start = useCallback((seconds: number) => {
    setDeadline(Date.now() + seconds * 1000);
    setRemainingSeconds(seconds);
  }, []);

  const remainingTime = `${Math.floor(remainingSeconds / 60)}:${String(remainingSeconds % 60).padStart(2, "0")}`;
  return { isRunning, remainingTime, start };
}
