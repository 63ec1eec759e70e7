//! Routes that read what the stand-ins recorded. Test logins and tests use them.

use actix_web::get;
use actix_web::web::{Data, Json, Path, ServiceConfig};
use serde_json::{Value, json};
use wafi_server::error::ApiError;
use wafi_server::services::PushMessage;

use crate::stand_ins::MessageLog;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(get_last_code).service(list_pushes);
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
