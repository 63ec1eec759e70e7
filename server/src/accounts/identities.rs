//! The phone and e-mail address that sign in to an account.

use actix_web::web::{Data, Json};
use actix_web::{HttpRequest, get, post};
use sqlx::PgConnection;
use uuid::Uuid;
use wafi_protocol::accounts::{Identities, LinkIdentityRequest};

use super::codes::consume_code;
use super::{Caller, Destination};
use crate::crypto::{Keyring, ShopCipher};
use crate::error::ApiError;
use crate::state::AppState;

#[utoipa::path(responses((status = 200, description = "The account's identities.", body = Identities)))]
#[get("/account/identities")]
pub async fn get_identities(
    state: Data<AppState>,
    caller: Caller,
) -> Result<Json<Identities>, ApiError> {
    let mut connection = state.pool.acquire().await?;
    Ok(Json(load_identities(&mut connection, &caller).await?))
}

/// Adds or replaces the merchant's phone or e-mail address. Other accounts keep the old one.
#[utoipa::path(responses((status = 200, description = "The account's identities.", body = Identities)))]
#[post("/account/identities")]
pub async fn link_identity(
    state: Data<AppState>,
    caller: Caller,
    request: HttpRequest,
    body: Json<LinkIdentityRequest>,
) -> Result<Json<Identities>, ApiError> {
    caller.require_merchant()?;
    let destination = Destination::parse(&body.destination)?;
    consume_code(&state, &request, &destination, &body.code).await?;
    let mut connection = state.pool.acquire().await?;
    save_identity(
        &mut connection,
        &state.keyring,
        &caller.cipher,
        caller.account_id,
        &destination,
    )
    .await?;
    Ok(Json(load_identities(&mut connection, &caller).await?))
}

pub async fn load_identities(
    connection: &mut PgConnection,
    caller: &Caller,
) -> Result<Identities, ApiError> {
    let rows = sqlx::query_scalar!(
        "SELECT destination FROM identities WHERE account_id = $1",
        caller.account_id
    )
    .fetch_all(connection)
    .await?;
    let mut identities = Identities {
        phone: None,
        email: None,
    };
    for ciphertext in rows {
        match Destination::parse(&caller.cipher.decrypt_text(&ciphertext)?)? {
            Destination::Phone(phone) => identities.phone = Some(phone),
            Destination::Email(email) => identities.email = Some(email),
        }
    }
    Ok(identities)
}

/// Replaces the account's identity of the same kind.
pub(super) async fn save_identity(
    connection: &mut PgConnection,
    keyring: &Keyring,
    cipher: &ShopCipher,
    account_id: Uuid,
    destination: &Destination,
) -> Result<(), ApiError> {
    sqlx::query!(
        "INSERT INTO identities (shop_id, account_id, kind, destination_hash, destination)
         SELECT shop_id, id, $2, $3, $4 FROM accounts WHERE id = $1
         ON CONFLICT (account_id, kind) DO UPDATE SET destination_hash = $3, destination = $4",
        account_id,
        destination.kind(),
        destination.compute_hash(keyring),
        cipher.encrypt_text(destination.as_str())?,
    )
    .execute(connection)
    .await?;
    Ok(())
}
