//! From a verified destination to a session of one of its accounts.

use actix_web::web::{Data, Json};
use actix_web::{HttpRequest, post};
use sqlx::PgExecutor;
use uuid::Uuid;
use wafi_protocol::accounts::{
    AccountSummary, Role, SelectAccountRequest, Session, VerifyRequest, VerifyResponse,
};
use wafi_protocol::values::ShortText;

use super::codes::consume_code;
use super::{Destination, ledger_events};
use crate::error::ApiError;
use crate::state::AppState;

/// Verifies a code, and signs in when the identity has exactly one account.
#[utoipa::path(security(()), responses((status = 200, description = "The code is right.", body = VerifyResponse)))]
#[post("/auth/verify")]
pub async fn verify_code(
    state: Data<AppState>,
    request: HttpRequest,
    body: Json<VerifyRequest>,
) -> Result<Json<VerifyResponse>, ApiError> {
    let destination = Destination::parse(&body.destination)?;
    consume_code(&state, &request, &destination, &body.code).await?;
    let accounts = list_accounts(&state, &state.pool, &destination).await?;
    let session = match accounts.as_slice() {
        [account] => {
            Some(create_session(&state, &destination, account.id, &body.device_name).await?)
        }
        _ => None,
    };
    Ok(Json(VerifyResponse {
        role: session.as_ref().map(|session| session.role),
        token: session.map(|session| session.token),
        accounts,
        selection_token: state
            .tokens
            .issue_selection_token(&destination, state.now())?,
    }))
}

/// Signs in to one of the accounts that `POST /auth/verify` listed.
#[utoipa::path(security(()), responses((status = 200, description = "The new session.", body = Session)))]
#[post("/auth/select")]
pub async fn select_account(
    state: Data<AppState>,
    body: Json<SelectAccountRequest>,
) -> Result<Json<Session>, ApiError> {
    let destination = state
        .tokens
        .verify_selection_token(&body.selection_token, state.now())?;
    Ok(Json(
        create_session(&state, &destination, body.account_id, &body.device_name).await?,
    ))
}

/// Fails with `NotFound` unless `destination` is an identity of the account.
pub(super) async fn create_session(
    state: &AppState,
    destination: &Destination,
    account_id: Uuid,
    device_name: &ShortText,
) -> Result<Session, ApiError> {
    let mut transaction = state.pool.begin().await?;
    // A change of phone holds the same lock, so it either precedes the identity check below or
    // sees this session and revokes it.
    let shop = sqlx::query!(
        "SELECT id, wrapped_key FROM shops
         WHERE id = (SELECT shop_id FROM accounts WHERE id = $1) FOR NO KEY UPDATE",
        account_id,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ApiError::NotFound)?;
    let account = list_accounts(state, &mut *transaction, destination)
        .await?
        .into_iter()
        .find(|account| account.id == account_id)
        .ok_or(ApiError::NotFound)?;

    let now = state.now();
    let session_id = Uuid::now_v7();
    let cipher = state.keyring.unwrap_key(shop.id, &shop.wrapped_key)?;
    sqlx::query!(
        "INSERT INTO sessions (id, shop_id, account_id, device_name, created_at)
         VALUES ($1, $2, $3, $4, $5)",
        session_id,
        shop.id,
        account_id,
        cipher.encrypt_text(&device_name.0)?,
        now,
    )
    .execute(&mut *transaction)
    .await?;
    if let Some(record_id) = account.rep_id.or(account.customer_id) {
        ledger_events::set_signed_in_at(
            &mut transaction,
            shop.id,
            account.role,
            record_id,
            Some(now),
        )
        .await?;
    }
    transaction.commit().await?;
    Ok(Session {
        token: state
            .tokens
            .issue_session_token(account_id, session_id, now)?,
        role: account.role,
        account,
    })
}

async fn list_accounts(
    state: &AppState,
    executor: impl PgExecutor<'_>,
    destination: &Destination,
) -> Result<Vec<AccountSummary>, ApiError> {
    let rows = sqlx::query!(
        r#"SELECT a.id, a.shop_id, a.role AS "role: Role", a.record_id, s.wrapped_key,
                  s.name AS shop_name, coalesce(a.display_name, s.owner_name) AS "display_name!"
           FROM identities i
           JOIN accounts a ON a.id = i.account_id
           JOIN shops s ON s.id = a.shop_id
           WHERE i.destination_hash = $1 AND a.is_active
           ORDER BY array_position(ARRAY['merchant', 'rep', 'customer'], a.role), a.created_at"#,
        destination.compute_hash(&state.keyring),
    )
    .fetch_all(executor)
    .await?;
    rows.into_iter()
        .map(|row| {
            let cipher = state.keyring.unwrap_key(row.shop_id, &row.wrapped_key)?;
            Ok(AccountSummary {
                id: row.id,
                role: row.role,
                shop_id: row.shop_id,
                shop_name: cipher.decrypt_text(&row.shop_name)?,
                display_name: cipher.decrypt_text(&row.display_name)?,
                rep_id: row.record_id.filter(|_| row.role == Role::Rep),
                customer_id: row.record_id.filter(|_| row.role == Role::Customer),
            })
        })
        .collect()
}
