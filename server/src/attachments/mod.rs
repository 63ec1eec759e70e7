//! The bytes of attachments. Their metadata is a synced record.

mod deletion;
mod files;

use actix_web::http::header::ContentDisposition;
use actix_web::web::{Data, Path, Payload};
use actix_web::{HttpResponse, get, put};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;
use wafi_protocol::accounts::Role;
use wafi_protocol::records::Attachment;

pub use deletion::{FileDeletion, enqueue_file_deletion};
pub use files::{detect_file_type, load_file};

use crate::accounts::Caller;
use crate::error::ApiError;
use crate::ledger::attachments::{
    MAX_ATTACHMENT_BYTE_COUNT, find_readable_attachment, mark_attachment_uploaded,
};
use crate::ledger::context::Scope;
use crate::ledger::rows::ShopReader;
use crate::ledger::transaction::ShopTransaction;
use crate::state::AppState;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(upload_attachment)
        .service(download_attachment);
}

/// Stores the bytes of an attachment whose `attachment.create` was accepted. It can be repeated.
#[utoipa::path(
    request_body(content_type = "application/octet-stream", description = "An image or a PDF of at most 10 MB."),
    responses((status = 204, description = "The file is stored."))
)]
#[put("/attachments/{id}")]
async fn upload_attachment(
    state: Data<AppState>,
    caller: Caller,
    id: Path<Uuid>,
    payload: Payload,
) -> Result<HttpResponse, ApiError> {
    let max_byte_count = MAX_ATTACHMENT_BYTE_COUNT as usize;
    let bytes = payload
        .to_bytes_limited(max_byte_count)
        .await
        .map_err(|_| ApiError::PayloadTooLarge { max_byte_count })?
        .map_err(|_| ApiError::InvalidRequest("request body is incomplete".into()))?;
    let attachment = require_attachment(&state, &caller, *id).await?;
    let content_type = detect_file_type(&bytes)?.mime_type();
    // A representative can delete nothing, so neither can they replace a file.
    if !attachment.is_uploaded || caller.role == Role::Merchant {
        let byte_count = bytes.len() as i32;
        files::store_file(&state, &caller, attachment.id, bytes).await?;
        record_upload(&state, &caller, attachment.id, content_type, byte_count).await?;
    }
    Ok(HttpResponse::NoContent().finish())
}

#[utoipa::path(responses((status = 200, description = "The file, with its own content type.", content(("application/pdf"), ("image/*")))))]
#[get("/attachments/{id}")]
async fn download_attachment(
    state: Data<AppState>,
    caller: Caller,
    id: Path<Uuid>,
) -> Result<HttpResponse, ApiError> {
    let attachment = require_attachment(&state, &caller, *id).await?;
    let bytes = load_file(&state, &caller, attachment.id)
        .await?
        .ok_or(ApiError::NotFound)?;
    let file_type = detect_file_type(&bytes)?;
    let file_name = format!("{}.{}", attachment.id, file_type.extension());
    Ok(HttpResponse::Ok()
        .content_type(file_type.mime_type())
        .insert_header(ContentDisposition::attachment(file_name))
        .body(bytes))
}

async fn require_attachment(
    state: &AppState,
    caller: &Caller,
    id: Uuid,
) -> Result<Attachment, ApiError> {
    let mut connection = state.pool.acquire().await?;
    let mut reader = ShopReader::for_caller(&mut connection, caller);
    find_readable_attachment(&mut reader, Scope::from_caller(caller)?, id)
        .await?
        .ok_or(ApiError::NotFound)
}

/// If the attachment or its shop was deleted during the upload, that deletion's job may have run
/// already, so the file gets another.
async fn record_upload(
    state: &AppState,
    caller: &Caller,
    id: Uuid,
    content_type: &str,
    byte_count: i32,
) -> Result<(), ApiError> {
    let result = async {
        let mut transaction = ShopTransaction::begin(state, caller.shop_id, &caller.cipher).await?;
        mark_attachment_uploaded(&mut transaction, id, content_type, byte_count).await?;
        transaction.commit().await
    }
    .await;
    let mut connection = state.pool.acquire().await?;
    let row = sqlx::query!(
        "SELECT id FROM attachments WHERE shop_id = $1 AND id = $2",
        caller.shop_id,
        id
    )
    .fetch_optional(&mut *connection)
    .await?;
    if row.is_none() {
        enqueue_file_deletion(&mut connection, caller.shop_id, &[id]).await?;
        return Err(ApiError::NotFound);
    }
    Ok(result?)
}
