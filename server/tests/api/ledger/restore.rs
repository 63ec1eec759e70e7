//! A resent mutation that the server has no result for is what a restore from backup leaves.

use serde_json::json;
use wafi_server::sync::mark_restored;

use super::support::*;

#[actix_web::test]
async fn refuses_cursor_from_before_a_restore() {
    let shop = TestShop::open().await;
    let page = shop.merchant.pull().await;
    let cursor = page["cursor"].as_str().unwrap();

    mark_restored(&shop.app.state.pool).await.unwrap();

    let user = &shop.merchant.user;
    user.get(&format!("/sync?since={cursor}"))
        .await
        .assert_error(409, "server_restored");
    let body = json!({ "deviceCode": "A", "cursor": cursor, "mutations": [] });
    user.post("/sync", body)
        .await
        .assert_error(409, "server_restored");
}

#[actix_web::test]
async fn refuses_cursor_above_the_shop_version() {
    let shop = TestShop::open().await;
    let page = shop.merchant.pull().await;

    sqlx::query("UPDATE shops SET version = version - 1")
        .execute(&shop.app.state.pool)
        .await
        .unwrap();

    let path = format!("/sync?since={}", page["cursor"].as_str().unwrap());
    shop.merchant
        .user
        .get(&path)
        .await
        .assert_error(409, "server_restored");
}

#[actix_web::test]
async fn skips_device_codes_and_clearance_numbers() {
    let shop = TestShop::open().await;
    shop.pay("1100").await;

    mark_restored(&shop.app.state.pool).await.unwrap();

    shop.merchant.accept(&shop.sale.build_clearance()).await;
    assert_eq!(shop.merchant.list("clearance").await[0]["number"], 1001);
    assert_eq!(shop.sign_in(MERCHANT_PHONE).await.code, "CX");
}

#[actix_web::test]
async fn accepts_forgotten_device_code_and_never_issues_it() {
    let mut shop = TestShop::open().await;
    shop.merchant.code = "B".into();

    shop.pay("110").await;

    assert_eq!(shop.sign_in(MERCHANT_PHONE).await.code, "C");
}

#[actix_web::test]
async fn defers_resent_payment_until_its_sale_is_back() {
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
async fn brings_back_payment_void_and_replacement_in_every_order() {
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
async fn brings_back_reschedule_after_a_later_payment() {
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
async fn brings_back_rejected_payment_and_resolution_in_both_orders() {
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

/// Leaves the shop as a backup from before its first receipt has it.
async fn forget_receipts(shop: &TestShop) {
    let sql = "DELETE FROM payments; DELETE FROM receipts; DELETE FROM rejected_payments;
               DELETE FROM document_numbers; DELETE FROM mutation_results";
    let pool = &shop.app.state.pool;
    sqlx::raw_sql(sql).execute(pool).await.unwrap();
    mark_restored(pool).await.unwrap();
}

#[actix_web::test]
async fn brings_back_collection_after_its_customer_was_reassigned() {
    let shop = TestShop::open().await;
    let rep = shop.add_rep(REP_PHONE).await;
    let receipt = rep.build_receipt(&shop.sale, "110");
    let proof = rep.send(&receipt).await["proof"].take();
    forget_receipts(&shop).await;
    shop.update_customer(json!({ "repId": null })).await;

    rep.accept(&receipt.to_resend().with_envelope_field("proof", proof))
        .await;
}

#[actix_web::test]
async fn brings_back_rejection_of_representative() {
    let shop = TestShop::open().await;
    let rep = shop.add_rep(REP_PHONE).await;
    let mistake = shop.pay("1100").await;
    let receipt = rep.build_receipt(&shop.sale, "110");
    let mut result = rep.send(&receipt).await;
    forget_receipts(&shop).await;

    let resend = (receipt.to_resend())
        .with_envelope_field("originalRejection", result["rejection"].take())
        .with_envelope_field("proof", result["proof"].take());

    rep.reject(&resend, "overpayment").await;
    shop.merchant.accept(&mistake.to_resend()).await;
}

#[actix_web::test]
async fn ignores_resend_claim_that_representative_cannot_prove() {
    let shop = TestShop::open().await;
    let rep = shop.add_rep(REP_PHONE).await;
    let other_proof = rep.send(&rep.build_receipt(&shop.sale, "10")).await["proof"].take();
    mark_restored(&shop.app.state.pool).await.unwrap();
    shop.update_customer(json!({ "repId": null })).await;

    let resend = rep.build_receipt(&shop.sale, "110").to_resend();

    rep.reject(&resend, "not_found").await;
    let resend = resend.to_retry().with_envelope_field("proof", other_proof);
    rep.reject(&resend, "not_found").await;
}

#[actix_web::test]
async fn ignores_rejection_that_representative_makes_up() {
    let shop = TestShop::open().await;
    let rep = shop.add_rep(REP_PHONE).await;

    let receipt = (rep.build_receipt(&shop.sale, "110").to_resend())
        .with_envelope_field("originalRejection", json!({ "code": "possible_duplicate" }));

    rep.accept(&receipt).await;
}

#[actix_web::test]
async fn pushes_payment_notice_although_representative_claims_a_resend() {
    let shop = TestShop::open().await;
    let rep = shop.add_rep(REP_PHONE).await;
    let customer = shop.sign_in(CUSTOMER_PHONE).await;
    customer.register_push_token("customer-token", "en").await;

    rep.accept(&rep.build_receipt(&shop.sale, "110").to_resend())
        .await;

    shop.wait_for_jobs().await;
    assert_eq!(shop.app.messages.list_pushes().await.len(), 1);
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
async fn brings_back_payment_and_cost_after_a_cancellation() {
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
async fn gives_account_the_same_id_when_its_record_comes_back() {
    let shop = TestShop::open().await;
    let rep = create_record(
        "representative.create",
        json!({ "name": "Omar Nasser", "phone": REP_PHONE }),
    );
    shop.merchant.accept(&rep).await;
    let expected_account = shop.app.sign_in(REP_PHONE).await.account;
    let sql = "DELETE FROM accounts WHERE role = 'rep'; DELETE FROM representatives;
               DELETE FROM mutation_results";
    let pool = &shop.app.state.pool;
    sqlx::raw_sql(sql).execute(pool).await.unwrap();

    shop.merchant.accept(&rep.to_resend()).await;

    assert_eq!(shop.app.sign_in(REP_PHONE).await.account, expected_account);
}

#[actix_web::test]
async fn brings_back_customer_after_their_representative_was_removed() {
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
