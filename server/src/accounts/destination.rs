//! Where a sign-in code goes.

use wafi_protocol::values::Phone;

use crate::crypto::Keyring;
use crate::error::ApiError;

const MAX_EMAIL_LENGTH: usize = 254;

/// It has no `Debug` implementation, so that it cannot be logged by accident.
#[derive(Clone, PartialEq)]
pub enum Destination {
    /// In E.164 form.
    Phone(String),
    /// In lower case.
    Email(String),
}

impl Destination {
    pub fn parse(text: &str) -> Result<Self, ApiError> {
        let text = text.trim().to_lowercase();
        if is_email_address(&text) {
            return Ok(Self::Email(text));
        }
        Phone::try_from(text)
            .map(|phone| Self::Phone(phone.0))
            .map_err(|_| ApiError::InvalidDestination)
    }

    pub fn as_str(&self) -> &str {
        match self {
            Self::Phone(text) | Self::Email(text) => text,
        }
    }

    /// The value of `identities.kind`.
    pub(super) fn kind(&self) -> &'static str {
        match self {
            Self::Phone(_) => "phone",
            Self::Email(_) => "email",
        }
    }

    pub(super) fn compute_hash(&self, keyring: &Keyring) -> Vec<u8> {
        keyring.hash_value("destination", self.as_str())
    }
}

/// Quoted local parts, IP literals and bare host names are valid SMTP but no person's address.
fn is_email_address(text: &str) -> bool {
    text.len() <= MAX_EMAIL_LENGTH
        && !text.contains(['"', '['])
        && text
            .parse::<lettre::Address>()
            .is_ok_and(|address| address.domain().contains('.'))
}
