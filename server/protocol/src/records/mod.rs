//! Synced records, with one response type per role. A field that a role must not see is optional
//! in the merchant's type, so every role's record is structurally a merchant's record in the app.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use serde_with::skip_serializing_none;
use utoipa::ToSchema;

use crate::values::ShortText;

mod books;
mod communication;
mod people;
mod sales;
mod views;

pub use books::*;
pub use communication::*;
pub use people::*;
pub use sales::*;
pub use views::*;

#[derive(
    Clone,
    Copy,
    Debug,
    PartialEq,
    Eq,
    PartialOrd,
    Ord,
    Hash,
    Serialize,
    Deserialize,
    ToSchema,
    sqlx::Type,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum RecordType {
    Shop,
    Representative,
    Customer,
    Invoice,
    Debt,
    Receipt,
    RejectedPayment,
    HeldMutation,
    Clearance,
    Party,
    TrustReceipt,
    LedgerEntry,
    Attachment,
    ContactNote,
    News,
    Notification,
    ChatMessage,
    Deletion,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(tag = "type", content = "data", rename_all = "snake_case")]
pub enum MerchantRecord {
    Shop(Shop),
    Representative(Representative),
    Customer(Customer),
    Invoice(Box<Invoice>),
    Debt(Debt),
    Receipt(Receipt),
    RejectedPayment(RejectedPayment),
    HeldMutation(HeldMutation),
    Clearance(Clearance),
    Party(Party),
    TrustReceipt(TrustReceipt),
    LedgerEntry(LedgerEntry),
    Attachment(Attachment),
    ContactNote(ContactNote),
    News(News),
    Notification(Notification),
    ChatMessage(ChatMessage),
    Deletion(Deletion),
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(tag = "type", content = "data", rename_all = "snake_case")]
pub enum RepRecord {
    Shop(ShopForRep),
    Representative(Representative),
    Customer(CustomerForRep),
    Invoice(SharedInvoice),
    Debt(SharedDebt),
    Receipt(ReceiptForRep),
    RejectedPayment(RejectedPayment),
    LedgerEntry(HandoverForRep),
    Attachment(Attachment),
    ContactNote(ContactNote),
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(tag = "type", content = "data", rename_all = "snake_case")]
pub enum CustomerRecord {
    Shop(ShopForCustomer),
    Customer(CustomerForSelf),
    Invoice(SharedInvoice),
    Debt(SharedDebt),
    Receipt(ReceiptForCustomer),
    Clearance(Clearance),
    News(NewsForCustomer),
    Notification(Notification),
}

#[derive(Clone, Debug, PartialEq, Serialize, ToSchema)]
#[serde(untagged)]
pub enum ScopedRecord {
    Merchant(MerchantRecord),
    Rep(RepRecord),
    Customer(CustomerRecord),
}

/// Marks an immutable record as void. It stays in the history and leaves every total.
#[skip_serializing_none]
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Void {
    pub voided_at: DateTime<Utc>,
    /// The merchant's alone, as is `device_code`.
    pub reason: Option<ShortText>,
    pub device_code: Option<String>,
}
