//! Free debts, owed to the shop by a customer or by another person.

use anyhow::Result;
use uuid::Uuid;
use wafi_protocol::errors::{Rejection, RejectionCode};
use wafi_protocol::mutations::{DebtUpdate, NewDebt, VoidRequest};
use wafi_protocol::records::{Debt, PaymentTargetType, RecordType};

use super::checks::{
    check_date, check_past_date, check_positive_amount, require, require_inserted, require_valid,
};
use super::context::{MutationContext, MutationOutcome};
use super::customers::require_customer;
use super::field_writes::keep_winning_fields;
use super::payment_targets::require_payment_target;
use super::rows::{ShopReader, encrypt_optional};
use super::transaction::ShopTransaction;
use super::versions::Audience;
use super::voids::{build_void, read_void, store_void};

pub async fn load_debts(reader: &mut ShopReader<'_>, ids: &[Uuid]) -> Result<Vec<Debt>> {
    reader
        .fetch_by_ids(
            "SELECT * FROM debts WHERE shop_id = $1 AND id = ANY($2)",
            ids,
            |row| {
                Ok(Debt {
                    id: row.get("id")?,
                    customer_id: row.get("customer_id")?,
                    party_name: row.decrypt("party_name")?,
                    party_phone: row.decrypt("party_phone")?,
                    currency: row.get("currency")?,
                    amount: row.get("amount")?,
                    date: row.get("date")?,
                    due_date: row.get("due_date")?,
                    note: row.decrypt("note")?,
                    void: read_void(row)?,
                    created_at: row.get("created_at")?,
                })
            },
        )
        .await
}

pub async fn create_debt(
    transaction: &mut ShopTransaction<'_>,
    context: &MutationContext,
    input: &NewDebt,
) -> MutationOutcome {
    let has_one_debtor = input.customer_id.is_some() != input.party_name.is_some();
    require_valid(
        has_one_debtor,
        "customerId",
        "expected either customerId or partyName",
    )?;
    check_positive_amount(input.amount, input.currency, "amount")?;
    check_past_date(input.date, transaction.today, "date")?;
    if let Some(due_date) = input.due_date {
        check_date(due_date, "dueDate")?;
    }
    if let Some(customer_id) = input.customer_id {
        require_customer(transaction, context, customer_id, "customerId").await?;
    }
    let result = sqlx::query(
        "INSERT INTO debts (shop_id, id, customer_id, party_name, party_phone, currency, amount, date,
             due_date, note, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11) ON CONFLICT DO NOTHING",
    )
    .bind(transaction.shop_id)
    .bind(input.id)
    .bind(input.customer_id)
    .bind(encrypt_optional(transaction.cipher, &input.party_name)?)
    .bind(encrypt_optional(transaction.cipher, &input.party_phone)?)
    .bind(input.currency)
    .bind(input.amount)
    .bind(input.date)
    .bind(input.due_date)
    .bind(encrypt_optional(transaction.cipher, &input.note)?)
    .bind(context.timestamp)
    .execute(&mut *transaction.database)
    .await?;
    require_inserted(result)?;
    transaction.mark_changed(
        RecordType::Debt,
        input.id,
        Audience::for_customer(input.customer_id),
    );
    Ok(())
}

pub async fn update_debt(
    transaction: &mut ShopTransaction<'_>,
    context: &MutationContext,
    update: &DebtUpdate,
) -> MutationOutcome {
    if let Some(due_date) = update.due_date.flatten() {
        check_date(due_date, "dueDate")?;
    }
    let debt = load_debts(&mut transaction.reader(), &[update.id])
        .await?
        .pop();
    let debt = debt.ok_or_else(|| Rejection::not_found("id"))?;
    let update = keep_winning_fields(transaction, context, update.id, update).await?;
    sqlx::query("UPDATE debts SET due_date = $3, note = $4 WHERE shop_id = $1 AND id = $2")
        .bind(transaction.shop_id)
        .bind(debt.id)
        .bind(update.due_date.unwrap_or(debt.due_date))
        .bind(encrypt_optional(
            transaction.cipher,
            &update.note.unwrap_or(debt.note),
        )?)
        .execute(&mut *transaction.database)
        .await?;
    transaction.mark_changed(
        RecordType::Debt,
        debt.id,
        Audience::for_customer(debt.customer_id),
    );
    Ok(())
}

pub async fn void_debt(
    transaction: &mut ShopTransaction<'_>,
    context: &MutationContext,
    request: &VoidRequest,
) -> MutationOutcome {
    let debt = require_payment_target(
        &mut transaction.reader(),
        PaymentTargetType::Debt,
        request.id,
        "id",
    )
    .await?;
    if debt.is_closed {
        return Ok(());
    }
    require(debt.payments.is_empty(), RejectionCode::RecordInUse, "id")?;
    let sql = "UPDATE debts SET voided_at = $3, void_reason = $4, void_device_code = $5
               WHERE shop_id = $1 AND id = $2";
    store_void(transaction, sql, request.id, &build_void(request, context)).await?;
    transaction.mark_changed(
        RecordType::Debt,
        request.id,
        Audience::for_customer(debt.customer_id),
    );
    Ok(())
}
