use chrono::TimeDelta;
use serde_json::json;

use super::support::*;

#[actix_web::test]
async fn returns_only_changes_after_the_cursor() {
    let shop = TestShop::open().await;
    let first_page = shop.merchant.pull().await;
    let result = shop
        .merchant
        .send(&shop.merchant.build_receipt(&shop.sale, "110"))
        .await;

    let second_page = shop.merchant.pull_after(&first_page).await;

    assert_eq!(
        list_record_types(&first_page),
        ["customer", "invoice", "shop"]
    );
    assert_eq!(list_record_types(&second_page), ["receipt"]);
    assert_eq!(second_page["version"], result["version"]);
    assert_eq!(
        shop.merchant.pull_after(&second_page).await["records"],
        json!([])
    );
}

#[actix_web::test]
async fn returns_record_that_changes_between_pages_again() {
    let shop = TestShop::open().await;
    let first_page = shop
        .merchant
        .user
        .get("/sync?limit=2")
        .await
        .expect_success();
    shop.update_customer(json!({ "name": "Sami K." })).await;

    let second_page = shop.merchant.pull_after(&first_page).await;

    assert_eq!(list_record_types(&first_page), ["customer", "shop"]);
    assert_eq!(list_record_types(&second_page), ["customer", "invoice"]);
    assert_eq!(
        pluck(&[first_page, second_page], "/hasMore"),
        json!([true, false])
    );
}

#[actix_web::test]
async fn returns_tombstone_and_trace_of_a_deleted_record() {
    let shop = TestShop::open().await;
    let first_page = shop.merchant.pull().await;
    shop.merchant
        .accept(&target_record("invoice.delete", &shop.sale))
        .await;

    let page = shop.merchant.pull_after(&first_page).await;

    assert_eq!(
        page["tombstones"],
        json!([{ "type": "invoice", "id": shop.sale.id() }])
    );
    let trace = json!({
        "id": shop.sale.id(), "targetType": "invoice", "label": "Refrigerator", "number": "A-0001",
        "currency": "USD", "amount": "1100", "deviceCode": "A", "createdAt": "2026-03-15T09:00:00Z",
    });
    assert_eq!(
        page["records"],
        json!([{ "type": "deletion", "data": trace }])
    );
}

#[actix_web::test]
async fn returns_invoice_as_it_was_sent() {
    let shop = TestShop::open().await;

    let expected = shop
        .sale
        .with(json!({ "scheduleHistory": [], "createdAt": "2026-03-15T09:00:00Z" }));
    assert_eq!(
        shop.merchant.get("invoice", &shop.sale).await,
        expected.0["payload"]
    );
}

#[actix_web::test]
async fn reports_offset_of_the_shop_time_zone() {
    let shop = TestShop::open().await;
    assert_eq!(shop.merchant.pull().await["utcOffsetMinutes"], 180);

    shop.merchant
        .accept(&create_mutation(
            "shop.update",
            json!({ "timeZone": "Asia/Dubai" }),
        ))
        .await;

    assert_eq!(shop.merchant.pull().await["utcOffsetMinutes"], 240);
}

#[actix_web::test]
async fn renews_an_old_token() {
    let shop = TestShop::open().await;
    shop.app.clock.advance(TimeDelta::days(2));

    let page = shop.merchant.pull().await;

    let renewed_client = shop
        .merchant
        .user
        .with_token(page["token"].as_str().unwrap());
    assert_eq!(
        renewed_client
            .get("/sync")
            .await
            .expect_success()
            .get("token"),
        None
    );
}
