//! The exchange of changes with devices: mutations in, versioned records out.

mod cursor;
mod devices;
mod dispatch;
mod envelope;
mod held;
mod proofs;
mod pull;
mod push;
mod records;
mod restore;
mod results;
mod routes;
mod views;

pub use pull::list_versions;
pub use records::load_records;
pub use restore::mark_restored;
pub use routes::configure_routes;
pub use views::restrict_record;
