use serde_json::json;

use super::support::*;

async fn add_phone_sharer(shop: &TestShop) -> TestMutation {
    let sharer = create_record(
        "customer.create",
        json!({ "name": "Hala Khatib", "phone": CUSTOMER_PHONE }),
    );
    shop.merchant.accept(&sharer).await;
    sharer
}

#[actix_web::test]
async fn ignores_second_creation_of_a_customer() {
    let shop = TestShop::open().await;

    shop.merchant
        .accept(&shop.customer.to_retry().with(json!({ "name": "Other" })))
        .await;

    assert_eq!(
        pluck(&shop.merchant.list("customer").await, "/name"),
        json!(["Sami Khatib"])
    );
}

#[actix_web::test]
async fn deletes_only_a_customer_without_invoices_or_debts() {
    let shop = TestShop::open().await;
    let deletion = target_record("customer.delete", &shop.customer);

    let results = shop
        .merchant
        .push([
            &deletion,
            &target_record("invoice.delete", &shop.sale),
            &deletion.to_retry(),
        ])
        .await;

    assert_eq!(results, ["record_in_use", "accepted", "accepted"]);
    assert_eq!(
        shop.app.verify_destination(CUSTOMER_PHONE).await["accounts"],
        json!([])
    );
}

#[actix_web::test]
async fn opens_the_earlier_customer_of_a_shared_phone() {
    let shop = TestShop::open().await;
    add_phone_sharer(&shop).await;

    let device = shop.sign_in(CUSTOMER_PHONE).await;

    assert_eq!(
        pluck(&device.list("customer").await, "/name"),
        json!(["Sami Khatib"])
    );
}

#[actix_web::test]
async fn moves_access_to_the_customer_who_claims_the_phone() {
    let shop = TestShop::open().await;
    let earlier_device = shop.sign_in(CUSTOMER_PHONE).await;

    shop.merchant
        .accept(&target_record(
            "customer.claim_phone",
            &add_phone_sharer(&shop).await,
        ))
        .await;

    earlier_device
        .user
        .get("/sync")
        .await
        .assert_error(401, "account_deleted");
    assert_eq!(
        shop.sign_in(CUSTOMER_PHONE).await.user.account.display_name,
        "Hala Khatib"
    );
    assert_eq!(
        pluck(&shop.merchant.list("customer").await, "/isPhoneHolder"),
        json!([false, true])
    );
}

#[actix_web::test]
async fn ends_access_of_a_changed_phone_and_passes_it_to_the_next_sharer() {
    let shop = TestShop::open().await;
    add_phone_sharer(&shop).await;
    let device = shop.sign_in(CUSTOMER_PHONE).await;

    shop.update_customer(json!({ "phone": OTHER_PHONE })).await;

    device
        .user
        .get("/sync")
        .await
        .assert_error(401, "account_deleted");
    assert_eq!(
        shop.sign_in(CUSTOMER_PHONE).await.user.account.display_name,
        "Hala Khatib"
    );
    assert_eq!(
        shop.sign_in(OTHER_PHONE).await.user.account.display_name,
        "Sami Khatib"
    );
}

#[actix_web::test]
async fn shows_merchant_who_has_signed_in() {
    let shop = TestShop::open().await;
    let first_page = shop.merchant.pull().await;

    shop.sign_in(CUSTOMER_PHONE).await;

    assert_eq!(
        shop.merchant.pull_after(&first_page).await["records"][0]["data"]["signedInAt"],
        "2026-03-15T09:00:00Z"
    );
}

#[actix_web::test]
async fn rejects_second_representative_with_one_phone() {
    let shop = TestShop::open().await;
    let reps = [(); 2].map(|()| {
        create_record(
            "representative.create",
            json!({ "name": "Omar", "phone": REP_PHONE }),
        )
    });

    assert_eq!(
        shop.merchant.push(&reps).await,
        ["accepted", "duplicate_phone"]
    );
}

#[actix_web::test]
async fn unassigns_customers_of_a_removed_representative() {
    let shop = TestShop::open().await;
    let rep = shop.add_rep(REP_PHONE).await;
    let rep_id = rep.user.account.rep_id;

    shop.merchant
        .accept(&create_mutation(
            "representative.remove",
            json!({ "id": rep_id }),
        ))
        .await;

    rep.user
        .get("/sync")
        .await
        .assert_error(401, "session_revoked");
    assert_eq!(
        shop.merchant
            .get("customer", &shop.customer)
            .await
            .get("repId"),
        None
    );
    shop.merchant
        .reject(
            &target_record("customer.update", &shop.customer).with(json!({ "repId": rep_id })),
            "not_found",
        )
        .await;
}
