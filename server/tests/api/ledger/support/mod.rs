//! A shop with a sale, and devices that push to and pull from it.

mod device;
mod mutation;
mod scenario;

use std::collections::BTreeSet;

use serde_json::{Value, json};

pub use device::TestDevice;
pub use mutation::{
    TestMutation, build_installments, create_entry, create_mutation, create_news, create_record,
    create_trust_receipt, target_record, void_record,
};
pub use scenario::Scenario;

use crate::harness::{TestApp, wait_until};

pub const TODAY: &str = "2026-03-15";
pub const MERCHANT_PHONE: &str = "+962790000001";
pub const CUSTOMER_PHONE: &str = "+962790000002";
pub const REP_PHONE: &str = "+962790000003";
pub const OTHER_PHONE: &str = "+962790000004";

/// A shop whose one customer owes 1,100 USD in ten installments of 110, the first on 15 April.
pub struct TestShop {
    pub app: TestApp,
    pub merchant: TestDevice,
    pub customer: TestMutation,
    pub sale: TestMutation,
}

impl TestShop {
    pub async fn open() -> Self {
        Self::open_in(TestApp::start().await).await
    }

    pub async fn open_in(app: TestApp) -> Self {
        let merchant = TestDevice::open_shop(&app, MERCHANT_PHONE).await;
        let customer = create_record(
            "customer.create",
            json!({ "name": "Sami Khatib", "phone": CUSTOMER_PHONE }),
        );
        let sale = merchant.build_sale(&customer);
        merchant.accept_all([&customer, &sale]).await;
        Self {
            app,
            merchant,
            customer,
            sale,
        }
    }

    pub async fn sign_in(&self, phone: &str) -> TestDevice {
        TestDevice::register(&self.app, self.app.sign_in(phone).await).await
    }

    /// Adds a representative, assigns the customer to them, and returns their device.
    pub async fn add_rep(&self, phone: &str) -> TestDevice {
        let rep = create_record(
            "representative.create",
            json!({ "name": "Omar Nasser", "phone": phone }),
        );
        self.merchant.accept(&rep).await;
        self.update_customer(json!({ "repId": rep.id() })).await;
        self.sign_in(phone).await
    }

    pub async fn update_customer(&self, fields: Value) {
        self.merchant
            .accept(&target_record("customer.update", &self.customer).with(fields))
            .await;
    }

    pub async fn revoke_device(&self, device: &TestDevice) {
        let session_id = self.find_session_id(device).await;
        self.merchant
            .user
            .delete(&format!("/sessions/{session_id}"))
            .await
            .expect_success();
    }

    pub async fn find_session_id(&self, device: &TestDevice) -> String {
        let sessions = self.merchant.user.get("/sessions").await.expect_success();
        let session = sessions
            .as_array()
            .unwrap()
            .iter()
            .find(|session| session["deviceCode"] == device.code);
        session.unwrap()["id"].as_str().unwrap().into()
    }

    /// A finished job's row is deleted.
    pub async fn wait_for_jobs(&self) {
        wait_until("no job remains", async || {
            let query = sqlx::query_scalar("SELECT NOT EXISTS (SELECT FROM apalis.jobs)");
            query.fetch_one(&self.app.state.pool).await.unwrap()
        })
        .await;
    }

    /// Records a payment on the sale and returns its mutation.
    pub async fn pay(&self, amount: &str) -> TestMutation {
        let receipt = self.merchant.build_receipt(&self.sale, amount);
        self.merchant.accept(&receipt).await;
        receipt
    }
}

/// The value at the JSON `pointer` of each item, `Null` where it is absent.
pub fn pluck(items: &[Value], pointer: &str) -> Value {
    items
        .iter()
        .map(|item| item.pointer(pointer).cloned().unwrap_or_default())
        .collect()
}

/// The types of a page's records, sorted and without repeats.
pub fn list_record_types(page: &Value) -> Vec<&str> {
    let records = page["records"].as_array().unwrap();
    BTreeSet::from_iter(
        records
            .iter()
            .map(|record| record["type"].as_str().unwrap()),
    )
    .into_iter()
    .collect()
}
