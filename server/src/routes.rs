//! The API's route table. It is also the source of the paths in `openapi.json`.

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(crate::http::get_health);
    config.service(crate::chat::answer_question);
    config.configure(crate::accounts::configure_routes);
}
