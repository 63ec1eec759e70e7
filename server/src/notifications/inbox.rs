//! The `notifications` table.

use anyhow::Result;
use chrono::SubsecRound;
use sqlx::types::Json;
use uuid::Uuid;
use wafi_protocol::records::{Notification, NotificationContent, RecordType};

use crate::ledger::context::{MutationContext, MutationOutcome};
use crate::ledger::rows::{ShopReader, collect_column};
use crate::ledger::transaction::ShopTransaction;
use crate::ledger::versions::Audience;

const UUID_TIMESTAMP_LENGTH: usize = 6;

/// A notification that a transaction is about to store.
pub struct Notice {
    pub id: Uuid,
    /// `None` addresses the merchant.
    pub customer_id: Option<Uuid>,
    content: NotificationContent,
    pub is_pushed: bool,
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
        let mut id_bytes = Uuid::new_v5(&subject_id, &name).into_bytes();
        // The subject's timestamp keeps new ids adjacent in their indexes.
        id_bytes[..UUID_TIMESTAMP_LENGTH]
            .copy_from_slice(&subject_id.as_bytes()[..UUID_TIMESTAMP_LENGTH]);
        Self {
            id: uuid::Builder::from_custom_bytes(id_bytes).into_uuid(),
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

/// A notification that exists already keeps its row.
pub fn queue_notices(transaction: &mut ShopTransaction<'_>, notices: &[Notice]) {
    if notices.is_empty() {
        return;
    }
    transaction
        .writes
        .add(
            "INSERT INTO notifications (shop_id, created_at, id, customer_id, content)
             SELECT $1, ?, UNNEST(?), UNNEST(?), UNNEST(?) ON CONFLICT DO NOTHING",
        )
        .bind(transaction.now.trunc_subsecs(3))
        .bind(collect_column(notices, |notice| notice.id))
        .bind(collect_column(notices, |notice| notice.customer_id))
        .bind(collect_column(notices, |notice| Json(&notice.content)));
    for notice in notices {
        transaction.mark_changed(
            RecordType::Notification,
            notice.id,
            Audience::for_customer(notice.customer_id),
        );
    }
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
