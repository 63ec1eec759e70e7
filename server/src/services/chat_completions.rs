//! Asks an OpenAI-compatible chat endpoint. The request offers no tools, so the model can only talk.

use std::time::Duration;

use anyhow::Context;
use async_trait::async_trait;
use reqwest::{Client, Url};
use serde_json::{Value, json};
use wafi_protocol::chat::ChatRole;

use super::{AiAnswerer, Prompt};

pub struct ChatCompletionsAnswerer {
    client: Client,
    url: String,
    model: String,
    api_key: Option<String>,
}

impl ChatCompletionsAnswerer {
    /// `base_url` may end in `/v1` or not, since providers document it both ways.
    pub fn new(
        base_url: &Url,
        model: String,
        api_key: Option<String>,
        timeout: Duration,
    ) -> anyhow::Result<Self> {
        let base_url = base_url
            .as_str()
            .trim_end_matches('/')
            .trim_end_matches("/v1");
        Ok(Self {
            client: Client::builder().timeout(timeout).build()?,
            url: format!("{base_url}/v1/chat/completions"),
            model,
            api_key,
        })
    }

    async fn request_completion(&self, messages: Vec<Value>) -> reqwest::Result<Value> {
        let mut request = self
            .client
            .post(&self.url)
            .json(&json!({ "model": self.model, "messages": messages }));
        if let Some(api_key) = &self.api_key {
            request = request.bearer_auth(api_key);
        }
        request.send().await?.error_for_status()?.json().await
    }
}

#[async_trait]
impl AiAnswerer for ChatCompletionsAnswerer {
    async fn answer_prompt(&self, prompt: &Prompt) -> anyhow::Result<String> {
        let summary = serde_json::to_string(&prompt.summary)?;
        let system_text = format!("{}\n\nLedger summary:\n{summary}", prompt.instructions);
        let mut messages = vec![json!({ "role": "system", "content": system_text })];
        messages.extend(prompt.messages.iter().map(|message| {
            let role = match message.role {
                ChatRole::User => "user",
                ChatRole::Ai => "assistant",
            };
            json!({ "role": role, "content": message.text })
        }));
        let completion = self
            .request_completion(messages)
            .await
            .map_err(reqwest::Error::without_url)?;
        let content = completion["choices"][0]["message"]["content"].as_str();
        Ok(content
            .context("completion has no choices[0].message.content")?
            .into())
    }
}
