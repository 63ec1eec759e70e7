//! The OpenAPI description, from which the app's API types are generated.

use utoipa::OpenApi;
use wafi_protocol::{accounts, chat, errors, sync};

#[derive(OpenApi)]
#[openapi(
    info(title = "Wafi API"),
    components(schemas(
        accounts::CodeRequest, accounts::CodeResponse, accounts::VerifyRequest, accounts::VerifyResponse,
        accounts::Session, accounts::SelectAccountRequest, accounts::OpenShopRequest, accounts::DeviceRegistration,
        accounts::DeviceSession, accounts::Identities, accounts::LinkIdentityRequest, accounts::PushTokenRequest,
        chat::ChatRequest, chat::ChatResponse, errors::ErrorResponse, sync::PushRequest, sync::PaymentRequest,
        sync::PushResponse, sync::PullResponse, sync::LiveAuthentication, sync::LiveEvent,
    ))
)]
pub struct ApiDescription;
