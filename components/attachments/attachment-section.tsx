import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListGroup, ListRow, Section } from "@/components/ui";
import { usePermission } from "@/hooks/use-permission";
import type { AttachmentOwner } from "@/lib/db/attachments";
import { useAttachments } from "@/lib/queries/attachments";

import { AttachmentRow } from "./attachment-row";
import { useFilePicker } from "./use-file-picker";
import { useSaveAttachment } from "./use-save-attachment";

/** The files of a saved receipt or debt, or a customer's ID photos, and a row that adds one. */
export function AttachmentSection({ owner }: { owner: AttachmentOwner }): ReactElement | null {
  const { t } = useTranslation("attachments");
  const canAdd = usePermission("addAttachment");
  const attachments = useAttachments(owner.id).data ?? [];
  const saveAttachment = useSaveAttachment();
  const isIdPhoto = owner.type === "customer";
  const addLabel = t(isIdPhoto ? "addIdPhoto" : "add");
  const picker = useFilePicker(addLabel, (file) => saveAttachment(owner, file));
  if (!canAdd) return null;
  return (
    <Section title={t(isIdPhoto ? "idPhoto" : "title")}>
      <ListGroup>
        {attachments.map((attachment) => (
          <AttachmentRow key={attachment.id} attachment={attachment} />
        ))}
        <ListRow
          icon={isIdPhoto ? "add-a-photo" : "attach-file"}
          title={addLabel}
          titleTone="primary"
          onPress={picker.open}
        />
      </ListGroup>
      {picker.element}
    </Section>
  );
}
