//! Files in the file store, which only ever sees ciphertext.

use actix_web::web::Bytes;
use anyhow::Context;
use tokio::task::spawn_blocking;
use uuid::Uuid;

use crate::accounts::Caller;
use crate::error::ApiError;
use crate::services::FileKey;
use crate::state::AppState;

/// Formats that phones produce. SVG is absent because it can hold scripts.
const SUPPORTED_TYPES: [&str; 8] = [
    "application/pdf",
    "image/avif",
    "image/bmp",
    "image/gif",
    "image/heif",
    "image/jpeg",
    "image/png",
    "image/webp",
];

pub fn detect_file_type(bytes: &[u8]) -> Result<infer::Type, ApiError> {
    infer::get(bytes)
        .filter(|file_type| SUPPORTED_TYPES.contains(&file_type.mime_type()))
        .ok_or(ApiError::UnsupportedFileType)
}

pub async fn store_file(
    state: &AppState,
    caller: &Caller,
    file_id: Uuid,
    bytes: Bytes,
) -> Result<(), ApiError> {
    let cipher = caller.cipher.clone();
    let ciphertext = spawn_blocking(move || cipher.encrypt(&bytes))
        .await
        .context("encryption task failed")??;
    let key = FileKey {
        shop_id: caller.shop_id,
        file_id,
    };
    state
        .services
        .file_store
        .put_file(key, ciphertext)
        .await
        .map_err(ApiError::FileStoreUnavailable)
}

/// It does not check that `caller` may read the attachment.
pub async fn load_file(
    state: &AppState,
    caller: &Caller,
    file_id: Uuid,
) -> Result<Option<Vec<u8>>, ApiError> {
    let key = FileKey {
        shop_id: caller.shop_id,
        file_id,
    };
    let ciphertext = state
        .services
        .file_store
        .get_file(key)
        .await
        .map_err(ApiError::FileStoreUnavailable)?;
    let cipher = caller.cipher.clone();
    let decryption =
        spawn_blocking(move || ciphertext.map(|bytes| cipher.decrypt(&bytes)).transpose());
    Ok(decryption.await.context("decryption task failed")??)
}
