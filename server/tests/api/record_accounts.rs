use serde_json::json;

use crate::chat::build_chat_request;
use crate::harness::TestApp;
use crate::harness::sample_shop::{CUSTOMER_ID, CUSTOMER_PHONE, REP_ID, REP_PHONE, SampleShop};

#[actix_web::test]
async fn keeps_session_and_renames_account_when_customer_is_renamed() {
    let app = TestApp::start().await;
    let shop = SampleShop::create(&app).await;

    shop.apply_mutation(
        "customer.update",
        json!({ "id": CUSTOMER_ID, "name": "Sami K." }),
    )
    .await;

    assert_eq!(shop.customer.get("/sync").await.status, 200);
    assert_eq!(
        app.sign_in(CUSTOMER_PHONE).await.account.display_name,
        "Sami K."
    );
}

#[actix_web::test]
async fn refuses_selection_token_issued_before_phone_changed() {
    let app = TestApp::start().await;
    let shop = SampleShop::create(&app).await;
    let verification = app.verify_destination(REP_PHONE).await;

    shop.apply_mutation(
        "representative.update",
        json!({ "id": REP_ID, "phone": "+962790000009" }),
    )
    .await;

    let request = json!({
        "selectionToken": verification["selectionToken"],
        "accountId": shop.rep.account.id,
        "deviceName": "Test phone",
    });
    app.anonymous()
        .post("/auth/select", request)
        .await
        .assert_error(404, "not_found");
    shop.rep
        .get("/sync")
        .await
        .assert_error(401, "session_revoked");
}

#[actix_web::test]
async fn keeps_sessions_identities_and_chat_to_merchant() {
    let app = TestApp::start().await;
    let shop = SampleShop::create(&app).await;
    let session = &shop.merchant.get("/sessions").await.body[0];
    let session_path = format!("/sessions/{}", session["id"].as_str().unwrap());
    let identity =
        json!({ "destination": "a@example.com", "code": app.request_code("a@example.com").await });

    for user in [&shop.rep, &shop.customer] {
        user.get("/sessions").await.assert_error(403, "forbidden");
        user.delete(&session_path)
            .await
            .assert_error(403, "forbidden");
        user.post("/account/identities", identity.clone())
            .await
            .assert_error(403, "forbidden");
        user.post("/chat/assistant", build_chat_request("Hello"))
            .await
            .assert_error(403, "forbidden");
    }
}
