//! Starts the real application with stand-ins, on a free port and a database of its own.

mod client;
mod database;
mod production;
pub mod sample_shop;
mod storage;
mod wait;

use std::net::TcpListener;
use std::sync::{Arc, Mutex};

use actix_web::HttpServer;
use actix_web::web::Data;
use chrono::{DateTime, TimeDelta, Utc};
use serde_json::{Value, json};
use tempfile::TempDir;
use uuid::Uuid;
use wafi_dev::stand_ins::{MessageLog, create_services};
use wafi_protocol::accounts::{AccountSummary, Session};
use wafi_server::http::{create_app, run_server};
use wafi_server::services::{Clock, Services};
use wafi_server::state::{AppState, Settings};

pub use client::{ApiClient, ApiResponse, send_request};
pub use database::TestDatabase;
pub use production::build_server_command;
pub use wait::wait_until;

/// Noon in Amman.
pub const START_TIME: &str = "2026-03-15T09:00:00Z";

/// Stands still at `START_TIME` until a test moves it.
pub struct TestClock(Mutex<DateTime<Utc>>);

impl TestClock {
    pub fn advance(&self, duration: TimeDelta) {
        *self.0.lock().unwrap() += duration;
    }
}

impl Clock for TestClock {
    fn now(&self) -> DateTime<Utc> {
        *self.0.lock().unwrap()
    }
}

pub struct TestApp {
    pub state: Data<AppState>,
    pub clock: Arc<TestClock>,
    pub messages: Arc<MessageLog>,
    pub file_directory: TempDir,
    pub database: TestDatabase,
    client: ApiClient,
}

/// A signed-in account. It dereferences to its HTTP client.
pub struct TestUser {
    pub account: AccountSummary,
    pub client: ApiClient,
}

impl std::ops::Deref for TestUser {
    type Target = ApiClient;

    fn deref(&self) -> &ApiClient {
        &self.client
    }
}

impl TestApp {
    pub async fn start() -> Self {
        Self::start_with(|_, _| {}).await
    }

    pub async fn start_with(configure: impl FnOnce(&mut Settings, &mut Services)) -> Self {
        let database = TestDatabase::create().await;
        let file_directory = TempDir::new().unwrap();
        let messages = Arc::new(MessageLog::default());
        let clock = Arc::new(TestClock(Mutex::new(START_TIME.parse().unwrap())));
        let mut settings = wafi_dev::create_settings(database.url());
        let mut services = create_services(messages.clone(), file_directory.path().into());
        services.clock = clock.clone();
        configure(&mut settings, &mut services);
        let state = Data::new(AppState::connect(settings, services).await.unwrap());

        let listener = TcpListener::bind("127.0.0.1:0").unwrap();
        let base_url = format!("http://{}", listener.local_addr().unwrap());
        let app_state = state.clone();
        let server = HttpServer::new(move || create_app(app_state.clone()))
            .workers(1)
            .disable_signals()
            .listen(listener)
            .unwrap()
            .run();
        actix_web::rt::spawn(run_server(server, state.clone()));

        let client = ApiClient::new(base_url);
        Self {
            state,
            clock,
            messages,
            file_directory,
            database,
            client,
        }
    }

    pub fn anonymous(&self) -> &ApiClient {
        &self.client
    }

    /// Returns the code that was sent.
    pub async fn request_code(&self, destination: &str) -> String {
        let body = json!({ "destination": destination, "language": "en" });
        self.client.post("/auth/code", body).await.expect_success();
        self.messages.get_last_code(destination).await.unwrap()
    }

    pub async fn submit_code(&self, destination: &str, code: &str) -> ApiResponse {
        let body = json!({ "destination": destination, "code": code, "deviceName": "Test phone" });
        self.client.post("/auth/verify", body).await
    }

    /// Returns the `VerifyResponse`.
    pub async fn verify_destination(&self, destination: &str) -> Value {
        let code = self.request_code(destination).await;
        self.submit_code(destination, &code).await.expect_success()
    }

    /// Opens a new shop, whose default currency is JOD, and returns its merchant.
    pub async fn open_shop(&self, destination: &str) -> TestUser {
        let body = json!({
            "selectionToken": self.verify_destination(destination).await["selectionToken"],
            "id": Uuid::now_v7(),
            "name": "Al Noor Appliances",
            "ownerName": "Khaled Haddad",
            "defaultCurrency": "JOD",
            "deviceName": "Test phone",
        });
        let response = self.client.post("/shops", body).await.expect_success();
        let session: Session = serde_json::from_value(response).unwrap();
        TestUser {
            account: session.account,
            client: self.client.with_token(&session.token),
        }
    }

    /// Starts a new session of the only account of `destination`.
    pub async fn sign_in(&self, destination: &str) -> TestUser {
        let response = self.verify_destination(destination).await;
        let token = response["token"]
            .as_str()
            .expect("destination must have exactly one account");
        TestUser {
            account: serde_json::from_value(response["accounts"][0].clone()).unwrap(),
            client: self.client.with_token(token),
        }
    }
}
