import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CustomerAccessGroup } from "@/components/customer-access/customer-access-group";
import { ListGroup, ListRow, SwitchRow, useConfirm } from "@/components/ui";
import { useWriteFeedback } from "@/hooks/use-write-feedback";
import type { CustomerDetail } from "@/lib/db/customers";
import { useDeleteCustomer, useUpdateCustomer } from "@/lib/queries/customers";

interface CustomerManagementProps {
  customer: CustomerDetail;
  onDeleted: () => void;
}

/** The merchant's controls over a customer. */
export function CustomerManagement({ customer, onDeleted }: CustomerManagementProps): ReactElement {
  const { t } = useTranslation(["customers", "common"]);
  const confirm = useConfirm();
  const reportWrite = useWriteFeedback();
  const updateCustomer = useUpdateCustomer();
  const deleteCustomer = useDeleteCustomer();
  const { id, name } = customer;

  function setBlocked(isBlocked: boolean): void {
    void reportWrite(
      updateCustomer({ id, isBlocked }),
      t(isBlocked ? "block.blocked" : "block.unblocked"),
    );
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("delete.title", { name }),
      message: t("delete.message"),
      confirmLabel: t("common:actions.delete"),
      tone: "danger",
      icon: "delete",
    });
    if (isConfirmed && (await reportWrite(deleteCustomer(id), t("delete.done")))) onDeleted();
  }

  return (
    <>
      <CustomerAccessGroup customer={customer} />
      <ListGroup>
        <SwitchRow
          icon="block"
          iconTone="danger"
          title={t("block.title")}
          subtitle={t("block.hint")}
          value={customer.isBlocked}
          onChange={setBlocked}
        />
        {customer.canDelete && (
          <ListRow
            icon="delete"
            iconTone="danger"
            title={t("delete.action")}
            titleTone="danger"
            onPress={() => void confirmDeletion()}
          />
        )}
      </ListGroup>
    </>
  );
}
