use serde_json::{Value, json};

use super::support::*;

async fn list_push_bodies(shop: &TestShop) -> Vec<String> {
    shop.wait_for_jobs().await;
    let mut bodies: Vec<String> = shop
        .app
        .messages
        .list_pushes()
        .await
        .into_iter()
        .map(|push| push.body)
        .collect();
    bodies.sort();
    bodies
}

#[actix_web::test]
async fn notifies_customer_once_of_a_repeated_payment() {
    let shop = TestShop::open().await;
    let customer = shop.sign_in(CUSTOMER_PHONE).await;
    customer.register_push_token("token", "en").await;

    let receipt = shop.pay("150").await;
    shop.merchant.accept(&receipt).await;

    let parameters = json!({ "receiptId": receipt.id(), "currency": "USD", "amount": "150", "remainingAmount": "950" });
    let notifications = customer.list("notification").await;
    assert_eq!(
        pluck(&notifications, "/content"),
        json!([{ "type": "payment_recorded", "parameters": parameters }])
    );
    assert_eq!(
        list_push_bodies(&shop).await,
        ["Payment of 150.00 USD received. Remaining: 950.00 USD."]
    );
    let push = &shop.app.messages.list_pushes().await[0];
    assert_eq!(
        (push.account_id, push.title.as_str()),
        (customer.user.account.id, "Al Noor Appliances")
    );
    assert!(shop.merchant.list("notification").await.is_empty());
}

#[actix_web::test]
async fn pushes_nothing_for_a_notification_that_is_stored_already() {
    let shop = TestShop::open().await;
    let customer = shop.sign_in(CUSTOMER_PHONE).await;
    customer.register_push_token("token", "en").await;
    let receipt = shop.pay("150").await;
    sqlx::raw_sql("DELETE FROM receipts; DELETE FROM document_numbers")
        .execute(&shop.app.state.pool)
        .await
        .unwrap();

    shop.merchant.accept(&receipt.to_retry()).await;

    assert_eq!(customer.list("notification").await.len(), 1);
    assert_eq!(list_push_bodies(&shop).await.len(), 1);
}

#[actix_web::test]
async fn pushes_once_per_installation_in_its_language() {
    let shop = TestShop::open().await;
    for (token, language) in [("phone", "ar"), ("phone", "ar"), ("tablet", "en")] {
        shop.sign_in(CUSTOMER_PHONE)
            .await
            .register_push_token(token, language)
            .await;
    }

    shop.pay("150").await;

    let expected = [
        "Payment of 150.00 USD received. Remaining: 950.00 USD.",
        "تم استلام دفعة بقيمة 150.00 دولار. المتبقي: 950.00 دولار.",
    ];
    assert_eq!(list_push_bodies(&shop).await, expected);
}

#[actix_web::test]
async fn notifies_customer_of_discount_clearance_and_void() {
    let shop = TestShop::open().await;
    let receipt = shop.pay("1000").await;
    shop.sign_in(CUSTOMER_PHONE)
        .await
        .register_push_token("token", "en")
        .await;
    let discount = shop
        .merchant
        .build_receipt(&shop.sale, "100")
        .with(json!({ "kind": "discount" }));

    shop.merchant
        .accept_all([
            &discount,
            &shop.sale.build_clearance(),
            &void_record("receipt.void", &receipt),
        ])
        .await;

    let expected = [
        "A payment of 1000.00 USD was voided. Remaining: 1000.00 USD.",
        "You received a discount of 100.00 USD. Remaining: 0.00 USD.",
        "Your invoice is paid in full. Clearance no. 1 is ready.",
    ];
    assert_eq!(list_push_bodies(&shop).await, expected);
}

#[actix_web::test]
async fn notifies_only_the_merchant_of_a_rejected_payment() {
    let shop = TestShop::open().await;
    let rep = shop.add_rep(REP_PHONE).await;
    for device in [&shop.merchant, &rep, &shop.sign_in(CUSTOMER_PHONE).await] {
        device.register_push_token(&device.code, "en").await;
    }

    rep.reject(&rep.build_receipt(&shop.sale, "2000"), "overpayment")
        .await;

    assert_eq!(
        list_push_bodies(&shop).await,
        ["A payment of 2000.00 USD needs your review."]
    );
    assert_eq!(
        shop.app.messages.list_pushes().await[0].account_id,
        shop.merchant.user.account.id
    );
}

#[actix_web::test]
async fn pushes_no_second_notice_for_a_resent_payment() {
    let shop = TestShop::open().await;
    let customer = shop.sign_in(CUSTOMER_PHONE).await;
    customer.register_push_token("token", "en").await;

    shop.merchant
        .accept(&shop.merchant.build_receipt(&shop.sale, "110").to_resend())
        .await;

    assert_eq!(customer.list("notification").await.len(), 1);
    assert!(list_push_bodies(&shop).await.is_empty());
}

#[actix_web::test]
async fn delivers_news_to_its_audience() {
    let shop = TestShop::open().await;
    let customer = shop.sign_in(CUSTOMER_PHONE).await;
    customer.register_push_token("token", "en").await;
    let neighbor = create_record("customer.create", json!({ "name": "Layla" }));
    let news = [
        create_news("All", &[]),
        create_news("Mine", &[shop.customer.id()]),
        create_news("Other", &[neighbor.id()]),
    ];

    shop.merchant
        .accept_all([&neighbor].into_iter().chain(&news))
        .await;

    assert_eq!(
        pluck(&customer.list("news").await, "/title"),
        json!(["All", "Mine"])
    );
    assert_eq!(list_push_bodies(&shop).await, ["All", "Mine"]);
}

#[actix_web::test]
async fn lets_only_the_recipient_mark_a_notification_read() {
    let shop = TestShop::open().await;
    let customer = shop.sign_in(CUSTOMER_PHONE).await;
    shop.pay("110").await;
    let mark_read = create_mutation(
        "notification.read",
        json!({ "ids": pluck(&customer.list("notification").await, "/id") }),
    );

    shop.merchant.accept(&mark_read).await;
    assert_eq!(
        customer.list("notification").await[0]["readAt"],
        Value::Null
    );
    customer.accept(&mark_read.to_retry()).await;

    assert_eq!(
        customer.list("notification").await[0]["readAt"],
        "2026-03-15T09:00:00Z"
    );
}
