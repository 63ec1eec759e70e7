//! Notes, news, notifications and chat history.

use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use serde_with::skip_serializing_none;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::chat::{ChatRole, ChatThread};
use crate::values::{Amount, Currency, LongText, ShortText};

#[skip_serializing_none]
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ContactNote {
    pub id: Uuid,
    pub customer_id: Uuid,
    pub text: LongText,
    pub promise_date: Option<NaiveDate>,
    pub author_rep_id: Option<Uuid>,
    pub created_at: DateTime<Utc>,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum NewsAudience {
    All,
    Selected,
}

#[skip_serializing_none]
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct News {
    pub id: Uuid,
    pub title: ShortText,
    pub body: LongText,
    pub audience: Option<NewsAudience>,
    pub customer_ids: Option<Vec<Uuid>>,
    pub created_at: DateTime<Utc>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PaymentNotice {
    pub receipt_id: Uuid,
    pub currency: Currency,
    pub amount: Amount,
    /// What remains on the receipt's targets.
    pub remaining_amount: Amount,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ClearanceNotice {
    pub invoice_id: Uuid,
    pub number: i32,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReminderItem {
    pub target_type: super::PaymentTargetType,
    pub target_id: Uuid,
    pub currency: Currency,
    pub amount: Amount,
    pub due_date: NaiveDate,
    pub is_overdue: bool,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReminderNotice {
    pub items: Vec<ReminderItem>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewsNotice {
    pub news_id: Uuid,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RejectedPaymentNotice {
    pub rejected_payment_id: Uuid,
    pub currency: Currency,
    pub amount: Amount,
}

/// Holds ids and figures only; the app renders the text in its own language.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(tag = "type", content = "parameters", rename_all = "snake_case")]
pub enum NotificationContent {
    PaymentRecorded(PaymentNotice),
    DiscountRecorded(PaymentNotice),
    PaymentVoided(PaymentNotice),
    ClearanceIssued(ClearanceNotice),
    Reminder(ReminderNotice),
    NewsPublished(NewsNotice),
    PaymentRejected(RejectedPaymentNotice),
}

/// Only its recipient reads it: the merchant never receives the customers' notifications.
#[skip_serializing_none]
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Notification {
    pub id: Uuid,
    pub content: NotificationContent,
    pub read_at: Option<DateTime<Utc>>,
    pub created_at: DateTime<Utc>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChatMessage {
    pub id: Uuid,
    pub thread: ChatThread,
    pub role: ChatRole,
    pub text: LongText,
    pub created_at: DateTime<Utc>,
}
