//! Cursors, device codes, numbers and account ids after a restore from backup.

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
async fn accepts_unknown_device_code_and_never_issues_it() {
    let mut shop = TestShop::open().await;
    shop.merchant.code = "B".into();

    shop.pay("110").await;

    assert_eq!(shop.sign_in(MERCHANT_PHONE).await.code, "C");
}

#[actix_web::test]
async fn gives_account_the_same_id_when_its_record_is_resent() {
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
