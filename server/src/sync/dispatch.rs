//! Routes each mutation to its handler, so that a rejected one leaves no write behind.

use std::mem::discriminant;

use anyhow::Result;
use wafi_protocol::errors::{Rejection, RejectionCode};
use wafi_protocol::mutations::Mutation;

use super::held;
use crate::ledger::context::{
    MutationContext, MutationError, MutationOutcome, Scope, Submission, Verdict,
};
use crate::ledger::rejected_payments::{extract_rejected_payment, keep_rejected_payment};
use crate::ledger::transaction::ShopTransaction;
use crate::ledger::{
    attachments, chat_messages, clearances, contact_notes, customers, debts, entries, invoices,
    news, parties, receipts, rejected_payments, representatives, shop, trust_receipts,
};
use crate::notifications::inbox;

/// The SQLSTATE classes of data exceptions and constraint violations.
const INPUT_ERROR_CLASSES: [&str; 2] = ["22", "23"];

pub struct PendingMutation<'a> {
    pub mutation: &'a Mutation,
    pub context: MutationContext,
    pub original_rejection: Option<&'a Rejection>,
}

impl PendingMutation<'_> {
    /// The checks that come before any handler.
    pub fn check_admission(&self) -> Verdict {
        let is_permitted = match self.context.scope {
            Scope::Merchant => true,
            Scope::Rep(_) => matches!(
                self.mutation,
                Mutation::ReceiptCreate(_)
                    | Mutation::AttachmentCreate(_)
                    | Mutation::ContactNoteCreate(_)
            ),
            Scope::Customer(_) => matches!(self.mutation, Mutation::NotificationRead(_)),
        };
        if !is_permitted {
            return Err(Rejection::new(RejectionCode::Forbidden));
        }
        self.original_rejection.cloned().map_or(Ok(()), Err)
    }

    /// Keeps the money that the rejected mutation says was received.
    pub async fn keep_money(
        &self,
        transaction: &mut ShopTransaction<'_>,
        rejection: &Rejection,
    ) -> Result<()> {
        match extract_rejected_payment(self.mutation, &self.context, rejection) {
            Some(payment) => {
                transaction.send_writes().await?;
                keep_rejected_payment(transaction, &self.context, payment).await
            }
            None => Ok(()),
        }
    }
}

#[derive(Clone, Copy, PartialEq)]
pub enum Grouping {
    /// Consecutive mutations of a type with a bulk handler share their statements. Such a handler
    /// writes only what it has accepted, so it needs no savepoint. A value that the database
    /// refuses fails the transaction.
    Runs,
    /// Every mutation has a savepoint, which finds the ones that the database refuses.
    None,
}

pub async fn apply_mutations(
    transaction: &mut ShopTransaction<'_>,
    pending_mutations: &[PendingMutation<'_>],
    grouping: Grouping,
) -> Result<Vec<Verdict>> {
    let is_bulk = |pending: &PendingMutation<'_>| {
        grouping == Grouping::Runs
            && has_bulk_handler(pending.mutation)
            && pending.check_admission().is_ok()
    };
    let runs = pending_mutations.chunk_by(|first, second| {
        discriminant(first.mutation) == discriminant(second.mutation)
            && is_bulk(first)
            && is_bulk(second)
    });
    let mut verdicts = Vec::with_capacity(pending_mutations.len());
    for run in runs {
        transaction.send_writes().await?;
        let run_verdicts = match run {
            [single] if !is_bulk(single) => vec![apply_in_savepoint(transaction, single).await?],
            _ => apply_in_bulk(transaction, run).await?,
        };
        for (pending, verdict) in run.iter().zip(&run_verdicts) {
            if let Err(rejection) = verdict {
                pending.keep_money(transaction, rejection).await?;
            }
        }
        verdicts.extend(run_verdicts);
    }
    Ok(verdicts)
}

/// The types that arrive by the hundred.
fn has_bulk_handler(mutation: &Mutation) -> bool {
    matches!(
        mutation,
        Mutation::ReceiptCreate(_) | Mutation::InvoiceCreate(_) | Mutation::CustomerCreate(_)
    )
}

async fn apply_in_savepoint(
    transaction: &mut ShopTransaction<'_>,
    pending: &PendingMutation<'_>,
) -> Result<Verdict> {
    if let Err(rejection) = pending.check_admission() {
        return Ok(Err(rejection));
    }
    let savepoint = transaction.create_savepoint().await?;
    let outcome = async {
        apply_mutation(transaction, &pending.context, pending.mutation).await?;
        Ok(transaction.send_writes().await?)
    };
    let rejection = match outcome.await {
        Ok(()) => return transaction.release_savepoint().await.map(Ok),
        Err(MutationError::Rejected(rejection)) => rejection,
        Err(MutationError::Failed(error)) if is_input_error(&error) => {
            Rejection::new(RejectionCode::InvalidPayload)
                .with_detail("violates a database constraint")
        }
        Err(MutationError::Failed(error)) => return Err(error),
    };
    transaction.roll_back_to(savepoint).await?;
    Ok(Err(rejection))
}

pub fn is_input_error(error: &anyhow::Error) -> bool {
    let code = error
        .downcast_ref::<sqlx::Error>()
        .and_then(|error| error.as_database_error()?.code());
    code.is_some_and(|code| {
        INPUT_ERROR_CLASSES
            .iter()
            .any(|class| code.starts_with(class))
    })
}

async fn apply_in_bulk(
    transaction: &mut ShopTransaction<'_>,
    run: &[PendingMutation<'_>],
) -> Result<Vec<Verdict>> {
    let (mut new_receipts, mut new_invoices, mut new_customers) =
        (Vec::new(), Vec::new(), Vec::new());
    for PendingMutation {
        mutation, context, ..
    } in run
    {
        match mutation {
            Mutation::ReceiptCreate(payload) => new_receipts.push(Submission { payload, context }),
            Mutation::InvoiceCreate(payload) => new_invoices.push(Submission {
                payload: &**payload,
                context,
            }),
            Mutation::CustomerCreate(payload) => {
                new_customers.push(Submission { payload, context })
            }
            _ => anyhow::bail!("mutation type has no bulk handler"),
        }
    }
    if !new_receipts.is_empty() {
        receipts::create_receipts(transaction, &new_receipts).await
    } else if !new_invoices.is_empty() {
        invoices::create_invoices(transaction, &new_invoices).await
    } else {
        customers::create_customers(transaction, &new_customers).await
    }
}

pub async fn apply_mutation(
    transaction: &mut ShopTransaction<'_>,
    context: &MutationContext,
    mutation: &Mutation,
) -> MutationOutcome {
    use Mutation::*;
    match mutation {
        CustomerCreate(_) | InvoiceCreate(_) | ReceiptCreate(_) => {
            let run = [PendingMutation {
                mutation,
                context: context.clone(),
                original_rejection: None,
            }];
            Ok(apply_in_bulk(transaction, &run)
                .await?
                .into_iter()
                .collect::<Verdict>()?)
        }
        ShopUpdate(input) => shop::update_shop(transaction, context, input).await,
        RepresentativeCreate(input) => {
            representatives::create_representative(transaction, context, input).await
        }
        RepresentativeUpdate(input) => {
            representatives::update_representative(transaction, context, input).await
        }
        RepresentativeRemove(input) => {
            representatives::remove_representative(transaction, context, input.id).await
        }
        CustomerUpdate(input) => customers::update_customer(transaction, context, input).await,
        CustomerClaimPhone(input) => customers::claim_phone(transaction, context, input.id).await,
        CustomerDelete(input) => customers::delete_customer(transaction, context, input.id).await,
        InvoiceUpdate(input) => invoices::update_invoice(transaction, context, input).await,
        InvoiceReschedule(input) => invoices::reschedule_invoice(transaction, context, input).await,
        InvoiceCancel(input) => invoices::cancel_invoice(transaction, context, input).await,
        InvoiceDelete(input) => invoices::delete_invoice(transaction, context, input.id).await,
        DebtCreate(input) => debts::create_debt(transaction, context, input).await,
        DebtUpdate(input) => debts::update_debt(transaction, context, input).await,
        DebtVoid(input) => debts::void_debt(transaction, context, input).await,
        ReceiptVoid(input) => receipts::void_receipt(transaction, context, input).await,
        RejectedPaymentResolve(input) => {
            rejected_payments::resolve_rejected_payment(transaction, context, input).await
        }
        HeldMutationApply(input) => held::apply_held_mutation(transaction, context, input.id).await,
        HeldMutationDiscard(input) => held::delete_held_mutation(transaction, input.id).await,
        ClearanceCreate(input) => clearances::create_clearance(transaction, context, input).await,
        PartyCreate(input) => parties::create_party(transaction, context, input).await,
        PartyUpdate(input) => parties::update_party(transaction, context, input).await,
        PartyDelete(input) => parties::delete_party(transaction, input.id).await,
        LedgerEntryCreate(input) => entries::create_entries(transaction, context, input).await,
        LedgerEntryVoid(input) => entries::void_entry(transaction, context, input).await,
        TrustReceiptCreate(input) => {
            trust_receipts::create_trust_receipt(transaction, context, input).await
        }
        TrustReceiptReturn(input) => trust_receipts::return_trust_receipt(transaction, input).await,
        TrustReceiptVoid(input) => {
            trust_receipts::void_trust_receipt(transaction, context, input).await
        }
        AttachmentCreate(input) => {
            attachments::create_attachment(transaction, context, input).await
        }
        AttachmentDelete(input) => attachments::delete_attachment(transaction, input.id).await,
        ContactNoteCreate(input) => {
            contact_notes::create_contact_note(transaction, context, input).await
        }
        NewsCreate(input) => news::create_news(transaction, context, input).await,
        NotificationRead(input) => {
            inbox::mark_notifications_read(transaction, context, &input.ids).await
        }
        ChatMessageCreate(input) => {
            chat_messages::create_chat_message(transaction, context, input).await
        }
        ChatThreadClear(input) => {
            chat_messages::clear_chat_thread(transaction, context, input).await
        }
    }
}
