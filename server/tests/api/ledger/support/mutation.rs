//! Builds mutations.

use chrono::{Months, NaiveDate};
use serde_json::{Value, json};
use uuid::Uuid;

use super::TODAY;
use crate::harness::START_TIME;

/// A whole envelope.
#[derive(Clone)]
pub struct TestMutation(pub Value);

pub fn create_mutation(mutation_type: &str, payload: Value) -> TestMutation {
    TestMutation(
        json!({ "id": Uuid::now_v7(), "timestamp": START_TIME, "type": mutation_type, "payload": payload }),
    )
}

/// A mutation whose payload has a new record id.
pub fn create_record(mutation_type: &str, fields: Value) -> TestMutation {
    create_mutation(mutation_type, json!({ "id": Uuid::now_v7() })).with(fields)
}

/// A mutation of the record that `creation` made.
pub fn target_record(mutation_type: &str, creation: &TestMutation) -> TestMutation {
    create_mutation(mutation_type, json!({ "id": creation.id() }))
}

pub fn void_record(mutation_type: &str, creation: &TestMutation) -> TestMutation {
    target_record(mutation_type, creation).with(json!({ "reason": "Entered by mistake" }))
}

/// One ledger entry in USD.
pub fn create_entry(kind: &str, amount: &str, fields: Value) -> TestMutation {
    let defaults = json!({
        "kind": kind, "currency": "USD", "amount": amount, "method": "cash", "date": TODAY, "isOpeningBalance": false,
    });
    let entry = create_record("ledger_entry.create", defaults).with(fields);
    create_mutation(
        "ledger_entry.create",
        json!({ "entries": [entry.0["payload"]] }),
    )
}

pub fn create_trust_receipt(number: &str) -> TestMutation {
    let fields = json!({
        "number": number, "depositor": "Huda Saleh", "phone": "+962790000009", "purpose": "Wedding savings",
        "currency": "JOD", "amount": "500", "method": "cash", "date": TODAY, "isOpeningBalance": false,
    });
    create_record("trust_receipt.create", fields)
}

/// News for the given customers, or for all when there are none.
pub fn create_news(title: &str, customer_ids: &[&Value]) -> TestMutation {
    let audience = if customer_ids.is_empty() {
        "all"
    } else {
        "selected"
    };
    let fields = json!({ "title": title, "body": "Closed on Friday", "audience": audience, "customerIds": customer_ids });
    create_record("news.create", fields)
}

/// Monthly installments.
pub fn build_installments(amounts: &[&str], first_due_date: &str) -> Vec<Value> {
    let first_due_date: NaiveDate = first_due_date.parse().unwrap();
    let build = |(index, amount)| json!({ "amount": amount, "dueDate": first_due_date + Months::new(index) });
    (0..).zip(amounts).map(build).collect()
}

impl TestMutation {
    /// The id of its record, or of its first ledger entry.
    pub fn id(&self) -> &Value {
        self.get("entries")[0].get("id").unwrap_or(self.get("id"))
    }

    pub fn get(&self, field: &str) -> &Value {
        &self.0["payload"][field]
    }

    /// Sets fields of the payload.
    pub fn with(&self, fields: Value) -> Self {
        let mut envelope = self.0.clone();
        envelope["payload"]
            .as_object_mut()
            .unwrap()
            .extend(fields.as_object().unwrap().clone());
        Self(envelope)
    }

    pub fn with_envelope_field(&self, field: &str, value: impl Into<Value>) -> Self {
        let mut envelope = self.0.clone();
        envelope[field] = value.into();
        Self(envelope)
    }

    pub fn with_timestamp(&self, timestamp: &str) -> Self {
        self.with_envelope_field("timestamp", timestamp)
    }

    /// A new mutation with the same payload.
    pub fn to_retry(&self) -> Self {
        self.with_envelope_field("id", Uuid::now_v7().to_string())
    }

    pub fn to_resend(&self) -> Self {
        self.with_envelope_field("isResend", true)
    }

    /// A debt of 50 USD of this customer.
    pub fn build_debt(&self) -> TestMutation {
        create_record(
            "debt.create",
            json!({ "customerId": self.id(), "currency": "USD", "amount": "50", "date": TODAY }),
        )
    }

    pub fn build_clearance(&self) -> TestMutation {
        create_record(
            "clearance.create",
            json!({ "invoiceId": self.id(), "date": TODAY }),
        )
    }

    pub fn build_cancellation(&self, paid_total: &str, refund: &str) -> TestMutation {
        target_record("invoice.cancel", self).with(json!({
            "date": TODAY, "reason": "Goods returned", "refund": refund, "refundMethod": "cash",
            "paidTotal": paid_total, "scheduleVersion": 0,
        }))
    }

    pub fn build_reschedule(&self, paid_total: &str, installments: &[Value]) -> TestMutation {
        target_record("invoice.reschedule", self).with(json!({
            "installments": installments, "reason": "Salary delayed", "paidTotal": paid_total, "scheduleVersion": 0,
        }))
    }

    pub fn build_resolution(
        &self,
        receipts: &[&TestMutation],
        returned_amount: &str,
    ) -> TestMutation {
        let receipts: Vec<&Value> = receipts
            .iter()
            .map(|receipt| &receipt.0["payload"])
            .collect();
        target_record("rejected_payment.resolve", self).with(json!({
            "date": TODAY, "receipts": receipts, "returnedAmount": returned_amount, "returnMethod": "cash",
            "duplicateAmount": "0",
        }))
    }

    pub fn build_attachment(&self, owner_type: &str) -> TestMutation {
        let fields = json!({
            "ownerType": owner_type, "ownerId": self.id(), "fileName": "Scanned page.pdf",
            "contentType": "application/pdf", "byteCount": 9,
        });
        create_record("attachment.create", fields)
    }
}
