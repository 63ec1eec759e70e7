import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  CustomerSelectionSheet,
  type CustomerSelection,
} from "@/components/customers/customer-selection-sheet";
import { useWriteFeedback } from "@/hooks/use-write-feedback";
import { useAssignCustomers } from "@/lib/queries/representatives";

interface AssignmentSheetProps {
  repId: string;
  assignedIds: string[];
  onClose: () => void;
}

export function AssignmentSheet({
  repId,
  assignedIds,
  onClose,
}: AssignmentSheetProps): ReactElement {
  const { t } = useTranslation("representatives");
  const reportWrite = useWriteFeedback();
  const assignCustomers = useAssignCustomers();

  async function saveAssignment({ addedIds, removedIds }: CustomerSelection): Promise<void> {
    const write = assignCustomers({ repId, addedIds, removedIds });
    if (await reportWrite(write, t("assign.saved"))) onClose();
  }

  return (
    <CustomerSelectionSheet
      title={t("assign.action")}
      initialIds={assignedIds}
      confirmLabel={t("assign.save")}
      onConfirm={saveAssignment}
      onClose={onClose}
    />
  );
}
