//! Live updates. A WebSocket says only that an account's data may have changed, and server
//! instances share these signals through PostgreSQL's `LISTEN` and `NOTIFY`.

mod hub;
mod signal;
mod socket;

pub use hub::{LiveHub, run_listener};
pub use signal::{ChangeSignal, SignalPublisher, send_signals};
pub use socket::open_socket;
