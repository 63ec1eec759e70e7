//! The metadata of attached files. An attachment has the audience of its owner.

use anyhow::Result;
use uuid::Uuid;
use wafi_protocol::errors::{Rejection, RejectionCode};
use wafi_protocol::mutations::NewAttachment;
use wafi_protocol::records::{Attachment, AttachmentOwnerType, RecordType};
use wafi_protocol::values::ShortText;

use super::checks::{require, require_inserted, require_valid};
use super::context::{MutationContext, MutationError, MutationOutcome, Scope};
use super::customers::{load_customers, require_customer};
use super::rows::{ShopReader, collect_column, encrypt};
use super::transaction::ShopTransaction;
use super::versions::Audience;
use crate::attachments::enqueue_file_deletion;

pub const MAX_ATTACHMENT_BYTE_COUNT: i32 = 10 * 1024 * 1024;

#[derive(sqlx::FromRow)]
struct AttachmentKey {
    id: Uuid,
    #[sqlx(flatten)]
    audience: Audience,
}

pub async fn load_attachments(
    reader: &mut ShopReader<'_>,
    ids: &[Uuid],
) -> Result<Vec<Attachment>> {
    reader
        .fetch_by_ids(
            "SELECT * FROM attachments WHERE shop_id = $1 AND id = ANY($2)",
            ids,
            |row| {
                Ok(Attachment {
                    id: row.get("id")?,
                    owner_type: row.get("owner_type")?,
                    owner_id: row.get("owner_id")?,
                    file_name: row.decrypt("file_name")?,
                    content_type: ShortText(row.get("content_type")?),
                    byte_count: row.get("byte_count")?,
                    is_uploaded: row.get("is_uploaded")?,
                    created_at: row.get("created_at")?,
                })
            },
        )
        .await
}

/// The attachment, if it exists and `scope` may read its owner.
pub async fn find_readable_attachment(
    reader: &mut ShopReader<'_>,
    scope: Scope,
    attachment_id: Uuid,
) -> Result<Option<Attachment>> {
    let audience: Option<Audience> = sqlx::query_as(
        "SELECT customer_id, rep_id, author_rep_id FROM attachments WHERE shop_id = $1 AND id = $2",
    )
    .bind(reader.shop_id)
    .bind(attachment_id)
    .fetch_optional(&mut *reader.connection)
    .await?;
    match audience {
        Some(audience) if is_in_scope(reader, scope, audience).await? => {
            Ok(load_attachments(reader, &[attachment_id]).await?.pop())
        }
        _ => Ok(None),
    }
}

pub async fn create_attachment(
    transaction: &mut ShopTransaction<'_>,
    context: &MutationContext,
    input: &NewAttachment,
) -> MutationOutcome {
    let content_type = &input.content_type.0;
    let is_supported_type = content_type.starts_with("image/") || content_type == "application/pdf";
    require_valid(
        is_supported_type,
        "contentType",
        "expected an image or PDF type",
    )?;
    require_valid(
        (1..=MAX_ATTACHMENT_BYTE_COUNT).contains(&input.byte_count),
        "byteCount",
        "must be from 1 byte to 10 MB",
    )?;
    let audience = require_owner_audience(transaction, context, input).await?;
    let result = sqlx::query(
        "INSERT INTO attachments (shop_id, id, owner_type, owner_id, file_name, content_type, byte_count,
             customer_id, rep_id, author_rep_id, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11) ON CONFLICT DO NOTHING",
    )
    .bind(transaction.shop_id)
    .bind(input.id)
    .bind(input.owner_type)
    .bind(input.owner_id)
    .bind(encrypt(transaction.cipher, &input.file_name)?)
    .bind(content_type)
    .bind(input.byte_count)
    .bind(audience.customer_id)
    .bind(audience.rep_id)
    .bind(audience.author_rep_id)
    .bind(context.timestamp)
    .execute(&mut *transaction.database)
    .await?;
    require_inserted(result)?;
    transaction.mark_changed(RecordType::Attachment, input.id, audience);
    Ok(())
}

/// Records the type and size that the upload really has. Returns whether the attachment exists.
pub async fn mark_attachment_uploaded(
    transaction: &mut ShopTransaction<'_>,
    attachment_id: Uuid,
    content_type: &str,
    byte_count: i32,
) -> Result<bool> {
    let audience: Option<Audience> = sqlx::query_as(
        "UPDATE attachments SET is_uploaded = true, content_type = $3, byte_count = $4
         WHERE shop_id = $1 AND id = $2 RETURNING customer_id, rep_id, author_rep_id",
    )
    .bind(transaction.shop_id)
    .bind(attachment_id)
    .bind(content_type)
    .bind(byte_count)
    .fetch_optional(&mut *transaction.database)
    .await?;
    if let Some(audience) = audience {
        transaction.mark_changed(RecordType::Attachment, attachment_id, audience);
    }
    Ok(audience.is_some())
}

pub async fn delete_attachment(
    transaction: &mut ShopTransaction<'_>,
    attachment_id: Uuid,
) -> MutationOutcome {
    let sql = "DELETE FROM attachments WHERE shop_id = $1 AND id = ANY($2)
               RETURNING id, customer_id, rep_id, author_rep_id";
    let deleted_count = delete_attachments(transaction, sql, &[attachment_id]).await?;
    Ok(require(deleted_count == 1, RejectionCode::NotFound, "id")?)
}

pub async fn delete_owned_attachments(
    transaction: &mut ShopTransaction<'_>,
    owner_ids: &[Uuid],
) -> Result<()> {
    let sql = "DELETE FROM attachments WHERE shop_id = $1 AND owner_id = ANY($2)
               RETURNING id, customer_id, rep_id, author_rep_id";
    delete_attachments(transaction, sql, owner_ids).await?;
    Ok(())
}

async fn delete_attachments(
    transaction: &mut ShopTransaction<'_>,
    sql: &'static str,
    ids: &[Uuid],
) -> Result<usize> {
    let shop_id = transaction.shop_id;
    let keys: Vec<AttachmentKey> = sqlx::query_as(sql)
        .bind(shop_id)
        .bind(ids)
        .fetch_all(&mut *transaction.database)
        .await?;
    for key in &keys {
        transaction.mark_deleted(RecordType::Attachment, key.id, key.audience);
    }
    enqueue_file_deletion(
        &mut transaction.database,
        shop_id,
        &collect_column(&keys, |key| key.id),
    )
    .await?;
    Ok(keys.len())
}

async fn require_owner_audience(
    transaction: &mut ShopTransaction<'_>,
    context: &MutationContext,
    input: &NewAttachment,
) -> Result<Audience, MutationError> {
    let sql = match input.owner_type {
        AttachmentOwnerType::Customer => {
            require(context.scope == Scope::Merchant, RejectionCode::Forbidden, "ownerType")?;
            require_customer(transaction, context, input.owner_id, "ownerId").await?;
            return Ok(Audience::default());
        }
        AttachmentOwnerType::Receipt => {
            "SELECT customer_id, rep_id, author_rep_id, 1 AS rank FROM receipts WHERE shop_id = $1 AND id = $2
             UNION ALL
             SELECT customer_id, rep_id, author_rep_id, 2 FROM rejected_payments WHERE shop_id = $1 AND id = $2
             ORDER BY rank"
        }
        AttachmentOwnerType::Debt => {
            "SELECT customer_id, NULL::uuid AS rep_id, NULL::uuid AS author_rep_id
             FROM debts WHERE shop_id = $1 AND id = $2"
        }
    };
    let audience: Audience = sqlx::query_as(sql)
        .bind(transaction.shop_id)
        .bind(input.owner_id)
        .fetch_optional(&mut *transaction.database)
        .await?
        .ok_or_else(|| Rejection::not_found("ownerId"))?;
    require(
        context.skips_assignment_check
            || is_in_scope(&mut transaction.reader(), context.scope, audience).await?,
        RejectionCode::NotFound,
        "ownerId",
    )?;
    Ok(audience)
}

async fn is_in_scope(
    reader: &mut ShopReader<'_>,
    scope: Scope,
    audience: Audience,
) -> Result<bool> {
    let customer = load_customers(reader, audience.customer_id.as_slice())
        .await?
        .pop();
    Ok(scope.includes_rep(audience.rep_id)
        || scope.includes_rep(customer.and_then(|customer| customer.rep_id)))
}
