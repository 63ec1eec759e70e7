//! Background jobs on apalis. A job is enqueued in the transaction that causes it, may run more
//! than once, and holds ids only.

use std::time::Duration;

use actix_web::web::Data;
use anyhow::Context;
use apalis::prelude::{BackendExt, TaskBuilder, TaskId, WorkerBuilder, WorkerBuilderExt};
use apalis_postgres::queries::push_tasks;
use apalis_postgres::{Config, PostgresStorage};
use serde::de::DeserializeOwned;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::error::ApiError;
use crate::state::AppState;

const CONCURRENT_JOB_COUNT: usize = 4;
const POLL_INTERVAL: Duration = Duration::from_secs(1);
const MAX_RETRY_DELAY: Duration = Duration::from_secs(60 * 60);

pub trait Job: Serialize + DeserializeOwned + Send + Sync + Unpin + 'static {
    const QUEUE: &str;
    const MAX_ATTEMPT_COUNT: u32;

    fn run(
        &self,
        state: &AppState,
        shop_id: Uuid,
    ) -> impl Future<Output = anyhow::Result<()>> + Send;
}

#[derive(Serialize, Deserialize)]
struct Envelope<J> {
    shop_id: Uuid,
    failure_count: u32,
    job: J,
}

pub async fn enqueue_jobs<J: Job>(
    connection: &mut PgConnection,
    shop_id: Uuid,
    jobs: impl IntoIterator<Item = J>,
) -> Result<(), ApiError> {
    let envelopes = jobs.into_iter().map(|job| Envelope {
        shop_id,
        failure_count: 0,
        job,
    });
    Ok(push_envelopes(connection, envelopes.collect(), Duration::ZERO).await?)
}

pub async fn delete_shop_jobs(connection: &mut PgConnection, shop_id: Uuid) -> sqlx::Result<()> {
    // Unchecked, because the `apalis` schema is not among this crate's migrations.
    sqlx::query("DELETE FROM apalis.jobs WHERE convert_from(job, 'UTF8')::json ->> 'shop_id' = $1")
        .bind(shop_id.to_string())
        .execute(connection)
        .await?;
    Ok(())
}

/// Runs the jobs of one queue until the future is dropped.
pub async fn run_worker<J: Job>(state: Data<AppState>) {
    loop {
        let config = Config::default()
            .queue(J::QUEUE)
            .batch_size(CONCURRENT_JOB_COUNT);
        let backend = PostgresStorage::<Envelope<J>>::new(&state.pool)
            .with_config(config)
            .poll_with_interval(POLL_INTERVAL);
        let job_state = state.clone();
        let worker = WorkerBuilder::new(format!("{}-{}", J::QUEUE, Uuid::new_v4()))
            .backend(backend)
            .concurrency(CONCURRENT_JOB_COUNT)
            .build(move |envelope: Envelope<J>, task_id: TaskId| {
                let state = job_state.clone();
                async move { run_job(&state, envelope, task_id).await }
            });
        if let Err(error) = worker.run().await {
            tracing::warn!(queue = J::QUEUE, %error, "worker stopped");
        }
        tokio::time::sleep(POLL_INTERVAL).await;
    }
}

/// apalis keeps finished jobs and retries failed ones at once. So the job's row is deleted here,
/// and a failure puts a delayed copy in its place.
async fn run_job<J: Job>(
    state: &AppState,
    mut envelope: Envelope<J>,
    task_id: TaskId,
) -> anyhow::Result<()> {
    let result = envelope.job.run(state, envelope.shop_id).await;
    let mut transaction = state.pool.begin().await?;
    let deletion = sqlx::query("DELETE FROM apalis.jobs WHERE id = $1")
        .bind(task_id.to_string())
        .execute(&mut *transaction)
        .await?;
    if let Err(error) = result {
        envelope.failure_count += 1;
        let failure_count = envelope.failure_count;
        tracing::warn!(
            queue = J::QUEUE,
            failure_count,
            cause = format!("{error:#}"),
            "job failed"
        );
        // The row is already gone when the shop was deleted while the job ran.
        if deletion.rows_affected() > 0 && failure_count < J::MAX_ATTEMPT_COUNT {
            let delay =
                Duration::from_secs(2_u64.saturating_pow(failure_count)).min(MAX_RETRY_DELAY);
            push_envelopes(&mut transaction, vec![envelope], delay).await?;
        }
    }
    Ok(transaction.commit().await?)
}

async fn push_envelopes<J: Job>(
    connection: &mut PgConnection,
    envelopes: Vec<Envelope<J>>,
    delay: Duration,
) -> anyhow::Result<()> {
    if envelopes.is_empty() {
        return Ok(());
    }
    let tasks = envelopes
        .iter()
        .map(|envelope| {
            Ok(TaskBuilder::new(serde_json::to_vec(envelope)?)
                .run_after(delay)
                .build())
        })
        .collect::<serde_json::Result<_>>()?;
    push_tasks(connection, J::QUEUE, tasks)
        .await
        .context("enqueueing jobs failed")
}
