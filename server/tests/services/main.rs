//! The production binary against real SMTP and S3 servers: mailpit and garage, found on PATH.

#[path = "../api/harness/client.rs"]
mod client;
#[path = "../api/harness/database.rs"]
mod database;
mod processes;
#[path = "../api/harness/production.rs"]
mod production;
#[path = "../api/harness/wait.rs"]
mod wait;

use chrono::Utc;
use serde_json::{Value, json};
use tokio::process::Command;
use uuid::Uuid;

use client::ApiClient;
use database::TestDatabase;
use processes::{Garage, Mailpit, Server};
use production::build_server_command;
use wait::wait_until;

const PHONE: &str = "+962791234567";

async fn start_server(
    database: &TestDatabase,
    mailpit: &Mailpit,
    variables: &[(&str, &str)],
) -> Server {
    let mut command = build_server_command(&database.url());
    Server::start(
        command
            .env("WAFI_SMTP_URL", &mailpit.smtp_url)
            .envs(variables.iter().copied()),
    )
    .await
}

/// Returns the message and the code in it.
async fn request_code(
    client: &ApiClient,
    mailpit: &Mailpit,
    destination: &str,
    language: &str,
) -> (Value, String) {
    let request = json!({ "destination": destination, "language": language });
    client.post("/auth/code", request).await.expect_success();
    let message = mailpit.get_latest_message().await;
    let code = message["Text"]
        .as_str()
        .unwrap()
        .chars()
        .filter(char::is_ascii_digit)
        .take(6)
        .collect();
    (message, code)
}

async fn open_shop(client: &ApiClient, destination: &str, code: &str) -> ApiClient {
    let request = json!({ "destination": destination, "code": code, "deviceName": "Test phone" });
    let verification = client.post("/auth/verify", request).await.expect_success();
    let request = json!({
        "selectionToken": verification["selectionToken"], "id": Uuid::now_v7(), "name": "Petra Mobiles",
        "ownerName": "Lina Odeh", "defaultCurrency": "JOD", "deviceName": "Test phone",
    });
    client.with_token(
        client.post("/shops", request).await.expect_success()["token"]
            .as_str()
            .unwrap(),
    )
}

/// Returns the path of a new customer's attachment.
async fn create_attachment(merchant: &ApiClient) -> String {
    let (customer_id, attachment_id) = (Uuid::now_v7(), Uuid::now_v7());
    let attachment = json!({
        "id": attachment_id, "ownerType": "customer", "ownerId": customer_id, "fileName": "id.pdf",
        "contentType": "application/pdf", "byteCount": 1,
    });
    let mutations = [("customer.create", json!({ "id": customer_id, "name": "Sami" })), ("attachment.create", attachment)]
        .map(|(name, payload)| json!({ "id": Uuid::now_v7(), "timestamp": Utc::now(), "type": name, "payload": payload }));
    let device = merchant.post("/devices", json!({})).await.expect_success();
    merchant
        .post(
            "/sync",
            json!({ "deviceCode": device["deviceCode"], "mutations": mutations }),
        )
        .await
        .expect_success();
    format!("/attachments/{attachment_id}")
}

#[actix_web::test]
async fn sends_working_codes_to_address_and_to_sms_gateway() {
    let (database, mailpit) = tokio::join!(TestDatabase::create(), Mailpit::start());
    let server = start_server(&database, &mailpit, &[]).await;

    for (destination, language, recipient, text) in [
        (
            "owner@example.com",
            "en",
            "owner@example.com",
            "Your Wafi code is ",
        ),
        (
            PHONE,
            "ar",
            "962791234567@sms.example.com",
            "رمز دخولك إلى وافي ",
        ),
    ] {
        let (message, code) = request_code(&server.client, &mailpit, destination, language).await;

        assert_eq!(message["To"][0]["Address"], recipient);
        assert!(message["Text"].as_str().unwrap().starts_with(text));
        assert_eq!(
            open_shop(&server.client, destination, &code)
                .await
                .get("/sync")
                .await
                .status,
            200
        );
    }
}

#[actix_web::test]
async fn logs_refused_delivery_and_sign_in_without_personal_data() {
    let (database, mailpit) = tokio::join!(TestDatabase::create(), Mailpit::start());
    let server = start_server(&database, &mailpit, &[]).await;
    let (_, code) = request_code(&server.client, &mailpit, PHONE, "en").await;
    let merchant = open_shop(&server.client, PHONE, &code).await;

    let request = json!({ "destination": "refused@example.org", "language": "en" });
    server
        .client
        .post("/auth/code", request)
        .await
        .assert_error(502, "code_delivery_failed");

    let log = server.read_log();
    assert!(log.contains("SMTP server replied 550"), "{log}");
    for text in [
        "791234567",
        "refused@",
        "Petra",
        "Lina",
        merchant.token.as_ref().unwrap(),
    ] {
        assert!(!log.contains(text), "{text}");
    }
}

#[actix_web::test]
async fn keeps_ten_megabyte_attachment_in_s3_until_shop_is_deleted() {
    let (database, mailpit, garage) =
        tokio::join!(TestDatabase::create(), Mailpit::start(), Garage::start());
    let server = start_server(&database, &mailpit, &garage.list_server_variables()).await;
    let (_, code) = request_code(&server.client, &mailpit, PHONE, "en").await;
    let merchant = open_shop(&server.client, PHONE, &code).await;
    let path = create_attachment(&merchant).await;
    let mut bytes = b"%PDF-1.7".to_vec();
    bytes.resize(10 * 1024 * 1024, b'x');

    merchant.get(&path).await.assert_error(404, "not_found");
    merchant.put_bytes(&path, &bytes).await.expect_success();

    let response = merchant.get(&path).await;
    assert_eq!(response.headers["content-type"], "application/pdf");
    assert!(response.bytes == bytes);
    wait_until("the bucket has the file", async || {
        garage.count_objects().await == 1
    })
    .await;
    merchant.delete("/account").await.expect_success();
    wait_until("the bucket is empty", async || {
        garage.count_objects().await == 0
    })
    .await;
}

#[actix_web::test]
async fn reports_stopped_s3_server_and_keeps_syncing() {
    let (database, mailpit, mut garage) =
        tokio::join!(TestDatabase::create(), Mailpit::start(), Garage::start());
    let server = start_server(&database, &mailpit, &garage.list_server_variables()).await;
    let (_, code) = request_code(&server.client, &mailpit, PHONE, "en").await;
    let merchant = open_shop(&server.client, PHONE, &code).await;

    garage.process.kill().await.unwrap();

    let path = create_attachment(&merchant).await;
    merchant
        .put_bytes(&path, b"%PDF-1.7")
        .await
        .assert_error(502, "file_store_unavailable");
    assert_eq!(merchant.get("/sync").await.status, 200);
}

#[actix_web::test]
async fn continues_on_second_instance_after_first_shuts_down() {
    let (database, mailpit) = tokio::join!(TestDatabase::create(), Mailpit::start());
    let mut first_server = start_server(&database, &mailpit, &[]).await;
    let second_server = start_server(&database, &mailpit, &[]).await;
    let (_, code) = request_code(&first_server.client, &mailpit, PHONE, "en").await;

    let process_id = first_server.process.id().unwrap().to_string();
    Command::new("kill")
        .args(["-TERM", &process_id])
        .status()
        .await
        .unwrap();

    assert!(first_server.process.wait().await.unwrap().success());
    assert_eq!(
        open_shop(&second_server.client, PHONE, &code)
            .await
            .get("/sync")
            .await
            .status,
        200
    );
}
