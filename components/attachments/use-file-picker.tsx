import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ActionMenu, Banner } from "@/components/ui";
import { MAX_ATTACHMENT_BYTE_COUNT } from "@/constants/limits";
import { useServices } from "@/hooks/use-services";
import { detectContentType, PDF_TYPE, type FileErrorCode } from "@/lib/db/attachments";
import type { Result } from "@/lib/ledger";
import type { FileContent, PickError } from "@/lib/services/files";

/** Keeps the small print of an A4 page readable at a few hundred kilobytes. */
const PHOTO_OPTIONS = { maxDimension: 2_000 };
const DOCUMENT_OPTIONS = {
  mimeTypes: [PDF_TYPE, "image/*"],
  maxByteCount: MAX_ATTACHMENT_BYTE_COUNT,
};

type PickProblem = Exclude<PickError, { code: "canceled" }> | { code: FileErrorCode };

interface FilePickerControl {
  open: () => void;
  /** The menu of sources while it is open, and the reason why the last file was not taken. */
  element: ReactElement;
}

/** Calls `onPick` only with an image or a PDF within the size limit. */
export function useFilePicker(
  title: string,
  onPick: (file: FileContent) => void,
): FilePickerControl {
  const { t } = useTranslation("attachments");
  const { filePicker, links } = useServices();
  const { takePhoto } = filePicker;
  const { openAppSettings } = links;
  const [isOpen, setIsOpen] = useState(false);
  const [problem, setProblem] = useState<PickProblem>();

  async function receiveFile(pick: Promise<Result<FileContent, PickError>>): Promise<void> {
    setProblem(undefined);
    try {
      const file = await pick;
      if (!file.ok) return setProblem(file.error.code === "canceled" ? undefined : file.error);
      const contentType = detectContentType(file.value.bytes);
      if (contentType.ok) onPick({ ...file.value, mimeType: contentType.value });
      else setProblem(contentType.error);
    } catch (error) {
      console.error("filePicker threw", error);
      setProblem({ code: "file_unreadable" });
    }
  }

  const needsSettings = problem?.code === "permission_denied" && !problem.canAskAgain;
  const element = (
    <>
      {problem && (
        <Banner
          tone="warning"
          message={t(`errors.${problem.code}`)}
          action={
            needsSettings && openAppSettings
              ? { label: t("openSettings"), onPress: openAppSettings }
              : undefined
          }
        />
      )}
      {isOpen && (
        <ActionMenu
          title={title}
          subtitle={t("limits")}
          onClose={() => setIsOpen(false)}
          actions={[
            takePhoto !== undefined && {
              label: t("sources.camera"),
              icon: "photo-camera",
              onPress: () => void receiveFile(takePhoto(PHOTO_OPTIONS)),
            },
            {
              label: t("sources.gallery"),
              icon: "photo-library",
              onPress: () => void receiveFile(filePicker.pickPhoto(PHOTO_OPTIONS)),
            },
            {
              label: t("sources.file"),
              icon: "folder-open",
              onPress: () => void receiveFile(filePicker.pickDocument(DOCUMENT_OPTIONS)),
            },
          ]}
        />
      )}
    </>
  );
  return { open: () => setIsOpen(true), element };
}
