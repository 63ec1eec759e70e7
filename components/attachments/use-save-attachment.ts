import { useTranslation } from "react-i18next";

import { showToast } from "@/components/ui";
import type { AttachmentFile, AttachmentOwner } from "@/lib/db/attachments";
import { useAddAttachment } from "@/lib/queries/attachments";

/** Returns a function that stores a file and shows any failure, so that no caller has to wait. */
export function useSaveAttachment(): (owner: AttachmentOwner, file: AttachmentFile) => void {
  const { t } = useTranslation("attachments");
  const addAttachment = useAddAttachment();
  const showFailure = (message: string): void =>
    showToast(t("saveFailed"), { tone: "danger", message });
  return (owner, file) =>
    void addAttachment({ owner, file }).then(
      (result) => result.ok || showFailure(t(`errors.${result.error.code}`)),
      (error: unknown) => {
        console.error("addAttachment threw", error);
        showFailure(t("errors.storage"));
      },
    );
}
