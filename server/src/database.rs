//! Creates, connects to and migrates the database.

use std::time::Duration;

use anyhow::Context;
use apalis_postgres::PostgresStorage;
use sqlx::migrate::{MigrateDatabase, Migrator};
use sqlx::postgres::{PgConnectOptions, PgPoolOptions};
use sqlx::{ConnectOptions, Connection, PgPool, Postgres, Transaction};

pub static MIGRATOR: Migrator = sqlx::migrate!();

const CONNECT_TIMEOUT: Duration = Duration::from_secs(10);
const IDLE_TIMEOUT: Duration = Duration::from_secs(30);
/// The pool pings a connection when it is released, so one that is reused at once needs no other.
const MAX_UNTESTED_IDLE_DURATION: Duration = Duration::from_millis(10);
const UNKNOWN_DATABASE_SQLSTATE: &str = "3D000";

/// Returns a pool on the migrated database at `url`, which is created when it does not exist.
pub async fn open_database(url: &str, max_connection_count: u32) -> anyhow::Result<PgPool> {
    let options: PgConnectOptions = url
        .parse()
        .context("DATABASE_URL must have the form postgres://user:password@host:port/database")?;
    tokio::time::timeout(CONNECT_TIMEOUT * 3, create_missing_database(url, &options))
        .await
        .unwrap_or(Err(sqlx::Error::PoolTimedOut))
        .with_context(|| {
            format!(
                "Cannot use PostgreSQL at {}:{} as user \"{}\". Start PostgreSQL, or set DATABASE_URL \
                 to postgres://user:password@host:port/database with a user that may create that \
                 database or already owns it",
                options.get_host(),
                options.get_port(),
                options.get_username(),
            )
        })?;
    let pool = PgPoolOptions::new()
        .max_connections(max_connection_count)
        .acquire_timeout(CONNECT_TIMEOUT)
        .idle_timeout(IDLE_TIMEOUT)
        .test_before_acquire(false)
        .before_acquire(|connection, metadata| {
            Box::pin(async move {
                if metadata.idle_for >= MAX_UNTESTED_IDLE_DURATION {
                    connection.ping().await?;
                }
                Ok(true)
            })
        })
        .connect_lazy_with(options);
    PostgresStorage::setup(&pool)
        .await
        .context("job queue migration failed")?;
    MIGRATOR
        .run(&pool)
        .await
        .context("database migration failed")?;
    Ok(pool)
}

/// A read-only transaction whose statements all see one state of the database.
pub async fn begin_snapshot(pool: &PgPool) -> sqlx::Result<Transaction<'static, Postgres>> {
    pool.begin_with("BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY")
        .await
}

async fn create_missing_database(url: &str, options: &PgConnectOptions) -> sqlx::Result<()> {
    match options.connect().await {
        Ok(connection) => connection.close().await,
        Err(sqlx::Error::Database(error))
            if error.code().as_deref() == Some(UNKNOWN_DATABASE_SQLSTATE) =>
        {
            let result = Postgres::create_database(url).await;
            // Another instance that starts at the same time may have created it first.
            if Postgres::database_exists(url).await? {
                Ok(())
            } else {
                result
            }
        }
        Err(error) => Err(error),
    }
}
