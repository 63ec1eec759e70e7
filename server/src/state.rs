//! What every handler and background task shares. It holds no data of its own, so any number of
//! instances can serve one database.

use std::net::IpAddr;
use std::path::PathBuf;

use anyhow::Context;
use chrono::{DateTime, Utc};
use sqlx::PgPool;
use tokio::sync::Semaphore;

use crate::accounts::TokenSigner;
use crate::crypto::{Keyring, SecretKey};
use crate::database::open_database;
use crate::export::MAX_CONCURRENT_EXPORT_COUNT;
use crate::live::{LiveHub, SignalPublisher};
use crate::rate_limit::RateLimits;
use crate::services::Services;

pub struct Settings {
    pub database_url: String,
    pub max_connection_count: u32,
    pub master_key: SecretKey,
    pub token_secret: SecretKey,
    pub rate_limits: RateLimits,
    /// The peers whose `X-Forwarded-For` header is believed.
    pub trusted_proxies: Vec<IpAddr>,
    /// The exported web app, when this server serves it.
    pub web_directory: Option<PathBuf>,
}

pub struct AppState {
    pub pool: PgPool,
    pub keyring: Keyring,
    pub tokens: TokenSigner,
    pub services: Services,
    pub live: LiveHub,
    pub export_permits: Semaphore,
    pub signals: SignalPublisher,
    pub rate_limits: RateLimits,
    pub trusted_proxies: Vec<IpAddr>,
    pub web_directory: Option<PathBuf>,
}

impl AppState {
    /// Opens and migrates the database, and checks that the master key belongs to it.
    pub async fn connect(settings: Settings, services: Services) -> anyhow::Result<Self> {
        let pool = open_database(&settings.database_url, settings.max_connection_count).await?;
        let keyring = Keyring::new(&settings.master_key);
        check_master_key(&pool, &keyring).await?;
        Ok(Self {
            signals: SignalPublisher::start(pool.clone()),
            pool,
            keyring,
            tokens: TokenSigner::new(&settings.token_secret)?,
            services,
            live: LiveHub::default(),
            export_permits: Semaphore::new(MAX_CONCURRENT_EXPORT_COUNT),
            rate_limits: settings.rate_limits,
            trusted_proxies: settings.trusted_proxies,
            web_directory: settings.web_directory,
        })
    }

    pub fn now(&self) -> DateTime<Utc> {
        self.services.clock.now()
    }
}

/// With another key no identity would be found, and merchants would be offered new, empty shops.
async fn check_master_key(pool: &PgPool, keyring: &Keyring) -> anyhow::Result<()> {
    let shop = sqlx::query!("SELECT id, wrapped_key FROM shops LIMIT 1")
        .fetch_optional(pool)
        .await?;
    if let Some(shop) = shop {
        keyring
            .unwrap_key(shop.id, &shop.wrapped_key)
            .context("WAFI_MASTER_KEY is not the key that this database was encrypted with")?;
    }
    Ok(())
}
