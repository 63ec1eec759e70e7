//! What a receipt must satisfy, alone and against the balances of its targets.

use std::collections::HashSet;

use rust_decimal::Decimal;
use wafi_protocol::errors::{Rejection, RejectionCode};
use wafi_protocol::mutations::NewReceipt;
use wafi_protocol::records::{Payment, PaymentKind, PaymentTargetType, Receipt};
use wafi_protocol::values::AMOUNT_LIMIT;

use crate::ledger::checks::{
    check_amount, check_date, check_positive_amount, require, require_valid,
};
use crate::ledger::context::{MutationContext, Scope, Verdict};
use crate::ledger::payment_targets::{PaymentFacts, PaymentTarget, PaymentTargets};

const MAX_LINE_COUNT: usize = 100;

pub fn sum_lines(payments: &[Payment]) -> Decimal {
    payments.iter().map(|payment| payment.amount.0).sum()
}

/// The checks that need no stored record.
pub fn check_shape(input: &NewReceipt, context: &MutationContext) -> Verdict {
    if let Scope::Rep(rep_id) = context.scope {
        require(
            input.kind == PaymentKind::Payment,
            RejectionCode::Forbidden,
            "kind",
        )?;
        require(
            input.rep_id.is_none_or(|id| id == rep_id),
            RejectionCode::Forbidden,
            "repId",
        )?;
        // Only the merchant re-enters a paper receipt under another device's number.
        let number_prefix = input.number.0.split('-').next();
        require(
            number_prefix == Some(&context.device_code),
            RejectionCode::Forbidden,
            "number",
        )?;
    }
    require_valid(
        input.kind != PaymentKind::Closure,
        "kind",
        "closure is not accepted as input",
    )?;
    require_valid(
        (1..=MAX_LINE_COUNT).contains(&input.payments.len()),
        "payments",
        "expected from 1 to 100 lines",
    )?;
    check_date(input.date, "date")?;
    let mut target_ids = HashSet::new();
    for payment in &input.payments {
        require_valid(
            target_ids.insert(payment.target_id),
            "payments",
            "each line must have another targetId",
        )?;
        require_valid(
            payment.schedule_version >= 0
                && payment.installment_index.is_none_or(|index| index >= 0),
            "payments",
            "scheduleVersion and installmentIndex must not be negative",
        )?;
        check_positive_amount(payment.amount, input.currency, "payments")?;
        check_amount(payment.balance_after, input.currency, "payments")?;
    }
    require(
        sum_lines(&input.payments) < Decimal::from(AMOUNT_LIMIT),
        RejectionCode::InvalidAmount,
        "payments",
    )
}

/// Pairs each line with its target. A target outside the author's scope is rejected like one that does not
/// exist, so that no rejection carries its figures.
pub fn match_targets<'a>(
    receipt: &'a Receipt,
    targets: &'a PaymentTargets,
    context: &MutationContext,
) -> Result<Vec<(&'a Payment, &'a PaymentTarget)>, Rejection> {
    let match_target = |payment: &'a Payment| {
        let target = targets
            .get(&(payment.target_type, payment.target_id))
            .filter(|target| context.may_write_for(target.rep_id))
            .ok_or_else(|| Rejection::not_found("payments").with_target(payment.target_id))?;
        require_valid(
            target.customer_id == receipt.customer_id,
            "customerId",
            "must be the customer of every target",
        )?;
        require(
            target.currency == receipt.currency,
            RejectionCode::CurrencyMismatch,
            "currency",
        )?;
        Ok((payment, target))
    };
    receipt.payments.iter().map(match_target).collect()
}

pub fn check_balance(
    kind: PaymentKind,
    payment: &Payment,
    target: &PaymentTarget,
    context: &MutationContext,
) -> Verdict {
    let reject = |code| Rejection::new(code).with_target(payment.target_id);
    // A resent payment was accepted once, so the cancellation came after it. A debt is voided only
    // once its payments are, so there the payment waits for its own void.
    let precedes_cancellation =
        context.is_resend && payment.target_type == PaymentTargetType::Invoice;
    if target.is_closed && !precedes_cancellation {
        return Err(reject(match payment.target_type {
            PaymentTargetType::Invoice => RejectionCode::InvoiceCancelled,
            PaymentTargetType::Debt => RejectionCode::RecordVoided,
        }));
    }
    let remaining_amount = target.remaining_amount();
    if payment.amount.0 > remaining_amount {
        return Err(
            reject(RejectionCode::Overpayment).with_amount(remaining_amount, target.currency)
        );
    }
    if kind == PaymentKind::WriteOff && payment.amount.0 < remaining_amount {
        return Err(reject(RejectionCode::IncompleteWriteOff)
            .with_amount(remaining_amount, target.currency));
    }
    Ok(())
}

pub fn check_payment_date(receipt: &Receipt, target: &PaymentTarget) -> Verdict {
    require_valid(
        receipt.date >= target.date,
        "date",
        "must not precede the date of a sale or debt that it pays",
    )
}

/// A line that equals another device's, down to the balance after it, was made without seeing it.
pub fn check_duplicate(
    receipt: &Receipt,
    payment: &Payment,
    target: &PaymentTarget,
    device_code: &str,
) -> Verdict {
    let facts = extract_facts(receipt, payment);
    if target
        .payments
        .iter()
        .any(|counted| counted.facts == facts && counted.device_code != device_code)
    {
        return Err(Rejection::new(RejectionCode::PossibleDuplicate).with_target(payment.target_id));
    }
    Ok(())
}

pub fn extract_facts(receipt: &Receipt, payment: &Payment) -> PaymentFacts {
    PaymentFacts {
        kind: receipt.kind,
        amount: payment.amount.0,
        balance_after: payment.balance_after.0,
        date: receipt.date,
        rep_id: receipt.rep_id,
    }
}
