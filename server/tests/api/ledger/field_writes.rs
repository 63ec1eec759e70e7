//! The last write per field wins, whatever the devices' clocks say.

use chrono::TimeDelta;
use serde_json::json;

use super::support::*;

fn build_customer_update(
    shop: &TestShop,
    fields: serde_json::Value,
    timestamp: &str,
) -> TestMutation {
    target_record("customer.update", &shop.customer)
        .with(fields)
        .with_timestamp(timestamp)
}

#[actix_web::test]
async fn keeps_the_last_write_of_each_field() {
    let shop = TestShop::open().await;
    let tablet = shop.sign_in(MERCHANT_PHONE).await;
    shop.app.clock.advance(TimeDelta::hours(1));

    tablet
        .accept(&build_customer_update(
            &shop,
            json!({ "notes": "Later" }),
            "2026-03-15T09:30:00Z",
        ))
        .await;
    let earlier_fields = json!({ "notes": "Earlier", "address": "Irbid" });
    shop.merchant
        .accept(&build_customer_update(
            &shop,
            earlier_fields,
            "2026-03-15T09:10:00Z",
        ))
        .await;

    let customer = tablet.get("customer", &shop.customer).await;
    assert_eq!(
        (&customer["notes"], &customer["address"]),
        (&json!("Later"), &json!("Irbid"))
    );
}

#[actix_web::test]
async fn caps_timestamp_of_a_fast_clock() {
    let shop = TestShop::open().await;
    let tablet = shop.sign_in(MERCHANT_PHONE).await;
    tablet
        .accept(&build_customer_update(
            &shop,
            json!({ "notes": "Fast" }),
            "2026-03-15T10:00:00Z",
        ))
        .await;
    shop.app.clock.advance(TimeDelta::minutes(30));

    shop.merchant
        .accept(&build_customer_update(
            &shop,
            json!({ "notes": "Later" }),
            "2026-03-15T09:30:00Z",
        ))
        .await;

    assert_eq!(
        tablet.get("customer", &shop.customer).await["notes"],
        "Later"
    );
}

#[actix_web::test]
async fn keeps_order_of_a_device_whose_clock_went_back() {
    let shop = TestShop::open().await;
    shop.update_customer(json!({ "notes": "First" })).await;

    shop.merchant
        .accept(&build_customer_update(
            &shop,
            json!({ "notes": null }),
            "0001-01-01T00:00:00Z",
        ))
        .await;

    assert_eq!(
        shop.merchant
            .get("customer", &shop.customer)
            .await
            .get("notes"),
        None
    );
}
