//! Scalar values. Each newtype validates its shape when it is deserialized.

use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

pub const MAX_SHORT_TEXT_LENGTH: usize = 200;
pub const MAX_LONG_TEXT_LENGTH: usize = 4_000;
pub const MAX_LOGO_LENGTH: usize = 200_000;
/// Exclusive upper bound of every amount.
pub const AMOUNT_LIMIT: i64 = 1_000_000_000;

#[derive(Debug, PartialEq, thiserror::Error)]
pub enum ValueError {
    #[error("expected digits with at most {max_scale} decimal places")]
    InvalidDecimal { max_scale: u32 },
    #[error("amount must be below {AMOUNT_LIMIT}")]
    AmountTooLarge,
    #[error("percentage must be at most 100")]
    PercentTooLarge,
    #[error("text must not be blank")]
    BlankText,
    #[error("text must have at most {max_length} characters")]
    TextTooLong { max_length: usize },
    #[error("expected an E.164 phone number")]
    InvalidPhone,
    #[error("expected a document number such as B-0077")]
    InvalidDocumentNumber,
    #[error("expected a base64 PNG or JPEG data URI")]
    InvalidLogo,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "UPPERCASE")]
#[sqlx(type_name = "text", rename_all = "UPPERCASE")]
pub enum Currency {
    Jod,
    Usd,
}

impl Currency {
    pub fn scale(self) -> u32 {
        match self {
            Currency::Jod => 3,
            Currency::Usd => 2,
        }
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum PaymentMethod {
    Cash,
    Transfer,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum Language {
    Ar,
    En,
}

/// A non-negative decimal string below 1,000,000,000 with at most 3 decimal places.
#[derive(
    Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema, sqlx::Type,
)]
#[serde(try_from = "String", into = "String")]
#[schema(value_type = String, example = "33.334")]
#[sqlx(transparent)]
pub struct Amount(pub Decimal);

impl Amount {
    /// Whether the amount is a whole number of the minor units of `currency`.
    pub fn fits_currency(self, currency: Currency) -> bool {
        self.0.normalize().scale() <= currency.scale()
    }
}

impl TryFrom<String> for Amount {
    type Error = ValueError;

    fn try_from(text: String) -> Result<Self, ValueError> {
        let value = parse_decimal(&text, 3)?;
        if value >= Decimal::from(AMOUNT_LIMIT) {
            return Err(ValueError::AmountTooLarge);
        }
        Ok(Self(value))
    }
}

impl From<Amount> for String {
    fn from(amount: Amount) -> String {
        amount.0.normalize().to_string()
    }
}

/// A decimal string from 0 to 100 with at most 4 decimal places.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(try_from = "String", into = "String")]
#[schema(value_type = String, example = "12.5")]
#[sqlx(transparent)]
pub struct Percent(pub Decimal);

impl TryFrom<String> for Percent {
    type Error = ValueError;

    fn try_from(text: String) -> Result<Self, ValueError> {
        let value = parse_decimal(&text, 4)?;
        if value > Decimal::ONE_HUNDRED {
            return Err(ValueError::PercentTooLarge);
        }
        Ok(Self(value))
    }
}

impl From<Percent> for String {
    fn from(percent: Percent) -> String {
        percent.0.normalize().to_string()
    }
}

/// Non-blank text of at most 200 characters.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(try_from = "String")]
pub struct ShortText(pub String);

impl TryFrom<String> for ShortText {
    type Error = ValueError;

    fn try_from(text: String) -> Result<Self, ValueError> {
        parse_text(text, MAX_SHORT_TEXT_LENGTH).map(Self)
    }
}

/// Non-blank text of at most 4,000 characters.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(try_from = "String")]
pub struct LongText(pub String);

impl TryFrom<String> for LongText {
    type Error = ValueError;

    fn try_from(text: String) -> Result<Self, ValueError> {
        parse_text(text, MAX_LONG_TEXT_LENGTH).map(Self)
    }
}

/// A phone number in E.164 form. Only the shape is checked, because the phone libraries of the
/// app and the server disagree on new prefixes.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(try_from = "String")]
pub struct Phone(pub String);

impl TryFrom<String> for Phone {
    type Error = ValueError;

    fn try_from(text: String) -> Result<Self, ValueError> {
        let digits = text.strip_prefix('+').ok_or(ValueError::InvalidPhone)?;
        if !is_digits(digits) || digits.starts_with('0') || !(7..=15).contains(&digits.len()) {
            return Err(ValueError::InvalidPhone);
        }
        Ok(Self(text))
    }
}

/// `<device code>-<counter>`, such as `B-0077`.
#[derive(Clone, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(try_from = "String")]
#[sqlx(transparent)]
pub struct DocumentNumber(pub String);

impl TryFrom<String> for DocumentNumber {
    type Error = ValueError;

    fn try_from(text: String) -> Result<Self, ValueError> {
        let is_valid = text.split_once('-').is_some_and(|(device_code, counter)| {
            (1..=6).contains(&device_code.len())
                && device_code.bytes().all(|byte| byte.is_ascii_uppercase())
                && (4..=9).contains(&counter.len())
                && is_digits(counter)
        });
        is_valid
            .then_some(Self(text))
            .ok_or(ValueError::InvalidDocumentNumber)
    }
}

/// A base64 PNG or JPEG data URI of at most 200,000 characters.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(try_from = "String")]
pub struct Logo(pub String);

impl TryFrom<String> for Logo {
    type Error = ValueError;

    fn try_from(text: String) -> Result<Self, ValueError> {
        let is_valid = ["data:image/png;base64,", "data:image/jpeg;base64,"]
            .iter()
            .find_map(|prefix| text.strip_prefix(prefix))
            .is_some_and(|data| {
                data.bytes()
                    .all(|byte| byte.is_ascii_alphanumeric() || b"+/=".contains(&byte))
            });
        if !is_valid {
            return Err(ValueError::InvalidLogo);
        }
        parse_text(text, MAX_LOGO_LENGTH).map(Self)
    }
}

fn is_digits(text: &str) -> bool {
    !text.is_empty() && text.bytes().all(|byte| byte.is_ascii_digit())
}

/// `Decimal`'s own parser accepts `1e3` and `1_000`, so the shape is checked first.
fn parse_decimal(text: &str, max_scale: u32) -> Result<Decimal, ValueError> {
    let (integer_part, fraction_part) = text.split_once('.').unwrap_or((text, "0"));
    Some(text)
        .filter(|_| is_digits(integer_part) && is_digits(fraction_part))
        .and_then(|text| Decimal::from_str_exact(text).ok())
        .map(|value| value.normalize())
        .filter(|value| value.scale() <= max_scale)
        .ok_or(ValueError::InvalidDecimal { max_scale })
}

fn parse_text(text: String, max_length: usize) -> Result<String, ValueError> {
    if text.trim().is_empty() {
        return Err(ValueError::BlankText);
    }
    if text.chars().count() > max_length {
        return Err(ValueError::TextTooLong { max_length });
    }
    Ok(text)
}
