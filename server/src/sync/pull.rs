//! Pages of an account's current records, in the order of their versions.

use std::collections::BTreeMap;

use anyhow::Result;
use chrono::{Offset, TimeDelta};
use uuid::Uuid;
use wafi_protocol::records::{RecordType, ScopedRecord};
use wafi_protocol::sync::{PullResponse, Tombstone};

use super::cursor::Cursor;
use super::records::load_records;
use super::views::restrict_record;
use crate::accounts::Caller;
use crate::database::begin_snapshot;
use crate::error::ApiError;
use crate::ledger::context::Scope;
use crate::ledger::rows::ShopReader;
use crate::ledger::shop::parse_time_zone;
use crate::state::AppState;

pub const MAX_PAGE_SIZE: usize = 2_000;
/// Spares most pulls a write.
const LAST_SYNC_RESOLUTION: TimeDelta = TimeDelta::minutes(1);

// Each takes the shop id, the version to start after, the row limit and the account's record id.
const MERCHANT_VERSIONS_SQL: &str = "
    SELECT record_type, record_id, version, is_deleted FROM record_versions
    WHERE shop_id = $1 AND version > $2 AND (record_type <> 'notification' OR customer_id IS NULL)
    ORDER BY version LIMIT $3";
const REP_VERSIONS_SQL: &str = "
    SELECT record_type, record_id, version, is_deleted FROM record_versions
    WHERE shop_id = $1 AND version > $2 AND (record_type <> 'notification' OR customer_id IS NULL)
      AND (record_type = 'shop'
           OR $4 IN (rep_id, author_rep_id)
           OR record_type IN ('customer', 'invoice', 'debt', 'receipt', 'attachment', 'contact_note')
              AND customer_id IN (SELECT id FROM customers WHERE shop_id = $1 AND rep_id = $4))
    ORDER BY version LIMIT $3";
const CUSTOMER_VERSIONS_SQL: &str = "
    SELECT record_type, record_id, version, is_deleted FROM (
        (SELECT * FROM record_versions WHERE shop_id = $1 AND customer_id = $4 OFFSET 0)
        UNION ALL
        SELECT * FROM record_versions WHERE shop_id = $1 AND record_type = 'shop' AND record_id = $1
        UNION ALL
        SELECT * FROM record_versions WHERE shop_id = $1 AND record_type = 'news' AND record_id IN
            (SELECT id FROM news WHERE shop_id = $1 AND (audience = 'all' OR $4 = ANY(customer_ids)))
    ) AS visible
    WHERE version > $2
      AND record_type IN ('shop', 'customer', 'invoice', 'debt', 'receipt', 'clearance', 'news', 'notification')
    ORDER BY version LIMIT $3";

struct Page {
    records: Vec<ScopedRecord>,
    tombstones: Vec<Tombstone>,
    /// The version that the next page starts after; `None` on the last page.
    next_version: Option<i64>,
}

#[derive(sqlx::FromRow)]
pub struct VersionRow {
    pub record_type: RecordType,
    pub record_id: Uuid,
    pub version: i64,
    pub is_deleted: bool,
}

pub async fn pull_page(
    state: &AppState,
    caller: &Caller,
    cursor: Option<Cursor>,
    page_size: usize,
) -> Result<PullResponse, ApiError> {
    let mut snapshot = begin_snapshot(&state.pool).await?;
    let (epoch, latest_version, time_zone, scope_version): (Uuid, i64, String, i64) =
        sqlx::query_as(
            "SELECT shops.epoch, shops.version, shops.time_zone, accounts.scope_version
         FROM accounts JOIN shops ON shops.id = accounts.shop_id WHERE accounts.id = $1",
        )
        .bind(caller.account_id)
        .fetch_optional(&mut *snapshot)
        .await?
        .ok_or(ApiError::AccountDeleted)?;
    if let Some(cursor) = cursor {
        cursor.check_epoch(epoch, latest_version)?;
    }
    let is_reset = cursor.is_some_and(|cursor| cursor.scope_version != scope_version);
    let start_version = cursor
        .filter(|_| !is_reset)
        .map_or(0, |cursor| cursor.version);
    let mut reader = ShopReader::for_caller(&mut snapshot, caller);
    let page = load_page(
        &mut reader,
        Scope::from_caller(caller)?,
        start_version,
        page_size,
    )
    .await?;
    snapshot.commit().await?;
    update_last_sync(state, caller).await?;

    let now = state.now();
    let version = page.next_version.unwrap_or(latest_version);
    Ok(PullResponse {
        records: page.records,
        tombstones: page.tombstones,
        cursor: Cursor {
            epoch,
            scope_version,
            version,
        }
        .to_string(),
        version,
        latest_version,
        has_more: page.next_version.is_some(),
        is_reset,
        server_time: now,
        utc_offset_minutes: now
            .with_timezone(&parse_time_zone(&time_zone)?)
            .offset()
            .fix()
            .local_minus_utc()
            / 60,
        token: caller.renew_token(state)?,
    })
}

/// The records of `scope` with a version above `start_version`. `reader` must be in a snapshot.
async fn load_page(
    reader: &mut ShopReader<'_>,
    scope: Scope,
    start_version: i64,
    page_size: usize,
) -> Result<Page> {
    let rows = list_versions(reader, scope, start_version, page_size).await?;
    let mut tombstones = Vec::new();
    let mut ids_by_type: BTreeMap<RecordType, Vec<Uuid>> = BTreeMap::new();
    for row in &rows {
        if row.is_deleted {
            tombstones.push(Tombstone {
                r#type: row.record_type,
                id: row.record_id,
            });
        } else {
            ids_by_type
                .entry(row.record_type)
                .or_default()
                .push(row.record_id);
        }
    }
    let mut records = Vec::with_capacity(rows.len());
    for (record_type, ids) in ids_by_type {
        let full_records = load_records(reader, record_type, &ids).await?;
        records.extend(
            full_records
                .into_iter()
                .filter_map(|record| restrict_record(record, scope)),
        );
    }
    let next_version = rows
        .last()
        .filter(|_| rows.len() == page_size)
        .map(|row| row.version);
    Ok(Page {
        records,
        tombstones,
        next_version,
    })
}

/// Which records `scope` may read, in the order of their versions.
pub async fn list_versions(
    reader: &mut ShopReader<'_>,
    scope: Scope,
    start_version: i64,
    page_size: usize,
) -> Result<Vec<VersionRow>> {
    let (sql, record_id) = match scope {
        Scope::Merchant => (MERCHANT_VERSIONS_SQL, None),
        Scope::Rep(rep_id) => (REP_VERSIONS_SQL, Some(rep_id)),
        Scope::Customer(customer_id) => (CUSTOMER_VERSIONS_SQL, Some(customer_id)),
    };
    Ok(sqlx::query_as(sql)
        .bind(reader.shop_id)
        .bind(start_version)
        .bind(i64::try_from(page_size)?)
        .bind(record_id)
        .fetch_all(&mut *reader.connection)
        .await?)
}

async fn update_last_sync(state: &AppState, caller: &Caller) -> sqlx::Result<()> {
    let now = state.now();
    sqlx::query("UPDATE sessions SET last_sync_at = $2 WHERE id = $1 AND (last_sync_at IS NULL OR last_sync_at <= $3)")
        .bind(caller.session_id)
        .bind(now)
        .bind(now - LAST_SYNC_RESOLUTION)
        .execute(&state.pool)
        .await?;
    Ok(())
}
