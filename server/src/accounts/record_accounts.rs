//! The accounts of representative and customer records.

use sqlx::PgConnection;
use uuid::Uuid;
use wafi_protocol::accounts::Role;

use super::Destination;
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

/// Creates, renames, relinks or deactivates the accounts of one shop's distinct records. Changing
/// or removing a phone revokes its sessions. The transaction must hold the shop's lock.
pub async fn link_record_accounts(
    connection: &mut PgConnection,
    keyring: &Keyring,
    cipher: &ShopCipher,
    accounts: &[RecordAccount<'_>],
) -> Result<(), ApiError> {
    let Some(shop_id) = accounts.first().map(|account| account.shop_id) else {
        return Ok(());
    };
    let (mut ids, mut roles, mut record_ids) = (Vec::new(), Vec::new(), Vec::new());
    let (mut names, mut hashes, mut phones) = (Vec::new(), Vec::new(), Vec::new());
    for account in accounts {
        let phone = account.phone;
        ids.push(derive_account_id(account));
        roles.push(account.role);
        record_ids.push(account.record_id);
        names.push(cipher.encrypt_text(phone.map_or("", |_| account.display_name))?);
        hashes.push(phone.map(|phone| Destination::Phone(phone.into()).compute_hash(keyring)));
        phones.push(phone.map(|phone| cipher.encrypt_text(phone)).transpose()?);
    }
    // Every part of the statement sees `identities` as it was before the statement.
    sqlx::query!(
        "WITH input AS (
             SELECT * FROM unnest($2::uuid[], $3::text[], $4::uuid[], $5::bytea[], $6::bytea[], $7::bytea[])
                 AS t (new_id, role, record_id, display_name, phone_hash, phone)
         ), saved AS (
             INSERT INTO accounts (id, shop_id, role, record_id, display_name, is_active)
             SELECT new_id, $1, role, record_id, display_name, phone IS NOT NULL FROM input
             ON CONFLICT (shop_id, role, record_id) DO UPDATE
                 SET display_name = excluded.display_name, is_active = excluded.is_active
             RETURNING id, role, record_id
         ), changed AS (
             SELECT saved.id, phone_hash, phone FROM saved JOIN input USING (role, record_id)
             WHERE phone_hash IS DISTINCT FROM
                 (SELECT destination_hash FROM identities WHERE account_id = saved.id AND kind = 'phone')
         ), revoked AS (
             UPDATE sessions SET revoked_at = now(), push_token = NULL
             WHERE account_id = ANY (ARRAY(SELECT id FROM changed)) AND revoked_at IS NULL
         ), unlinked AS (
             DELETE FROM identities
             WHERE account_id = ANY (ARRAY(SELECT id FROM changed WHERE phone IS NULL))
         )
         INSERT INTO identities (shop_id, account_id, kind, destination_hash, destination)
         SELECT $1, id, 'phone', phone_hash, phone FROM changed WHERE phone IS NOT NULL
         ON CONFLICT (account_id, kind) DO UPDATE
             SET destination_hash = excluded.destination_hash, destination = excluded.destination",
        shop_id,
        &ids,
        &roles as &[Role],
        &record_ids,
        &names,
        &hashes as &[Option<Vec<u8>>],
        &phones as &[Option<Vec<u8>>],
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// A device's database belongs to an account id. When a restore loses the account, the resent
/// record must get the same id, or the payments on that device could never come back.
fn derive_account_id(account: &RecordAccount<'_>) -> Uuid {
    let role_name = match account.role {
        Role::Merchant => "merchant",
        Role::Rep => "rep",
        Role::Customer => "customer",
    };
    let name = format!("{role_name}:{}", account.record_id);
    Uuid::new_v5(&account.shop_id, name.as_bytes())
}
