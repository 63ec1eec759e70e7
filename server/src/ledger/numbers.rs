//! Document numbers, which are unique per shop and sequence.

use std::collections::HashSet;

use anyhow::Result;
use wafi_protocol::errors::RejectionCode;
use wafi_protocol::values::DocumentNumber;

use super::checks::require;
use super::context::Verdict;
use super::transaction::ShopTransaction;
use super::write_batch::WriteBatch;

#[derive(Clone, Copy, sqlx::Type)]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum Sequence {
    Invoice,
    Receipt,
    TrustReceipt,
}

/// The numbers of one sequence that a run of mutations asks for.
pub struct NumberRegistry {
    sequence: Sequence,
    used_numbers: HashSet<DocumentNumber>,
    claimed_numbers: Vec<DocumentNumber>,
}

impl NumberRegistry {
    pub fn new(sequence: Sequence, used_numbers: Vec<DocumentNumber>) -> Self {
        Self {
            sequence,
            used_numbers: HashSet::from_iter(used_numbers),
            claimed_numbers: Vec::new(),
        }
    }

    pub async fn load(
        transaction: &mut ShopTransaction<'_>,
        sequence: Sequence,
        numbers: Vec<DocumentNumber>,
    ) -> Result<Self> {
        let used_numbers: Vec<DocumentNumber> = sqlx::query_scalar(
            "SELECT used.number FROM UNNEST($3::text[]) AS requested (number),
             LATERAL (SELECT number FROM document_numbers
                      WHERE shop_id = $1 AND sequence = $2 AND number = requested.number LIMIT 1) AS used",
        )
        .bind(transaction.shop_id)
        .bind(sequence)
        .bind(numbers)
        .fetch_all(&mut *transaction.database)
        .await?;
        Ok(Self::new(sequence, used_numbers))
    }

    pub fn check_unused(&self, number: &DocumentNumber, field: &str) -> Verdict {
        require(
            !self.used_numbers.contains(number),
            RejectionCode::DuplicateNumber,
            field,
        )
    }

    pub fn claim(&mut self, number: &DocumentNumber) {
        if self.used_numbers.insert(number.clone()) {
            self.claimed_numbers.push(number.clone());
        }
    }

    pub fn queue_claims(self, writes: &mut WriteBatch) {
        writes
            .add("INSERT INTO document_numbers (shop_id, sequence, number) SELECT $1, ?, UNNEST(?)")
            .bind(self.sequence)
            .bind(self.claimed_numbers);
    }
}
