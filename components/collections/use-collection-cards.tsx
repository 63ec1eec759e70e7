import { useState, type ReactElement } from "react";

import { PaymentSheet } from "@/components/payments/payment-sheet";
import type { CollectionItem } from "@/lib/db/to-collect";

import { CollectionCard } from "./collection-card";
import { ContactNoteSheet } from "./contact-note-sheet";
import { useContactActions } from "./use-contact-actions";

interface CollectionCards {
  renderCard: (item: CollectionItem) => ReactElement;
  /** The sheet that a card has opened. It goes outside the list, whose rows are recycled. */
  sheet: ReactElement;
}

export function useCollectionCards(): CollectionCards {
  const contactActions = useContactActions();
  const [paymentItem, setPaymentItem] = useState<CollectionItem>();
  const [noteItem, setNoteItem] = useState<CollectionItem>();
  return {
    renderCard: (item) => (
      <CollectionCard
        item={item}
        contactActions={contactActions}
        onCollect={setPaymentItem}
        onAddNote={setNoteItem}
      />
    ),
    sheet: (
      <>
        {paymentItem && (
          <PaymentSheet
            target={paymentItem.target}
            amount={paymentItem.amount}
            onClose={() => setPaymentItem(undefined)}
          />
        )}
        {noteItem?.customerId !== undefined && (
          <ContactNoteSheet
            customerId={noteItem.customerId}
            customerName={noteItem.name}
            onClose={() => setNoteItem(undefined)}
          />
        )}
      </>
    ),
  };
}
