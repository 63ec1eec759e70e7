//! The Actix application, and what all of its routes have in common.

mod client_address;
mod input;
mod web_app;

use actix_web::body::MessageBody;
use actix_web::dev::{Server, ServiceFactory, ServiceRequest, ServiceResponse};
use actix_web::middleware::from_fn;
use actix_web::web::{self, Data};
use actix_web::{App, HttpResponse, get};
use utoipa_actix_web::AppExt;

pub use client_address::get_client_network;

use crate::background::spawn_tasks;
use crate::error::ApiError;
use crate::routes::configure_routes;
use crate::state::AppState;
use crate::telemetry::log_request;

pub fn create_app(
    state: Data<AppState>,
) -> App<
    impl ServiceFactory<
        ServiceRequest,
        Config = (),
        Response = ServiceResponse<impl MessageBody>,
        Error = actix_web::Error,
        InitError = (),
    >,
> {
    App::new()
        .configure(web_app::configure_page_route)
        .into_utoipa_app()
        .configure(configure_routes)
        .into_app()
        .configure(input::configure_extractors)
        .app_data(state)
        .default_service(web::to(web_app::get_static_file))
        .wrap(web_app::create_security_headers())
        .wrap(from_fn(log_request))
}

/// Runs `server` and the background tasks. After SIGTERM, requests in flight finish first.
pub async fn run_server(server: Server, state: Data<AppState>) -> std::io::Result<()> {
    let mut tasks = spawn_tasks(&state);
    let result = server.await;
    tasks.shutdown().await;
    result
}

/// Succeeds while the database answers. Other outside services do not affect it.
#[utoipa::path(security(()), responses((status = 200, description = "The server is ready.")))]
#[get("/health")]
pub async fn get_health(state: Data<AppState>) -> Result<HttpResponse, ApiError> {
    sqlx::raw_sql("SELECT 1").execute(&state.pool).await?;
    Ok(HttpResponse::Ok().finish())
}
