//! Clearances of settled invoices, numbered 1, 2, 3 per shop.

use anyhow::Result;
use uuid::Uuid;
use wafi_protocol::errors::{Rejection, RejectionCode};
use wafi_protocol::mutations::NewClearance;
use wafi_protocol::records::{
    Clearance, ClearanceNotice, Invoice, NotificationContent, PaymentTargetType, RecordType,
};

use super::checks::{check_past_date, require};
use super::context::{MutationContext, MutationOutcome};
use super::payment_targets::require_payment_target;
use super::rows::ShopReader;
use super::transaction::ShopTransaction;
use super::versions::Audience;
use crate::notifications::inbox::Notice;

pub async fn load_clearances(reader: &mut ShopReader<'_>, ids: &[Uuid]) -> Result<Vec<Clearance>> {
    reader
        .fetch_by_ids(
            "SELECT * FROM clearances WHERE shop_id = $1 AND id = ANY($2)",
            ids,
            |row| {
                Ok(Clearance {
                    id: row.get("id")?,
                    invoice_id: row.get("invoice_id")?,
                    number: row.get("number")?,
                    date: row.get("date")?,
                    revoked_at: row.get("revoked_at")?,
                    created_at: row.get("created_at")?,
                })
            },
        )
        .await
}

pub async fn create_clearance(
    transaction: &mut ShopTransaction<'_>,
    context: &MutationContext,
    input: &NewClearance,
) -> MutationOutcome {
    check_past_date(input.date, transaction.today, "date")?;
    let reader = &mut transaction.reader();
    let invoice = require_payment_target(
        reader,
        PaymentTargetType::Invoice,
        input.invoice_id,
        "invoiceId",
    )
    .await?;
    require(
        !invoice.is_closed,
        RejectionCode::InvoiceCancelled,
        "invoiceId",
    )?;
    require(
        !invoice.is_written_off(),
        RejectionCode::InvoiceWrittenOff,
        "invoiceId",
    )?;
    require(
        invoice.remaining_amount().is_zero(),
        RejectionCode::InvoiceNotSettled,
        "invoiceId",
    )?;
    if has_valid_clearance(reader, input.invoice_id).await? {
        return Ok(());
    }

    // A rejection rolls the counter back with the mutation's savepoint, so numbers have no gaps.
    let number: Option<i32> = sqlx::query_scalar(
        "WITH shop AS (
             UPDATE shops SET last_clearance_number = last_clearance_number + 1 WHERE id = $1
             RETURNING last_clearance_number
         )
         INSERT INTO clearances (shop_id, id, invoice_id, number, date, created_at)
         SELECT $1, $2, $3, last_clearance_number, $4, $5 FROM shop
         ON CONFLICT (shop_id, id) DO NOTHING RETURNING number",
    )
    .bind(transaction.shop_id)
    .bind(input.id)
    .bind(input.invoice_id)
    .bind(input.date)
    .bind(context.timestamp)
    .fetch_optional(&mut *transaction.database)
    .await?;
    let number =
        number.ok_or_else(|| Rejection::new(RejectionCode::AlreadyExists).with_field("id"))?;
    transaction.mark_changed(
        RecordType::Clearance,
        input.id,
        Audience::for_customer(invoice.customer_id),
    );
    let content = NotificationContent::ClearanceIssued(ClearanceNotice {
        invoice_id: input.invoice_id,
        number,
    });
    transaction.add_notice(
        Notice::new(invoice.customer_id, input.id, "issued", content).with_push(!context.is_resend),
    );
    Ok(())
}

pub async fn revoke_clearances(
    transaction: &mut ShopTransaction<'_>,
    context: &MutationContext,
    invoice_ids: &[Uuid],
    customer_id: Option<Uuid>,
) -> Result<()> {
    let clearance_ids: Vec<Uuid> = sqlx::query_scalar(
        "UPDATE clearances SET revoked_at = $3
         WHERE shop_id = $1 AND invoice_id = ANY($2) AND revoked_at IS NULL RETURNING id",
    )
    .bind(transaction.shop_id)
    .bind(invoice_ids)
    .bind(context.timestamp)
    .fetch_all(&mut *transaction.database)
    .await?;
    for clearance_id in clearance_ids {
        transaction.mark_changed(
            RecordType::Clearance,
            clearance_id,
            Audience::for_customer(customer_id),
        );
    }
    Ok(())
}

pub async fn delete_clearances(
    transaction: &mut ShopTransaction<'_>,
    invoice: &Invoice,
) -> Result<()> {
    let clearance_ids: Vec<Uuid> = sqlx::query_scalar(
        "DELETE FROM clearances WHERE shop_id = $1 AND invoice_id = $2 RETURNING id",
    )
    .bind(transaction.shop_id)
    .bind(invoice.id)
    .fetch_all(&mut *transaction.database)
    .await?;
    for clearance_id in clearance_ids {
        transaction.mark_deleted(
            RecordType::Clearance,
            clearance_id,
            Audience::for_customer(invoice.customer_id),
        );
    }
    Ok(())
}

async fn has_valid_clearance(reader: &mut ShopReader<'_>, invoice_id: Uuid) -> Result<bool> {
    Ok(sqlx::query_scalar(
        "SELECT EXISTS (SELECT FROM clearances WHERE shop_id = $1 AND invoice_id = $2 AND revoked_at IS NULL)",
    )
    .bind(reader.shop_id)
    .bind(invoice_id)
    .fetch_one(&mut *reader.connection)
    .await?)
}
