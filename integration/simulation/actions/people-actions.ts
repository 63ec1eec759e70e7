import {
  claimCustomerPhone,
  createCustomer,
  type CustomerChanges,
  deleteCustomer,
  updateCustomer,
} from "@/lib/db/customers";
import { createRepresentative } from "@/lib/db/representatives";
import { updateShop } from "@/lib/db/shop";
import { createPhone } from "@/testing/sign-in";

import {
  type Action,
  type ActionContext,
  createText,
  defineAction,
  defineMutation,
  defineRecordAction,
  defineRecordMutation,
  pickRecord,
} from "./action";

function defineCustomerChange(
  weight: number,
  getChanges: (context: ActionContext, id: string) => Promise<Omit<CustomerChanges, "id">>,
): Action {
  return defineRecordAction(weight, "customer", async ({ id }, context) =>
    updateCustomer(context.ledger, { id, ...(await getChanges(context, id)) }),
  );
}

async function pickRepId(context: ActionContext): Promise<string | null> {
  const rep = await pickRecord(context, "representative");
  return rep && context.random.getBoolean(0.8) ? rep.id : null;
}

export const addContactNote = defineRecordMutation(
  2,
  "customer",
  ({ id: customerId }, context) => ({
    type: "contact_note.create",
    payload: { id: context.ledger.createId(), customerId, text: createText(context, "Called") },
  }),
);

export const readNotification = defineRecordMutation(1, "notification", ({ id }) => ({
  type: "notification.read",
  payload: { ids: [id] },
}));

export const PEOPLE_ACTIONS: Record<string, Action> = {
  addContactNote,
  createCustomer: defineAction(4, async (context) =>
    createCustomer(context.ledger, {
      name: createText(context, "سامي"),
      phone: context.random.pickItem([null, ...context.sharedPhones]),
      repId: await pickRepId(context),
    }),
  ),
  editCustomer: defineCustomerChange(8, async (context) => ({
    [context.random.pickItem(["notes", "notes", "nationalId", "name"])]: createText(
      context,
      "Text",
    ),
  })),
  changePhone: defineCustomerChange(2, async ({ random, sharedPhones, signedInCustomerId }, id) =>
    id === signedInCustomerId ? {} : { phone: random.pickItem([null, ...sharedPhones]) },
  ),
  toggleBlock: defineCustomerChange(4, async ({ random }) => ({ isBlocked: random.getBoolean() })),
  reassignCustomer: defineCustomerChange(5, async (context) => ({
    repId: await pickRepId(context),
  })),
  claimPhone: defineRecordAction(1, "customer", ({ id }, { ledger }) =>
    claimCustomerPhone(ledger, id),
  ),
  deleteCustomer: defineRecordAction(
    2,
    "customer",
    async ({ id }, { ledger, signedInCustomerId }) =>
      id === signedInCustomerId ? undefined : deleteCustomer(ledger, id),
  ),
  createRepresentative: defineAction(1, (context) =>
    createRepresentative(context.ledger, {
      name: createText(context, "Rep"),
      phone: createPhone(),
    }),
  ),
  renameRepresentative: defineRecordMutation(1, "representative", ({ id }, context) => ({
    type: "representative.update",
    payload: { id, name: createText(context, "Rep") },
  })),
  removeRepresentative: defineRecordMutation(1, "representative", ({ id }) => ({
    type: "representative.remove",
    payload: { id },
  })),
  updateShop: defineAction(2, (context) =>
    updateShop(context.ledger, { footer: createText(context, "Footer") }),
  ),
  reviewHeldMutation: defineRecordMutation(8, "held_mutation", ({ id }, { random }) => ({
    type: random.getBoolean(0.8) ? "held_mutation.apply" : "held_mutation.discard",
    payload: { id },
  })),
  publishNews: defineRecordMutation(2, "customer", ({ id: customerId }, context) => ({
    type: "news.create",
    payload: {
      id: context.ledger.createId(),
      title: createText(context, "Offer"),
      body: "This week only",
      ...(context.random.getBoolean()
        ? { audience: "all", customerIds: [] }
        : { audience: "selected", customerIds: [customerId] }),
    },
  })),
  addChatMessage: defineMutation(2, ({ ledger }) => ({
    type: "chat_message.create",
    payload: { id: ledger.createId(), thread: "assistant", role: "user", text: "Who is late?" },
  })),
  clearChat: defineMutation(1, () => ({
    type: "chat_thread.clear",
    payload: { thread: "assistant" },
  })),
};
