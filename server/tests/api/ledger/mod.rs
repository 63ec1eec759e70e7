//! Sync, the ledger's rules, scope and notifications.

pub mod support;

mod access_matrix;
mod bad_values;
mod books;
mod customers;
mod field_writes;
mod gorush;
mod held;
mod invoices;
mod live;
mod notifications;
mod privacy;
mod pull;
mod push;
mod receipts;
mod rejected_payments;
mod reminders;
mod resend_proofs;
mod resends;
mod restore;
mod scope;
mod vectors;
