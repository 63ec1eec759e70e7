import type { LedgerEntryKind, Mutation, NewLedgerEntry } from "@/lib/api/generated";
import { writeLedger } from "@/lib/db/write-ledger";
import { addDays, createSuccess } from "@/lib/ledger";

import {
  type Action,
  type ActionContext,
  createText,
  defineAction,
  defineMutation,
  defineRecordMutation,
  pickRecord,
  REASON,
} from "./action";

function buildMoney({ ledger, random }: ActionContext) {
  return {
    id: ledger.createId(),
    currency: random.pickItem(["JOD", "USD"] as const),
    amount: String(random.getInteger(41, 99)),
    date: addDays(ledger.getToday(), -random.getInteger(2, 40)),
  };
}

function buildEntry(
  context: ActionContext,
  kind: LedgerEntryKind,
  fields: Partial<NewLedgerEntry> = {},
): Mutation {
  const entry = { ...buildMoney(context), kind, method: "cash", isOpeningBalance: false } as const;
  return { type: "ledger_entry.create", payload: { entries: [{ ...entry, ...fields }] } };
}

function defineVoid(type: "debt" | "ledger_entry" | "trust_receipt"): Action {
  return defineRecordMutation(1, type, ({ id }) => ({
    type: `${type}.void`,
    payload: { id, reason: REASON },
  }));
}

export const attachFile = defineRecordMutation(2, "receipt", ({ id: ownerId }, { ledger }) => ({
  type: "attachment.create",
  payload: {
    ...{ id: ledger.createId(), ownerType: "receipt", ownerId },
    ...{ fileName: "slip.pdf", contentType: "application/pdf", byteCount: 1_000 },
  },
}));

export const BOOKS_ACTIONS: Record<string, Action> = {
  attachFile,
  deleteAttachment: defineRecordMutation(1, "attachment", ({ id }) => ({
    type: "attachment.delete",
    payload: { id },
  })),
  createDebt: defineMutation(3, async (context) => {
    const customer = await pickRecord(context, "customer", () => context.random.getBoolean());
    const debtor = customer ? { customerId: customer.id } : { partyName: "أبو علي" };
    return { type: "debt.create", payload: { ...buildMoney(context), ...debtor } };
  }),
  updateDebt: defineRecordMutation(2, "debt", ({ id }, { ledger, random }) => ({
    type: "debt.update",
    payload: { id, dueDate: random.pickItem([null, addDays(ledger.getToday(), 20)]) },
  })),
  voidDebt: defineVoid("debt"),
  createParty: defineMutation(3, (context) => ({
    type: "party.create",
    payload: {
      id: context.ledger.createId(),
      name: createText(context, "Party"),
      ...(context.random.getBoolean()
        ? { kind: "supplier" }
        : { kind: "shareholder", sharePercent: context.random.pickItem(["30", "60"]) }),
    },
  })),
  updateParty: defineRecordMutation(1, "party", ({ id }, context) => ({
    type: "party.update",
    payload: { id, notes: createText(context, "Note") },
  })),
  deleteParty: defineRecordMutation(1, "party", ({ id }) => ({
    type: "party.delete",
    payload: { id },
  })),
  createPartyEntry: defineRecordMutation(3, "party", ({ id: partyId, kind }, context) => {
    const entryKind = context.random.pickItem<LedgerEntryKind>(
      kind === "supplier"
        ? ["supplier_purchase", "supplier_purchase", "supplier_payment"]
        : ["shareholder_contribution", "shareholder_withdrawal"],
    );
    return buildEntry(context, entryKind, { partyId });
  }),
  createCashEntry: defineMutation(2, (context) =>
    buildEntry(
      context,
      context.random.pickItem(["capital_deposit", "expense", "income", "cash_adjustment_out"]),
    ),
  ),
  receiveHandover: defineRecordMutation(2, "representative", ({ id: repId }, context) =>
    buildEntry(context, "handover", { repId }),
  ),
  voidEntry: defineVoid("ledger_entry"),
  createTrustReceipt: defineAction(2, (context) =>
    writeLedger(context.ledger, async (writer) => {
      const payload = {
        ...buildMoney(context),
        number: await writer.takeNumber("trust_receipt"),
        ...({
          depositor: "Huda",
          purpose: "Deposit",
          method: "cash",
          isOpeningBalance: false,
        } as const),
      };
      return createSuccess(await writer.enqueue({ type: "trust_receipt.create", payload }));
    }),
  ),
  returnTrustReceipt: defineRecordMutation(2, "trust_receipt", ({ id }, { ledger }) => ({
    type: "trust_receipt.return",
    payload: { id, date: ledger.getToday(), method: "cash" },
  })),
  voidTrustReceipt: defineVoid("trust_receipt"),
};
