//! Account deletion.

use actix_web::web::Data;
use actix_web::{HttpResponse, delete};
use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;
use wafi_protocol::accounts::Role;

use super::Caller;
use super::ledger_events::set_signed_in_at;
use crate::attachments::FileDeletion;
use crate::error::ApiError;
use crate::jobs::{delete_shop_jobs, enqueue_jobs};
use crate::live::ChangeSignal;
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
    match caller.record_id {
        Some(record_id) => {
            erase_sign_ins(&mut transaction, &caller, record_id, state.now()).await?
        }
        None => delete_shop(&mut transaction, caller.shop_id).await?,
    }
    transaction.commit().await?;
    let signal = match caller.role {
        Role::Merchant => ChangeSignal::for_everyone(caller.shop_id),
        Role::Rep | Role::Customer => ChangeSignal::for_staff(caller.shop_id),
    };
    state.signals.publish(signal);
    Ok(HttpResponse::NoContent().finish())
}

/// What is left is the merchant's record of the person, whose phone can sign in anew. The sessions
/// stay as revoked ids, so that a representative's other phone still hands over its payments.
async fn erase_sign_ins(
    connection: &mut PgConnection,
    caller: &Caller,
    record_id: Uuid,
    now: DateTime<Utc>,
) -> Result<(), ApiError> {
    sqlx::query!(
        "UPDATE sessions SET revoked_at = coalesce(revoked_at, $2), device_name = $3, push_token = NULL,
             push_platform = NULL, language = NULL, last_sync_at = NULL
         WHERE account_id = $1",
        caller.account_id,
        now,
        caller.cipher.encrypt_text("")?,
    )
    .execute(&mut *connection)
    .await?;
    set_signed_in_at(connection, caller.shop_id, caller.role, record_id, None).await
}

/// Deleting the row deletes the shop from every table. The key goes with the row, so the files are
/// unreadable even before their job has run.
async fn delete_shop(connection: &mut PgConnection, shop_id: Uuid) -> Result<(), ApiError> {
    sqlx::query!(
        "INSERT INTO deleted_accounts (id) SELECT id FROM accounts WHERE shop_id = $1",
        shop_id
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!("DELETE FROM shops WHERE id = $1", shop_id)
        .execute(&mut *connection)
        .await?;
    delete_shop_jobs(connection, shop_id).await?;
    enqueue_jobs(connection, shop_id, [FileDeletion::AllShopFiles]).await
}
