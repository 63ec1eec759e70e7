//! Every route and mutation type, for every kind of caller. The OpenAPI description lists them, so
//! adding one without a row fails.

use std::collections::BTreeSet;

use reqwest::Method;
use serde_json::{Value, json};
use uuid::Uuid;
use wafi_server::openapi::describe_api;

use super::support::*;
use crate::harness::{ApiClient, send_request};

/// The statuses for no token, another shop's merchant, a customer, a representative and the
/// merchant. The requests are made in this order, so the rows that end a session come last.
const ROUTE_ROWS: [(&str, [u16; 5]); 22] = [
    ("GET /health", [200; 5]),
    ("GET /live", [400; 5]),
    ("POST /auth/code", [200; 5]),
    ("POST /auth/verify", [400; 5]),
    ("POST /auth/select", [401; 5]),
    ("POST /shops", [401; 5]),
    ("POST /devices", [401, 200, 200, 200, 200]),
    ("GET /sync", [401, 200, 200, 200, 200]),
    ("POST /sync", [401, 200, 200, 200, 200]),
    ("POST /payments", [401, 200, 200, 200, 200]),
    ("POST /sync/held", [401, 403, 403, 403, 403]),
    ("PUT /push-token", [401, 204, 204, 204, 204]),
    ("PUT /attachments/{id}", [401, 404, 404, 404, 204]),
    ("GET /attachments/{id}", [401, 404, 404, 404, 200]),
    ("GET /export", [401, 200, 200, 200, 200]),
    ("POST /chat/{thread}", [401, 200, 403, 403, 200]),
    ("GET /account/identities", [401, 200, 200, 200, 200]),
    ("POST /account/identities", [401, 400, 403, 403, 400]),
    ("GET /sessions", [401, 200, 403, 403, 200]),
    ("DELETE /sessions/{id}", [401, 404, 403, 403, 204]),
    ("POST /auth/sign-out", [401, 204, 204, 204, 204]),
    ("DELETE /account", [401, 204, 204, 204, 204]),
];
const REP_MUTATION_TYPES: [&str; 3] =
    ["attachment.create", "contact_note.create", "receipt.create"];
const CUSTOMER_MUTATION_TYPES: [&str; 1] = ["notification.read"];

fn get_type(mutation: &TestMutation) -> &str {
    mutation.0["type"].as_str().unwrap()
}

#[test]
fn has_a_row_for_every_route() {
    let description = serde_json::to_value(describe_api()).unwrap();
    let mut routes = BTreeSet::new();
    for (path, operations) in description["paths"].as_object().unwrap() {
        routes.extend(
            operations
                .as_object()
                .unwrap()
                .keys()
                .map(|method| format!("{} {path}", method.to_uppercase())),
        );
    }

    assert_eq!(
        BTreeSet::from(ROUTE_ROWS.map(|(route, _)| route.to_owned())),
        routes
    );
}

/// One body with the fields of every JSON route.
fn build_body(device_code: &str) -> Value {
    // Five wrong codes would lock a shared one.
    let destination = format!("{}@example.com", Uuid::new_v4());
    json!({
        "destination": destination, "language": "en", "code": "000000x", "deviceName": "Phone",
        "selectionToken": "invalid", "accountId": Uuid::nil(), "id": Uuid::nil(), "name": "Shop", "ownerName": "Owner",
        "defaultCurrency": "JOD", "deviceCode": device_code, "mutations": [], "mutation": {}, "token": "device token",
        "platform": "ios", "question": "Hello", "history": [],
        "summary": { "today": TODAY, "customerCount": 0, "currencies": [] },
    })
}

async fn call_route(client: &ApiClient, route: &str, device_code: &str) -> u16 {
    let (method, path) = route.split_once(' ').unwrap();
    let request = client.build_request(method.parse::<Method>().unwrap(), path);
    let request = match method {
        "PUT" if path.starts_with("/attachments") => request.body("%PDF-1.7\n"),
        "POST" | "PUT" => request.json(&build_body(device_code)),
        _ => request,
    };
    send_request(request).await.status
}

#[actix_web::test]
async fn answers_every_route_by_role() {
    let shop = TestShop::open().await;
    let id_photo = shop.customer.build_attachment("customer");
    shop.merchant.accept(&id_photo).await;
    let session_id = shop.find_session_id(&shop.add_rep(REP_PHONE).await).await;
    shop.app.open_shop(OTHER_PHONE).await;
    let sign_in_all = async || {
        let mut devices = Vec::new();
        for phone in [OTHER_PHONE, CUSTOMER_PHONE, REP_PHONE, MERCHANT_PHONE] {
            devices.push(shop.sign_in(phone).await);
        }
        devices
    };
    let mut devices = sign_in_all().await;

    let mut actual_rows = Vec::new();
    for (route, _) in ROUTE_ROWS {
        let id = if route.contains("/sessions") {
            &session_id
        } else {
            id_photo.id().as_str().unwrap()
        };
        let concrete_route = route.replace("{id}", id).replace("{thread}", "assistant");
        let mut statuses = [call_route(shop.app.anonymous(), &concrete_route, "A").await; 5];
        for (status, device) in statuses[1..].iter_mut().zip(&devices) {
            *status = call_route(&device.user, &concrete_route, &device.code).await;
        }
        actual_rows.push((route, statuses));
        if route == "POST /auth/sign-out" {
            devices = sign_in_all().await;
        }
    }

    assert_eq!(actual_rows, ROUTE_ROWS);
}

#[actix_web::test]
async fn accepts_every_mutation_type_from_the_merchant() {
    let scenario = Scenario::prepare().await;
    let description = serde_json::to_value(describe_api()).unwrap();
    let variants = description["components"]["schemas"]["Mutation"]["oneOf"]
        .as_array()
        .unwrap();
    let all_types: BTreeSet<&str> = variants
        .iter()
        .map(|variant| variant["properties"]["type"]["enum"][0].as_str().unwrap())
        .collect();

    assert_eq!(
        BTreeSet::from_iter(scenario.mutations.iter().map(get_type)),
        all_types
    );
    scenario.shop.merchant.accept_all(&scenario.mutations).await;
}

/// Sends each mutation as `device` just before the merchant applies it, and returns the types that
/// were not forbidden.
async fn list_permitted_types(scenario: &Scenario, device: &TestDevice) -> Vec<String> {
    let mut permitted_types = BTreeSet::new();
    for mutation in &scenario.mutations {
        let mut attempt = mutation.to_retry();
        if get_type(mutation).ends_with(".create") {
            attempt = attempt.with(json!({ "id": Uuid::now_v7(), "number": device.take_number() }));
        }
        if let Some(amount) = attempt.0.pointer_mut("/payload/payments/0/amount") {
            *amount = json!("999999");
        }
        if device.push([&attempt]).await != ["forbidden"] {
            permitted_types.insert(get_type(mutation).to_owned());
        }
        scenario.shop.merchant.accept(mutation).await;
    }
    Vec::from_iter(permitted_types)
}

#[actix_web::test]
async fn permits_representative_only_its_mutation_types() {
    let scenario = Scenario::prepare().await;

    assert_eq!(
        list_permitted_types(&scenario, &scenario.rep).await,
        REP_MUTATION_TYPES
    );
}

#[actix_web::test]
async fn permits_customer_only_its_mutation_types() {
    let scenario = Scenario::prepare().await;
    let customer = scenario.shop.sign_in(CUSTOMER_PHONE).await;

    assert_eq!(
        list_permitted_types(&scenario, &customer).await,
        CUSTOMER_MUTATION_TYPES
    );
}

#[actix_web::test]
async fn lets_second_shop_change_nothing_with_any_mutation() {
    let scenario = Scenario::prepare().await;
    let merchant = &scenario.shop.merchant;
    let outsider = TestDevice::open_shop(&scenario.shop.app, OTHER_PHONE).await;

    for mutation in &scenario.mutations {
        let records_before = merchant.pull().await["records"].take();
        let result = outsider.send(mutation).await;

        assert_eq!(
            merchant.pull().await["records"],
            records_before,
            "{}",
            get_type(mutation)
        );
        assert_eq!(result["rejection"].get("amount"), None, "{result}");
        merchant.accept(mutation).await;
    }
}
