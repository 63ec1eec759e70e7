//! What the operator runs after restoring the database from a backup.

use sqlx::PgPool;

/// Upper bounds on what one shop can have issued since the backup.
const SKIPPED_DEVICE_CODE_COUNT: i32 = 100;
const SKIPPED_CLEARANCE_NUMBER_COUNT: i32 = 1_000;

/// Invalidates every cursor, so that devices resend what the backup lacks, and skips the device
/// codes and clearance numbers that may be on paper already. Returns the number of shops.
pub async fn mark_restored(pool: &PgPool) -> sqlx::Result<u64> {
    let result = sqlx::query(
        "UPDATE shops SET epoch = gen_random_uuid(), restored_at = now(),
             device_count = device_count + $1,
             last_clearance_number = last_clearance_number + $2",
    )
    .bind(SKIPPED_DEVICE_CODE_COUNT)
    .bind(SKIPPED_CLEARANCE_NUMBER_COUNT)
    .execute(pool)
    .await?;
    Ok(result.rows_affected())
}
