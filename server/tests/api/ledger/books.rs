use serde_json::json;

use super::support::*;

/// A supplier and a purchase of 1,000 USD from them.
async fn add_purchase(shop: &TestShop) -> (TestMutation, TestMutation) {
    let supplier = create_record(
        "party.create",
        json!({ "kind": "supplier", "name": "Petra Trading" }),
    );
    let purchase = create_entry(
        "supplier_purchase",
        "1000",
        json!({ "partyId": supplier.id() }),
    );
    shop.merchant.accept_all([&supplier, &purchase]).await;
    (supplier, purchase)
}

fn build_cost_update(shop: &TestShop, purchase: &TestMutation, cost: &str) -> TestMutation {
    target_record("invoice.update", &shop.sale)
        .with(json!({ "cost": cost, "purchaseId": purchase.id() }))
}

#[actix_web::test]
async fn limits_cost_to_the_untaken_part_of_a_purchase() {
    let shop = TestShop::open().await;
    let (_, purchase) = add_purchase(&shop).await;
    shop.merchant
        .accept_all(&["900", "700"].map(|cost| build_cost_update(&shop, &purchase, cost)))
        .await;
    let sale = shop
        .merchant
        .build_sale(&shop.customer)
        .with(json!({ "cost": "301", "purchaseId": purchase.id() }));

    assert_eq!(
        shop.merchant.reject(&sale, "cost_exceeds_purchase").await["amount"],
        "300"
    );
}

#[actix_web::test]
async fn drops_purchase_when_a_cost_is_typed() {
    let shop = TestShop::open().await;
    let (_, purchase) = add_purchase(&shop).await;
    let typed_cost = target_record("invoice.update", &shop.sale).with(json!({ "cost": "1050" }));

    shop.merchant
        .accept_all([&build_cost_update(&shop, &purchase, "900"), &typed_cost])
        .await;

    let invoice = shop.merchant.get("invoice", &shop.sale).await;
    assert_eq!(
        (&invoice["cost"], invoice.get("purchaseId")),
        (&json!("1050"), None)
    );
}

#[actix_web::test]
async fn keeps_purchase_and_supplier_that_are_in_use() {
    let shop = TestShop::open().await;
    let (supplier, purchase) = add_purchase(&shop).await;
    shop.merchant
        .accept(&build_cost_update(&shop, &purchase, "900"))
        .await;

    let results = shop
        .merchant
        .push([
            &void_record("ledger_entry.void", &purchase),
            &target_record("party.delete", &supplier),
        ])
        .await;

    assert_eq!(results, ["record_in_use"; 2]);
}

#[actix_web::test]
async fn rejects_entry_whose_references_do_not_fit_its_kind() {
    let shop = TestShop::open().await;
    let (supplier, _) = add_purchase(&shop).await;
    let entries = [
        create_entry("supplier_payment", "5", json!({})),
        create_entry("expense", "5", json!({ "partyId": supplier.id() })),
        create_entry(
            "shareholder_contribution",
            "5",
            json!({ "partyId": supplier.id() }),
        ),
        create_entry("handover", "5", json!({})),
    ];

    assert_eq!(shop.merchant.push(&entries).await, ["invalid_payload"; 4]);
}

#[actix_web::test]
async fn rejects_entries_of_one_mutation_together() {
    let shop = TestShop::open().await;
    let entries = ["5", "0"]
        .map(|amount| create_entry("expense", amount, json!({})).get("entries")[0].clone());

    shop.merchant
        .reject(
            &create_mutation("ledger_entry.create", json!({ "entries": entries })),
            "invalid_amount",
        )
        .await;

    assert!(shop.merchant.list("ledger_entry").await.is_empty());
}

#[actix_web::test]
async fn limits_shares_to_100_percent() {
    let shop = TestShop::open().await;
    let [first, excessive, second] = ["60", "40.0001", "40"].map(|share| {
        create_record(
            "party.create",
            json!({ "kind": "shareholder", "name": "Amal", "sharePercent": share }),
        )
    });
    let raise = target_record("party.update", &first).with(json!({ "sharePercent": "61" }));

    let results = shop
        .merchant
        .push([&first, &excessive, &second, &raise])
        .await;

    assert_eq!(
        results,
        [
            "accepted",
            "shares_exceed_total",
            "accepted",
            "shares_exceed_total"
        ]
    );
}

#[actix_web::test]
async fn returns_trust_receipt_once() {
    let shop = TestShop::open().await;
    let receipt = create_trust_receipt("A-0001");
    let returned = json!({ "date": TODAY, "method": "transfer" });
    let return_request = target_record("trust_receipt.return", &receipt).with(returned.clone());

    let results = shop
        .merchant
        .push([&receipt, &return_request, &return_request.to_retry()])
        .await;

    assert_eq!(results, ["accepted", "accepted", "already_returned"]);
    assert_eq!(
        shop.merchant.get("trust_receipt", &receipt).await["returned"],
        returned
    );
}

#[actix_web::test]
async fn voids_debt_only_without_payments() {
    let shop = TestShop::open().await;
    let debt = shop
        .customer
        .build_debt()
        .with(json!({ "customerId": null, "partyName": "Abu Ali" }));
    let receipt = shop.merchant.build_receipt(&debt, "20");
    shop.merchant.accept_all([&debt, &receipt]).await;

    shop.merchant
        .reject(&void_record("debt.void", &debt), "record_in_use")
        .await;
    shop.merchant
        .accept_all([
            &void_record("receipt.void", &receipt),
            &void_record("debt.void", &debt),
        ])
        .await;

    shop.merchant
        .reject(&shop.merchant.build_receipt(&debt, "20"), "record_voided")
        .await;
}

#[actix_web::test]
async fn rejects_settings_outside_their_ranges() {
    let shop = TestShop::open().await;
    let updates = [
        json!({ "timeZone": "Mars/Olympus" }),
        json!({ "reminderDays": 31 }),
        json!({ "invoiceLimitUsd": "1.001" }),
    ];

    let results = shop
        .merchant
        .push(&updates.map(|fields| create_mutation("shop.update", fields)))
        .await;

    assert_eq!(
        results,
        ["invalid_payload", "invalid_payload", "invalid_amount"]
    );
}

#[actix_web::test]
async fn clears_one_chat_thread() {
    let shop = TestShop::open().await;
    let messages = ["assistant", "accountant"].map(|thread| {
        create_record(
            "chat_message.create",
            json!({ "thread": thread, "role": "user", "text": "Hello" }),
        )
    });
    shop.merchant.accept_all(&messages).await;

    shop.merchant
        .accept(&create_mutation(
            "chat_thread.clear",
            json!({ "thread": "assistant" }),
        ))
        .await;

    assert_eq!(
        pluck(&shop.merchant.list("chat_message").await, "/thread"),
        json!(["accountant"])
    );
}
