//! Sends pushes through a self-hosted Gorush gateway. The gateway reports failures only with
//! `core.sync: true`; otherwise it answers before it has sent anything.

use std::time::Duration;

use anyhow::{Context, bail, ensure};
use async_trait::async_trait;
use reqwest::{Client, Url};
use serde::Deserialize;
use serde_json::{Value, json};
use wafi_protocol::accounts::PushPlatform;

use super::{PushMessage, PushOutcome, PushSender};

const IOS_PLATFORM: u8 = 1;
const ANDROID_PLATFORM: u8 = 2;
const ANDROID_CHANNEL_ID: &str = "default";
/// Gorush passes on the `reason` of APNs and the `error.message` of FCM, without FCM's error code.
/// They are compared whole, since a failure of the gateway's own credentials can share words.
const DEAD_TOKEN_ERRORS: [&str; 6] = [
    "BadDeviceToken",
    "ExpiredToken",
    "Unregistered",
    "NotRegistered",
    "Requested entity was not found",
    "The registration token is not a valid FCM registration token",
];

pub struct GorushSender {
    client: Client,
    push_url: Url,
    /// The app's bundle identifier, which APNs requires.
    ios_topic: String,
}

#[derive(Deserialize)]
struct PushReport {
    counts: u32,
    /// One entry per failure.
    logs: Vec<FailureEntry>,
}

#[derive(Deserialize)]
struct FailureEntry {
    error: String,
}

impl GorushSender {
    /// `push_url` is the gateway's `api.push_uri`, which is `/api/push` by default.
    pub fn new(push_url: Url, ios_topic: String, timeout: Duration) -> anyhow::Result<Self> {
        Ok(Self {
            client: Client::builder().timeout(timeout).build()?,
            push_url,
            ios_topic,
        })
    }

    fn build_notification(&self, message: &PushMessage) -> Value {
        let mut notification = json!({
            "tokens": [message.device_token],
            "title": message.title,
            "message": message.body,
            "priority": "high",
            "data": { "accountId": message.account_id, "notificationId": message.notification_id },
        });
        // The notification's id makes a push that is sent twice replace its first copy.
        match message.platform {
            PushPlatform::Ios => {
                notification["platform"] = json!(IOS_PLATFORM);
                notification["topic"] = json!(self.ios_topic);
                notification["sound"] = json!("default");
                notification["collapse_id"] = json!(message.notification_id);
            }
            // `topic` would make FCM broadcast here.
            PushPlatform::Android => {
                notification["platform"] = json!(ANDROID_PLATFORM);
                notification["android"] = json!({ "notification": { "channel_id": ANDROID_CHANNEL_ID, "tag": message.notification_id } });
            }
        }
        notification
    }
}

#[async_trait]
impl PushSender for GorushSender {
    async fn send_push(&self, message: &PushMessage) -> anyhow::Result<PushOutcome> {
        let body = json!({ "notifications": [self.build_notification(message)] });
        let request = self.client.post(self.push_url.clone()).json(&body);
        let report: PushReport = async { request.send().await?.error_for_status()?.json().await }
            .await
            .map_err(reqwest::Error::without_url)
            .context("the push gateway gave no report")?;
        ensure!(
            report.counts > 0,
            "the push gateway has platform {:?} disabled",
            message.platform
        );
        let Some(failure) = report.logs.first() else {
            return Ok(PushOutcome::Sent);
        };
        if DEAD_TOKEN_ERRORS.contains(&failure.error.trim_end_matches('.')) {
            return Ok(PushOutcome::DeadToken);
        }
        // A network error quotes the APNs URL, which ends in the token.
        bail!(
            "the push gateway failed: {}",
            failure.error.replace(&message.device_token, "<token>")
        )
    }
}
