//! The parts of records that representatives and customers may read. Nested voids, cancellations
//! and replaced schedules reach them without `reason` and `device_code`.

use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use serde_with::skip_serializing_none;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    Cancellation, Installment, LedgerEntryKind, Payment, PaymentKind, ReplacedSchedule, Void,
};
use crate::values::{
    Amount, Currency, DocumentNumber, Logo, LongText, PaymentMethod, Percent, Phone, ShortText,
};

#[skip_serializing_none]
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ShopForRep {
    pub id: Uuid,
    pub name: ShortText,
    pub phone: Option<Phone>,
    pub address: Option<ShortText>,
    pub footer: Option<ShortText>,
    pub logo: Option<Logo>,
    pub default_currency: Currency,
    pub time_zone: String,
    pub reminder_days: i32,
    pub reminder_template: Option<LongText>,
}

#[skip_serializing_none]
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ShopForCustomer {
    pub id: Uuid,
    pub name: ShortText,
    pub phone: Option<Phone>,
    pub address: Option<ShortText>,
    pub footer: Option<ShortText>,
    pub logo: Option<Logo>,
    pub default_currency: Currency,
    pub time_zone: String,
    pub reminder_days: i32,
}

#[skip_serializing_none]
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CustomerForRep {
    pub id: Uuid,
    pub name: ShortText,
    pub phone: Option<Phone>,
    pub notes: Option<LongText>,
    pub address: Option<ShortText>,
    pub guarantor_name: Option<ShortText>,
    pub guarantor_phone: Option<Phone>,
    pub is_blocked: bool,
    pub rep_id: Option<Uuid>,
    pub is_phone_holder: bool,
    pub created_at: DateTime<Utc>,
}

#[skip_serializing_none]
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CustomerForSelf {
    pub id: Uuid,
    pub name: ShortText,
    pub phone: Option<Phone>,
    pub is_blocked: bool,
    pub is_phone_holder: bool,
    pub created_at: DateTime<Utc>,
}

#[skip_serializing_none]
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SharedInvoice {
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
    pub installments: Vec<Installment>,
    pub schedule_history: Vec<ReplacedSchedule>,
    pub is_existing_contract: bool,
    pub contract_number: Option<ShortText>,
    pub cancellation: Option<Cancellation>,
    pub created_at: DateTime<Utc>,
}

#[skip_serializing_none]
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SharedDebt {
    pub id: Uuid,
    pub customer_id: Option<Uuid>,
    pub currency: Currency,
    pub amount: Amount,
    pub date: NaiveDate,
    pub due_date: Option<NaiveDate>,
    pub void: Option<Void>,
    pub created_at: DateTime<Utc>,
}

#[skip_serializing_none]
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReceiptForRep {
    pub id: Uuid,
    pub number: DocumentNumber,
    pub customer_id: Option<Uuid>,
    pub kind: PaymentKind,
    pub currency: Currency,
    pub method: PaymentMethod,
    pub date: NaiveDate,
    pub rep_id: Option<Uuid>,
    pub author_rep_id: Option<Uuid>,
    pub payments: Vec<Payment>,
    pub void: Option<Void>,
    pub created_at: DateTime<Utc>,
}

#[skip_serializing_none]
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReceiptForCustomer {
    pub id: Uuid,
    pub number: DocumentNumber,
    pub customer_id: Option<Uuid>,
    pub kind: PaymentKind,
    pub currency: Currency,
    pub method: PaymentMethod,
    pub date: NaiveDate,
    pub payments: Vec<Payment>,
    pub void: Option<Void>,
    pub created_at: DateTime<Utc>,
}

#[skip_serializing_none]
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct HandoverForRep {
    pub id: Uuid,
    pub kind: LedgerEntryKind,
    pub currency: Currency,
    pub amount: Amount,
    pub method: PaymentMethod,
    pub date: NaiveDate,
    pub is_opening_balance: bool,
    pub rep_id: Option<Uuid>,
    pub void: Option<Void>,
    pub created_at: DateTime<Utc>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewsForCustomer {
    pub id: Uuid,
    pub title: ShortText,
    pub body: LongText,
    pub created_at: DateTime<Utc>,
}
