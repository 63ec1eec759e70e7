use std::collections::BTreeMap;

use async_zip::base::read1::seek::ZipArchiveReader;
use futures_util::io::{AsyncReadExt, Cursor};
use reqwest::Method;
use serde_json::{Value, json};

use crate::attachments::create_shop_with_upload;
use crate::harness::sample_shop::{
    ID_PHOTO_ATTACHMENT_ID, PDF_BYTES, RECEIPT_ATTACHMENT_ID, SampleShop,
};
use crate::harness::{TestApp, TestUser};
use crate::ledger::support::{CUSTOMER_PHONE, REP_PHONE, TestShop};

/// Each table with an entity that exports it.
const EXPORTED_TABLES: &[(&str, &str)] = &[
    ("accounts", "Account"),
    ("attachments", "Attachment"),
    ("chat_messages", "ChatMessage"),
    ("clearances", "Clearance"),
    ("contact_notes", "ContactNote"),
    ("customers", "Customer"),
    ("debts", "FreeDebt"),
    ("deletions", "Deletion"),
    ("held_mutations", "HeldMutation"),
    ("identities", "Account"),
    ("installments", "Installment"),
    ("invoices", "Invoice"),
    ("ledger_entries", "CapitalEntry"),
    ("news", "News"),
    ("notifications", "Notification"),
    ("parties", "Supplier"),
    ("payments", "Payment"),
    ("receipts", "Payment"),
    ("rejected_payments", "RejectedPayment"),
    ("representatives", "Representative"),
    ("sessions", "DeviceSession"),
    ("shops", "Shop"),
    ("trust_receipts", "TrustReceipt"),
];

/// The server's own bookkeeping, which holds nothing that a user entered and can read.
const INTERNAL_TABLES: &str = "deleted_accounts devices document_numbers field_writes mutation_results \
    pending_voids rate_limit_windows record_versions reminders sign_in_codes";

async fn export_json(user: &TestUser) -> Value {
    user.get("/export?format=json").await.expect_success()
}

async fn export_archive(user: &TestUser, query: &str) -> BTreeMap<String, String> {
    let bytes = user.get(&format!("/export?{query}")).await.bytes;
    let mut archive = ZipArchiveReader::open(Cursor::new(bytes)).await.unwrap();
    let mut files = BTreeMap::new();
    for index in 0..archive.cdrs().len() {
        let name = archive.cdrs()[index].insecure_file_name.as_bytes().to_vec();
        let mut content = String::new();
        archive
            .file(index)
            .await
            .unwrap()
            .read_to_string(&mut content)
            .await
            .unwrap();
        files.insert(String::from_utf8(name).unwrap(), content);
    }
    files
}

fn select_fields(rows: &Value, names: &[&str]) -> Value {
    let select = |row: &Value| {
        names
            .iter()
            .map(|name| row[name].clone())
            .collect::<Value>()
    };
    rows.as_array().unwrap().iter().map(select).collect()
}

#[actix_web::test]
async fn exports_every_table_that_is_not_internal() {
    let app = TestApp::start().await;
    let export = export_json(&SampleShop::create(&app).await.merchant).await;

    for table in app
        .list_tables()
        .await
        .iter()
        .filter_map(|table| table.strip_prefix("public."))
    {
        if !INTERNAL_TABLES.split(' ').any(|name| name == table) {
            let entry = EXPORTED_TABLES.iter().find(|(name, _)| *name == table);
            let (_, entity) = entry.unwrap_or_else(|| panic!("table {table} is not exported"));
            assert!(export[entity][0].is_object(), "{entity} has no row");
        }
    }
    assert_eq!(
        select_fields(&export["Shareholder"], &["name"]),
        json!([["Partner Pierre"]])
    );
}

#[actix_web::test]
async fn derives_paid_amounts_and_statuses_without_void_payments() {
    let app = TestApp::start().await;
    let shop = SampleShop::create(&app).await;

    let export = export_json(&shop.merchant).await;
    let customer_export = export_json(&shop.customer).await;

    assert_eq!(
        select_fields(
            &export["Invoice"],
            &["months", "monthly", "paid", "remaining", "status"]
        ),
        json!([
            [4, "110", "150", "290", "active"],
            [4, "110", "440", "0", "settled"]
        ])
    );
    assert_eq!(
        select_fields(&customer_export["Installment"], &["seq", "paid", "status"]),
        json!([
            [1, "110", "paid"],
            [2, "40", "overdue"],
            [3, "0", "pending"],
            [4, "0", "pending"]
        ])
    );
    assert_eq!(
        select_fields(&export["FreeDebt"], &["remaining", "status"]),
        json!([["33.334", "open"]])
    );
}

#[actix_web::test]
async fn shows_write_off_to_staff_and_closure_to_customer() {
    let shop = TestShop::open().await;
    let rep = shop.add_rep(REP_PHONE).await;
    let customer = shop.sign_in(CUSTOMER_PHONE).await;
    let debt = shop.customer.build_debt();
    let write_offs = [(&shop.sale, "1100"), (&debt, "50")].map(|(target, amount)| {
        shop.merchant
            .build_receipt(target, amount)
            .with(json!({ "kind": "write_off" }))
    });
    shop.merchant.accept(&debt).await;
    shop.merchant.accept_all(&write_offs).await;

    for (device, status) in [
        (&shop.merchant, "written_off"),
        (&rep, "written_off"),
        (&customer, "closed"),
    ] {
        let export = export_json(&device.user).await;

        for entity in ["Invoice", "FreeDebt"] {
            assert_eq!(
                select_fields(&export[entity], &["remaining", "status"]),
                json!([["0", status]])
            );
        }
    }
}

#[actix_web::test]
async fn derives_capital_per_currency() {
    let app = TestApp::start().await;

    let export = export_json(&SampleShop::create(&app).await.merchant).await;

    assert_eq!(
        select_fields(
            &export["Capital"],
            &["currency", "amount", "merchantAmount", "shareholderAmount"]
        ),
        json!([["JOD", "0", "0", "0"], ["USD", "5649.5", "4700", "949.5"]])
    );
}

#[actix_web::test]
async fn exports_only_what_role_may_read() {
    let app = TestApp::start().await;
    let shop = SampleShop::create(&app).await;
    let merchant_texts = [
        "312.75",
        "5000",
        "Other Omar",
        "Zarqa",
        "0098765432",
        "Typed twice",
        "My question",
    ];

    let rep_export = export_json(&shop.rep).await;
    let customer_export = export_json(&shop.customer).await.to_string();
    let other_shop_export = export_json(&app.open_shop("+962790000001").await).await;

    assert_eq!(
        select_fields(&rep_export["Customer"], &["name"]),
        json!([["سامي خليل"]])
    );
    assert_eq!(
        select_fields(&rep_export["DeviceSession"], &["role"]),
        json!([["rep"]])
    );
    assert_eq!(rep_export["Capital"], json!([]));
    for text in merchant_texts.map(|text| format!("\"{text}")) {
        assert!(
            !rep_export.to_string().contains(&text) && !customer_export.contains(&text),
            "{text}"
        );
    }
    assert!(!customer_export.contains("Private note") && !customer_export.contains("Will pay"));
    assert_eq!(other_shop_export["Customer"], json!([]));
}

#[actix_web::test]
async fn writes_csv_with_arabic_and_phones_intact_and_no_formula() {
    let app = TestApp::start().await;

    let files = export_archive(&SampleShop::create(&app).await.merchant, "format=csv").await;

    let text = &files["Customer.csv"];
    assert!(text.starts_with("\u{FEFF}id,name,phone,notes,"));
    let expected_cells =
        ",سامي خليل,\u{200E}+962791000003,Private note,Sweileh,\u{200E}0098765432,\u{200E}=1+1,";
    assert!(text.contains(expected_cells), "{text}");
}

#[actix_web::test]
async fn has_csv_row_and_column_for_everything_in_json() {
    let app = TestApp::start().await;
    let merchant = SampleShop::create(&app).await.merchant;

    let files = export_archive(&merchant, "format=csv").await;

    for (entity, rows) in export_json(&merchant).await.as_object().unwrap() {
        let rows = rows.as_array().unwrap();
        let mut reader = csv::Reader::from_reader(files[&format!("{entity}.csv")].as_bytes());
        let columns = reader.headers().unwrap().clone();
        assert_eq!(
            reader.records().map(Result::unwrap).count(),
            rows.len(),
            "{entity}"
        );
        for field in rows.iter().flat_map(|row| row.as_object().unwrap().keys()) {
            assert!(
                columns
                    .iter()
                    .any(|column| column.split('.').next() == Some(field)),
                "{entity}.{field}"
            );
        }
    }
}

#[actix_web::test]
async fn adds_attachments_and_lists_those_not_uploaded() {
    let app = TestApp::start().await;
    let (shop, _) = create_shop_with_upload(&app).await;

    let files = export_archive(&shop.merchant, "format=json&attachments=true").await;

    assert_eq!(
        files[&format!("attachments/{RECEIPT_ATTACHMENT_ID}.pdf")].as_bytes(),
        PDF_BYTES
    );
    assert_eq!(
        files["attachments/missing.txt"],
        ID_PHOTO_ATTACHMENT_ID.to_string()
    );
    assert_eq!(
        serde_json::from_str::<Value>(&files["wafi.json"]).unwrap(),
        export_json(&shop.merchant).await
    );
}

#[actix_web::test]
async fn queues_export_while_every_permit_is_taken() {
    let app = TestApp::start().await;
    let merchant = app.open_shop("+962790000001").await;
    let semaphore = &app.state.export_permits;
    let permit_count = u32::try_from(semaphore.available_permits()).unwrap();
    let permits = semaphore.acquire_many(permit_count).await.unwrap();

    let request = merchant.build_request(Method::GET, "/export");
    let response = request.send().await.unwrap();
    drop(permits);

    let export: Value = response.json().await.unwrap();
    assert_eq!(export["Shop"][0]["name"], "Al Noor Appliances");
}
