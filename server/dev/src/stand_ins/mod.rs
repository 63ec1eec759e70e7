mod canned_answerer;
mod directory_file_store;

use std::collections::HashMap;
use std::path::PathBuf;
use std::sync::Arc;

use async_trait::async_trait;
use tokio::sync::Mutex;
use wafi_protocol::values::Language;
use wafi_server::accounts::Destination;
use wafi_server::services::{
    CodeSender, PushMessage, PushOutcome, PushSender, Services, SystemClock,
};

use canned_answerer::CannedAnswerer;
use directory_file_store::DirectoryFileStore;

/// Records the codes and pushes that would have been sent.
#[derive(Default)]
pub struct MessageLog {
    codes: Mutex<HashMap<String, String>>,
    pushes: Mutex<Vec<PushMessage>>,
}

impl MessageLog {
    pub async fn get_last_code(&self, destination: &str) -> Option<String> {
        self.codes
            .lock()
            .await
            .get(&destination.trim().to_lowercase())
            .cloned()
    }

    pub async fn list_pushes(&self) -> Vec<PushMessage> {
        self.pushes.lock().await.clone()
    }
}

#[async_trait]
impl CodeSender for MessageLog {
    async fn send_code(
        &self,
        destination: &Destination,
        code: &str,
        _: Language,
    ) -> anyhow::Result<()> {
        tracing::info!("sign-in code for {}: {code}", destination.as_str());
        self.codes
            .lock()
            .await
            .insert(destination.as_str().into(), code.into());
        Ok(())
    }
}

#[async_trait]
impl PushSender for MessageLog {
    async fn send_push(&self, message: &PushMessage) -> anyhow::Result<PushOutcome> {
        self.pushes.lock().await.push(message.clone());
        Ok(PushOutcome::Sent)
    }
}

pub fn create_services(message_log: Arc<MessageLog>, file_directory: PathBuf) -> Services {
    Services {
        clock: Arc::new(SystemClock),
        code_sender: message_log.clone(),
        file_store: Arc::new(DirectoryFileStore::new(file_directory)),
        ai_answerer: Some(Arc::new(CannedAnswerer)),
        push_sender: Some(message_log),
    }
}
