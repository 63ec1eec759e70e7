use chrono::TimeDelta;
use serde_json::json;
use wafi_server::accounts::authenticate;

use crate::harness::{START_TIME, TestApp, TestUser};

const PHONE: &str = "+962791234567";

async fn get_session_path(user: &TestUser) -> String {
    let body = user.get("/sessions").await.expect_success();
    let session = body
        .as_array()
        .unwrap()
        .iter()
        .find(|session| session["isCurrent"] == true);
    format!("/sessions/{}", session.unwrap()["id"].as_str().unwrap())
}

#[actix_web::test]
async fn lists_shop_sessions_and_marks_current_one() {
    let app = TestApp::start().await;
    let first_device = app.open_shop(PHONE).await;
    app.sign_in(PHONE).await;
    app.open_shop("+962790000001").await;

    let mut sessions = first_device.get("/sessions").await.expect_success();

    for session in sessions.as_array_mut().unwrap() {
        session.as_object_mut().unwrap().remove("id");
    }
    let build_session = |is_current| json!({ "role": "merchant", "deviceName": "Test phone", "isCurrent": is_current, "createdAt": START_TIME });
    assert_eq!(sessions, json!([build_session(false), build_session(true)]));
}

#[actix_web::test]
async fn revokes_session_at_once_and_reports_it_after_token_expiry() {
    let app = TestApp::start().await;
    let merchant = app.open_shop(PHONE).await;
    let lost_device = app.sign_in(PHONE).await;

    merchant
        .delete(&get_session_path(&lost_device).await)
        .await
        .expect_success();

    lost_device
        .get("/sessions")
        .await
        .assert_error(401, "session_revoked");
    app.clock.advance(TimeDelta::days(31));
    lost_device
        .get("/sessions")
        .await
        .assert_error(401, "session_revoked");
}

#[actix_web::test]
async fn refuses_to_revoke_session_of_another_shop() {
    let app = TestApp::start().await;
    let merchant = app.open_shop(PHONE).await;
    let other_merchant = app.open_shop("+962790000001").await;

    other_merchant
        .delete(&get_session_path(&merchant).await)
        .await
        .assert_error(404, "not_found");

    assert_eq!(merchant.get("/sessions").await.status, 200);
}

#[actix_web::test]
async fn refuses_token_after_sign_out() {
    let app = TestApp::start().await;
    let merchant = app.open_shop(PHONE).await;

    merchant
        .post("/auth/sign-out", json!({}))
        .await
        .expect_success();

    merchant
        .get("/sessions")
        .await
        .assert_error(401, "token_expired");
}

#[actix_web::test]
async fn refuses_missing_malformed_and_selection_tokens() {
    let app = TestApp::start().await;
    let verification = app.verify_destination(PHONE).await;

    app.anonymous()
        .get("/sessions")
        .await
        .assert_error(401, "token_expired");
    for token in ["a.b.c", verification["selectionToken"].as_str().unwrap()] {
        app.anonymous()
            .with_token(token)
            .get("/sessions")
            .await
            .assert_error(401, "token_expired");
    }
}

#[actix_web::test]
async fn renewed_token_outlives_original() {
    let app = TestApp::start().await;
    let merchant = app.open_shop(PHONE).await;
    let caller = authenticate(&app.state, merchant.token.as_ref().unwrap())
        .await
        .unwrap();
    assert_eq!(caller.renew_token(&app.state).unwrap(), None);

    app.clock.advance(TimeDelta::days(1));
    let renewed_token = caller.renew_token(&app.state).unwrap().unwrap();
    app.clock.advance(TimeDelta::days(29));

    merchant
        .get("/sessions")
        .await
        .assert_error(401, "token_expired");
    assert_eq!(
        merchant
            .with_token(&renewed_token)
            .get("/sessions")
            .await
            .status,
        200
    );
}

#[actix_web::test]
async fn adds_email_address_that_signs_in_to_same_account() {
    let app = TestApp::start().await;
    let merchant = app.open_shop(PHONE).await;
    let code = app.request_code("owner@example.com").await;

    let request = json!({ "destination": "owner@example.com", "code": code });
    let identities = merchant
        .post("/account/identities", request)
        .await
        .expect_success();

    assert_eq!(
        identities,
        json!({ "phone": PHONE, "email": "owner@example.com" })
    );
    assert_eq!(
        app.sign_in("owner@example.com").await.account,
        merchant.account
    );
}

#[actix_web::test]
async fn changing_phone_relinks_that_account_alone() {
    let app = TestApp::start().await;
    let merchant = app.open_shop(PHONE).await;
    let other_merchant = app.open_shop(PHONE).await;
    let code = app.request_code("+962790000001").await;

    let request = json!({ "destination": "+962790000001", "code": code });
    merchant
        .post("/account/identities", request)
        .await
        .expect_success();

    assert_eq!(app.sign_in("+962790000001").await.account, merchant.account);
    assert_eq!(app.sign_in(PHONE).await.account, other_merchant.account);
}

#[actix_web::test]
async fn links_no_identity_without_its_code() {
    let app = TestApp::start().await;
    let merchant = app.open_shop(PHONE).await;

    let request = json!({ "destination": "owner@example.com", "code": "000000" });
    merchant
        .post("/account/identities", request)
        .await
        .assert_error(400, "invalid_code");

    assert_eq!(
        merchant.get("/account/identities").await.body,
        json!({ "phone": PHONE })
    );
}
