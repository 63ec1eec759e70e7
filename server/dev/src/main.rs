use std::io::IsTerminal;
use std::net::{IpAddr, TcpListener};
use std::path::PathBuf;
use std::time::Duration;

use actix_cors::Cors;
use actix_web::HttpServer;
use actix_web::http::Uri;
use actix_web::http::header::HeaderValue;
use actix_web::web::Data;
use anyhow::Context;
use clap::{Parser, Subcommand};
use wafi_dev::stand_ins::{MessageLog, create_services};
use wafi_dev::{DEFAULT_DATABASE_URL, create_settings, routes};
use wafi_server::http::{create_app, run_server};
use wafi_server::state::AppState;
use wafi_server::sync::mark_restored;
use wafi_server::telemetry::read_log_filter;

/// Sign-in codes, warnings and failed requests. `RUST_LOG=info` adds a line per request.
const DEFAULT_LOG_FILTER: &str = "warn,wafi_dev=info";
/// A Node client whose event loop is busy with SQLite does not see an idle connection close, and
/// fails its next request. The default of 5 seconds is shorter than the demo seed on a busy machine.
const KEEP_ALIVE_TIMEOUT: Duration = Duration::from_secs(600);

/// The Wafi server with stand-ins for mail, file storage, push and chat. Anyone who can reach it
/// can read its sign-in codes.
#[derive(Parser)]
struct Arguments {
    #[arg(long, env = "DATABASE_URL", default_value = DEFAULT_DATABASE_URL, hide_env_values = true)]
    database_url: String,
    /// The address to listen on; 0.0.0.0 also serves a phone on the local network.
    #[arg(long, env = "WAFI_HOST", default_value = "127.0.0.1")]
    host: IpAddr,
    /// 0 takes a free port.
    #[arg(long, env = "WAFI_PORT", default_value_t = 8080)]
    port: u16,
    /// Where attachments are kept.
    #[arg(long, env = "WAFI_FILE_DIRECTORY", default_value = concat!(env!("CARGO_MANIFEST_DIR"), "/data"))]
    file_directory: PathBuf,
    /// An exported web app to serve.
    #[arg(long, env = "WAFI_WEB_DIRECTORY")]
    web_directory: Option<PathBuf>,
    /// The most connections to PostgreSQL.
    #[arg(long, env = "WAFI_DATABASE_POOL_SIZE")]
    pool_size: Option<u32>,
    #[command(subcommand)]
    command: Option<Command>,
}

#[derive(Subcommand)]
enum Command {
    /// Does what `wafi-server mark-restored` does, and exits.
    MarkRestored,
}

#[actix_web::main]
async fn main() -> anyhow::Result<()> {
    let arguments = Arguments::parse();
    tracing_subscriber::fmt()
        .with_env_filter(read_log_filter(DEFAULT_LOG_FILTER))
        .with_ansi(std::io::stdout().is_terminal())
        .with_target(false)
        .without_time()
        .init();
    let message_log = Data::new(MessageLog::default());
    let services = create_services(message_log.clone().into_inner(), arguments.file_directory);
    let mut settings = create_settings(arguments.database_url);
    settings.web_directory = arguments.web_directory;
    settings.max_connection_count = arguments.pool_size.unwrap_or(settings.max_connection_count);
    let state = Data::new(AppState::connect(settings, services).await?);
    if let Some(Command::MarkRestored) = arguments.command {
        mark_restored(&state.pool).await?;
        return Ok(());
    }

    let listener = TcpListener::bind((arguments.host, arguments.port)).with_context(|| {
        format!(
            "Cannot listen on port {}; set WAFI_PORT to a free one",
            arguments.port
        )
    })?;
    println!("Listening on http://{}", listener.local_addr()?);
    let app_state = state.clone();
    let server = HttpServer::new(move || {
        create_app(app_state.clone())
            .app_data(message_log.clone())
            .configure(routes::configure_routes)
            .wrap(create_cors())
    })
    .keep_alive(KEEP_ALIVE_TIMEOUT)
    .shutdown_timeout(1)
    .listen(listener)?
    .run();
    Ok(run_server(server, state).await?)
}

/// Admits the Expo dev server on any port, but no public site that the developer has open.
fn create_cors() -> Cors {
    Cors::default()
        .allowed_origin_fn(|origin, _| is_local_origin(origin))
        .allow_any_method()
        .allow_any_header()
        .expose_any_header()
        .max_age(3600)
}

fn is_local_origin(origin: &HeaderValue) -> bool {
    let Ok(uri) = Uri::try_from(origin.as_bytes()) else {
        return false;
    };
    uri.host().is_some_and(|host| match host.parse() {
        Ok(IpAddr::V4(address)) => address.is_loopback() || address.is_private(),
        _ => ["localhost", "[::1]"].contains(&host),
    })
}
