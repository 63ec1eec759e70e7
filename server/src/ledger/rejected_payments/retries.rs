//! A retry is a new mutation with the record id of a rejected payment.

use std::collections::HashMap;

use anyhow::Result;
use chrono::NaiveDate;
use rust_decimal::Decimal;
use uuid::Uuid;
use wafi_protocol::errors::RejectionCode;
use wafi_protocol::records::{Receipt, RejectedPayment, Resolution};
use wafi_protocol::values::Amount;

use super::store::{load_rejected_payments, save_rejected_payment};
use crate::ledger::checks::require;
use crate::ledger::context::{MutationContext, Scope, Verdict};
use crate::ledger::receipts::sum_lines;
use crate::ledger::rows::ShopReader;
use crate::ledger::transaction::ShopTransaction;

/// The rejected payments that a run of receipts or sales retries.
pub struct Retries {
    rejected_payments: HashMap<Uuid, RejectedPayment>,
    retried_payments: Vec<RejectedPayment>,
}

impl Retries {
    pub async fn load(reader: &mut ShopReader<'_>, record_ids: &[Uuid]) -> Result<Self> {
        let payments = load_rejected_payments(reader, record_ids).await?;
        Ok(Self {
            rejected_payments: payments
                .into_iter()
                .map(|payment| (payment.id, payment))
                .collect(),
            retried_payments: Vec::new(),
        })
    }

    pub fn check_unresolved(&self, record_id: Uuid) -> Verdict {
        let is_resolved = self
            .rejected_payments
            .get(&record_id)
            .is_some_and(|payment| payment.resolution.is_some());
        require(!is_resolved, RejectionCode::AlreadyResolved, "id")
    }

    /// A representative's retry must account for the whole of their own rejected payment;
    /// a smaller one would discard the difference.
    pub fn check_receipt(&self, receipt: &Receipt, scope: Scope) -> Verdict {
        self.check_unresolved(receipt.id)?;
        let (Scope::Rep(_), Some(rejected)) = (scope, self.rejected_payments.get(&receipt.id))
        else {
            return Ok(());
        };
        let is_same_money = (
            rejected.rep_id,
            rejected.currency,
            rejected.method,
            rejected.amount.0,
        ) == (
            receipt.rep_id,
            receipt.currency,
            receipt.method,
            sum_lines(&receipt.payments),
        );
        require(is_same_money, RejectionCode::ResolutionMismatch, "payments")
    }

    pub fn mark_retried(&mut self, record_id: Uuid, today: NaiveDate, context: &MutationContext) {
        if let Some(mut payment) = self.rejected_payments.remove(&record_id) {
            payment.resolution = Some(Resolution {
                is_retried: true,
                date: today,
                receipt_ids: Vec::new(),
                returned_amount: Amount(Decimal::ZERO),
                return_method: payment.method,
                returned_by_rep_id: None,
                duplicate_amount: Amount(Decimal::ZERO),
                resolved_at: context.timestamp,
            });
            self.retried_payments.push(payment);
        }
    }

    pub async fn store(self, transaction: &mut ShopTransaction<'_>) -> Result<()> {
        for payment in &self.retried_payments {
            save_rejected_payment(transaction, payment).await?;
        }
        Ok(())
    }
}
