use serde_json::json;

use super::support::*;

/// A payment of 110 that `device` made while only 50 remained.
async fn reject_payment(shop: &TestShop, device: &TestDevice) -> (TestMutation, TestMutation) {
    let earlier_receipt = shop.pay("1050").await;
    let rejected_receipt = device.build_receipt(&shop.sale, "110");
    device.reject(&rejected_receipt, "overpayment").await;
    (earlier_receipt, rejected_receipt)
}

#[actix_web::test]
async fn keeps_rejected_money_for_its_author_and_the_merchant() {
    let shop = TestShop::open().await;
    let rep = shop.add_rep(REP_PHONE).await;
    let (_, receipt) = reject_payment(&shop, &rep).await;

    let rejected_payment = shop.merchant.get("rejected_payment", &receipt).await;

    assert_eq!(rejected_payment["amount"], "110");
    assert_eq!(rejected_payment["repId"], json!(rep.user.account.rep_id));
    assert_eq!(
        rep.get("rejected_payment", &receipt).await,
        rejected_payment
    );
}

#[actix_web::test]
async fn keeps_nothing_of_a_rejected_discount() {
    let shop = TestShop::open().await;
    let discount = shop
        .merchant
        .build_receipt(&shop.sale, "2000")
        .with(json!({ "kind": "discount" }));

    shop.merchant.reject(&discount, "overpayment").await;

    assert!(shop.merchant.list("rejected_payment").await.is_empty());
}

#[actix_web::test]
async fn resolves_rejected_sale_and_its_payment_by_retry() {
    let shop = TestShop::open().await;
    shop.update_customer(json!({ "isBlocked": true })).await;
    let sale = shop.merchant.build_sale(&shop.customer);
    let receipt = shop.merchant.build_receipt(&sale, "110");
    assert_eq!(
        shop.merchant.push([&sale, &receipt]).await,
        ["customer_blocked", "not_found"]
    );
    shop.update_customer(json!({ "isBlocked": false })).await;

    shop.merchant
        .accept_all([&sale.to_retry(), &receipt.to_retry()])
        .await;

    let rejected_payments = shop.merchant.list("rejected_payment").await;
    assert_eq!(
        pluck(&rejected_payments, "/source"),
        json!(["down_payment", "receipt"])
    );
    assert_eq!(pluck(&rejected_payments, "/amount"), json!(["200", "110"]));
    assert_eq!(
        pluck(&rejected_payments, "/resolution/isRetried"),
        json!([true, true])
    );
}

#[actix_web::test]
async fn keeps_one_rejected_payment_when_a_retry_fails() {
    let shop = TestShop::open().await;
    let (_, receipt) = reject_payment(&shop, &shop.merchant).await;

    shop.merchant
        .reject(&receipt.to_retry(), "overpayment")
        .await;

    assert_eq!(shop.merchant.list("rejected_payment").await.len(), 1);
    assert_eq!(shop.merchant.list("notification").await.len(), 1);
}

#[actix_web::test]
async fn resolves_in_parts_that_sum_to_the_amount() {
    let shop = TestShop::open().await;
    let (_, receipt) = reject_payment(&shop, &shop.merchant).await;
    let part = shop.merchant.build_receipt(&shop.sale, "50");

    shop.merchant
        .reject(
            &receipt.build_resolution(&[&part], "59"),
            "resolution_mismatch",
        )
        .await;
    shop.merchant
        .accept(&receipt.build_resolution(&[&part], "60"))
        .await;

    let resolution = &shop.merchant.get("rejected_payment", &receipt).await["resolution"];
    assert_eq!(
        (&resolution["receiptIds"], &resolution["returnedAmount"]),
        (&json!([part.id()]), &json!("60"))
    );
    assert_eq!(
        shop.merchant.get("receipt", &part).await["payments"][0]["amount"],
        "50"
    );
}

#[actix_web::test]
async fn records_no_part_of_a_resolution_that_overpays() {
    let shop = TestShop::open().await;
    let (_, receipt) = reject_payment(&shop, &shop.merchant).await;
    let parts = ["50", "60"].map(|amount| shop.merchant.build_receipt(&shop.sale, amount));

    shop.merchant
        .reject(
            &receipt.build_resolution(&[&parts[0], &parts[1]], "0"),
            "overpayment",
        )
        .await;

    assert_eq!(shop.merchant.list("receipt").await.len(), 1);
    assert_eq!(
        pluck(&shop.merchant.list("rejected_payment").await, "/resolution"),
        json!([null])
    );
}

#[actix_web::test]
async fn blocks_retry_and_second_resolution_after_a_resolution() {
    let shop = TestShop::open().await;
    let (earlier_receipt, receipt) = reject_payment(&shop, &shop.merchant).await;
    let resolution = receipt.build_resolution(&[], "110");
    shop.merchant
        .accept_all([&resolution, &void_record("receipt.void", &earlier_receipt)])
        .await;

    let results = shop
        .merchant
        .push([&receipt.to_retry(), &resolution.to_retry()])
        .await;

    assert_eq!(results, ["already_resolved", "already_resolved"]);
}

#[actix_web::test]
async fn records_possible_duplicate_under_its_own_number_on_resolution() {
    let shop = TestShop::open().await;
    let tablet = shop.sign_in(MERCHANT_PHONE).await;
    tablet
        .accept(&tablet.build_receipt(&shop.sale, "110"))
        .await;
    let reused_number = json!({ "number": "B-0001" });
    let receipt = shop
        .merchant
        .build_receipt(&shop.sale, "110")
        .with(reused_number.clone());
    shop.merchant.reject(&receipt, "duplicate_number").await;

    let replacement = shop
        .merchant
        .build_receipt(&shop.sale, "110")
        .with(reused_number);
    shop.merchant
        .accept(&receipt.build_resolution(&[&replacement], "0"))
        .await;

    assert_eq!(
        pluck(&shop.merchant.list("receipt").await, "/number"),
        json!(["B-0001", "B-0001"])
    );
}

#[actix_web::test]
async fn refuses_smaller_retry_of_a_representative() {
    let shop = TestShop::open().await;
    let rep = shop.add_rep(REP_PHONE).await;
    let (_, receipt) = reject_payment(&shop, &rep).await;

    rep.reject(
        &rep.build_receipt(&shop.sale, "50")
            .with(json!({ "id": receipt.id() })),
        "resolution_mismatch",
    )
    .await;

    assert_eq!(
        shop.merchant.get("rejected_payment", &receipt).await["amount"],
        "110"
    );
}
