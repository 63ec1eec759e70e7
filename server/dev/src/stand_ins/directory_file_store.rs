use std::io::{self, ErrorKind};
use std::path::PathBuf;

use async_trait::async_trait;
use tokio::fs;
use uuid::Uuid;
use wafi_server::services::{FileKey, FileStore};

/// Keeps each file at `<root>/<shop id>/<file id>`.
pub struct DirectoryFileStore {
    root: PathBuf,
}

impl DirectoryFileStore {
    pub fn new(root: PathBuf) -> Self {
        Self { root }
    }

    fn get_shop_directory(&self, shop_id: Uuid) -> PathBuf {
        self.root.join(shop_id.to_string())
    }

    fn get_path(&self, key: FileKey) -> PathBuf {
        self.get_shop_directory(key.shop_id)
            .join(key.file_id.to_string())
    }
}

#[async_trait]
impl FileStore for DirectoryFileStore {
    async fn put_file(&self, key: FileKey, bytes: Vec<u8>) -> anyhow::Result<()> {
        fs::create_dir_all(self.get_shop_directory(key.shop_id)).await?;
        Ok(fs::write(self.get_path(key), bytes).await?)
    }

    async fn get_file(&self, key: FileKey) -> anyhow::Result<Option<Vec<u8>>> {
        Ok(ignore_not_found(fs::read(self.get_path(key)).await)?)
    }

    async fn delete_file(&self, key: FileKey) -> anyhow::Result<()> {
        ignore_not_found(fs::remove_file(self.get_path(key)).await)?;
        Ok(())
    }

    async fn delete_shop_files(&self, shop_id: Uuid) -> anyhow::Result<()> {
        ignore_not_found(fs::remove_dir_all(self.get_shop_directory(shop_id)).await)?;
        Ok(())
    }
}

fn ignore_not_found<T>(result: io::Result<T>) -> io::Result<Option<T>> {
    match result {
        Err(error) if error.kind() == ErrorKind::NotFound => Ok(None),
        result => result.map(Some),
    }
}
