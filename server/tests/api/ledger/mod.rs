//! Sync, the ledger's rules, scope and notifications.

mod support;

mod access_matrix;
mod books;
mod customers;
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
mod restore;
mod scope;
mod vectors;
