//! Notes on calls and visits to a customer.

use anyhow::Result;
use uuid::Uuid;
use wafi_protocol::mutations::NewContactNote;
use wafi_protocol::records::{ContactNote, RecordType};

use super::checks::{check_date, require_inserted};
use super::context::{MutationContext, MutationOutcome};
use super::customers::require_customer;
use super::rows::{ShopReader, encrypt};
use super::transaction::ShopTransaction;
use super::versions::Audience;

pub async fn load_contact_notes(
    reader: &mut ShopReader<'_>,
    ids: &[Uuid],
) -> Result<Vec<ContactNote>> {
    reader
        .fetch_by_ids(
            "SELECT * FROM contact_notes WHERE shop_id = $1 AND id = ANY($2)",
            ids,
            |row| {
                Ok(ContactNote {
                    id: row.get("id")?,
                    customer_id: row.get("customer_id")?,
                    text: row.decrypt("text")?,
                    promise_date: row.get("promise_date")?,
                    author_rep_id: row.get("author_rep_id")?,
                    created_at: row.get("created_at")?,
                })
            },
        )
        .await
}

pub async fn create_contact_note(
    transaction: &mut ShopTransaction<'_>,
    context: &MutationContext,
    input: &NewContactNote,
) -> MutationOutcome {
    if let Some(promise_date) = input.promise_date {
        check_date(promise_date, "promiseDate")?;
    }
    require_customer(transaction, context, input.customer_id, "customerId").await?;
    let result = sqlx::query(
        "INSERT INTO contact_notes (shop_id, id, customer_id, text, promise_date, author_rep_id, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7) ON CONFLICT DO NOTHING",
    )
    .bind(transaction.shop_id)
    .bind(input.id)
    .bind(input.customer_id)
    .bind(encrypt(transaction.cipher, &input.text)?)
    .bind(input.promise_date)
    .bind(context.scope.rep_id())
    .bind(context.timestamp)
    .execute(&mut *transaction.database)
    .await?;
    require_inserted(result)?;
    transaction.mark_changed(
        RecordType::ContactNote,
        input.id,
        Audience::for_customer(input.customer_id),
    );
    Ok(())
}

pub async fn delete_customer_notes(
    transaction: &mut ShopTransaction<'_>,
    customer_id: Uuid,
) -> Result<()> {
    let note_ids: Vec<Uuid> = sqlx::query_scalar(
        "DELETE FROM contact_notes WHERE shop_id = $1 AND customer_id = $2 RETURNING id",
    )
    .bind(transaction.shop_id)
    .bind(customer_id)
    .fetch_all(&mut *transaction.database)
    .await?;
    for note_id in note_ids {
        transaction.mark_deleted(
            RecordType::ContactNote,
            note_id,
            Audience::for_customer(customer_id),
        );
    }
    Ok(())
}
