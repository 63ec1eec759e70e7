//! A resend skips rules, and a restore has erased the record of its first result. So the server
//! signs a representative's results, and believes only the resends that bring their signature.

use base64::Engine;
use base64::prelude::BASE64_STANDARD;
use uuid::Uuid;
use wafi_protocol::errors::Rejection;
use wafi_protocol::sync::{MutationEnvelope, MutationResult};

use crate::crypto::ShopCipher;

/// One mutation of one account, since the account is part of `payload_hash`.
pub struct ProofSubject<'a> {
    pub cipher: &'a ShopCipher,
    pub mutation_id: Uuid,
    pub payload_hash: &'a [u8],
}

impl ProofSubject<'_> {
    pub fn sign_result(&self, result: &mut MutationResult) -> serde_json::Result<()> {
        let (proof, rejection) = match result {
            MutationResult::Accepted { proof, .. } => (proof, None),
            MutationResult::Rejected { proof, rejection } => (proof, Some(&*rejection)),
            MutationResult::Deferred { .. } => return Ok(()),
        };
        *proof = Some(self.compute_proof(rejection)?);
        Ok(())
    }

    pub fn verify_resend(&self, envelope: &MutationEnvelope) -> serde_json::Result<bool> {
        let Some(proof) = &envelope.proof else {
            return Ok(false);
        };
        let expected_proof = self.compute_proof(envelope.original_rejection.as_ref())?;
        // Comparing keyed hashes keeps the time of the comparison from revealing a prefix.
        Ok(self.cipher.hash_value(proof) == self.cipher.hash_value(&expected_proof))
    }

    fn compute_proof(&self, rejection: Option<&Rejection>) -> serde_json::Result<String> {
        let figures = rejection.map(|rejection| {
            (
                rejection.code,
                rejection.target_id,
                rejection.amount,
                rejection.currency,
            )
        });
        let message = ("proof", self.mutation_id, self.payload_hash, figures);
        Ok(BASE64_STANDARD.encode(self.cipher.hash_value(&serde_json::to_string(&message)?)))
    }
}
