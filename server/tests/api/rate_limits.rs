use chrono::TimeDelta;
use reqwest::Method;
use serde_json::json;

use crate::harness::{ApiResponse, TestApp, send_request};

async fn request_code(app: &TestApp, destination: &str, forwarded_for: &str) -> ApiResponse {
    let request = app
        .anonymous()
        .build_request(Method::POST, "/auth/code")
        .header("X-Forwarded-For", forwarded_for)
        .json(&json!({ "destination": destination, "language": "en" }));
    send_request(request).await
}

/// Returns the status of a request with each header, under a limit of one code per address.
async fn list_statuses(trusted_proxies: &[&str], headers: &[&str]) -> Vec<u16> {
    let app = TestApp::start_with(|settings, _| {
        settings.rate_limits.codes_per_address = 1;
        settings.trusted_proxies = trusted_proxies
            .iter()
            .map(|address| address.parse().unwrap())
            .collect();
    })
    .await;
    let mut statuses = Vec::new();
    for header in headers {
        statuses.push(request_code(&app, "+962791234567", header).await.status);
    }
    statuses
}

#[actix_web::test]
async fn limits_codes_per_destination_for_an_hour() {
    let app =
        TestApp::start_with(|settings, _| settings.rate_limits.codes_per_destination = 1).await;
    app.request_code("+962791234567").await;

    let response = request_code(&app, "+962791234567", "").await;
    response.assert_error(429, "rate_limited");
    assert_eq!(response.headers["retry-after"], "3600");
    assert_eq!(request_code(&app, "+962790000001", "").await.status, 200);

    app.clock.advance(TimeDelta::hours(1));
    assert_eq!(request_code(&app, "+962791234567", "").await.status, 200);
}

#[actix_web::test]
async fn limits_verifications_per_address() {
    let app =
        TestApp::start_with(|settings, _| settings.rate_limits.verifications_per_address = 1).await;
    app.submit_code("+962790000001", "000000").await;

    app.submit_code("+962790000002", "000000")
        .await
        .assert_error(429, "rate_limited");
}

#[actix_web::test]
async fn ignores_forwarded_address_from_untrusted_peer() {
    assert_eq!(
        list_statuses(&[], &["192.0.2.1", "192.0.2.2"]).await,
        [200, 429]
    );
}

#[actix_web::test]
async fn counts_address_that_trusted_proxy_appended() {
    let headers = ["192.0.2.1", "192.0.2.2", "192.0.2.3, 192.0.2.1"];

    assert_eq!(
        list_statuses(&["127.0.0.1"], &headers).await,
        [200, 200, 429]
    );
}

#[actix_web::test]
async fn counts_ipv6_prefix_as_one_address() {
    let headers = ["2001:db8:0:1::1", "2001:db8:0:1::2", "2001:db8:0:2::1"];

    assert_eq!(
        list_statuses(&["127.0.0.1"], &headers).await,
        [200, 429, 200]
    );
}
