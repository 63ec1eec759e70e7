/** What each role may read. */
import type { AccountSummary, RecordType } from "@/lib/api/generated";
import type { RecordData } from "@/lib/db/records/record-types";

import { isCustomerInScope, listRecords, type ModelState } from "./model-state";

type Views = {
  [Type in RecordType]?: {
    isVisible(record: RecordData[Type]): unknown;
    /** Hidden at any depth. */
    hiddenFields?: string[];
  };
};

const AUDIT_FIELDS = ["reason", "deviceCode"];
const INVOICE_FIELDS = [...AUDIT_FIELDS, "cost", "purchaseId", "notes"];
const SHOP_VIEW = { isVisible: () => true, hiddenFields: ["ownerName"] };

function getRepViews(state: ModelState, repId: string): Views {
  const isAssigned = ({ customerId }: { customerId?: string | null }) =>
    isCustomerInScope(state, customerId, repId);
  const isOwn = (record: { repId?: string | null }) => record.repId === repId;
  return {
    shop: SHOP_VIEW,
    representative: { isVisible: ({ id }) => id === repId },
    customer: { isVisible: isOwn, hiddenFields: ["nationalId"] },
    invoice: { isVisible: isAssigned, hiddenFields: INVOICE_FIELDS },
    debt: { isVisible: isAssigned, hiddenFields: AUDIT_FIELDS },
    receipt: {
      isVisible: (receipt) => isOwn(receipt) || isAssigned(receipt),
      hiddenFields: AUDIT_FIELDS,
    },
    rejected_payment: { isVisible: isOwn },
    ledger_entry: { isVisible: isOwn, hiddenFields: AUDIT_FIELDS },
    contact_note: { isVisible: isAssigned },
    attachment: {
      isVisible({ ownerId }) {
        const owner =
          state.records.receipt.get(ownerId) ?? state.records.rejected_payment.get(ownerId);
        return owner && (isOwn(owner) || isAssigned(owner));
      },
    },
  };
}

function getCustomerViews(state: ModelState, ownId: string): Views {
  const isOwn = ({ customerId }: { customerId?: string | null }) => customerId === ownId;
  return {
    shop: SHOP_VIEW,
    customer: {
      isVisible: ({ id }) => id === ownId,
      hiddenFields: ["notes", "nationalId", "repId"],
    },
    invoice: { isVisible: isOwn, hiddenFields: INVOICE_FIELDS },
    debt: { isVisible: isOwn, hiddenFields: AUDIT_FIELDS },
    receipt: { isVisible: isOwn, hiddenFields: [...AUDIT_FIELDS, "repId", "authorRepId"] },
    clearance: { isVisible: ({ invoiceId }) => isOwn(state.records.invoice.get(invoiceId) ?? {}) },
    news: {
      isVisible: ({ audience, customerIds }) => audience === "all" || customerIds?.includes(ownId),
      hiddenFields: ["audience", "customerIds"],
    },
  };
}

export function listVisibleRecords<Type extends RecordType>(
  state: ModelState,
  { repId, customerId }: AccountSummary,
  type: Type,
): RecordData[Type][] {
  const views = repId
    ? getRepViews(state, repId)
    : customerId && getCustomerViews(state, customerId);
  if (!views) return listRecords(state, type);
  const view: Views[Type] = views[type];
  const json = JSON.stringify(
    listRecords(state, type, (record) => view?.isVisible(record)),
    (field, value: unknown) => {
      if (view?.hiddenFields?.includes(field)) return undefined;
      return customerId && field === "kind" && value === "write_off" ? "closure" : value;
    },
  );
  return JSON.parse(json);
}
