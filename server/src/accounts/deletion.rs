//! Account deletion.

use actix_web::web::Data;
use actix_web::{HttpResponse, delete};
use sqlx::PgConnection;
use uuid::Uuid;
use wafi_protocol::accounts::Role;

use super::Caller;
use crate::attachments::FileDeletion;
use crate::error::ApiError;
use crate::jobs::{delete_shop_jobs, enqueue_jobs};
use crate::live::{ChangeSignal, publish_signal};
use crate::state::AppState;

/// Deletes the caller's account. A merchant's takes the whole shop with it; a representative's or
/// a customer's leaves the shop's ledger.
#[utoipa::path(responses((status = 204, description = "The account is deleted.")))]
#[delete("/account")]
pub async fn delete_account(
    state: Data<AppState>,
    caller: Caller,
) -> Result<HttpResponse, ApiError> {
    let mut transaction = state.pool.begin().await?;
    sqlx::query!(
        "SELECT id FROM shops WHERE id = $1 FOR UPDATE",
        caller.shop_id
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ApiError::AccountDeleted)?;
    let is_merchant = caller.role == Role::Merchant;
    sqlx::query!(
        "WITH deleted AS (DELETE FROM accounts WHERE shop_id = $1 AND (id = $2 OR $3) RETURNING id)
         INSERT INTO deleted_accounts (id) SELECT id FROM deleted",
        caller.shop_id,
        caller.account_id,
        is_merchant,
    )
    .execute(&mut *transaction)
    .await?;
    if is_merchant {
        delete_shop(&mut transaction, caller.shop_id).await?;
    }
    transaction.commit().await?;
    if is_merchant {
        publish_signal(&state.pool, &ChangeSignal::for_everyone(caller.shop_id)).await;
    }
    Ok(HttpResponse::NoContent().finish())
}

/// Every table cascades from `shops`. The key goes with the row, so the files are unreadable even
/// before their job has run.
async fn delete_shop(connection: &mut PgConnection, shop_id: Uuid) -> Result<(), ApiError> {
    sqlx::query!("DELETE FROM shops WHERE id = $1", shop_id)
        .execute(&mut *connection)
        .await?;
    delete_shop_jobs(connection, shop_id).await?;
    enqueue_jobs(connection, shop_id, [FileDeletion::AllShopFiles]).await
}
