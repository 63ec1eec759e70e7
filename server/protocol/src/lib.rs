//! Wire types of the HTTP API. `openapi.json` and the app's API types are generated from them.

pub mod accounts;
pub mod chat;
pub mod errors;
pub mod mutations;
pub mod records;
pub mod sync;
pub mod values;
