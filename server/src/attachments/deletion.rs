//! Deletes stored files after their rows, so that an unavailable file store delays no request.

use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::error::ApiError;
use crate::jobs::{Job, enqueue_jobs};
use crate::services::FileKey;
use crate::state::AppState;

#[derive(Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum FileDeletion {
    File(Uuid),
    AllShopFiles,
}

impl Job for FileDeletion {
    const QUEUE: &str = "file_deletion";
    const MAX_ATTEMPT_COUNT: u32 = u32::MAX;

    async fn run(&self, state: &AppState, shop_id: Uuid) -> anyhow::Result<()> {
        let store = &state.services.file_store;
        match *self {
            Self::File(file_id) => store.delete_file(FileKey { shop_id, file_id }).await,
            Self::AllShopFiles => store.delete_shop_files(shop_id).await,
        }
    }
}

pub async fn enqueue_file_deletion(
    connection: &mut PgConnection,
    shop_id: Uuid,
    attachment_ids: &[Uuid],
) -> Result<(), ApiError> {
    enqueue_jobs(
        connection,
        shop_id,
        attachment_ids.iter().copied().map(FileDeletion::File),
    )
    .await
}
