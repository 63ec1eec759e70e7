//! Opening a shop.

use actix_web::post;
use actix_web::web::{Data, Json};
use uuid::Uuid;
use wafi_protocol::accounts::{OpenShopRequest, Session};
use wafi_protocol::values::Currency;

use super::identities::save_identity;
use super::sign_in::create_session;
use super::{Destination, ledger_events};
use crate::error::ApiError;
use crate::rate_limit::enforce_rate_limit;
use crate::state::AppState;

/// Opens a shop and signs in as its merchant. Repeating the request signs in to the same shop.
#[utoipa::path(security(()), responses((status = 200, description = "The merchant's session.", body = Session)))]
#[post("/shops")]
pub async fn open_shop(
    state: Data<AppState>,
    body: Json<OpenShopRequest>,
) -> Result<Json<Session>, ApiError> {
    let destination = state
        .tokens
        .verify_selection_token(&body.selection_token, state.now())?;
    let max_request_count = state.rate_limits.shops_per_identity;
    enforce_rate_limit(
        &state,
        "shops per identity",
        destination.as_str(),
        max_request_count,
    )
    .await?;
    insert_missing_shop(&state, &destination, &body).await?;
    let account_id = sqlx::query_scalar!(
        "SELECT id FROM accounts WHERE shop_id = $1 AND role = 'merchant'",
        body.id,
    )
    .fetch_one(&state.pool)
    .await?;
    Ok(Json(
        create_session(&state, &destination, account_id, &body.device_name).await?,
    ))
}

async fn insert_missing_shop(
    state: &AppState,
    destination: &Destination,
    shop: &OpenShopRequest,
) -> Result<(), ApiError> {
    let now = state.now();
    let wrapped_key = state.keyring.generate_wrapped_key(shop.id)?;
    let cipher = state.keyring.unwrap_key(shop.id, &wrapped_key)?;
    let mut transaction = state.pool.begin().await?;
    let insertion = sqlx::query!(
        "INSERT INTO shops (id, wrapped_key, name, owner_name, default_currency, created_at)
         VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT (id) DO NOTHING",
        shop.id,
        wrapped_key,
        cipher.encrypt_text(&shop.name.0)?,
        cipher.encrypt_text(&shop.owner_name.0)?,
        shop.default_currency as Currency,
        now,
    )
    .execute(&mut *transaction)
    .await?;
    if insertion.rows_affected() == 0 {
        return Ok(());
    }
    let account_id = Uuid::now_v7();
    sqlx::query!(
        "INSERT INTO accounts (id, shop_id, role, created_at) VALUES ($1, $2, 'merchant', $3)",
        account_id,
        shop.id,
        now,
    )
    .execute(&mut *transaction)
    .await?;
    save_identity(
        &mut transaction,
        &state.keyring,
        &cipher,
        account_id,
        destination,
    )
    .await?;
    ledger_events::record_shop_opened(&mut transaction, shop.id).await?;
    Ok(transaction.commit().await?)
}
