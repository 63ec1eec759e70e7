//! Interfaces to everything outside the server and its database, and their production
//! implementations. Errors are logged, so an implementation keeps personal data out of them.

mod chat_completions;
mod gorush;
mod s3;
mod smtp;

use std::sync::Arc;

use async_trait::async_trait;
use chrono::{DateTime, Utc};
use serde::Serialize;
use uuid::Uuid;
use wafi_protocol::accounts::PushPlatform;
use wafi_protocol::chat::{ChatRole, LedgerSummary};
use wafi_protocol::values::Language;

pub use chat_completions::ChatCompletionsAnswerer;
pub use gorush::GorushSender;
pub use s3::{S3FileStore, S3Settings};
pub use smtp::SmtpCodeSender;

use crate::accounts::Destination;

#[derive(Clone)]
pub struct Services {
    pub clock: Arc<dyn Clock>,
    pub code_sender: Arc<dyn CodeSender>,
    pub file_store: Arc<dyn FileStore>,
    pub ai_answerer: Option<Arc<dyn AiAnswerer>>,
    pub push_sender: Option<Arc<dyn PushSender>>,
}

pub trait Clock: Send + Sync {
    fn now(&self) -> DateTime<Utc>;
}

pub struct SystemClock;

impl Clock for SystemClock {
    fn now(&self) -> DateTime<Utc> {
        Utc::now()
    }
}

#[async_trait]
pub trait CodeSender: Send + Sync {
    async fn send_code(
        &self,
        destination: &Destination,
        code: &str,
        language: Language,
    ) -> anyhow::Result<()>;
}

#[derive(Clone, Copy, Debug)]
pub struct FileKey {
    pub shop_id: Uuid,
    pub file_id: Uuid,
}

/// Deleting what does not exist succeeds, so that a deletion job can be repeated.
#[async_trait]
pub trait FileStore: Send + Sync {
    async fn put_file(&self, key: FileKey, bytes: Vec<u8>) -> anyhow::Result<()>;
    async fn get_file(&self, key: FileKey) -> anyhow::Result<Option<Vec<u8>>>;
    async fn delete_file(&self, key: FileKey) -> anyhow::Result<()>;
    async fn delete_shop_files(&self, shop_id: Uuid) -> anyhow::Result<()>;
}

#[derive(Clone, Debug)]
pub struct PromptMessage {
    pub role: ChatRole,
    pub text: String,
}

#[derive(Clone, Debug)]
pub struct Prompt {
    pub instructions: String,
    pub summary: LedgerSummary,
    pub language: Language,
    /// Oldest first; the last one is the question.
    pub messages: Vec<PromptMessage>,
}

#[async_trait]
pub trait AiAnswerer: Send + Sync {
    async fn answer_prompt(&self, prompt: &Prompt) -> anyhow::Result<String>;
}

#[derive(Clone, Debug, Serialize)]
#[serde(rename_all = "camelCase")]
pub struct PushMessage {
    pub account_id: Uuid,
    pub notification_id: Uuid,
    pub device_token: String,
    pub platform: PushPlatform,
    pub title: String,
    pub body: String,
}

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum PushOutcome {
    Sent,
    /// The platform no longer knows the device token, so a retry is pointless.
    DeadToken,
}

#[async_trait]
pub trait PushSender: Send + Sync {
    async fn send_push(&self, message: &PushMessage) -> anyhow::Result<PushOutcome>;
}
