import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip, IconButton, ListGroup, ListRow } from "@/components/ui";
import type { AttachmentOwner } from "@/lib/db/attachments";
import type { FileContent } from "@/lib/services/files";

import { getFileIcon, useFormatFileSize } from "./file-format";
import { useFilePicker } from "./use-file-picker";
import { useSaveAttachment } from "./use-save-attachment";

export interface AttachmentDraft {
  chip: ReactElement;
  /** The chosen files, and the reason why one was not taken. */
  list: ReactElement;
  hasFiles: boolean;
  /** Call it once the record is saved: a file that cannot be stored must not undo a payment. */
  save: (owner: AttachmentOwner) => void;
}

/** The files of a record that is still being typed. */
export function useAttachmentDraft(): AttachmentDraft {
  const { t } = useTranslation("attachments");
  const formatFileSize = useFormatFileSize();
  const saveAttachment = useSaveAttachment();
  const [files, setFiles] = useState<FileContent[]>([]);
  const picker = useFilePicker(t("add"), (file) => setFiles((others) => [...others, file]));
  return {
    hasFiles: files.length > 0,
    save: (owner) => files.forEach((file) => saveAttachment(owner, file)),
    chip: <Chip icon="attach-file" label={t("attach")} onPress={picker.open} />,
    list: (
      <>
        {files.length > 0 && (
          <ListGroup>
            {files.map((file, index) => (
              <ListRow
                key={index}
                icon={getFileIcon(file.mimeType)}
                title={file.name}
                subtitle={formatFileSize(file.bytes.length)}
                action={
                  <IconButton
                    plain
                    icon="close"
                    label={t("remove", { name: file.name })}
                    onPress={() => setFiles(files.filter((other) => other !== file))}
                  />
                }
              />
            ))}
          </ListGroup>
        )}
        {picker.element}
      </>
    ),
  };
}
