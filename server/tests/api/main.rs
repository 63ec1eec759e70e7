//! Tests over real HTTP and PostgreSQL. They form one binary, which links once.

mod harness;

mod account_deletion;
mod attachments;
mod bad_input;
mod chat;
mod encryption;
mod export;
mod health;
mod ledger;
mod outages;
mod parsers;
mod rate_limits;
mod record_accounts;
mod sessions;
mod sign_in;
mod startup;
mod web_app;
