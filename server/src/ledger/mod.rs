//! The shop's records: their tables, and the rules of the mutations that change them.

pub mod attachments;
pub mod chat_messages;
pub mod checks;
pub mod clearances;
pub mod contact_notes;
pub mod context;
pub mod customers;
pub mod debts;
pub mod deletions;
pub mod entries;
mod field_writes;
pub mod invoices;
pub mod news;
mod numbers;
pub mod parties;
pub mod payment_targets;
pub mod receipts;
pub mod rejected_payments;
pub mod representatives;
pub mod rows;
pub mod shop;
pub mod transaction;
pub mod trust_receipts;
pub mod versions;
mod voids;
pub mod write_batch;
