//! The writes that a device can queue. In an update, an absent field stays as it is and `null`
//! clears it; the last write per field wins. Every instant that a mutation sets (`createdAt`,
//! `voidedAt`, `readAt`) is the mutation's timestamp.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::values::ShortText;

mod books;
mod communication;
mod people;
mod sales;

pub use books::*;
pub use communication::*;
pub use people::*;
pub use sales::*;

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(tag = "type", content = "payload")]
pub enum Mutation {
    #[serde(rename = "shop.update")]
    ShopUpdate(ShopUpdate),
    #[serde(rename = "representative.create")]
    RepresentativeCreate(NewRepresentative),
    #[serde(rename = "representative.update")]
    RepresentativeUpdate(RepresentativeUpdate),
    /// Ends the representative's access and unassigns their customers.
    #[serde(rename = "representative.remove")]
    RepresentativeRemove(RecordId),
    /// Accepted without effect if the id exists, since an import derives ids from name and phone.
    #[serde(rename = "customer.create")]
    CustomerCreate(NewCustomer),
    #[serde(rename = "customer.update")]
    CustomerUpdate(CustomerUpdate),
    /// Makes this customer the holder of a phone that several share.
    #[serde(rename = "customer.claim_phone")]
    CustomerClaimPhone(RecordId),
    #[serde(rename = "customer.delete")]
    CustomerDelete(RecordId),
    #[serde(rename = "invoice.create")]
    InvoiceCreate(Box<NewInvoice>),
    #[serde(rename = "invoice.update")]
    InvoiceUpdate(InvoiceUpdate),
    #[serde(rename = "invoice.reschedule")]
    InvoiceReschedule(InvoiceReschedule),
    #[serde(rename = "invoice.cancel")]
    InvoiceCancel(InvoiceCancel),
    /// Also deletes the invoice's opening balance.
    #[serde(rename = "invoice.delete")]
    InvoiceDelete(RecordId),
    #[serde(rename = "debt.create")]
    DebtCreate(NewDebt),
    #[serde(rename = "debt.update")]
    DebtUpdate(DebtUpdate),
    /// Rejected while the debt has a payment that is not void.
    #[serde(rename = "debt.void")]
    DebtVoid(VoidRequest),
    #[serde(rename = "receipt.create")]
    ReceiptCreate(NewReceipt),
    /// Also revokes the clearances of the receipt's invoices.
    #[serde(rename = "receipt.void")]
    ReceiptVoid(VoidRequest),
    #[serde(rename = "rejected_payment.resolve")]
    RejectedPaymentResolve(RejectedPaymentResolve),
    /// Applies the held mutation as the merchant and deletes it.
    #[serde(rename = "held_mutation.apply")]
    HeldMutationApply(RecordId),
    #[serde(rename = "held_mutation.discard")]
    HeldMutationDiscard(RecordId),
    /// Accepted without effect if the invoice has a clearance that is not revoked.
    #[serde(rename = "clearance.create")]
    ClearanceCreate(NewClearance),
    #[serde(rename = "party.create")]
    PartyCreate(NewParty),
    #[serde(rename = "party.update")]
    PartyUpdate(PartyUpdate),
    /// Rejected once the party has an entry.
    #[serde(rename = "party.delete")]
    PartyDelete(RecordId),
    #[serde(rename = "ledger_entry.create")]
    LedgerEntryCreate(NewLedgerEntries),
    /// Rejected for a purchase that a sale takes its cost from.
    #[serde(rename = "ledger_entry.void")]
    LedgerEntryVoid(VoidRequest),
    #[serde(rename = "trust_receipt.create")]
    TrustReceiptCreate(NewTrustReceipt),
    #[serde(rename = "trust_receipt.return")]
    TrustReceiptReturn(TrustReceiptReturn),
    #[serde(rename = "trust_receipt.void")]
    TrustReceiptVoid(VoidRequest),
    #[serde(rename = "attachment.create")]
    AttachmentCreate(NewAttachment),
    #[serde(rename = "attachment.delete")]
    AttachmentDelete(RecordId),
    #[serde(rename = "contact_note.create")]
    ContactNoteCreate(NewContactNote),
    #[serde(rename = "news.create")]
    NewsCreate(NewNews),
    #[serde(rename = "notification.read")]
    NotificationRead(NotificationRead),
    #[serde(rename = "chat_message.create")]
    ChatMessageCreate(NewChatMessage),
    /// Deletes the thread's messages up to the mutation's timestamp.
    #[serde(rename = "chat_thread.clear")]
    ChatThreadClear(ChatThreadClear),
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RecordId {
    pub id: Uuid,
}

/// Voiding a void record is accepted without effect.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct VoidRequest {
    pub id: Uuid,
    pub reason: ShortText,
}
