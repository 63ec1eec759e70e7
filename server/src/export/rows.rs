//! Reads an entity's rows. Every row starts from a record as sync gives it to the caller, so an
//! export cannot hold more than a pull.

use std::iter::repeat_n;

use anyhow::{Result, anyhow};
use chrono::NaiveDate;
use serde::Deserialize;
use serde_json::{Value, json};
use sqlx::PgConnection;
use wafi_protocol::accounts::Role;
use wafi_protocol::records::{Debt, Invoice, RecordType};
use wafi_protocol::values::Currency;

use super::derived::{Balances, Capital};
use super::entities::Source;
use super::records::RecordReader;
use crate::accounts::{Caller, load_identities, load_sessions};
use crate::error::ApiError;
use crate::ledger::context::Scope;
use crate::ledger::payment_targets::PaymentTargets;
use crate::ledger::rows::ShopReader;

pub struct RowReader<'a> {
    pub records: RecordReader<'a>,
    caller: &'a Caller,
    today: NaiveDate,
}

impl<'a> RowReader<'a> {
    /// `connection` must be in a repeatable-read transaction, so that all entities agree.
    pub async fn new(
        connection: &'a mut PgConnection,
        caller: &'a Caller,
        today: NaiveDate,
    ) -> Result<Self> {
        let shop = ShopReader::for_caller(connection, caller);
        let records = RecordReader::new(shop, Scope::from_caller(caller)?).await?;
        Ok(Self {
            records,
            caller,
            today,
        })
    }

    pub async fn read_rows(
        &mut self,
        source: Source,
        mut write_page: impl AsyncFnMut(Vec<Value>) -> Result<()>,
    ) -> Result<()> {
        let record_type = match source {
            Source::Account => return write_page(vec![self.read_account().await?]).await,
            Source::Sessions => return write_page(self.read_sessions().await?).await,
            Source::Capital => return write_page(self.read_capital().await?).await,
            Source::Records(record_type) | Source::RecordsOfKinds(record_type, _) => record_type,
            Source::Invoices | Source::Installments => RecordType::Invoice,
            Source::Debts => RecordType::Debt,
            Source::TrustReceipts => RecordType::TrustReceipt,
            Source::Payments => RecordType::Receipt,
        };
        for page_index in 0..self.records.count_pages(record_type) {
            let balances = self.load_balances(record_type, page_index).await?;
            let mut rows = Vec::new();
            for record in self.records.load_page(record_type, page_index).await? {
                rows.extend(self.convert_record(source, record, &balances)?);
            }
            write_page(rows).await?;
        }
        Ok(())
    }

    async fn load_balances(
        &mut self,
        record_type: RecordType,
        page_index: usize,
    ) -> Result<Balances> {
        Ok(Balances {
            targets: match record_type {
                RecordType::Invoice | RecordType::Debt => {
                    self.records.load_targets(record_type, page_index).await?
                }
                _ => PaymentTargets::new(),
            },
            write_off_status: match self.caller.role {
                Role::Merchant | Role::Rep => "written_off",
                Role::Customer => "closed",
            },
        })
    }

    fn convert_record(
        &self,
        source: Source,
        mut record: Value,
        balances: &Balances,
    ) -> Result<Vec<Value>, ApiError> {
        Ok(match source {
            Source::RecordsOfKinds(_, kinds)
                if !kinds.iter().any(|kind| record["kind"] == *kind) =>
            {
                Vec::new()
            }
            Source::Invoices => {
                let figures = balances.describe_invoice(&Invoice::deserialize(&record)?)?;
                remove_field(&mut record, "installments");
                vec![merge_objects(record, figures)]
            }
            Source::Installments => {
                balances.list_installments(&Invoice::deserialize(&record)?, self.today)?
            }
            Source::Debts => {
                let figures = balances.describe_debt(&Debt::deserialize(&record)?)?;
                vec![merge_objects(record, figures)]
            }
            Source::TrustReceipts => {
                let status = match (record.get("void"), record.get("returned")) {
                    (Some(_), _) => "void",
                    (None, Some(_)) => "returned",
                    (None, None) => "held",
                };
                vec![merge_objects(record, json!({ "status": status }))]
            }
            Source::Payments => {
                let Value::Array(payments) = remove_field(&mut record, "payments") else {
                    return Err(anyhow!("receipt.payments is not an array").into());
                };
                record["receiptId"] = remove_field(&mut record, "id");
                repeat_n(record, payments.len())
                    .zip(payments)
                    .map(|(receipt, payment)| merge_objects(receipt, payment))
                    .collect()
            }
            _ => vec![record],
        })
    }

    async fn read_account(&mut self) -> Result<Value> {
        let caller = self.caller;
        let identities = load_identities(self.records.shop.connection, caller).await?;
        let account = json!({
            "id": caller.account_id,
            "role": caller.role,
            "shopId": caller.shop_id,
            "recordId": caller.record_id,
        });
        Ok(merge_objects(account, json!(identities)))
    }

    async fn read_sessions(&mut self) -> Result<Vec<Value>> {
        let sessions = load_sessions(self.records.shop.connection, self.caller).await?;
        Ok(sessions.iter().map(|session| json!(session)).collect())
    }

    async fn read_capital(&mut self) -> Result<Vec<Value>> {
        if self.caller.role != Role::Merchant {
            return Ok(Vec::new());
        }
        let mut totals = [Currency::Jod, Currency::Usd].map(Capital::new);
        let add_entry = |entry| {
            totals
                .iter_mut()
                .for_each(|capital| capital.add_entry(&entry))
        };
        self.records
            .visit_records(RecordType::LedgerEntry, add_entry)
            .await?;
        Ok(totals.iter().map(Capital::to_row).collect())
    }
}

fn remove_field(object: &mut Value, name: &str) -> Value {
    object
        .as_object_mut()
        .and_then(|fields| fields.remove(name))
        .unwrap_or_default()
}

fn merge_objects(mut object: Value, other_object: Value) -> Value {
    if let (Some(fields), Value::Object(other_fields)) = (object.as_object_mut(), other_object) {
        fields.extend(other_fields);
    }
    object
}
