//! A shop with a record of every type, and a signed-in user of each role.

use serde_json::{Value, json};
use uuid::Uuid;

use super::{ApiClient, START_TIME, TestApp, TestUser};

pub const MERCHANT_PHONE: &str = "+962791000001";
pub const REP_PHONE: &str = "+962791000002";
pub const CUSTOMER_PHONE: &str = "+962791000003";
pub const PDF_BYTES: &[u8] = b"%PDF-1.7 signed receipt";

pub const REP_ID: Uuid = Uuid::from_u128(1);
pub const CUSTOMER_ID: Uuid = Uuid::from_u128(2);
/// Not assigned to the representative.
const OTHER_CUSTOMER_ID: Uuid = Uuid::from_u128(3);
const INVOICE_ID: Uuid = Uuid::from_u128(4);
const OTHER_INVOICE_ID: Uuid = Uuid::from_u128(5);
const DEBT_ID: Uuid = Uuid::from_u128(6);
const RECEIPT_ID: Uuid = Uuid::from_u128(7);
const VOID_RECEIPT_ID: Uuid = Uuid::from_u128(8);
const SUPPLIER_ID: Uuid = Uuid::from_u128(9);
const SHAREHOLDER_ID: Uuid = Uuid::from_u128(10);
const DELETED_CUSTOMER_ID: Uuid = Uuid::from_u128(11);
pub const RECEIPT_ATTACHMENT_ID: Uuid = Uuid::from_u128(12);
pub const ID_PHOTO_ATTACHMENT_ID: Uuid = Uuid::from_u128(13);

const DATE: &str = "2026-03-15";

pub struct SampleShop {
    pub merchant: TestUser,
    pub rep: TestUser,
    pub customer: TestUser,
}

impl SampleShop {
    /// No attachment is uploaded yet.
    pub async fn create(app: &TestApp) -> Self {
        let merchant = app.open_shop(MERCHANT_PHONE).await;
        let overpayment = build_receipt(
            Uuid::now_v7(),
            "A-0009",
            CUSTOMER_ID,
            INVOICE_ID,
            "900",
            "0",
        );
        let mutations = [list_people(), list_sales(), list_books(), vec![overpayment]].concat();
        let mut results = push_from_new_device(&merchant, &mutations).await;
        assert_eq!(results.pop().unwrap()["rejection"]["code"], "overpayment");
        assert!(
            results.iter().all(|result| result["status"] == "accepted"),
            "{results:?}"
        );
        hold_mutation(app, &merchant).await;
        Self {
            merchant,
            rep: app.sign_in(REP_PHONE).await,
            customer: app.sign_in(CUSTOMER_PHONE).await,
        }
    }

    pub async fn apply_mutation(&self, mutation_type: &str, payload: Value) {
        let results = push_from_new_device(&self.merchant, &[(mutation_type, payload)]).await;
        assert_eq!(results[0]["status"], "accepted", "{results:?}");
    }
}

type Mutation<'a> = (&'a str, Value);

async fn build_push_request(client: &ApiClient, mutations: &[Mutation<'_>]) -> Value {
    let device = client.post("/devices", json!({})).await.expect_success();
    let envelopes: Vec<Value> = mutations
        .iter()
        .map(|(name, payload)| json!({ "id": Uuid::now_v7(), "timestamp": START_TIME, "type": name, "payload": payload }))
        .collect();
    json!({ "deviceCode": device["deviceCode"], "mutations": envelopes })
}

async fn push_from_new_device(client: &ApiClient, mutations: &[Mutation<'_>]) -> Vec<Value> {
    let request = build_push_request(client, mutations).await;
    serde_json::from_value(client.post("/sync", request).await.expect_success()["results"].take())
        .unwrap()
}

async fn hold_mutation(app: &TestApp, merchant: &TestUser) {
    let lost_device = app.sign_in(MERCHANT_PHONE).await;
    let mutation = (
        "customer.create",
        json!({ "id": Uuid::now_v7(), "name": "Held Hani" }),
    );
    let request = build_push_request(&lost_device, &[mutation]).await;
    let newest_session = &merchant.get("/sessions").await.body[0];
    merchant
        .delete(&format!(
            "/sessions/{}",
            newest_session["id"].as_str().unwrap()
        ))
        .await
        .expect_success();
    lost_device
        .post("/sync/held", request)
        .await
        .expect_success();
}

fn list_people() -> Vec<Mutation<'static>> {
    let customer = json!({
        "id": CUSTOMER_ID, "name": "سامي خليل", "phone": CUSTOMER_PHONE, "repId": REP_ID,
        "notes": "Private note", "address": "Sweileh", "nationalId": "0098765432",
        "guarantorName": "=1+1", "guarantorPhone": "+962791000004",
    });
    vec![
        (
            "representative.create",
            json!({ "id": REP_ID, "name": "Rami Saleh", "phone": REP_PHONE }),
        ),
        ("customer.create", customer),
        (
            "customer.create",
            json!({ "id": OTHER_CUSTOMER_ID, "name": "Other Omar" }),
        ),
        (
            "customer.create",
            json!({ "id": DELETED_CUSTOMER_ID, "name": "Deleted Dana" }),
        ),
        ("customer.delete", json!({ "id": DELETED_CUSTOMER_ID })),
        (
            "party.create",
            json!({ "id": SUPPLIER_ID, "kind": "supplier", "name": "Zarqa Wholesale" }),
        ),
        (
            "party.create",
            json!({ "id": SHAREHOLDER_ID, "kind": "shareholder", "name": "Partner Pierre", "sharePercent": "20" }),
        ),
        (
            "contact_note.create",
            json!({ "id": Uuid::now_v7(), "customerId": CUSTOMER_ID, "text": "Will pay Sunday" }),
        ),
        (
            "news.create",
            json!({ "id": Uuid::now_v7(), "title": "Eid hours", "body": "Open late", "audience": "all", "customerIds": [] }),
        ),
        (
            "chat_message.create",
            json!({ "id": Uuid::now_v7(), "thread": "assistant", "role": "user", "text": "My question" }),
        ),
    ]
}

fn list_sales() -> Vec<Mutation<'static>> {
    let debt = json!({ "id": DEBT_ID, "customerId": CUSTOMER_ID, "currency": "JOD", "amount": "33.334", "date": DATE });
    vec![
        build_invoice(INVOICE_ID, "A-0001", CUSTOMER_ID),
        build_invoice(OTHER_INVOICE_ID, "A-0002", OTHER_CUSTOMER_ID),
        build_receipt(RECEIPT_ID, "A-0001", CUSTOMER_ID, INVOICE_ID, "150", "290"),
        build_receipt(
            VOID_RECEIPT_ID,
            "A-0002",
            CUSTOMER_ID,
            INVOICE_ID,
            "100",
            "190",
        ),
        (
            "receipt.void",
            json!({ "id": VOID_RECEIPT_ID, "reason": "Typed twice" }),
        ),
        build_receipt(
            Uuid::now_v7(),
            "A-0003",
            OTHER_CUSTOMER_ID,
            OTHER_INVOICE_ID,
            "440",
            "0",
        ),
        (
            "clearance.create",
            json!({ "id": Uuid::now_v7(), "invoiceId": OTHER_INVOICE_ID, "date": DATE }),
        ),
        ("debt.create", debt),
        build_attachment(RECEIPT_ATTACHMENT_ID, "receipt", RECEIPT_ID),
        build_attachment(ID_PHOTO_ATTACHMENT_ID, "customer", CUSTOMER_ID),
    ]
}

fn list_books() -> Vec<Mutation<'static>> {
    let entries = [
        ("capital_deposit", "5000", None, None),
        ("capital_withdrawal", "300", None, None),
        ("shareholder_contribution", "1000", Some(SHAREHOLDER_ID), None),
        ("shareholder_withdrawal", "50.5", Some(SHAREHOLDER_ID), None),
        ("supplier_purchase", "700", Some(SUPPLIER_ID), None),
        ("handover", "20", None, Some(REP_ID)),
    ]
    .map(|(kind, amount, party_id, rep_id)| {
        json!({
            "id": Uuid::now_v7(), "kind": kind, "currency": "USD", "amount": amount, "method": "cash",
            "date": DATE, "isOpeningBalance": false, "partyId": party_id, "repId": rep_id,
        })
    });
    let trust_receipt = json!({
        "id": Uuid::now_v7(), "number": "A-0001", "depositor": "Depositor Dima", "purpose": "Safekeeping",
        "currency": "JOD", "amount": "75", "method": "cash", "date": DATE, "isOpeningBalance": false,
    });
    vec![
        ("ledger_entry.create", json!({ "entries": entries })),
        ("trust_receipt.create", trust_receipt),
    ]
}

fn build_invoice(id: Uuid, number: &str, customer_id: Uuid) -> Mutation<'static> {
    let installments = ["2026-02-14", "2026-03-14", "2026-04-14", "2026-05-14"]
        .map(|date| json!({ "amount": "110", "dueDate": date }));
    let invoice = json!({
        "id": id, "number": number, "customerId": customer_id, "item": "Refrigerator", "currency": "USD",
        "price": "400", "downPayment": "0", "downPaymentMethod": "cash", "interestPercent": "10",
        "totalAmount": "440", "saleDate": "2026-01-14", "installments": installments,
        "isExistingContract": false, "cost": "312.75",
    });
    ("invoice.create", invoice)
}

fn build_receipt(
    id: Uuid,
    number: &str,
    customer_id: Uuid,
    invoice_id: Uuid,
    amount: &str,
    balance: &str,
) -> Mutation<'static> {
    let payment = json!({ "targetType": "invoice", "targetId": invoice_id, "amount": amount, "balanceAfter": balance, "scheduleVersion": 0 });
    let receipt = json!({
        "id": id, "number": number, "customerId": customer_id, "kind": "payment", "currency": "USD",
        "method": "cash", "date": DATE, "payments": [payment],
    });
    ("receipt.create", receipt)
}

fn build_attachment(id: Uuid, owner_type: &str, owner_id: Uuid) -> Mutation<'static> {
    let attachment = json!({
        "id": id, "ownerType": owner_type, "ownerId": owner_id, "fileName": "../scan.png",
        "contentType": "image/png", "byteCount": 1,
    });
    ("attachment.create", attachment)
}
