//! The API's route table. It is also the source of the paths in `openapi.json`.

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(crate::http::get_health);
    config.service(crate::chat::answer_question);
    config.service(crate::export::export_data);
    config.configure(crate::attachments::configure_routes);
    config.service(crate::live::open_socket);
    config.configure(crate::sync::configure_routes);
    config.configure(crate::accounts::configure_routes);
}
