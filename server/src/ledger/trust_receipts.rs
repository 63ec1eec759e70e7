//! Money that the shop holds for a depositor.

use anyhow::Result;
use uuid::Uuid;
use wafi_protocol::errors::{Rejection, RejectionCode};
use wafi_protocol::mutations::{NewTrustReceipt, TrustReceiptReturn, VoidRequest};
use wafi_protocol::records::{RecordType, TrustReceipt, TrustReturn};

use super::checks::{
    check_past_date, check_positive_amount, require, require_inserted, require_valid,
};
use super::context::{MutationContext, MutationError, MutationOutcome};
use super::numbers::{NumberRegistry, Sequence};
use super::rows::{ShopReader, encrypt, encrypt_optional};
use super::transaction::ShopTransaction;
use super::versions::Audience;
use super::voids::{build_void, read_void, store_void};

pub async fn load_trust_receipts(
    reader: &mut ShopReader<'_>,
    ids: &[Uuid],
) -> Result<Vec<TrustReceipt>> {
    reader
        .fetch_by_ids(
            "SELECT * FROM trust_receipts WHERE shop_id = $1 AND id = ANY($2)",
            ids,
            |row| {
                let returned = Option::zip(row.get("return_date")?, row.get("return_method")?);
                Ok(TrustReceipt {
                    id: row.get("id")?,
                    number: row.get("number")?,
                    depositor: row.decrypt("depositor")?,
                    phone: row.decrypt("phone")?,
                    purpose: row.decrypt("purpose")?,
                    currency: row.get("currency")?,
                    amount: row.get("amount")?,
                    method: row.get("method")?,
                    date: row.get("date")?,
                    is_opening_balance: row.get("is_opening_balance")?,
                    returned: returned.map(|(date, method)| TrustReturn { date, method }),
                    void: read_void(row)?,
                    created_at: row.get("created_at")?,
                })
            },
        )
        .await
}

pub async fn create_trust_receipt(
    transaction: &mut ShopTransaction<'_>,
    context: &MutationContext,
    input: &NewTrustReceipt,
) -> MutationOutcome {
    check_positive_amount(input.amount, input.currency, "amount")?;
    check_past_date(input.date, transaction.today, "date")?;
    let result = sqlx::query(
        "INSERT INTO trust_receipts (shop_id, id, number, depositor, phone, purpose, currency, amount,
             method, date, is_opening_balance, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12) ON CONFLICT DO NOTHING",
    )
    .bind(transaction.shop_id)
    .bind(input.id)
    .bind(&input.number)
    .bind(encrypt(transaction.cipher, &input.depositor)?)
    .bind(encrypt_optional(transaction.cipher, &input.phone)?)
    .bind(encrypt(transaction.cipher, &input.purpose)?)
    .bind(input.currency)
    .bind(input.amount)
    .bind(input.method)
    .bind(input.date)
    .bind(input.is_opening_balance)
    .bind(context.timestamp)
    .execute(&mut *transaction.database)
    .await?;
    require_inserted(result)?;
    let mut numbers = NumberRegistry::load(
        transaction,
        Sequence::TrustReceipt,
        vec![input.number.clone()],
    )
    .await?;
    numbers.check_unused(&input.number, "number")?;
    numbers.claim(&input.number);
    numbers.queue_claims(&mut transaction.writes);
    transaction.mark_changed(RecordType::TrustReceipt, input.id, Audience::default());
    Ok(())
}

pub async fn return_trust_receipt(
    transaction: &mut ShopTransaction<'_>,
    input: &TrustReceiptReturn,
) -> MutationOutcome {
    check_past_date(input.date, transaction.today, "date")?;
    let receipt = require_trust_receipt(transaction, input.id).await?;
    require(receipt.void.is_none(), RejectionCode::RecordVoided, "id")?;
    require(
        receipt.returned.is_none(),
        RejectionCode::AlreadyReturned,
        "id",
    )?;
    require_valid(
        input.date >= receipt.date,
        "date",
        "must not precede the date of the deposit",
    )?;
    sqlx::query("UPDATE trust_receipts SET return_date = $3, return_method = $4 WHERE shop_id = $1 AND id = $2")
        .bind(transaction.shop_id)
        .bind(input.id)
        .bind(input.date)
        .bind(input.method)
        .execute(&mut *transaction.database)
        .await?;
    transaction.mark_changed(RecordType::TrustReceipt, input.id, Audience::default());
    Ok(())
}

pub async fn void_trust_receipt(
    transaction: &mut ShopTransaction<'_>,
    context: &MutationContext,
    request: &VoidRequest,
) -> MutationOutcome {
    if require_trust_receipt(transaction, request.id)
        .await?
        .void
        .is_none()
    {
        let sql =
            "UPDATE trust_receipts SET voided_at = $3, void_reason = $4, void_device_code = $5
                   WHERE shop_id = $1 AND id = $2";
        store_void(transaction, sql, request.id, &build_void(request, context)).await?;
        transaction.mark_changed(RecordType::TrustReceipt, request.id, Audience::default());
    }
    Ok(())
}

async fn require_trust_receipt(
    transaction: &mut ShopTransaction<'_>,
    id: Uuid,
) -> Result<TrustReceipt, MutationError> {
    let receipt = load_trust_receipts(&mut transaction.reader(), &[id])
        .await?
        .pop();
    Ok(receipt.ok_or_else(|| Rejection::not_found("id"))?)
}
