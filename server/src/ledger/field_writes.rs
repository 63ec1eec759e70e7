//! The last write per field wins.

use anyhow::Result;
use serde::Serialize;
use serde::de::DeserializeOwned;
use serde_json::{Map, Value};
use uuid::Uuid;

use super::context::MutationContext;
use super::transaction::ShopTransaction;

const ID_FIELD: &str = "id";

/// Returns `update` without the fields that a later mutation has written, and stamps the rest.
/// Of two writes with one timestamp, the later to arrive wins.
pub async fn keep_winning_fields<T: Serialize + DeserializeOwned>(
    transaction: &mut ShopTransaction<'_>,
    context: &MutationContext,
    record_id: Uuid,
    update: &T,
) -> Result<T> {
    let mut fields: Map<String, Value> = serde_json::from_value(serde_json::to_value(update)?)?;
    let field_names: Vec<&str> = fields
        .keys()
        .map(String::as_str)
        .filter(|name| *name != ID_FIELD)
        .collect();
    let winning_names: Vec<String> = sqlx::query_scalar(
        "INSERT INTO field_writes (shop_id, record_id, field, written_at)
         SELECT $1, $2, UNNEST($3::text[]), $4
         ON CONFLICT (shop_id, record_id, field) DO UPDATE SET written_at = excluded.written_at
         WHERE field_writes.written_at <= excluded.written_at
         RETURNING field",
    )
    .bind(transaction.shop_id)
    .bind(record_id)
    .bind(field_names)
    .bind(context.timestamp)
    .fetch_all(&mut *transaction.database)
    .await?;
    fields.retain(|name, _| name == ID_FIELD || winning_names.contains(name));
    Ok(serde_json::from_value(Value::Object(fields))?)
}
