//! Invoices. Their terms never change; the app builds a schedule and the server checks it.

mod changes;
mod costs;
mod create;
pub mod rules;
mod store;

pub use changes::{cancel_invoice, delete_invoice, reschedule_invoice, update_invoice};
pub use costs::is_purchase_used;
pub use create::create_invoices;
pub use store::{load_installments, load_invoices};
