//! The production binary with a valid configuration.

use std::process::Stdio;

use tokio::process::Command;

const MASTER_KEY: &str = "3q0Zb1m8yVtKf7uRw2XhP9cLs5JdN4aGe6TiO+ByUvM=";

/// SMTP and S3 are not contacted at start; a test that uses one sets its address.
pub fn build_server_command(database_url: &str) -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_wafi-server"));
    command
        .arg("serve")
        .env_clear()
        .stdin(Stdio::null())
        .kill_on_drop(true)
        .envs([
            ("DATABASE_URL", database_url),
            ("WAFI_PORT", "0"),
            ("WAFI_MASTER_KEY", MASTER_KEY),
            (
                "WAFI_TOKEN_SECRET",
                "Hk7pW2zQ9rXe4VnB8sLc1YfM6tGa3JdU0oRi5KwN/xE=",
            ),
            ("WAFI_SMTP_URL", "smtp://127.0.0.1:0"),
            ("WAFI_MAIL_FROM", "Wafi <codes@example.com>"),
            ("WAFI_SMS_ADDRESS_TEMPLATE", "{digits}@sms.example.com"),
            ("WAFI_S3_ENDPOINT", "http://127.0.0.1:0"),
            ("WAFI_S3_REGION", "garage"),
            ("WAFI_S3_BUCKET", "wafi"),
            ("WAFI_S3_ACCESS_KEY_ID", "unused"),
            ("WAFI_S3_SECRET_ACCESS_KEY", "unused"),
        ]);
    command
}
