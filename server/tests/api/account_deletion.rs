use chrono::TimeDelta;
use serde_json::json;

use crate::attachments::create_shop_with_upload;
use crate::harness::sample_shop::{CUSTOMER_PHONE, MERCHANT_PHONE, REP_PHONE, SampleShop};
use crate::harness::{TestApp, wait_until};

#[actix_web::test]
async fn leaves_no_row_job_or_file_of_deleted_shop() {
    let app = TestApp::start().await;
    let (shop, _) = create_shop_with_upload(&app).await;
    let account = &shop.merchant.account;

    shop.merchant.delete("/account").await.expect_success();

    let shop_id = account.shop_id.to_string();
    wait_until("no table names the shop", async || {
        app.find_tables_containing(&shop_id).await.is_empty()
    })
    .await;
    assert_eq!(app.read_stored_files().len(), 0);
    assert_eq!(
        app.find_tables_containing(&account.id.to_string()).await,
        ["public.deleted_accounts"]
    );
}

#[actix_web::test]
async fn tells_every_device_of_deleted_shop_to_erase_even_after_token_expiry() {
    let app = TestApp::start().await;
    let shop = SampleShop::create(&app).await;

    shop.merchant.delete("/account").await.expect_success();

    app.clock.advance(TimeDelta::days(31));
    for (user, phone) in [
        (shop.merchant, MERCHANT_PHONE),
        (shop.rep, REP_PHONE),
        (shop.customer, CUSTOMER_PHONE),
    ] {
        user.get("/sync").await.assert_error(401, "account_deleted");
        assert_eq!(app.verify_destination(phone).await["accounts"], json!([]));
    }
}

#[actix_web::test]
async fn keeps_other_shop_of_same_identity() {
    let app = TestApp::start().await;
    let (shop, path) = create_shop_with_upload(&app).await;
    let deleted_merchant = app.open_shop(MERCHANT_PHONE).await;

    deleted_merchant.delete("/account").await.expect_success();

    let shop_id = deleted_merchant.account.shop_id.to_string();
    wait_until("the job has run", async || {
        app.find_tables_containing(&shop_id).await.is_empty()
    })
    .await;
    assert_eq!(
        app.sign_in(MERCHANT_PHONE).await.account,
        shop.merchant.account
    );
    assert_eq!(shop.merchant.get(&path).await.status, 200);
}

#[actix_web::test]
async fn keeps_ledger_and_forgets_sign_in_when_representative_and_customer_delete_accounts() {
    let app = TestApp::start().await;
    let shop = SampleShop::create(&app).await;
    let mut expected_export = shop.merchant.get("/export").await.expect_success();
    for entity in ["Representative", "Customer"] {
        for row in expected_export[entity].as_array_mut().unwrap() {
            row.as_object_mut().unwrap().remove("signedInAt");
        }
    }

    for (user, code) in [
        (&shop.rep, "session_revoked"),
        (&shop.customer, "account_deleted"),
    ] {
        user.delete("/account").await.expect_success();

        user.get("/sync").await.assert_error(401, code);
    }

    let export = shop.merchant.get("/export").await.expect_success();
    for entity in ["Representative", "Customer", "Invoice", "Payment"] {
        assert_eq!(export[entity], expected_export[entity], "{entity}");
    }
}

#[actix_web::test]
async fn lets_saved_phone_sign_in_again_after_deleting_its_account() {
    let app = TestApp::start().await;
    let shop = SampleShop::create(&app).await;

    for (user, phone) in [(&shop.rep, REP_PHONE), (&shop.customer, CUSTOMER_PHONE)] {
        user.delete("/account").await.expect_success();

        assert_eq!(app.sign_in(phone).await.get("/sync").await.status, 200);
        assert_eq!(user.get("/sync").await.status, 401);
    }
}
