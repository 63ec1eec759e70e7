//! Routes that read what the stand-ins recorded, or run a scheduled job at once. Test logins and tests use them.

use std::collections::HashMap;

use actix_web::web::{Data, Json, Path, Query, ServiceConfig};
use actix_web::{get, post};
use serde_json::{Value, json};
use uuid::Uuid;
use wafi_server::error::ApiError;
use wafi_server::notifications::send_reminders;
use wafi_server::services::PushMessage;
use wafi_server::state::AppState;

use crate::stand_ins::MessageLog;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(get_last_code)
        .service(list_pushes)
        .service(run_reminders);
}

#[get("/dev/codes/{destination}")]
async fn get_last_code(
    log: Data<MessageLog>,
    destination: Path<String>,
) -> Result<Json<Value>, ApiError> {
    let code = log
        .get_last_code(&destination)
        .await
        .ok_or(ApiError::NotFound)?;
    Ok(Json(json!({ "code": code })))
}

#[get("/dev/pushes")]
async fn list_pushes(log: Data<MessageLog>) -> Json<Vec<PushMessage>> {
    Json(log.list_pushes().await)
}

/// Sends the shop's reminders that are due at the instant in the `now` parameter, or at present.
#[post("/dev/reminders/{shop_id}")]
async fn run_reminders(
    state: Data<AppState>,
    shop_id: Path<Uuid>,
    query: Query<HashMap<String, String>>,
) -> Result<Json<Value>, ApiError> {
    let now = query
        .get("now")
        .map_or(Ok(state.now()), |text| text.parse())
        .map_err(|_| ApiError::InvalidRequest("now must be an RFC 3339 instant".into()))?;
    let message_count = send_reminders(&state, *shop_id, now).await?;
    Ok(Json(json!({ "messageCount": message_count })))
}
