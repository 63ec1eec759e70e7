//! The `record_versions` table: each record's latest version, and whom the record concerns.

use std::collections::HashSet;

use anyhow::Result;
use sqlx::PgConnection;
use uuid::Uuid;
use wafi_protocol::records::RecordType;

use super::rows::collect_column;
use super::write_batch::WriteBatch;

/// The people whom a record concerns. With its type, they decide who may read it.
#[derive(Clone, Copy, Debug, Default, sqlx::FromRow)]
pub struct Audience {
    pub customer_id: Option<Uuid>,
    pub rep_id: Option<Uuid>,
    pub author_rep_id: Option<Uuid>,
}

impl Audience {
    pub fn for_customer(customer_id: impl Into<Option<Uuid>>) -> Self {
        Self {
            customer_id: customer_id.into(),
            ..Self::default()
        }
    }

    pub fn for_rep(rep_id: impl Into<Option<Uuid>>) -> Self {
        Self {
            rep_id: rep_id.into(),
            ..Self::default()
        }
    }
}

pub struct Change {
    pub record_type: RecordType,
    pub record_id: Uuid,
    pub audience: Audience,
    pub is_deleted: bool,
}

impl Change {
    pub fn new(record_type: RecordType, record_id: Uuid, audience: Audience) -> Self {
        Self {
            record_type,
            record_id,
            audience,
            is_deleted: false,
        }
    }
}

pub fn keep_last_changes(changes: Vec<Change>) -> Vec<Change> {
    let mut seen_keys = HashSet::new();
    let mut last_changes: Vec<Change> = changes
        .into_iter()
        .rev()
        .filter(|change| seen_keys.insert((change.record_type, change.record_id)))
        .collect();
    last_changes.reverse();
    last_changes
}

/// Returns the shop's new version. `shop_version` must have been read under the shop's lock.
pub fn queue_versions(writes: &mut WriteBatch, shop_version: i64, changes: &[Change]) -> i64 {
    let versions = Vec::from_iter((shop_version + 1..).take(changes.len()));
    let new_version = versions.last().copied().unwrap_or(shop_version);
    writes
        .add("UPDATE shops SET version = ? WHERE id = $1")
        .bind(new_version);
    writes
        .add(
            "INSERT INTO record_versions
                 (shop_id, version, record_type, record_id, is_deleted, customer_id, rep_id, author_rep_id)
             SELECT $1, UNNEST(?), UNNEST(?), UNNEST(?), UNNEST(?), UNNEST(?), UNNEST(?), UNNEST(?)
             ON CONFLICT (shop_id, record_type, record_id) DO UPDATE
             SET version = excluded.version, is_deleted = excluded.is_deleted,
                 customer_id = excluded.customer_id, rep_id = excluded.rep_id,
                 author_rep_id = excluded.author_rep_id",
        )
        .bind(versions)
        .bind(collect_column(changes, |change| change.record_type))
        .bind(collect_column(changes, |change| change.record_id))
        .bind(collect_column(changes, |change| change.is_deleted))
        .bind(collect_column(changes, |change| change.audience.customer_id))
        .bind(collect_column(changes, |change| change.audience.rep_id))
        .bind(collect_column(changes, |change| change.audience.author_rep_id));
    new_version
}

/// For a change in a transaction that is not a `ShopTransaction`. It takes the shop's lock.
pub async fn store_version(
    connection: &mut PgConnection,
    shop_id: Uuid,
    change: Change,
) -> Result<()> {
    let shop_version =
        sqlx::query_scalar("SELECT version FROM shops WHERE id = $1 FOR NO KEY UPDATE")
            .bind(shop_id)
            .fetch_one(&mut *connection)
            .await?;
    let mut writes = WriteBatch::new(shop_id);
    queue_versions(&mut writes, shop_version, &[change]);
    writes.execute(connection).await
}
