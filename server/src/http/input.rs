//! Turns the failures of Actix's extractors into `ErrorResponse`s.

use actix_web::error::JsonPayloadError;
use actix_web::web::{JsonConfig, PathConfig, QueryConfig, ServiceConfig};
use wafi_protocol::sync::MAX_PUSH_BYTE_COUNT;

use crate::error::ApiError;

/// A parser's message can quote its input, which can be megabytes long.
const MAX_MESSAGE_LENGTH: usize = 300;

pub fn configure_extractors(config: &mut ServiceConfig) {
    let json_config = JsonConfig::default()
        .limit(MAX_PUSH_BYTE_COUNT)
        .error_handler(|error, _| match error {
            JsonPayloadError::Overflow { limit }
            | JsonPayloadError::OverflowKnownLength { limit, .. } => ApiError::PayloadTooLarge {
                max_byte_count: limit,
            }
            .into(),
            error => reject_input(error),
        });
    config
        .app_data(json_config)
        .app_data(QueryConfig::default().error_handler(|error, _| reject_input(error)))
        .app_data(PathConfig::default().error_handler(|error, _| reject_input(error)));
}

fn reject_input(error: impl ToString) -> actix_web::Error {
    ApiError::InvalidRequest(error.to_string().chars().take(MAX_MESSAGE_LENGTH).collect()).into()
}
