import type { Role } from "@/lib/api/generated";
import { discardFailedItem, retryFailedItem } from "@/lib/db/outbox/failed-items";
import { listFailedItems } from "@/lib/db/outbox/outbox-items";

import { type Action, type ActionContext, defineAction } from "./action";
import { attachFile, BOOKS_ACTIONS } from "./books-actions";
import { addContactNote, PEOPLE_ACTIONS, readNotification } from "./people-actions";
import { collectPayment, SALES_ACTIONS } from "./sales-actions";

const handleFailedItem = defineAction(8, async ({ ledger, random }) => {
  const item = random.pickItem(await listFailedItems(ledger));
  const handleItem = random.getBoolean(0.8) ? retryFailedItem : discardFailedItem;
  return item && handleItem(ledger, item.id);
});

const ACTIONS_BY_ROLE: Record<Role, Record<string, Action>> = {
  merchant: { ...SALES_ACTIONS, ...PEOPLE_ACTIONS, ...BOOKS_ACTIONS, handleFailedItem },
  rep: { collectPayment, addContactNote, attachFile, handleFailedItem },
  customer: { readNotification },
};

export async function runRandomAction(context: ActionContext): Promise<void> {
  const actions = ACTIONS_BY_ROLE[context.ledger.account.role];
  const weights = Object.entries(actions).map(([name, { weight }]) => [name, weight] as const);
  await actions[context.random.pickWeighted(Object.fromEntries(weights))]?.run(context);
}
