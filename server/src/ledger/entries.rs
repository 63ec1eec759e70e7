//! Ledger entries: capital, suppliers' and shareholders' accounts, the cash book and handovers.

use anyhow::Result;
use chrono::NaiveDate;
use uuid::Uuid;
use wafi_protocol::errors::{Rejection, RejectionCode};
use wafi_protocol::mutations::{NewLedgerEntries, NewLedgerEntry, VoidRequest};
use wafi_protocol::records::{LedgerEntry, LedgerEntryKind, PartyKind, RecordType};

use super::checks::{
    check_date, check_past_date, check_positive_amount, require, require_inserted, require_valid,
};
use super::context::{MutationContext, MutationOutcome, Verdict};
use super::invoices::is_purchase_used;
use super::parties::require_party;
use super::representatives::find_rep_ids;
use super::rows::{ShopReader, encrypt_optional};
use super::transaction::ShopTransaction;
use super::versions::Audience;
use super::voids::{build_void, read_void, store_void};

const MAX_ENTRY_COUNT: usize = 100;

pub async fn load_entries(reader: &mut ShopReader<'_>, ids: &[Uuid]) -> Result<Vec<LedgerEntry>> {
    reader
        .fetch_by_ids(
            "SELECT * FROM ledger_entries WHERE shop_id = $1 AND id = ANY($2)",
            ids,
            |row| {
                Ok(LedgerEntry {
                    id: row.get("id")?,
                    kind: row.get("kind")?,
                    currency: row.get("currency")?,
                    amount: row.get("amount")?,
                    method: row.get("method")?,
                    date: row.get("date")?,
                    is_opening_balance: row.get("is_opening_balance")?,
                    party_id: row.get("party_id")?,
                    rep_id: row.get("rep_id")?,
                    note: row.decrypt("note")?,
                    period_start: row.get("period_start")?,
                    period_end: row.get("period_end")?,
                    void: read_void(row)?,
                    created_at: row.get("created_at")?,
                })
            },
        )
        .await
}

pub async fn create_entries(
    transaction: &mut ShopTransaction<'_>,
    context: &MutationContext,
    input: &NewLedgerEntries,
) -> MutationOutcome {
    require_valid(
        (1..=MAX_ENTRY_COUNT).contains(&input.entries.len()),
        "entries",
        "expected from 1 to 100 entries",
    )?;
    for entry in &input.entries {
        check_entry(entry, transaction.today)?;
        check_references(transaction, entry).await?;
        insert_entry(transaction, context, entry).await?;
    }
    Ok(())
}

pub async fn void_entry(
    transaction: &mut ShopTransaction<'_>,
    context: &MutationContext,
    request: &VoidRequest,
) -> MutationOutcome {
    let entry = load_entries(&mut transaction.reader(), &[request.id])
        .await?
        .pop();
    let entry = entry.ok_or_else(|| Rejection::not_found("id"))?;
    if entry.void.is_some() {
        return Ok(());
    }
    require(
        !is_purchase_used(&mut transaction.reader(), entry.id).await?,
        RejectionCode::RecordInUse,
        "id",
    )?;
    let sql = "UPDATE ledger_entries SET voided_at = $3, void_reason = $4, void_device_code = $5
               WHERE shop_id = $1 AND id = $2";
    store_void(transaction, sql, entry.id, &build_void(request, context)).await?;
    transaction.mark_changed(
        RecordType::LedgerEntry,
        entry.id,
        Audience::for_rep(entry.rep_id),
    );
    Ok(())
}

fn get_party_kind(kind: LedgerEntryKind) -> Option<PartyKind> {
    use LedgerEntryKind::*;
    match kind {
        SupplierPurchase | SupplierPayment => Some(PartyKind::Supplier),
        ShareholderContribution | ShareholderWithdrawal | ProfitDistribution => {
            Some(PartyKind::Shareholder)
        }
        CapitalDeposit | CapitalWithdrawal | Expense | Income | CashAdjustmentIn
        | CashAdjustmentOut | Handover => None,
    }
}

fn check_entry(entry: &NewLedgerEntry, today: NaiveDate) -> Verdict {
    check_positive_amount(entry.amount, entry.currency, "amount")?;
    check_past_date(entry.date, today, "date")?;
    require_valid(
        entry.party_id.is_some() == get_party_kind(entry.kind).is_some(),
        "partyId",
        "required for the kinds of a supplier or shareholder, and only for those",
    )?;
    require_valid(
        entry.rep_id.is_some() == (entry.kind == LedgerEntryKind::Handover),
        "repId",
        "required for a handover, and only for that",
    )?;
    match (
        entry.kind == LedgerEntryKind::ProfitDistribution,
        entry.period_start,
        entry.period_end,
    ) {
        (false, None, None) => Ok(()),
        (true, Some(period_start), Some(period_end)) => {
            check_date(period_start, "periodStart")?;
            check_date(period_end, "periodEnd")?;
            require_valid(
                period_start <= period_end,
                "periodEnd",
                "must not precede periodStart",
            )
        }
        _ => Err(Rejection::invalid_payload(
            "periodStart",
            "a period is required for a profit distribution, and only for that",
        )),
    }
}

async fn check_references(
    transaction: &mut ShopTransaction<'_>,
    entry: &NewLedgerEntry,
) -> MutationOutcome {
    if let Some(party_id) = entry.party_id {
        let party = require_party(transaction, party_id, "partyId").await?;
        require_valid(
            Some(party.kind) == get_party_kind(entry.kind),
            "partyId",
            "the party's kind does not match kind",
        )?;
    }
    if let Some(rep_id) = entry.rep_id {
        let known_ids = find_rep_ids(&mut transaction.reader(), &[rep_id]).await?;
        require(
            known_ids.contains(&rep_id),
            RejectionCode::NotFound,
            "repId",
        )?;
    }
    Ok(())
}

async fn insert_entry(
    transaction: &mut ShopTransaction<'_>,
    context: &MutationContext,
    entry: &NewLedgerEntry,
) -> MutationOutcome {
    let result = sqlx::query(
        "INSERT INTO ledger_entries (shop_id, id, kind, currency, amount, method, date, is_opening_balance,
             party_id, rep_id, note, period_start, period_end, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14) ON CONFLICT DO NOTHING",
    )
    .bind(transaction.shop_id)
    .bind(entry.id)
    .bind(entry.kind)
    .bind(entry.currency)
    .bind(entry.amount)
    .bind(entry.method)
    .bind(entry.date)
    .bind(entry.is_opening_balance)
    .bind(entry.party_id)
    .bind(entry.rep_id)
    .bind(encrypt_optional(transaction.cipher, &entry.note)?)
    .bind(entry.period_start)
    .bind(entry.period_end)
    .bind(context.timestamp)
    .execute(&mut *transaction.database)
    .await?;
    require_inserted(result)?;
    transaction.mark_changed(
        RecordType::LedgerEntry,
        entry.id,
        Audience::for_rep(entry.rep_id),
    );
    Ok(())
}
