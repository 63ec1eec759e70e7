//! Who sent a mutation and when, and how applying one can end.

use chrono::{DateTime, Utc};
use uuid::Uuid;
use wafi_protocol::accounts::Role;
use wafi_protocol::errors::Rejection;

use crate::accounts::Caller;
use crate::crypto::CryptoError;

/// The part of a shop that an account may read and write.
#[derive(Clone, Copy, Debug, PartialEq)]
pub enum Scope {
    Merchant,
    Rep(Uuid),
    Customer(Uuid),
}

impl Scope {
    pub fn from_caller(caller: &Caller) -> anyhow::Result<Self> {
        match (caller.role, caller.record_id) {
            (Role::Merchant, _) => Ok(Self::Merchant),
            (Role::Rep, Some(rep_id)) => Ok(Self::Rep(rep_id)),
            (Role::Customer, Some(customer_id)) => Ok(Self::Customer(customer_id)),
            (role, None) => anyhow::bail!("account with role {role:?} has no record_id"),
        }
    }

    pub fn rep_id(self) -> Option<Uuid> {
        match self {
            Self::Rep(rep_id) => Some(rep_id),
            _ => None,
        }
    }

    pub fn customer_id(self) -> Option<Uuid> {
        match self {
            Self::Customer(customer_id) => Some(customer_id),
            _ => None,
        }
    }

    /// Whether the account may act on a record that belongs to the representative `rep_id`.
    pub fn includes_rep(self, rep_id: Option<Uuid>) -> bool {
        match self {
            Self::Merchant => true,
            Self::Rep(own_id) => rep_id == Some(own_id),
            Self::Customer(_) => false,
        }
    }
}

#[derive(Clone, Debug)]
pub struct MutationContext {
    pub mutation_id: Uuid,
    pub scope: Scope,
    pub device_code: String,
    /// The device's timestamp, capped at the time of arrival.
    pub timestamp: DateTime<Utc>,
    /// The mutation was answered once, before a restore.
    pub is_resend: bool,
    /// Its target may be on a device that has not reconnected since a restore.
    pub is_deferrable: bool,
    /// Set for a representative's resend after a restore, since a later reassignment of the
    /// customer may have come back first.
    pub skips_assignment_check: bool,
}

impl MutationContext {
    /// Whether the author may write for a customer who is assigned to `rep_id`.
    pub fn may_write_for(&self, rep_id: Option<Uuid>) -> bool {
        self.skips_assignment_check || self.scope.includes_rep(rep_id)
    }
}

/// One mutation in a run of consecutive mutations of one type, which share their statements.
pub struct Submission<'a, T> {
    pub payload: &'a T,
    pub context: &'a MutationContext,
}

/// The decision of the ledger's rules on one mutation.
pub type Verdict = Result<(), Rejection>;

pub type MutationOutcome = Result<(), MutationError>;

#[derive(Debug)]
pub enum MutationError {
    Rejected(Rejection),
    Failed(anyhow::Error),
}

impl From<Rejection> for MutationError {
    fn from(rejection: Rejection) -> Self {
        Self::Rejected(rejection)
    }
}

impl From<anyhow::Error> for MutationError {
    fn from(error: anyhow::Error) -> Self {
        Self::Failed(error)
    }
}

impl From<CryptoError> for MutationError {
    fn from(error: CryptoError) -> Self {
        Self::Failed(error.into())
    }
}

impl From<sqlx::Error> for MutationError {
    fn from(error: sqlx::Error) -> Self {
        Self::Failed(error.into())
    }
}
