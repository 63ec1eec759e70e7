//! Amman is at UTC+3 all year, and a shop reminds 3 days ahead by default.

use chrono::{NaiveDate, TimeDelta};
use serde_json::{Value, json};
use wafi_server::notifications::{enqueue_reminder_runs, send_reminders};

use super::support::*;
use crate::harness::TestApp;

async fn run_reminders(shop: &TestShop, instant: &str) -> usize {
    send_reminders(
        &shop.app.state,
        shop.merchant.user.account.shop_id,
        instant.parse().unwrap(),
    )
    .await
    .unwrap()
}

/// Runs at noon on `day_count` days, and returns the dates on which a message went out.
async fn list_reminder_dates(shop: &TestShop, first_date: &str, day_count: usize) -> Vec<String> {
    let mut dates = Vec::new();
    for date in first_date
        .parse::<NaiveDate>()
        .unwrap()
        .iter_days()
        .take(day_count)
    {
        if run_reminders(shop, &format!("{date}T09:00:00Z")).await > 0 {
            dates.push(date.to_string());
        }
    }
    dates
}

async fn list_reminders(shop: &TestShop) -> Vec<Value> {
    let notifications = shop
        .sign_in(CUSTOMER_PHONE)
        .await
        .list("notification")
        .await;
    let reminders = notifications
        .iter()
        .filter(|notification| notification["content"]["type"] == "reminder");
    reminders
        .map(|notification| notification["content"]["parameters"]["items"].clone())
        .collect()
}

#[actix_web::test]
async fn reminds_ahead_on_the_first_overdue_day_and_weekly() {
    let shop = TestShop::open().await;

    let dates = list_reminder_dates(&shop, "2026-04-10", 22).await;

    assert_eq!(
        dates,
        ["2026-04-12", "2026-04-16", "2026-04-23", "2026-04-30"]
    );
}

#[actix_web::test]
async fn counts_reminder_days_across_the_end_of_february() {
    let shop = TestShop::open().await;
    shop.pay("1100").await;
    let debt = shop
        .customer
        .build_debt()
        .with(json!({ "dueDate": "2028-03-01" }));
    shop.merchant
        .accept_all([
            &debt,
            &create_mutation("shop.update", json!({ "reminderDays": 2 })),
        ])
        .await;

    assert_eq!(
        list_reminder_dates(&shop, "2028-02-26", 7).await,
        ["2028-02-28", "2028-03-02"]
    );
}

#[actix_web::test]
async fn sends_only_between_nine_and_twenty_in_amman() {
    let shop = TestShop::open().await;

    for instant in [
        "2026-04-12T05:59:59Z",
        "2026-04-12T17:00:00Z",
        "2026-04-12T21:00:00Z",
    ] {
        assert_eq!(run_reminders(&shop, instant).await, 0, "{instant}");
    }

    assert_eq!(run_reminders(&shop, "2026-04-13T06:00:00Z").await, 1);
}

#[actix_web::test]
async fn takes_the_date_from_the_shop_time_zone() {
    let shop = TestShop::open().await;
    shop.merchant
        .accept(&create_mutation(
            "shop.update",
            json!({ "timeZone": "Pacific/Auckland" }),
        ))
        .await;

    assert_eq!(run_reminders(&shop, "2026-04-11T21:00:00Z").await, 1);
}

#[actix_web::test]
async fn sends_reminders_missed_during_downtime_once_in_one_message() {
    let shop = TestShop::open().await;
    shop.pay("40").await;
    shop.sign_in(CUSTOMER_PHONE)
        .await
        .register_push_token("token", "en")
        .await;

    assert_eq!(
        list_reminder_dates(&shop, "2026-05-12", 2).await,
        ["2026-05-12"]
    );

    let reminders = list_reminders(&shop).await;
    let items = reminders[0].as_array().unwrap();
    assert_eq!(pluck(items, "/amount"), json!(["70", "110"]));
    assert_eq!(pluck(items, "/isOverdue"), json!([true, false]));
    shop.wait_for_jobs().await;
    assert_eq!(
        shop.app.messages.list_pushes().await[0].body,
        "Overdue: 70.00 USD. Due by 15/05/2026: 110.00 USD."
    );
}

#[actix_web::test]
async fn postpones_reminder_that_would_be_a_second_message_of_the_day() {
    let shop = TestShop::open().await;
    run_reminders(&shop, "2026-04-12T07:00:00Z").await;
    shop.merchant
        .accept(
            &shop
                .customer
                .build_debt()
                .with(json!({ "dueDate": "2026-04-14" })),
        )
        .await;

    assert_eq!(
        list_reminder_dates(&shop, "2026-04-12", 2).await,
        ["2026-04-13"]
    );
}

#[actix_web::test]
async fn reminds_of_nothing_paid_cancelled_or_void() {
    let shop = TestShop::open().await;
    shop.pay("110").await;
    let sale = shop.merchant.build_sale(&shop.customer);
    let debt = shop
        .customer
        .build_debt()
        .with(json!({ "dueDate": "2026-04-01" }));
    shop.merchant
        .accept_all([
            &sale,
            &sale.build_cancellation("0", "0"),
            &debt,
            &void_record("debt.void", &debt),
        ])
        .await;

    assert_eq!(run_reminders(&shop, "2026-04-16T09:00:00Z").await, 0);
}

#[actix_web::test]
async fn reminds_of_an_installment_whose_payment_was_voided() {
    let shop = TestShop::open().await;
    shop.merchant
        .accept(&void_record("receipt.void", &shop.pay("110").await))
        .await;

    assert_eq!(run_reminders(&shop, "2026-04-16T09:00:00Z").await, 1);
}

#[actix_web::test]
async fn sends_one_reminder_from_two_instances() {
    let shop = TestShop::open().await;
    let second_instance = TestApp::start_with(|settings, services| {
        settings.database_url = shop.app.database.url();
        *services = shop.app.state.services.clone();
    })
    .await;
    shop.sign_in(CUSTOMER_PHONE)
        .await
        .register_push_token("token", "en")
        .await;
    shop.app.clock.advance(TimeDelta::days(28));

    for _ in 0..2 {
        tokio::try_join!(
            enqueue_reminder_runs(&shop.app.state),
            enqueue_reminder_runs(&second_instance.state)
        )
        .unwrap();
        shop.wait_for_jobs().await;
    }

    assert_eq!(list_reminders(&shop).await.len(), 1);
    assert_eq!(shop.app.messages.list_pushes().await.len(), 1);
}
