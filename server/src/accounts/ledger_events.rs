//! What the ledger records about account events. Each runs in a transaction that holds the shop's lock.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;
use wafi_protocol::accounts::AccountSummary;

use crate::crypto::ShopCipher;
use crate::error::ApiError;

pub async fn record_shop_opened(
    _connection: &mut PgConnection,
    _shop_id: Uuid,
) -> Result<(), ApiError> {
    Ok(())
}

pub async fn record_sign_in(
    _connection: &mut PgConnection,
    _cipher: &ShopCipher,
    _account: &AccountSummary,
    _now: DateTime<Utc>,
) -> Result<(), ApiError> {
    Ok(())
}
