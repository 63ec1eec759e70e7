import type { Ledger } from "@/lib/db/ledger";
import { addDays, compareText } from "@/lib/ledger";

const MILLISECONDS_PER_MINUTE = 60_000;
const OPENING_TIME_MINUTES = 9 * 60 + 15;
const MINUTES_BETWEEN_EVENTS = 23;

/** The device's clock, which the timeline moves into the past. */
export interface DemoClock {
  getTime(): number;
  /** `undefined` returns to the real time. */
  setTime(time: number | undefined): void;
}

/** Writes that run in date order, each with the clock at its date, as if typed on that day. */
export interface Timeline {
  readonly ledger: Ledger;
  readonly today: string;
  getDate(daysAgo: number): string;
  /** A date after today counts as today. Writes of one date keep their order. */
  schedule(date: string, write: () => Promise<unknown>): void;
  /** Runs and removes what is scheduled. */
  run(): Promise<void>;
}

export function createDemoClock(): DemoClock {
  let fixedTime: number | undefined;
  return { getTime: () => fixedTime ?? Date.now(), setTime: (time) => void (fixedTime = time) };
}

export function createTimeline(ledger: Ledger, clock: DemoClock): Timeline {
  const today = ledger.getToday();
  const events: { date: string; write: () => Promise<unknown> }[] = [];

  async function run(): Promise<void> {
    events.sort((left, right) => compareText(left.date, right.date));
    for (const [index, { date, write }] of events.entries()) {
      const indexInDay = index - events.findIndex((event) => event.date === date);
      const minutes =
        OPENING_TIME_MINUTES +
        indexInDay * MINUTES_BETWEEN_EVENTS -
        ledger.getDeviceState().utc_offset_minutes;
      clock.setTime(Math.min(Date.parse(date) + minutes * MILLISECONDS_PER_MINUTE, Date.now()));
      await write();
    }
    events.length = 0;
    clock.setTime(undefined);
  }

  return {
    ledger,
    today,
    getDate: (daysAgo) => addDays(today, -daysAgo),
    schedule: (date, write) => void events.push({ date: date < today ? date : today, write }),
    run,
  };
}
