//! The vectors that the app's tests also use.

use rust_decimal::Decimal;
use serde_json::{Value, json};
use wafi_protocol::records::Installment;
use wafi_server::ledger::invoices::rules::allocate_payments;

use super::support::*;

fn parse_vectors(json: &str) -> Vec<Value> {
    serde_json::from_str(json).unwrap()
}

fn parse_decimal(value: &Value) -> Decimal {
    value.as_str().unwrap().parse().unwrap()
}

fn build_vector_sale(shop: &TestShop, vector: &Value) -> TestMutation {
    let (terms, expected) = (&vector["terms"], &vector["expected"]);
    let rows = expected["amounts"]
        .as_array()
        .unwrap()
        .iter()
        .zip(expected["dueDates"].as_array().unwrap());
    let installments: Vec<Value> = rows
        .map(|(amount, date)| json!({ "amount": amount, "dueDate": date }))
        .collect();
    shop.merchant.build_sale(&shop.customer).with(json!({
        "currency": terms["currency"], "price": terms["price"], "downPayment": terms["downPayment"],
        "interestPercent": terms["interestPercent"], "totalAmount": expected["totalAmount"],
        "saleDate": "2020-01-01", "installments": installments,
    }))
}

#[actix_web::test]
async fn accepts_every_valid_schedule() {
    let shop = TestShop::open().await;
    let mut vectors = parse_vectors(include_str!("../../../../fixtures/vectors/schedules.json"));
    vectors.retain(|vector| !vector["expected"].is_null());
    assert!(vectors.len() > 10);

    let sales: Vec<TestMutation> = vectors
        .iter()
        .map(|vector| build_vector_sale(&shop, vector))
        .collect();

    shop.merchant.accept_all(&sales).await;
}

#[actix_web::test]
async fn rejects_total_that_is_rounded_half_to_even() {
    let shop = TestShop::open().await;
    let terms =
        json!({ "currency": "USD", "price": "10.10", "downPayment": "0", "interestPercent": "5" });
    let expected =
        json!({ "totalAmount": "10.60", "amounts": ["10.60"], "dueDates": ["2027-02-10"] });

    let sale = build_vector_sale(&shop, &json!({ "terms": terms, "expected": expected }));

    assert_eq!(
        shop.merchant.reject(&sale, "invalid_schedule").await["field"],
        "totalAmount"
    );
}

#[actix_web::test]
async fn rejects_terms_outside_their_ranges() {
    let shop = TestShop::open().await;
    let cases = [
        json!({ "price": "0" }),
        json!({ "downPayment": "1200" }),
        json!({ "interestPercent": "100.01" }),
    ];

    let sales = cases.map(|fields| shop.merchant.build_sale(&shop.customer).with(fields));

    assert_eq!(
        shop.merchant.push(&sales).await,
        ["invalid_amount", "invalid_amount", "invalid_payload"]
    );
}

#[test]
fn allocates_payments_oldest_first() {
    for vector in parse_vectors(include_str!(
        "../../../../fixtures/vectors/allocations.json"
    )) {
        let installments: Vec<Installment> =
            serde_json::from_value(vector["installments"].clone()).unwrap();
        let expected: Vec<Decimal> = vector["expected"]
            .as_array()
            .unwrap()
            .iter()
            .map(|row| parse_decimal(&row["paidAmount"]))
            .collect();

        assert_eq!(
            allocate_payments(&installments, parse_decimal(&vector["paidTotal"])),
            expected,
            "{}",
            vector["name"]
        );
    }
}
