//! A resent mutation that the server has no result for is what a restore from backup leaves.

use serde_json::json;

use super::support::*;

#[actix_web::test]
async fn defers_resent_payment_until_its_sale_is_resent() {
    let shop = TestShop::open().await;
    shop.update_customer(json!({ "isBlocked": true })).await;
    let sale = shop.merchant.build_sale(&shop.customer).to_resend();
    let receipt = shop.merchant.build_receipt(&sale, "110").to_resend();

    assert_eq!(shop.merchant.push([&receipt]).await, ["deferred"]);
    assert_eq!(
        shop.merchant
            .get("rejected_payment", &receipt)
            .await
            .get("resolution"),
        None
    );
    shop.merchant.accept_all([&sale, &receipt]).await;

    assert_eq!(
        shop.merchant.get("rejected_payment", &receipt).await["resolution"]["isRetried"],
        true
    );
}

#[actix_web::test]
async fn accepts_resent_payment_void_and_replacement_in_every_order() {
    let shop = TestShop::open().await;
    for order in [
        [0, 1, 2],
        [0, 2, 1],
        [1, 0, 2],
        [1, 2, 0],
        [2, 0, 1],
        [2, 1, 0],
    ] {
        let sale = shop.merchant.build_sale(&shop.customer);
        shop.merchant.accept(&sale).await;
        let [voided, replacement] = [(); 2].map(|()| shop.merchant.build_receipt(&sale, "1100"));
        let history = [&voided, &void_record("receipt.void", &voided), &replacement]
            .map(TestMutation::to_resend);
        let resends = order.map(|index| &history[index]);

        shop.merchant.push(resends).await;
        shop.merchant.accept_all(resends).await;

        assert!(
            shop.merchant.get("receipt", &voided).await["void"].is_object(),
            "{order:?}"
        );
        assert_eq!(
            shop.merchant.get("receipt", &replacement).await.get("void"),
            None,
            "{order:?}"
        );
    }
    let rejected_payments = shop.merchant.list("rejected_payment").await;
    assert!(
        rejected_payments
            .iter()
            .all(|payment| payment["resolution"]["isRetried"] == true)
    );
}

#[actix_web::test]
async fn accepts_resent_reschedule_after_a_later_payment() {
    let shop = TestShop::open().await;
    shop.pay("550").await;

    shop.merchant
        .accept(
            &shop
                .sale
                .build_reschedule("0", &build_installments(&["550"; 2], "2026-06-01"))
                .to_resend(),
        )
        .await;
}

#[actix_web::test]
async fn restores_resent_rejected_payment_and_resolution_in_both_orders() {
    let shop = TestShop::open().await;
    for order in [[0, 1], [1, 0]] {
        let [rejected, part] =
            ["110", "50"].map(|amount| shop.merchant.build_receipt(&shop.sale, amount));
        let history = [
            rejected
                .to_resend()
                .with_envelope_field("originalRejection", json!({ "code": "overpayment" })),
            rejected.build_resolution(&[&part], "60").to_resend(),
        ];

        shop.merchant.push(order.map(|index| &history[index])).await;

        let payment = shop.merchant.get("rejected_payment", &rejected).await;
        assert_eq!(payment["rejection"]["code"], "overpayment", "{order:?}");
        assert_eq!(
            payment["resolution"]["receiptIds"],
            json!([part.id()]),
            "{order:?}"
        );
    }
    assert_eq!(
        pluck(&shop.merchant.list("receipt").await, "/payments/0/amount"),
        json!(["50", "50"])
    );
}

#[actix_web::test]
async fn defers_queued_mutation_only_for_a_missing_target() {
    let shop = TestShop::open().await;
    shop.update_customer(json!({ "isBlocked": true })).await;
    let sale = shop.merchant.build_sale(&shop.customer);
    let receipt = shop.merchant.build_receipt(&sale, "110");

    let queue = [sale, receipt].map(|mutation| mutation.with_envelope_field("isDeferrable", true));

    assert_eq!(
        shop.merchant.push(&queue).await,
        ["customer_blocked", "deferred"]
    );
}

#[actix_web::test]
async fn accepts_resent_payment_and_cost_after_a_cancellation() {
    let shop = TestShop::open().await;
    let cancellation = shop.sale.build_cancellation("0", "0");
    shop.merchant.accept(&cancellation).await;

    let resends = [
        shop.merchant.build_receipt(&shop.sale, "110"),
        target_record("invoice.update", &shop.sale).with(json!({ "cost": "800" })),
        shop.merchant.build_receipt(&shop.sale, "1000"),
    ];

    assert_eq!(
        shop.merchant
            .push(&resends.map(|mutation| mutation.to_resend()))
            .await,
        ["accepted", "accepted", "deferred"]
    );
}

#[actix_web::test]
async fn accepts_resent_customer_after_their_representative_was_removed() {
    let shop = TestShop::open().await;
    let rep_id = shop.add_rep(REP_PHONE).await.user.account.rep_id;
    shop.merchant
        .accept(&create_mutation(
            "representative.remove",
            json!({ "id": rep_id }),
        ))
        .await;
    let customer = create_record(
        "customer.create",
        json!({ "name": "Layla", "repId": rep_id }),
    );

    shop.merchant.accept(&customer.to_resend()).await;

    assert_eq!(
        shop.merchant.get("customer", &customer).await.get("repId"),
        None
    );
}
