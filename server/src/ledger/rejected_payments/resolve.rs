//! `rejected_payment.resolve`

use rust_decimal::Decimal;
use wafi_protocol::errors::{Rejection, RejectionCode};
use wafi_protocol::mutations::RejectedPaymentResolve;
use wafi_protocol::records::{PaymentKind, RejectedPayment, Resolution};
use wafi_protocol::values::Amount;

use super::keep::build_from_receipt;
use super::store::{load_rejected_payments, save_rejected_payment};
use crate::ledger::checks::{check_amount, check_past_date, require};
use crate::ledger::context::{MutationContext, MutationOutcome, Verdict};
use crate::ledger::receipts::{create_resolution_receipts, sum_lines};
use crate::ledger::representatives::find_rep_ids;
use crate::ledger::rows::collect_column;
use crate::ledger::transaction::ShopTransaction;

pub async fn resolve_rejected_payment(
    transaction: &mut ShopTransaction<'_>,
    context: &MutationContext,
    input: &RejectedPaymentResolve,
) -> MutationOutcome {
    let mut payment = load_rejected_payments(&mut transaction.reader(), &[input.id])
        .await?
        .pop()
        .or_else(|| rebuild_after_restore(input, context))
        .ok_or_else(|| Rejection::not_found("id"))?;
    require(
        payment.resolution.is_none(),
        RejectionCode::AlreadyResolved,
        "id",
    )?;
    check_past_date(input.date, transaction.today, "date")?;
    check_parts(input, &payment)?;
    let returner_ids = input.returned_by_rep_id.as_slice();
    let known_ids = find_rep_ids(&mut transaction.reader(), returner_ids).await?;
    require(
        known_ids.len() == returner_ids.len(),
        RejectionCode::NotFound,
        "returnedByRepId",
    )?;

    create_resolution_receipts(transaction, context, &input.receipts, &payment).await?;
    payment.resolution = Some(Resolution {
        is_retried: false,
        date: input.date,
        receipt_ids: collect_column(&input.receipts, |receipt| receipt.id),
        returned_amount: input.returned_amount,
        return_method: input.return_method,
        returned_by_rep_id: input.returned_by_rep_id,
        duplicate_amount: input.duplicate_amount,
        resolved_at: context.timestamp,
    });
    Ok(save_rejected_payment(transaction, &payment).await?)
}

fn check_parts(input: &RejectedPaymentResolve, payment: &RejectedPayment) -> Verdict {
    check_amount(input.returned_amount, payment.currency, "returnedAmount")?;
    check_amount(input.duplicate_amount, payment.currency, "duplicateAmount")?;
    let is_same_money = input.receipts.iter().all(|receipt| {
        receipt.id != payment.id
            && receipt.kind == PaymentKind::Payment
            && (
                receipt.currency,
                receipt.date,
                receipt.method,
                receipt.rep_id,
            ) == (
                payment.currency,
                payment.date,
                payment.method,
                payment.rep_id,
            )
    });
    require(is_same_money, RejectionCode::ResolutionMismatch, "receipts")?;
    if sum_parts(input) != payment.amount.0 {
        return Err(Rejection::new(RejectionCode::ResolutionMismatch)
            .with_amount(payment.amount.0, payment.currency));
    }
    Ok(())
}

fn sum_parts(input: &RejectedPaymentResolve) -> Decimal {
    let recorded_amount: Decimal = input
        .receipts
        .iter()
        .map(|receipt| sum_lines(&receipt.payments))
        .sum();
    recorded_amount + input.returned_amount.0 + input.duplicate_amount.0
}

pub fn is_rebuilt(payment: &RejectedPayment) -> bool {
    payment.resolution.is_some() && payment.rejection.code == RejectionCode::AlreadyResolved
}

/// A rejected payment that a restore lost may never come back, as when its author was removed.
/// Its resolution's receipts have its currency, date, method and collector.
fn rebuild_after_restore(
    input: &RejectedPaymentResolve,
    context: &MutationContext,
) -> Option<RejectedPayment> {
    let receipt = input.receipts.first().filter(|_| context.is_deferrable)?;
    Some(RejectedPayment {
        id: input.id,
        amount: Amount(sum_parts(input)),
        ..build_from_receipt(
            receipt,
            context,
            &Rejection::new(RejectionCode::AlreadyResolved),
        )
    })
}
