//! Representatives, and the accounts through which they sign in.

use std::collections::HashSet;

use anyhow::Result;
use uuid::Uuid;
use wafi_protocol::accounts::Role;
use wafi_protocol::errors::{Rejection, RejectionCode};
use wafi_protocol::mutations::{NewRepresentative, RepresentativeUpdate};
use wafi_protocol::records::{RecordType, Representative};

use super::checks::require;
use super::context::{MutationContext, MutationOutcome};
use super::field_writes::keep_winning_fields;
use super::rows::{ShopReader, encrypt};
use super::transaction::ShopTransaction;
use super::versions::Audience;
use crate::accounts::RecordAccount;

pub async fn load_representatives(
    reader: &mut ShopReader<'_>,
    ids: &[Uuid],
) -> Result<Vec<Representative>> {
    reader
        .fetch_by_ids(
            "SELECT * FROM representatives WHERE shop_id = $1 AND id = ANY($2)",
            ids,
            |row| {
                Ok(Representative {
                    id: row.get("id")?,
                    name: row.decrypt("name")?,
                    phone: row.decrypt("phone")?,
                    signed_in_at: row.get("signed_in_at")?,
                    removed_at: row.get("removed_at")?,
                    created_at: row.get("created_at")?,
                })
            },
        )
        .await
}

/// Those of `ids` that exist. A removed representative may still hold cash, and so is included.
pub async fn find_rep_ids(reader: &mut ShopReader<'_>, ids: &[Uuid]) -> Result<HashSet<Uuid>> {
    let sql = "SELECT id FROM representatives WHERE shop_id = $1 AND id = ANY($2)";
    Ok(HashSet::from_iter(
        reader
            .fetch_by_ids(sql, ids, |row| row.get::<Uuid>("id"))
            .await?,
    ))
}

/// The representative that a customer gets when the merchant asks for `rep_id`. A resend may find
/// its representative removed since, which would have unassigned the customer.
pub fn resolve_assignment(
    representatives: &[Representative],
    rep_id: Option<Uuid>,
    context: &MutationContext,
) -> Result<Option<Uuid>, Rejection> {
    let Some(rep_id) = rep_id else {
        return Ok(None);
    };
    match representatives
        .iter()
        .find(|representative| representative.id == rep_id)
    {
        Some(representative) if representative.removed_at.is_none() => Ok(Some(rep_id)),
        Some(_) if context.is_resend => Ok(None),
        _ => Err(Rejection::not_found("repId")),
    }
}

pub async fn create_representative(
    transaction: &mut ShopTransaction<'_>,
    context: &MutationContext,
    input: &NewRepresentative,
) -> MutationOutcome {
    let existing_ids = find_rep_ids(&mut transaction.reader(), &[input.id]).await?;
    require(existing_ids.is_empty(), RejectionCode::AlreadyExists, "id")?;
    let representative = Representative {
        id: input.id,
        name: input.name.clone(),
        phone: input.phone.clone(),
        signed_in_at: None,
        removed_at: None,
        created_at: context.timestamp,
    };
    save_representative(transaction, &representative).await
}

pub async fn update_representative(
    transaction: &mut ShopTransaction<'_>,
    context: &MutationContext,
    update: &RepresentativeUpdate,
) -> MutationOutcome {
    let current = load_representatives(&mut transaction.reader(), &[update.id])
        .await?
        .pop()
        .filter(|representative| representative.removed_at.is_none())
        .ok_or_else(|| Rejection::not_found("id"))?;
    let update = keep_winning_fields(transaction, context, update.id, update).await?;
    let is_same_phone = update
        .phone
        .as_ref()
        .is_none_or(|phone| *phone == current.phone);
    let representative = Representative {
        name: update.name.unwrap_or(current.name),
        phone: update.phone.unwrap_or(current.phone),
        signed_in_at: current.signed_in_at.filter(|_| is_same_phone),
        ..current
    };
    save_representative(transaction, &representative).await
}

pub async fn remove_representative(
    transaction: &mut ShopTransaction<'_>,
    context: &MutationContext,
    rep_id: Uuid,
) -> MutationOutcome {
    let result = sqlx::query(
        "UPDATE representatives SET removed_at = COALESCE(removed_at, $3) WHERE shop_id = $1 AND id = $2",
    )
    .bind(transaction.shop_id)
    .bind(rep_id)
    .bind(context.timestamp)
    .execute(&mut *transaction.database)
    .await?;
    require(result.rows_affected() == 1, RejectionCode::NotFound, "id")?;
    transaction.mark_changed(
        RecordType::Representative,
        rep_id,
        Audience::for_rep(rep_id),
    );

    let customer_ids: Vec<Uuid> = sqlx::query_scalar(
        "UPDATE customers SET rep_id = NULL WHERE shop_id = $1 AND rep_id = $2 RETURNING id",
    )
    .bind(transaction.shop_id)
    .bind(rep_id)
    .fetch_all(&mut *transaction.database)
    .await?;
    for customer_id in customer_ids {
        transaction.mark_changed(
            RecordType::Customer,
            customer_id,
            Audience::for_customer(customer_id),
        );
    }
    transaction.revoke_account(Role::Rep, rep_id).await?;
    Ok(())
}

/// Makes the representatives' devices download their scope again.
pub async fn reset_scopes(
    transaction: &mut ShopTransaction<'_>,
    rep_ids: &[Option<Uuid>],
) -> Result<()> {
    sqlx::query("UPDATE accounts SET scope_version = scope_version + 1 WHERE shop_id = $1 AND record_id = ANY($2)")
        .bind(transaction.shop_id)
        .bind(rep_ids)
        .execute(&mut *transaction.database)
        .await?;
    Ok(())
}

async fn save_representative(
    transaction: &mut ShopTransaction<'_>,
    representative: &Representative,
) -> MutationOutcome {
    let (shop_id, cipher) = (transaction.shop_id, transaction.cipher);
    let phone_hash = cipher.hash_value(&representative.phone.0);
    let is_phone_used: bool = sqlx::query_scalar(
        "SELECT EXISTS (SELECT FROM representatives
                        WHERE shop_id = $1 AND phone_hash = $2 AND removed_at IS NULL AND id <> $3)",
    )
    .bind(shop_id)
    .bind(&phone_hash)
    .bind(representative.id)
    .fetch_one(&mut *transaction.database)
    .await?;
    require(!is_phone_used, RejectionCode::DuplicatePhone, "phone")?;

    sqlx::query(
        "INSERT INTO representatives (shop_id, id, name, phone, phone_hash, signed_in_at, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7)
         ON CONFLICT (shop_id, id) DO UPDATE
         SET name = $3, phone = $4, phone_hash = $5, signed_in_at = $6",
    )
    .bind(shop_id)
    .bind(representative.id)
    .bind(encrypt(cipher, &representative.name)?)
    .bind(encrypt(cipher, &representative.phone)?)
    .bind(&phone_hash)
    .bind(representative.signed_in_at)
    .bind(representative.created_at)
    .execute(&mut *transaction.database)
    .await?;
    let account = RecordAccount {
        shop_id,
        role: Role::Rep,
        record_id: representative.id,
        display_name: &representative.name.0,
        phone: Some(&representative.phone.0),
    };
    transaction.link_accounts(&[account]).await?;
    transaction.mark_changed(
        RecordType::Representative,
        representative.id,
        Audience::for_rep(representative.id),
    );
    Ok(())
}
