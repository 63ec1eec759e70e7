use futures_util::future::join_all;
use reqwest::Method;
use serde_json::json;

use super::support::*;
use crate::harness::{send_request, wait_until};

#[actix_web::test]
async fn answers_repeated_mutation_with_stored_result() {
    let shop = TestShop::open().await;
    let final_payment = shop.merchant.build_receipt(&shop.sale, "1100");
    let first_result = shop.merchant.send(&final_payment).await;

    let second_result = shop.merchant.send(&final_payment).await;

    assert_eq!(first_result["status"], "accepted");
    assert_eq!(second_result, first_result);
    assert_eq!(shop.merchant.list("receipt").await.len(), 1);
}

#[actix_web::test]
async fn applies_mutation_once_when_a_batch_repeats_it() {
    let shop = TestShop::open().await;
    let receipt = shop.merchant.build_receipt(&shop.sale, "110");

    assert_eq!(
        shop.merchant.push([&receipt, &receipt]).await,
        ["accepted", "accepted"]
    );
    assert_eq!(shop.merchant.list("receipt").await.len(), 1);
}

#[actix_web::test]
async fn keeps_stored_rejection_after_its_cause_is_gone() {
    let shop = TestShop::open().await;
    shop.update_customer(json!({ "isBlocked": true })).await;
    let sale = shop.merchant.build_sale(&shop.customer);
    shop.merchant.reject(&sale, "customer_blocked").await;
    shop.update_customer(json!({ "isBlocked": false })).await;

    shop.merchant.reject(&sale, "customer_blocked").await;
}

#[actix_web::test]
async fn rejects_mutation_id_with_another_payload() {
    let shop = TestShop::open().await;

    shop.merchant
        .reject(
            &shop.customer.with(json!({ "name": "Other" })),
            "mutation_id_reused",
        )
        .await;
}

#[actix_web::test]
async fn rejects_each_bad_mutation_alone() {
    let shop = TestShop::open().await;
    let build_receipt = |amount| shop.merchant.build_receipt(&shop.sale, amount);
    let mutations = [
        build_receipt("100"),
        TestMutation(json!(42)),
        create_mutation("unknown.create", json!({})),
        build_receipt("1e3"),
        build_receipt("5000"),
        shop.customer
            .build_attachment("customer")
            .with(json!({ "contentType": "image/\u{0}" })),
        build_receipt("1000"),
    ];

    let results = shop.merchant.push(&mutations).await;

    let invalid = "invalid_payload";
    assert_eq!(
        results,
        [
            "accepted",
            invalid,
            invalid,
            invalid,
            "overpayment",
            invalid,
            "accepted"
        ]
    );
}

#[actix_web::test]
async fn rejects_receipt_that_the_database_refuses_alone() {
    let shop = TestShop::open().await;
    sqlx::query("ALTER TABLE payments ADD CHECK (amount <> 13)")
        .execute(&shop.app.state.pool)
        .await
        .unwrap();
    let receipts =
        ["100", "13", "1000"].map(|amount| shop.merchant.build_receipt(&shop.sale, amount));

    let results = shop.merchant.push(&receipts).await;

    assert_eq!(results, ["accepted", "invalid_payload", "accepted"]);
    assert_eq!(
        pluck(&shop.merchant.list("receipt").await, "/payments/0/amount"),
        json!(["100", "1000"])
    );
}

#[actix_web::test]
async fn keeps_no_rejected_payment_for_a_receipt_accepted_in_the_same_batch() {
    let shop = TestShop::open().await;
    let receipt = shop.merchant.build_receipt(&shop.sale, "110");

    let results = shop.merchant.push([&receipt, &receipt.to_retry()]).await;

    assert_eq!(results, ["accepted", "already_exists"]);
    assert_eq!(shop.merchant.list("rejected_payment").await.len(), 0);
}

#[actix_web::test]
async fn names_bad_field_without_quoting_its_value() {
    let shop = TestShop::open().await;
    let body = r#"{"deviceCode":"A","mutations":[{"id":"01900000-0000-7000-8000-000000000001",
        "timestamp":"2026-03-15T09:00:00Z","type":"shop.update","payload":{"reminderDays":"Sami"}}]}"#;
    let request = shop
        .merchant
        .user
        .build_request(Method::POST, "/sync")
        .header("Content-Type", "application/json");

    let response = send_request(request.body(body)).await.expect_success();

    assert_eq!(response["results"][0]["rejection"]["field"], "reminderDays");
    assert!(!response.to_string().contains("Sami"), "{response}");
}

#[actix_web::test]
async fn rejects_deeply_nested_mutation_alone() {
    let shop = TestShop::open().await;
    let nested = format!("{}{}", "[".repeat(200_000), "]".repeat(200_000));
    let header =
        r#""id":"01900000-0000-7000-8000-000000000001","timestamp":"2026-03-15T09:00:00Z""#;
    let body = format!(
        r#"{{"deviceCode":"A","mutations":[{nested},{{{header},"payload":{nested},"type":"shop.update"}}]}}"#
    );
    let request = shop
        .merchant
        .user
        .build_request(Method::POST, "/sync")
        .header("Content-Type", "application/json");

    let response = send_request(request.body(body)).await.expect_success();

    let codes = pluck(response["results"].as_array().unwrap(), "/rejection/code");
    assert_eq!(codes, json!(["invalid_payload", "invalid_payload"]));
}

#[actix_web::test]
async fn refuses_more_than_500_mutations() {
    let shop = TestShop::open().await;

    let response = shop
        .merchant
        .post_mutations("/sync", [&shop.customer; 501])
        .await;

    response.assert_error(400, "invalid_request");
}

#[actix_web::test]
async fn refuses_malformed_device_code_and_cursor() {
    let shop = TestShop::open().await;
    let user = &shop.merchant.user;

    user.post("/sync", json!({ "deviceCode": "\u{0}", "mutations": [] }))
        .await
        .assert_error(400, "invalid_request");
    user.get("/sync?since=1.2.3")
        .await
        .assert_error(400, "invalid_request");
}

#[actix_web::test]
async fn refuses_device_code_of_another_account() {
    let shop = TestShop::open().await;
    let mut rep = shop.add_rep(REP_PHONE).await;
    rep.code = shop.merchant.code.clone();

    rep.post_mutations("/sync", [])
        .await
        .assert_error(403, "forbidden");
}

#[actix_web::test]
async fn issues_a_new_code_for_each_local_database() {
    let shop = TestShop::open().await;

    let registration = shop
        .merchant
        .user
        .post("/devices", json!({}))
        .await
        .expect_success();

    assert_eq!(
        (shop.merchant.code.as_str(), &registration["deviceCode"]),
        ("A", &json!("B"))
    );
}

#[actix_web::test]
async fn takes_only_a_receipt_on_the_payments_route() {
    let shop = TestShop::open().await;
    let post_payment = async |mutation: TestMutation| {
        let body = json!({ "deviceCode": "A", "mutation": mutation.0 });
        shop.merchant
            .user
            .post("/payments", body)
            .await
            .expect_success()["results"][0]
            .take()
    };

    assert_eq!(
        post_payment(shop.merchant.build_receipt(&shop.sale, "110")).await["status"],
        "accepted"
    );
    assert_eq!(
        post_payment(shop.customer.build_debt()).await["rejection"]["code"],
        "invalid_payload"
    );
}

#[actix_web::test]
async fn never_overpays_under_concurrent_pushes() {
    let shop = TestShop::open().await;
    let receipts = [(); 12].map(|()| shop.merchant.build_receipt(&shop.sale, "220"));

    let results = join_all(receipts.iter().map(|receipt| shop.merchant.push([receipt])))
        .await
        .concat();

    assert_eq!(
        results
            .iter()
            .filter(|result| *result == "accepted")
            .count(),
        5
    );
    assert_eq!(shop.merchant.list("rejected_payment").await.len(), 7);
}

#[actix_web::test]
async fn refuses_push_whose_session_is_revoked_while_it_waits_for_the_shop_lock() {
    let shop = TestShop::open().await;
    let rep = shop.add_rep(REP_PHONE).await;
    let receipt = rep.build_receipt(&shop.sale, "110");
    let pool = &shop.app.state.pool;
    let mut transaction = pool.begin().await.unwrap();
    sqlx::query("SELECT FROM shops FOR NO KEY UPDATE")
        .execute(&mut *transaction)
        .await
        .unwrap();
    let revocation = async {
        wait_until("the push waits for the lock", async || {
            let query = sqlx::query_scalar(
                "SELECT EXISTS (SELECT FROM pg_stat_activity
                                WHERE datname = current_database() AND wait_event = 'transactionid')",
            );
            query.fetch_one(pool).await.unwrap()
        })
        .await;
        sqlx::query("UPDATE sessions SET revoked_at = now() WHERE account_id = $1")
            .bind(rep.user.account.id)
            .execute(&mut *transaction)
            .await
            .unwrap();
        transaction.commit().await.unwrap();
    };

    let (response, ()) = tokio::join!(rep.post_mutations("/sync", [&receipt]), revocation);

    response.assert_error(401, "session_revoked");
    assert!(shop.merchant.list("receipt").await.is_empty());
}
