use std::time::Duration;

use tokio::process::Command;

use crate::harness::{TestApp, build_server_command};

/// No server can listen on port 0.
const UNREACHABLE_DATABASE_URL: &str = "postgres://wafi:hunter2@127.0.0.1:0/wafi";

async fn read_startup_error(command: &mut Command) -> String {
    let output = tokio::time::timeout(Duration::from_secs(60), command.output()).await;
    let output = output.expect("server must refuse to start").unwrap();
    assert!(!output.status.success());
    String::from_utf8(output.stderr).unwrap()
}

#[actix_web::test]
async fn refuses_missing_weak_or_malformed_settings_without_quoting_them() {
    for (name, value) in [
        ("WAFI_MASTER_KEY", ""),
        ("WAFI_MASTER_KEY", "changeme"),
        (
            "WAFI_MASTER_KEY",
            "//////////////////////////////////////////8=",
        ),
        // Base64 of 32 typed letters and digits.
        (
            "WAFI_MASTER_KEY",
            "YWJjZGVmZ2hpamtsbW5vcHFyc3R1dnd4eXowMTIzNDU=",
        ),
        ("WAFI_TOKEN_SECRET", ""),
        ("WAFI_SMTP_URL", "smtp://wafi:hunter2@mail.example.com"),
        ("WAFI_SMS_ADDRESS_TEMPLATE", "sms@example.com"),
        ("WAFI_S3_SECRET_ACCESS_KEY", ""),
        ("WAFI_TRUSTED_PROXIES", "everyone"),
        ("WAFI_WEB_DIRECTORY", "/nonexistent"),
    ] {
        let error =
            read_startup_error(build_server_command(UNREACHABLE_DATABASE_URL).env(name, value))
                .await;

        assert!(error.contains(name), "{error}");
        assert!(value.is_empty() || !error.contains(value), "{error}");
    }
}

#[actix_web::test]
async fn explains_unreachable_database_without_its_password() {
    let error = read_startup_error(&mut build_server_command(UNREACHABLE_DATABASE_URL)).await;

    assert!(
        error.contains("Start PostgreSQL, or set DATABASE_URL"),
        "{error}"
    );
    assert!(!error.contains("hunter2"));
}

#[actix_web::test]
async fn refuses_master_key_of_another_database() {
    let app = TestApp::start().await;
    app.open_shop("+962791234567").await;

    let error = read_startup_error(&mut build_server_command(&app.database.url())).await;

    assert!(error.contains("WAFI_MASTER_KEY is not the key"), "{error}");
}
