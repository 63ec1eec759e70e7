use std::future::pending;
use std::sync::Arc;
use std::sync::atomic::{AtomicUsize, Ordering};
use std::time::Duration;

use anyhow::{Result, ensure};
use async_trait::async_trait;
use futures_util::future::{join_all, join3};
use reqwest::Method;
use serde_json::json;
use uuid::Uuid;
use wafi_protocol::values::Language;
use wafi_server::accounts::Destination;
use wafi_server::services::{
    AiAnswerer, CodeSender, FileKey, FileStore, Prompt, PushMessage, PushOutcome, PushSender,
    SmtpCodeSender,
};

use crate::attachments::build_attachment_path;
use crate::chat::build_chat_request;
use crate::harness::sample_shop::{CUSTOMER_ID, PDF_BYTES, RECEIPT_ATTACHMENT_ID, SampleShop};
use crate::harness::{TestApp, wait_until};
use crate::ledger::support::{self, TestShop};

const HANGING_DESTINATION: &str = "hangs@example.com";

/// Never answers, except to send the codes that sign the sample shop in.
struct HangingService {
    code_sender: Arc<dyn CodeSender>,
    call_count: Arc<AtomicUsize>,
}

impl HangingService {
    async fn hang<T>(&self) -> T {
        self.call_count.fetch_add(1, Ordering::SeqCst);
        pending().await
    }
}

#[async_trait]
impl CodeSender for HangingService {
    async fn send_code(
        &self,
        destination: &Destination,
        code: &str,
        language: Language,
    ) -> Result<()> {
        match destination.as_str() {
            HANGING_DESTINATION => self.hang().await,
            _ => {
                self.code_sender
                    .send_code(destination, code, language)
                    .await
            }
        }
    }
}

#[async_trait]
impl AiAnswerer for HangingService {
    async fn answer_prompt(&self, _: &Prompt) -> Result<String> {
        self.hang().await
    }
}

#[async_trait]
impl PushSender for HangingService {
    async fn send_push(&self, _: &PushMessage) -> Result<PushOutcome> {
        self.hang().await
    }
}

#[async_trait]
impl FileStore for HangingService {
    async fn put_file(&self, _: FileKey, _: Vec<u8>) -> Result<()> {
        self.hang().await
    }

    async fn get_file(&self, _: FileKey) -> Result<Option<Vec<u8>>> {
        self.hang().await
    }

    async fn delete_file(&self, _: FileKey) -> Result<()> {
        self.hang().await
    }

    async fn delete_shop_files(&self, _: Uuid) -> Result<()> {
        self.hang().await
    }
}

/// Fails its first call, and stores nothing.
#[derive(Default)]
struct RecoveringFileStore {
    call_count: AtomicUsize,
}

impl RecoveringFileStore {
    fn record_call(&self) -> Result<()> {
        ensure!(
            self.call_count.fetch_add(1, Ordering::SeqCst) > 0,
            "connection refused"
        );
        Ok(())
    }
}

#[async_trait]
impl FileStore for RecoveringFileStore {
    async fn put_file(&self, _: FileKey, _: Vec<u8>) -> Result<()> {
        self.record_call()
    }

    async fn get_file(&self, _: FileKey) -> Result<Option<Vec<u8>>> {
        self.record_call().map(|()| None)
    }

    async fn delete_file(&self, _: FileKey) -> Result<()> {
        self.record_call()
    }

    async fn delete_shop_files(&self, _: Uuid) -> Result<()> {
        self.record_call()
    }
}

async fn start_with_recovering_store() -> (TestApp, SampleShop, Arc<RecoveringFileStore>) {
    let store = Arc::new(RecoveringFileStore::default());
    let app = TestApp::start_with(|_, services| services.file_store = store.clone()).await;
    let shop = SampleShop::create(&app).await;
    (app, shop, store)
}

async fn start_with_hanging_services(call_count: &Arc<AtomicUsize>) -> TestApp {
    TestApp::start_with(|_, services| {
        let service = Arc::new(HangingService {
            code_sender: services.code_sender.clone(),
            call_count: call_count.clone(),
        });
        services.code_sender = service.clone();
        services.file_store = service.clone();
        services.push_sender = Some(service.clone());
        services.ai_answerer = Some(service);
    })
    .await
}

#[actix_web::test]
async fn syncs_while_more_requests_hang_than_pool_has_connections() {
    let call_count = Arc::new(AtomicUsize::new(0));
    let app = start_with_hanging_services(&call_count).await;
    let shop = SampleShop::create(&app).await;
    let path = build_attachment_path(RECEIPT_ATTACHMENT_ID);
    let pool_size = app.state.pool.options().get_max_connections() as usize;
    let hanging_requests = join_all((0..pool_size).map(|_| {
        join3(
            shop.merchant.post(
                "/auth/code",
                json!({ "destination": HANGING_DESTINATION, "language": "en" }),
            ),
            shop.merchant
                .post("/chat/assistant", build_chat_request("Hello")),
            shop.merchant.put_bytes(&path, PDF_BYTES),
        )
    }));

    let sync = async {
        wait_until("every request hangs", async || {
            call_count.load(Ordering::SeqCst) == pool_size * 3
        })
        .await;
        shop.apply_mutation(
            "customer.update",
            json!({ "id": CUSTOMER_ID, "name": "Sami K." }),
        )
        .await;
        shop.merchant.get("/sync").await
    };

    tokio::select! {
        response = sync => assert_eq!(response.status, 200),
        _ = hanging_requests => panic!("the requests must hang"),
    }
}

#[actix_web::test]
async fn takes_payments_while_every_service_and_its_jobs_hang() {
    let call_count = Arc::new(AtomicUsize::new(0));
    let shop = TestShop::open_in(start_with_hanging_services(&call_count).await).await;
    let customer = shop.sign_in(support::CUSTOMER_PHONE).await;
    customer.register_push_token("customer-token", "en").await;
    let photo = shop.customer.build_attachment("customer");
    let deletion = support::target_record("attachment.delete", &photo);
    shop.merchant.accept_all([&photo, &deletion]).await;
    shop.pay("1").await;
    wait_until("a push and a file deletion hang", async || {
        call_count.load(Ordering::SeqCst) >= 2
    })
    .await;

    for _ in 0..20 {
        shop.pay("1").await;
    }

    assert_eq!(customer.list("notification").await.len(), 21);
}

#[actix_web::test]
async fn reports_smtp_server_that_never_greets() {
    let listener = std::net::TcpListener::bind("127.0.0.1:0").unwrap();
    let url = format!("smtp://{}", listener.local_addr().unwrap());
    let sender = SmtpCodeSender::new(
        &url,
        "a@example.com",
        "{digits}@example.com",
        Duration::from_millis(100),
    )
    .unwrap();
    let app = TestApp::start_with(|_, services| services.code_sender = Arc::new(sender)).await;

    let response = app
        .anonymous()
        .post(
            "/auth/code",
            json!({ "destination": "+962791234567", "language": "ar" }),
        )
        .await;

    response.assert_error(502, "code_delivery_failed");
}

#[actix_web::test]
async fn reports_failed_upload_and_accepts_its_retry() {
    let (_app, shop, store) = start_with_recovering_store().await;
    let path = build_attachment_path(RECEIPT_ATTACHMENT_ID);

    shop.rep
        .put_bytes(&path, PDF_BYTES)
        .await
        .assert_error(502, "file_store_unavailable");
    shop.rep.put_bytes(&path, PDF_BYTES).await.expect_success();

    assert_eq!(store.call_count.load(Ordering::SeqCst), 2);
}

#[actix_web::test]
async fn retries_file_deletion_until_store_recovers() {
    let (app, shop, store) = start_with_recovering_store().await;

    shop.merchant.delete("/account").await.expect_success();

    let shop_id = shop.merchant.account.shop_id.to_string();
    wait_until("the job is done", async || {
        app.find_tables_containing(&shop_id).await.is_empty()
    })
    .await;
    assert_eq!(store.call_count.load(Ordering::SeqCst), 2);
}

#[actix_web::test]
async fn aborts_export_that_cannot_read_attachment() {
    let (_app, shop, _) = start_with_recovering_store().await;
    let request = shop
        .merchant
        .build_request(Method::GET, "/export?attachments=true");

    let download = async { request.send().await?.bytes().await }.await;

    assert!(download.is_err());
}
