//! The figures that no table stores, because they follow from receipts and ledger entries.

use anyhow::{Context, Result};
use chrono::{DateTime, NaiveDate, Utc};
use rust_decimal::Decimal;
use serde_json::{Value, json};
use uuid::Uuid;
use wafi_protocol::records::{Debt, Invoice, LedgerEntry, LedgerEntryKind, PaymentTargetType};
use wafi_protocol::values::Currency;

use crate::ledger::invoices::rules::allocate_payments;
use crate::ledger::payment_targets::{PaymentTarget, PaymentTargets};

/// What has been paid on the invoices or debts of one page.
pub struct Balances {
    pub targets: PaymentTargets,
    /// A customer is not told of a write-off.
    pub write_off_status: &'static str,
}

impl Balances {
    pub fn describe_invoice(&self, invoice: &Invoice) -> Result<Value> {
        let target = self.get_target(PaymentTargetType::Invoice, invoice.id)?;
        let (paid, unpaid) = (target.paid_total(), target.remaining_amount());
        let (remaining, status) = match invoice.cancellation {
            Some(_) => (Decimal::ZERO, "cancelled"),
            None if unpaid > Decimal::ZERO => (unpaid, "active"),
            None if target.is_written_off() => (unpaid, self.write_off_status),
            None => (unpaid, "settled"),
        };
        Ok(json!({
            "months": invoice.installments.len(),
            "monthly": invoice.installments.first().map(|installment| installment.amount),
            "paid": paid.normalize(),
            "remaining": remaining.normalize(),
            "status": status,
        }))
    }

    pub fn list_installments(&self, invoice: &Invoice, today: NaiveDate) -> Result<Vec<Value>> {
        let target = self.get_target(PaymentTargetType::Invoice, invoice.id)?;
        let rows = (invoice.installments.iter())
            .zip(allocate_payments(
                &invoice.installments,
                target.paid_total(),
            ))
            .zip(1..)
            .map(|((installment, paid), sequence_number)| {
                let status = match invoice.cancellation {
                    _ if paid == installment.amount.0 => "paid",
                    Some(_) => "cancelled",
                    None if installment.due_date < today => "overdue",
                    None if paid.is_zero() => "pending",
                    None => "partial",
                };
                json!({
                    "invoiceId": invoice.id,
                    "invoiceNumber": invoice.number,
                    "seq": sequence_number,
                    "dueDate": installment.due_date,
                    "currency": invoice.currency,
                    "amount": installment.amount,
                    "paid": paid.normalize(),
                    "status": status,
                })
            });
        Ok(rows.collect())
    }

    pub fn describe_debt(&self, debt: &Debt) -> Result<Value> {
        let target = self.get_target(PaymentTargetType::Debt, debt.id)?;
        let (paid, unpaid) = (target.paid_total(), target.remaining_amount());
        let (remaining, status) = match debt.void {
            Some(_) => (Decimal::ZERO, "void"),
            None if unpaid > Decimal::ZERO => (unpaid, "open"),
            None if target.is_written_off() => (unpaid, self.write_off_status),
            None => (unpaid, "closed"),
        };
        Ok(
            json!({ "paid": paid.normalize(), "remaining": remaining.normalize(), "status": status }),
        )
    }

    fn get_target(&self, target_type: PaymentTargetType, id: Uuid) -> Result<&PaymentTarget> {
        self.targets
            .get(&(target_type, id))
            .context("id is not among the page's targets")
    }
}

/// One currency's capital: the merchant's entries plus the shareholders' balances.
pub struct Capital {
    currency: Currency,
    merchant_amount: Decimal,
    shareholder_amount: Decimal,
    updated_at: Option<DateTime<Utc>>,
}

impl Capital {
    pub fn new(currency: Currency) -> Self {
        Self {
            currency,
            merchant_amount: Decimal::ZERO,
            shareholder_amount: Decimal::ZERO,
            updated_at: None,
        }
    }

    pub fn add_entry(&mut self, entry: &LedgerEntry) {
        if entry.currency != self.currency {
            return;
        }
        let amount = entry
            .void
            .as_ref()
            .map_or(entry.amount.0, |_| Decimal::ZERO);
        match entry.kind {
            LedgerEntryKind::CapitalDeposit => self.merchant_amount += amount,
            LedgerEntryKind::CapitalWithdrawal => self.merchant_amount -= amount,
            LedgerEntryKind::ShareholderContribution | LedgerEntryKind::ProfitDistribution => {
                self.shareholder_amount += amount
            }
            LedgerEntryKind::ShareholderWithdrawal => self.shareholder_amount -= amount,
            _ => return,
        }
        let changed_at = entry
            .void
            .as_ref()
            .map_or(entry.created_at, |void| void.voided_at);
        self.updated_at = self.updated_at.max(Some(changed_at));
    }

    pub fn to_row(&self) -> Value {
        json!({
            "currency": self.currency,
            "amount": (self.merchant_amount + self.shareholder_amount).normalize(),
            "merchantAmount": self.merchant_amount.normalize(),
            "shareholderAmount": self.shareholder_amount.normalize(),
            "updatedAt": self.updated_at,
        })
    }
}
