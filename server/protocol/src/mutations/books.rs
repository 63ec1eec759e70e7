//! Payloads that change the shop's other books.

use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use serde_with::skip_serializing_none;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::records::{AttachmentOwnerType, LedgerEntryKind};
use crate::values::{Amount, Currency, DocumentNumber, PaymentMethod, Phone, ShortText};

#[skip_serializing_none]
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewLedgerEntry {
    pub id: Uuid,
    pub kind: LedgerEntryKind,
    pub currency: Currency,
    pub amount: Amount,
    pub method: PaymentMethod,
    pub date: NaiveDate,
    pub is_opening_balance: bool,
    pub party_id: Option<Uuid>,
    pub rep_id: Option<Uuid>,
    pub note: Option<ShortText>,
    pub period_start: Option<NaiveDate>,
    pub period_end: Option<NaiveDate>,
}

/// From 1 to 100 entries, accepted or rejected together, as a profit distribution needs.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewLedgerEntries {
    pub entries: Vec<NewLedgerEntry>,
}

#[skip_serializing_none]
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewTrustReceipt {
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
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TrustReceiptReturn {
    pub id: Uuid,
    pub date: NaiveDate,
    pub method: PaymentMethod,
}

/// The owner of type `receipt` may also be a rejected payment, which has its receipt's id.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewAttachment {
    pub id: Uuid,
    pub owner_type: AttachmentOwnerType,
    pub owner_id: Uuid,
    pub file_name: ShortText,
    pub content_type: ShortText,
    pub byte_count: i32,
}
