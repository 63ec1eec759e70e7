//! Money that the server rejected but someone may hold. It is kept until a retry succeeds or the
//! merchant resolves it, whichever comes first.

mod keep;
mod resolve;
mod retries;
mod store;

pub use keep::{extract_rejected_payment, keep_rejected_payment};
pub use resolve::resolve_rejected_payment;
pub use retries::Retries;
pub use store::load_rejected_payments;
