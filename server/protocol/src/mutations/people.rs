//! Payloads that change the shop and the people that it deals with.

use serde::{Deserialize, Serialize};
use serde_with::rust::double_option;
use serde_with::skip_serializing_none;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::records::PartyKind;
use crate::values::{Amount, Currency, Logo, LongText, Percent, Phone, ShortText};

#[skip_serializing_none]
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ShopUpdate {
    pub name: Option<ShortText>,
    pub owner_name: Option<ShortText>,
    #[serde(default, with = "double_option")]
    pub phone: Option<Option<Phone>>,
    #[serde(default, with = "double_option")]
    pub address: Option<Option<ShortText>>,
    #[serde(default, with = "double_option")]
    pub footer: Option<Option<ShortText>>,
    #[serde(default, with = "double_option")]
    pub logo: Option<Option<Logo>>,
    pub default_currency: Option<Currency>,
    pub time_zone: Option<String>,
    pub reminder_days: Option<i32>,
    #[serde(default, with = "double_option")]
    pub reminder_template: Option<Option<LongText>>,
    #[serde(default, with = "double_option")]
    pub invoice_limit_jod: Option<Option<Amount>>,
    #[serde(default, with = "double_option")]
    pub invoice_limit_usd: Option<Option<Amount>>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewRepresentative {
    pub id: Uuid,
    pub name: ShortText,
    pub phone: Phone,
}

#[skip_serializing_none]
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RepresentativeUpdate {
    pub id: Uuid,
    pub name: Option<ShortText>,
    pub phone: Option<Phone>,
}

#[skip_serializing_none]
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewCustomer {
    pub id: Uuid,
    pub name: ShortText,
    pub phone: Option<Phone>,
    pub notes: Option<LongText>,
    pub address: Option<ShortText>,
    pub national_id: Option<ShortText>,
    pub guarantor_name: Option<ShortText>,
    pub guarantor_phone: Option<Phone>,
    pub rep_id: Option<Uuid>,
}

#[skip_serializing_none]
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CustomerUpdate {
    pub id: Uuid,
    pub name: Option<ShortText>,
    #[serde(default, with = "double_option")]
    pub phone: Option<Option<Phone>>,
    #[serde(default, with = "double_option")]
    pub notes: Option<Option<LongText>>,
    #[serde(default, with = "double_option")]
    pub address: Option<Option<ShortText>>,
    #[serde(default, with = "double_option")]
    pub national_id: Option<Option<ShortText>>,
    #[serde(default, with = "double_option")]
    pub guarantor_name: Option<Option<ShortText>>,
    #[serde(default, with = "double_option")]
    pub guarantor_phone: Option<Option<Phone>>,
    pub is_blocked: Option<bool>,
    #[serde(default, with = "double_option")]
    pub rep_id: Option<Option<Uuid>>,
}

#[skip_serializing_none]
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewParty {
    pub id: Uuid,
    pub kind: PartyKind,
    pub name: ShortText,
    pub phone: Option<Phone>,
    pub notes: Option<LongText>,
    pub share_percent: Option<Percent>,
}

#[skip_serializing_none]
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PartyUpdate {
    pub id: Uuid,
    pub name: Option<ShortText>,
    #[serde(default, with = "double_option")]
    pub phone: Option<Option<Phone>>,
    #[serde(default, with = "double_option")]
    pub notes: Option<Option<LongText>>,
    pub share_percent: Option<Percent>,
}
