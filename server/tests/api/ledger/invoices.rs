use serde_json::json;
use uuid::Uuid;

use super::support::*;

fn build_existing_contract(shop: &TestShop, paid_amount: &str) -> TestMutation {
    let opening_balance = json!({ "receiptId": Uuid::now_v7(), "number": shop.merchant.take_number(), "amount": paid_amount });
    shop.merchant.build_sale(&shop.customer).with(json!({
        "isExistingContract": true, "downPaymentReceiptNumber": null, "openingBalance": opening_balance,
    }))
}

#[actix_web::test]
async fn rejects_schedule_that_breaks_the_terms() {
    let shop = TestShop::open().await;
    let same_day = json!({ "amount": "550", "dueDate": "2026-04-15" });
    let cases = [
        json!({ "totalAmount": "1000", "installments": build_installments(&["100"; 10], "2026-04-15") }),
        json!({ "installments": build_installments(&["110"; 9], "2026-04-15") }),
        json!({ "installments": build_installments(&["1100", "0"], "2026-04-15") }),
        json!({ "installments": build_installments(&["549.995", "550.005"], "2026-04-15") }),
        json!({ "installments": build_installments(&["1100"], "2026-03-14") }),
        json!({ "installments": build_installments(&["8.8"; 125], "2026-04-15") }),
        json!({ "installments": [same_day, same_day] }),
        json!({ "installments": [] }),
    ];

    let sales = cases.map(|fields| shop.merchant.build_sale(&shop.customer).with(fields));

    assert_eq!(shop.merchant.push(&sales).await, ["invalid_schedule"; 8]);
    assert!(shop.merchant.list("rejected_payment").await.is_empty());
}

#[actix_web::test]
async fn rejects_used_invoice_and_down_payment_numbers() {
    let shop = TestShop::open().await;

    for field in ["number", "downPaymentReceiptNumber"] {
        let sale = shop
            .merchant
            .build_sale(&shop.customer)
            .with(json!({ field: shop.sale.get(field) }));
        assert_eq!(
            shop.merchant.reject(&sale, "duplicate_number").await["field"],
            field
        );
    }
}

#[actix_web::test]
async fn counts_opening_balance_of_an_existing_contract() {
    let shop = TestShop::open().await;
    shop.update_customer(json!({ "isBlocked": true })).await;
    let contract = build_existing_contract(&shop, "330");
    shop.merchant.accept(&contract).await;

    let rejection = shop
        .merchant
        .reject(
            &shop.merchant.build_receipt(&contract, "771"),
            "overpayment",
        )
        .await;

    assert_eq!(rejection["amount"], "770");
    assert_eq!(
        pluck(&shop.merchant.list("receipt").await, "/kind"),
        json!(["opening_balance"])
    );
}

#[actix_web::test]
async fn imports_each_contract_once() {
    let shop = TestShop::open().await;
    let import_key = json!({ "importKey": Uuid::now_v7() });
    let contracts =
        [(); 3].map(|()| build_existing_contract(&shop, "110").with(import_key.clone()));

    assert_eq!(
        shop.merchant.push(&contracts[..2]).await,
        ["accepted", "duplicate_import"]
    );
    assert_eq!(
        shop.merchant.push(&contracts[2..]).await,
        ["duplicate_import"]
    );
}

#[actix_web::test]
async fn deletes_contract_with_its_opening_balance() {
    let shop = TestShop::open().await;
    let contract = build_existing_contract(&shop, "1100");

    shop.merchant
        .accept_all([
            &contract,
            &contract.build_clearance(),
            &target_record("invoice.delete", &contract),
        ])
        .await;

    assert_eq!(
        list_record_types(&shop.merchant.pull().await),
        ["customer", "deletion", "invoice", "shop"]
    );
}

#[actix_web::test]
async fn refuses_to_delete_invoice_that_ever_had_a_payment() {
    let shop = TestShop::open().await;
    shop.merchant
        .accept(&void_record("receipt.void", &shop.pay("110").await))
        .await;

    shop.merchant
        .reject(
            &target_record("invoice.delete", &shop.sale),
            "record_in_use",
        )
        .await;
}

#[actix_web::test]
async fn limits_refund_to_the_money_paid() {
    let shop = TestShop::open().await;
    shop.pay("110").await;
    shop.merchant
        .accept(
            &shop
                .merchant
                .build_receipt(&shop.sale, "40")
                .with(json!({ "kind": "discount" })),
        )
        .await;

    let rejection = shop
        .merchant
        .reject(
            &shop.sale.build_cancellation("150", "310.01"),
            "refund_too_large",
        )
        .await;
    shop.merchant
        .accept(&shop.sale.build_cancellation("150", "310"))
        .await;

    assert_eq!(rejection["amount"], "310");
    assert_eq!(
        shop.merchant.get("invoice", &shop.sale).await["cancellation"]["refund"],
        "310"
    );
}

#[actix_web::test]
async fn rejects_cancellation_that_missed_a_payment_or_reschedule() {
    let shop = TestShop::open().await;
    shop.merchant
        .accept(
            &shop
                .sale
                .build_reschedule("0", &build_installments(&["1100"], "2026-09-01")),
        )
        .await;
    shop.pay("110").await;

    let missed_payment = shop
        .sale
        .build_cancellation("0", "0")
        .with(json!({ "scheduleVersion": 1 }));
    let missed_reschedule = shop.sale.build_cancellation("110", "0");

    assert_eq!(
        shop.merchant
            .push([&missed_payment, &missed_reschedule])
            .await,
        ["invoice_changed"; 2]
    );
}

#[actix_web::test]
async fn reschedules_only_the_unpaid_part() {
    let shop = TestShop::open().await;
    shop.pay("150").await;
    let unpaid_part = build_installments(&["475"; 2], "2026-08-01");
    let moved_paid_part = [
        build_installments(&["150"], "2026-04-15"),
        unpaid_part.clone(),
    ]
    .concat();
    let schedule = [
        build_installments(&["110", "40"], "2026-04-15"),
        unpaid_part,
    ]
    .concat();

    shop.merchant
        .reject(
            &shop.sale.build_reschedule("150", &moved_paid_part),
            "invalid_schedule",
        )
        .await;
    shop.merchant
        .accept(&shop.sale.build_reschedule("150", &schedule))
        .await;

    let invoice = shop.merchant.get("invoice", &shop.sale).await;
    assert_eq!(invoice["installments"], json!(schedule));
    assert_eq!(
        invoice["scheduleHistory"][0]["installments"],
        *shop.sale.get("installments")
    );
}

#[actix_web::test]
async fn issues_clearance_only_for_a_settled_invoice() {
    let shop = TestShop::open().await;
    shop.pay("990").await;
    shop.merchant
        .reject(&shop.sale.build_clearance(), "invoice_not_settled")
        .await;
    shop.pay("110").await;

    shop.merchant
        .accept_all([&shop.sale.build_clearance(), &shop.sale.build_clearance()])
        .await;

    assert_eq!(
        pluck(&shop.merchant.list("clearance").await, "/number"),
        json!([1])
    );
}

#[actix_web::test]
async fn issues_no_clearance_for_a_written_off_invoice() {
    let shop = TestShop::open().await;
    shop.merchant
        .accept(
            &shop
                .merchant
                .build_receipt(&shop.sale, "1100")
                .with(json!({ "kind": "write_off" })),
        )
        .await;

    shop.merchant
        .reject(&shop.sale.build_clearance(), "invoice_written_off")
        .await;
}

#[actix_web::test]
async fn revokes_clearance_on_void_and_never_reuses_its_number() {
    let shop = TestShop::open().await;
    let receipt = shop.pay("1100").await;
    let clearance = shop.sale.build_clearance();
    shop.merchant
        .accept_all([&clearance, &void_record("receipt.void", &receipt)])
        .await;
    shop.pay("1100").await;

    let results = shop
        .merchant
        .push([&clearance.to_retry(), &shop.sale.build_clearance()])
        .await;

    assert_eq!(results, ["already_exists", "accepted"]);
    let clearances = shop.merchant.list("clearance").await;
    assert_eq!(pluck(&clearances, "/number"), json!([1, 2]));
    assert_eq!(
        pluck(&clearances, "/revokedAt"),
        json!(["2026-03-15T09:00:00Z", null])
    );
}
