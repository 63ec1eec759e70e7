import { useTranslation } from "react-i18next";

import type { IconName } from "@/components/ui";
import { PDF_TYPE } from "@/lib/db/attachments";

const KIBIBYTE = 1024;
const MEBIBYTE = 1024 * KIBIBYTE;

export function getFileIcon(contentType: string): IconName {
  return contentType === PDF_TYPE ? "picture-as-pdf" : "image";
}

export function useFormatFileSize(): (byteCount: number) => string {
  const { t } = useTranslation("attachments");
  return (byteCount) =>
    byteCount < MEBIBYTE
      ? t("kilobytes", { size: String(Math.ceil(byteCount / KIBIBYTE)) })
      : t("megabytes", { size: (byteCount / MEBIBYTE).toFixed(1) });
}
