//! Every field of every mutation type, with values of the wrong type or past a limit.

use serde_json::{Value, json};
use uuid::Uuid;

use super::support::*;

/// No field accepts these.
fn list_malformed_values() -> Vec<Value> {
    vec![
        json!(1.5),
        json!([[]]),
        json!("a".repeat(4_001)),
        json!(" "),
    ]
}

/// Some fields accept these.
fn list_boundary_values() -> Vec<Value> {
    let texts = [
        "0",
        "999999999.999",
        "0.001",
        "a\0b",
        "image/\0",
        "0000-01-01",
        "+262142-12-31",
        "2999-12-31",
    ];
    let others = [
        Value::Null,
        json!([]),
        json!(-1),
        json!(i32::MAX),
        json!(Uuid::nil()),
    ];
    texts.map(Value::from).into_iter().chain(others).collect()
}

/// The JSON pointers below `pointer`, with the first item standing for its array.
fn list_pointers(value: &Value, pointer: &str) -> Vec<String> {
    let children: Vec<(String, &Value)> = match value {
        Value::Object(fields) => (fields.iter())
            .map(|(name, child)| (format!("{pointer}/{name}"), child))
            .collect(),
        Value::Array(items) => {
            Vec::from_iter(items.first().map(|item| (format!("{pointer}/0"), item)))
        }
        _ => Vec::new(),
    };
    (children.into_iter())
        .flat_map(|(pointer, child)| [list_pointers(child, &pointer), vec![pointer]].concat())
        .collect()
}

fn list_variants(mutation: &TestMutation, values: &[Value]) -> Vec<TestMutation> {
    let mut variants = Vec::new();
    for pointer in list_pointers(&mutation.0["payload"], "/payload") {
        for value in values {
            let mut variant = mutation.to_retry();
            *variant.0.pointer_mut(&pointer).unwrap() = value.clone();
            variants.push(variant);
        }
    }
    variants
}

#[actix_web::test]
async fn rejects_malformed_value_in_any_field_and_stores_nothing() {
    let Scenario {
        shop, mutations, ..
    } = Scenario::prepare().await;
    let page = shop.merchant.pull().await;

    for mutation in &mutations {
        let variants = list_variants(mutation, &list_malformed_values());

        let results = shop.merchant.push(&variants).await;

        assert!(
            results.iter().all(|result| result == "invalid_payload"),
            "{}: {results:?}",
            mutation.0["type"]
        );
    }
    assert_eq!(shop.merchant.pull_after(&page).await["records"], json!([]));
}

/// A server error would block the device's queue, and an unreadable record the whole shop's pulls.
#[actix_web::test]
async fn answers_boundary_value_in_any_field_and_keeps_the_shop_readable() {
    let Scenario {
        shop,
        rep,
        mutations,
    } = Scenario::prepare().await;

    for mutation in &mutations {
        let mut variants = list_variants(mutation, &list_boundary_values());
        variants.push(mutation.clone());

        assert_eq!(shop.merchant.push(&variants).await.len(), variants.len());
    }

    for user in [&shop.merchant.user, &rep.user] {
        assert_eq!(user.get("/sync").await.status, 200);
        assert_eq!(
            user.get("/export").await.body["Shop"][0]["timeZone"],
            "Asia/Amman"
        );
    }
}
