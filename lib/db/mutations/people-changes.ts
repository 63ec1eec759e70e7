import type { CustomerUpdate } from "@/lib/api/generated";

import {
  createRecord,
  deleteRecord,
  deleteWithTrace,
  listRelatedKeys,
  type MutationOf,
  type MutationOrigin,
  type RecordChange,
  updateFields,
  updateRecord,
} from "./record-change";

export type PeopleMutation = MutationOf<"shop." | "representative." | "customer." | "party.">;

function isPhoneHolder(phone: string | null | undefined, origin: MutationOrigin): boolean {
  return Boolean(phone) && !origin.context.isPhoneHeld;
}

function updateCustomer(payload: CustomerUpdate, origin: MutationOrigin): RecordChange[] {
  const { id, phone } = payload;
  return [
    updateRecord("customer", id, (current) =>
      phone === undefined || phone === current.phone
        ? {}
        : { isPhoneHolder: isPhoneHolder(phone, origin) },
    ),
    updateFields("customer", id, payload),
  ];
}

export function listPeopleChanges(
  { type, payload }: PeopleMutation,
  origin: MutationOrigin,
): RecordChange[] {
  const createdAt = origin.timestamp;
  const relatedIds = listRelatedKeys(origin).map(({ id }) => id);
  switch (type) {
    case "shop.update":
      return relatedIds.map((id) => updateFields("shop", id, payload));
    case "representative.create":
      return [createRecord("representative", { ...payload, createdAt })];
    case "representative.update":
      return [updateFields("representative", payload.id, payload)];
    case "representative.remove":
      return [
        updateRecord("representative", payload.id, ({ removedAt }) => ({
          removedAt: removedAt ?? createdAt,
        })),
        ...relatedIds.map((id) =>
          updateRecord("customer", id, ({ repId }) =>
            repId === payload.id ? { repId: null } : {},
          ),
        ),
      ];
    case "customer.create":
      return [
        createRecord("customer", {
          ...payload,
          isBlocked: false,
          isPhoneHolder: isPhoneHolder(payload.phone, origin),
          createdAt,
        }),
      ];
    case "customer.update":
      return updateCustomer(payload, origin);
    case "customer.claim_phone":
      return [
        updateFields("customer", payload.id, { isPhoneHolder: true }),
        ...relatedIds.map((id) => updateFields("customer", id, { isPhoneHolder: false })),
      ];
    case "customer.delete":
      return deleteWithTrace({ type: "customer", id: payload.id }, origin);
    case "party.create":
      return [createRecord("party", { ...payload, createdAt })];
    case "party.update":
      return [updateFields("party", payload.id, payload)];
    case "party.delete":
      return [deleteRecord({ type: "party", id: payload.id })];
  }
}
