//! The production binary's configuration, read from the environment and checked before it listens.

use std::collections::HashSet;
use std::net::{IpAddr, Ipv4Addr, SocketAddr};
use std::path::PathBuf;
use std::str::FromStr;
use std::sync::Arc;
use std::time::Duration;

use anyhow::{Context, ensure};
use base64::Engine;
use base64::prelude::BASE64_STANDARD;

use crate::crypto::SecretKey;
use crate::rate_limit::RateLimits;
use crate::services::{
    AiAnswerer, ChatCompletionsAnswerer, GorushSender, PushSender, S3FileStore, S3Settings,
    Services, SmtpCodeSender, SystemClock,
};
use crate::state::Settings;

/// 32 random bytes have about 30 distinct values, and fewer than 20 almost never.
const MIN_DISTINCT_BYTE_COUNT: usize = 20;
/// Below the app's 15 seconds, so that the app shows the cause instead of its own timeout.
const SMTP_TIMEOUT: Duration = Duration::from_secs(10);
const S3_TIMEOUT: Duration = Duration::from_secs(30);
const PUSH_TIMEOUT: Duration = Duration::from_secs(30);
const CHAT_TIMEOUT: Duration = Duration::from_secs(45);

pub struct Config {
    pub address: SocketAddr,
    pub settings: Settings,
    pub services: Services,
}

impl Config {
    /// An error names the variable at fault and never quotes its value.
    pub fn from_environment() -> anyhow::Result<Self> {
        let host = parse_variable("WAFI_HOST")?.unwrap_or(IpAddr::V4(Ipv4Addr::LOCALHOST));
        let port = parse_variable("WAFI_PORT")?.unwrap_or(8080);
        Ok(Self {
            address: SocketAddr::new(host, port),
            settings: read_settings()?,
            services: create_services()?,
        })
    }
}

fn read_settings() -> anyhow::Result<Settings> {
    let master_key = read_secret_key("WAFI_MASTER_KEY")?;
    let token_secret = read_secret_key("WAFI_TOKEN_SECRET")?;
    ensure!(
        master_key != token_secret,
        "WAFI_TOKEN_SECRET must differ from WAFI_MASTER_KEY"
    );

    let max_connection_count = parse_variable("WAFI_DATABASE_POOL_SIZE")?.unwrap_or(20);
    ensure!(
        max_connection_count >= 8,
        "WAFI_DATABASE_POOL_SIZE must be at least 8"
    );

    let web_directory: Option<PathBuf> = parse_variable("WAFI_WEB_DIRECTORY")?;
    ensure!(
        web_directory
            .as_ref()
            .is_none_or(|directory| directory.join("index.html").is_file()),
        "WAFI_WEB_DIRECTORY must contain index.html"
    );

    let trusted_proxies = read_variable("WAFI_TRUSTED_PROXIES")
        .iter()
        .flat_map(|list| list.split(','))
        .map(|address| address.trim().parse())
        .collect::<Result<_, _>>()
        .context("WAFI_TRUSTED_PROXIES must be a comma-separated list of IP addresses")?;

    Ok(Settings {
        database_url: require_variable("DATABASE_URL")?,
        max_connection_count,
        master_key,
        token_secret,
        rate_limits: RateLimits::default(),
        trusted_proxies,
        web_directory,
    })
}

fn create_services() -> anyhow::Result<Services> {
    let code_sender = SmtpCodeSender::new(
        &require_variable("WAFI_SMTP_URL")?,
        &require_variable("WAFI_MAIL_FROM")?,
        &require_variable("WAFI_SMS_ADDRESS_TEMPLATE")?,
        SMTP_TIMEOUT,
    )?;
    let file_store = S3FileStore::new(S3Settings {
        endpoint: parse_variable("WAFI_S3_ENDPOINT")?.context("WAFI_S3_ENDPOINT is not set")?,
        region: require_variable("WAFI_S3_REGION")?,
        bucket: require_variable("WAFI_S3_BUCKET")?,
        access_key_id: require_variable("WAFI_S3_ACCESS_KEY_ID")?,
        secret_access_key: require_variable("WAFI_S3_SECRET_ACCESS_KEY")?,
        timeout: S3_TIMEOUT,
    });
    Ok(Services {
        clock: Arc::new(SystemClock),
        code_sender: Arc::new(code_sender),
        file_store: Arc::new(file_store),
        ai_answerer: create_ai_answerer()?,
        push_sender: create_push_sender()?,
    })
}

fn create_ai_answerer() -> anyhow::Result<Option<Arc<dyn AiAnswerer>>> {
    let Some(base_url) = parse_variable("WAFI_CHAT_URL")? else {
        return Ok(None);
    };
    let model = require_variable("WAFI_CHAT_MODEL")?;
    let api_key = read_variable("WAFI_CHAT_API_KEY");
    let answerer = ChatCompletionsAnswerer::new(&base_url, model, api_key, CHAT_TIMEOUT)?;
    Ok(Some(Arc::new(answerer)))
}

fn create_push_sender() -> anyhow::Result<Option<Arc<dyn PushSender>>> {
    let Some(push_url) = parse_variable("WAFI_GORUSH_URL")? else {
        return Ok(None);
    };
    let ios_topic = require_variable("WAFI_IOS_BUNDLE_ID")?;
    Ok(Some(Arc::new(GorushSender::new(
        push_url,
        ios_topic,
        PUSH_TIMEOUT,
    )?)))
}

fn read_secret_key(name: &str) -> anyhow::Result<SecretKey> {
    read_variable(name)
        .and_then(|text| BASE64_STANDARD.decode(text).ok())
        .and_then(|bytes| SecretKey::try_from(bytes).ok())
        .filter(|key| !key.is_ascii() && HashSet::from(*key).len() >= MIN_DISTINCT_BYTE_COUNT)
        .with_context(|| {
            format!("{name} must be 32 random bytes in base64: run `openssl rand -base64 32`")
        })
}

fn read_variable(name: &str) -> Option<String> {
    std::env::var(name).ok().filter(|value| !value.is_empty())
}

fn require_variable(name: &str) -> anyhow::Result<String> {
    read_variable(name).with_context(|| format!("{name} is not set"))
}

fn parse_variable<T>(name: &str) -> anyhow::Result<Option<T>>
where
    T: FromStr<Err: std::error::Error + Send + Sync + 'static>,
{
    read_variable(name)
        .map(|value| value.parse())
        .transpose()
        .with_context(|| format!("{name} is invalid"))
}
