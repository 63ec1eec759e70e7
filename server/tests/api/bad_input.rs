use reqwest::Method;
use serde_json::Value;
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::TcpStream;
use wafi_server::openapi::describe_api;

use crate::harness::{ApiClient, TestApp, send_request};

/// The method and path of every route that takes a JSON body.
fn list_json_routes() -> Vec<(Method, String)> {
    let description = serde_json::to_value(describe_api()).unwrap();
    let mut routes = Vec::new();
    for (path, operations) in description["paths"].as_object().unwrap() {
        for (method, operation) in operations.as_object().unwrap() {
            if operation["requestBody"]["content"]["application/json"] != Value::Null {
                routes.push((
                    method.to_uppercase().parse().unwrap(),
                    path.replace("{thread}", "assistant"),
                ));
            }
        }
    }
    routes
}

/// Sends the head of a request alone and returns the status line. A client that also sent the body
/// could see the connection reset before it read the answer.
async fn announce_body(
    client: &ApiClient,
    method: Method,
    path: &str,
    byte_count: usize,
) -> String {
    let address = client.base_url.trim_start_matches("http://");
    let mut stream = BufReader::new(TcpStream::connect(address).await.unwrap());
    let head = format!(
        "{method} {path} HTTP/1.1\r\nHost: {address}\r\nAuthorization: Bearer {}\r\n\
         Content-Type: application/json\r\nContent-Length: {byte_count}\r\n\r\n",
        client.token.as_ref().unwrap()
    );
    stream.write_all(head.as_bytes()).await.unwrap();
    let mut status_line = String::new();
    stream.read_line(&mut status_line).await.unwrap();
    status_line
}

#[actix_web::test]
async fn rejects_malformed_body_on_every_route() {
    let app = TestApp::start().await;
    let merchant = app.open_shop("+962791234567").await;
    let nested_body = format!("{{\"unknown\":{}", "[".repeat(100_000));
    let bodies = [
        b"".as_slice(),
        b"{",
        b"{}",
        b"null",
        b"\xff\xfe",
        nested_body.as_bytes(),
    ];
    let routes = list_json_routes();
    assert!(routes.len() >= 7);

    for (method, path) in routes {
        for body in bodies {
            let request = merchant
                .build_request(method.clone(), &path)
                .header("Content-Type", "application/json");
            let response = send_request(request.body(body.to_vec())).await;

            response.assert_error(400, "invalid_request");
        }
    }
}

#[actix_web::test]
async fn rejects_body_above_four_megabytes_on_every_route() {
    let app = TestApp::start().await;
    let merchant = app.open_shop("+962791234567").await;

    for (method, path) in list_json_routes() {
        let status_line = announce_body(&merchant, method, &path, 4 * 1024 * 1024 + 1).await;

        assert!(status_line.contains(" 413 "), "{path}: {status_line}");
    }
}

#[actix_web::test]
async fn answers_unknown_route_and_malformed_id_with_codes() {
    let app = TestApp::start().await;
    let merchant = app.open_shop("+962791234567").await;

    merchant
        .get("/unknown")
        .await
        .assert_error(404, "not_found");
    merchant
        .delete("/sessions/42")
        .await
        .assert_error(400, "invalid_request");
}
