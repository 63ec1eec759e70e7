//! Sign-in, shops, sessions, identities, devices and push tokens.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use serde_with::skip_serializing_none;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::values::{Currency, Language, LongText, ShortText};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum Role {
    Merchant,
    Rep,
    Customer,
}

/// `POST /auth/code`
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CodeRequest {
    /// An E.164 phone or an e-mail address.
    pub destination: String,
    pub language: Language,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CodeResponse {
    pub resend_after_seconds: i64,
}

/// `POST /auth/verify`
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct VerifyRequest {
    pub destination: String,
    pub code: String,
    pub device_name: ShortText,
}

#[skip_serializing_none]
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AccountSummary {
    pub id: Uuid,
    pub role: Role,
    pub shop_id: Uuid,
    pub shop_name: String,
    /// The name of the owner, representative or customer.
    pub display_name: String,
    /// The account's own record, for those roles.
    pub rep_id: Option<Uuid>,
    pub customer_id: Option<Uuid>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Session {
    pub token: String,
    pub role: Role,
    pub account: AccountSummary,
}

#[skip_serializing_none]
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct VerifyResponse {
    /// Present, with `role`, when the identity has exactly one account.
    pub token: Option<String>,
    pub role: Option<Role>,
    pub accounts: Vec<AccountSummary>,
    /// Valid for 10 minutes, to select an account or open a shop.
    pub selection_token: String,
}

/// `POST /auth/select`
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SelectAccountRequest {
    pub selection_token: String,
    pub account_id: Uuid,
    pub device_name: ShortText,
}

/// `POST /shops`
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OpenShopRequest {
    pub selection_token: String,
    /// Made by the client, so that a repeated request opens one shop.
    pub id: Uuid,
    pub name: ShortText,
    pub owner_name: ShortText,
    pub default_currency: Currency,
    pub device_name: ShortText,
}

/// `POST /devices` issues the next code (A to Z, AA, AB) for a new local database.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DeviceRegistration {
    pub device_code: String,
}

/// `GET /sessions` lists the shop's staff sessions; `DELETE /sessions/<id>` revokes one.
#[skip_serializing_none]
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DeviceSession {
    pub id: Uuid,
    pub role: Role,
    pub rep_id: Option<Uuid>,
    pub device_name: String,
    pub device_code: Option<String>,
    pub is_current: bool,
    pub last_sync_at: Option<DateTime<Utc>>,
    pub created_at: DateTime<Utc>,
}

/// `GET /account/identities`
#[skip_serializing_none]
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Identities {
    pub phone: Option<String>,
    pub email: Option<String>,
}

/// `POST /account/identities` adds or replaces the merchant's phone or e-mail address.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LinkIdentityRequest {
    pub destination: String,
    /// Requested through `POST /auth/code`.
    pub code: String,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum PushPlatform {
    Android,
    Ios,
}

/// `PUT /push-token`
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PushTokenRequest {
    pub token: LongText,
    pub platform: PushPlatform,
    pub language: Language,
}
