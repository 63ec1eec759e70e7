//! The exchange of changes with devices: mutations in, versioned records out.

mod cursor;
mod devices;
mod dispatch;
mod envelope;
mod held;
mod pull;
mod push;
mod records;
mod restore;
mod results;
mod routes;
mod views;

pub use pull::{MAX_PAGE_SIZE, Page, load_page};
pub use restore::mark_restored;
pub use routes::configure_routes;
