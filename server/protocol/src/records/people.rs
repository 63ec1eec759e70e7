//! The shop and the people that it deals with.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use serde_with::skip_serializing_none;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::values::{Amount, Currency, Logo, LongText, Percent, Phone, ShortText};

/// The record id is the shop id.
#[skip_serializing_none]
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Shop {
    pub id: Uuid,
    pub name: ShortText,
    pub owner_name: Option<ShortText>,
    pub phone: Option<Phone>,
    pub address: Option<ShortText>,
    pub footer: Option<ShortText>,
    pub logo: Option<Logo>,
    pub default_currency: Currency,
    /// An IANA name such as `Asia/Amman`.
    pub time_zone: String,
    /// From 0 to 30.
    pub reminder_days: i32,
    /// The WhatsApp reminder text; absent means the app's default.
    pub reminder_template: Option<LongText>,
    pub invoice_limit_jod: Option<Amount>,
    pub invoice_limit_usd: Option<Amount>,
}

/// A representative reads only their own record.
#[skip_serializing_none]
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Representative {
    pub id: Uuid,
    pub name: ShortText,
    pub phone: Phone,
    pub signed_in_at: Option<DateTime<Utc>>,
    pub removed_at: Option<DateTime<Utc>>,
    pub created_at: DateTime<Utc>,
}

#[skip_serializing_none]
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Customer {
    pub id: Uuid,
    pub name: ShortText,
    pub phone: Option<Phone>,
    pub notes: Option<LongText>,
    pub address: Option<ShortText>,
    pub national_id: Option<ShortText>,
    pub guarantor_name: Option<ShortText>,
    pub guarantor_phone: Option<Phone>,
    pub is_blocked: bool,
    pub rep_id: Option<Uuid>,
    /// Whether `phone` signs in to this customer. Of the customers that share a phone, exactly one
    /// holds it: the earliest, until the merchant chooses another.
    pub is_phone_holder: bool,
    pub signed_in_at: Option<DateTime<Utc>>,
    pub created_at: DateTime<Utc>,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum PartyKind {
    Supplier,
    Shareholder,
}

/// A supplier or a shareholder. Its balance is the sum of its ledger entries.
#[skip_serializing_none]
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Party {
    pub id: Uuid,
    pub kind: PartyKind,
    pub name: ShortText,
    pub phone: Option<Phone>,
    pub notes: Option<LongText>,
    /// Shareholders only. A shop's shares total at most 100.
    pub share_percent: Option<Percent>,
    pub created_at: DateTime<Utc>,
}
