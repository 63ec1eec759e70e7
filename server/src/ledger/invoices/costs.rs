//! A sale's cost, which may be taken from a supplier purchase.

use std::collections::HashMap;

use anyhow::Result;
use rust_decimal::Decimal;
use uuid::Uuid;
use wafi_protocol::errors::{Rejection, RejectionCode};
use wafi_protocol::records::Invoice;
use wafi_protocol::values::Currency;

use crate::ledger::checks::{check_amount, require, require_valid};
use crate::ledger::context::Verdict;
use crate::ledger::rows::ShopReader;

struct Purchase {
    currency: Currency,
    is_void: bool,
    /// The part that no sale has taken. A cancelled sale's goods are returned, and so is its part.
    available_amount: Decimal,
}

pub struct Purchases(HashMap<Uuid, Purchase>);

impl Purchases {
    pub async fn load(reader: &mut ShopReader<'_>, ids: &[Uuid]) -> Result<Self> {
        let sql = "
            SELECT id, currency, voided_at IS NOT NULL AS is_void,
                   amount - (SELECT COALESCE(SUM(cost), 0) FROM invoices
                             WHERE shop_id = $1 AND purchase_id = entry.id AND cancelled_at IS NULL)
                       AS available_amount
            FROM ledger_entries AS entry WHERE shop_id = $1 AND id = ANY($2) AND kind = 'supplier_purchase'";
        let entries = reader
            .fetch_by_ids(sql, ids, |row| {
                let purchase = Purchase {
                    currency: row.get("currency")?,
                    is_void: row.get("is_void")?,
                    available_amount: row.get("available_amount")?,
                };
                Ok((row.get("id")?, purchase))
            })
            .await?;
        Ok(Self(HashMap::from_iter(entries)))
    }

    /// Checks the invoice's cost and deducts it from its purchase.
    pub fn take_cost(&mut self, invoice: &Invoice) -> Verdict {
        let Some(cost) = invoice.cost else {
            return require_valid(
                invoice.purchase_id.is_none(),
                "cost",
                "required with purchaseId",
            );
        };
        check_amount(cost, invoice.currency, "cost")?;
        let Some(purchase_id) = invoice.purchase_id else {
            return Ok(());
        };
        let purchase = self
            .0
            .get_mut(&purchase_id)
            .ok_or_else(|| Rejection::not_found("purchaseId"))?;
        require(!purchase.is_void, RejectionCode::RecordVoided, "purchaseId")?;
        require(
            purchase.currency == invoice.currency,
            RejectionCode::CurrencyMismatch,
            "purchaseId",
        )?;
        require(
            cost.0 <= purchase.available_amount,
            RejectionCode::CostExceedsPurchase,
            "cost",
        )
        .map_err(|rejection| rejection.with_amount(purchase.available_amount, purchase.currency))?;
        purchase.available_amount -= cost.0;
        Ok(())
    }

    /// Returns a stored invoice's cost to its purchase.
    pub fn release_cost(&mut self, invoice: &Invoice) {
        if let Some(purchase) = invoice.purchase_id.and_then(|id| self.0.get_mut(&id))
            && let Some(cost) = invoice.cost
        {
            purchase.available_amount += cost.0;
        }
    }
}

pub async fn is_purchase_used(reader: &mut ShopReader<'_>, purchase_id: Uuid) -> Result<bool> {
    Ok(sqlx::query_scalar(
        "SELECT EXISTS (SELECT FROM invoices WHERE shop_id = $1 AND purchase_id = $2 AND cancelled_at IS NULL)",
    )
    .bind(reader.shop_id)
    .bind(purchase_id)
    .fetch_one(&mut *reader.connection)
    .await?)
}
