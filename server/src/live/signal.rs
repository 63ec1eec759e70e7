//! The message that tells every server instance which of a shop's accounts should pull.

use std::collections::BTreeSet;

use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use sqlx::{PgExecutor, PgPool};
use tokio::sync::mpsc;
use uuid::Uuid;
use wafi_protocol::records::RecordType;

use crate::ledger::rows::collect_column;
use crate::ledger::versions::Change;

pub const CHANNEL: &str = "ledger_changes";
/// Keeps the payload below the 8,000 bytes that `NOTIFY` allows.
const MAX_CUSTOMER_COUNT: usize = 150;
const MAX_QUEUE_LENGTH: usize = 10_000;

/// It always concerns the shop's staff.
#[derive(Debug, Serialize, Deserialize)]
pub struct ChangeSignal {
    pub shop_id: Uuid,
    /// `None` stands for every customer.
    customer_ids: Option<BTreeSet<Uuid>>,
}

impl ChangeSignal {
    pub fn for_staff(shop_id: Uuid) -> Self {
        Self {
            shop_id,
            customer_ids: Some(BTreeSet::new()),
        }
    }

    pub fn for_everyone(shop_id: Uuid) -> Self {
        Self {
            shop_id,
            customer_ids: None,
        }
    }

    pub fn include(&mut self, changes: &[Change]) {
        let Some(customer_ids) = &mut self.customer_ids else {
            return;
        };
        customer_ids.extend(
            changes
                .iter()
                .filter_map(|change| change.audience.customer_id),
        );
        if customer_ids.len() > MAX_CUSTOMER_COUNT
            || changes
                .iter()
                .any(|change| change.record_type == RecordType::Shop)
        {
            self.customer_ids = None;
        }
    }

    /// `customer_id` is `None` for a staff account.
    pub fn concerns(&self, customer_id: Option<Uuid>) -> bool {
        Option::zip(customer_id, self.customer_ids.as_ref())
            .is_none_or(|(id, customer_ids)| customer_ids.contains(&id))
    }
}

/// Inside a transaction, the signals are delivered on commit.
pub async fn send_signals(
    executor: impl PgExecutor<'_>,
    signals: &[ChangeSignal],
) -> sqlx::Result<()> {
    sqlx::query("SELECT pg_notify($1, payload::text) FROM UNNEST($2) AS payload")
        .bind(CHANNEL)
        .bind(collect_column(signals, Json))
        .execute(executor)
        .await?;
    Ok(())
}

/// Sends the signals of changes that are committed already, with one statement for all that wait.
/// A lost signal only delays a device until its next sync.
pub struct SignalPublisher(mpsc::Sender<ChangeSignal>);

impl SignalPublisher {
    /// Starts a task that ends when the publisher is dropped.
    pub fn start(pool: PgPool) -> Self {
        let (sender, mut receiver) = mpsc::channel(MAX_QUEUE_LENGTH);
        tokio::spawn(async move {
            let mut signals = Vec::new();
            while receiver.recv_many(&mut signals, MAX_QUEUE_LENGTH).await > 0 {
                if let Err(error) = send_signals(&pool, &signals).await {
                    tracing::warn!(%error, "change signals were not sent");
                }
                signals.clear();
            }
        });
        Self(sender)
    }

    pub fn publish(&self, signal: ChangeSignal) {
        if let Err(error) = self.0.try_send(signal) {
            tracing::warn!(%error, "change signal was not queued");
        }
    }
}
