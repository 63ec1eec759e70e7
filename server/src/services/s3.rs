//! Keeps files in any S3-compatible server, under `<shop id>/<file id>`.

use std::time::Duration;

use anyhow::Context;
use async_trait::async_trait;
use aws_sdk_s3::config::retry::RetryConfig;
use aws_sdk_s3::config::timeout::TimeoutConfig;
use aws_sdk_s3::config::{
    Credentials, Region, RequestChecksumCalculation, ResponseChecksumValidation,
};
use aws_sdk_s3::{Client, Config};
use reqwest::Url;
use uuid::Uuid;

use super::{FileKey, FileStore};

pub struct S3Settings {
    pub endpoint: Url,
    pub region: String,
    pub bucket: String,
    pub access_key_id: String,
    pub secret_access_key: String,
    /// Of one operation, its retries included.
    pub timeout: Duration,
}

pub struct S3FileStore {
    client: Client,
    bucket: String,
}

impl S3FileStore {
    pub fn new(settings: S3Settings) -> Self {
        let credentials = Credentials::new(
            settings.access_key_id,
            settings.secret_access_key,
            None,
            None,
            "environment",
        );
        let config = Config::builder()
            .endpoint_url(settings.endpoint)
            .region(Region::new(settings.region))
            .credentials_provider(credentials)
            .force_path_style(true)
            // Some S3-compatible servers reject the SDK's default checksums.
            .request_checksum_calculation(RequestChecksumCalculation::WhenRequired)
            .response_checksum_validation(ResponseChecksumValidation::WhenRequired)
            .retry_config(RetryConfig::standard())
            .timeout_config(
                TimeoutConfig::builder()
                    .operation_timeout(settings.timeout)
                    .build(),
            )
            .build();
        Self {
            client: Client::from_conf(config),
            bucket: settings.bucket,
        }
    }

    async fn delete_object(&self, object_key: &str) -> anyhow::Result<()> {
        let request = self
            .client
            .delete_object()
            .bucket(&self.bucket)
            .key(object_key);
        request.send().await.context("S3 DeleteObject failed")?;
        Ok(())
    }
}

#[async_trait]
impl FileStore for S3FileStore {
    async fn put_file(&self, key: FileKey, bytes: Vec<u8>) -> anyhow::Result<()> {
        let request = self
            .client
            .put_object()
            .bucket(&self.bucket)
            .key(build_object_key(key));
        request
            .body(bytes.into())
            .send()
            .await
            .context("S3 PutObject failed")?;
        Ok(())
    }

    async fn get_file(&self, key: FileKey) -> anyhow::Result<Option<Vec<u8>>> {
        let request = self
            .client
            .get_object()
            .bucket(&self.bucket)
            .key(build_object_key(key));
        match request.send().await {
            Ok(object) => Ok(Some(object.body.collect().await?.to_vec())),
            Err(error)
                if error
                    .as_service_error()
                    .is_some_and(|error| error.is_no_such_key()) =>
            {
                Ok(None)
            }
            Err(error) => Err(error).context("S3 GetObject failed"),
        }
    }

    async fn delete_file(&self, key: FileKey) -> anyhow::Result<()> {
        self.delete_object(&build_object_key(key)).await
    }

    async fn delete_shop_files(&self, shop_id: Uuid) -> anyhow::Result<()> {
        let request = self
            .client
            .list_objects_v2()
            .bucket(&self.bucket)
            .prefix(format!("{shop_id}/"));
        let mut pages = request.into_paginator().send();
        while let Some(page) = pages.try_next().await.context("S3 ListObjectsV2 failed")? {
            for object_key in page.contents().iter().filter_map(|object| object.key()) {
                self.delete_object(object_key).await?;
            }
        }
        Ok(())
    }
}

fn build_object_key(key: FileKey) -> String {
    format!("{}/{}", key.shop_id, key.file_id)
}
