//! When a reminder is due.

use std::ops::Range;

use chrono::{DateTime, NaiveDate, TimeDelta, Timelike, Utc};
use chrono_tz::Tz;

const SENDING_HOURS: Range<u32> = 9..20;
const OVERDUE_INTERVAL_DAYS: i64 = 7;

/// The shop's date, while its clock is within the hours for reminders.
pub fn get_sending_date(now: DateTime<Utc>, time_zone: Tz) -> Option<NaiveDate> {
    let local_time = now.with_timezone(&time_zone);
    SENDING_HOURS
        .contains(&local_time.hour())
        .then(|| local_time.date_naive())
}

/// Reminders are scheduled `reminder_days` before the due date, on the first overdue day and then
/// weekly. Only the latest scheduled one counts, so any that were missed are sent once.
pub fn is_reminder_due(
    due_date: NaiveDate,
    reminder_days: i32,
    last_sent_date: Option<NaiveDate>,
    today: NaiveDate,
) -> bool {
    let overdue_day_count = (today - due_date).num_days();
    let scheduled_date = if overdue_day_count > 0 {
        today - TimeDelta::days((overdue_day_count - 1) % OVERDUE_INTERVAL_DAYS)
    } else {
        due_date - TimeDelta::days(reminder_days.into())
    };
    scheduled_date <= today && last_sent_date.is_none_or(|sent_date| sent_date < scheduled_date)
}
