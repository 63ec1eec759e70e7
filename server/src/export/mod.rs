//! `GET /export`: everything that the account may read, streamed from one snapshot.

mod derived;
mod entities;
mod output;
mod records;
mod rows;
mod spool;
mod spreadsheet;

use std::io;
use std::time::Duration;

use actix_web::http::header::ContentDisposition;
use actix_web::web::{Data, Query};
use actix_web::{HttpResponse, get};
use anyhow::{Context, Result};
use chrono::NaiveDate;
use futures_util::{AsyncWrite, StreamExt, stream};
use serde::Deserialize;
use tokio::sync::oneshot;
use tokio_util::compat::TokioAsyncWriteCompatExt;
use tokio_util::io::ReaderStream;
use utoipa::{IntoParams, ToSchema};
use wafi_protocol::records::{Attachment, RecordType};

use crate::accounts::Caller;
use crate::attachments::{detect_file_type, load_file};
use crate::database::begin_snapshot;
use crate::error::ApiError;
use crate::ledger::shop::get_local_date;
use crate::rate_limit::enforce_rate_limit;
use crate::state::AppState;
use output::{Archive, write_json};
use rows::RowReader;
use spool::spool_chunks;

/// Each snapshot holds a database connection, so further exports wait for their turn.
pub const MAX_CONCURRENT_EXPORT_COUNT: usize = 3;
const SNAPSHOT_TIMEOUT: Duration = Duration::from_secs(15 * 60);
const BUFFER_BYTE_COUNT: usize = 64 * 1024;

#[derive(Clone, Copy, Default, PartialEq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum ExportFormat {
    #[default]
    Json,
    Csv,
}

#[derive(Clone, Copy, Deserialize, IntoParams)]
struct ExportOptions {
    #[serde(default)]
    #[param(inline)]
    format: ExportFormat,
    #[serde(default)]
    attachments: bool,
}

impl ExportOptions {
    fn is_archive(self) -> bool {
        self.format == ExportFormat::Csv || self.attachments
    }
}

/// Streams the account's data: a JSON document, or a ZIP for CSV and for attachments.
#[utoipa::path(
    params(ExportOptions),
    responses((status = 200, description = "The export.", content(("application/json"), ("application/zip"))))
)]
#[get("/export")]
pub async fn export_data(
    state: Data<AppState>,
    caller: Caller,
    options: Query<ExportOptions>,
) -> Result<HttpResponse, ApiError> {
    let options = options.into_inner();
    let max_request_count = state.rate_limits.exports_per_account;
    enforce_rate_limit(
        &state,
        "exports per account",
        &caller.account_id.to_string(),
        max_request_count,
    )
    .await?;
    let time_zone =
        sqlx::query_scalar!("SELECT time_zone FROM shops WHERE id = $1", caller.shop_id)
            .fetch_one(&state.pool)
            .await?;
    let today = get_local_date(state.now(), &time_zone)?;

    let (output, input) = tokio::io::duplex(BUFFER_BYTE_COUNT);
    let (snapshot_guard, snapshot_end) = oneshot::channel();
    let chunks = ReaderStream::with_capacity(input, BUFFER_BYTE_COUNT);
    let body = spool_chunks(chunks, snapshot_end, caller.cipher.clone());
    let export = Export {
        state,
        caller,
        options,
        today,
    };
    let task = actix_web::rt::spawn(export.write(output.compat_write(), snapshot_guard));
    // A body that ends in an error aborts the connection, so a partial file never looks complete.
    let failure = stream::once(task).filter_map(async |result| {
        let error = result.map_err(anyhow::Error::from).flatten().err()?;
        tracing::error!(cause = format!("{error:#}"), "export failed");
        Some(Err(io::Error::other("export failed")))
    });
    let (content_type, extension) = if options.is_archive() {
        ("application/zip", "zip")
    } else {
        ("application/json", "json")
    };
    Ok(HttpResponse::Ok()
        .content_type(content_type)
        .insert_header(ContentDisposition::attachment(format!(
            "wafi-{today}.{extension}"
        )))
        .streaming(body.chain(failure)))
}

struct Export {
    state: Data<AppState>,
    caller: Caller,
    options: ExportOptions,
    today: NaiveDate,
}

impl Export {
    async fn write(
        self,
        mut output: impl AsyncWrite + Unpin,
        snapshot_guard: oneshot::Sender<()>,
    ) -> Result<()> {
        if !self.options.is_archive() {
            return self
                .read_snapshot(snapshot_guard, async |reader| {
                    write_json(reader, &mut output).await
                })
                .await;
        }
        let mut archive = Archive::new(output, self.state.now());
        let mut attachments: Vec<Attachment> = Vec::new();
        self.read_snapshot(snapshot_guard, async |reader| {
            if self.options.attachments {
                reader
                    .records
                    .visit_records(RecordType::Attachment, |attachment| {
                        attachments.push(attachment)
                    })
                    .await?;
            }
            match self.options.format {
                ExportFormat::Json => archive.add_json(reader).await,
                ExportFormat::Csv => archive.add_csv_files(reader).await,
            }
        })
        .await?;
        self.add_attachments(&mut archive, &attachments).await?;
        archive.close().await
    }

    /// Dropping `_snapshot_guard` ends the spooling, so attachments go at the pace of the download.
    async fn read_snapshot(
        &self,
        _snapshot_guard: oneshot::Sender<()>,
        read: impl AsyncFnOnce(&mut RowReader<'_>) -> Result<()>,
    ) -> Result<()> {
        let _permit = self.state.export_permits.acquire().await?;
        let mut snapshot = begin_snapshot(&self.state.pool).await?;
        let mut reader = RowReader::new(&mut snapshot, &self.caller, self.today).await?;
        tokio::time::timeout(SNAPSHOT_TIMEOUT, read(&mut reader))
            .await
            .context("export exceeded SNAPSHOT_TIMEOUT")??;
        Ok(snapshot.commit().await?)
    }

    /// Files are named by id, because a user's file name can repeat or hold a path.
    async fn add_attachments(
        &self,
        archive: &mut Archive<impl AsyncWrite + Unpin>,
        attachments: &[Attachment],
    ) -> Result<()> {
        let mut missing_ids = Vec::new();
        for attachment in attachments {
            let Some(bytes) = load_file(&self.state, &self.caller, attachment.id).await? else {
                missing_ids.push(attachment.id.to_string());
                continue;
            };
            let name = format!(
                "attachments/{}.{}",
                attachment.id,
                detect_file_type(&bytes)?.extension()
            );
            archive.add_file(&name, &bytes).await?;
        }
        if !missing_ids.is_empty() {
            archive
                .add_file(
                    "attachments/missing.txt",
                    missing_ids.join("\r\n").as_bytes(),
                )
                .await?;
        }
        Ok(())
    }
}
