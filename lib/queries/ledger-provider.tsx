import { QueryClientProvider } from "@tanstack/react-query";
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from "react";
import { AppState } from "react-native";

import type { Ledger } from "@/lib/db/ledger";
import { getMillisecondsUntilMidnight } from "@/lib/ledger";

import { createQueryClient, invalidateLedgerQueries } from "./query-client";

const LedgerContext = createContext<Ledger | null>(null);
const TodayContext = createContext<string | null>(null);

/** Calls `listener` after each change, at the shop's midnight, and on a return to the foreground. */
function subscribeToLedgerAndDate(ledger: Ledger, listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleMidnight(): void {
    const offsetMinutes = ledger.getDeviceState().utc_offset_minutes;
    const delay = getMillisecondsUntilMidnight(ledger.getNow().getTime(), offsetMinutes);
    timer = setTimeout(notify, delay);
  }
  function notify(): void {
    clearTimeout(timer);
    scheduleMidnight();
    listener();
  }

  scheduleMidnight();
  const unsubscribe = ledger.subscribe(notify);
  // A phone suspends timers in the background.
  const appStateSubscription = AppState.addEventListener("change", (state) => {
    if (state === "active") notify();
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
    appStateSubscription.remove();
  };
}

/** Gives one account its own query cache. Key it by the account's id. */
export function LedgerProvider(props: { ledger: Ledger; children: ReactNode }): ReactElement {
  const { ledger, children } = props;
  const [queryClient] = useState(createQueryClient);
  const [today, setToday] = useState(ledger.getToday);

  useEffect(() => {
    const unsubscribe = subscribeToLedgerAndDate(ledger, () => {
      setToday(ledger.getToday());
      void invalidateLedgerQueries(queryClient);
    });
    return () => {
      unsubscribe();
      queryClient.clear();
    };
  }, [ledger, queryClient]);

  return (
    <LedgerContext value={ledger}>
      <TodayContext value={today}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </TodayContext>
    </LedgerContext>
  );
}

export function useLedger(): Ledger {
  const ledger = useContext(LedgerContext);
  if (!ledger) throw new Error("useLedger must be called inside LedgerProvider");
  return ledger;
}

/** The date in the shop's time zone. It changes at the shop's midnight. */
export function useToday(): string {
  const today = useContext(TodayContext);
  if (!today) throw new Error("useToday must be called inside LedgerProvider");
  return today;
}
