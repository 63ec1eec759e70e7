//! Receipts and their payments. They are immutable, and accepted or voided as a whole.

mod create;
mod notices;
mod rules;
mod store;
mod stored_state;
mod void;

pub use create::{create_receipts, create_resolution_receipts};
pub use rules::{check_shape, sum_lines};
pub use store::{
    AuthoredReceipt, delete_receipts, load_invoice_receipts, load_receipts, queue_receipts,
};
pub use stored_state::load_stored_state;
pub use void::void_receipt;
