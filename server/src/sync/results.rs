//! The stored result of each mutation, which makes a repeated request harmless.

use std::collections::HashMap;

use anyhow::Result;
use sqlx::types::Json;
use uuid::Uuid;
use wafi_protocol::errors::Rejection;
use wafi_protocol::mutations::Mutation;
use wafi_protocol::sync::MutationResult;

use crate::accounts::Caller;
use crate::ledger::rows::{ShopReader, collect_column};
use crate::ledger::transaction::ShopTransaction;

pub struct KnownResult {
    pub payload_hash: Vec<u8>,
    pub result: MutationResult,
}

/// The account is part of the hash, so that no account reads another's result.
pub fn hash_payload(caller: &Caller, mutation: &Mutation) -> Result<Vec<u8>> {
    Ok(caller
        .cipher
        .hash_value(&serde_json::to_string(&(caller.account_id, mutation))?))
}

pub async fn load_results(
    reader: &mut ShopReader<'_>,
    ids: &[Uuid],
) -> Result<HashMap<Uuid, KnownResult>> {
    let sql = "SELECT result.* FROM UNNEST($2) AS requested (id),
               LATERAL (SELECT * FROM mutation_results WHERE shop_id = $1 AND id = requested.id LIMIT 1) AS result";
    let entries = reader
        .fetch_by_ids(sql, ids, |row| {
            let result = match row.get::<Option<Json<Rejection>>>("rejection")? {
                Some(Json(rejection)) => MutationResult::rejected(rejection),
                None => MutationResult::accepted(row.get("version")?),
            };
            Ok((
                row.get("id")?,
                KnownResult {
                    payload_hash: row.get("payload_hash")?,
                    result,
                },
            ))
        })
        .await?;
    Ok(HashMap::from_iter(entries))
}

/// Leaves deferred results out, so that their mutations are judged again.
pub async fn store_results(
    transaction: &mut ShopTransaction<'_>,
    results: &[(Uuid, KnownResult)],
) -> Result<()> {
    let rows: Vec<_> = (results.iter())
        .filter_map(|(id, known)| match &known.result {
            MutationResult::Accepted { .. } => Some((*id, &known.payload_hash, None)),
            MutationResult::Rejected { rejection, .. } => {
                Some((*id, &known.payload_hash, Some(Json(rejection))))
            }
            MutationResult::Deferred { .. } => None,
        })
        .collect();
    sqlx::query(
        "INSERT INTO mutation_results (shop_id, version, id, payload_hash, rejection)
         SELECT $1, $2, * FROM UNNEST($3, $4, $5)",
    )
    .bind(transaction.shop_id)
    .bind(transaction.version)
    .bind(collect_column(&rows, |(id, _, _)| *id))
    .bind(collect_column(&rows, |(_, payload_hash, _)| {
        payload_hash.as_slice()
    }))
    .bind(collect_column(&rows, |(_, _, rejection)| *rejection))
    .execute(&mut *transaction.database)
    .await?;
    Ok(())
}
