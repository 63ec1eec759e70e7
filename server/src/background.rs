//! The tasks that run beside the HTTP server.

use std::time::Duration;

use actix_web::web::Data;
use tokio::task::JoinSet;

use crate::attachments::FileDeletion;
use crate::jobs::run_worker;
use crate::live::run_listener;
use crate::notifications::{PushDelivery, ReminderRun, run_reminder_scheduler};
use crate::state::AppState;
use crate::{accounts, rate_limit};

const CLEANUP_INTERVAL: Duration = Duration::from_secs(60 * 60);

/// Dropping the result aborts the tasks, so each must be safe to interrupt. None is `spawn_local`:
/// a local task can be dropped outside the runtime, where returning a pooled connection panics.
pub fn spawn_tasks(state: &Data<AppState>) -> JoinSet<()> {
    let mut tasks = JoinSet::new();
    tasks.spawn(run_cleanup(state.clone()));
    tasks.spawn(run_worker::<FileDeletion>(state.clone()));
    tasks.spawn(run_listener(state.clone()));
    tasks.spawn(run_reminder_scheduler(state.clone()));
    tasks.spawn(run_worker::<PushDelivery>(state.clone()));
    tasks.spawn(run_worker::<ReminderRun>(state.clone()));
    tasks
}

async fn run_cleanup(state: Data<AppState>) {
    loop {
        if let Err(error) = delete_expired_rows(&state).await {
            tracing::warn!(%error, "cleanup failed");
        }
        tokio::time::sleep(CLEANUP_INTERVAL).await;
    }
}

async fn delete_expired_rows(state: &AppState) -> sqlx::Result<()> {
    rate_limit::delete_ended_windows(state).await?;
    accounts::delete_stale_codes(state).await
}
