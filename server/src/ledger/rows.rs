//! Reads and writes the columns of ledger tables. An encrypted column holds its value as JSON.
//!
//! The large tables are read through `UNNEST(ids), LATERAL (... LIMIT 1)` or `OFFSET 0`, which is
//! always one index lookup per id. With `id = ANY(ids)`, the planner can scan all of a shop's rows
//! when its statistics lag behind an import or describe smaller shops.

use anyhow::Result;
use serde::Serialize;
use serde::de::DeserializeOwned;
use sqlx::postgres::{PgArguments, PgRow};
use sqlx::query::Query;
use sqlx::{Decode, PgConnection, Postgres, Row, Type};
use uuid::Uuid;

use crate::accounts::Caller;
use crate::crypto::ShopCipher;

/// A connection that reads one shop's records.
pub struct ShopReader<'a> {
    pub connection: &'a mut PgConnection,
    pub shop_id: Uuid,
    pub cipher: &'a ShopCipher,
}

impl<'a> ShopReader<'a> {
    pub fn for_caller(connection: &'a mut PgConnection, caller: &'a Caller) -> Self {
        Self {
            connection,
            shop_id: caller.shop_id,
            cipher: &caller.cipher,
        }
    }

    /// Runs `sql` with the shop id as `$1` and `ids` as `$2`.
    pub async fn fetch_by_ids<T>(
        &mut self,
        sql: &'static str,
        ids: &[Uuid],
        read_row: impl FnMut(&RecordRow) -> Result<T>,
    ) -> Result<Vec<T>> {
        if ids.is_empty() {
            return Ok(Vec::new());
        }
        self.fetch(sqlx::query(sql).bind(self.shop_id).bind(ids), read_row)
            .await
    }

    pub async fn fetch<T>(
        &mut self,
        query: Query<'_, Postgres, PgArguments>,
        mut read_row: impl FnMut(&RecordRow) -> Result<T>,
    ) -> Result<Vec<T>> {
        let rows = query.fetch_all(&mut *self.connection).await?;
        rows.into_iter()
            .map(|row| {
                read_row(&RecordRow {
                    row,
                    cipher: self.cipher,
                })
            })
            .collect()
    }
}

pub struct RecordRow<'a> {
    row: PgRow,
    cipher: &'a ShopCipher,
}

impl RecordRow<'_> {
    pub fn get<'r, T: Decode<'r, Postgres> + Type<Postgres>>(&'r self, column: &str) -> Result<T> {
        Ok(self.row.try_get(column)?)
    }

    /// Decrypts `column`. `T` is an `Option` for a nullable one.
    pub fn decrypt<T: DeserializeOwned>(&self, column: &str) -> Result<T> {
        let json = match self.get::<Option<&[u8]>>(column)? {
            Some(ciphertext) => self.cipher.decrypt(ciphertext)?,
            None => b"null".to_vec(),
        };
        // serde's own message can quote the plaintext, which must stay out of logs.
        serde_json::from_slice(&json)
            .map_err(|_| anyhow::anyhow!("column {column} has an unexpected shape"))
    }
}

pub fn encrypt(cipher: &ShopCipher, value: &impl Serialize) -> Result<Vec<u8>> {
    Ok(cipher.encrypt(&serde_json::to_vec(value)?)?)
}

pub fn encrypt_optional(
    cipher: &ShopCipher,
    value: &Option<impl Serialize>,
) -> Result<Option<Vec<u8>>> {
    value
        .as_ref()
        .map(|value| encrypt(cipher, value))
        .transpose()
}

/// One array parameter of an `UNNEST` insert.
pub fn collect_column<'a, R, T>(records: &'a [R], get_value: impl Fn(&'a R) -> T) -> Vec<T> {
    records.iter().map(get_value).collect()
}

/// One encrypted array parameter of an `UNNEST` insert.
pub fn encrypt_column<'a, R, T: Serialize + 'a>(
    cipher: &ShopCipher,
    records: &'a [R],
    get_value: impl Fn(&'a R) -> Option<&'a T>,
) -> Result<Vec<Option<Vec<u8>>>> {
    records
        .iter()
        .map(|record| encrypt_optional(cipher, &get_value(record)))
        .collect()
}
