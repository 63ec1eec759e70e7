//! The stored result of each mutation, which makes a repeated request harmless.

use std::collections::HashMap;

use anyhow::Result;
use sqlx::types::Json;
use uuid::Uuid;
use wafi_protocol::errors::Rejection;
use wafi_protocol::mutations::Mutation;
use wafi_protocol::sync::MutationResult;

use super::devices::StoredDevice;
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

type ResultColumns = (Uuid, Vec<u8>, i64, Option<Json<Rejection>>);

/// The results of the mutations `ids`, and in the same round trip the device's row.
pub async fn load_results_and_device(
    reader: &mut ShopReader<'_>,
    ids: &[Uuid],
    device_code: &str,
) -> Result<(HashMap<Uuid, KnownResult>, Option<StoredDevice>)> {
    let (rows, device): (Vec<ResultColumns>, _) = sqlx::query_as(
        "SELECT ARRAY(
                    SELECT result FROM UNNEST($2) AS requested (id),
                    LATERAL (SELECT id, payload_hash, version, rejection FROM mutation_results
                             WHERE shop_id = $1 AND id = requested.id LIMIT 1) AS result
                ),
                (SELECT (account_id, last_mutation_at) FROM devices WHERE shop_id = $1 AND code = $3)",
    )
    .bind(reader.shop_id)
    .bind(ids)
    .bind(device_code)
    .fetch_one(&mut *reader.connection)
    .await?;
    let entries = rows
        .into_iter()
        .map(|(id, payload_hash, version, rejection)| {
            let result = match rejection {
                Some(Json(rejection)) => MutationResult::rejected(rejection),
                None => MutationResult::accepted(version),
            };
            (
                id,
                KnownResult {
                    payload_hash,
                    result,
                },
            )
        });
    Ok((entries.collect(), device))
}

/// Leaves deferred results out, so that their mutations are judged again.
pub fn queue_results(transaction: &mut ShopTransaction<'_>, results: &[(Uuid, KnownResult)]) {
    let rows: Vec<_> = (results.iter())
        .filter_map(|(id, known)| match &known.result {
            MutationResult::Accepted { .. } => Some((*id, &known.payload_hash, None)),
            MutationResult::Rejected { rejection, .. } => {
                Some((*id, &known.payload_hash, Some(Json(rejection))))
            }
            MutationResult::Deferred { .. } => None,
        })
        .collect();
    transaction
        .writes
        .add(
            "INSERT INTO mutation_results (shop_id, version, id, payload_hash, rejection)
             SELECT $1, ?, UNNEST(?), UNNEST(?), UNNEST(?)",
        )
        .bind(transaction.version)
        .bind(collect_column(&rows, |(id, _, _)| *id))
        .bind(collect_column(&rows, |(_, payload_hash, _)| {
            payload_hash.as_slice()
        }))
        .bind(collect_column(&rows, |(_, _, rejection)| *rejection));
}
