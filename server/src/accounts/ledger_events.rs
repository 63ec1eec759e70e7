//! What the ledger records about account events. Each runs in a transaction that holds the shop's lock.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;
use wafi_protocol::accounts::AccountSummary;
use wafi_protocol::records::RecordType;

use crate::error::ApiError;
use crate::ledger::transaction::{Audience, Change, store_versions};
use crate::live::{ChangeSignal, send_signal};

pub async fn record_shop_opened(
    connection: &mut PgConnection,
    shop_id: Uuid,
) -> Result<(), ApiError> {
    let change = Change {
        record_type: RecordType::Shop,
        record_id: shop_id,
        audience: Audience::default(),
        is_deleted: false,
    };
    store_versions(connection, shop_id, &[change]).await?;
    Ok(())
}

/// Shows the merchant that a representative or customer has signed in for the first time.
pub async fn record_sign_in(
    connection: &mut PgConnection,
    account: &AccountSummary,
    now: DateTime<Utc>,
) -> Result<(), ApiError> {
    let (record_type, record_id, audience, sql) = match (account.rep_id, account.customer_id) {
        (Some(rep_id), _) => (
            RecordType::Representative,
            rep_id,
            Audience::for_rep(rep_id),
            "UPDATE representatives SET signed_in_at = $3 WHERE shop_id = $1 AND id = $2 AND signed_in_at IS NULL",
        ),
        (_, Some(customer_id)) => (
            RecordType::Customer,
            customer_id,
            Audience::for_customer(customer_id),
            "UPDATE customers SET signed_in_at = $3 WHERE shop_id = $1 AND id = $2 AND signed_in_at IS NULL",
        ),
        (None, None) => return Ok(()),
    };
    let result = sqlx::query(sql)
        .bind(account.shop_id)
        .bind(record_id)
        .bind(now)
        .execute(&mut *connection)
        .await?;
    if result.rows_affected() == 1 {
        let changes = [Change {
            record_type,
            record_id,
            audience,
            is_deleted: false,
        }];
        store_versions(connection, account.shop_id, &changes).await?;
        send_signal(connection, &ChangeSignal::for_staff(account.shop_id)).await?;
    }
    Ok(())
}
