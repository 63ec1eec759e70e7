//! Turns a rejected receipt or sale into a rejected payment.

use anyhow::Result;
use wafi_protocol::errors::{Rejection, RejectionCode};
use wafi_protocol::mutations::{Mutation, NewInvoice, NewReceipt};
use wafi_protocol::records::{
    NotificationContent, PaymentKind, RejectedPayment, RejectedPaymentNotice, RejectedPaymentSource,
};
use wafi_protocol::values::Amount;

use super::resolve::is_rebuilt;
use super::store::{is_recorded, load_rejected_payments, save_rejected_payment};
use crate::ledger::context::MutationContext;
use crate::ledger::invoices::rules::check_terms;
use crate::ledger::receipts::{check_shape, sum_lines};
use crate::ledger::representatives::reset_scopes;
use crate::ledger::transaction::ShopTransaction;
use crate::notifications::inbox::Notice;

/// The money that `mutation` says was received, if it is well-formed and says so.
pub fn extract_rejected_payment(
    mutation: &Mutation,
    context: &MutationContext,
    rejection: &Rejection,
) -> Option<RejectedPayment> {
    if rejection.code == RejectionCode::Forbidden {
        return None;
    }
    match mutation {
        Mutation::ReceiptCreate(input)
            if input.kind == PaymentKind::Payment && check_shape(input, context).is_ok() =>
        {
            Some(build_from_receipt(input, context, rejection))
        }
        Mutation::InvoiceCreate(input) if check_terms(input).is_ok() => {
            build_from_down_payment(input, context, rejection)
        }
        _ => None,
    }
}

pub async fn keep_rejected_payment(
    transaction: &mut ShopTransaction<'_>,
    context: &MutationContext,
    mut payment: RejectedPayment,
) -> Result<()> {
    if is_recorded(&mut transaction.reader(), payment.id).await? {
        return Ok(());
    }
    match load_rejected_payments(&mut transaction.reader(), &[payment.id])
        .await?
        .pop()
    {
        // A resolution that came back first after a restore left a stand-in for this record.
        Some(previous)
            if context.is_resend && is_rebuilt(&previous) && previous.amount == payment.amount =>
        {
            payment.resolution = previous.resolution;
        }
        // Only the merchant's retry may correct what someone is said to hold.
        Some(previous) if previous.resolution.is_some() || context.scope.rep_id().is_some() => {
            return Ok(());
        }
        Some(previous) => {
            if previous.rep_id != payment.rep_id {
                reset_scopes(transaction, &[previous.rep_id]).await?;
            }
            payment.author_rep_id = previous.author_rep_id;
            payment.created_at = previous.created_at;
        }
        None => {
            let content = NotificationContent::PaymentRejected(RejectedPaymentNotice {
                rejected_payment_id: payment.id,
                currency: payment.currency,
                amount: payment.amount,
            });
            transaction.add_notice(
                Notice::new(None, payment.id, "rejected", content).with_push(!context.is_resend),
            );
        }
    }
    save_rejected_payment(transaction, &payment).await
}

pub fn build_from_receipt(
    input: &NewReceipt,
    context: &MutationContext,
    rejection: &Rejection,
) -> RejectedPayment {
    RejectedPayment {
        id: input.id,
        source: RejectedPaymentSource::Receipt,
        number: input.number.clone(),
        customer_id: input.customer_id,
        currency: input.currency,
        amount: Amount(sum_lines(&input.payments)),
        method: input.method,
        date: input.date,
        rep_id: context.scope.rep_id().or(input.rep_id),
        author_rep_id: context.scope.rep_id(),
        payments: input.payments.clone(),
        rejection: rejection.clone(),
        resolution: None,
        created_at: context.timestamp,
    }
}

fn build_from_down_payment(
    input: &NewInvoice,
    context: &MutationContext,
    rejection: &Rejection,
) -> Option<RejectedPayment> {
    if input.is_existing_contract || input.down_payment.0.is_zero() {
        return None;
    }
    Some(RejectedPayment {
        id: input.id,
        source: RejectedPaymentSource::DownPayment,
        number: input.down_payment_receipt_number.clone()?,
        customer_id: Some(input.customer_id),
        currency: input.currency,
        amount: input.down_payment,
        method: input.down_payment_method,
        date: input.sale_date,
        rep_id: None,
        author_rep_id: None,
        payments: Vec::new(),
        rejection: rejection.clone(),
        resolution: None,
        created_at: context.timestamp,
    })
}
