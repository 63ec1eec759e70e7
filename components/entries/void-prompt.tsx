import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ReasonPrompt, showToast } from "@/components/ui";
import type { VoidInput } from "@/lib/db/void-record";
import type { LedgerWrite } from "@/lib/queries";

interface VoidPromptProps {
  id: string;
  title: string;
  subtitle: string;
  write: LedgerWrite<VoidInput>;
  onClose: () => void;
}

/** Asks why an entry, a debt or a trust receipt is deleted, and voids it. */
export function VoidPrompt({ id, write, ...sheet }: VoidPromptProps): ReactElement {
  const { t } = useTranslation(["entries", "common"]);
  return (
    <ReasonPrompt
      {...sheet}
      message={t("void.message")}
      confirmLabel={t("common:actions.delete")}
      onConfirm={async (reason) => {
        const result = await write({ id, reason });
        if (result.ok) showToast(t("void.badge"));
        return result;
      }}
    />
  );
}
