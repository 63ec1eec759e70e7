use serde_json::json;

use super::support::*;

#[actix_web::test]
async fn rejects_payment_above_remaining_balance() {
    let shop = TestShop::open().await;
    shop.pay("1050").await;

    let rejection = shop
        .merchant
        .reject(
            &shop.merchant.build_receipt(&shop.sale, "60"),
            "overpayment",
        )
        .await;

    assert_eq!(
        rejection,
        json!({ "code": "overpayment", "targetId": shop.sale.id(), "amount": "50", "currency": "USD" })
    );
}

#[actix_web::test]
async fn counts_earlier_receipts_of_the_same_batch() {
    let shop = TestShop::open().await;
    let receipts =
        ["600", "600", "500", "0.01"].map(|amount| shop.merchant.build_receipt(&shop.sale, amount));

    assert_eq!(
        shop.merchant.push(&receipts).await,
        ["accepted", "overpayment", "accepted", "overpayment"]
    );
}

#[actix_web::test]
async fn rejects_receipt_over_several_targets_as_a_whole() {
    let shop = TestShop::open().await;
    let debt = shop.customer.build_debt();
    shop.merchant.accept(&debt).await;
    let invoice_receipt = shop.merchant.build_receipt(&shop.sale, "1100");
    let lines = [
        &invoice_receipt.get("payments")[0],
        &shop.merchant.build_receipt(&debt, "51").get("payments")[0].clone(),
    ];

    let rejection = shop
        .merchant
        .reject(
            &invoice_receipt.with(json!({ "payments": lines })),
            "overpayment",
        )
        .await;

    assert_eq!(rejection["targetId"], *debt.id());
    shop.pay("1100").await;
}

#[actix_web::test]
async fn stores_nothing_of_a_malformed_receipt() {
    let shop = TestShop::open().await;
    let build_receipt = |amount| shop.merchant.build_receipt(&shop.sale, amount);
    let line = build_receipt("1").get("payments")[0].clone();
    let cases = [
        (build_receipt("0"), "invalid_amount"),
        (build_receipt("1.005"), "invalid_amount"),
        (build_receipt("-5"), "invalid_payload"),
        (build_receipt("1000000000"), "invalid_payload"),
        (
            build_receipt("1").with(json!({ "kind": "closure" })),
            "invalid_payload",
        ),
        (
            build_receipt("1").with(json!({ "payments": [] })),
            "invalid_payload",
        ),
        (
            build_receipt("1").with(json!({ "payments": [line, line] })),
            "invalid_payload",
        ),
        (
            build_receipt("1").with(json!({ "date": "-9999-01-01" })),
            "invalid_payload",
        ),
    ];
    let first_page = shop.merchant.pull().await;

    for (receipt, code) in cases {
        shop.merchant.reject(&receipt, code).await;
    }

    assert_eq!(
        shop.merchant.pull_after(&first_page).await["records"],
        json!([])
    );
}

#[actix_web::test]
async fn rejects_receipt_in_another_currency() {
    let shop = TestShop::open().await;

    let receipt = shop
        .merchant
        .build_receipt(&shop.sale, "10")
        .with(json!({ "currency": "JOD" }));

    shop.merchant.reject(&receipt, "currency_mismatch").await;
}

#[actix_web::test]
async fn allows_one_day_of_clock_error() {
    let shop = TestShop::open().await;
    let receipts = ["2026-03-16", "2026-03-17"].map(|date| {
        shop.merchant
            .build_receipt(&shop.sale, "1")
            .with(json!({ "date": date }))
    });

    assert_eq!(
        shop.merchant.push(&receipts).await,
        ["accepted", "future_date"]
    );
}

#[actix_web::test]
async fn rejects_collection_that_another_device_entered() {
    let shop = TestShop::open().await;
    let rep = shop.add_rep(REP_PHONE).await;
    let collector = json!({ "repId": rep.user.account.rep_id });
    shop.merchant
        .accept(
            &shop
                .merchant
                .build_receipt(&shop.sale, "110")
                .with(collector.clone()),
        )
        .await;

    rep.reject(
        &rep.build_receipt(&shop.sale, "110").with(collector),
        "possible_duplicate",
    )
    .await;
}

#[actix_web::test]
async fn accepts_equal_payment_from_a_device_that_saw_the_first() {
    let shop = TestShop::open().await;
    let tablet = shop.sign_in(MERCHANT_PHONE).await;
    shop.pay("110").await;
    let mut receipt = tablet.build_receipt(&shop.sale, "110");
    receipt.0["payload"]["payments"][0]["balanceAfter"] = json!("880");

    tablet.accept(&receipt).await;
}

#[actix_web::test]
async fn sends_lost_phone_copy_of_a_reentered_receipt_to_review() {
    let shop = TestShop::open().await;
    let lost_phone = shop.sign_in(MERCHANT_PHONE).await;
    let original = lost_phone.build_receipt(&shop.sale, "110");
    let reentered = shop
        .merchant
        .build_receipt(&shop.sale, "110")
        .with(json!({ "number": "B-0001" }));
    shop.merchant.accept(&reentered).await;

    lost_phone.reject(&original, "duplicate_number").await;

    assert_eq!(
        shop.merchant.get("rejected_payment", &original).await["number"],
        "B-0001"
    );
}

#[actix_web::test]
async fn requires_write_off_to_take_the_whole_remainder() {
    let shop = TestShop::open().await;
    shop.pay("100").await;
    let write_offs = ["999", "1000"].map(|amount| {
        shop.merchant
            .build_receipt(&shop.sale, amount)
            .with(json!({ "kind": "write_off" }))
    });

    assert_eq!(
        shop.merchant.push(&write_offs).await,
        ["incomplete_write_off", "accepted"]
    );
}

#[actix_web::test]
async fn frees_balance_of_a_voided_receipt() {
    let shop = TestShop::open().await;
    let receipt = shop.pay("1100").await;

    shop.merchant
        .accept(&void_record("receipt.void", &receipt))
        .await;

    let void = json!({ "voidedAt": "2026-03-15T09:00:00Z", "reason": "Entered by mistake", "deviceCode": "A" });
    assert_eq!(shop.merchant.get("receipt", &receipt).await["void"], void);
    shop.pay("1100").await;
}

#[actix_web::test]
async fn keeps_receipt_void_when_its_creation_is_repeated() {
    let shop = TestShop::open().await;
    let receipt = shop.pay("110").await;
    shop.merchant
        .accept(&void_record("receipt.void", &receipt))
        .await;

    assert_eq!(
        shop.merchant.push([&receipt, &receipt.to_retry()]).await,
        ["accepted", "already_exists"]
    );

    assert!(shop.merchant.get("receipt", &receipt).await["void"].is_object());
    assert!(shop.merchant.list("rejected_payment").await.is_empty());
}

#[actix_web::test]
async fn takes_no_payment_or_void_on_a_cancelled_invoice() {
    let shop = TestShop::open().await;
    let receipt = shop.pay("110").await;
    shop.merchant
        .accept(&shop.sale.build_cancellation("110", "0"))
        .await;

    shop.merchant
        .reject(
            &shop.merchant.build_receipt(&shop.sale, "10"),
            "invoice_cancelled",
        )
        .await;
    shop.merchant
        .reject(&void_record("receipt.void", &receipt), "invoice_cancelled")
        .await;

    assert_eq!(
        shop.merchant.get("receipt", &receipt).await.get("void"),
        None
    );
}

#[actix_web::test]
async fn takes_payment_and_debt_of_a_blocked_customer() {
    let shop = TestShop::open().await;
    shop.update_customer(json!({ "isBlocked": true })).await;

    shop.merchant
        .accept_all([
            &shop.merchant.build_receipt(&shop.sale, "110"),
            &shop.customer.build_debt(),
        ])
        .await;
}

#[actix_web::test]
async fn rejects_payment_dated_before_its_sale_or_debt() {
    let shop = TestShop::open().await;
    let debt = shop.customer.build_debt();
    shop.merchant.accept(&debt).await;

    for target in [&shop.sale, &debt] {
        let receipt = shop.merchant.build_receipt(target, "10");
        let receipt = receipt.with(json!({ "date": "2026-03-14" }));

        let rejection = shop.merchant.reject(&receipt, "invalid_payload").await;

        assert_eq!(rejection["field"], "date");
    }
}

#[actix_web::test]
async fn records_rejected_payment_on_a_later_sale() {
    let shop = TestShop::open().await;
    let [rejected, replacement] = [(); 2].map(|()| {
        let receipt = shop.merchant.build_receipt(&shop.sale, "110");
        receipt.with(json!({ "date": "2026-03-14" }))
    });
    shop.merchant.reject(&rejected, "invalid_payload").await;

    shop.merchant
        .accept(&rejected.build_resolution(&[&replacement], "0"))
        .await;
}
