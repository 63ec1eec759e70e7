import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Icon, ListGroup, ListRow, OptionSheet } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import { useWriteFeedback } from "@/hooks/use-write-feedback";
import type { CustomerDetail } from "@/lib/db/customers";
import { getAccessStatus } from "@/lib/db/customers/access";
import {
  useClaimCustomerPhone,
  useSimilarCustomers,
  useUpdateCustomer,
} from "@/lib/queries/customers";
import { useRepresentatives } from "@/lib/queries/representatives";

import { InviteButton } from "./invite-button";

const UNASSIGNED = "none";

/** Who besides the merchant sees this customer: their representative, and the phone's holder. */
export function CustomerAccessGroup({ customer }: { customer: CustomerDetail }): ReactElement {
  const { t } = useTranslation(["customerAccess", "representatives"]);
  const { formatPhone } = useFormat();
  const reportWrite = useWriteFeedback();
  const updateCustomer = useUpdateCustomer();
  const claimPhone = useClaimCustomerPhone();
  const [openSheet, setOpenSheet] = useState<"representative" | "holder" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { id, name, phone } = customer;
  const status = getAccessStatus(customer);
  const representatives = useRepresentatives().data ?? [];
  const sharers = (useSimilarCustomers({ phone }).data ?? []).filter((other) => other.hasSamePhone);
  const holder = sharers.find((sharer) => sharer.isPhoneHolder);

  function assignRepresentative(choice: string): void {
    const write = updateCustomer({ id, repId: choice === UNASSIGNED ? null : choice });
    void reportWrite(write, t("representatives:assign.saved"));
  }

  function chooseHolder(holderId: string): void {
    const sharer = sharers.find((other) => other.id === holderId);
    if (!sharer || sharer.isPhoneHolder) return;
    void reportWrite(claimPhone(holderId), t("holder.saved", { name: sharer.name }));
  }

  return (
    <>
      <ListGroup>
        {representatives.length > 0 && (
          <ListRow
            chevron
            icon="badge"
            title={t("representatives:assign.field")}
            subtitle={customer.repName ?? t("representatives:assign.none")}
            onPress={() => setOpenSheet("representative")}
          />
        )}
        <ListRow
          icon="phone-iphone"
          iconTone={status === "signed_in" ? "success" : "neutral"}
          title={t("title")}
          subtitle={t(`status.${status}`)}
          value={status === "signed_in" && <Icon name="check-circle" tone="success" />}
          action={status === "not_signed_in" && phone && <InviteButton {...{ name, phone }} />}
        />
        {phone !== undefined && sharers.length > 1 && (
          <ListRow
            chevron
            icon="people"
            iconTone="warning"
            title={t("holder.title")}
            subtitle={holder?.name ?? formatPhone(phone)}
            onPress={() => setOpenSheet("holder")}
          />
        )}
      </ListGroup>
      {openSheet === "representative" && (
        <OptionSheet
          label={t("representatives:assign.field")}
          options={[
            ...representatives.map((option) => ({ value: option.id, label: option.name })),
            { value: UNASSIGNED, label: t("representatives:assign.none") },
          ]}
          value={customer.repId ?? UNASSIGNED}
          onChange={assignRepresentative}
          onClose={closeSheet}
        />
      )}
      {openSheet === "holder" && (
        <OptionSheet
          label={t("holder.question")}
          options={sharers.map((sharer) => ({ value: sharer.id, label: sharer.name }))}
          value={holder?.id ?? null}
          onChange={chooseHolder}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
