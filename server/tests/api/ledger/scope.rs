use serde_json::json;

use super::support::*;

#[actix_web::test]
async fn moves_history_with_a_reassigned_customer() {
    let shop = TestShop::open().await;
    let old_rep = shop.add_rep(REP_PHONE).await;
    let own_receipt = old_rep.build_receipt(&shop.sale, "110");
    old_rep.accept(&own_receipt).await;
    shop.pay("55").await;
    let old_page = old_rep.pull().await;

    let new_rep = shop.add_rep(OTHER_PHONE).await;

    let reset_page = old_rep.pull_after(&old_page).await;
    assert_eq!(reset_page["isReset"], true);
    assert_eq!(
        list_record_types(&reset_page),
        ["receipt", "representative", "shop"]
    );
    assert_eq!(
        pluck(&old_rep.list("receipt").await, "/id"),
        json!([own_receipt.id()])
    );
    assert_eq!(new_rep.list("receipt").await.len(), 2);
}

#[actix_web::test]
async fn resets_scope_of_a_representative_who_gains_a_customer() {
    let shop = TestShop::open().await;
    let rep = shop.add_rep(REP_PHONE).await;
    shop.update_customer(json!({ "repId": null })).await;
    let first_page = rep.pull().await;

    shop.update_customer(json!({ "repId": rep.user.account.rep_id }))
        .await;

    let page = rep.pull_after(&first_page).await;
    assert_eq!(
        list_record_types(&page),
        ["customer", "invoice", "representative", "shop"]
    );
    assert_eq!(rep.pull_after(&page).await["isReset"], false);
}

#[actix_web::test]
async fn resets_scope_of_a_representative_whose_customer_is_deleted() {
    let shop = TestShop::open().await;
    let rep = shop.add_rep(REP_PHONE).await;
    let first_page = rep.pull().await;

    shop.merchant
        .accept_all([
            &target_record("invoice.delete", &shop.sale),
            &target_record("customer.delete", &shop.customer),
        ])
        .await;

    assert_eq!(rep.pull_after(&first_page).await["isReset"], true);
}

#[actix_web::test]
async fn rejects_collection_for_unassigned_customer_without_figures() {
    let shop = TestShop::open().await;
    let rep = shop.add_rep(REP_PHONE).await;
    shop.update_customer(json!({ "repId": null })).await;
    let receipt = rep.build_receipt(&shop.sale, "5000");

    let rejection = rep.reject(&receipt, "not_found").await;

    assert_eq!(
        rejection,
        json!({ "code": "not_found", "field": "payments", "targetId": shop.sale.id() })
    );
    assert_eq!(
        shop.merchant.get("rejected_payment", &receipt).await["amount"],
        "5000"
    );
}

#[actix_web::test]
async fn rejects_note_and_attachment_for_unassigned_customer() {
    let shop = TestShop::open().await;
    let rep = shop.add_rep(REP_PHONE).await;
    shop.update_customer(json!({ "repId": null })).await;
    let note = create_record(
        "contact_note.create",
        json!({ "customerId": shop.customer.id(), "text": "Called" }),
    );

    assert_eq!(
        rep.push([&note, &shop.pay("110").await.build_attachment("receipt")])
            .await,
        ["not_found"; 2]
    );
}

#[actix_web::test]
async fn limits_representative_to_own_payments() {
    let shop = TestShop::open().await;
    let rep = shop.add_rep(REP_PHONE).await;
    let cases = [
        json!({ "kind": "discount" }),
        json!({ "repId": shop.customer.id() }),
        json!({ "number": "A-0099" }),
    ];

    let receipts = cases.map(|fields| rep.build_receipt(&shop.sale, "10").with(fields));

    assert_eq!(rep.push(&receipts).await, ["forbidden"; 3]);
    rep.reject(&shop.customer.build_attachment("customer"), "forbidden")
        .await;
}

#[actix_web::test]
async fn hides_figures_of_the_merchant_rejection_from_the_collector() {
    let shop = TestShop::open().await;
    let rep = shop.add_rep(REP_PHONE).await;
    let receipt = shop
        .merchant
        .build_receipt(&shop.sale, "5000")
        .with(json!({ "repId": rep.user.account.rep_id }));

    shop.merchant.reject(&receipt, "overpayment").await;

    assert_eq!(
        rep.get("rejected_payment", &receipt).await["rejection"],
        json!({ "code": "overpayment" })
    );
}

#[actix_web::test]
async fn gives_no_account_the_stored_result_of_another() {
    let shop = TestShop::open().await;
    let receipt = shop.merchant.build_receipt(&shop.sale, "5000");
    shop.merchant.reject(&receipt, "overpayment").await;

    shop.sign_in(CUSTOMER_PHONE)
        .await
        .reject(&receipt, "mutation_id_reused")
        .await;
}

#[actix_web::test]
async fn shows_write_off_to_the_customer_as_a_closure() {
    let shop = TestShop::open().await;
    shop.merchant
        .accept(
            &shop
                .merchant
                .build_receipt(&shop.sale, "1100")
                .with(json!({ "kind": "write_off" })),
        )
        .await;

    let customer = shop.sign_in(CUSTOMER_PHONE).await;

    assert_eq!(
        pluck(&customer.list("receipt").await, "/kind"),
        json!(["closure"])
    );
    assert!(customer.list("notification").await.is_empty());
}
