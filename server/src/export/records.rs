//! The caller's records by type, read with the scope and the loaders of a pull.

use std::collections::HashMap;

use anyhow::Result;
use serde::de::DeserializeOwned;
use serde_json::Value;
use uuid::Uuid;
use wafi_protocol::records::RecordType;

use crate::error::ApiError;
use crate::ledger::context::Scope;
use crate::ledger::payment_targets::{PaymentTargets, load_payment_targets};
use crate::ledger::rows::ShopReader;
use crate::sync::{list_versions, load_records, restrict_record};

const ID_PAGE_SIZE: usize = 20_000;
const RECORD_PAGE_SIZE: usize = 500;

pub struct RecordReader<'a> {
    pub shop: ShopReader<'a>,
    scope: Scope,
    ids_by_type: HashMap<RecordType, Vec<Uuid>>,
}

impl<'a> RecordReader<'a> {
    pub async fn new(mut shop: ShopReader<'a>, scope: Scope) -> Result<Self> {
        let mut ids_by_type: HashMap<RecordType, Vec<Uuid>> = HashMap::new();
        let mut start_version = Some(0);
        while let Some(version) = start_version {
            let rows = list_versions(&mut shop, scope, version, ID_PAGE_SIZE).await?;
            start_version = rows.last().map(|row| row.version);
            for row in rows.into_iter().filter(|row| !row.is_deleted) {
                ids_by_type
                    .entry(row.record_type)
                    .or_default()
                    .push(row.record_id);
            }
        }
        // Ids are time-ordered, so this lists records by creation instead of by last change.
        ids_by_type.values_mut().for_each(|ids| ids.sort_unstable());
        Ok(Self {
            shop,
            scope,
            ids_by_type,
        })
    }

    pub fn count_pages(&self, record_type: RecordType) -> usize {
        self.ids_by_type
            .get(&record_type)
            .map_or(0, |ids| ids.len().div_ceil(RECORD_PAGE_SIZE))
    }

    /// The payments on the page's invoices or debts. Whoever may read one may read its payments.
    pub async fn load_targets(
        &mut self,
        record_type: RecordType,
        page_index: usize,
    ) -> Result<PaymentTargets> {
        let ids = self.get_page_ids(record_type, page_index);
        load_payment_targets(&mut self.shop, &ids).await
    }

    pub async fn load_page(
        &mut self,
        record_type: RecordType,
        page_index: usize,
    ) -> Result<Vec<Value>> {
        let ids = self.get_page_ids(record_type, page_index);
        let records = load_records(&mut self.shop, record_type, &ids).await?;
        let mut page = Vec::new();
        for record in records
            .into_iter()
            .filter_map(|record| restrict_record(record, self.scope))
        {
            page.push(serde_json::to_value(record)?["data"].take());
        }
        page.sort_by(|left, right| left["id"].as_str().cmp(&right["id"].as_str()));
        Ok(page)
    }

    /// `T` is the merchant's type of the record, which every role's record fits.
    pub async fn visit_records<T: DeserializeOwned>(
        &mut self,
        record_type: RecordType,
        mut visit: impl FnMut(T),
    ) -> Result<()> {
        for page_index in 0..self.count_pages(record_type) {
            for record in self.load_page(record_type, page_index).await? {
                visit(serde_json::from_value(record).map_err(ApiError::from)?);
            }
        }
        Ok(())
    }

    fn get_page_ids(&self, record_type: RecordType, page_index: usize) -> Vec<Uuid> {
        let ids = self.ids_by_type.get(&record_type);
        let page = ids.and_then(|ids| ids.chunks(RECORD_PAGE_SIZE).nth(page_index));
        page.unwrap_or_default().to_vec()
    }
}
