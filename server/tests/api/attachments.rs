use serde_json::json;
use uuid::Uuid;

use crate::harness::sample_shop::{
    CUSTOMER_ID, ID_PHOTO_ATTACHMENT_ID, PDF_BYTES, RECEIPT_ATTACHMENT_ID, SampleShop,
};
use crate::harness::{TestApp, wait_until};

const TEN_MEGABYTES: usize = 10 * 1024 * 1024;

pub fn build_attachment_path(id: Uuid) -> String {
    format!("/attachments/{id}")
}

/// Returns the path of the receipt's attachment too.
pub async fn create_shop_with_upload(app: &TestApp) -> (SampleShop, String) {
    let shop = SampleShop::create(app).await;
    let path = build_attachment_path(RECEIPT_ATTACHMENT_ID);
    shop.merchant
        .put_bytes(&path, PDF_BYTES)
        .await
        .expect_success();
    (shop, path)
}

#[actix_web::test]
async fn serves_upload_with_type_of_its_content() {
    let app = TestApp::start().await;
    let (shop, path) = create_shop_with_upload(&app).await;

    let response = shop.rep.get(&path).await;

    assert_eq!(response.bytes, PDF_BYTES);
    assert_eq!(response.headers["content-type"], "application/pdf");
    let page = shop.rep.get("/sync").await.expect_success();
    let record = page["records"]
        .as_array()
        .unwrap()
        .iter()
        .find(|record| record["type"] == "attachment");
    let data = &record.unwrap()["data"];
    assert_eq!(
        json!([data["isUploaded"], data["contentType"], data["byteCount"]]),
        json!([true, "application/pdf", 23])
    );
}

#[actix_web::test]
async fn stores_only_ciphertext() {
    let app = TestApp::start().await;

    create_shop_with_upload(&app).await;

    let files = app.read_stored_files();
    assert_eq!(files.len(), 1);
    assert!(!String::from_utf8_lossy(&files[0]).contains("signed receipt"));
}

#[actix_web::test]
async fn refuses_accounts_that_may_not_read_record() {
    let app = TestApp::start().await;
    let (shop, path) = create_shop_with_upload(&app).await;
    let id_photo_path = build_attachment_path(ID_PHOTO_ATTACHMENT_ID);
    shop.merchant
        .put_bytes(&id_photo_path, PDF_BYTES)
        .await
        .expect_success();
    let other_merchant = app.open_shop("+962790000001").await;

    for (user, path) in [
        (&other_merchant, &path),
        (&shop.customer, &path),
        (&shop.rep, &id_photo_path),
    ] {
        user.get(path).await.assert_error(404, "not_found");
        user.put_bytes(path, PDF_BYTES)
            .await
            .assert_error(404, "not_found");
    }
    app.anonymous()
        .get(&path)
        .await
        .assert_error(401, "token_expired");
}

#[actix_web::test]
async fn ends_representative_access_when_customer_is_unassigned() {
    let app = TestApp::start().await;
    let (shop, path) = create_shop_with_upload(&app).await;

    shop.apply_mutation(
        "customer.update",
        json!({ "id": CUSTOMER_ID, "repId": null }),
    )
    .await;

    shop.rep.get(&path).await.assert_error(404, "not_found");
}

#[actix_web::test]
async fn keeps_file_when_representative_uploads_again() {
    let app = TestApp::start().await;
    let (shop, path) = create_shop_with_upload(&app).await;

    shop.rep
        .put_bytes(&path, b"%PDF-1.7 other")
        .await
        .expect_success();

    assert_eq!(shop.merchant.get(&path).await.bytes, PDF_BYTES);
}

#[actix_web::test]
async fn rejects_other_types_and_oversized_files_and_stores_nothing() {
    let app = TestApp::start().await;
    let merchant = SampleShop::create(&app).await.merchant;
    let path = build_attachment_path(RECEIPT_ATTACHMENT_ID);
    let mut oversized_bytes = PDF_BYTES.to_vec();
    oversized_bytes.resize(TEN_MEGABYTES + 1, 0);

    for bytes in [
        "",
        "<html></html>",
        "<svg xmlns='http://www.w3.org/2000/svg'/>",
    ] {
        merchant
            .put_bytes(&path, bytes.as_bytes())
            .await
            .assert_error(415, "unsupported_file_type");
    }
    merchant
        .put_bytes(&path, &oversized_bytes)
        .await
        .assert_error(413, "payload_too_large");

    merchant.get(&path).await.assert_error(404, "not_found");
}

#[actix_web::test]
async fn deletes_file_of_deleted_attachment() {
    let app = TestApp::start().await;
    let (shop, path) = create_shop_with_upload(&app).await;

    shop.apply_mutation("attachment.delete", json!({ "id": RECEIPT_ATTACHMENT_ID }))
        .await;

    shop.merchant
        .get(&path)
        .await
        .assert_error(404, "not_found");
    wait_until("the file is deleted", async || {
        app.read_stored_files().is_empty()
    })
    .await;
}
