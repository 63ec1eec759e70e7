//! Authentication. Every request reads its session, so a revocation takes effect at once.

use actix_web::dev::Payload;
use actix_web::http::header::AUTHORIZATION;
use actix_web::web::Data;
use actix_web::{FromRequest, HttpRequest};
use anyhow::Context;
use futures_util::future::LocalBoxFuture;
use uuid::Uuid;
use wafi_protocol::accounts::Role;

use super::tokens::SessionClaims;
use crate::crypto::ShopCipher;
use crate::error::ApiError;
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
    pub scope_version: i64,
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

/// The account behind a revoked staff session, which may only submit its outbox.
pub struct RevokedCaller(pub Caller);

/// Any session that still exists, whether it is active, expired or revoked.
pub(super) struct KnownSession {
    pub caller: Caller,
    is_revoked: bool,
}

pub async fn authenticate(state: &AppState, token: &str) -> Result<Caller, ApiError> {
    let KnownSession { caller, is_revoked } = load_session(state, token).await?;
    if is_revoked {
        return Err(ApiError::SessionRevoked);
    }
    if caller.claims.is_expired(state.now()) {
        return Err(ApiError::TokenExpired);
    }
    Ok(caller)
}

async fn load_session(state: &AppState, token: &str) -> Result<KnownSession, ApiError> {
    let claims = state.tokens.decode_session_token(token)?;
    let row = sqlx::query!(
        r#"SELECT a.shop_id, a.role AS "role: Role", a.record_id, a.scope_version, s.revoked_at,
                  shops.wrapped_key
           FROM sessions s
           JOIN accounts a ON a.id = s.account_id
           JOIN shops ON shops.id = a.shop_id
           WHERE s.id = $1 AND s.account_id = $2"#,
        claims.session_id,
        claims.account_id,
    )
    .fetch_optional(&state.pool)
    .await?;
    let Some(row) = row else {
        let deleted_account = sqlx::query!(
            "SELECT id FROM deleted_accounts WHERE id = $1",
            claims.account_id
        )
        .fetch_optional(&state.pool)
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
        shop_id: row.shop_id,
        role: row.role,
        record_id: row.record_id,
        scope_version: row.scope_version,
        cipher: state.keyring.unwrap_key(row.shop_id, &row.wrapped_key)?,
        claims,
    };
    Ok(KnownSession { caller, is_revoked })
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

impl FromRequest for RevokedCaller {
    type Error = ApiError;
    type Future = Extraction<Self>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        extract_with_token(request, async |state, token| {
            let session = load_session(state, token).await?;
            session
                .is_revoked
                .then_some(Self(session.caller))
                .ok_or(ApiError::Forbidden)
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
