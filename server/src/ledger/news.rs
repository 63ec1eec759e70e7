//! News that the merchant sends to all customers or to selected ones.

use anyhow::Result;
use uuid::Uuid;
use wafi_protocol::mutations::NewNews;
use wafi_protocol::records::{News, NewsAudience, NewsNotice, NotificationContent, RecordType};

use super::checks::{require_inserted, require_valid};
use super::context::{MutationContext, MutationOutcome};
use super::rows::{ShopReader, encrypt};
use super::transaction::ShopTransaction;
use super::versions::Audience;
use crate::notifications::inbox::Notice;

pub async fn load_news(reader: &mut ShopReader<'_>, ids: &[Uuid]) -> Result<Vec<News>> {
    reader
        .fetch_by_ids(
            "SELECT * FROM news WHERE shop_id = $1 AND id = ANY($2)",
            ids,
            |row| {
                Ok(News {
                    id: row.get("id")?,
                    title: row.decrypt("title")?,
                    body: row.decrypt("body")?,
                    audience: row.get("audience")?,
                    customer_ids: row.get("customer_ids")?,
                    created_at: row.get("created_at")?,
                })
            },
        )
        .await
}

pub async fn create_news(
    transaction: &mut ShopTransaction<'_>,
    context: &MutationContext,
    input: &NewNews,
) -> MutationOutcome {
    let is_for_all = input.audience == NewsAudience::All;
    require_valid(
        is_for_all == input.customer_ids.is_empty(),
        "customerIds",
        "must be empty for the audience all, and only for that",
    )?;
    let result = sqlx::query(
        "INSERT INTO news (shop_id, id, title, body, audience, customer_ids, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7) ON CONFLICT DO NOTHING",
    )
    .bind(transaction.shop_id)
    .bind(input.id)
    .bind(encrypt(transaction.cipher, &input.title)?)
    .bind(encrypt(transaction.cipher, &input.body)?)
    .bind(input.audience)
    .bind(&input.customer_ids)
    .bind(context.timestamp)
    .execute(&mut *transaction.database)
    .await?;
    require_inserted(result)?;
    transaction.mark_changed(RecordType::News, input.id, Audience::default());

    let recipient_ids: Vec<Uuid> = sqlx::query_scalar(
        "SELECT id FROM customers WHERE shop_id = $1 AND ($2 OR id IN (SELECT UNNEST($3)))",
    )
    .bind(transaction.shop_id)
    .bind(is_for_all)
    .bind(&input.customer_ids)
    .fetch_all(&mut *transaction.database)
    .await?;
    for customer_id in recipient_ids {
        let content = NotificationContent::NewsPublished(NewsNotice { news_id: input.id });
        transaction.add_notice(
            Notice::new(Some(customer_id), input.id, "published", content)
                .with_push(!context.is_resend),
        );
    }
    Ok(())
}
