import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useInvitation } from "@/components/customer-access/use-invitation";
import { Banner, CardRow } from "@/components/ui";
import type { RepresentativeSummary } from "@/lib/db/representatives";
import { useCustomers } from "@/lib/queries/customers";

import { AssignmentSheet } from "./assignment-sheet";

/** Whether the representative can sign in, and the customers that they see. */
export function RepresentativeStatus({
  representative,
}: {
  representative: RepresentativeSummary;
}): ReactElement {
  const { t } = useTranslation("representatives");
  const sendInvitation = useInvitation("rep");
  const { id: repId, name } = representative;
  const customers = useCustomers({ repId }).data;
  const [isAssigning, setIsAssigning] = useState(false);
  if (representative.isRemoved) {
    return <Banner tone="neutral" icon="person-off" message={t("remove.notice")} />;
  }
  return (
    <>
      {representative.signedInAt === undefined && (
        <Banner
          tone="warning"
          icon="schedule"
          message={t("invitation.notice", { name })}
          action={{ label: t("invitation.send"), onPress: () => sendInvitation(representative) }}
        />
      )}
      <CardRow
        chevron
        icon="people"
        title={t("assign.action")}
        value={customers && String(customers.length)}
        onPress={() => setIsAssigning(true)}
      />
      {isAssigning && customers && (
        <AssignmentSheet
          repId={repId}
          assignedIds={customers.map(({ id }) => id)}
          onClose={() => setIsAssigning(false)}
        />
      )}
    </>
  );
}
