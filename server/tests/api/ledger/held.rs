use serde_json::json;

use super::support::*;

async fn add_revoked_device(shop: &TestShop) -> TestDevice {
    let device = shop.sign_in(MERCHANT_PHONE).await;
    shop.revoke_device(&device).await;
    device
}

fn decide_held(mutation_type: &str, held: &TestMutation) -> TestMutation {
    create_mutation(mutation_type, json!({ "id": held.0["id"] }))
}

#[actix_web::test]
async fn sends_unsynced_payments_of_a_removed_representative_to_review() {
    let shop = TestShop::open().await;
    let rep = shop.add_rep(REP_PHONE).await;
    let outbox = ["110", "55"].map(|amount| rep.build_receipt(&shop.sale, amount));
    rep.accept(&outbox[0]).await;
    shop.merchant
        .accept(&create_mutation(
            "representative.remove",
            json!({ "id": rep.user.account.rep_id }),
        ))
        .await;

    let response = rep
        .post_mutations("/sync/held", &outbox)
        .await
        .expect_success();

    assert_eq!(
        pluck(response["results"].as_array().unwrap(), "/status"),
        json!(["accepted", "rejected"])
    );
    let rejected_payments = shop.merchant.list("rejected_payment").await;
    assert_eq!(pluck(&rejected_payments, "/amount"), json!(["55"]));
    assert_eq!(
        pluck(&rejected_payments, "/rejection/code"),
        json!(["session_revoked"])
    );
    assert!(shop.merchant.list("held_mutation").await.is_empty());
}

#[actix_web::test]
async fn holds_sale_once_until_the_merchant_applies_it() {
    let shop = TestShop::open().await;
    let device = add_revoked_device(&shop).await;
    let sale = device.build_sale(&shop.customer);
    for _ in 0..2 {
        device
            .post_mutations("/sync/held", [&sale])
            .await
            .expect_success();
    }
    assert_eq!(
        pluck(
            &shop.merchant.list("held_mutation").await,
            "/mutation/payload"
        ),
        json!([sale.0["payload"]])
    );
    assert_eq!(shop.merchant.list("invoice").await.len(), 1);

    shop.merchant
        .accept(&decide_held("held_mutation.apply", &sale))
        .await;

    assert_eq!(
        shop.merchant.get("invoice", &sale).await["number"],
        "B-0001"
    );
    assert_eq!(
        shop.merchant.get("rejected_payment", &sale).await["resolution"]["isRetried"],
        true
    );
    assert!(shop.merchant.list("held_mutation").await.is_empty());
}

#[actix_web::test]
async fn keeps_held_mutation_that_the_ledger_rejects() {
    let shop = TestShop::open().await;
    let device = add_revoked_device(&shop).await;
    let deletion = target_record("customer.delete", &shop.customer);
    device
        .post_mutations("/sync/held", [&deletion])
        .await
        .expect_success();

    shop.merchant
        .reject(
            &decide_held("held_mutation.apply", &deletion),
            "record_in_use",
        )
        .await;

    assert_eq!(shop.merchant.list("held_mutation").await.len(), 1);
}

#[actix_web::test]
async fn keeps_down_payment_of_a_discarded_sale_in_review() {
    let shop = TestShop::open().await;
    let device = add_revoked_device(&shop).await;
    let sale = device.build_sale(&shop.customer);
    device
        .post_mutations("/sync/held", [&sale])
        .await
        .expect_success();

    shop.merchant
        .accept(&decide_held("held_mutation.discard", &sale))
        .await;

    assert_eq!(
        shop.merchant
            .get("rejected_payment", &sale)
            .await
            .get("resolution"),
        None
    );
}

#[actix_web::test]
async fn holds_nothing_that_the_role_may_not_write() {
    let shop = TestShop::open().await;
    let rep = shop.add_rep(REP_PHONE).await;
    shop.revoke_device(&rep).await;

    let response = rep
        .post_mutations("/sync/held", [&target_record("invoice.delete", &shop.sale)])
        .await;

    assert_eq!(
        response.expect_success()["results"][0]["rejection"]["code"],
        "forbidden"
    );
    assert!(shop.merchant.list("held_mutation").await.is_empty());
}

#[actix_web::test]
async fn keeps_payment_queued_on_other_phone_of_representative_who_deleted_the_account() {
    let shop = TestShop::open().await;
    let rep = shop.add_rep(REP_PHONE).await;
    let receipt = rep.build_receipt(&shop.sale, "110");
    let other_device = shop.sign_in(REP_PHONE).await;
    other_device.user.delete("/account").await.expect_success();

    rep.post_mutations("/sync/held", [&receipt])
        .await
        .expect_success();

    let payment = shop.merchant.get("rejected_payment", &receipt).await;
    assert_eq!(payment["amount"], "110");
}
