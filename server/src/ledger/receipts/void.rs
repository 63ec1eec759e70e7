//! `receipt.void`

use wafi_protocol::errors::{Rejection, RejectionCode};
use wafi_protocol::mutations::VoidRequest;

use super::notices::build_receipt_notice;
use super::store::{load_receipts, save_pending_void, save_receipt_void};
use crate::ledger::checks::require;
use crate::ledger::clearances::revoke_clearances;
use crate::ledger::context::{MutationContext, MutationOutcome};
use crate::ledger::payment_targets::load_payment_targets;
use crate::ledger::rows::collect_column;
use crate::ledger::transaction::ShopTransaction;
use crate::ledger::voids::build_void;

pub async fn void_receipt(
    transaction: &mut ShopTransaction<'_>,
    context: &MutationContext,
    request: &VoidRequest,
) -> MutationOutcome {
    let void = build_void(request, context);
    let Some(mut receipt) = load_receipts(&mut transaction.reader(), &[request.id])
        .await?
        .pop()
    else {
        if !context.is_deferrable {
            return Err(Rejection::not_found("id").into());
        }
        // Deferring would deadlock when the payment that replaced this receipt is back first: the
        // receipt would wait as an overpayment for its void, and the void for the receipt.
        return Ok(save_pending_void(transaction, request.id, &void).await?);
    };
    if receipt.void.is_some() {
        return Ok(());
    }
    receipt.void = Some(void);
    save_receipt_void(transaction, &receipt).await?;

    let target_ids = collect_column(&receipt.payments, |payment| payment.target_id);
    let targets = load_payment_targets(&mut transaction.reader(), &target_ids).await?;
    // A resent void was accepted once, so the cancellation came after it.
    let is_allowed = context.is_resend || targets.values().all(|target| !target.is_closed);
    require(is_allowed, RejectionCode::InvoiceCancelled, "id")?;
    revoke_clearances(transaction, context, &target_ids, receipt.customer_id).await?;
    if let Some(notice) = build_receipt_notice(&receipt, &targets, context) {
        transaction.add_notice(notice);
    }
    Ok(())
}
