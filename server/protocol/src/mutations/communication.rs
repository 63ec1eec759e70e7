//! Payloads for notes, news, notifications and chat history.

use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use serde_with::skip_serializing_none;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::chat::{ChatRole, ChatThread};
use crate::records::NewsAudience;
use crate::values::{LongText, ShortText};

#[skip_serializing_none]
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewContactNote {
    pub id: Uuid,
    pub customer_id: Uuid,
    pub text: LongText,
    pub promise_date: Option<NaiveDate>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewNews {
    pub id: Uuid,
    pub title: ShortText,
    pub body: LongText,
    pub audience: NewsAudience,
    /// Empty for the audience `all`.
    pub customer_ids: Vec<Uuid>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NotificationRead {
    pub ids: Vec<Uuid>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewChatMessage {
    pub id: Uuid,
    pub thread: ChatThread,
    pub role: ChatRole,
    pub text: LongText,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChatThreadClear {
    pub thread: ChatThread,
}
