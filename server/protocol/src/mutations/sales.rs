//! Payloads that change what customers owe.

use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use serde_with::rust::double_option;
use serde_with::skip_serializing_none;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::records::{Installment, Payment, PaymentKind};
use crate::values::{
    Amount, Currency, DocumentNumber, LongText, PaymentMethod, Percent, Phone, ShortText,
};

/// What was paid on an existing contract. It becomes an `opening_balance` receipt on the sale date.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OpeningBalance {
    pub receipt_id: Uuid,
    pub number: DocumentNumber,
    pub amount: Amount,
}

#[skip_serializing_none]
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewInvoice {
    pub id: Uuid,
    pub number: DocumentNumber,
    pub customer_id: Uuid,
    pub item: ShortText,
    pub currency: Currency,
    pub price: Amount,
    pub down_payment: Amount,
    pub down_payment_method: PaymentMethod,
    /// Required for a down payment on a new sale. It shares the sequence of receipt numbers.
    pub down_payment_receipt_number: Option<DocumentNumber>,
    pub interest_percent: Percent,
    pub total_amount: Amount,
    pub sale_date: NaiveDate,
    pub installments: Vec<Installment>,
    /// An existing contract is also accepted for a blocked customer.
    pub is_existing_contract: bool,
    pub opening_balance: Option<OpeningBalance>,
    pub contract_number: Option<ShortText>,
    pub cost: Option<Amount>,
    pub purchase_id: Option<Uuid>,
    pub notes: Option<LongText>,
    pub import_id: Option<Uuid>,
    /// Unique in the shop.
    pub import_key: Option<Uuid>,
}

/// `cost` and `purchase_id` count as one field.
#[skip_serializing_none]
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InvoiceUpdate {
    pub id: Uuid,
    pub item: Option<ShortText>,
    #[serde(default, with = "double_option")]
    pub notes: Option<Option<LongText>>,
    #[serde(default, with = "double_option")]
    pub cost: Option<Option<Amount>>,
    #[serde(default, with = "double_option")]
    pub purchase_id: Option<Option<Uuid>>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InvoiceReschedule {
    pub id: Uuid,
    /// The whole new schedule: the paid part, with a partly paid installment cut to what was paid,
    /// then the new rows. At most 240 rows, of which at most 120 are unpaid.
    pub installments: Vec<Installment>,
    pub reason: ShortText,
    pub paid_total: Amount,
    pub schedule_version: i32,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InvoiceCancel {
    pub id: Uuid,
    pub date: NaiveDate,
    pub reason: ShortText,
    pub refund: Amount,
    pub refund_method: PaymentMethod,
    pub paid_total: Amount,
    pub schedule_version: i32,
}

/// Has either `customer_id` or `party_name`.
#[skip_serializing_none]
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewDebt {
    pub id: Uuid,
    pub customer_id: Option<Uuid>,
    pub party_name: Option<ShortText>,
    pub party_phone: Option<Phone>,
    pub currency: Currency,
    pub amount: Amount,
    pub date: NaiveDate,
    pub due_date: Option<NaiveDate>,
    pub note: Option<LongText>,
}

#[skip_serializing_none]
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DebtUpdate {
    pub id: Uuid,
    #[serde(default, with = "double_option")]
    pub due_date: Option<Option<NaiveDate>>,
    #[serde(default, with = "double_option")]
    pub note: Option<Option<LongText>>,
}

#[skip_serializing_none]
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewReceipt {
    pub id: Uuid,
    pub number: DocumentNumber,
    pub customer_id: Option<Uuid>,
    pub kind: PaymentKind,
    pub currency: Currency,
    pub method: PaymentMethod,
    pub date: NaiveDate,
    pub rep_id: Option<Uuid>,
    /// From 1 to 100 lines, each with another target.
    pub payments: Vec<Payment>,
    pub note: Option<ShortText>,
}

/// The receipts, `returned_amount` and `duplicate_amount` sum to the rejected amount. Each receipt
/// has a new id and the rejected payment's currency, date, method and collector.
#[skip_serializing_none]
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RejectedPaymentResolve {
    pub id: Uuid,
    pub date: NaiveDate,
    pub receipts: Vec<NewReceipt>,
    pub returned_amount: Amount,
    pub return_method: PaymentMethod,
    pub returned_by_rep_id: Option<Uuid>,
    pub duplicate_amount: Amount,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewClearance {
    pub id: Uuid,
    pub invoice_id: Uuid,
    pub date: NaiveDate,
}
