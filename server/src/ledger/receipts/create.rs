//! `receipt.create`. A run of receipts is loaded in bulk, checked in memory and inserted in bulk.

use std::collections::{HashMap, HashSet};

use anyhow::Result;
use chrono::NaiveDate;
use uuid::Uuid;
use wafi_protocol::errors::{Rejection, RejectionCode};
use wafi_protocol::mutations::NewReceipt;
use wafi_protocol::records::{Receipt, RejectedPayment, Void};

use super::notices::build_receipt_notice;
use super::rules::{
    check_balance, check_duplicate, check_payment_date, check_shape, extract_facts, match_targets,
};
use super::store::{AuthoredReceipt, load_pending_voids, queue_receipts};
use super::stored_state::load_stored_state;
use crate::ledger::checks::{check_past_date, require};
use crate::ledger::context::{MutationContext, MutationOutcome, Scope, Submission, Verdict};
use crate::ledger::numbers::{NumberRegistry, Sequence};
use crate::ledger::payment_targets::{CountedPayment, PaymentTargets};
use crate::ledger::rejected_payments::Retries;
use crate::ledger::representatives::find_rep_ids;
use crate::ledger::rows::collect_column;
use crate::ledger::transaction::ShopTransaction;
use crate::notifications::inbox::Notice;

pub async fn create_receipts(
    transaction: &mut ShopTransaction<'_>,
    submissions: &[Submission<'_, NewReceipt>],
) -> Result<Vec<Verdict>> {
    let mut run = ReceiptRun::load(
        transaction,
        &collect_column(submissions, |submission| submission.payload),
    )
    .await?;
    let verdicts = submissions
        .iter()
        .map(|submission| run.add(submission.payload, submission.context, None))
        .collect();
    run.store(transaction).await?;
    Ok(verdicts)
}

/// Records the receipts that replace `rejected_payment`, all or none.
pub async fn create_resolution_receipts(
    transaction: &mut ShopTransaction<'_>,
    context: &MutationContext,
    inputs: &[NewReceipt],
    rejected_payment: &RejectedPayment,
) -> MutationOutcome {
    let mut run = ReceiptRun::load(transaction, &Vec::from_iter(inputs)).await?;
    for input in inputs {
        run.add(input, context, Some(rejected_payment))?;
    }
    Ok(run.store(transaction).await?)
}

/// The state that a run's checks read, and the receipts that have passed them.
struct ReceiptRun {
    today: NaiveDate,
    used_ids: HashSet<Uuid>,
    rep_ids: HashSet<Uuid>,
    pending_voids: HashMap<Uuid, Void>,
    numbers: NumberRegistry,
    targets: PaymentTargets,
    retries: Retries,
    receipts: Vec<AuthoredReceipt>,
    notices: Vec<Notice>,
}

impl ReceiptRun {
    async fn load(transaction: &mut ShopTransaction<'_>, inputs: &[&NewReceipt]) -> Result<Self> {
        let ids = collect_column(inputs, |input| input.id);
        let rep_ids: Vec<Uuid> = inputs.iter().filter_map(|input| input.rep_id).collect();
        let target_ids: Vec<Uuid> = inputs
            .iter()
            .flat_map(|input| &input.payments)
            .map(|line| line.target_id)
            .collect();
        let numbers = collect_column(inputs, |input| &input.number);
        let today = transaction.today;
        let reader = &mut transaction.reader();
        let (known_keys, targets) = load_stored_state(reader, &ids, &numbers, target_ids).await?;
        Ok(Self {
            today,
            used_ids: HashSet::from_iter(known_keys.receipt_ids),
            rep_ids: find_rep_ids(reader, &rep_ids).await?,
            pending_voids: load_pending_voids(reader, &known_keys.pending_void_ids).await?,
            numbers: NumberRegistry::new(Sequence::Receipt, known_keys.numbers),
            targets,
            retries: Retries::load(reader, &known_keys.rejected_payment_ids).await?,
            receipts: Vec::new(),
            notices: Vec::new(),
        })
    }

    /// `replaced` is the rejected payment that the receipt resolves. The merchant has reviewed that
    /// one, so the receipt takes over its number, date and collector, and is no duplicate.
    fn add(
        &mut self,
        input: &NewReceipt,
        context: &MutationContext,
        replaced: Option<&RejectedPayment>,
    ) -> Verdict {
        check_shape(input, context)?;
        let receipt = build_receipt(
            input.clone(),
            context,
            self.pending_voids.get(&input.id).cloned(),
        );
        require(
            !self.used_ids.contains(&receipt.id),
            RejectionCode::AlreadyExists,
            "id",
        )?;
        self.retries.check_receipt(&receipt, context.scope)?;
        check_past_date(receipt.date, self.today, "date")?;
        if replaced.is_none_or(|rejected_payment| rejected_payment.number != receipt.number) {
            self.numbers.check_unused(&receipt.number, "number")?;
        }
        if replaced.is_none() && context.scope == Scope::Merchant {
            require(
                receipt.rep_id.is_none_or(|id| self.rep_ids.contains(&id)),
                RejectionCode::NotFound,
                "repId",
            )?;
        }
        let lines = match_targets(&receipt, &self.targets, context)?;
        if receipt.void.is_none() {
            for (payment, target) in lines {
                check_balance(receipt.kind, payment, target, context).map_err(|rejection| {
                    let is_readable = context.scope.includes_rep(target.rep_id);
                    if is_readable {
                        rejection
                    } else {
                        Rejection::new(rejection.code)
                    }
                })?;
                if replaced.is_none() {
                    check_payment_date(&receipt, target)?;
                    check_duplicate(&receipt, payment, target, &context.device_code)?;
                }
            }
            self.count_payments(&receipt, context);
        }

        self.used_ids.insert(receipt.id);
        self.numbers.claim(&receipt.number);
        self.retries.mark_retried(receipt.id, self.today, context);
        self.notices
            .extend(build_receipt_notice(&receipt, &self.targets, context));
        self.receipts.push(AuthoredReceipt {
            receipt,
            device_code: context.device_code.clone(),
        });
        Ok(())
    }

    fn count_payments(&mut self, receipt: &Receipt, context: &MutationContext) {
        for payment in &receipt.payments {
            if let Some(target) = self
                .targets
                .get_mut(&(payment.target_type, payment.target_id))
            {
                let facts = extract_facts(receipt, payment);
                target.payments.push(CountedPayment {
                    facts,
                    device_code: context.device_code.clone(),
                });
            }
        }
    }

    async fn store(self, transaction: &mut ShopTransaction<'_>) -> Result<()> {
        queue_receipts(transaction, &self.receipts).await?;
        self.numbers.queue_claims(&mut transaction.writes);
        self.notices
            .into_iter()
            .for_each(|notice| transaction.add_notice(notice));
        self.retries.store(transaction).await
    }
}

fn build_receipt(input: NewReceipt, context: &MutationContext, void: Option<Void>) -> Receipt {
    Receipt {
        id: input.id,
        number: input.number,
        customer_id: input.customer_id,
        kind: input.kind,
        currency: input.currency,
        method: input.method,
        date: input.date,
        rep_id: context.scope.rep_id().or(input.rep_id),
        author_rep_id: context.scope.rep_id(),
        payments: input.payments,
        note: input.note,
        void,
        created_at: context.timestamp,
    }
}
