import { useState, type ReactElement } from "react";

import { EntrySheet } from "@/components/entries/entry-sheet";
import { listBookKinds, type Currency } from "@/lib/ledger";
import { useEntryTotals } from "@/lib/queries/entries";

interface CapitalEntrySheetProps {
  currency: Currency;
  onClose: () => void;
}

/** Adds capital. The first entry of a currency is an opening balance by default. */
export function CapitalEntrySheet(props: CapitalEntrySheetProps): ReactElement | null {
  const totals = useEntryTotals({ kinds: listBookKinds("capital"), currency: props.currency });
  // The form takes its defaults once, so a cached count from before the last entry must not seed it.
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen && (!totals.isStale || totals.isError)) setIsOpen(true);
  if (!isOpen) return null;
  return (
    <EntrySheet
      {...props}
      isCurrencyFixed
      kind="capital_deposit"
      isOpeningBalance={totals.data?.count === 0}
    />
  );
}
