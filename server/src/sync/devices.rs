//! Device codes, and the clock of each device's mutations.

use chrono::{DateTime, SubsecRound, Utc};
use sqlx::PgConnection;
use uuid::Uuid;
use wafi_protocol::accounts::Role;

use crate::accounts::Caller;
use crate::error::ApiError;
use crate::ledger::transaction::ShopTransaction;
use crate::ledger::write_batch::WriteBatch;
use crate::state::AppState;

/// Customers number no documents, so they share one code and leave the short ones to the staff.
const CUSTOMER_DEVICE_CODE: &str = "CLIENT";
const MAX_CODE_LENGTH: usize = 6;

/// The `account_id` and `last_mutation_at` of a row of `devices`.
pub type StoredDevice = (Uuid, Option<DateTime<Utc>>);

pub struct Device {
    pub code: String,
    last_mutation_at: DateTime<Utc>,
}

impl Device {
    /// An unknown code is taken as the caller's: a restore from backup forgets the newer devices.
    pub fn new(
        caller: &Caller,
        code: &str,
        stored: Option<StoredDevice>,
    ) -> Result<Self, ApiError> {
        let (account_id, last_mutation_at) = stored.unwrap_or((caller.account_id, None));
        if account_id != caller.account_id && caller.role != Role::Customer {
            return Err(ApiError::Forbidden);
        }
        Ok(Self {
            code: code.into(),
            last_mutation_at: last_mutation_at.unwrap_or(DateTime::UNIX_EPOCH),
        })
    }

    /// Keeps a new mutation from preceding the device's earlier ones, whatever its clock did.
    pub fn advance_clock(&mut self, timestamp: DateTime<Utc>) -> DateTime<Utc> {
        self.last_mutation_at = self.last_mutation_at.max(timestamp);
        self.last_mutation_at
    }

    pub fn queue_save(&self, writes: &mut WriteBatch, caller: &Caller) {
        if caller.role == Role::Customer {
            return;
        }
        writes
            .add(
                "INSERT INTO devices (shop_id, code, account_id, last_mutation_at) VALUES ($1, ?, ?, ?)
                 ON CONFLICT (shop_id, code) DO UPDATE SET last_mutation_at = excluded.last_mutation_at",
            )
            .bind(&self.code)
            .bind(caller.account_id)
            .bind(self.last_mutation_at);
        if caller.device_code.as_ref() != Some(&self.code) {
            writes
                .add("UPDATE sessions SET device_code = ? WHERE id = ?")
                .bind(&self.code)
                .bind(caller.session_id);
        }
    }
}

pub fn check_device_code(code: &str) -> Result<(), ApiError> {
    if !(1..=MAX_CODE_LENGTH).contains(&code.len())
        || !code.bytes().all(|byte| byte.is_ascii_uppercase())
    {
        return Err(ApiError::InvalidRequest(
            "deviceCode must be one that POST /devices returned".into(),
        ));
    }
    Ok(())
}

/// Limits a device's timestamp to the time of arrival, and to the milliseconds that the app keeps.
pub fn cap_timestamp(timestamp: DateTime<Utc>, now: DateTime<Utc>) -> DateTime<Utc> {
    timestamp
        .min(now)
        .max(DateTime::UNIX_EPOCH)
        .trunc_subsecs(3)
}

pub async fn issue_device_code(state: &AppState, caller: &Caller) -> Result<String, ApiError> {
    if caller.role == Role::Customer {
        return Ok(CUSTOMER_DEVICE_CODE.into());
    }
    let mut transaction = ShopTransaction::begin(state, caller.shop_id, &caller.cipher).await?;
    let code = take_unused_code(&mut transaction.database, caller.shop_id).await?;
    let device = Device {
        code,
        last_mutation_at: DateTime::UNIX_EPOCH,
    };
    device.queue_save(&mut transaction.writes, caller);
    transaction.commit().await?;
    Ok(device.code)
}

async fn take_unused_code(connection: &mut PgConnection, shop_id: Uuid) -> sqlx::Result<String> {
    loop {
        let device_count: i32 = sqlx::query_scalar(
            "UPDATE shops SET device_count = device_count + 1 WHERE id = $1 RETURNING device_count",
        )
        .bind(shop_id)
        .fetch_one(&mut *connection)
        .await?;
        let code = format_code(device_count);
        let is_used: bool = sqlx::query_scalar(
            "SELECT EXISTS (SELECT FROM devices WHERE shop_id = $1 AND code = $2)",
        )
        .bind(shop_id)
        .bind(&code)
        .fetch_one(&mut *connection)
        .await?;
        if !is_used {
            return Ok(code);
        }
    }
}

/// Bijective base 26: 1 is A, 26 is Z and 27 is AA.
fn format_code(mut number: i32) -> String {
    let mut code = String::new();
    while number > 0 {
        number -= 1;
        code.insert(0, char::from(b'A' + (number % 26) as u8));
        number /= 26;
    }
    code
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn formats_codes_like_spreadsheet_columns() {
        assert_eq!(
            [1, 26, 27, 28, 702, 703].map(format_code),
            ["A", "Z", "AA", "AB", "ZZ", "AAA"]
        );
    }
}
