//! Writes entities as one JSON document or as the CSV files of an archive, a page at a time.

use anyhow::Result;
use async_zip::base::write::ZipFileWriter;
use async_zip::{Compression, ZipDateTime, ZipDateTimeBuilder, ZipEntryBuilder};
use chrono::{DateTime, Datelike, Timelike, Utc};
use futures_util::{AsyncWrite, AsyncWriteExt};
use serde_json::Value;

use super::entities::ENTITIES;
use super::rows::RowReader;
use super::spreadsheet::{BYTE_ORDER_MARK, encode_lines, format_cell};

pub async fn write_json(
    reader: &mut RowReader<'_>,
    output: &mut (impl AsyncWrite + Unpin),
) -> Result<()> {
    let mut entity_separator = "{";
    for entity in ENTITIES {
        output
            .write_all(format!("{entity_separator}\n\"{}\":[", entity.name).as_bytes())
            .await?;
        entity_separator = ",";
        let mut row_separator: &[u8] = b"\n";
        let write_page = async |rows: Vec<Value>| {
            let mut bytes = Vec::new();
            for row in rows {
                bytes.extend_from_slice(row_separator);
                serde_json::to_writer(&mut bytes, &row)?;
                row_separator = b",\n";
            }
            Ok(output.write_all(&bytes).await?)
        };
        reader.read_rows(entity.source, write_page).await?;
        output.write_all(b"]").await?;
    }
    Ok(output.write_all(b"\n}\n").await?)
}

pub struct Archive<W> {
    writer: ZipFileWriter<W>,
    modified_at: ZipDateTime,
}

impl<W: AsyncWrite + Unpin> Archive<W> {
    pub fn new(output: W, now: DateTime<Utc>) -> Self {
        let modified_at = ZipDateTimeBuilder::new()
            .year(now.year())
            .month(now.month())
            .day(now.day())
            .hour(now.hour())
            .minute(now.minute())
            .build();
        Self {
            writer: ZipFileWriter::new(output),
            modified_at,
        }
    }

    pub async fn add_json(&mut self, reader: &mut RowReader<'_>) -> Result<()> {
        let entry = self.build_entry("wafi.json", Compression::Deflate);
        let mut file = self.writer.write_entry_stream(entry).await?;
        write_json(reader, &mut file).await?;
        Ok(file.close().await?)
    }

    pub async fn add_csv_files(&mut self, reader: &mut RowReader<'_>) -> Result<()> {
        for entity in ENTITIES {
            let columns: Vec<&str> = entity.columns.split(' ').collect();
            let entry = self.build_entry(&format!("{}.csv", entity.name), Compression::Deflate);
            let mut file = self.writer.write_entry_stream(entry).await?;
            file.write_all(format!("{BYTE_ORDER_MARK}{}\r\n", columns.join(",")).as_bytes())
                .await?;
            let write_page = async |rows: Vec<Value>| {
                let lines = rows.iter().map(|row| {
                    columns
                        .iter()
                        .map(|column| format_cell(row, column))
                        .collect()
                });
                Ok(file.write_all(&encode_lines(lines)?).await?)
            };
            reader.read_rows(entity.source, write_page).await?;
            file.close().await?;
        }
        Ok(())
    }

    /// Stores `bytes` as they are, since images and PDFs are compressed already.
    pub async fn add_file(&mut self, name: &str, bytes: &[u8]) -> Result<()> {
        let entry = self.build_entry(name, Compression::Stored);
        Ok(self.writer.write_entry_whole(entry, bytes).await?)
    }

    pub async fn close(self) -> Result<()> {
        self.writer.close().await?;
        Ok(())
    }

    fn build_entry(&self, name: &str, compression: Compression) -> ZipEntryBuilder {
        ZipEntryBuilder::new(name.into(), compression)
            .last_modification_date(self.modified_at)
            .unix_permissions(0o644)
    }
}
