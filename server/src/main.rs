use std::net::TcpListener;

use actix_web::HttpServer;
use actix_web::web::Data;
use anyhow::Context;
use clap::Parser;
use wafi_server::config::Config;
use wafi_server::database::open_database;
use wafi_server::http::{create_app, run_server};
use wafi_server::openapi::describe_api;
use wafi_server::state::AppState;
use wafi_server::sync::mark_restored;
use wafi_server::telemetry::init_tracing;

/// The Wafi server. It is configured by environment variables; see docs/operations.md.
#[derive(Parser)]
#[command(version)]
enum Command {
    /// Migrates the database, then serves the API and runs the jobs.
    Serve,
    /// Run once after restoring the database from a backup, before `serve`. Devices then resend
    /// what the backup lacks.
    MarkRestored {
        #[arg(long, env = "DATABASE_URL", hide_env_values = true)]
        database_url: String,
    },
    /// Prints the API's OpenAPI description.
    Openapi,
}

#[actix_web::main]
async fn main() -> anyhow::Result<()> {
    match Command::parse() {
        Command::Serve => serve_api().await?,
        Command::MarkRestored { database_url } => {
            let shop_count = mark_restored(&open_database(&database_url, 1).await?).await?;
            println!("Marked {shop_count} shops as restored.");
        }
        Command::Openapi => println!("{}", describe_api().to_pretty_json()?),
    }
    Ok(())
}

async fn serve_api() -> anyhow::Result<()> {
    let config = Config::from_environment()?;
    init_tracing();
    let state = Data::new(AppState::connect(config.settings, config.services).await?);
    let listener = TcpListener::bind(config.address)
        .with_context(|| format!("cannot listen on {}", config.address))?;
    tracing::info!(address = %listener.local_addr()?, "listening");
    let app_state = state.clone();
    let server = HttpServer::new(move || create_app(app_state.clone()))
        .listen(listener)?
        .run();
    Ok(run_server(server, state).await?)
}
