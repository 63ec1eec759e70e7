//! The invoices and debts that payments reduce, with their derived balances.

use std::collections::HashMap;

use anyhow::Result;
use chrono::NaiveDate;
use rust_decimal::Decimal;
use uuid::Uuid;
use wafi_protocol::errors::Rejection;
use wafi_protocol::records::{PaymentKind, PaymentTargetType};
use wafi_protocol::values::Currency;

use super::context::MutationError;
use super::rows::{RecordRow, ShopReader};

pub type PaymentTargets = HashMap<(PaymentTargetType, Uuid), PaymentTarget>;

pub struct PaymentTarget {
    pub customer_id: Option<Uuid>,
    /// The representative to whom the customer is assigned.
    pub rep_id: Option<Uuid>,
    pub currency: Currency,
    pub total_amount: Decimal,
    /// The sale date, or the date of the debt.
    pub date: NaiveDate,
    /// A cancelled invoice or a void debt.
    pub is_closed: bool,
    pub payments: Vec<CountedPayment>,
}

/// A payment that is not void.
pub struct CountedPayment {
    pub facts: PaymentFacts,
    pub device_code: String,
}

/// What two devices record alike when they enter the same collection.
#[derive(PartialEq)]
pub struct PaymentFacts {
    pub kind: PaymentKind,
    pub amount: Decimal,
    pub balance_after: Decimal,
    pub date: NaiveDate,
    pub rep_id: Option<Uuid>,
}

impl PaymentTarget {
    pub fn sum_payments(&self, is_included: impl Fn(PaymentKind) -> bool) -> Decimal {
        let facts = self.payments.iter().map(|payment| &payment.facts);
        facts
            .filter(|facts| is_included(facts.kind))
            .map(|facts| facts.amount)
            .sum()
    }

    pub fn paid_total(&self) -> Decimal {
        self.sum_payments(|_| true)
    }

    pub fn is_written_off(&self) -> bool {
        self.payments
            .iter()
            .any(|payment| payment.facts.kind == PaymentKind::WriteOff)
    }

    pub fn remaining_amount(&self) -> Decimal {
        self.total_amount - self.paid_total()
    }
}

/// Takes the shop id and the targets' ids.
pub const PAYMENT_TARGETS_SQL: &str = "
    SELECT target.*,
           (SELECT rep_id FROM customers WHERE shop_id = $1 AND id = target.customer_id) AS rep_id,
           ARRAY(
               SELECT (kind, amount, balance_after, date, rep_id, device_code)
               FROM payments,
               LATERAL (SELECT kind, date, rep_id, device_code FROM receipts
                        WHERE shop_id = $1 AND id = receipt_id AND voided_at IS NULL LIMIT 1) AS receipt
               WHERE shop_id = $1 AND target_id = target.id AND target_type = target.target_type
           ) AS payments
    FROM UNNEST($2) AS requested (id), LATERAL (
        (SELECT 'invoice' AS target_type, id, customer_id, currency, total_amount, sale_date AS date,
                cancelled_at IS NOT NULL AS is_closed
         FROM invoices WHERE shop_id = $1 AND id = requested.id LIMIT 1)
        UNION ALL
        (SELECT 'debt', id, customer_id, currency, amount, date, voided_at IS NOT NULL
         FROM debts WHERE shop_id = $1 AND id = requested.id LIMIT 1)
    ) AS target";

pub async fn load_payment_targets(
    reader: &mut ShopReader<'_>,
    ids: &[Uuid],
) -> Result<PaymentTargets> {
    let entries = reader
        .fetch_by_ids(PAYMENT_TARGETS_SQL, ids, read_payment_target)
        .await?;
    Ok(PaymentTargets::from_iter(entries))
}

pub fn read_payment_target(row: &RecordRow) -> Result<((PaymentTargetType, Uuid), PaymentTarget)> {
    let payments: Vec<PaymentColumns> = row.get("payments")?;
    let target = PaymentTarget {
        customer_id: row.get("customer_id")?,
        rep_id: row.get("rep_id")?,
        currency: row.get("currency")?,
        total_amount: row.get("total_amount")?,
        date: row.get("date")?,
        is_closed: row.get("is_closed")?,
        payments: payments.into_iter().map(build_counted_payment).collect(),
    };
    Ok(((row.get("target_type")?, row.get("id")?), target))
}

type PaymentColumns = (
    PaymentKind,
    Decimal,
    Decimal,
    NaiveDate,
    Option<Uuid>,
    String,
);

fn build_counted_payment(columns: PaymentColumns) -> CountedPayment {
    let (kind, amount, balance_after, date, rep_id, device_code) = columns;
    CountedPayment {
        facts: PaymentFacts {
            kind,
            amount,
            balance_after,
            date,
            rep_id,
        },
        device_code,
    }
}

pub async fn require_payment_target(
    reader: &mut ShopReader<'_>,
    target_type: PaymentTargetType,
    target_id: Uuid,
    field: &str,
) -> Result<PaymentTarget, MutationError> {
    let mut targets = load_payment_targets(reader, &[target_id]).await?;
    targets
        .remove(&(target_type, target_id))
        .ok_or_else(|| Rejection::not_found(field).into())
}
