//! Parses one mutation of a request.

use chrono::{DateTime, Utc};
use serde::Deserialize;
use serde::de::DeserializeOwned;
use serde_json::value::RawValue;
use uuid::Uuid;
use wafi_protocol::errors::Rejection;
use wafi_protocol::sync::MutationEnvelope;

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Header {
    id: Uuid,
    timestamp: DateTime<Utc>,
    is_resend: Option<bool>,
    original_rejection: Option<Rejection>,
    proof: Option<String>,
    is_deferrable: Option<bool>,
}

/// The two halves are parsed apart, because `serde(flatten)` loses the path of a bad field.
pub fn parse_envelope(json: &RawValue) -> Result<MutationEnvelope, Rejection> {
    let header: Header = parse_json(json)?;
    Ok(MutationEnvelope {
        id: header.id,
        timestamp: header.timestamp,
        is_resend: header.is_resend,
        // It is stored unencrypted, so the device's free text is left out.
        original_rejection: header.original_rejection.map(|rejection| Rejection {
            field: None,
            detail: None,
            ..rejection
        }),
        proof: header.proof,
        is_deferrable: header.is_deferrable,
        mutation: parse_json(json)?,
    })
}

fn parse_json<T: DeserializeOwned>(json: &RawValue) -> Result<T, Rejection> {
    serde_path_to_error::deserialize(&mut serde_json::Deserializer::from_str(json.get())).map_err(
        |error| {
            let path = error.path().to_string();
            let message = error.inner().to_string();
            // serde quotes the offending value before ", expected".
            let detail = message
                .rfind(", expected ")
                .map_or(message.as_str(), |index| &message[index + 2..]);
            Rejection::invalid_payload(path.strip_prefix("payload.").unwrap_or(&path), detail)
        },
    )
}
