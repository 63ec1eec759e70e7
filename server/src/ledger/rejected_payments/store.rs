//! The `rejected_payments` table.

use anyhow::Result;
use sqlx::types::Json;
use uuid::Uuid;
use wafi_protocol::records::{RecordType, RejectedPayment};

use crate::ledger::rows::ShopReader;
use crate::ledger::transaction::ShopTransaction;
use crate::ledger::versions::Audience;

pub async fn load_rejected_payments(
    reader: &mut ShopReader<'_>,
    ids: &[Uuid],
) -> Result<Vec<RejectedPayment>> {
    reader
        .fetch_by_ids(
            "SELECT * FROM rejected_payments WHERE shop_id = $1 AND id = ANY($2)",
            ids,
            |row| {
                Ok(RejectedPayment {
                    id: row.get("id")?,
                    source: row.get("source")?,
                    number: row.get("number")?,
                    customer_id: row.get("customer_id")?,
                    currency: row.get("currency")?,
                    amount: row.get("amount")?,
                    method: row.get("method")?,
                    date: row.get("date")?,
                    rep_id: row.get("rep_id")?,
                    author_rep_id: row.get("author_rep_id")?,
                    payments: row.get::<Json<_>>("payments")?.0,
                    rejection: row.get::<Json<_>>("rejection")?.0,
                    resolution: row.get::<Option<Json<_>>>("resolution")?.map(|json| json.0),
                    created_at: row.get("created_at")?,
                })
            },
        )
        .await
}

/// Whether a receipt or invoice with this id was accepted, so that its money already counts.
pub async fn is_recorded(reader: &mut ShopReader<'_>, record_id: Uuid) -> Result<bool> {
    Ok(sqlx::query_scalar(
        "SELECT EXISTS (SELECT FROM receipts WHERE shop_id = $1 AND id = $2)
             OR EXISTS (SELECT FROM invoices WHERE shop_id = $1 AND id = $2)",
    )
    .bind(reader.shop_id)
    .bind(record_id)
    .fetch_one(&mut *reader.connection)
    .await?)
}

pub async fn save_rejected_payment(
    transaction: &mut ShopTransaction<'_>,
    payment: &RejectedPayment,
) -> Result<()> {
    sqlx::query(
        "INSERT INTO rejected_payments (shop_id, id, source, number, customer_id, currency, amount, method,
             date, rep_id, author_rep_id, payments, rejection, resolution, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15)
         ON CONFLICT (shop_id, id) DO UPDATE
         SET source = $3, number = $4, customer_id = $5, currency = $6, amount = $7, method = $8,
             date = $9, rep_id = $10, author_rep_id = $11, payments = $12, rejection = $13, resolution = $14,
             created_at = $15",
    )
    .bind(transaction.shop_id)
    .bind(payment.id)
    .bind(payment.source)
    .bind(&payment.number)
    .bind(payment.customer_id)
    .bind(payment.currency)
    .bind(payment.amount)
    .bind(payment.method)
    .bind(payment.date)
    .bind(payment.rep_id)
    .bind(payment.author_rep_id)
    .bind(Json(&payment.payments))
    .bind(Json(&payment.rejection))
    .bind(payment.resolution.as_ref().map(Json))
    .bind(payment.created_at)
    .execute(&mut *transaction.database)
    .await?;
    // A representative who returned the money needs the record for their cash on hand. Its author
    // is either its collector or the merchant, so the second column is free for them.
    let returner_id = payment
        .resolution
        .as_ref()
        .and_then(|resolution| resolution.returned_by_rep_id);
    let audience = Audience {
        customer_id: None,
        rep_id: payment.rep_id,
        author_rep_id: returner_id.or(payment.author_rep_id),
    };
    transaction.mark_changed(RecordType::RejectedPayment, payment.id, audience);
    Ok(())
}
