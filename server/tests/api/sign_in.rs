use chrono::TimeDelta;
use futures_util::future::join_all;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::harness::TestApp;

const PHONE: &str = "+962791234567";
const WRONG_CODE: &str = "wrong";

fn build_shop_request(verification: &Value, shop_id: Uuid) -> Value {
    json!({
        "selectionToken": verification["selectionToken"],
        "id": shop_id,
        "name": "Petra Mobiles",
        "ownerName": "Lina Odeh",
        "defaultCurrency": "USD",
        "deviceName": "Test phone",
    })
}

fn build_selection_request(verification: &Value, account_id: Uuid) -> Value {
    json!({
        "selectionToken": verification["selectionToken"],
        "accountId": account_id,
        "deviceName": "Test phone",
    })
}

async fn submit_wrong_codes(app: &TestApp, attempt_count: usize) {
    for _ in 0..attempt_count {
        app.submit_code(PHONE, WRONG_CODE).await;
    }
}

#[actix_web::test]
async fn gives_new_identity_no_account_and_no_token() {
    let app = TestApp::start().await;

    let verification = app.verify_destination(PHONE).await;

    assert_eq!(verification["accounts"], json!([]));
    assert_eq!(verification["token"], Value::Null);
}

#[actix_web::test]
async fn signs_in_to_only_account_whatever_the_case_of_the_address() {
    let app = TestApp::start().await;
    let merchant = app.open_shop("owner@example.com").await;

    let verification = app.verify_destination(" Owner@Example.COM ").await;

    assert_eq!(verification["role"], "merchant");
    let expected_account = json!({
        "id": merchant.account.id,
        "role": "merchant",
        "shopId": merchant.account.shop_id,
        "shopName": "Al Noor Appliances",
        "displayName": "Khaled Haddad",
    });
    assert_eq!(verification["accounts"], json!([expected_account]));
    let client = app
        .anonymous()
        .with_token(verification["token"].as_str().unwrap());
    assert_eq!(client.get("/sessions").await.status, 200);
}

#[actix_web::test]
async fn lets_identity_with_two_accounts_select_one() {
    let app = TestApp::start().await;
    app.open_shop(PHONE).await;
    let second_account = app.open_shop(PHONE).await.account;
    let verification = app.verify_destination(PHONE).await;

    let request = build_selection_request(&verification, second_account.id);
    let session = app
        .anonymous()
        .post("/auth/select", request)
        .await
        .expect_success();

    assert_eq!(verification["token"], Value::Null);
    assert_eq!(session["account"]["shopId"], json!(second_account.shop_id));
}

#[actix_web::test]
async fn refuses_account_and_shop_of_another_identity() {
    let app = TestApp::start().await;
    let account = app.open_shop("+962790000001").await.account;
    let verification = app.verify_destination(PHONE).await;

    for (path, request) in [
        (
            "/auth/select",
            build_selection_request(&verification, account.id),
        ),
        ("/shops", build_shop_request(&verification, account.shop_id)),
    ] {
        app.anonymous()
            .post(path, request)
            .await
            .assert_error(404, "not_found");
    }
}

#[actix_web::test]
async fn opens_one_shop_for_repeated_requests() {
    let app = TestApp::start().await;
    let request = build_shop_request(&app.verify_destination(PHONE).await, Uuid::now_v7());

    let responses = join_all((0..3).map(|_| app.anonymous().post("/shops", request.clone()))).await;

    assert!(responses.iter().all(|response| response.status == 200));
    let accounts = &app.verify_destination(PHONE).await["accounts"];
    assert_eq!(accounts.as_array().unwrap().len(), 1);
}

#[actix_web::test]
async fn expires_selection_token_after_ten_minutes() {
    let app = TestApp::start().await;
    let request = build_shop_request(&app.verify_destination(PHONE).await, Uuid::now_v7());

    app.clock.advance(TimeDelta::minutes(10));

    app.anonymous()
        .post("/shops", request)
        .await
        .assert_error(401, "token_expired");
}

#[actix_web::test]
async fn accepts_code_once() {
    let app = TestApp::start().await;
    let code = app.request_code(PHONE).await;

    let responses = join_all((0..3).map(|_| app.submit_code(PHONE, &code))).await;

    let mut statuses: Vec<_> = responses.iter().map(|response| response.status).collect();
    statuses.sort();
    assert_eq!(statuses, [200, 400, 400]);
}

#[actix_web::test]
async fn expires_code_after_ten_minutes() {
    let app = TestApp::start().await;
    let code = app.request_code(PHONE).await;

    app.clock.advance(TimeDelta::minutes(10));

    app.submit_code(PHONE, &code)
        .await
        .assert_error(400, "invalid_code");
}

#[actix_web::test]
async fn rejects_code_of_another_destination() {
    let app = TestApp::start().await;
    let code = app.request_code("+962790000001").await;

    app.submit_code(PHONE, &code)
        .await
        .assert_error(400, "invalid_code");
}

#[actix_web::test]
async fn locks_destination_for_ten_minutes_after_five_failures() {
    let app = TestApp::start().await;
    let code = app.request_code(PHONE).await;
    submit_wrong_codes(&app, 5).await;

    app.clock.advance(TimeDelta::minutes(9));
    let response = app.submit_code(PHONE, &code).await;
    response.assert_error(429, "destination_locked");
    assert_eq!(response.body["retryAfterSeconds"], 60);
    let code_request = json!({ "destination": PHONE, "language": "en" });
    app.anonymous()
        .post("/auth/code", code_request)
        .await
        .assert_error(429, "destination_locked");

    app.clock.advance(TimeDelta::minutes(1));
    let code = app.request_code(PHONE).await;
    assert_eq!(app.submit_code(PHONE, &code).await.status, 200);
}

#[actix_web::test]
async fn keeps_failure_count_when_new_code_is_requested() {
    let app = TestApp::start().await;
    app.request_code(PHONE).await;
    submit_wrong_codes(&app, 4).await;

    app.request_code(PHONE).await;

    app.submit_code(PHONE, WRONG_CODE)
        .await
        .assert_error(429, "destination_locked");
}

#[actix_web::test]
async fn counts_every_concurrent_guess() {
    let app = TestApp::start().await;
    app.request_code(PHONE).await;

    let responses = join_all((0..12).map(|_| app.submit_code(PHONE, WRONG_CODE))).await;

    let count_code = |code| {
        responses
            .iter()
            .filter(|response| response.body["code"] == code)
            .count()
    };
    assert_eq!(
        (count_code("invalid_code"), count_code("destination_locked")),
        (4, 8)
    );
}

#[actix_web::test]
async fn rejects_malformed_destinations() {
    let app = TestApp::start().await;

    for destination in [
        "",
        "0791234567",
        "+96279x",
        "a@b",
        "a@b.com\r\nBcc: c@d.com",
        "a\0@b.com",
    ] {
        let request = json!({ "destination": destination, "language": "en" });
        app.anonymous()
            .post("/auth/code", request)
            .await
            .assert_error(400, "invalid_destination");
    }
}
