//! Suppliers and shareholders.

use anyhow::Result;
use rust_decimal::Decimal;
use uuid::Uuid;
use wafi_protocol::errors::{Rejection, RejectionCode};
use wafi_protocol::mutations::{NewParty, PartyUpdate};
use wafi_protocol::records::{Party, PartyKind, RecordType};

use super::checks::{require, require_valid};
use super::context::{MutationContext, MutationError, MutationOutcome};
use super::field_writes::keep_winning_fields;
use super::rows::{ShopReader, encrypt, encrypt_optional};
use super::transaction::ShopTransaction;
use super::versions::Audience;

pub async fn load_parties(reader: &mut ShopReader<'_>, ids: &[Uuid]) -> Result<Vec<Party>> {
    reader
        .fetch_by_ids(
            "SELECT * FROM parties WHERE shop_id = $1 AND id = ANY($2)",
            ids,
            |row| {
                Ok(Party {
                    id: row.get("id")?,
                    kind: row.get("kind")?,
                    name: row.decrypt("name")?,
                    phone: row.decrypt("phone")?,
                    notes: row.decrypt("notes")?,
                    share_percent: row.get("share_percent")?,
                    created_at: row.get("created_at")?,
                })
            },
        )
        .await
}

pub async fn require_party(
    transaction: &mut ShopTransaction<'_>,
    party_id: Uuid,
    field: &str,
) -> Result<Party, MutationError> {
    let party = load_parties(&mut transaction.reader(), &[party_id])
        .await?
        .pop();
    Ok(party.ok_or_else(|| Rejection::not_found(field))?)
}

pub async fn create_party(
    transaction: &mut ShopTransaction<'_>,
    context: &MutationContext,
    input: &NewParty,
) -> MutationOutcome {
    let existing_parties = load_parties(&mut transaction.reader(), &[input.id]).await?;
    require(
        existing_parties.is_empty(),
        RejectionCode::AlreadyExists,
        "id",
    )?;
    let party = Party {
        id: input.id,
        kind: input.kind,
        name: input.name.clone(),
        phone: input.phone.clone(),
        notes: input.notes.clone(),
        share_percent: input.share_percent,
        created_at: context.timestamp,
    };
    save_party(transaction, &party).await
}

pub async fn update_party(
    transaction: &mut ShopTransaction<'_>,
    context: &MutationContext,
    update: &PartyUpdate,
) -> MutationOutcome {
    let current = require_party(transaction, update.id, "id").await?;
    let update = keep_winning_fields(transaction, context, update.id, update).await?;
    let party = Party {
        name: update.name.unwrap_or(current.name),
        phone: update.phone.unwrap_or(current.phone),
        notes: update.notes.unwrap_or(current.notes),
        share_percent: update.share_percent.or(current.share_percent),
        ..current
    };
    save_party(transaction, &party).await
}

pub async fn delete_party(
    transaction: &mut ShopTransaction<'_>,
    party_id: Uuid,
) -> MutationOutcome {
    require_party(transaction, party_id, "id").await?;
    let result = sqlx::query(
        "DELETE FROM parties WHERE shop_id = $1 AND id = $2
         AND NOT EXISTS (SELECT FROM ledger_entries WHERE shop_id = $1 AND party_id = $2)",
    )
    .bind(transaction.shop_id)
    .bind(party_id)
    .execute(&mut *transaction.database)
    .await?;
    require(
        result.rows_affected() == 1,
        RejectionCode::RecordInUse,
        "id",
    )?;
    transaction.mark_deleted(RecordType::Party, party_id, Audience::default());
    Ok(())
}

async fn save_party(transaction: &mut ShopTransaction<'_>, party: &Party) -> MutationOutcome {
    if let Some(share_percent) = party.share_percent {
        require_valid(
            party.kind == PartyKind::Shareholder,
            "sharePercent",
            "only a shareholder has a share",
        )?;
        let other_shares: Decimal = sqlx::query_scalar(
            "SELECT COALESCE(SUM(share_percent), 0) FROM parties WHERE shop_id = $1 AND id <> $2",
        )
        .bind(transaction.shop_id)
        .bind(party.id)
        .fetch_one(&mut *transaction.database)
        .await?;
        let is_within_total = other_shares + share_percent.0 <= Decimal::ONE_HUNDRED;
        require(
            is_within_total,
            RejectionCode::SharesExceedTotal,
            "sharePercent",
        )?;
    }
    sqlx::query(
        "INSERT INTO parties (shop_id, id, kind, name, phone, notes, share_percent, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
         ON CONFLICT (shop_id, id) DO UPDATE SET name = $4, phone = $5, notes = $6, share_percent = $7",
    )
    .bind(transaction.shop_id)
    .bind(party.id)
    .bind(party.kind)
    .bind(encrypt(transaction.cipher, &party.name)?)
    .bind(encrypt_optional(transaction.cipher, &party.phone)?)
    .bind(encrypt_optional(transaction.cipher, &party.notes)?)
    .bind(party.share_percent)
    .bind(party.created_at)
    .execute(&mut *transaction.database)
    .await?;
    transaction.mark_changed(RecordType::Party, party.id, Audience::default());
    Ok(())
}
