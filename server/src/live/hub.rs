//! Passes the signals of all instances to this instance's sockets.

use std::collections::HashMap;
use std::sync::Arc;
use std::time::Duration;

use actix_web::web::Data;
use sqlx::postgres::PgListener;
use tokio::sync::{Mutex, broadcast};
use uuid::Uuid;

use super::signal::{CHANNEL, ChangeSignal};
use crate::state::AppState;

const SIGNAL_BUFFER_LENGTH: usize = 16;
const RECONNECT_DELAY: Duration = Duration::from_secs(1);

#[derive(Default)]
pub struct LiveHub {
    senders: Mutex<HashMap<Uuid, broadcast::Sender<Arc<ChangeSignal>>>>,
}

impl LiveHub {
    pub async fn subscribe(&self, shop_id: Uuid) -> broadcast::Receiver<Arc<ChangeSignal>> {
        let mut senders = self.senders.lock().await;
        senders
            .entry(shop_id)
            .or_insert_with(|| broadcast::Sender::new(SIGNAL_BUFFER_LENGTH))
            .subscribe()
    }

    async fn broadcast_signal(&self, signal: ChangeSignal) {
        let shop_id = signal.shop_id;
        let mut senders = self.senders.lock().await;
        if senders
            .get(&shop_id)
            .is_some_and(|sender| sender.send(Arc::new(signal)).is_err())
        {
            senders.remove(&shop_id);
        }
    }

    async fn broadcast_to_all_shops(&self) {
        let mut senders = self.senders.lock().await;
        senders.retain(|shop_id, sender| {
            sender
                .send(Arc::new(ChangeSignal::for_everyone(*shop_id)))
                .is_ok()
        });
    }
}

pub async fn run_listener(state: Data<AppState>) {
    loop {
        if let Err(error) = forward_signals(&state).await {
            tracing::warn!(%error, "listening for changes failed");
        }
        tokio::time::sleep(RECONNECT_DELAY).await;
    }
}

/// Returns when the connection is lost.
async fn forward_signals(state: &AppState) -> anyhow::Result<()> {
    let mut listener = PgListener::connect_with(&state.pool).await?;
    listener.listen(CHANNEL).await?;
    // Signals that were sent while this instance was not listening are lost.
    state.live.broadcast_to_all_shops().await;
    while let Some(notification) = listener.try_recv().await? {
        state
            .live
            .broadcast_signal(serde_json::from_str(notification.payload())?)
            .await;
    }
    Ok(())
}
