//! A signed-in account with a device code.

use std::cell::Cell;
use std::sync::Arc;

use reqwest::Method;
use serde_json::{Value, json};
use wafi_server::services::Clock;

use super::{TODAY, TestMutation, build_installments, create_record};
use crate::harness::{ApiResponse, TestApp, TestClock, TestUser, send_request};

pub struct TestDevice {
    pub user: TestUser,
    pub code: String,
    clock: Arc<TestClock>,
    number_count: Cell<u32>,
}

impl TestDevice {
    pub async fn open_shop(app: &TestApp, phone: &str) -> Self {
        Self::register(app, app.open_shop(phone).await).await
    }

    pub async fn register(app: &TestApp, user: TestUser) -> Self {
        let registration = user.post("/devices", json!({})).await.expect_success();
        let code = registration["deviceCode"].as_str().unwrap().into();
        Self {
            user,
            code,
            clock: app.clock.clone(),
            number_count: Cell::new(0),
        }
    }

    pub async fn register_push_token(&self, token: &str, language: &str) {
        let body = json!({ "token": token, "platform": "android", "language": language });
        send_request(
            self.user
                .build_request(Method::PUT, "/push-token")
                .json(&body),
        )
        .await
        .expect_success();
    }

    pub async fn post_mutations<'a>(
        &self,
        path: &str,
        mutations: impl IntoIterator<Item = &'a TestMutation>,
    ) -> ApiResponse {
        let envelopes: Vec<&Value> = mutations.into_iter().map(|mutation| &mutation.0).collect();
        self.user
            .post(
                path,
                json!({ "deviceCode": self.code, "mutations": envelopes }),
            )
            .await
    }

    /// Returns each result's rejection code, or its status when it is not `rejected`.
    pub async fn push<'a>(
        &self,
        mutations: impl IntoIterator<Item = &'a TestMutation>,
    ) -> Vec<String> {
        let response = self
            .post_mutations("/sync", mutations)
            .await
            .expect_success();
        let summarize = |result: &Value| {
            let summary = if result["status"] == "rejected" {
                &result["rejection"]["code"]
            } else {
                &result["status"]
            };
            summary.as_str().unwrap().to_owned()
        };
        response["results"]
            .as_array()
            .unwrap()
            .iter()
            .map(summarize)
            .collect()
    }

    pub async fn send(&self, mutation: &TestMutation) -> Value {
        self.post_mutations("/sync", [mutation])
            .await
            .expect_success()["results"][0]
            .take()
    }

    pub async fn accept(&self, mutation: &TestMutation) {
        let result = self.send(mutation).await;
        assert_eq!(
            result["status"], "accepted",
            "{}: {result}",
            mutation.0["type"]
        );
    }

    pub async fn accept_all<'a>(&self, mutations: impl IntoIterator<Item = &'a TestMutation>) {
        let results = self.push(mutations).await;
        assert!(
            results.iter().all(|result| result == "accepted"),
            "{results:?}"
        );
    }

    /// Asserts the code and returns the rejection.
    pub async fn reject(&self, mutation: &TestMutation, code: &str) -> Value {
        let mut result = self.send(mutation).await;
        assert_eq!(
            (&result["status"], &result["rejection"]["code"]),
            (&json!("rejected"), &json!(code)),
            "{result}"
        );
        result["rejection"].take()
    }

    /// The first page, which holds the whole scope of a test shop.
    pub async fn pull(&self) -> Value {
        self.user.get("/sync").await.expect_success()
    }

    pub async fn pull_after(&self, page: &Value) -> Value {
        self.user
            .get(&format!("/sync?since={}", page["cursor"].as_str().unwrap()))
            .await
            .expect_success()
    }

    /// The records of one type, in the order of their ids.
    pub async fn list(&self, record_type: &str) -> Vec<Value> {
        let page = self.pull().await;
        let records = page["records"]
            .as_array()
            .unwrap()
            .iter()
            .filter(|record| record["type"] == record_type);
        let mut records: Vec<Value> = records.map(|record| record["data"].clone()).collect();
        records.sort_by_key(|record| record["id"].to_string());
        records
    }

    pub async fn get(&self, record_type: &str, creation: &TestMutation) -> Value {
        let records = self.list(record_type).await;
        records
            .into_iter()
            .find(|record| record["id"] == *creation.id())
            .expect("the record must be in scope")
    }

    pub fn take_number(&self) -> String {
        self.number_count.update(|count| count + 1);
        format!("{}-{:04}", self.code, self.number_count.get())
    }

    /// 1,200 USD with 200 down, at 10% over ten months.
    pub fn build_sale(&self, customer: &TestMutation) -> TestMutation {
        let fields = json!({
            "number": self.take_number(), "customerId": customer.id(), "item": "Refrigerator", "currency": "USD",
            "price": "1200", "downPayment": "200", "downPaymentMethod": "cash",
            "downPaymentReceiptNumber": self.take_number(), "interestPercent": "10", "totalAmount": "1100",
            "saleDate": TODAY, "installments": build_installments(&["110"; 10], "2026-04-15"),
            "isExistingContract": false,
        });
        create_record("invoice.create", fields)
    }

    /// A cash payment on the invoice or debt that `target` made.
    pub fn build_receipt(&self, target: &TestMutation, amount: &str) -> TestMutation {
        let target_type = target.0["type"]
            .as_str()
            .unwrap()
            .trim_end_matches(".create");
        let line = json!({
            "targetType": target_type, "targetId": target.id(), "amount": amount, "balanceAfter": "0",
            "scheduleVersion": 0,
        });
        let fields = json!({
            "number": self.take_number(), "customerId": target.get("customerId"), "kind": "payment",
            "currency": target.get("currency"), "method": "cash", "date": self.clock.now().date_naive(),
            "payments": [line],
        });
        create_record("receipt.create", fields)
    }
}
