import type { Ledger } from "../ledger";
import { type FailedItem, listFailedItems } from "../outbox/outbox-items";
import { type HeldMutationReview, listHeldMutations } from "./held-mutations";
import { listPaymentReviews, type PaymentReview } from "./rejected-payments";

export * from "./corrections";
export * from "./held-mutations";
export * from "./rejected-payments";

/** Everything that sync has left for a person to decide. */
export interface SyncReview {
  /** `failedItem` is present on the device that recorded the payment, which can also retry it. */
  payments: { review: PaymentReview; failedItem?: FailedItem }[];
  /** This device's other rejected writes. */
  failedItems: FailedItem[];
  heldMutations: HeldMutationReview[];
  itemCount: number;
}

export async function getSyncReview(ledger: Ledger): Promise<SyncReview> {
  const allFailedItems = await listFailedItems(ledger);
  const payments = (await listPaymentReviews(ledger)).map((review) => ({
    review,
    failedItem: allFailedItems.find(
      ({ mutation }) =>
        mutation.type === "receipt.create" && mutation.payload.id === review.payment.id,
    ),
  }));
  const failedItems = allFailedItems.filter(
    (item) => !payments.some(({ failedItem }) => failedItem === item),
  );
  const heldMutations = await listHeldMutations(ledger);
  const itemCount = payments.length + failedItems.length + heldMutations.length;
  return { payments, failedItems, heldMutations, itemCount };
}
