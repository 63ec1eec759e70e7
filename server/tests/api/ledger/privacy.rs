//! Searches raw responses and tables for what must not be in them.

use serde_json::Value;
use sqlx::AssertSqlSafe;

use super::support::*;

const MERCHANT_ONLY_TEXTS: [&str; 20] = [
    "864.27",
    "90817.63",
    "7531.19",
    "Layla Mansour",
    "+962790000006",
    "Washing machine",
    "Private offer",
    "Petra Trading",
    "Huda Saleh",
    "Zaid Awadi",
    "Nour Qasem",
    "9851037264",
    "Identity card",
    "Dented door",
    "Paid by brother",
    "Borrowed for rent",
    "Entered by mistake",
    "Goods returned",
    "Salary delayed",
    "Counted twice",
];
const STAFF_ONLY_TEXTS: [&str; 7] = [
    "Pays late",
    "Fadi Jaber",
    "Promised Sunday",
    "Omar Nasser",
    "Scanned page",
    "write_off",
    "repId",
];

async fn apply_scenario() -> Scenario {
    let scenario = Scenario::prepare().await;
    scenario.shop.merchant.accept_all(&scenario.mutations).await;
    scenario
}

fn find_texts<'a>(haystack: &Value, texts: &[&'a str]) -> Vec<&'a str> {
    let haystack = haystack.to_string();
    texts
        .iter()
        .copied()
        .filter(|text| haystack.contains(text))
        .collect()
}

#[actix_web::test]
async fn gives_merchant_every_record_type_and_text() {
    let page = apply_scenario().await.shop.merchant.pull().await;

    assert_eq!(list_record_types(&page).len(), 18);
    assert_eq!(find_texts(&page, &MERCHANT_ONLY_TEXTS), MERCHANT_ONLY_TEXTS);
    assert_eq!(find_texts(&page, &STAFF_ONLY_TEXTS), STAFF_ONLY_TEXTS);
}

#[actix_web::test]
async fn gives_representative_no_cost_capital_or_other_customer() {
    let page = apply_scenario().await.rep.pull().await;

    let expected_types = [
        "attachment",
        "contact_note",
        "customer",
        "debt",
        "invoice",
        "ledger_entry",
        "receipt",
        "representative",
        "shop",
    ];
    assert_eq!(list_record_types(&page), expected_types);
    assert_eq!(find_texts(&page, &MERCHANT_ONLY_TEXTS), [""; 0]);
    assert_eq!(
        pluck(page["tombstones"].as_array().unwrap(), "/type"),
        serde_json::json!(["invoice"])
    );
}

#[actix_web::test]
async fn gives_customer_no_note_cost_or_other_recipient() {
    let scenario = apply_scenario().await;

    let page = scenario.shop.sign_in(CUSTOMER_PHONE).await.pull().await;

    let expected_types = [
        "clearance",
        "customer",
        "debt",
        "invoice",
        "news",
        "notification",
        "receipt",
        "shop",
    ];
    assert_eq!(list_record_types(&page), expected_types);
    let hidden_texts = [
        MERCHANT_ONLY_TEXTS.as_slice(),
        &STAFF_ONLY_TEXTS,
        &["customerIds", "payment_rejected"],
    ]
    .concat();
    assert_eq!(find_texts(&page, &hidden_texts), [""; 0]);
}

#[actix_web::test]
async fn gives_second_shop_nothing_of_the_first() {
    let scenario = apply_scenario().await;

    let page = TestDevice::open_shop(&scenario.shop.app, OTHER_PHONE)
        .await
        .pull()
        .await;

    assert_eq!(page["records"].as_array().unwrap().len(), 1);
    assert_ne!(
        page["records"][0]["data"]["id"],
        scenario.shop.merchant.user.account.shop_id.to_string()
    );
}

#[actix_web::test]
async fn stores_no_name_phone_or_note_in_plain_text() {
    let scenario = apply_scenario().await;
    let pool = &scenario.shop.app.state.pool;
    let tables: Vec<String> =
        sqlx::query_scalar("SELECT schemaname || '.' || tablename FROM pg_tables WHERE schemaname IN ('public', 'apalis')")
            .fetch_all(pool)
            .await
            .unwrap();
    let mut dump = String::new();
    for table in tables {
        let sql = AssertSqlSafe(format!("SELECT source::text FROM {table} AS source"));
        dump.extend(
            sqlx::query_scalar::<_, String>(sql)
                .fetch_all(pool)
                .await
                .unwrap(),
        );
    }

    assert!(dump.contains("A-0001"));
    let other_texts = [
        "Sami Khatib",
        "Rana Odeh",
        "Refrigerator",
        "Rainbow Street",
        "Who owes",
        "Sold the land",
        "96279000000",
    ];
    // Amounts are plain, and a bytea column is dumped in hexadecimal.
    for text in [
        &MERCHANT_ONLY_TEXTS[3..],
        &STAFF_ONLY_TEXTS[..5],
        &other_texts,
    ]
    .concat()
    {
        let hexadecimal: String = text.bytes().map(|byte| format!("{byte:02x}")).collect();
        assert!(
            !dump.contains(text) && !dump.contains(&hexadecimal),
            "{text}"
        );
    }
}
