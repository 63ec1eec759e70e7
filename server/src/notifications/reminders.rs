//! The daily reminder run of each shop.

use std::collections::{BTreeMap, HashMap};
use std::time::Duration;

use actix_web::web::Data;
use anyhow::Result;
use chrono::{DateTime, NaiveDate, Utc};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use uuid::Uuid;
use wafi_protocol::records::{
    Installment, NotificationContent, PaymentTargetType, ReminderItem, ReminderNotice,
};
use wafi_protocol::values::{Amount, Currency};

use super::inbox::Notice;
use super::reminder_rules::{get_sending_date, is_reminder_due};
use crate::jobs::{Job, enqueue_jobs};
use crate::ledger::invoices::load_installments;
use crate::ledger::invoices::rules::allocate_payments;
use crate::ledger::rows::{ShopReader, collect_column};
use crate::ledger::shop::{load_shop, load_shop_cipher, parse_time_zone};
use crate::ledger::transaction::ShopTransaction;
use crate::state::AppState;

const SCHEDULER_INTERVAL: Duration = Duration::from_secs(60);

#[derive(Serialize, Deserialize)]
pub struct ReminderRun;

impl Job for ReminderRun {
    const QUEUE: &str = "reminder_run";
    const MAX_ATTEMPT_COUNT: u32 = 15;

    async fn run(&self, state: &AppState, shop_id: Uuid) -> Result<()> {
        send_reminders(state, shop_id, state.now()).await?;
        Ok(())
    }
}

/// A customer's unpaid invoice or dated debt.
#[derive(sqlx::FromRow)]
struct OpenTarget {
    target_type: PaymentTargetType,
    id: Uuid,
    customer_id: Uuid,
    currency: Currency,
    total_amount: Amount,
    /// A debt's; an invoice has installments.
    due_date: Option<NaiveDate>,
    paid_total: Decimal,
}

pub async fn run_reminder_scheduler(state: Data<AppState>) {
    loop {
        tokio::time::sleep(SCHEDULER_INTERVAL).await;
        if let Err(error) = enqueue_reminder_runs(&state).await {
            tracing::warn!(%error, "enqueueing reminder runs failed");
        }
    }
}

/// Enqueues one run per shop and day, however many instances call it.
pub async fn enqueue_reminder_runs(state: &AppState) -> Result<()> {
    let shops: Vec<(Uuid, String, Option<NaiveDate>)> =
        sqlx::query_as("SELECT id, time_zone, reminder_run_date FROM shops")
            .fetch_all(&state.pool)
            .await?;
    for (shop_id, time_zone, run_date) in shops {
        let sending_date = get_sending_date(state.now(), parse_time_zone(&time_zone)?);
        if sending_date <= run_date {
            continue;
        }
        let mut transaction = state.pool.begin().await?;
        let claim = sqlx::query("UPDATE shops SET reminder_run_date = $2 WHERE id = $1 AND reminder_run_date IS DISTINCT FROM $2")
            .bind(shop_id)
            .bind(sending_date)
            .execute(&mut *transaction)
            .await?;
        if claim.rows_affected() == 1 {
            enqueue_jobs(&mut transaction, shop_id, [ReminderRun]).await?;
        }
        transaction.commit().await?;
    }
    Ok(())
}

/// Sends the shop's reminders that are due at `now`, and returns the number of messages. It is
/// idempotent, and does nothing outside the hours for reminders.
pub async fn send_reminders(state: &AppState, shop_id: Uuid, now: DateTime<Utc>) -> Result<usize> {
    let cipher = load_shop_cipher(state, shop_id).await?;
    let mut transaction = ShopTransaction::begin(state, shop_id, &cipher).await?;
    let shop = load_shop(&mut transaction.reader()).await?;
    let Some(today) = get_sending_date(now, parse_time_zone(&shop.time_zone)?) else {
        return Ok(0);
    };
    let items_by_customer =
        collect_due_items(&mut transaction.reader(), today, shop.reminder_days).await?;
    let all_items: Vec<&ReminderItem> = items_by_customer.values().flatten().collect();
    sqlx::query(
        "INSERT INTO reminders (shop_id, sent_date, target_id, due_date)
         SELECT DISTINCT $1, $2, * FROM UNNEST($3, $4)
         ON CONFLICT (shop_id, target_id, due_date) DO UPDATE SET sent_date = excluded.sent_date",
    )
    .bind(shop_id)
    .bind(today)
    .bind(collect_column(&all_items, |item| item.target_id))
    .bind(collect_column(&all_items, |item| item.due_date))
    .execute(&mut *transaction.database)
    .await?;

    let message_count = items_by_customer.len();
    for (customer_id, items) in items_by_customer {
        let content = NotificationContent::Reminder(ReminderNotice { items });
        transaction.add_notice(Notice::new(
            Some(customer_id),
            customer_id,
            &format!("reminder {today}"),
            content,
        ));
    }
    transaction.commit().await?;
    Ok(message_count)
}

async fn collect_due_items(
    reader: &mut ShopReader<'_>,
    today: NaiveDate,
    reminder_days: i32,
) -> Result<BTreeMap<Uuid, Vec<ReminderItem>>> {
    let targets = load_open_targets(reader, today).await?;
    let mut schedules =
        load_installments(reader, &collect_column(&targets, |target| target.id)).await?;
    let sent_dates = load_sent_dates(reader).await?;
    let mut items_by_customer: BTreeMap<Uuid, Vec<ReminderItem>> = BTreeMap::new();
    for target in targets {
        let installments = match target.due_date {
            Some(due_date) => vec![Installment {
                amount: target.total_amount,
                due_date,
            }],
            None => schedules.remove(&target.id).unwrap_or_default(),
        };
        for (installment, paid_amount) in installments
            .iter()
            .zip(allocate_payments(&installments, target.paid_total))
        {
            let due_date = installment.due_date;
            let last_sent_date = sent_dates.get(&(target.id, due_date)).copied();
            if paid_amount < installment.amount.0
                && is_reminder_due(due_date, reminder_days, last_sent_date, today)
            {
                items_by_customer
                    .entry(target.customer_id)
                    .or_default()
                    .push(ReminderItem {
                        target_type: target.target_type,
                        target_id: target.id,
                        currency: target.currency,
                        amount: Amount(installment.amount.0 - paid_amount),
                        due_date,
                        is_overdue: due_date < today,
                    });
            }
        }
    }
    Ok(items_by_customer)
}

/// Leaves out the customers who have had their one message of the day.
async fn load_open_targets(
    reader: &mut ShopReader<'_>,
    today: NaiveDate,
) -> Result<Vec<OpenTarget>> {
    Ok(sqlx::query_as(
        "WITH targets AS (
             SELECT 'invoice' AS target_type, id, customer_id, currency, total_amount, NULL::date AS due_date,
                    cancelled_at IS NULL AS is_open
             FROM invoices WHERE shop_id = $1
             UNION ALL
             SELECT 'debt', id, customer_id, currency, amount, due_date, voided_at IS NULL AND due_date IS NOT NULL
             FROM debts WHERE shop_id = $1 AND customer_id IS NOT NULL
         )
         SELECT targets.*, paid_total FROM targets, LATERAL (
             SELECT COALESCE(SUM(amount), 0) AS paid_total FROM payments
             WHERE shop_id = $1 AND target_id = targets.id AND target_type = targets.target_type
               AND receipt_id NOT IN (SELECT id FROM receipts WHERE shop_id = $1 AND voided_at IS NOT NULL)
         ) AS paid
         WHERE is_open AND paid_total < total_amount AND customer_id NOT IN (
             SELECT customer_id FROM targets
             WHERE id IN (SELECT target_id FROM reminders WHERE shop_id = $1 AND sent_date = $2) IS TRUE
         )
         ORDER BY id",
    )
    .bind(reader.shop_id)
    .bind(today)
    .fetch_all(&mut *reader.connection)
    .await?)
}

async fn load_sent_dates(
    reader: &mut ShopReader<'_>,
) -> Result<HashMap<(Uuid, NaiveDate), NaiveDate>> {
    let query = sqlx::query("SELECT * FROM reminders WHERE shop_id = $1").bind(reader.shop_id);
    let entries = reader
        .fetch(query, |row| {
            Ok((
                (row.get("target_id")?, row.get("due_date")?),
                row.get("sent_date")?,
            ))
        })
        .await?;
    Ok(HashMap::from_iter(entries))
}
