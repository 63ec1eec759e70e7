use std::sync::Arc;
use std::time::Duration;

use serde_json::{Value, json};
use wafi_server::services::ChatCompletionsAnswerer;
use wiremock::matchers::{bearer_token, method, path};
use wiremock::{Mock, MockServer, ResponseTemplate};

use crate::harness::TestApp;

const PHONE: &str = "+962791234567";
const LONG_TIMEOUT: Duration = Duration::from_secs(60);

pub fn build_chat_request(question: &str) -> Value {
    let period =
        json!({ "sales": "1300", "collections": "110", "expenses": "0", "netProfit": "-20.5" });
    let currency = json!({
        "currency": "USD", "capital": "5000", "investedAmount": "890", "remainingCapital": "4110",
        "owedToShop": "990", "owedToSuppliers": "0", "dueToday": "0", "collectedToday": "110",
        "thisMonth": period, "lastMonth": period, "thisYear": period,
        "aging": { "days1To30": "0", "days31To60": "0", "days61To90": "0", "daysOver90": "0" },
        "forecast": ["110"], "activeInvoiceCount": 1, "overdueInvoiceCount": 0, "salesWithoutCostCount": 0,
    });
    json!({
        "question": question,
        "history": [],
        "summary": { "today": "2026-03-15", "customerCount": 1, "currencies": [currency] },
        "language": "en",
    })
}

fn build_completion(content: Value) -> ResponseTemplate {
    ResponseTemplate::new(200)
        .set_body_json(json!({ "choices": [{ "message": { "content": content } }] }))
}

async fn start_with_endpoint(timeout: Duration) -> (TestApp, MockServer) {
    let endpoint = MockServer::start().await;
    let url = endpoint.uri().parse().unwrap();
    let answerer =
        ChatCompletionsAnswerer::new(&url, "test-model".into(), Some("key".into()), timeout)
            .unwrap();
    let app =
        TestApp::start_with(|_, services| services.ai_answerer = Some(Arc::new(answerer))).await;
    (app, endpoint)
}

async fn set_response(endpoint: &MockServer, response: ResponseTemplate) {
    endpoint.reset().await;
    Mock::given(method("POST"))
        .and(path("/v1/chat/completions"))
        .and(bearer_token("key"))
        .respond_with(response)
        .mount(endpoint)
        .await;
}

#[actix_web::test]
async fn sends_figures_and_turns_without_phones_and_returns_answer() {
    let (app, endpoint) = start_with_endpoint(LONG_TIMEOUT).await;
    set_response(
        &endpoint,
        build_completion(json!(" You are owed 990 USD.\n")),
    )
    .await;
    let mut request = build_chat_request("Does ٠٧٩١٢٣٤٥٦٧ owe 150.500 since 2026-01-31?");
    request["history"] = json!([
        { "role": "user", "text": "Call +962 79 123 4567" },
        { "role": "ai", "text": "I cannot call 0791234567" },
    ]);

    let response = app
        .open_shop(PHONE)
        .await
        .post("/chat/assistant", request)
        .await;

    assert_eq!(response.body, json!({ "answer": "You are owed 990 USD." }));
    let sent_body: Value = endpoint.received_requests().await.unwrap()[0]
        .body_json()
        .unwrap();
    let messages = sent_body["messages"].as_array().unwrap();
    assert_eq!(sent_body["model"], "test-model");
    let system_text = messages[0]["content"].as_str().unwrap();
    assert!(
        system_text.contains(r#""owedToShop":"990""#) && system_text.contains("More > Printer")
    );
    assert_eq!(
        messages[1..],
        [
            json!({ "role": "user", "content": "Call [phone]" }),
            json!({ "role": "assistant", "content": "I cannot call [phone]" }),
            json!({ "role": "user", "content": "Does [phone] owe 150.500 since 2026-01-31?" }),
        ]
    );
}

#[actix_web::test]
async fn reports_empty_and_error_replies_as_unavailable() {
    let (app, endpoint) = start_with_endpoint(LONG_TIMEOUT).await;
    let merchant = app.open_shop(PHONE).await;

    for reply in [
        build_completion(json!(" ")),
        build_completion(Value::Null),
        ResponseTemplate::new(200).set_body_string("<html>"),
        ResponseTemplate::new(401).set_body_json(json!({ "error": { "code": 401 } })),
        ResponseTemplate::new(500),
    ] {
        set_response(&endpoint, reply).await;
        let response = merchant
            .post("/chat/accountant", build_chat_request("Profit?"))
            .await;
        response.assert_error(502, "chat_unavailable");
    }
}

#[actix_web::test]
async fn reports_slow_reply_as_unavailable() {
    let (app, endpoint) = start_with_endpoint(Duration::from_millis(100)).await;
    set_response(
        &endpoint,
        build_completion(json!("Late")).set_delay(LONG_TIMEOUT),
    )
    .await;

    let response = app
        .open_shop(PHONE)
        .await
        .post("/chat/accountant", build_chat_request("Profit?"))
        .await;

    response.assert_error(502, "chat_unavailable");
}

#[actix_web::test]
async fn reports_missing_endpoint() {
    let app = TestApp::start_with(|_, services| services.ai_answerer = None).await;

    let response = app
        .open_shop(PHONE)
        .await
        .post("/chat/assistant", build_chat_request("Hello"))
        .await;

    response.assert_error(501, "chat_not_configured");
}

#[actix_web::test]
async fn limits_questions_per_shop() {
    let app = TestApp::start_with(|settings, _| settings.rate_limits.questions_per_shop = 1).await;
    let merchant = app.open_shop(PHONE).await;
    merchant
        .post("/chat/assistant", build_chat_request("First"))
        .await
        .expect_success();

    merchant
        .post("/chat/accountant", build_chat_request("Second"))
        .await
        .assert_error(429, "rate_limited");
}

#[actix_web::test]
async fn rejects_history_above_twenty_turns() {
    let app = TestApp::start().await;
    let mut request = build_chat_request("Hello");
    request["history"] = json!(vec![json!({ "role": "user", "text": "Hello" }); 21]);

    let response = app
        .open_shop(PHONE)
        .await
        .post("/chat/assistant", request)
        .await;

    response.assert_error(400, "invalid_request");
}
