//! Identities, sign-in, sessions and the authentication of requests.

mod caller;
mod codes;
mod deletion;
mod destination;
mod identities;
mod ledger_events;
mod record_accounts;
mod sessions;
mod shops;
mod sign_in;
mod tokens;

use utoipa_actix_web::service_config::ServiceConfig;

pub use caller::{Caller, SessionToken, authenticate, load_session_and_lock_shop};
pub use codes::delete_stale_codes;
pub use destination::Destination;
pub use identities::load_identities;
pub use record_accounts::{RecordAccount, link_record_accounts};
pub use sessions::load_sessions;
pub use tokens::TokenSigner;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(codes::request_code)
        .service(sign_in::verify_code)
        .service(sign_in::select_account)
        .service(shops::open_shop)
        .service(sessions::sign_out)
        .service(sessions::list_sessions)
        .service(sessions::revoke_session)
        .service(sessions::set_push_token)
        .service(identities::get_identities)
        .service(identities::link_identity)
        .service(deletion::delete_account);
}
