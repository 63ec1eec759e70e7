//! Authentication. Every request reads its session, so a revocation takes effect at once.

use actix_web::dev::Payload;
use actix_web::http::header::AUTHORIZATION;
use actix_web::web::Data;
use actix_web::{FromRequest, HttpRequest};
use anyhow::Context;
use chrono::{DateTime, Utc};
use futures_util::future::LocalBoxFuture;
use sqlx::{AssertSqlSafe, FromRow, PgConnection};
use uuid::Uuid;
use wafi_protocol::accounts::Role;

use super::tokens::SessionClaims;
use crate::crypto::ShopCipher;
use crate::error::ApiError;
use crate::ledger::transaction::{SHOP_ROW_COLUMNS, ShopRow};
use crate::state::AppState;

/// The account behind an active session.
#[derive(Clone)]
pub struct Caller {
    pub session_id: Uuid,
    pub account_id: Uuid,
    pub shop_id: Uuid,
    pub role: Role,
    /// The representative or customer record; `None` for a merchant.
    pub record_id: Option<Uuid>,
    /// The code under which the session last pushed.
    pub device_code: Option<String>,
    pub cipher: ShopCipher,
    claims: SessionClaims,
}

impl Caller {
    pub fn require_merchant(&self) -> Result<(), ApiError> {
        match self.role {
            Role::Merchant => Ok(()),
            Role::Rep | Role::Customer => Err(ApiError::Forbidden),
        }
    }

    /// Returns a new token when the request's token is more than a day old.
    pub fn renew_token(&self, state: &AppState) -> Result<Option<String>, ApiError> {
        let now = state.now();
        self.claims
            .is_due_for_renewal(now)
            .then(|| {
                state
                    .tokens
                    .issue_session_token(self.account_id, self.session_id, now)
            })
            .transpose()
    }
}

/// A token with a valid signature. Its session has not been read yet.
pub struct SessionToken(SessionClaims);

/// Any session that still exists, whether it is active, expired or revoked.
pub struct KnownSession {
    pub(super) caller: Caller,
    is_revoked: bool,
}

impl KnownSession {
    pub fn require_active(self, state: &AppState) -> Result<Caller, ApiError> {
        if self.is_revoked {
            return Err(ApiError::SessionRevoked);
        }
        if self.caller.claims.is_expired(state.now()) {
            return Err(ApiError::TokenExpired);
        }
        Ok(self.caller)
    }

    /// A revoked staff session may only submit its outbox.
    pub fn require_revoked(self) -> Result<Caller, ApiError> {
        self.is_revoked
            .then_some(self.caller)
            .ok_or(ApiError::Forbidden)
    }
}

#[derive(FromRow)]
struct SessionRow {
    role: Role,
    record_id: Option<Uuid>,
    device_code: Option<String>,
    revoked_at: Option<DateTime<Utc>>,
    wrapped_key: Vec<u8>,
    #[sqlx(flatten)]
    shop: ShopRow,
}

pub async fn authenticate(state: &AppState, token: &str) -> Result<Caller, ApiError> {
    load_session(state, token).await?.require_active(state)
}

async fn load_session(state: &AppState, token: &str) -> Result<KnownSession, ApiError> {
    let claims = state.tokens.decode_session_token(token)?;
    let mut connection = state.pool.acquire().await?;
    Ok(query_session(state, &mut connection, claims, "").await?.0)
}

/// Reads the session and locks its shop's row in one round trip.
///
/// After waiting for a lock, PostgreSQL reads only the locked rows again. The session's row is
/// locked too, so that a revocation during the wait is seen. The shop's lock must come first, as
/// it does in every other transaction.
pub async fn load_session_and_lock_shop(
    state: &AppState,
    connection: &mut PgConnection,
    token: &SessionToken,
) -> Result<(KnownSession, ShopRow), ApiError> {
    query_session(
        state,
        connection,
        token.0.clone(),
        "FOR NO KEY UPDATE OF shops, s",
    )
    .await
}

async fn query_session(
    state: &AppState,
    connection: &mut PgConnection,
    claims: SessionClaims,
    locking_clause: &'static str,
) -> Result<(KnownSession, ShopRow), ApiError> {
    let sql = format!(
        "SELECT a.role, a.record_id, s.device_code, s.revoked_at, shops.wrapped_key, {SHOP_ROW_COLUMNS}
         FROM sessions s
         JOIN accounts a ON a.id = s.account_id
         JOIN shops ON shops.id = a.shop_id
         WHERE s.id = $1 AND s.account_id = $2 {locking_clause}"
    );
    let row: Option<SessionRow> = sqlx::query_as(AssertSqlSafe(sql))
        .bind(claims.session_id)
        .bind(claims.account_id)
        .fetch_optional(&mut *connection)
        .await?;
    let Some(row) = row else {
        let deleted_account = sqlx::query!(
            "SELECT id FROM deleted_accounts WHERE id = $1",
            claims.account_id
        )
        .fetch_optional(connection)
        .await?;
        return Err(deleted_account.map_or(ApiError::TokenExpired, |_| ApiError::AccountDeleted));
    };
    let is_revoked = row.revoked_at.is_some();
    // A customer has no outbox worth keeping, so the device erases its copy at once.
    if is_revoked && row.role == Role::Customer {
        return Err(ApiError::AccountDeleted);
    }
    let caller = Caller {
        session_id: claims.session_id,
        account_id: claims.account_id,
        shop_id: row.shop.id,
        role: row.role,
        record_id: row.record_id,
        device_code: row.device_code,
        cipher: state.keyring.unwrap_key(row.shop.id, &row.wrapped_key)?,
        claims,
    };
    Ok((KnownSession { caller, is_revoked }, row.shop))
}

type Extraction<T> = LocalBoxFuture<'static, Result<T, ApiError>>;

fn extract_with_token<T>(
    request: &HttpRequest,
    extract: impl AsyncFnOnce(&AppState, &str) -> Result<T, ApiError> + 'static,
) -> Extraction<T> {
    let request = request.clone();
    Box::pin(async move {
        let state = request
            .app_data::<Data<AppState>>()
            .context("AppState is not registered")?;
        let token = request
            .headers()
            .get(AUTHORIZATION)
            .and_then(|value| value.to_str().ok()?.strip_prefix("Bearer "))
            .ok_or(ApiError::TokenExpired)?;
        extract(state, token).await
    })
}

impl FromRequest for Caller {
    type Error = ApiError;
    type Future = Extraction<Self>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        extract_with_token(request, async |state, token| {
            authenticate(state, token).await
        })
    }
}

impl FromRequest for SessionToken {
    type Error = ApiError;
    type Future = Extraction<Self>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        extract_with_token(request, async |state, token| {
            state.tokens.decode_session_token(token).map(Self)
        })
    }
}

impl FromRequest for KnownSession {
    type Error = ApiError;
    type Future = Extraction<Self>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        extract_with_token(request, async |state, token| {
            load_session(state, token).await
        })
    }
}
