//! The `customers` table.

use std::collections::HashSet;

use anyhow::Result;
use uuid::Uuid;
use wafi_protocol::accounts::Role;
use wafi_protocol::records::{Customer, RecordType};
use wafi_protocol::values::Phone;

use crate::accounts::RecordAccount;
use crate::crypto::ShopCipher;
use crate::ledger::rows::{RecordRow, ShopReader, collect_column, encrypt_column};
use crate::ledger::transaction::ShopTransaction;
use crate::ledger::versions::Audience;

pub async fn load_customers(reader: &mut ShopReader<'_>, ids: &[Uuid]) -> Result<Vec<Customer>> {
    let sql = "SELECT customer.* FROM UNNEST($2) AS requested (id),
               LATERAL (SELECT * FROM customers WHERE shop_id = $1 AND id = requested.id LIMIT 1) AS customer";
    reader.fetch_by_ids(sql, ids, read_customer).await
}

/// The customers that now have the phone of `customer`, earliest first.
pub async fn load_phone_sharers(
    reader: &mut ShopReader<'_>,
    customer: &Customer,
) -> Result<Vec<Customer>> {
    let query = sqlx::query(
        "SELECT * FROM customers WHERE shop_id = $1 AND phone_hash = $2 ORDER BY created_at, id",
    )
    .bind(reader.shop_id)
    .bind(hash_phone(reader.cipher, customer));
    reader.fetch(query, read_customer).await
}

pub async fn find_held_phones(
    reader: &mut ShopReader<'_>,
    phones: &[&Phone],
) -> Result<HashSet<String>> {
    let query = sqlx::query("SELECT phone FROM customers WHERE shop_id = $1 AND phone_hash = ANY($2) AND is_phone_holder")
        .bind(reader.shop_id)
        .bind(collect_column(phones, |phone| reader.cipher.hash_value(&phone.0)));
    Ok(HashSet::from_iter(
        reader
            .fetch(query, |row| row.decrypt::<String>("phone"))
            .await?,
    ))
}

/// Inserts or replaces the rows, and links each customer's account to the phone that they hold.
pub async fn save_customers(
    transaction: &mut ShopTransaction<'_>,
    customers: &[Customer],
) -> Result<()> {
    let (shop_id, cipher) = (transaction.shop_id, transaction.cipher);
    sqlx::query(
        "INSERT INTO customers (shop_id, id, name, phone, phone_hash, notes, address, national_id,
             guarantor_name, guarantor_phone, is_blocked, rep_id, is_phone_holder, signed_in_at, created_at)
         SELECT $1, * FROM UNNEST($2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15)
         ON CONFLICT (shop_id, id) DO UPDATE
         SET name = excluded.name, phone = excluded.phone, phone_hash = excluded.phone_hash,
             notes = excluded.notes, address = excluded.address, national_id = excluded.national_id,
             guarantor_name = excluded.guarantor_name, guarantor_phone = excluded.guarantor_phone,
             is_blocked = excluded.is_blocked, rep_id = excluded.rep_id,
             is_phone_holder = excluded.is_phone_holder, signed_in_at = excluded.signed_in_at",
    )
    .bind(shop_id)
    .bind(collect_column(customers, |customer| customer.id))
    .bind(encrypt_column(cipher, customers, |customer| Some(&customer.name))?)
    .bind(encrypt_column(cipher, customers, |customer| customer.phone.as_ref())?)
    .bind(collect_column(customers, |customer| hash_phone(cipher, customer)))
    .bind(encrypt_column(cipher, customers, |customer| customer.notes.as_ref())?)
    .bind(encrypt_column(cipher, customers, |customer| customer.address.as_ref())?)
    .bind(encrypt_column(cipher, customers, |customer| customer.national_id.as_ref())?)
    .bind(encrypt_column(cipher, customers, |customer| customer.guarantor_name.as_ref())?)
    .bind(encrypt_column(cipher, customers, |customer| customer.guarantor_phone.as_ref())?)
    .bind(collect_column(customers, |customer| customer.is_blocked))
    .bind(collect_column(customers, |customer| customer.rep_id))
    .bind(collect_column(customers, |customer| customer.is_phone_holder))
    .bind(collect_column(customers, |customer| customer.signed_in_at))
    .bind(collect_column(customers, |customer| customer.created_at))
    .execute(&mut *transaction.database)
    .await?;

    for customer in customers {
        transaction.mark_changed(
            RecordType::Customer,
            customer.id,
            Audience::for_customer(customer.id),
        );
    }
    let accounts = collect_column(customers, |customer| RecordAccount {
        shop_id,
        role: Role::Customer,
        record_id: customer.id,
        display_name: &customer.name.0,
        phone: customer
            .phone
            .as_ref()
            .filter(|_| customer.is_phone_holder)
            .map(|phone| phone.0.as_str()),
    });
    transaction.link_accounts(&accounts).await
}

pub async fn has_invoices_or_debts(
    transaction: &mut ShopTransaction<'_>,
    customer_id: Uuid,
) -> Result<bool> {
    Ok(sqlx::query_scalar(
        "SELECT EXISTS (SELECT FROM invoices WHERE shop_id = $1 AND customer_id = $2)
             OR EXISTS (SELECT FROM debts WHERE shop_id = $1 AND customer_id = $2)",
    )
    .bind(transaction.shop_id)
    .bind(customer_id)
    .fetch_one(&mut *transaction.database)
    .await?)
}

pub async fn delete_customer_row(
    transaction: &mut ShopTransaction<'_>,
    customer_id: Uuid,
) -> Result<()> {
    sqlx::query("DELETE FROM customers WHERE shop_id = $1 AND id = $2")
        .bind(transaction.shop_id)
        .bind(customer_id)
        .execute(&mut *transaction.database)
        .await?;
    Ok(())
}

fn hash_phone(cipher: &ShopCipher, customer: &Customer) -> Option<Vec<u8>> {
    customer
        .phone
        .as_ref()
        .map(|phone| cipher.hash_value(&phone.0))
}

fn read_customer(row: &RecordRow) -> Result<Customer> {
    Ok(Customer {
        id: row.get("id")?,
        name: row.decrypt("name")?,
        phone: row.decrypt("phone")?,
        notes: row.decrypt("notes")?,
        address: row.decrypt("address")?,
        national_id: row.decrypt("national_id")?,
        guarantor_name: row.decrypt("guarantor_name")?,
        guarantor_phone: row.decrypt("guarantor_phone")?,
        is_blocked: row.get("is_blocked")?,
        rep_id: row.get("rep_id")?,
        is_phone_holder: row.get("is_phone_holder")?,
        signed_in_at: row.get("signed_in_at")?,
        created_at: row.get("created_at")?,
    })
}
