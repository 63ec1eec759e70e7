//! The three columns that mark an immutable record as void.

use anyhow::Result;
use uuid::Uuid;
use wafi_protocol::mutations::VoidRequest;
use wafi_protocol::records::Void;

use super::context::MutationContext;
use super::rows::{RecordRow, encrypt_optional};
use super::transaction::ShopTransaction;

pub fn build_void(request: &VoidRequest, context: &MutationContext) -> Void {
    Void {
        voided_at: context.timestamp,
        reason: Some(request.reason.clone()),
        device_code: Some(context.device_code.clone()),
    }
}

pub fn read_void(row: &RecordRow) -> Result<Option<Void>> {
    let Some(voided_at) = row.get("voided_at")? else {
        return Ok(None);
    };
    Ok(Some(Void {
        voided_at,
        reason: row.decrypt("void_reason")?,
        device_code: row.get("void_device_code")?,
    }))
}

/// Runs `sql` with the shop id, `record_id`, `voided_at`, `void_reason` and `void_device_code`.
pub async fn store_void(
    transaction: &mut ShopTransaction<'_>,
    sql: &'static str,
    record_id: Uuid,
    void: &Void,
) -> Result<()> {
    sqlx::query(sql)
        .bind(transaction.shop_id)
        .bind(record_id)
        .bind(void.voided_at)
        .bind(encrypt_optional(transaction.cipher, &void.reason)?)
        .bind(&void.device_code)
        .execute(&mut *transaction.database)
        .await?;
    Ok(())
}
