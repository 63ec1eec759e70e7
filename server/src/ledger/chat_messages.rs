//! The history of the merchant's two chats.

use anyhow::Result;
use uuid::Uuid;
use wafi_protocol::mutations::{ChatThreadClear, NewChatMessage};
use wafi_protocol::records::{ChatMessage, RecordType};

use super::checks::require_inserted;
use super::context::{MutationContext, MutationOutcome};
use super::rows::{ShopReader, encrypt};
use super::transaction::ShopTransaction;
use super::versions::Audience;

pub async fn load_chat_messages(
    reader: &mut ShopReader<'_>,
    ids: &[Uuid],
) -> Result<Vec<ChatMessage>> {
    reader
        .fetch_by_ids(
            "SELECT * FROM chat_messages WHERE shop_id = $1 AND id = ANY($2)",
            ids,
            |row| {
                Ok(ChatMessage {
                    id: row.get("id")?,
                    thread: row.get("thread")?,
                    role: row.get("role")?,
                    text: row.decrypt("text")?,
                    created_at: row.get("created_at")?,
                })
            },
        )
        .await
}

pub async fn create_chat_message(
    transaction: &mut ShopTransaction<'_>,
    context: &MutationContext,
    input: &NewChatMessage,
) -> MutationOutcome {
    let result = sqlx::query(
        "INSERT INTO chat_messages (shop_id, id, thread, role, text, created_at)
         VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT DO NOTHING",
    )
    .bind(transaction.shop_id)
    .bind(input.id)
    .bind(input.thread)
    .bind(input.role)
    .bind(encrypt(transaction.cipher, &input.text)?)
    .bind(context.timestamp)
    .execute(&mut *transaction.database)
    .await?;
    require_inserted(result)?;
    transaction.mark_changed(RecordType::ChatMessage, input.id, Audience::default());
    Ok(())
}

pub async fn clear_chat_thread(
    transaction: &mut ShopTransaction<'_>,
    context: &MutationContext,
    input: &ChatThreadClear,
) -> MutationOutcome {
    let message_ids: Vec<Uuid> =
        sqlx::query_scalar("DELETE FROM chat_messages WHERE shop_id = $1 AND thread = $2 AND created_at <= $3 RETURNING id")
            .bind(transaction.shop_id)
            .bind(input.thread)
            .bind(context.timestamp)
            .fetch_all(&mut *transaction.database)
            .await?;
    for message_id in message_ids {
        transaction.mark_deleted(RecordType::ChatMessage, message_id, Audience::default());
    }
    Ok(())
}
