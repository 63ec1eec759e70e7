//! The HTTP handlers of sync.

use actix_web::web::{Data, Json, Query};
use actix_web::{get, post};
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_actix_web::service_config::ServiceConfig;
use wafi_protocol::accounts::DeviceRegistration;
use wafi_protocol::errors::Rejection;
use wafi_protocol::mutations::Mutation;
use wafi_protocol::sync::{
    MAX_PUSH_MUTATION_COUNT, PaymentRequest, PullResponse, PushRequest, PushResponse,
};

use super::cursor::Cursor;
use super::devices::issue_device_code;
use super::envelope::parse_envelope;
use super::pull::{MAX_PAGE_SIZE, pull_page};
use super::push::{Batch, Treatment, process_batch};
use crate::accounts::{Caller, SessionToken};
use crate::error::ApiError;
use crate::state::AppState;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(register_device)
        .service(pull_changes)
        .service(push_mutations)
        .service(submit_held_mutations)
        .service(push_payment);
}

#[derive(Deserialize, IntoParams)]
struct PullQuery {
    /// The cursor of the previous page; absent for a download of the whole scope.
    since: Option<String>,
    /// The page size, from 1 to the default of 2,000.
    limit: Option<usize>,
}

/// Issues the code of a new local database.
#[utoipa::path(responses((status = 200, description = "The code is issued.", body = DeviceRegistration)))]
#[post("/devices")]
async fn register_device(
    state: Data<AppState>,
    caller: Caller,
) -> Result<Json<DeviceRegistration>, ApiError> {
    Ok(Json(DeviceRegistration {
        device_code: issue_device_code(&state, &caller).await?,
    }))
}

/// Returns the account's records that changed after the cursor.
#[utoipa::path(params(PullQuery), responses((status = 200, description = "One page.", body = PullResponse)))]
#[get("/sync")]
async fn pull_changes(
    state: Data<AppState>,
    caller: Caller,
    query: Query<PullQuery>,
) -> Result<Json<PullResponse>, ApiError> {
    let cursor = Cursor::parse_optional(query.since.as_deref())?;
    let page_size = query
        .limit
        .map_or(MAX_PAGE_SIZE, |limit| limit.clamp(1, MAX_PAGE_SIZE));
    Ok(Json(pull_page(&state, &caller, cursor, page_size).await?))
}

/// Applies queued mutations in order. Each is accepted or rejected alone.
#[utoipa::path(responses((status = 200, description = "One result per mutation.", body = PushResponse)))]
#[post("/sync")]
async fn push_mutations(
    state: Data<AppState>,
    token: SessionToken,
    body: Json<PushRequest>,
) -> Result<Json<PushResponse>, ApiError> {
    let batch = parse_batch(body.into_inner())?;
    Ok(Json(
        process_batch(&state, &token, &batch, Treatment::Apply).await?,
    ))
}

/// Keeps the outbox of a revoked staff session for the merchant's review.
#[utoipa::path(responses((status = 200, description = "One result per mutation.", body = PushResponse)))]
#[post("/sync/held")]
async fn submit_held_mutations(
    state: Data<AppState>,
    token: SessionToken,
    body: Json<PushRequest>,
) -> Result<Json<PushResponse>, ApiError> {
    // Nothing is judged here, so a restore does not matter.
    let batch = parse_batch(PushRequest {
        cursor: None,
        ..body.into_inner()
    })?;
    Ok(Json(
        process_batch(&state, &token, &batch, Treatment::Hold).await?,
    ))
}

/// Applies one `receipt.create` mutation.
#[utoipa::path(responses((status = 200, description = "One result.", body = PushResponse)))]
#[post("/payments")]
async fn push_payment(
    state: Data<AppState>,
    token: SessionToken,
    body: Json<PaymentRequest>,
) -> Result<Json<PushResponse>, ApiError> {
    let envelope = parse_envelope(&body.mutation).and_then(|envelope| match envelope.mutation {
        Mutation::ReceiptCreate(_) => Ok(envelope),
        _ => Err(Rejection::invalid_payload(
            "type",
            "expected receipt.create",
        )),
    });
    let batch = Batch {
        device_code: body.device_code.clone(),
        cursor: Cursor::parse_optional(body.cursor.as_deref())?,
        envelopes: vec![envelope],
    };
    Ok(Json(
        process_batch(&state, &token, &batch, Treatment::Apply).await?,
    ))
}

fn parse_batch(request: PushRequest) -> Result<Batch, ApiError> {
    if request.mutations.len() > MAX_PUSH_MUTATION_COUNT {
        return Err(ApiError::InvalidRequest(format!(
            "mutations must have at most {MAX_PUSH_MUTATION_COUNT} items"
        )));
    }
    Ok(Batch {
        device_code: request.device_code,
        cursor: Cursor::parse_optional(request.cursor.as_deref())?,
        envelopes: request
            .mutations
            .iter()
            .map(|json| parse_envelope(json))
            .collect(),
    })
}
