//! What customers owe and pay. Paid amounts and statuses are derived from receipts on each side.

use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use serde_with::skip_serializing_none;
use utoipa::ToSchema;
use uuid::Uuid;

use super::Void;
use crate::errors::Rejection;
use crate::values::{
    Amount, Currency, DocumentNumber, LongText, PaymentMethod, Percent, Phone, ShortText,
};

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Installment {
    pub amount: Amount,
    pub due_date: NaiveDate,
}

/// The schedule that a reschedule replaced. Its index in the history is its schedule version.
#[skip_serializing_none]
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReplacedSchedule {
    pub installments: Vec<Installment>,
    pub replaced_at: DateTime<Utc>,
    pub reason: Option<ShortText>,
    pub device_code: Option<String>,
}

#[skip_serializing_none]
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Cancellation {
    pub date: NaiveDate,
    pub refund: Amount,
    pub refund_method: PaymentMethod,
    pub cancelled_at: DateTime<Utc>,
    pub reason: Option<ShortText>,
    pub device_code: Option<String>,
}

#[skip_serializing_none]
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Invoice {
    pub id: Uuid,
    pub number: DocumentNumber,
    pub customer_id: Uuid,
    pub item: ShortText,
    pub currency: Currency,
    pub price: Amount,
    pub down_payment: Amount,
    pub down_payment_method: PaymentMethod,
    pub down_payment_receipt_number: Option<DocumentNumber>,
    pub interest_percent: Percent,
    pub total_amount: Amount,
    pub sale_date: NaiveDate,
    /// The whole current schedule; the amounts sum to `total_amount`.
    pub installments: Vec<Installment>,
    /// Oldest first. Its length is the current schedule version.
    pub schedule_history: Vec<ReplacedSchedule>,
    /// Sold before the shop used the app: in balances and invested capital, not in sales, cash or
    /// profit.
    pub is_existing_contract: bool,
    pub contract_number: Option<ShortText>,
    pub cancellation: Option<Cancellation>,
    pub cost: Option<Amount>,
    /// The supplier purchase that `cost` is taken from.
    pub purchase_id: Option<Uuid>,
    pub notes: Option<LongText>,
    pub import_id: Option<Uuid>,
    pub import_key: Option<Uuid>,
    pub created_at: DateTime<Utc>,
}

/// A free debt, owed to the shop by a customer or by the person in `party_name`.
#[skip_serializing_none]
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Debt {
    pub id: Uuid,
    pub customer_id: Option<Uuid>,
    pub party_name: Option<ShortText>,
    pub party_phone: Option<Phone>,
    pub currency: Currency,
    pub amount: Amount,
    pub date: NaiveDate,
    pub due_date: Option<NaiveDate>,
    pub note: Option<LongText>,
    pub void: Option<Void>,
    pub created_at: DateTime<Utc>,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum PaymentKind {
    Payment,
    OpeningBalance,
    Discount,
    WriteOff,
    /// How a write-off reaches the customer. It is never stored or accepted as input.
    Closure,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum PaymentTargetType {
    Invoice,
    Debt,
}

/// One line of a receipt.
#[skip_serializing_none]
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Payment {
    pub target_type: PaymentTargetType,
    pub target_id: Uuid,
    pub amount: Amount,
    /// The target's remaining balance as the recording device saw and printed it.
    pub balance_after: Amount,
    /// The invoice's schedule version at that time, so that a reprint names the same installments.
    /// 0 for a debt.
    pub schedule_version: i32,
    /// The zero-based installment that the collector chose. Allocation ignores it.
    pub installment_index: Option<i32>,
}

#[skip_serializing_none]
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Receipt {
    pub id: Uuid,
    pub number: DocumentNumber,
    /// The customer of every line's target; absent for the debt of another person.
    pub customer_id: Option<Uuid>,
    pub kind: PaymentKind,
    pub currency: Currency,
    pub method: PaymentMethod,
    pub date: NaiveDate,
    /// The collector; absent means the merchant.
    pub rep_id: Option<Uuid>,
    /// Who recorded it; absent means the merchant.
    pub author_rep_id: Option<Uuid>,
    pub payments: Vec<Payment>,
    pub note: Option<ShortText>,
    pub void: Option<Void>,
    pub created_at: DateTime<Utc>,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum RejectedPaymentSource {
    Receipt,
    DownPayment,
}

/// How a rejected payment ended. After a retry, the retried record replaces it and the amounts are
/// zero. Otherwise the receipts, `returned_amount` and `duplicate_amount` sum to its amount.
#[skip_serializing_none]
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Resolution {
    pub is_retried: bool,
    pub date: NaiveDate,
    pub receipt_ids: Vec<Uuid>,
    pub returned_amount: Amount,
    pub return_method: PaymentMethod,
    /// Who returned the money; absent means the merchant.
    pub returned_by_rep_id: Option<Uuid>,
    pub duplicate_amount: Amount,
    pub resolved_at: DateTime<Utc>,
}

/// Money that the server rejected but someone may hold. Its id is that of the rejected receipt or
/// invoice. Until it is resolved, `amount` counts on `date` in its collector's cash. After that only
/// `returned_amount` does, since the receipts that replace the rest have its date and collector.
#[skip_serializing_none]
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RejectedPayment {
    pub id: Uuid,
    pub source: RejectedPaymentSource,
    pub number: DocumentNumber,
    pub customer_id: Option<Uuid>,
    pub currency: Currency,
    pub amount: Amount,
    pub method: PaymentMethod,
    pub date: NaiveDate,
    pub rep_id: Option<Uuid>,
    pub author_rep_id: Option<Uuid>,
    /// Empty for a down payment.
    pub payments: Vec<Payment>,
    pub rejection: Rejection,
    pub resolution: Option<Resolution>,
    pub created_at: DateTime<Utc>,
}

#[skip_serializing_none]
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Clearance {
    pub id: Uuid,
    pub invoice_id: Uuid,
    /// 1, 2, 3 per shop. Absent only on a device, until the server has accepted the clearance.
    pub number: Option<i32>,
    pub date: NaiveDate,
    pub revoked_at: Option<DateTime<Utc>>,
    pub created_at: DateTime<Utc>,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum DeletionTargetType {
    Customer,
    Invoice,
}

/// The trace that a deleted record leaves in the merchant's activity list.
#[skip_serializing_none]
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Deletion {
    pub id: Uuid,
    pub target_type: DeletionTargetType,
    /// The customer's name or the invoice's item.
    pub label: ShortText,
    pub number: Option<DocumentNumber>,
    pub currency: Option<Currency>,
    pub amount: Option<Amount>,
    pub device_code: String,
    pub created_at: DateTime<Utc>,
}
