//! What the ledger records about account events. Each runs in a transaction that holds the shop's lock.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;
use wafi_protocol::accounts::Role;
use wafi_protocol::records::RecordType;

use crate::error::ApiError;
use crate::ledger::versions::{Audience, Change, store_version};
use crate::live::{ChangeSignal, send_signals};

pub async fn record_shop_opened(
    connection: &mut PgConnection,
    shop_id: Uuid,
) -> Result<(), ApiError> {
    let change = Change::new(RecordType::Shop, shop_id, Audience::default());
    Ok(store_version(connection, shop_id, change).await?)
}

/// Shows the merchant that a representative or customer has signed in for the first time or, with
/// `None`, has deleted the account.
pub async fn set_signed_in_at(
    connection: &mut PgConnection,
    shop_id: Uuid,
    role: Role,
    record_id: Uuid,
    signed_in_at: Option<DateTime<Utc>>,
) -> Result<(), ApiError> {
    let (record_type, audience, sql) = match role {
        Role::Rep => (
            RecordType::Representative,
            Audience::for_rep(record_id),
            "UPDATE representatives SET signed_in_at = $3
             WHERE shop_id = $1 AND id = $2 AND (signed_in_at IS NULL) <> ($3 IS NULL)",
        ),
        Role::Customer => (
            RecordType::Customer,
            Audience::for_customer(record_id),
            "UPDATE customers SET signed_in_at = $3
             WHERE shop_id = $1 AND id = $2 AND (signed_in_at IS NULL) <> ($3 IS NULL)",
        ),
        Role::Merchant => return Ok(()),
    };
    let result = sqlx::query(sql)
        .bind(shop_id)
        .bind(record_id)
        .bind(signed_in_at)
        .execute(&mut *connection)
        .await?;
    if result.rows_affected() == 1 {
        let change = Change::new(record_type, record_id, audience);
        store_version(connection, shop_id, change).await?;
        send_signals(connection, &[ChangeSignal::for_staff(shop_id)]).await?;
    }
    Ok(())
}
