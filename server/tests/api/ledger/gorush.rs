//! The production push sender, against a mock with the responses in Gorush's source.

use std::sync::Arc;
use std::time::Duration;

use serde_json::{Value, json};
use uuid::Uuid;
use wafi_protocol::accounts::PushPlatform;
use wafi_server::services::{GorushSender, PushMessage, PushOutcome, PushSender};
use wiremock::matchers::{method, path};
use wiremock::{Mock, MockServer, ResponseTemplate};

use super::support::*;
use crate::harness::TestApp;

fn build_report(errors: &[&str]) -> ResponseTemplate {
    let build_entry = |error| json!({ "type": "failed-push", "platform": "ios", "token": "***", "message": "", "error": error });
    let logs: Vec<Value> = errors.iter().map(build_entry).collect();
    ResponseTemplate::new(200).set_body_json(json!({ "counts": 1, "logs": logs, "success": "ok" }))
}

/// The gateway gives each response once, in order.
async fn start_gateway(responses: Vec<ResponseTemplate>) -> (MockServer, GorushSender) {
    let gateway = MockServer::start().await;
    for response in responses {
        Mock::given(method("POST"))
            .and(path("/api/push"))
            .respond_with(response)
            .up_to_n_times(1)
            .mount(&gateway)
            .await;
    }
    let url = format!("{}/api/push", gateway.uri()).parse().unwrap();
    (
        gateway,
        GorushSender::new(url, "com.example.wafi".into(), Duration::from_secs(30)).unwrap(),
    )
}

fn build_message(platform: PushPlatform) -> PushMessage {
    PushMessage {
        account_id: Uuid::from_u128(1),
        notification_id: Uuid::from_u128(2),
        device_token: "device-token".into(),
        platform,
        title: "Al Noor".into(),
        body: "Payment received".into(),
    }
}

async fn open_shop_with_sender(sender: GorushSender) -> TestShop {
    let app =
        TestApp::start_with(|_, services| services.push_sender = Some(Arc::new(sender))).await;
    let shop = TestShop::open_in(app).await;
    shop.sign_in(CUSTOMER_PHONE)
        .await
        .register_push_token("device-token", "en")
        .await;
    shop
}

#[actix_web::test]
async fn sends_the_fields_of_each_platform() {
    let (gateway, sender) = start_gateway(vec![build_report(&[]); 2]).await;

    for platform in [PushPlatform::Ios, PushPlatform::Android] {
        assert_eq!(
            sender.send_push(&build_message(platform)).await.unwrap(),
            PushOutcome::Sent
        );
    }

    let requests = gateway.received_requests().await.unwrap();
    let bodies: Vec<Value> = requests
        .iter()
        .map(|request| request.body_json().unwrap())
        .collect();
    let pluck_field = |pointer| pluck(&bodies, &format!("/notifications/0/{pointer}"));
    assert_eq!(pluck_field("platform"), json!([1, 2]));
    assert_eq!(pluck_field("topic"), json!(["com.example.wafi", null]));
    assert_eq!(
        pluck_field("android/notification/channel_id"),
        json!([null, "default"])
    );
    assert_eq!(
        pluck_field("tokens"),
        json!([["device-token"], ["device-token"]])
    );
    assert_eq!(
        pluck_field("message"),
        json!(["Payment received", "Payment received"])
    );
    assert_eq!(
        pluck_field("data/accountId"),
        json!([Uuid::from_u128(1), Uuid::from_u128(1)])
    );
}

#[actix_web::test]
async fn recognizes_dead_tokens_of_both_platforms() {
    let errors = [
        "BadDeviceToken",
        "Unregistered",
        "Requested entity was not found.",
        "NotRegistered",
        "The registration token is not a valid FCM registration token",
    ];
    let (_gateway, sender) = start_gateway(errors.map(|error| build_report(&[error])).into()).await;

    for error in errors {
        assert_eq!(
            sender
                .send_push(&build_message(PushPlatform::Ios))
                .await
                .unwrap(),
            PushOutcome::DeadToken,
            "{error}"
        );
    }
}

#[actix_web::test]
async fn fails_on_other_errors_without_quoting_the_token() {
    let responses = vec![
        build_report(&["Post \"https://api.push.apple.com/3/device/device-token\": EOF"]),
        ResponseTemplate::new(200)
            .set_body_json(json!({ "counts": 0, "logs": [], "success": "ok" })),
        ResponseTemplate::new(200).set_body_string("<html>"),
        ResponseTemplate::new(503),
        build_report(&["Method doesn't allow unregistered callers"]),
    ];
    let (_gateway, sender) = start_gateway(responses).await;

    for _ in 0..5 {
        let error = sender
            .send_push(&build_message(PushPlatform::Ios))
            .await
            .unwrap_err();
        assert!(!format!("{error:#}").contains("device-token"), "{error:#}");
    }
}

#[actix_web::test]
async fn retries_failed_push_until_it_is_sent() {
    let (gateway, sender) =
        start_gateway(vec![ResponseTemplate::new(503), build_report(&[])]).await;
    let shop = open_shop_with_sender(sender).await;

    shop.pay("110").await;
    shop.wait_for_jobs().await;

    assert_eq!(gateway.received_requests().await.unwrap().len(), 2);
}

#[actix_web::test]
async fn stops_pushing_to_a_dead_token() {
    let (gateway, sender) = start_gateway(vec![build_report(&["Unregistered"])]).await;
    let shop = open_shop_with_sender(sender).await;

    for _ in 0..2 {
        shop.pay("110").await;
        shop.wait_for_jobs().await;
    }

    assert_eq!(gateway.received_requests().await.unwrap().len(), 1);
}

#[actix_web::test]
async fn fills_inbox_without_a_gateway() {
    let shop =
        TestShop::open_in(TestApp::start_with(|_, services| services.push_sender = None).await)
            .await;

    shop.pay("110").await;

    assert_eq!(
        shop.sign_in(CUSTOMER_PHONE)
            .await
            .list("notification")
            .await
            .len(),
        1
    );
}
