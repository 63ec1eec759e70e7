//! A representative's resend counts as one only with the proof of its earlier result.

use serde_json::json;
use wafi_server::sync::mark_restored;

use super::support::*;

/// Leaves the shop as a backup from before its first receipt has it.
async fn restore_without_receipts(shop: &TestShop) {
    let sql = "DELETE FROM payments; DELETE FROM receipts; DELETE FROM rejected_payments;
               DELETE FROM document_numbers; DELETE FROM mutation_results";
    let pool = &shop.app.state.pool;
    sqlx::raw_sql(sql).execute(pool).await.unwrap();
    mark_restored(pool).await.unwrap();
}

#[actix_web::test]
async fn accepts_resent_collection_after_its_customer_was_reassigned() {
    let shop = TestShop::open().await;
    let rep = shop.add_rep(REP_PHONE).await;
    let receipt = rep.build_receipt(&shop.sale, "110");
    let proof = rep.send(&receipt).await["proof"].take();
    restore_without_receipts(&shop).await;
    shop.update_customer(json!({ "repId": null })).await;

    rep.accept(&receipt.to_resend().with_envelope_field("proof", proof))
        .await;
}

#[actix_web::test]
async fn restores_rejection_of_representative() {
    let shop = TestShop::open().await;
    let rep = shop.add_rep(REP_PHONE).await;
    let mistake = shop.pay("1100").await;
    let receipt = rep.build_receipt(&shop.sale, "110");
    let mut result = rep.send(&receipt).await;
    restore_without_receipts(&shop).await;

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
async fn ignores_rejection_that_representative_forges() {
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
