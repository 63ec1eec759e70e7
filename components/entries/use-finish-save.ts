import { useTranslation } from "react-i18next";

import { showToast } from "@/components/ui";
import type { LedgerResult } from "@/lib/ledger";

type FinishSave = <Value>(
  write: Promise<LedgerResult<Value>>,
  onSaved?: (value: Value) => void,
) => Promise<LedgerResult<Value>>;

/** For a sheet's `onSubmit`: a successful write is confirmed in a toast and closes the sheet. */
export function useFinishSave(onClose: () => void, title?: string, message?: string): FinishSave {
  const { t } = useTranslation();
  return async (write, onSaved) => {
    const result = await write;
    if (result.ok) {
      showToast(title ?? t("savedOnDevice"), { message });
      onClose();
      onSaved?.(result.value);
    }
    return result;
  };
}
