//! The shop's own record: its name, letterhead and settings.

use std::ops::RangeInclusive;

use anyhow::{Context, Result};
use chrono::{DateTime, NaiveDate, Utc};
use chrono_tz::Tz;
use uuid::Uuid;
use wafi_protocol::mutations::ShopUpdate;
use wafi_protocol::records::{RecordType, Shop};
use wafi_protocol::values::{Currency, ShortText};

use super::checks::{check_amount, require_valid};
use super::context::{MutationContext, MutationOutcome, Verdict};
use super::field_writes::keep_winning_fields;
use super::rows::{ShopReader, encrypt_optional};
use super::transaction::ShopTransaction;
use super::versions::Audience;
use crate::crypto::ShopCipher;
use crate::state::AppState;

const REMINDER_DAYS_RANGE: RangeInclusive<i32> = 0..=30;

pub fn parse_time_zone(name: &str) -> Result<Tz> {
    name.parse()
        .map_err(|_| anyhow::anyhow!("time_zone {name} is not an IANA name"))
}

pub fn get_local_date(now: DateTime<Utc>, time_zone: &str) -> Result<NaiveDate> {
    Ok(now.with_timezone(&parse_time_zone(time_zone)?).date_naive())
}

/// For work that no request's caller supplies the key for.
pub async fn load_shop_cipher(state: &AppState, shop_id: Uuid) -> Result<ShopCipher> {
    let wrapped_key: Vec<u8> = sqlx::query_scalar("SELECT wrapped_key FROM shops WHERE id = $1")
        .bind(shop_id)
        .fetch_one(&state.pool)
        .await?;
    Ok(state.keyring.unwrap_key(shop_id, &wrapped_key)?)
}

pub async fn load_shop(reader: &mut ShopReader<'_>) -> Result<Shop> {
    let cipher = reader.cipher;
    let query = sqlx::query("SELECT * FROM shops WHERE id = $1").bind(reader.shop_id);
    let mut shops = reader
        .fetch(query, |row| {
            Ok(Shop {
                id: row.get("id")?,
                name: ShortText(cipher.decrypt_text(row.get("name")?)?),
                owner_name: Some(ShortText(cipher.decrypt_text(row.get("owner_name")?)?)),
                phone: row.decrypt("phone")?,
                address: row.decrypt("address")?,
                footer: row.decrypt("footer")?,
                logo: row.decrypt("logo")?,
                default_currency: row.get("default_currency")?,
                time_zone: row.get("time_zone")?,
                reminder_days: row.get("reminder_days")?,
                reminder_template: row.decrypt("reminder_template")?,
                invoice_limit_jod: row.get("invoice_limit_jod")?,
                invoice_limit_usd: row.get("invoice_limit_usd")?,
            })
        })
        .await?;
    shops.pop().context("the shop's row does not exist")
}

pub async fn update_shop(
    transaction: &mut ShopTransaction<'_>,
    context: &MutationContext,
    update: &ShopUpdate,
) -> MutationOutcome {
    check_update(update)?;
    let (shop_id, cipher) = (transaction.shop_id, transaction.cipher);
    let update = keep_winning_fields(transaction, context, shop_id, update).await?;
    let shop = load_shop(&mut transaction.reader()).await?;
    sqlx::query(
        "UPDATE shops SET name = $2, owner_name = COALESCE($3, owner_name), phone = $4, address = $5,
             footer = $6, logo = $7, default_currency = $8, time_zone = $9, reminder_days = $10,
             reminder_template = $11, invoice_limit_jod = $12, invoice_limit_usd = $13
         WHERE id = $1",
    )
    .bind(shop_id)
    .bind(cipher.encrypt_text(&update.name.unwrap_or(shop.name).0)?)
    .bind(update.owner_name.map(|name| cipher.encrypt_text(&name.0)).transpose()?)
    .bind(encrypt_optional(cipher, &update.phone.unwrap_or(shop.phone))?)
    .bind(encrypt_optional(cipher, &update.address.unwrap_or(shop.address))?)
    .bind(encrypt_optional(cipher, &update.footer.unwrap_or(shop.footer))?)
    .bind(encrypt_optional(cipher, &update.logo.unwrap_or(shop.logo))?)
    .bind(update.default_currency.unwrap_or(shop.default_currency))
    .bind(update.time_zone.unwrap_or(shop.time_zone))
    .bind(update.reminder_days.unwrap_or(shop.reminder_days))
    .bind(encrypt_optional(cipher, &update.reminder_template.unwrap_or(shop.reminder_template))?)
    .bind(update.invoice_limit_jod.unwrap_or(shop.invoice_limit_jod))
    .bind(update.invoice_limit_usd.unwrap_or(shop.invoice_limit_usd))
    .execute(&mut *transaction.database)
    .await?;
    transaction.mark_changed(RecordType::Shop, shop_id, Audience::default());
    Ok(())
}

fn check_update(update: &ShopUpdate) -> Verdict {
    require_valid(
        update
            .time_zone
            .as_deref()
            .is_none_or(|name| parse_time_zone(name).is_ok()),
        "timeZone",
        "expected an IANA time zone name",
    )?;
    require_valid(
        update
            .reminder_days
            .is_none_or(|day_count| REMINDER_DAYS_RANGE.contains(&day_count)),
        "reminderDays",
        "must be from 0 to 30",
    )?;
    match update.invoice_limit_usd.flatten() {
        Some(limit) => check_amount(limit, Currency::Usd, "invoiceLimitUsd"),
        None => Ok(()),
    }
}
