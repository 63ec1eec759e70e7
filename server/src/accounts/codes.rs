//! One-time codes. Nothing here reads accounts, so known and unknown identities get the same answer.

use actix_web::web::{Data, Json};
use actix_web::{HttpRequest, post};
use chrono::{DateTime, TimeDelta, Utc};
use wafi_protocol::accounts::{CodeRequest, CodeResponse};

use super::Destination;
use crate::error::ApiError;
use crate::http::get_client_network;
use crate::rate_limit::{count_seconds_until, enforce_rate_limit};
use crate::state::AppState;

const CODE_LIFETIME: TimeDelta = TimeDelta::minutes(10);
const LOCK_DURATION: TimeDelta = TimeDelta::minutes(10);
const FAILURE_RETENTION: TimeDelta = TimeDelta::days(1);
const MAX_FAILURE_COUNT: i32 = 5;
const RESEND_AFTER_SECONDS: i64 = 30;

/// Sends a six-digit code, which replaces the destination's earlier one.
#[utoipa::path(security(()), responses((status = 200, description = "The code was sent.", body = CodeResponse)))]
#[post("/auth/code")]
pub async fn request_code(
    state: Data<AppState>,
    request: HttpRequest,
    body: Json<CodeRequest>,
) -> Result<Json<CodeResponse>, ApiError> {
    let destination = Destination::parse(&body.destination)?;
    let limits = state.rate_limits;
    let network = get_client_network(&request, &state.trusted_proxies).to_string();
    enforce_rate_limit(
        &state,
        "codes per address",
        &network,
        limits.codes_per_address,
    )
    .await?;
    enforce_rate_limit(
        &state,
        "codes per destination",
        destination.as_str(),
        limits.codes_per_destination,
    )
    .await?;

    let code = format!("{:06}", rand::random_range(0..1_000_000));
    store_code(&state, &destination, &code).await?;
    state
        .services
        .code_sender
        .send_code(&destination, &code, body.language)
        .await
        .map_err(ApiError::CodeDeliveryFailed)?;
    Ok(Json(CodeResponse {
        resend_after_seconds: RESEND_AFTER_SECONDS,
    }))
}

async fn store_code(
    state: &AppState,
    destination: &Destination,
    code: &str,
) -> Result<(), ApiError> {
    let now = state.now();
    let mut transaction = state.pool.begin().await?;
    let locked_until = sqlx::query_scalar!(
        "INSERT INTO sign_in_codes (destination_hash, code_hash, expires_at) VALUES ($1, $2, $3)
         ON CONFLICT (destination_hash) DO UPDATE SET code_hash = $2, expires_at = $3
         RETURNING locked_until",
        destination.compute_hash(&state.keyring),
        hash_code(state, destination, code),
        now + CODE_LIFETIME,
    )
    .fetch_one(&mut *transaction)
    .await?;
    check_lock(locked_until, now)?;
    Ok(transaction.commit().await?)
}

/// Uses up the destination's code if `code` is it, and counts a failure otherwise.
pub(super) async fn consume_code(
    state: &AppState,
    request: &HttpRequest,
    destination: &Destination,
    code: &str,
) -> Result<(), ApiError> {
    let network = get_client_network(request, &state.trusted_proxies).to_string();
    let max_request_count = state.rate_limits.verifications_per_address;
    enforce_rate_limit(
        state,
        "verifications per address",
        &network,
        max_request_count,
    )
    .await?;

    let now = state.now();
    let destination_hash = destination.compute_hash(&state.keyring);
    let mut transaction = state.pool.begin().await?;
    // The upsert locks the row, so concurrent guesses are counted one after another.
    let row = sqlx::query!(
        "INSERT INTO sign_in_codes (destination_hash, expires_at) VALUES ($1, $2)
         ON CONFLICT (destination_hash) DO UPDATE SET destination_hash = $1
         RETURNING code_hash, expires_at, failure_count, locked_until",
        destination_hash,
        now,
    )
    .fetch_one(&mut *transaction)
    .await?;
    check_lock(row.locked_until, now)?;

    if row.expires_at > now && row.code_hash == Some(hash_code(state, destination, code)) {
        sqlx::query!(
            "DELETE FROM sign_in_codes WHERE destination_hash = $1",
            destination_hash
        )
        .execute(&mut *transaction)
        .await?;
        return Ok(transaction.commit().await?);
    }

    let failure_count = (row.failure_count + 1) % MAX_FAILURE_COUNT;
    let locked_until = (failure_count == 0).then(|| now + LOCK_DURATION);
    sqlx::query!(
        "UPDATE sign_in_codes SET failure_count = $2, locked_until = $3 WHERE destination_hash = $1",
        destination_hash,
        failure_count,
        locked_until,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    check_lock(locked_until, now)?;
    Err(ApiError::InvalidCode)
}

pub async fn delete_stale_codes(state: &AppState) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM sign_in_codes WHERE greatest(expires_at, locked_until) < $1",
        state.now() - FAILURE_RETENTION,
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}

fn check_lock(locked_until: Option<DateTime<Utc>>, now: DateTime<Utc>) -> Result<(), ApiError> {
    match locked_until {
        Some(end) if end > now => Err(ApiError::DestinationLocked {
            retry_after_seconds: count_seconds_until(end, now),
        }),
        _ => Ok(()),
    }
}

fn hash_code(state: &AppState, destination: &Destination, code: &str) -> Vec<u8> {
    state
        .keyring
        .hash_value("code", &format!("{} {code}", destination.as_str()))
}
