//! Notifications. Each is a synced record in its recipient's inbox; a push only points at it.

mod delivery;
pub mod inbox;
mod push_text;
mod reminder_rules;
mod reminders;

pub use delivery::{PushDelivery, execute_with_pushes};
pub use reminders::{ReminderRun, enqueue_reminder_runs, run_reminder_scheduler, send_reminders};
