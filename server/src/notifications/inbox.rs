//! The `notifications` table.

use std::collections::HashSet;

use anyhow::Result;
use chrono::SubsecRound;
use sqlx::types::Json;
use uuid::Uuid;
use wafi_protocol::records::{Notification, NotificationContent, RecordType};

use super::delivery::enqueue_pushes;
use crate::ledger::context::{MutationContext, MutationOutcome};
use crate::ledger::rows::{ShopReader, collect_column};
use crate::ledger::transaction::{Audience, ShopTransaction};

/// A notification that a transaction is about to store.
pub struct Notice {
    pub id: Uuid,
    /// `None` addresses the merchant.
    pub customer_id: Option<Uuid>,
    content: NotificationContent,
    is_pushed: bool,
}

impl Notice {
    /// The id follows from the recipient and the `event` of the record `subject_id`, so that
    /// nothing is announced twice.
    pub fn new(
        customer_id: Option<Uuid>,
        subject_id: Uuid,
        event: &str,
        content: NotificationContent,
    ) -> Self {
        let name = [customer_id.unwrap_or_default().as_bytes(), event.as_bytes()].concat();
        Self {
            id: Uuid::new_v5(&subject_id, &name),
            customer_id,
            content,
            is_pushed: true,
        }
    }

    pub fn with_push(self, is_pushed: bool) -> Self {
        Self { is_pushed, ..self }
    }
}

pub async fn load_notifications(
    reader: &mut ShopReader<'_>,
    ids: &[Uuid],
) -> Result<Vec<Notification>> {
    let sql = "SELECT notification.* FROM UNNEST($2) AS requested (id),
               LATERAL (SELECT * FROM notifications WHERE shop_id = $1 AND id = requested.id LIMIT 1) AS notification";
    reader
        .fetch_by_ids(sql, ids, |row| {
            Ok(Notification {
                id: row.get("id")?,
                content: row.get::<Json<_>>("content")?.0,
                read_at: row.get("read_at")?,
                created_at: row.get("created_at")?,
            })
        })
        .await
}

/// Stores the notices that are new, and enqueues their pushes.
pub async fn store_notices(
    transaction: &mut ShopTransaction<'_>,
    mut notices: Vec<Notice>,
) -> Result<()> {
    if notices.is_empty() {
        return Ok(());
    }
    let inserted_ids: Vec<Uuid> = sqlx::query_scalar(
        "INSERT INTO notifications (shop_id, created_at, id, customer_id, content)
         SELECT $1, $2, * FROM UNNEST($3, $4, $5) ON CONFLICT DO NOTHING RETURNING id",
    )
    .bind(transaction.shop_id)
    .bind(transaction.now.trunc_subsecs(3))
    .bind(collect_column(&notices, |notice| notice.id))
    .bind(collect_column(&notices, |notice| notice.customer_id))
    .bind(collect_column(&notices, |notice| Json(&notice.content)))
    .fetch_all(&mut *transaction.database)
    .await?;
    let mut inserted_ids: HashSet<Uuid> = HashSet::from_iter(inserted_ids);
    notices.retain(|notice| inserted_ids.remove(&notice.id));
    for notice in &notices {
        transaction.mark_changed(
            RecordType::Notification,
            notice.id,
            Audience::for_customer(notice.customer_id),
        );
    }
    notices.retain(|notice| notice.is_pushed);
    enqueue_pushes(transaction, &notices).await
}

/// Ignores the ids of other recipients' notifications.
pub async fn mark_notifications_read(
    transaction: &mut ShopTransaction<'_>,
    context: &MutationContext,
    ids: &[Uuid],
) -> MutationOutcome {
    let customer_id = context.scope.customer_id();
    let changed_ids: Vec<Uuid> = sqlx::query_scalar(
        "UPDATE notifications SET read_at = $4
         WHERE shop_id = $1 AND id = ANY($2) AND customer_id IS NOT DISTINCT FROM $3 AND read_at IS NULL
         RETURNING id",
    )
    .bind(transaction.shop_id)
    .bind(ids)
    .bind(customer_id)
    .bind(context.timestamp)
    .fetch_all(&mut *transaction.database)
    .await?;
    for id in changed_ids {
        transaction.mark_changed(
            RecordType::Notification,
            id,
            Audience::for_customer(customer_id),
        );
    }
    Ok(())
}
