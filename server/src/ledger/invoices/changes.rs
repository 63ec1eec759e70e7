//! The mutations of an invoice that exists.

use uuid::Uuid;
use wafi_protocol::errors::{Rejection, RejectionCode};
use wafi_protocol::mutations::{InvoiceCancel, InvoiceReschedule, InvoiceUpdate};
use wafi_protocol::records::{
    Cancellation, Deletion, DeletionTargetType, Invoice, PaymentKind, PaymentTargetType,
    ReplacedSchedule,
};

use super::costs::Purchases;
use super::rules::check_reschedule;
use super::store::{delete_invoice_row, load_invoices, replace_installments, save_invoice_changes};
use crate::ledger::checks::{check_amount, check_past_date, require};
use crate::ledger::context::{MutationContext, MutationError, MutationOutcome, Verdict};
use crate::ledger::field_writes::keep_winning_fields;
use crate::ledger::payment_targets::{PaymentTarget, require_payment_target};
use crate::ledger::transaction::ShopTransaction;
use crate::ledger::{clearances, deletions, receipts};

pub async fn update_invoice(
    transaction: &mut ShopTransaction<'_>,
    context: &MutationContext,
    update: &InvoiceUpdate,
) -> MutationOutcome {
    let previous = require_invoice(transaction, update.id).await?;
    let mut update = update.clone();
    if update.cost.is_some() || update.purchase_id.is_some() {
        // Writing both or neither gives the two one timestamp, so they win or lose together.
        update.cost = Some(update.cost.flatten());
        update.purchase_id = Some(update.purchase_id.flatten());
    }
    let update = keep_winning_fields(transaction, context, update.id, &update).await?;
    let mut invoice = previous.clone();
    invoice.item = update.item.unwrap_or(invoice.item);
    invoice.notes = update.notes.unwrap_or(invoice.notes);
    invoice.cost = update.cost.unwrap_or(invoice.cost);
    invoice.purchase_id = update.purchase_id.unwrap_or(invoice.purchase_id);

    if (invoice.cost, invoice.purchase_id) != (previous.cost, previous.purchase_id) {
        // A resent update was accepted once, so the cancellation came after it.
        require(
            invoice.cancellation.is_none() || context.is_resend,
            RejectionCode::InvoiceCancelled,
            "id",
        )?;
        let mut purchases =
            Purchases::load(&mut transaction.reader(), invoice.purchase_id.as_slice()).await?;
        purchases.release_cost(&previous);
        purchases.take_cost(&invoice)?;
    }
    Ok(save_invoice_changes(transaction, &invoice).await?)
}

pub async fn reschedule_invoice(
    transaction: &mut ShopTransaction<'_>,
    context: &MutationContext,
    input: &InvoiceReschedule,
) -> MutationOutcome {
    let (mut invoice, target) = require_invoice_with_payments(transaction, input.id).await?;
    // After a restore, later payments can come back before the reschedule does.
    let is_same_paid_total = target.paid_total() == input.paid_total.0 || context.is_resend;
    check_unchanged(&invoice, input.schedule_version, is_same_paid_total)?;
    check_reschedule(&invoice, &input.installments, input.paid_total.0)?;

    invoice.schedule_history.push(ReplacedSchedule {
        installments: std::mem::replace(&mut invoice.installments, input.installments.clone()),
        replaced_at: context.timestamp,
        reason: Some(input.reason.clone()),
        device_code: Some(context.device_code.clone()),
    });
    replace_installments(transaction, &invoice).await?;
    Ok(save_invoice_changes(transaction, &invoice).await?)
}

pub async fn cancel_invoice(
    transaction: &mut ShopTransaction<'_>,
    context: &MutationContext,
    input: &InvoiceCancel,
) -> MutationOutcome {
    let (mut invoice, target) = require_invoice_with_payments(transaction, input.id).await?;
    check_unchanged(
        &invoice,
        input.schedule_version,
        target.paid_total() == input.paid_total.0,
    )?;
    check_past_date(input.date, transaction.today, "date")?;
    check_amount(input.refund, invoice.currency, "refund")?;
    let refundable_amount = invoice.down_payment.0
        + target.sum_payments(|kind| {
            matches!(kind, PaymentKind::Payment | PaymentKind::OpeningBalance)
        });
    require(
        input.refund.0 <= refundable_amount,
        RejectionCode::RefundTooLarge,
        "refund",
    )
    .map_err(|rejection| rejection.with_amount(refundable_amount, invoice.currency))?;

    invoice.cancellation = Some(Cancellation {
        date: input.date,
        refund: input.refund,
        refund_method: input.refund_method,
        cancelled_at: context.timestamp,
        reason: Some(input.reason.clone()),
        device_code: Some(context.device_code.clone()),
    });
    Ok(save_invoice_changes(transaction, &invoice).await?)
}

pub async fn delete_invoice(
    transaction: &mut ShopTransaction<'_>,
    context: &MutationContext,
    invoice_id: Uuid,
) -> MutationOutcome {
    let invoice = require_invoice(transaction, invoice_id).await?;
    let invoice_receipts =
        receipts::load_invoice_receipts(&mut transaction.reader(), invoice_id).await?;
    let has_only_opening_balances = invoice_receipts
        .iter()
        .all(|receipt| receipt.kind == PaymentKind::OpeningBalance && receipt.payments.len() == 1);
    require(has_only_opening_balances, RejectionCode::RecordInUse, "id")?;

    receipts::delete_receipts(transaction, &invoice_receipts).await?;
    clearances::delete_clearances(transaction, &invoice).await?;
    delete_invoice_row(transaction, &invoice).await?;
    let deletion = Deletion {
        id: invoice_id,
        target_type: DeletionTargetType::Invoice,
        label: invoice.item,
        number: Some(invoice.number),
        currency: Some(invoice.currency),
        amount: Some(invoice.total_amount),
        device_code: context.device_code.clone(),
        created_at: context.timestamp,
    };
    Ok(deletions::save_deletion(transaction, &deletion).await?)
}

async fn require_invoice(
    transaction: &mut ShopTransaction<'_>,
    invoice_id: Uuid,
) -> Result<Invoice, MutationError> {
    let invoice = load_invoices(&mut transaction.reader(), &[invoice_id])
        .await?
        .pop();
    Ok(invoice.ok_or_else(|| Rejection::not_found("id"))?)
}

async fn require_invoice_with_payments(
    transaction: &mut ShopTransaction<'_>,
    invoice_id: Uuid,
) -> Result<(Invoice, PaymentTarget), MutationError> {
    let invoice = require_invoice(transaction, invoice_id).await?;
    let target = require_payment_target(
        &mut transaction.reader(),
        PaymentTargetType::Invoice,
        invoice_id,
        "id",
    )
    .await?;
    Ok((invoice, target))
}

fn check_unchanged(invoice: &Invoice, schedule_version: i32, is_same_paid_total: bool) -> Verdict {
    require(
        invoice.cancellation.is_none(),
        RejectionCode::InvoiceCancelled,
        "id",
    )?;
    let is_same_schedule = usize::try_from(schedule_version) == Ok(invoice.schedule_history.len());
    require(
        is_same_schedule,
        RejectionCode::InvoiceChanged,
        "scheduleVersion",
    )?;
    require(
        is_same_paid_total,
        RejectionCode::InvoiceChanged,
        "paidTotal",
    )
}
