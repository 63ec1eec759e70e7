//! Log output. No event holds a name, phone, address, code, token, query string or body.

use std::io::IsTerminal;
use std::time::Instant;

use actix_web::body::MessageBody;
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::middleware::Next;
use tracing_subscriber::EnvFilter;

use crate::error::ApiError;

const DEFAULT_FILTER: &str = "warn,wafi_server=info";

/// The filter in `RUST_LOG`, or else `default_filter`.
pub fn read_log_filter(default_filter: &str) -> EnvFilter {
    EnvFilter::try_from_default_env().unwrap_or_else(|_| default_filter.into())
}

/// Writes text to a terminal and JSON lines to anything else.
pub fn init_tracing() {
    let subscriber = tracing_subscriber::fmt().with_env_filter(read_log_filter(DEFAULT_FILTER));
    if std::io::stdout().is_terminal() {
        subscriber.init();
    } else {
        subscriber.json().flatten_event(true).init();
    }
}

/// Logs the route's pattern instead of the path, which is the caller's text.
pub async fn log_request(
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> Result<ServiceResponse<impl MessageBody>, actix_web::Error> {
    let started_at = Instant::now();
    let response = next.call(request).await?;
    let method = response.request().method().as_str();
    let route = response.request().match_pattern();
    let status = response.status().as_u16();
    let duration_ms = started_at.elapsed().as_millis() as u64;
    let cause = response
        .response()
        .error()
        .and_then(|error| error.as_error::<ApiError>())
        .and_then(ApiError::describe_cause);
    match cause {
        Some(cause) => tracing::error!(method, route, status, duration_ms, cause, "request failed"),
        None => tracing::info!(method, route, status, duration_ms, "request handled"),
    }
    Ok(response)
}
