//! A database per test, copied from a migrated template.

use std::hash::{DefaultHasher, Hash, Hasher};

use reqwest::Url;
use sqlx::{AssertSqlSafe, Connection, PgConnection};
use uuid::Uuid;
use wafi_server::database::{MIGRATOR, open_database};

const TEMPLATE_LOCK_ID: i64 = 0x7761_6669;

pub struct TestDatabase {
    name: String,
}

impl TestDatabase {
    pub async fn create() -> Self {
        let mut connection = connect_to_maintenance_database().await;
        let template = create_missing_template(&mut connection).await;
        let name = format!("wafi_test_{}", Uuid::new_v4().simple());
        execute_sql(
            &mut connection,
            format!("CREATE DATABASE {name} TEMPLATE {template}"),
        )
        .await;
        Self { name }
    }

    pub fn url(&self) -> String {
        build_database_url(&self.name)
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        let statement = format!("DROP DATABASE {} WITH (FORCE)", self.name);
        // The test's own runtime cannot be blocked on from inside itself.
        let thread = std::thread::spawn(|| {
            actix_web::rt::System::new().block_on(async {
                execute_sql(&mut connect_to_maintenance_database().await, statement).await;
            });
        });
        if thread.join().is_err() {
            eprintln!("database {} was not dropped", self.name);
        }
    }
}

/// The template is named after the migrations, so later runs reuse it until they change.
async fn create_missing_template(connection: &mut PgConnection) -> String {
    let mut hasher = DefaultHasher::new();
    MIGRATOR
        .iter()
        .for_each(|migration| migration.checksum.hash(&mut hasher));
    let name = format!("wafi_test_template_{:x}", hasher.finish());

    execute_sql(
        connection,
        format!("SELECT pg_advisory_lock({TEMPLATE_LOCK_ID})"),
    )
    .await;
    let existing_row = sqlx::query("SELECT 1 FROM pg_database WHERE datname = $1")
        .bind(&name)
        .fetch_optional(&mut *connection)
        .await
        .unwrap();
    if existing_row.is_none() {
        // Renamed only when complete, so that an interrupted run leaves no partial template.
        let draft_name = format!("{name}_draft");
        open_database(&build_database_url(&draft_name), 1)
            .await
            .unwrap()
            .close()
            .await;
        execute_sql(
            connection,
            format!("ALTER DATABASE {draft_name} RENAME TO {name}"),
        )
        .await;
    }
    execute_sql(
        connection,
        format!("SELECT pg_advisory_unlock({TEMPLATE_LOCK_ID})"),
    )
    .await;
    name
}

/// The URL of the database `name` on the server that `DATABASE_URL` points to.
fn build_database_url(name: &str) -> String {
    let server_url = std::env::var("DATABASE_URL").unwrap_or(wafi_dev::DEFAULT_DATABASE_URL.into());
    let mut url = Url::parse(&server_url).unwrap();
    url.set_path(name);
    url.into()
}

async fn connect_to_maintenance_database() -> PgConnection {
    PgConnection::connect(&build_database_url("postgres"))
        .await
        .expect("start PostgreSQL, or set DATABASE_URL to a server whose user may create databases")
}

async fn execute_sql(connection: &mut PgConnection, statement: String) {
    sqlx::raw_sql(AssertSqlSafe(statement))
        .execute(connection)
        .await
        .unwrap();
}
