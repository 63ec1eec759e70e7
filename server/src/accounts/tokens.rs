//! Signed tokens. Expiry is checked against the server's `Clock`, not by the JWT library.

use anyhow::Context;
use chrono::{DateTime, TimeDelta, Utc};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::de::DeserializeOwned;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::Destination;
use crate::crypto::SecretKey;
use crate::error::ApiError;

const SESSION_AUDIENCE: &str = "session";
const SELECTION_AUDIENCE: &str = "selection";
const SESSION_TOKEN_LIFETIME: TimeDelta = TimeDelta::days(30);
const SELECTION_TOKEN_LIFETIME: TimeDelta = TimeDelta::minutes(10);
const RENEWAL_AGE: TimeDelta = TimeDelta::days(1);

#[derive(Clone, Serialize, Deserialize)]
pub(super) struct SessionClaims {
    #[serde(rename = "sub")]
    pub account_id: Uuid,
    #[serde(rename = "sid")]
    pub session_id: Uuid,
    aud: String,
    exp: i64,
}

impl SessionClaims {
    pub fn is_expired(&self, now: DateTime<Utc>) -> bool {
        self.exp <= now.timestamp()
    }

    pub fn is_due_for_renewal(&self, now: DateTime<Utc>) -> bool {
        self.is_expired(now + SESSION_TOKEN_LIFETIME - RENEWAL_AGE)
    }
}

#[derive(Clone, Serialize, Deserialize)]
struct SelectionClaims {
    sub: String,
    aud: String,
    exp: i64,
}

pub struct TokenSigner {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
}

impl TokenSigner {
    pub fn new(secret: &SecretKey) -> anyhow::Result<Self> {
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret)?,
            decoding_key: DecodingKey::from_secret(secret)?,
        })
    }

    pub(super) fn issue_session_token(
        &self,
        account_id: Uuid,
        session_id: Uuid,
        now: DateTime<Utc>,
    ) -> Result<String, ApiError> {
        self.encode_claims(&SessionClaims {
            account_id,
            session_id,
            aud: SESSION_AUDIENCE.into(),
            exp: (now + SESSION_TOKEN_LIFETIME).timestamp(),
        })
    }

    /// Accepts an expired token, whose device must still learn of a revocation or a deletion.
    pub(super) fn decode_session_token(&self, token: &str) -> Result<SessionClaims, ApiError> {
        self.decode_claims(token, SESSION_AUDIENCE)
    }

    pub(super) fn issue_selection_token(
        &self,
        destination: &Destination,
        now: DateTime<Utc>,
    ) -> Result<String, ApiError> {
        self.encode_claims(&SelectionClaims {
            sub: destination.as_str().into(),
            aud: SELECTION_AUDIENCE.into(),
            exp: (now + SELECTION_TOKEN_LIFETIME).timestamp(),
        })
    }

    /// Returns the destination whose code was verified.
    pub(super) fn verify_selection_token(
        &self,
        token: &str,
        now: DateTime<Utc>,
    ) -> Result<Destination, ApiError> {
        let claims: SelectionClaims = self.decode_claims(token, SELECTION_AUDIENCE)?;
        if claims.exp <= now.timestamp() {
            return Err(ApiError::TokenExpired);
        }
        Destination::parse(&claims.sub)
    }

    fn encode_claims(&self, claims: &impl Serialize) -> Result<String, ApiError> {
        let token =
            jsonwebtoken::encode(&Header::new(Algorithm::HS256), claims, &self.encoding_key)
                .context("token signing failed")?;
        Ok(token)
    }

    fn decode_claims<T: Clone + DeserializeOwned>(
        &self,
        token: &str,
        audience: &str,
    ) -> Result<T, ApiError> {
        let mut validation = Validation::new(Algorithm::HS256);
        validation.validate_exp = false;
        validation.set_audience(&[audience]);
        jsonwebtoken::decode(token, &self.decoding_key, &validation)
            .map(|data| data.claims)
            .map_err(|_| ApiError::TokenExpired)
    }
}
