//! Stable codes. The app translates them and never shows or matches a message.

use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use serde_with::skip_serializing_none;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::values::{Amount, Currency};

/// Why one mutation was not accepted.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum RejectionCode {
    /// Malformed, of an unknown type or past a limit; `field` and `detail` name the cause.
    InvalidPayload,
    /// The mutation id was used before with another payload.
    MutationIdReused,
    Forbidden,
    /// The record, or the one that `field` refers to, does not exist in the caller's scope.
    NotFound,
    AlreadyExists,
    InvalidAmount,
    InvalidSchedule,
    FutureDate,
    CurrencyMismatch,
    /// `amount` is the remaining balance of `target_id`.
    Overpayment,
    /// A write-off must take the whole remainder, which is `amount`.
    IncompleteWriteOff,
    PossibleDuplicate,
    DuplicateNumber,
    DuplicateImport,
    DuplicatePhone,
    CustomerBlocked,
    /// Other records depend on the one to delete or void.
    RecordInUse,
    InvoiceCancelled,
    /// The invoice's paid total or schedule version is not the one that the mutation carries.
    InvoiceChanged,
    InvoiceNotSettled,
    InvoiceWrittenOff,
    RecordVoided,
    /// `amount` is the most that can be refunded.
    RefundTooLarge,
    /// `amount` is the part of the purchase that no other sale has taken.
    CostExceedsPurchase,
    SharesExceedTotal,
    AlreadyReturned,
    AlreadyResolved,
    ResolutionMismatch,
    /// It came from the outbox of a revoked session.
    SessionRevoked,
}

#[skip_serializing_none]
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Rejection {
    pub code: RejectionCode,
    /// The path of the payload field at fault.
    pub field: Option<String>,
    pub target_id: Option<Uuid>,
    pub amount: Option<Amount>,
    pub currency: Option<Currency>,
    /// For developers. It never quotes the payload.
    pub detail: Option<String>,
}

impl Rejection {
    pub fn new(code: RejectionCode) -> Self {
        Self {
            code,
            field: None,
            target_id: None,
            amount: None,
            currency: None,
            detail: None,
        }
    }

    pub fn invalid_payload(field: &str, detail: &str) -> Self {
        Self::new(RejectionCode::InvalidPayload)
            .with_field(field)
            .with_detail(detail)
    }

    pub fn not_found(field: &str) -> Self {
        Self::new(RejectionCode::NotFound).with_field(field)
    }

    pub fn with_field(self, field: &str) -> Self {
        Self {
            field: Some(field.to_owned()),
            ..self
        }
    }

    pub fn with_target(self, target_id: Uuid) -> Self {
        Self {
            target_id: Some(target_id),
            ..self
        }
    }

    pub fn with_amount(self, amount: Decimal, currency: Currency) -> Self {
        Self {
            amount: Some(Amount(amount)),
            currency: Some(currency),
            ..self
        }
    }

    pub fn with_detail(self, detail: &str) -> Self {
        Self {
            detail: Some(detail.to_owned()),
            ..self
        }
    }
}

/// Why a whole request failed.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    InvalidRequest,
    PayloadTooLarge,
    NotFound,
    Forbidden,
    RateLimited,
    InvalidDestination,
    InvalidCode,
    DestinationLocked,
    CodeDeliveryFailed,
    /// 401. Any refusal of a token other than the next two; the device keeps its data.
    TokenExpired,
    /// 401. The device submits its outbox to `POST /sync/held` and then erases the account.
    SessionRevoked,
    /// 401. The device erases the account.
    AccountDeleted,
    /// 409. The cursor predates a restore: resend accepted mutations, then pull with no cursor.
    ServerRestored,
    UnsupportedFileType,
    FileStoreUnavailable,
    ChatNotConfigured,
    ChatUnavailable,
    ServiceUnavailable,
    Internal,
}

#[skip_serializing_none]
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ErrorResponse {
    pub code: ErrorCode,
    pub message: String,
    pub retry_after_seconds: Option<i64>,
}
