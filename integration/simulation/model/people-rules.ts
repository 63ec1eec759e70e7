import type { Customer, CustomerUpdate, NewCustomer, NewNews } from "@/lib/api/generated";

import {
  addRecord,
  type Author,
  deleteRecords,
  INSTANT,
  listRecords,
  mergeFields,
  type ModelState,
  requireRecord,
  requireRule,
} from "./model-state";

export function requireActiveRep(state: ModelState, repId: string | null | undefined): void {
  if (!repId) return;
  requireRule(
    !requireRecord(state, "representative", repId).removedAt,
    "the representative is active",
  );
}

function listPhoneSharers(state: ModelState, phone: Customer["phone"]): Customer[] {
  const getTime = ({ id }: Customer) => state.creationTimes.get(id) ?? 0;
  return listRecords(state, "customer", (customer) => phone && customer.phone === phone).sort(
    (left, right) => getTime(left) - getTime(right) || left.id.localeCompare(right.id),
  );
}

/** Gives a phone that has no holder to the earliest customer with it. */
function assignPhoneHolder(state: ModelState, phone: Customer["phone"]): void {
  const sharers = listPhoneSharers(state, phone);
  if (sharers[0] && !sharers.some(({ isPhoneHolder }) => isPhoneHolder))
    sharers[0].isPhoneHolder = true;
}

export function createCustomer(state: ModelState, customer: NewCustomer, author: Author): void {
  if (state.records.customer.has(customer.id)) return;
  requireActiveRep(state, customer.repId);
  addRecord(state, "customer", { ...customer, isBlocked: false, isPhoneHolder: false });
  state.creationTimes.set(customer.id, author.time);
  assignPhoneHolder(state, customer.phone);
}

export function updateCustomer(state: ModelState, update: CustomerUpdate, author: Author): void {
  const customer = requireRecord(state, "customer", update.id);
  const previousPhone = customer.phone;
  mergeFields(state, customer, update, author, ({ repId }) => requireActiveRep(state, repId));
  if (customer.phone === previousPhone) return;
  customer.isPhoneHolder = false;
  assignPhoneHolder(state, previousPhone);
  assignPhoneHolder(state, customer.phone);
}

export function claimPhone(state: ModelState, id: string): void {
  const { phone } = requireRecord(state, "customer", id);
  requireRule(phone, "the customer has a phone");
  for (const sharer of listPhoneSharers(state, phone)) sharer.isPhoneHolder = sharer.id === id;
}

export function deleteCustomer(state: ModelState, id: string, { deviceCode }: Author): void {
  const { name: label, phone } = requireRecord(state, "customer", id);
  const accounts = [...listRecords(state, "invoice"), ...listRecords(state, "debt")];
  requireRule(!accounts.some(({ customerId }) => customerId === id), "the customer is not in use");
  state.records.customer.delete(id);
  deleteRecords(state, "contact_note", ({ customerId }) => customerId === id);
  assignPhoneHolder(state, phone);
  addRecord(state, "deletion", { id, targetType: "customer", label, deviceCode });
}

export function removeRepresentative(state: ModelState, id: string): void {
  requireRecord(state, "representative", id).removedAt = INSTANT;
  for (const customer of listRecords(state, "customer", ({ repId }) => repId === id)) {
    customer.repId = null;
  }
}

export function publishNews(state: ModelState, news: NewNews): void {
  addRecord(state, "news", news);
  for (const { id: customerId } of listRecords(state, "customer")) {
    if (news.audience === "selected" && !news.customerIds.includes(customerId)) continue;
    state.notices.push({ customerId, type: "news_published", subjectId: news.id });
  }
}
