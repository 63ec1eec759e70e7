//! The one error type of request handlers, and its mapping to HTTP.

use actix_web::http::{StatusCode, header};
use actix_web::{HttpResponse, ResponseError};
use wafi_protocol::errors::{ErrorCode, ErrorResponse};

use crate::crypto::CryptoError;

/// The `Display` text goes to the caller. Only sources are logged, so they must hold no personal data.
#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    #[error("{0}")]
    InvalidRequest(String),
    #[error("request body must have at most {max_byte_count} bytes")]
    PayloadTooLarge { max_byte_count: usize },
    #[error("resource not found")]
    NotFound,
    #[error("the account may not perform this operation")]
    Forbidden,
    #[error("rate limit exceeded")]
    RateLimited { retry_after_seconds: i64 },
    #[error("destination must be an E.164 phone number or an e-mail address")]
    InvalidDestination,
    #[error("code is wrong or expired")]
    InvalidCode,
    #[error("destination is locked after repeated wrong codes")]
    DestinationLocked { retry_after_seconds: i64 },
    #[error("code delivery failed")]
    CodeDeliveryFailed(#[source] anyhow::Error),
    #[error("token is missing, invalid or expired")]
    TokenExpired,
    #[error("session is revoked")]
    SessionRevoked,
    #[error("account is deleted")]
    AccountDeleted,
    #[error("cursor predates a restore of the server")]
    ServerRestored,
    #[error("file must be an image or a PDF")]
    UnsupportedFileType,
    #[error("file store is unavailable")]
    FileStoreUnavailable(#[source] anyhow::Error),
    #[error("no chat endpoint is configured")]
    ChatNotConfigured,
    #[error("chat endpoint gave no answer")]
    ChatUnavailable(#[source] anyhow::Error),
    #[error("database is unavailable")]
    ServiceUnavailable(#[source] anyhow::Error),
    #[error("internal error")]
    Internal(#[source] anyhow::Error),
}

impl ApiError {
    pub fn code(&self) -> ErrorCode {
        self.classify().1
    }

    fn classify(&self) -> (StatusCode, ErrorCode) {
        use {ErrorCode as Code, StatusCode as Status};
        match self {
            Self::InvalidRequest(_) => (Status::BAD_REQUEST, Code::InvalidRequest),
            Self::PayloadTooLarge { .. } => (Status::PAYLOAD_TOO_LARGE, Code::PayloadTooLarge),
            Self::NotFound => (Status::NOT_FOUND, Code::NotFound),
            Self::Forbidden => (Status::FORBIDDEN, Code::Forbidden),
            Self::RateLimited { .. } => (Status::TOO_MANY_REQUESTS, Code::RateLimited),
            Self::InvalidDestination => (Status::BAD_REQUEST, Code::InvalidDestination),
            Self::InvalidCode => (Status::BAD_REQUEST, Code::InvalidCode),
            Self::DestinationLocked { .. } => (Status::TOO_MANY_REQUESTS, Code::DestinationLocked),
            Self::CodeDeliveryFailed(_) => (Status::BAD_GATEWAY, Code::CodeDeliveryFailed),
            Self::TokenExpired => (Status::UNAUTHORIZED, Code::TokenExpired),
            Self::SessionRevoked => (Status::UNAUTHORIZED, Code::SessionRevoked),
            Self::AccountDeleted => (Status::UNAUTHORIZED, Code::AccountDeleted),
            Self::ServerRestored => (Status::CONFLICT, Code::ServerRestored),
            Self::UnsupportedFileType => {
                (Status::UNSUPPORTED_MEDIA_TYPE, Code::UnsupportedFileType)
            }
            Self::FileStoreUnavailable(_) => (Status::BAD_GATEWAY, Code::FileStoreUnavailable),
            Self::ChatNotConfigured => (Status::NOT_IMPLEMENTED, Code::ChatNotConfigured),
            Self::ChatUnavailable(_) => (Status::BAD_GATEWAY, Code::ChatUnavailable),
            Self::ServiceUnavailable(_) => (Status::SERVICE_UNAVAILABLE, Code::ServiceUnavailable),
            Self::Internal(_) => (Status::INTERNAL_SERVER_ERROR, Code::Internal),
        }
    }

    fn retry_after_seconds(&self) -> Option<i64> {
        match self {
            Self::RateLimited {
                retry_after_seconds,
            }
            | Self::DestinationLocked {
                retry_after_seconds,
            } => Some(*retry_after_seconds),
            _ => None,
        }
    }

    /// The chain of causes, for the log.
    pub fn describe_cause(&self) -> Option<String> {
        match self {
            Self::CodeDeliveryFailed(cause)
            | Self::FileStoreUnavailable(cause)
            | Self::ChatUnavailable(cause)
            | Self::ServiceUnavailable(cause)
            | Self::Internal(cause) => Some(format!("{cause:#}")),
            _ => None,
        }
    }
}

impl ResponseError for ApiError {
    fn status_code(&self) -> StatusCode {
        self.classify().0
    }

    fn error_response(&self) -> HttpResponse {
        let retry_after_seconds = self.retry_after_seconds();
        let mut response = HttpResponse::build(self.status_code());
        if let Some(seconds) = retry_after_seconds {
            response.insert_header((header::RETRY_AFTER, seconds));
        }
        response.json(ErrorResponse {
            code: self.code(),
            message: self.to_string(),
            retry_after_seconds,
        })
    }
}

impl From<anyhow::Error> for ApiError {
    fn from(error: anyhow::Error) -> Self {
        let is_connection_failure = match error.downcast_ref() {
            Some(sqlx::Error::Io(_) | sqlx::Error::PoolTimedOut | sqlx::Error::PoolClosed) => true,
            // SQLSTATE class 57 is a shutdown or a cancelled query.
            Some(sqlx::Error::Database(cause)) => {
                cause.code().is_some_and(|code| code.starts_with("57"))
            }
            _ => false,
        };
        if is_connection_failure {
            Self::ServiceUnavailable(error)
        } else {
            Self::Internal(error)
        }
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        anyhow::Error::from(error).into()
    }
}

impl From<CryptoError> for ApiError {
    fn from(error: CryptoError) -> Self {
        Self::Internal(error.into())
    }
}

impl From<serde_json::Error> for ApiError {
    /// The message of `error` can quote the document, so only its category is kept.
    fn from(error: serde_json::Error) -> Self {
        Self::Internal(anyhow::anyhow!(
            "JSON conversion failed: {:?}",
            error.classify()
        ))
    }
}
