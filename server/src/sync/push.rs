//! Decides a request's mutations, and stores their effects and results in one transaction.

use std::collections::{HashMap, HashSet};

use uuid::Uuid;
use wafi_protocol::accounts::Role;
use wafi_protocol::errors::{Rejection, RejectionCode};
use wafi_protocol::sync::{MutationEnvelope, MutationResult, PushResponse};

use super::cursor::Cursor;
use super::devices::{Device, cap_timestamp, check_device_code};
use super::dispatch::{Grouping, PendingMutation, apply_mutations, is_input_error};
use super::held::hold_mutations;
use super::proofs::ProofSubject;
use super::results::{KnownResult, hash_payload, load_results_and_device, queue_results};
use crate::accounts::{Caller, SessionToken, load_session_and_lock_shop};
use crate::error::ApiError;
use crate::ledger::context::{MutationContext, Scope, Verdict};
use crate::ledger::transaction::{ShopTransaction, begin_write};
use crate::state::AppState;

pub struct Batch {
    pub device_code: String,
    pub cursor: Option<Cursor>,
    /// A malformed mutation is its rejection.
    pub envelopes: Vec<Result<MutationEnvelope, Rejection>>,
}

#[derive(Clone, Copy)]
pub enum Treatment {
    /// For an active session.
    Apply,
    /// For a revoked session. Keeps the mutations for the merchant's review.
    Hold,
}

struct HashedEnvelope {
    envelope: MutationEnvelope,
    payload_hash: Vec<u8>,
}

impl HashedEnvelope {
    /// Drops a claim of a resend that the caller cannot prove. Only the merchant's word is enough.
    fn new(envelope: MutationEnvelope, caller: &Caller) -> anyhow::Result<Self> {
        let mut item = Self {
            payload_hash: hash_payload(caller, &envelope.mutation)?,
            envelope,
        };
        if caller.role != Role::Merchant
            && !item
                .as_proof_subject(caller)
                .verify_resend(&item.envelope)?
        {
            item.envelope.is_resend = None;
        }
        Ok(item)
    }

    fn as_proof_subject<'a>(&'a self, caller: &'a Caller) -> ProofSubject<'a> {
        ProofSubject {
            cipher: &caller.cipher,
            mutation_id: self.envelope.id,
            payload_hash: &self.payload_hash,
        }
    }
}

pub async fn process_batch(
    state: &AppState,
    token: &SessionToken,
    batch: &Batch,
    treatment: Treatment,
) -> Result<PushResponse, ApiError> {
    match run_transaction(state, token, batch, treatment, Grouping::Runs).await {
        Err(ApiError::Internal(error)) if is_input_error(&error) => {
            run_transaction(state, token, batch, treatment, Grouping::None).await
        }
        outcome => outcome,
    }
}

async fn run_transaction(
    state: &AppState,
    token: &SessionToken,
    batch: &Batch,
    treatment: Treatment,
    grouping: Grouping,
) -> Result<PushResponse, ApiError> {
    let mut database = begin_write(state).await?;
    let (session, shop) = load_session_and_lock_shop(state, &mut database, token).await?;
    let caller = &match treatment {
        Treatment::Apply => session.require_active(state)?,
        Treatment::Hold => session.require_revoked()?,
    };
    let scope = Scope::from_caller(caller)?;
    let mut transaction = ShopTransaction::new(state, database, shop, &caller.cipher)?;
    if let Some(cursor) = batch.cursor {
        cursor.check_epoch(transaction.epoch, transaction.version)?;
    }
    check_device_code(&batch.device_code)?;
    let mut items = Vec::new();
    for envelope in batch.envelopes.iter().cloned() {
        items.push(match envelope {
            Ok(envelope) => Ok(HashedEnvelope::new(envelope, caller)?),
            Err(rejection) => Err(rejection),
        });
    }
    let ids: Vec<Uuid> = items
        .iter()
        .flatten()
        .map(|item| item.envelope.id)
        .collect();
    let (mut known_results, stored_device) =
        load_results_and_device(&mut transaction.reader(), &ids, &batch.device_code).await?;
    let mut device = Device::new(caller, &batch.device_code, stored_device)?;

    let mut seen_ids: HashSet<Uuid> = known_results.keys().copied().collect();
    let new_items: Vec<&HashedEnvelope> = items
        .iter()
        .flatten()
        .filter(|item| seen_ids.insert(item.envelope.id))
        .collect();
    let pending_mutations: Vec<PendingMutation> = new_items
        .iter()
        .map(|item| prepare_mutation(&item.envelope, scope, &mut device, &transaction))
        .collect();
    let verdicts = match treatment {
        Treatment::Apply => apply_mutations(&mut transaction, &pending_mutations, grouping).await?,
        Treatment::Hold => hold_mutations(&mut transaction, &pending_mutations).await?,
    };
    transaction.assign_versions();

    let new_results: Vec<(Uuid, KnownResult)> = (new_items.iter().zip(verdicts))
        .map(|(item, verdict)| {
            let known = KnownResult {
                payload_hash: item.payload_hash.clone(),
                result: convert_verdict(&item.envelope, verdict, transaction.version),
            };
            (item.envelope.id, known)
        })
        .collect();
    queue_results(&mut transaction, &new_results);
    device.queue_save(&mut transaction.writes, caller);
    let server_time = transaction.now;
    transaction.commit().await?;

    known_results.extend(new_results);
    let results = items
        .into_iter()
        .map(|item| select_result(item, &known_results, caller))
        .collect::<Result<_, _>>()?;
    Ok(PushResponse {
        results,
        server_time,
    })
}

fn prepare_mutation<'a>(
    envelope: &'a MutationEnvelope,
    scope: Scope,
    device: &mut Device,
    transaction: &ShopTransaction<'_>,
) -> PendingMutation<'a> {
    let is_resend = envelope.is_resend == Some(true);
    let is_deferrable = is_resend || envelope.is_deferrable == Some(true);
    let timestamp = cap_timestamp(envelope.timestamp, transaction.now);
    PendingMutation {
        mutation: &envelope.mutation,
        original_rejection: envelope.original_rejection.as_ref().filter(|_| is_resend),
        context: MutationContext {
            mutation_id: envelope.id,
            scope,
            device_code: device.code.clone(),
            // A deferred edit arrives after newer ones, and must not overwrite them.
            timestamp: if is_resend || (is_deferrable && scope == Scope::Merchant) {
                timestamp
            } else {
                device.advance_clock(timestamp)
            },
            is_resend,
            is_deferrable,
            skips_assignment_check: is_resend
                && transaction.is_recently_restored
                && scope.rep_id().is_some(),
        },
    }
}

/// A resend was accepted once. If the ledger refuses it now, what it depends on may be on a device
/// that has not reconnected yet.
fn convert_verdict(envelope: &MutationEnvelope, verdict: Verdict, version: i64) -> MutationResult {
    use RejectionCode::*;
    let Err(rejection) = verdict else {
        return MutationResult::accepted(version);
    };
    let is_resend = envelope.is_resend == Some(true);
    let was_accepted = is_resend && envelope.original_rejection.is_none();
    match rejection.code {
        AlreadyExists | AlreadyReturned if was_accepted => MutationResult::accepted(version),
        InvalidPayload | InvalidAmount | InvalidSchedule | Forbidden | SessionRevoked => {
            MutationResult::rejected(rejection)
        }
        _ if was_accepted => MutationResult::Deferred { rejection },
        NotFound if !is_resend && envelope.is_deferrable == Some(true) => {
            MutationResult::Deferred { rejection }
        }
        _ => MutationResult::rejected(rejection),
    }
}

fn select_result(
    item: Result<HashedEnvelope, Rejection>,
    known_results: &HashMap<Uuid, KnownResult>,
    caller: &Caller,
) -> serde_json::Result<MutationResult> {
    let item = match item {
        Ok(item) => item,
        Err(rejection) => return Ok(MutationResult::rejected(rejection)),
    };
    let known = known_results.get(&item.envelope.id);
    let Some(known) = known.filter(|known| known.payload_hash == item.payload_hash) else {
        return Ok(MutationResult::rejected(Rejection::new(
            RejectionCode::MutationIdReused,
        )));
    };
    let mut result = known.result.clone();
    if caller.role == Role::Rep {
        item.as_proof_subject(caller).sign_result(&mut result)?;
    }
    Ok(result)
}
