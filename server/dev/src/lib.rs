//! Stand-ins for the server's outside services, shared by the dev binary and the tests.

pub mod routes;
pub mod stand_ins;

use wafi_server::rate_limit::RateLimits;
use wafi_server::state::Settings;

pub const DEFAULT_DATABASE_URL: &str = "postgres://postgres:postgres@127.0.0.1:5432/wafi_dev";

const MAX_REQUEST_COUNT: i32 = 1_000_000;

/// Settings with public keys, and rate limits that a test run does not reach.
pub fn create_settings(database_url: String) -> Settings {
    Settings {
        database_url,
        max_connection_count: 8,
        master_key: *b"wafi development master key 0001",
        token_secret: *b"wafi development token secret 01",
        rate_limits: RateLimits {
            codes_per_destination: MAX_REQUEST_COUNT,
            codes_per_address: MAX_REQUEST_COUNT,
            verifications_per_address: MAX_REQUEST_COUNT,
            shops_per_identity: MAX_REQUEST_COUNT,
            questions_per_shop: MAX_REQUEST_COUNT,
            exports_per_account: MAX_REQUEST_COUNT,
        },
        trusted_proxies: Vec::new(),
        web_directory: None,
    }
}
