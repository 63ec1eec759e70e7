//! The OpenAPI description, from which the app's API types are generated.

use actix_web::App;
use utoipa::OpenApi;
use utoipa::openapi::schema::AnyOf;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{Content, Ref, RefOr, ResponseBuilder, Schema};
use utoipa_actix_web::AppExt;
use wafi_protocol::{chat, errors, sync};

use crate::routes::configure_routes;

#[derive(OpenApi)]
#[openapi(
    info(title = "Wafi API", description = "The API of the Wafi installment and debt ledger."),
    security(("bearer" = [])),
    components(schemas(chat::ChatThread, errors::ErrorResponse, sync::LiveAuthentication, sync::LiveEvent))
)]
struct ApiDescription;

pub fn describe_api() -> utoipa::openapi::OpenApi {
    let (_, mut description) = App::new()
        .into_utoipa_app()
        .openapi(ApiDescription::openapi())
        .configure(configure_routes)
        .split_for_parts();
    description.info.license = None;
    description
        .components
        .get_or_insert_default()
        .add_security_scheme(
            "bearer",
            SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
        );
    add_error_responses(&mut description);
    allow_overlapping_records(&mut description);
    description
}

/// utoipa describes an untagged enum as `oneOf`, but a merchant's record also fits the narrower
/// schemas of the other roles.
fn allow_overlapping_records(description: &mut utoipa::openapi::OpenApi) {
    let schemas = &mut description.components.get_or_insert_default().schemas;
    if let Some(RefOr::T(schema)) = schemas.get_mut("ScopedRecord")
        && let Schema::OneOf(one_of) = schema
    {
        let mut any_of = AnyOf::new();
        any_of.items = std::mem::take(&mut one_of.items);
        *schema = Schema::AnyOf(any_of);
    }
}

fn add_error_responses(description: &mut utoipa::openapi::OpenApi) {
    let content = Content::new(Some(Ref::from_schema_name("ErrorResponse")));
    let response = ResponseBuilder::new()
        .description("The request failed.")
        .content("application/json", content)
        .build();
    for path in description.paths.paths.values_mut() {
        let operations = [
            &mut path.get,
            &mut path.post,
            &mut path.put,
            &mut path.delete,
        ];
        for operation in operations.into_iter().flatten() {
            operation
                .responses
                .responses
                .insert("default".into(), response.clone().into());
        }
    }
}
