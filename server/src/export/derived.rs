//! The figures that no table stores, because they follow from receipts and ledger entries.

use std::collections::{HashMap, HashSet};

use chrono::{DateTime, NaiveDate, Utc};
use rust_decimal::Decimal;
use serde_json::{Value, json};
use uuid::Uuid;
use wafi_protocol::records::{Debt, Invoice, LedgerEntry, LedgerEntryKind, PaymentKind, Receipt};
use wafi_protocol::values::Currency;

/// What has been paid on each invoice and debt.
#[derive(Default)]
pub struct Balances {
    paid_totals: HashMap<Uuid, Decimal>,
    written_off_ids: HashSet<Uuid>,
    /// A write-off as its customer sees it.
    closed_ids: HashSet<Uuid>,
}

impl Balances {
    pub fn add_receipt(&mut self, receipt: &Receipt) {
        if receipt.void.is_some() {
            return;
        }
        for payment in &receipt.payments {
            *self.paid_totals.entry(payment.target_id).or_default() += payment.amount.0;
        }
        let target_ids = receipt.payments.iter().map(|payment| payment.target_id);
        match receipt.kind {
            PaymentKind::WriteOff => self.written_off_ids.extend(target_ids),
            PaymentKind::Closure => self.closed_ids.extend(target_ids),
            PaymentKind::Payment | PaymentKind::OpeningBalance | PaymentKind::Discount => {}
        }
    }

    pub fn describe_invoice(&self, invoice: &Invoice) -> Value {
        let paid = self.get_paid_total(invoice.id);
        let unpaid = invoice.total_amount.0 - paid;
        let (remaining, status) = match invoice.cancellation {
            Some(_) => (Decimal::ZERO, "cancelled"),
            None if unpaid > Decimal::ZERO => (unpaid, "active"),
            None if self.written_off_ids.contains(&invoice.id) => (unpaid, "written_off"),
            None if self.closed_ids.contains(&invoice.id) => (unpaid, "closed"),
            None => (unpaid, "settled"),
        };
        json!({
            "months": invoice.installments.len(),
            "monthly": invoice.installments.first().map(|installment| installment.amount),
            "paid": paid.normalize(),
            "remaining": remaining.normalize(),
            "status": status,
        })
    }

    /// Payments fill the oldest installment first.
    pub fn list_installments(&self, invoice: &Invoice, today: NaiveDate) -> Vec<Value> {
        let mut unallocated = self.get_paid_total(invoice.id);
        let rows = invoice
            .installments
            .iter()
            .zip(1..)
            .map(|(installment, sequence_number)| {
                let paid = unallocated.min(installment.amount.0);
                unallocated -= paid;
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
        rows.collect()
    }

    pub fn describe_debt(&self, debt: &Debt) -> Value {
        let paid = self.get_paid_total(debt.id);
        let unpaid = debt.amount.0 - paid;
        let (remaining, status) = match debt.void {
            Some(_) => (Decimal::ZERO, "void"),
            None if unpaid > Decimal::ZERO => (unpaid, "open"),
            None if self.written_off_ids.contains(&debt.id) => (unpaid, "written_off"),
            None => (unpaid, "closed"),
        };
        json!({ "paid": paid.normalize(), "remaining": remaining.normalize(), "status": status })
    }

    fn get_paid_total(&self, target_id: Uuid) -> Decimal {
        self.paid_totals
            .get(&target_id)
            .copied()
            .unwrap_or_default()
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
