//! The outbox of a revoked session, kept until the merchant applies or discards it.

use anyhow::Result;
use uuid::Uuid;
use wafi_protocol::errors::{Rejection, RejectionCode};
use wafi_protocol::mutations::Mutation;
use wafi_protocol::records::{HeldMutation, PaymentKind, RecordType};

use super::dispatch::{PendingMutation, apply_mutation};
use crate::ledger::checks::require;
use crate::ledger::context::{MutationContext, MutationOutcome, Verdict};
use crate::ledger::rows::{ShopReader, encrypt};
use crate::ledger::transaction::ShopTransaction;
use crate::ledger::versions::Audience;

pub async fn load_held_mutations(
    reader: &mut ShopReader<'_>,
    ids: &[Uuid],
) -> Result<Vec<HeldMutation>> {
    reader
        .fetch_by_ids(
            "SELECT * FROM held_mutations WHERE shop_id = $1 AND id = ANY($2)",
            ids,
            |row| {
                Ok(HeldMutation {
                    id: row.get("id")?,
                    device_code: row.get("device_code")?,
                    author_rep_id: row.get("author_rep_id")?,
                    mutation: row.decrypt("mutation")?,
                    created_at: row.get("created_at")?,
                })
            },
        )
        .await
}

/// Applies nothing. Money becomes a rejected payment, and the rest a held mutation.
pub async fn hold_mutations(
    transaction: &mut ShopTransaction<'_>,
    pending_mutations: &[PendingMutation<'_>],
) -> Result<Vec<Verdict>> {
    let mut verdicts = Vec::new();
    for pending in pending_mutations {
        let admission = pending.check_admission();
        if admission.is_ok() && is_holdable(pending) {
            insert_held_mutation(transaction, pending).await?;
        }
        let rejection = admission
            .err()
            .unwrap_or(Rejection::new(RejectionCode::SessionRevoked));
        pending.keep_money(transaction, &rejection).await?;
        verdicts.push(Err(rejection));
    }
    Ok(verdicts)
}

/// The mutation keeps its own id, device and timestamp, so it does not overwrite later edits.
pub async fn apply_held_mutation(
    transaction: &mut ShopTransaction<'_>,
    context: &MutationContext,
    held_id: Uuid,
) -> MutationOutcome {
    let held = load_held_mutations(&mut transaction.reader(), &[held_id])
        .await?
        .pop();
    let held = held.ok_or_else(|| Rejection::not_found("id"))?;
    delete_held_mutation(transaction, held_id).await?;
    let held_context = MutationContext {
        mutation_id: held.id,
        device_code: held.device_code,
        timestamp: held.created_at,
        ..context.clone()
    };
    Box::pin(apply_mutation(transaction, &held_context, &held.mutation)).await
}

pub async fn delete_held_mutation(
    transaction: &mut ShopTransaction<'_>,
    held_id: Uuid,
) -> MutationOutcome {
    let result = sqlx::query("DELETE FROM held_mutations WHERE shop_id = $1 AND id = $2")
        .bind(transaction.shop_id)
        .bind(held_id)
        .execute(&mut *transaction.database)
        .await?;
    require(result.rows_affected() == 1, RejectionCode::NotFound, "id")?;
    transaction.mark_deleted(RecordType::HeldMutation, held_id, Audience::default());
    Ok(())
}

fn is_holdable(pending: &PendingMutation<'_>) -> bool {
    match pending.mutation {
        // Only the merchant records the kinds that are not money.
        Mutation::ReceiptCreate(receipt) => {
            receipt.kind != PaymentKind::Payment && pending.context.scope.rep_id().is_none()
        }
        // Their targets are still in the merchant's review, and a chain of them would recurse.
        Mutation::HeldMutationApply(_) | Mutation::HeldMutationDiscard(_) => false,
        _ => true,
    }
}

async fn insert_held_mutation(
    transaction: &mut ShopTransaction<'_>,
    pending: &PendingMutation<'_>,
) -> Result<()> {
    let context = &pending.context;
    sqlx::query(
        "INSERT INTO held_mutations (shop_id, id, device_code, author_rep_id, mutation, created_at)
         VALUES ($1, $2, $3, $4, $5, $6)",
    )
    .bind(transaction.shop_id)
    .bind(context.mutation_id)
    .bind(&context.device_code)
    .bind(context.scope.rep_id())
    .bind(encrypt(transaction.cipher, pending.mutation)?)
    .bind(context.timestamp)
    .execute(&mut *transaction.database)
    .await?;
    transaction.mark_changed(
        RecordType::HeldMutation,
        context.mutation_id,
        Audience::default(),
    );
    Ok(())
}
