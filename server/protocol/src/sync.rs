//! `GET /sync`, `POST /sync`, `POST /sync/held`, `POST /payments` and the `GET /live` WebSocket.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use serde_json::value::RawValue;
use serde_with::skip_serializing_none;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::errors::Rejection;
use crate::mutations::Mutation;
use crate::records::{RecordType, ScopedRecord};

pub const MAX_PUSH_MUTATION_COUNT: usize = 500;
pub const MAX_PUSH_BYTE_COUNT: usize = 4 * 1024 * 1024;

#[skip_serializing_none]
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MutationEnvelope {
    pub id: Uuid,
    /// The device's clock, corrected by the last known server offset.
    pub timestamp: DateTime<Utc>,
    /// Set when the device sends an accepted mutation again after a restore of the server. It is
    /// not part of the payload that the id is bound to.
    pub is_resend: Option<bool>,
    /// With `is_resend`, for a mutation that was rejected before the restore. The server records
    /// this rejection and its rejected payment again, and does not apply the mutation.
    pub original_rejection: Option<Rejection>,
    /// The `proof` of the earlier result. A representative's `is_resend` is ignored without it.
    pub proof: Option<String>,
    /// Set for a mutation that was still queued when the device learned of a restore. It is judged
    /// like a new one, except that it waits for a target that has not come back yet.
    pub is_deferrable: Option<bool>,
    #[serde(flatten)]
    pub mutation: Mutation,
}

#[derive(Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PushRequest {
    pub device_code: String,
    /// The device's pull cursor, so that nothing is judged against a ledger that a restore set back.
    pub cursor: Option<String>,
    /// Parsed one by one, so that a malformed mutation is rejected alone.
    #[schema(value_type = Vec<MutationEnvelope>)]
    pub mutations: Vec<Box<RawValue>>,
}

#[derive(Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PaymentRequest {
    pub device_code: String,
    pub cursor: Option<String>,
    /// A `receipt.create` mutation.
    #[schema(value_type = MutationEnvelope)]
    pub mutation: Box<RawValue>,
}

/// A representative's result has a `proof`, which the device keeps for a resend.
#[skip_serializing_none]
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(tag = "status", rename_all = "snake_case")]
pub enum MutationResult {
    /// A pull that reaches `version` includes the mutation's effect.
    Accepted { version: i64, proof: Option<String> },
    Rejected {
        rejection: Rejection,
        proof: Option<String>,
    },
    /// A resend that the ledger does not admit yet. The result is not stored, and the device sends
    /// the mutation again on later syncs.
    Deferred { rejection: Rejection },
}

impl MutationResult {
    pub fn accepted(version: i64) -> Self {
        Self::Accepted {
            version,
            proof: None,
        }
    }

    pub fn rejected(rejection: Rejection) -> Self {
        Self::Rejected {
            rejection,
            proof: None,
        }
    }
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PushResponse {
    /// One per mutation, in the request's order.
    pub results: Vec<MutationResult>,
    pub server_time: DateTime<Utc>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Tombstone {
    pub r#type: RecordType,
    pub id: Uuid,
}

#[skip_serializing_none]
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PullResponse {
    pub records: Vec<ScopedRecord>,
    pub tombstones: Vec<Tombstone>,
    pub cursor: String,
    /// The shop version that this page reaches.
    pub version: i64,
    /// The shop's current version. With `version` it gives the progress of a download.
    pub latest_version: i64,
    pub has_more: bool,
    /// The account's scope changed: this is the first page of a download that replaces the local copy.
    pub is_reset: bool,
    pub server_time: DateTime<Utc>,
    /// The current offset of the shop's time zone, since old phones have outdated zone data.
    pub utc_offset_minutes: i32,
    /// A renewed bearer token.
    pub token: Option<String>,
}

/// The client's first WebSocket message. A browser cannot set headers, and a URL gets logged.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LiveAuthentication {
    pub token: String,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum LiveEvent {
    Ready,
    Changed,
}
