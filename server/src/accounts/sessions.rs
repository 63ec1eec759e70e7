//! Device sessions: the list, sign-out, remote sign-out and push tokens.

use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, delete, get, post, put};
use sqlx::PgConnection;
use uuid::Uuid;
use wafi_protocol::accounts::{DeviceSession, PushPlatform, PushTokenRequest, Role};
use wafi_protocol::values::Language;

use super::Caller;
use super::caller::KnownSession;
use crate::error::ApiError;
use crate::live::ChangeSignal;
use crate::state::AppState;

/// Ends the caller's session, also when it is expired or revoked.
#[utoipa::path(responses((status = 204, description = "The session is ended.")))]
#[post("/auth/sign-out")]
pub async fn sign_out(
    state: Data<AppState>,
    session: KnownSession,
) -> Result<HttpResponse, ApiError> {
    sqlx::query!(
        "DELETE FROM sessions WHERE id = $1",
        session.caller.session_id
    )
    .execute(&state.pool)
    .await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Lists the active sessions of the merchant and the representatives, newest first.
#[utoipa::path(responses((status = 200, description = "The sessions.", body = Vec<DeviceSession>)))]
#[get("/sessions")]
pub async fn list_sessions(
    state: Data<AppState>,
    caller: Caller,
) -> Result<Json<Vec<DeviceSession>>, ApiError> {
    caller.require_merchant()?;
    let mut connection = state.pool.acquire().await?;
    Ok(Json(load_sessions(&mut connection, &caller).await?))
}

/// The caller's own active sessions and, for a merchant, the representatives'.
pub async fn load_sessions(
    connection: &mut PgConnection,
    caller: &Caller,
) -> Result<Vec<DeviceSession>, ApiError> {
    let rows = sqlx::query!(
        r#"SELECT s.id, a.role AS "role: Role", a.record_id, s.device_name, s.device_code,
                  s.last_sync_at, s.created_at
           FROM sessions s JOIN accounts a ON a.id = s.account_id
           WHERE s.shop_id = $1 AND s.revoked_at IS NULL
             AND (a.id = $2 OR $3 AND a.role = 'rep')
           ORDER BY s.id DESC"#,
        caller.shop_id,
        caller.account_id,
        caller.role == Role::Merchant,
    )
    .fetch_all(connection)
    .await?;
    let sessions = rows.into_iter().map(|row| {
        Ok(DeviceSession {
            id: row.id,
            role: row.role,
            rep_id: row.record_id.filter(|_| row.role == Role::Rep),
            device_name: caller.cipher.decrypt_text(&row.device_name)?,
            device_code: row.device_code,
            is_current: row.id == caller.session_id,
            last_sync_at: row.last_sync_at,
            created_at: row.created_at,
        })
    });
    sessions.collect()
}

/// Signs a device of the shop out. It can still submit its outbox to `POST /sync/held`.
#[utoipa::path(responses((status = 204, description = "The session is revoked.")))]
#[delete("/sessions/{id}")]
pub async fn revoke_session(
    state: Data<AppState>,
    caller: Caller,
    id: Path<Uuid>,
) -> Result<HttpResponse, ApiError> {
    caller.require_merchant()?;
    sqlx::query!(
        "UPDATE sessions SET revoked_at = coalesce(revoked_at, $3), push_token = NULL
         WHERE id = $1 AND shop_id = $2 RETURNING id",
        *id,
        caller.shop_id,
        state.now(),
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(ApiError::NotFound)?;
    state
        .signals
        .publish(ChangeSignal::for_staff(caller.shop_id));
    Ok(HttpResponse::NoContent().finish())
}

/// Stores where, and in which language, the session's device receives pushes.
#[utoipa::path(responses((status = 204, description = "The token is stored.")))]
#[put("/push-token")]
pub async fn set_push_token(
    state: Data<AppState>,
    caller: Caller,
    body: Json<PushTokenRequest>,
) -> Result<HttpResponse, ApiError> {
    sqlx::query!(
        "UPDATE sessions SET push_token = $2, push_platform = $3, language = $4
         WHERE id = $1 AND revoked_at IS NULL",
        caller.session_id,
        caller.cipher.encrypt_text(&body.token.0)?,
        body.platform as PushPlatform,
        body.language as Language,
    )
    .execute(&state.pool)
    .await?;
    Ok(HttpResponse::NoContent().finish())
}
