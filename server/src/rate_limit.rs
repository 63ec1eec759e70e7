//! Fixed-window rate limits, counted in PostgreSQL so that all instances share them.

use chrono::{DateTime, TimeDelta, Utc};

use crate::error::ApiError;
use crate::state::AppState;

/// The most requests per hour of each kind.
#[derive(Clone, Copy, Debug)]
pub struct RateLimits {
    pub codes_per_destination: i32,
    pub codes_per_address: i32,
    pub verifications_per_address: i32,
    pub shops_per_identity: i32,
    pub questions_per_shop: i32,
    pub exports_per_account: i32,
}

impl Default for RateLimits {
    fn default() -> Self {
        Self {
            codes_per_destination: 10,
            // Mobile carriers put many subscribers behind one address.
            codes_per_address: 60,
            verifications_per_address: 300,
            shops_per_identity: 10,
            questions_per_shop: 60,
            exports_per_account: 20,
        }
    }
}

const WINDOW_DURATION: TimeDelta = TimeDelta::hours(1);

/// Counts one request of `kind` by `subject`, and fails when that exceeds `max_request_count`.
pub async fn enforce_rate_limit(
    state: &AppState,
    kind: &str,
    subject: &str,
    max_request_count: i32,
) -> Result<(), ApiError> {
    let now = state.now();
    let window = sqlx::query!(
        "INSERT INTO rate_limit_windows AS w (key_hash, ends_at, request_count) VALUES ($1, $2, 1)
         ON CONFLICT (key_hash) DO UPDATE SET
             request_count = CASE WHEN w.ends_at <= $3 THEN 1 ELSE w.request_count + 1 END,
             ends_at = CASE WHEN w.ends_at <= $3 THEN $2 ELSE w.ends_at END
         RETURNING request_count, ends_at",
        state.keyring.hash_value(kind, subject),
        now + WINDOW_DURATION,
        now,
    )
    .fetch_one(&state.pool)
    .await?;
    if window.request_count > max_request_count {
        return Err(ApiError::RateLimited {
            retry_after_seconds: count_seconds_until(window.ends_at, now),
        });
    }
    Ok(())
}

/// Rounds up, so that a client that waits this long is not refused again.
pub fn count_seconds_until(end: DateTime<Utc>, now: DateTime<Utc>) -> i64 {
    ((end - now).num_milliseconds() + 999) / 1000
}

pub async fn delete_ended_windows(state: &AppState) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM rate_limit_windows WHERE ends_at <= $1",
        state.now()
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}
