import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge, IconButton, ListRow, showToast, Text, useConfirm } from "@/components/ui";
import { useAccount } from "@/hooks/use-account";
import { useFormat } from "@/hooks/use-format";
import { usePermission } from "@/hooks/use-permission";
import { useServices } from "@/hooks/use-services";
import { useIsConnected } from "@/hooks/use-sync-status";
import { useWriteFeedback } from "@/hooks/use-write-feedback";
import { PDF_TYPE, type AttachmentSummary } from "@/lib/db/attachments";
import { useDeleteAttachment, useRetryAttachmentUpload } from "@/lib/queries/attachments";
import type { FileContent } from "@/lib/services/files";
import { loadAttachmentBytes } from "@/lib/sync/attachment-transfer";

import { getFileIcon, useFormatFileSize } from "./file-format";
import { ImageViewer } from "./image-viewer";

const REFUSAL_CODES = ["unsupported_file_type", "payload_too_large"] as const;

/** A stored file with the state of its upload. Pressing it shows the file. */
export function AttachmentRow({ attachment }: { attachment: AttachmentSummary }): ReactElement {
  const { id, fileName: name, contentType, status, errorCode } = attachment;
  const { t } = useTranslation(["attachments", "common"]);
  const { joinParts } = useFormat();
  const formatFileSize = useFormatFileSize();
  const { ledger, api } = useAccount();
  const { fileSharing } = useServices();
  const isConnected = useIsConnected();
  const canDelete = usePermission("deleteAttachment");
  const confirm = useConfirm();
  const showFeedback = useWriteFeedback();
  const deleteAttachment = useDeleteAttachment();
  const retryUpload = useRetryAttachmentUpload();
  const [isLoading, setIsLoading] = useState(false);
  const [image, setImage] = useState<FileContent>();
  const showWarning = (message: string): void => showToast(message, { tone: "warning" });

  async function openFile(): Promise<void> {
    const isOnDevice = status === "waiting" || status === "refused";
    if (!isOnDevice && !isConnected) return showWarning(t("open.offline"));
    setIsLoading(true);
    try {
      const bytes = await loadAttachmentBytes(ledger, api, id);
      if (!bytes.ok) {
        return showWarning(t(bytes.error.code === "not_found" ? "open.missing" : "open.failed"));
      }
      const file = { name, mimeType: contentType, bytes: bytes.value };
      if (contentType === PDF_TYPE) await fileSharing.viewPdf(file);
      else setImage(file);
    } catch (error) {
      console.error("openFile threw", error);
      showWarning(t("open.failed"));
    } finally {
      setIsLoading(false);
    }
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      tone: "danger",
      icon: "delete-outline",
      title: t("delete.title", { name }),
      message: t("delete.message"),
      confirmLabel: t("common:actions.delete"),
    });
    if (isConfirmed) await showFeedback(deleteAttachment(id), t("delete.done"));
  }

  const refusal = REFUSAL_CODES.find((code) => code === errorCode) ?? "other";
  return (
    <>
      <ListRow
        icon={isLoading ? "downloading" : getFileIcon(contentType)}
        title={name}
        subtitle={
          <>
            <Text variant="caption" tone="muted">
              {joinParts(formatFileSize(attachment.byteCount), isLoading && t("open.loading"))}
            </Text>
            {status === "refused" && (
              <Badge icon="error" tone="danger" label={t(`refusals.${refusal}`)} />
            )}
            {(status === "waiting" || status === "incomplete") && (
              <Badge icon="cloud-upload" tone="warning" label={t(`status.${status}`)} />
            )}
          </>
        }
        onPress={() => isLoading || void openFile()}
        action={
          <>
            {status === "refused" && (
              <IconButton
                plain
                icon="refresh"
                label={t("common:actions.retry")}
                onPress={() => void showFeedback(retryUpload(id), t("status.waiting"))}
              />
            )}
            {canDelete && (
              <IconButton
                plain
                icon="delete-outline"
                label={t("remove", { name })}
                onPress={() => void confirmDeletion()}
              />
            )}
          </>
        }
      />
      {image && <ImageViewer file={image} onClose={() => setImage(undefined)} />}
    </>
  );
}
