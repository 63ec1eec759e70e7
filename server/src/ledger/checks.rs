//! Checks that the mutations of several record types share.

use std::ops::RangeInclusive;

use chrono::{Datelike, NaiveDate};
use sqlx::postgres::PgQueryResult;
use wafi_protocol::errors::{Rejection, RejectionCode};
use wafi_protocol::values::{Amount, Currency};

use super::context::Verdict;

const SUPPORTED_YEARS: RangeInclusive<i32> = 1900..=2999;
const MAX_CLOCK_ERROR_DAYS: i64 = 1;

pub fn require(condition: bool, code: RejectionCode, field: &str) -> Verdict {
    if condition {
        Ok(())
    } else {
        Err(Rejection::new(code).with_field(field))
    }
}

pub fn require_valid(condition: bool, field: &str, detail: &str) -> Verdict {
    if condition {
        Ok(())
    } else {
        Err(Rejection::invalid_payload(field, detail))
    }
}

/// For an `INSERT ... ON CONFLICT DO NOTHING` of one record.
pub fn require_inserted(result: PgQueryResult) -> Verdict {
    require(
        result.rows_affected() == 1,
        RejectionCode::AlreadyExists,
        "id",
    )
}

pub fn check_amount(amount: Amount, currency: Currency, field: &str) -> Verdict {
    require(
        amount.fits_currency(currency),
        RejectionCode::InvalidAmount,
        field,
    )
}

pub fn check_positive_amount(amount: Amount, currency: Currency, field: &str) -> Verdict {
    require(!amount.0.is_zero(), RejectionCode::InvalidAmount, field)?;
    check_amount(amount, currency, field)
}

pub fn check_date(date: NaiveDate, field: &str) -> Verdict {
    require_valid(
        SUPPORTED_YEARS.contains(&date.year()),
        field,
        "year must be from 1900 to 2999",
    )
}

pub fn check_past_date(date: NaiveDate, today: NaiveDate, field: &str) -> Verdict {
    check_date(date, field)?;
    require(
        (date - today).num_days() <= MAX_CLOCK_ERROR_DAYS,
        RejectionCode::FutureDate,
        field,
    )
}
