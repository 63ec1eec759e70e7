//! The bytes of attachments. Their metadata is a synced record.

mod deletion;

pub use deletion::{FileDeletion, enqueue_file_deletion};
