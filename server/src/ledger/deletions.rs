//! The traces that deleted customers and invoices leave. A trace has the id of its record.

use anyhow::Result;
use uuid::Uuid;
use wafi_protocol::records::{Deletion, RecordType};

use super::rows::{ShopReader, encrypt};
use super::transaction::ShopTransaction;
use super::versions::Audience;

pub async fn load_deletions(reader: &mut ShopReader<'_>, ids: &[Uuid]) -> Result<Vec<Deletion>> {
    reader
        .fetch_by_ids(
            "SELECT * FROM deletions WHERE shop_id = $1 AND id = ANY($2)",
            ids,
            |row| {
                Ok(Deletion {
                    id: row.get("id")?,
                    target_type: row.get("target_type")?,
                    label: row.decrypt("label")?,
                    number: row.get("number")?,
                    currency: row.get("currency")?,
                    amount: row.get("amount")?,
                    device_code: row.get("device_code")?,
                    created_at: row.get("created_at")?,
                })
            },
        )
        .await
}

/// Replaces an earlier trace, since an import can create a deleted customer's id again.
pub async fn save_deletion(
    transaction: &mut ShopTransaction<'_>,
    deletion: &Deletion,
) -> Result<()> {
    sqlx::query(
        "INSERT INTO deletions (shop_id, id, target_type, label, number, currency, amount, device_code, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
         ON CONFLICT (shop_id, id) DO UPDATE
         SET target_type = $3, label = $4, number = $5, currency = $6, amount = $7, device_code = $8,
             created_at = $9",
    )
    .bind(transaction.shop_id)
    .bind(deletion.id)
    .bind(deletion.target_type)
    .bind(encrypt(transaction.cipher, &deletion.label)?)
    .bind(&deletion.number)
    .bind(deletion.currency)
    .bind(deletion.amount)
    .bind(&deletion.device_code)
    .bind(deletion.created_at)
    .execute(&mut *transaction.database)
    .await?;
    transaction.mark_changed(RecordType::Deletion, deletion.id, Audience::default());
    Ok(())
}
