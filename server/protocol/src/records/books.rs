//! The shop's other books.

use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use serde_with::skip_serializing_none;
use utoipa::ToSchema;
use uuid::Uuid;

use super::Void;
use crate::values::{Amount, Currency, DocumentNumber, PaymentMethod, Phone, ShortText};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum LedgerEntryKind {
    CapitalDeposit,
    CapitalWithdrawal,
    SupplierPurchase,
    SupplierPayment,
    ShareholderContribution,
    ShareholderWithdrawal,
    ProfitDistribution,
    Expense,
    Income,
    CashAdjustmentIn,
    CashAdjustmentOut,
    Handover,
}

/// An immutable entry with a positive amount; `kind` gives its direction.
#[skip_serializing_none]
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LedgerEntry {
    pub id: Uuid,
    pub kind: LedgerEntryKind,
    pub currency: Currency,
    pub amount: Amount,
    pub method: PaymentMethod,
    pub date: NaiveDate,
    /// Counts in its own balance and moves no money.
    pub is_opening_balance: bool,
    /// The supplier or shareholder, for their kinds.
    pub party_id: Option<Uuid>,
    /// The representative, for a handover.
    pub rep_id: Option<Uuid>,
    pub note: Option<ShortText>,
    /// The period that a profit distribution covers.
    pub period_start: Option<NaiveDate>,
    pub period_end: Option<NaiveDate>,
    pub void: Option<Void>,
    pub created_at: DateTime<Utc>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TrustReturn {
    pub date: NaiveDate,
    pub method: PaymentMethod,
}

/// Money held for a depositor; never capital or profit.
#[skip_serializing_none]
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TrustReceipt {
    pub id: Uuid,
    pub number: DocumentNumber,
    pub depositor: ShortText,
    pub phone: Option<Phone>,
    pub purpose: ShortText,
    pub currency: Currency,
    pub amount: Amount,
    pub method: PaymentMethod,
    pub date: NaiveDate,
    pub is_opening_balance: bool,
    pub returned: Option<TrustReturn>,
    pub void: Option<Void>,
    pub created_at: DateTime<Utc>,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum AttachmentOwnerType {
    Receipt,
    Debt,
    /// An ID photo, which only the merchant reads.
    Customer,
}

/// A file's metadata. The bytes follow through `PUT /attachments/{id}`.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Attachment {
    pub id: Uuid,
    pub owner_type: AttachmentOwnerType,
    pub owner_id: Uuid,
    pub file_name: ShortText,
    pub content_type: ShortText,
    pub byte_count: i32,
    pub is_uploaded: bool,
    pub created_at: DateTime<Utc>,
}

/// A mutation from the outbox of a revoked session, kept until the merchant applies or discards it.
/// Its id is the mutation's.
#[skip_serializing_none]
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct HeldMutation {
    pub id: Uuid,
    pub device_code: String,
    pub author_rep_id: Option<Uuid>,
    #[schema(no_recursion)]
    pub mutation: Box<crate::mutations::Mutation>,
    pub created_at: DateTime<Utc>,
}
