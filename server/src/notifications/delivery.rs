//! Sends a notification's push, with one job per device so that a retry repeats no other's.

use std::collections::HashMap;

use anyhow::Result;
use serde::{Deserialize, Serialize};
use uuid::Uuid;
use wafi_protocol::accounts::PushPlatform;
use wafi_protocol::records::NotificationContent;
use wafi_protocol::values::Language;

use super::inbox::{Notice, load_notifications};
use super::push_text::render_body;
use crate::jobs::{Job, enqueue_jobs};
use crate::ledger::news::load_news;
use crate::ledger::rows::ShopReader;
use crate::ledger::shop::{load_shop, load_shop_cipher};
use crate::ledger::transaction::ShopTransaction;
use crate::services::{PushMessage, PushOutcome};
use crate::state::AppState;

#[derive(Serialize, Deserialize)]
pub struct PushDelivery {
    notification_id: Uuid,
    session_id: Uuid,
}

#[derive(sqlx::FromRow)]
struct PushDevice {
    account_id: Uuid,
    push_token: Vec<u8>,
    push_platform: PushPlatform,
    language: Language,
}

pub async fn enqueue_pushes(
    transaction: &mut ShopTransaction<'_>,
    notices: &[Notice],
) -> Result<()> {
    if notices.is_empty() || !transaction.is_push_configured() {
        return Ok(());
    }
    let customer_ids: Vec<Uuid> = notices
        .iter()
        .filter_map(|notice| notice.customer_id)
        .collect();
    let sessions: Vec<(Option<Uuid>, Uuid, Vec<u8>)> = sqlx::query_as(
        "SELECT accounts.record_id, sessions.id, sessions.push_token
         FROM accounts JOIN sessions ON sessions.account_id = accounts.id
         WHERE accounts.shop_id = $1 AND sessions.push_token IS NOT NULL AND sessions.revoked_at IS NULL
           AND (accounts.role = 'merchant' OR accounts.role = 'customer' AND accounts.record_id = ANY($2))
         ORDER BY sessions.created_at, sessions.id",
    )
    .bind(transaction.shop_id)
    .bind(customer_ids)
    .fetch_all(&mut *transaction.database)
    .await?;

    // An installation that signed in again has its token on two sessions; the newer one is kept.
    let mut sessions_by_recipient: HashMap<Option<Uuid>, HashMap<String, Uuid>> = HashMap::new();
    for (customer_id, session_id, push_token) in sessions {
        let device_token = transaction.cipher.decrypt_text(&push_token)?;
        sessions_by_recipient
            .entry(customer_id)
            .or_default()
            .insert(device_token, session_id);
    }
    let mut deliveries = Vec::new();
    for notice in notices {
        let session_ids = sessions_by_recipient
            .get(&notice.customer_id)
            .into_iter()
            .flat_map(HashMap::values);
        deliveries.extend(session_ids.map(|&session_id| PushDelivery {
            notification_id: notice.id,
            session_id,
        }));
    }
    Ok(enqueue_jobs(&mut transaction.database, transaction.shop_id, deliveries).await?)
}

impl Job for PushDelivery {
    const QUEUE: &str = "push_delivery";
    /// With the delay doubling from 2 seconds, the attempts span about an hour.
    const MAX_ATTEMPT_COUNT: u32 = 12;

    async fn run(&self, state: &AppState, shop_id: Uuid) -> Result<()> {
        let device: Option<PushDevice> = sqlx::query_as(
            "SELECT account_id, push_token, push_platform, language FROM sessions
             WHERE id = $1 AND push_token IS NOT NULL AND revoked_at IS NULL",
        )
        .bind(self.session_id)
        .fetch_optional(&state.pool)
        .await?;
        let (Some(device), Some(sender)) = (device, &state.services.push_sender) else {
            return Ok(());
        };
        let Some(message) = self.build_message(state, shop_id, &device).await? else {
            return Ok(());
        };
        if sender.send_push(&message).await? == PushOutcome::DeadToken {
            // The device may have registered a new token meanwhile.
            sqlx::query("UPDATE sessions SET push_token = NULL WHERE id = $1 AND push_token = $2")
                .bind(self.session_id)
                .bind(&device.push_token)
                .execute(&state.pool)
                .await?;
        }
        Ok(())
    }
}

impl PushDelivery {
    async fn build_message(
        &self,
        state: &AppState,
        shop_id: Uuid,
        device: &PushDevice,
    ) -> Result<Option<PushMessage>> {
        let cipher = &load_shop_cipher(state, shop_id).await?;
        let mut connection = state.pool.acquire().await?;
        let reader = &mut ShopReader {
            connection: &mut connection,
            shop_id,
            cipher,
        };
        let Some(notification) = load_notifications(reader, &[self.notification_id])
            .await?
            .pop()
        else {
            return Ok(None);
        };
        let news = match &notification.content {
            NotificationContent::NewsPublished(notice) => {
                load_news(reader, &[notice.news_id]).await?.pop()
            }
            _ => None,
        };
        Ok(Some(PushMessage {
            account_id: device.account_id,
            notification_id: notification.id,
            device_token: cipher.decrypt_text(&device.push_token)?,
            platform: device.push_platform,
            title: load_shop(reader).await?.name.0,
            body: news.map_or_else(
                || render_body(&notification.content, device.language),
                |news| news.title.0,
            ),
        }))
    }
}
