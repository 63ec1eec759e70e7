//! The accounts of representative and customer records. Call these while holding the shop's lock.

use sqlx::PgConnection;
use uuid::Uuid;
use wafi_protocol::accounts::Role;

use super::Destination;
use super::identities::save_identity;
use crate::crypto::{Keyring, ShopCipher};
use crate::error::ApiError;

pub struct RecordAccount<'a> {
    pub shop_id: Uuid,
    pub role: Role,
    pub record_id: Uuid,
    pub display_name: &'a str,
    /// The E.164 phone that signs in to the record; `None` when no phone does.
    pub phone: Option<&'a str>,
}

/// Creates or updates the record's account. A new phone revokes the sessions of the old one.
pub async fn link_record_account(
    connection: &mut PgConnection,
    keyring: &Keyring,
    cipher: &ShopCipher,
    account: RecordAccount<'_>,
) -> Result<(), ApiError> {
    let Some(phone) = account.phone else {
        return revoke_record_account(connection, account.shop_id, account.record_id).await;
    };
    let new_account_id = Uuid::now_v7();
    let account_id = sqlx::query_scalar!(
        "INSERT INTO accounts (id, shop_id, role, record_id, display_name) VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (shop_id, role, record_id) DO UPDATE SET display_name = $5, is_active = true
         RETURNING id",
        new_account_id,
        account.shop_id,
        account.role as Role,
        account.record_id,
        cipher.encrypt_text(account.display_name)?,
    )
    .fetch_one(&mut *connection)
    .await?;
    let destination = Destination::Phone(phone.into());
    let is_phone_changed = save_identity(connection, keyring, cipher, account_id, &destination).await?;
    if is_phone_changed && account_id != new_account_id {
        revoke_sessions(connection, account_id).await?;
    }
    Ok(())
}

/// Ends sign-in to the record's account, if it has one, and revokes its sessions.
pub async fn revoke_record_account(connection: &mut PgConnection, shop_id: Uuid, record_id: Uuid) -> Result<(), ApiError> {
    let account_ids = sqlx::query_scalar!(
        "UPDATE accounts SET is_active = false, display_name = ''
         WHERE shop_id = $1 AND role IN ('rep', 'customer') AND record_id = $2 AND is_active
         RETURNING id",
        shop_id,
        record_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    for account_id in account_ids {
        sqlx::query!("DELETE FROM identities WHERE account_id = $1", account_id)
            .execute(&mut *connection)
            .await?;
        revoke_sessions(connection, account_id).await?;
    }
    Ok(())
}

async fn revoke_sessions(connection: &mut PgConnection, account_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE sessions SET revoked_at = now(), push_token = NULL
         WHERE account_id = $1 AND revoked_at IS NULL",
        account_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
