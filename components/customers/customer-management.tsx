import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner, ListGroup, ListRow, SwitchRow, useConfirm } from "@/components/ui";
import { useWriteFeedback } from "@/hooks/use-write-feedback";
import type { CustomerDetail } from "@/lib/db/customers";
import {
  useClaimCustomerPhone,
  useDeleteCustomer,
  useUpdateCustomer,
} from "@/lib/queries/customers";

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
  const claimPhone = useClaimCustomerPhone();
  const { id, name } = customer;

  function setBlocked(isBlocked: boolean): void {
    void reportWrite(
      updateCustomer.mutateAsync({ id, isBlocked }),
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
    if (isConfirmed && (await reportWrite(deleteCustomer.mutateAsync(id), t("delete.done"))))
      onDeleted();
  }

  return (
    <>
      {customer.phone !== undefined && !customer.isPhoneHolder && (
        <Banner
          tone="warning"
          message={t("detail.sharedPhone")}
          action={{
            label: t("detail.claimPhone"),
            onPress: () => reportWrite(claimPhone.mutateAsync(id), t("detail.phoneClaimed")),
          }}
        />
      )}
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
