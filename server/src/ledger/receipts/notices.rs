//! What a customer is told about a receipt.

use rust_decimal::Decimal;
use wafi_protocol::records::{NotificationContent, PaymentKind, PaymentNotice, Receipt};
use wafi_protocol::values::{AMOUNT_LIMIT, Amount};

use super::rules::sum_lines;
use crate::ledger::context::MutationContext;
use crate::ledger::payment_targets::PaymentTargets;
use crate::notifications::inbox::Notice;

/// `targets` hold the balances after the receipt was recorded or voided.
pub fn build_receipt_notice(
    receipt: &Receipt,
    targets: &PaymentTargets,
    context: &MutationContext,
) -> Option<Notice> {
    let customer_id = receipt.customer_id?;
    let remaining_amount: Decimal = (receipt.payments.iter())
        .filter_map(|payment| targets.get(&(payment.target_type, payment.target_id)))
        .map(|target| target.remaining_amount())
        .sum();
    let parameters = PaymentNotice {
        receipt_id: receipt.id,
        currency: receipt.currency,
        amount: Amount(sum_lines(&receipt.payments)),
        // A sum over several targets can exceed what an `Amount` deserializes.
        remaining_amount: Amount(remaining_amount.min(Decimal::from(AMOUNT_LIMIT - 1))),
    };
    let (event, content) = match (receipt.kind, receipt.void.is_some()) {
        (PaymentKind::Payment, false) => {
            ("recorded", NotificationContent::PaymentRecorded(parameters))
        }
        (PaymentKind::Discount, false) => (
            "recorded",
            NotificationContent::DiscountRecorded(parameters),
        ),
        (PaymentKind::Payment | PaymentKind::Discount, true) => {
            ("voided", NotificationContent::PaymentVoided(parameters))
        }
        _ => return None,
    };
    Some(Notice::new(Some(customer_id), receipt.id, event, content).with_push(!context.is_resend))
}
