//! The Wafi server. A binary chooses the settings and outside services and hands them to `AppState`.

pub mod accounts;
pub mod background;
pub mod crypto;
pub mod database;
pub mod error;
pub mod http;
pub mod openapi;
pub mod rate_limit;
pub mod routes;
pub mod services;
pub mod state;
pub mod telemetry;
