//! Sends a notification's push, with one job per device so that a retry repeats no other's.

use std::collections::BTreeMap;

use anyhow::Result;
use serde::{Deserialize, Serialize};
use sqlx::FromRow;
use uuid::Uuid;
use wafi_protocol::accounts::PushPlatform;
use wafi_protocol::records::NotificationContent;
use wafi_protocol::values::Language;

use super::inbox::{Notice, load_notifications};
use super::push_text::render_body;
use crate::jobs::{Job, enqueue_jobs};
use crate::ledger::news::load_news;
use crate::ledger::rows::{ShopReader, collect_column};
use crate::ledger::shop::{load_shop, load_shop_cipher};
use crate::ledger::write_batch::WriteBatch;
use crate::services::{PushMessage, PushOutcome};
use crate::state::AppState;

#[derive(Serialize, Deserialize)]
pub struct PushDelivery {
    notification_id: Uuid,
    session_id: Uuid,
}

#[derive(FromRow)]
struct PushDevice {
    account_id: Uuid,
    push_token: Vec<u8>,
    push_platform: PushPlatform,
    language: Language,
}

/// Executes `writes`, which insert `notices`, and enqueues the pushes of the notices that are new.
pub async fn execute_with_pushes(
    reader: ShopReader<'_>,
    mut writes: WriteBatch,
    notices: &[Notice],
) -> Result<()> {
    if notices.is_empty() {
        return writes.execute(reader.connection).await;
    }
    // The query sees `notifications` as it was before `writes`, so NOT EXISTS selects the new ones.
    let sql = "
        SELECT notice.id, session.id, session.push_token
        FROM (SELECT UNNEST(?) AS id, UNNEST(?) AS customer_id) AS notice,
        LATERAL (
            SELECT id FROM accounts WHERE shop_id = $1 AND role = 'customer' AND record_id = notice.customer_id
            UNION ALL
            SELECT id FROM accounts WHERE shop_id = $1 AND role = 'merchant' AND notice.customer_id IS NULL
            OFFSET 0
        ) AS account,
        LATERAL (
            SELECT id, push_token FROM sessions
            WHERE account_id = account.id AND push_token IS NOT NULL AND revoked_at IS NULL
              AND NOT EXISTS (SELECT FROM notifications WHERE shop_id = $1 AND id = notice.id)
            OFFSET 0
        ) AS session";
    writes
        .bind(collect_column(notices, |notice| notice.id))
        .bind(collect_column(notices, |notice| notice.customer_id));

    // An installation that signed in again has its token on two sessions. Their ids are
    // time-ordered, so the greater one is kept.
    let mut session_ids: BTreeMap<(Uuid, String), Uuid> = BTreeMap::new();
    for row in writes.execute_with_query(reader.connection, sql).await? {
        let (notification_id, session_id, push_token) = <(Uuid, Uuid, &[u8])>::from_row(&row)?;
        let device_token = reader.cipher.decrypt_text(push_token)?;
        let newest_id = session_ids
            .entry((notification_id, device_token))
            .or_default();
        *newest_id = session_id.max(*newest_id);
    }
    let deliveries = session_ids
        .into_iter()
        .map(|((notification_id, _), session_id)| PushDelivery {
            notification_id,
            session_id,
        });
    Ok(enqueue_jobs(reader.connection, reader.shop_id, deliveries).await?)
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
