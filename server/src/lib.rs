//! The Wafi server. A binary chooses the settings and outside services and hands them to `AppState`.

pub mod accounts;
pub mod attachments;
pub mod background;
pub mod chat;
pub mod config;
pub mod crypto;
pub mod database;
pub mod error;
pub mod export;
pub mod http;
pub mod jobs;
pub mod ledger;
pub mod live;
pub mod notifications;
pub mod openapi;
pub mod rate_limit;
pub mod routes;
pub mod services;
pub mod state;
pub mod sync;
pub mod telemetry;

/// The system's allocator takes a sixth of the CPU time of a payment, and a third of an export's.
#[global_allocator]
static ALLOCATOR: mimalloc::MiMalloc = mimalloc::MiMalloc;
