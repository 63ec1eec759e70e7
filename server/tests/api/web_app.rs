use reqwest::Method;
use tempfile::TempDir;

use crate::harness::{TestApp, send_request};

const PAGE: &[u8] = b"<title>Wafi</title>";

async fn start_with_web_app() -> (TestApp, TempDir) {
    let directory = TempDir::new().unwrap();
    for (path, content) in [
        ("web/index.html", PAGE),
        ("web/assets/@evolu/sqlite3.0a1b.wasm", b"wasm"),
        ("web/.env", b"hidden"),
        ("outside.txt", b"outside"),
    ] {
        let path = directory.path().join(path);
        std::fs::create_dir_all(path.parent().unwrap()).unwrap();
        std::fs::write(path, content).unwrap();
    }
    let web_directory = directory.path().join("web");
    let app = TestApp::start_with(|settings, _| settings.web_directory = Some(web_directory)).await;
    (app, directory)
}

#[actix_web::test]
async fn serves_page_to_browser_on_every_screen_path() {
    let (app, _directory) = start_with_web_app().await;

    for path in ["/", "/customers/42", "/sessions"] {
        let request = app.anonymous().build_request(Method::GET, path);
        let response = send_request(request.header("Accept", "text/html,*/*")).await;

        assert_eq!(response.bytes, PAGE, "{path}");
        assert_eq!(response.headers["cache-control"], "no-store");
        let policy = response.headers["content-security-policy"]
            .to_str()
            .unwrap();
        assert!(policy.starts_with("default-src 'none'; script-src 'self' 'wasm-unsafe-eval';"));
    }
    app.anonymous()
        .get("/sessions")
        .await
        .assert_error(401, "token_expired");
}

#[actix_web::test]
async fn serves_hashed_asset_as_immutable() {
    let (app, _directory) = start_with_web_app().await;

    let response = app
        .anonymous()
        .get("/assets/%40evolu/sqlite3.0a1b.wasm")
        .await;

    assert_eq!(response.bytes, b"wasm");
    assert_eq!(response.headers["content-type"], "application/wasm");
    assert_eq!(
        response.headers["cache-control"],
        "public, max-age=31536000, immutable"
    );
}

#[actix_web::test]
async fn serves_no_missing_hidden_or_outside_file() {
    let (app, _directory) = start_with_web_app().await;

    for path in [
        "/assets/missing.js",
        "/assets",
        "/.env",
        "/..%2Foutside.txt",
        "/%00",
    ] {
        app.anonymous()
            .get(path)
            .await
            .assert_error(404, "not_found");
    }
}
