import Decimal from "decimal.js";

import type { Mutation, NewAttachment, VoidRequest } from "@/lib/api/generated";

import * as invoices from "./invoice-rules";
import {
  addRecord,
  type Author,
  deleteRecords,
  INSTANT,
  isCustomerInScope,
  listPayments,
  listRecords,
  mergeFields,
  type ModelState,
  requireRecord,
  requireRule,
} from "./model-state";
import * as payments from "./payment-rules";
import * as people from "./people-rules";

function voidUnusedRecord(
  state: ModelState,
  type: "debt" | "ledger_entry" | "trust_receipt",
  { id, reason }: VoidRequest,
  { deviceCode }: Author,
): void {
  const record = requireRecord(state, type, id);
  if (record.void) return;
  const users = [...listPayments(state, id), ...invoices.listPurchaseUsers(state, id)];
  requireRule(users.length === 0, `the ${type} is not in use`);
  record.void = { voidedAt: INSTANT, reason, deviceCode };
}

function createAttachment(state: ModelState, attachment: NewAttachment, { repId }: Author): void {
  const { ownerId } = attachment;
  const owner =
    state.records.receipt.get(ownerId) ?? requireRecord(state, "rejected_payment", ownerId);
  const isInScope = owner.repId === repId || isCustomerInScope(state, owner.customerId, repId);
  requireRule(isInScope, "the owner is theirs");
  addRecord(state, "attachment", { ...attachment, isUploaded: false });
}

function deleteExisting(
  state: ModelState,
  type: "attachment" | "held_mutation" | "party",
  id: string,
): void {
  requireRule(state.records[type].delete(id), `the ${type} exists`);
}

/** Applies `mutation`, or throws a `RuleViolation`. It knows the rules that a race can break. */
export function applyRules(state: ModelState, { type, payload }: Mutation, author: Author): void {
  switch (type) {
    case "shop.update":
      return mergeFields(state, requireRecord(state, "shop", state.shopId), payload, author);
    case "representative.create":
      return addRecord(state, "representative", payload);
    case "representative.update":
      people.requireActiveRep(state, payload.id);
      return mergeFields(
        state,
        requireRecord(state, "representative", payload.id),
        payload,
        author,
      );
    case "representative.remove":
      return people.removeRepresentative(state, payload.id);
    case "customer.create":
      return people.createCustomer(state, payload, author);
    case "customer.update":
      return people.updateCustomer(state, payload, author);
    case "customer.claim_phone":
      return people.claimPhone(state, payload.id);
    case "customer.delete":
      return people.deleteCustomer(state, payload.id, author);
    case "invoice.create":
      return invoices.createInvoice(state, payload, author);
    case "invoice.update":
      return invoices.updateInvoice(state, payload, author);
    case "invoice.reschedule":
      return invoices.rescheduleInvoice(state, payload, author);
    case "invoice.cancel":
      return invoices.cancelInvoice(state, payload, author);
    case "invoice.delete":
      return invoices.deleteInvoice(state, payload.id, author);
    case "clearance.create":
      return invoices.createClearance(state, payload);
    case "receipt.create":
      return payments.createReceipt(state, payload, author);
    case "receipt.void":
      return payments.voidReceipt(state, payload, author);
    case "rejected_payment.resolve":
      return payments.resolvePayment(state, payload, author);
    case "debt.create":
      if (payload.customerId) requireRecord(state, "customer", payload.customerId);
      return addRecord(state, "debt", payload);
    case "debt.update":
      return mergeFields(state, requireRecord(state, "debt", payload.id), payload, author);
    case "debt.void":
      return voidUnusedRecord(state, "debt", payload, author);
    case "held_mutation.apply": {
      const held = requireRecord(state, "held_mutation", payload.id);
      const time = state.creationTimes.get(held.id) ?? author.time;
      applyRules(state, held.mutation, { ...author, deviceCode: held.deviceCode, time });
      return deleteExisting(state, "held_mutation", payload.id);
    }
    case "held_mutation.discard":
      return deleteExisting(state, "held_mutation", payload.id);
    case "party.create": {
      const shares = [payload, ...listRecords(state, "party")].map(
        (party) => party.sharePercent ?? 0,
      );
      requireRule(Decimal.sum(...shares).lte(100), "shares total at most 100");
      return addRecord(state, "party", payload);
    }
    case "party.update":
      return mergeFields(state, requireRecord(state, "party", payload.id), payload, author);
    case "party.delete": {
      const entries = listRecords(state, "ledger_entry", ({ partyId }) => partyId === payload.id);
      requireRule(entries.length === 0, "the party has no entry");
      return deleteExisting(state, "party", payload.id);
    }
    case "ledger_entry.create":
      for (const { partyId, repId } of payload.entries) {
        if (partyId) requireRecord(state, "party", partyId);
        if (repId) requireRecord(state, "representative", repId);
      }
      return payload.entries.forEach((entry) => addRecord(state, "ledger_entry", entry));
    case "ledger_entry.void":
      return voidUnusedRecord(state, "ledger_entry", payload, author);
    case "trust_receipt.create":
      return addRecord(state, "trust_receipt", payload);
    case "trust_receipt.return": {
      const receipt = requireRecord(state, "trust_receipt", payload.id);
      requireRule(!receipt.void && !receipt.returned, "the deposit is still held");
      receipt.returned = { date: payload.date, method: payload.method };
      return;
    }
    case "trust_receipt.void":
      return voidUnusedRecord(state, "trust_receipt", payload, author);
    case "attachment.create":
      return createAttachment(state, payload, author);
    case "attachment.delete":
      return deleteExisting(state, "attachment", payload.id);
    case "contact_note.create":
      requireRecord(state, "customer", payload.customerId);
      requireRule(
        isCustomerInScope(state, payload.customerId, author.repId),
        "the customer is theirs",
      );
      return addRecord(state, "contact_note", { ...payload, authorRepId: author.repId });
    case "news.create":
      return people.publishNews(state, payload);
    case "notification.read":
      return payload.ids.forEach((id) => state.readNotificationIds.add(id));
    case "chat_message.create":
      state.creationTimes.set(payload.id, author.time);
      return addRecord(state, "chat_message", payload);
    case "chat_thread.clear":
      return deleteRecords(
        state,
        "chat_message",
        ({ id }) => (state.creationTimes.get(id) ?? 0) <= author.time,
      );
  }
}
