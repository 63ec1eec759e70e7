import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useContactActions } from "@/components/collections/use-contact-actions";
import { useInvitation } from "@/components/customer-access/use-invitation";
import { ActionMenuButton, useConfirm } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import { useWriteFeedback } from "@/hooks/use-write-feedback";
import type { RepCollections } from "@/lib/db/reports";
import { listTotals } from "@/lib/ledger";
import { useRemoveRepresentative } from "@/lib/queries/representatives";

import { RepresentativeFormSheet } from "./representative-form-sheet";

export function RepresentativeMenu({
  representative,
}: {
  representative: RepCollections;
}): ReactElement {
  const { t } = useTranslation(["representatives", "common"]);
  const { formatMoney } = useFormat();
  const { callPhone } = useContactActions();
  const sendInvitation = useInvitation("rep");
  const confirm = useConfirm();
  const reportWrite = useWriteFeedback();
  const removeRepresentative = useRemoveRepresentative();
  const [isEditing, setIsEditing] = useState(false);
  const { id, name, phone, isRemoved } = representative;

  async function confirmRemoval(): Promise<void> {
    const heldAmounts = listTotals(representative.cashOnHand)
      .filter(({ amount }) => amount.gt(0))
      .map(({ amount, currency }) => formatMoney(amount, currency));
    const cashWarning =
      heldAmounts.length > 0 && t("remove.cashWarning", { amount: heldAmounts.join(" + ") });
    const isConfirmed = await confirm({
      title: t("remove.title", { name }),
      message: [t("remove.message"), cashWarning].filter(Boolean).join("\n\n"),
      confirmLabel: t("remove.confirm"),
      tone: "danger",
      icon: "person-remove",
    });
    if (isConfirmed) await reportWrite(removeRepresentative(id), t("remove.done"));
  }

  return (
    <>
      <ActionMenuButton
        title={name}
        actions={[
          { label: t("common:actions.call"), icon: "call", onPress: () => callPhone(phone) },
          !isRemoved && {
            label: t("invitation.send"),
            icon: "chat",
            tone: "success",
            onPress: () => sendInvitation(representative),
          },
          !isRemoved && {
            label: t("form.editTitle"),
            icon: "edit",
            onPress: () => setIsEditing(true),
          },
          !isRemoved && {
            label: t("remove.action"),
            icon: "person-remove",
            tone: "danger",
            onPress: () => void confirmRemoval(),
          },
        ]}
      />
      {isEditing && (
        <RepresentativeFormSheet
          representative={representative}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
