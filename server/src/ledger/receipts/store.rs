//! The `receipts`, `payments` and `pending_voids` tables.

use std::collections::HashMap;

use anyhow::{Context, Result};
use uuid::Uuid;
use wafi_protocol::records::{Payment, Receipt, RecordType, Void};

use crate::ledger::attachments::delete_owned_attachments;
use crate::ledger::rows::{ShopReader, collect_column, encrypt_column};
use crate::ledger::transaction::ShopTransaction;
use crate::ledger::versions::Audience;
use crate::ledger::voids::{read_void, store_void};

pub struct AuthoredReceipt {
    pub receipt: Receipt,
    /// The recording device, which differs from the number's prefix for a re-entered receipt.
    pub device_code: String,
}

pub async fn load_receipts(reader: &mut ShopReader<'_>, ids: &[Uuid]) -> Result<Vec<Receipt>> {
    let mut payments = load_payments(reader, ids).await?;
    let sql = "SELECT receipt.* FROM UNNEST($2) AS requested (id),
               LATERAL (SELECT * FROM receipts WHERE shop_id = $1 AND id = requested.id LIMIT 1) AS receipt";
    reader
        .fetch_by_ids(sql, ids, |row| {
            let id = row.get("id")?;
            Ok(Receipt {
                id,
                number: row.get("number")?,
                customer_id: row.get("customer_id")?,
                kind: row.get("kind")?,
                currency: row.get("currency")?,
                method: row.get("method")?,
                date: row.get("date")?,
                rep_id: row.get("rep_id")?,
                author_rep_id: row.get("author_rep_id")?,
                payments: payments.remove(&id).unwrap_or_default(),
                note: row.decrypt("note")?,
                void: read_void(row)?,
                created_at: row.get("created_at")?,
            })
        })
        .await
}

/// Includes void receipts.
pub async fn load_invoice_receipts(
    reader: &mut ShopReader<'_>,
    invoice_id: Uuid,
) -> Result<Vec<Receipt>> {
    let sql = "SELECT receipt_id FROM payments WHERE shop_id = $1 AND target_id = ANY($2) AND target_type = 'invoice'";
    let receipt_ids: Vec<Uuid> = reader
        .fetch_by_ids(sql, &[invoice_id], |row| row.get("receipt_id"))
        .await?;
    load_receipts(reader, &receipt_ids).await
}

pub async fn queue_receipts(
    transaction: &mut ShopTransaction<'_>,
    authored: &[AuthoredReceipt],
) -> Result<()> {
    if authored.is_empty() {
        return Ok(());
    }
    let receipts = &collect_column(authored, |authored| &authored.receipt);
    let mut lines: Vec<(Uuid, i32, &Payment)> = Vec::new();
    for receipt in receipts {
        lines.extend(
            (0..)
                .zip(&receipt.payments)
                .map(|(index, payment)| (receipt.id, index, payment)),
        );
    }
    let notes = encrypt_column(transaction.cipher, receipts, |receipt| {
        receipt.note.as_ref()
    })?;
    transaction.writes.add(
            "INSERT INTO receipts (shop_id, id, number, customer_id, kind, currency, method, date, rep_id,
                 author_rep_id, device_code, note, created_at)
             SELECT $1, UNNEST(?), UNNEST(?), UNNEST(?), UNNEST(?), UNNEST(?), UNNEST(?),
                 UNNEST(?), UNNEST(?), UNNEST(?), UNNEST(?), UNNEST(?), UNNEST(?)",
    )
    .bind(collect_column(receipts, |receipt| receipt.id))
    .bind(collect_column(receipts, |receipt| &receipt.number))
    .bind(collect_column(receipts, |receipt| receipt.customer_id))
    .bind(collect_column(receipts, |receipt| receipt.kind))
    .bind(collect_column(receipts, |receipt| receipt.currency))
    .bind(collect_column(receipts, |receipt| receipt.method))
    .bind(collect_column(receipts, |receipt| receipt.date))
    .bind(collect_column(receipts, |receipt| receipt.rep_id))
    .bind(collect_column(receipts, |receipt| receipt.author_rep_id))
    .bind(collect_column(authored, |authored| &authored.device_code))
    .bind(notes)
    .bind(collect_column(receipts, |receipt| receipt.created_at));
    transaction.writes.add(
            "INSERT INTO payments (shop_id, receipt_id, index, target_type, target_id, amount, balance_after,
                 schedule_version, installment_index)
             SELECT $1, UNNEST(?), UNNEST(?), UNNEST(?), UNNEST(?), UNNEST(?), UNNEST(?), UNNEST(?), UNNEST(?)",
    )
    .bind(collect_column(&lines, |(receipt_id, _, _)| *receipt_id))
    .bind(collect_column(&lines, |(_, index, _)| *index))
    .bind(collect_column(&lines, |(_, _, payment)| payment.target_type))
    .bind(collect_column(&lines, |(_, _, payment)| payment.target_id))
    .bind(collect_column(&lines, |(_, _, payment)| payment.amount))
    .bind(collect_column(&lines, |(_, _, payment)| payment.balance_after))
    .bind(collect_column(&lines, |(_, _, payment)| payment.schedule_version))
    .bind(collect_column(&lines, |(_, _, payment)| payment.installment_index));
    for receipt in receipts {
        match receipt.void {
            Some(_) => {
                transaction.send_writes().await?;
                save_receipt_void(transaction, receipt).await?;
            }
            None => {
                transaction.mark_changed(RecordType::Receipt, receipt.id, get_audience(receipt))
            }
        }
    }
    Ok(())
}

pub async fn save_receipt_void(
    transaction: &mut ShopTransaction<'_>,
    receipt: &Receipt,
) -> Result<()> {
    let sql = "UPDATE receipts SET voided_at = $3, void_reason = $4, void_device_code = $5
               WHERE shop_id = $1 AND id = $2";
    store_void(
        transaction,
        sql,
        receipt.id,
        receipt.void.as_ref().context("receipt.void must be set")?,
    )
    .await?;
    transaction.mark_changed(RecordType::Receipt, receipt.id, get_audience(receipt));
    Ok(())
}

pub async fn delete_receipts(
    transaction: &mut ShopTransaction<'_>,
    receipts: &[Receipt],
) -> Result<()> {
    let ids = collect_column(receipts, |receipt| receipt.id);
    for receipt in receipts {
        sqlx::query("DELETE FROM receipts WHERE shop_id = $1 AND id = $2")
            .bind(transaction.shop_id)
            .bind(receipt.id)
            .execute(&mut *transaction.database)
            .await?;
        transaction.mark_deleted(RecordType::Receipt, receipt.id, get_audience(receipt));
    }
    delete_owned_attachments(transaction, &ids).await
}

pub async fn save_pending_void(
    transaction: &mut ShopTransaction<'_>,
    receipt_id: Uuid,
    void: &Void,
) -> Result<()> {
    let sql =
        "INSERT INTO pending_voids (shop_id, receipt_id, voided_at, void_reason, void_device_code)
               VALUES ($1, $2, $3, $4, $5) ON CONFLICT DO NOTHING";
    store_void(transaction, sql, receipt_id, void).await
}

pub async fn load_pending_voids(
    reader: &mut ShopReader<'_>,
    receipt_ids: &[Uuid],
) -> Result<HashMap<Uuid, Void>> {
    let sql = "SELECT * FROM pending_voids WHERE shop_id = $1 AND receipt_id = ANY($2)";
    let entries = reader
        .fetch_by_ids(sql, receipt_ids, |row| {
            Ok((
                row.get("receipt_id")?,
                read_void(row)?.context("pending_voids.voided_at is null")?,
            ))
        })
        .await?;
    Ok(HashMap::from_iter(entries))
}

async fn load_payments(
    reader: &mut ShopReader<'_>,
    receipt_ids: &[Uuid],
) -> Result<HashMap<Uuid, Vec<Payment>>> {
    let sql = "SELECT payment.* FROM UNNEST($2) AS requested (id),
               LATERAL (SELECT * FROM payments WHERE shop_id = $1 AND receipt_id = requested.id OFFSET 0) AS payment
               ORDER BY index";
    let mut payments: HashMap<Uuid, Vec<Payment>> = HashMap::new();
    reader
        .fetch_by_ids(sql, receipt_ids, |row| {
            payments
                .entry(row.get("receipt_id")?)
                .or_default()
                .push(Payment {
                    target_type: row.get("target_type")?,
                    target_id: row.get("target_id")?,
                    amount: row.get("amount")?,
                    balance_after: row.get("balance_after")?,
                    schedule_version: row.get("schedule_version")?,
                    installment_index: row.get("installment_index")?,
                });
            Ok(())
        })
        .await?;
    Ok(payments)
}

fn get_audience(receipt: &Receipt) -> Audience {
    Audience {
        customer_id: receipt.customer_id,
        rep_id: receipt.rep_id,
        author_rep_id: receipt.author_rep_id,
    }
}
