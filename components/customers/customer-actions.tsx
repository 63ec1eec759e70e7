import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useContactGridActions } from "@/components/collections/use-contact-actions";
import { ContactNoteSheet } from "@/components/collections/contact-note-sheet";
import { DocumentRow } from "@/components/documents";
import { ActionGrid } from "@/components/ui";
import { usePermission } from "@/hooks/use-permission";
import type { CustomerDetail } from "@/lib/db/customers";
import { useAmountsDue } from "@/lib/queries/amounts-due";

export function CustomerActions({ customer }: { customer: CustomerDetail }): ReactElement {
  const { t } = useTranslation(["customers", "toCollect", "documents"]);
  const navigation = useNavigation();
  const buildContactActions = useContactGridActions();
  const canCreateSale = usePermission("createSale");
  const canAddNote = usePermission("addContactNote");
  const amounts = useAmountsDue(customer.id).data;
  const [isAddingNote, setIsAddingNote] = useState(false);
  const { id, name, phone, nextDueDate } = customer;
  const reminder = amounts && { name, amounts, dueDate: nextDueDate };
  return (
    <>
      <ActionGrid
        actions={[
          ...buildContactActions(phone, customer.isPaidUp ? undefined : reminder),
          canAddNote && {
            label: t("toCollect:note"),
            icon: "edit-note",
            tone: "warning",
            onPress: () => setIsAddingNote(true),
          },
          canCreateSale && {
            label: t("detail.newSale"),
            icon: "add-shopping-cart",
            onPress: () => navigation.navigate("NewSale", { customerId: id }),
          },
        ]}
      />
      <DocumentRow
        title={t("documents:titles.customerStatement")}
        source={{ type: "customerStatement", id }}
      />
      {isAddingNote && (
        <ContactNoteSheet
          customerId={id}
          customerName={name}
          onClose={() => setIsAddingNote(false)}
        />
      )}
    </>
  );
}
