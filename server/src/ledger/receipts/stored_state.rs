//! What the checks of a run of new receipts read, in one round trip.

use anyhow::{Context, Result};
use sqlx::AssertSqlSafe;
use uuid::Uuid;
use wafi_protocol::values::DocumentNumber;

use crate::ledger::payment_targets::{PAYMENT_TARGETS_SQL, PaymentTargets, read_payment_target};
use crate::ledger::rows::ShopReader;

/// Those of a run's receipt ids and numbers that the shop has stored before, which is usually none.
pub struct KnownKeys {
    pub receipt_ids: Vec<Uuid>,
    pub pending_void_ids: Vec<Uuid>,
    pub rejected_payment_ids: Vec<Uuid>,
    pub numbers: Vec<DocumentNumber>,
}

const KNOWN_KEYS_SQL: &str = "
    SELECT ARRAY(
               SELECT receipt.id FROM UNNEST($3) AS requested (id),
               LATERAL (SELECT id FROM receipts WHERE shop_id = $1 AND id = requested.id LIMIT 1) AS receipt
           ) AS receipt_ids,
           ARRAY(SELECT receipt_id FROM pending_voids WHERE shop_id = $1 AND receipt_id = ANY($3))
               AS pending_void_ids,
           ARRAY(SELECT id FROM rejected_payments WHERE shop_id = $1 AND id = ANY($3))
               AS rejected_payment_ids,
           ARRAY(
               SELECT used.number FROM UNNEST($4) AS requested (number),
               LATERAL (SELECT number FROM document_numbers
                        WHERE shop_id = $1 AND sequence = 'receipt' AND number = requested.number LIMIT 1) AS used
           ) AS numbers";

pub async fn load_stored_state(
    reader: &mut ShopReader<'_>,
    receipt_ids: &[Uuid],
    numbers: &[&DocumentNumber],
    mut target_ids: Vec<Uuid>,
) -> Result<(KnownKeys, PaymentTargets)> {
    target_ids.sort_unstable();
    target_ids.dedup();
    // The join gives one row of keys, and one row per target with NULL keys.
    let sql = format!(
        "SELECT * FROM ({KNOWN_KEYS_SQL}) AS keys FULL JOIN ({PAYMENT_TARGETS_SQL}) AS targets ON false"
    );
    let query = sqlx::query(AssertSqlSafe(sql))
        .bind(reader.shop_id)
        .bind(target_ids)
        .bind(receipt_ids)
        .bind(numbers);
    let (mut keys, mut targets) = (None, PaymentTargets::new());
    reader
        .fetch(query, |row| {
            match row.get("receipt_ids")? {
                Some(receipt_ids) => {
                    keys = Some(KnownKeys {
                        receipt_ids,
                        pending_void_ids: row.get("pending_void_ids")?,
                        rejected_payment_ids: row.get("rejected_payment_ids")?,
                        numbers: row.get("numbers")?,
                    });
                }
                None => targets.extend([read_payment_target(row)?]),
            }
            Ok(())
        })
        .await?;
    Ok((keys.context("the row of keys is missing")?, targets))
}
