//! `invoice.create`, for a run of sales or imported contracts at once.

use std::collections::{HashMap, HashSet};

use anyhow::Result;
use chrono::NaiveDate;
use uuid::Uuid;
use wafi_protocol::errors::{Rejection, RejectionCode};
use wafi_protocol::mutations::{NewInvoice, OpeningBalance};
use wafi_protocol::records::{Invoice, Payment, PaymentKind, PaymentTargetType, Receipt};
use wafi_protocol::values::{Amount, DocumentNumber, PaymentMethod};

use super::costs::Purchases;
use super::rules::check_terms;
use super::store::{find_import_keys, find_invoice_ids, insert_invoices, load_blocked_flags};
use crate::ledger::checks::{check_past_date, require};
use crate::ledger::context::{MutationContext, Submission, Verdict};
use crate::ledger::numbers::{NumberRegistry, Sequence};
use crate::ledger::receipts::{self, AuthoredReceipt};
use crate::ledger::rejected_payments::Retries;
use crate::ledger::rows::collect_column;
use crate::ledger::transaction::ShopTransaction;

pub async fn create_invoices(
    transaction: &mut ShopTransaction<'_>,
    submissions: &[Submission<'_, NewInvoice>],
) -> Result<Vec<Verdict>> {
    let mut run = InvoiceRun::load(
        transaction,
        &collect_column(submissions, |submission| submission.payload),
    )
    .await?;
    let verdicts = submissions
        .iter()
        .map(|submission| run.add(submission.payload, submission.context))
        .collect();
    run.store(transaction).await?;
    Ok(verdicts)
}

/// The state that a run's checks read, and the records that have passed them.
struct InvoiceRun {
    today: NaiveDate,
    used_ids: HashSet<Uuid>,
    used_receipt_ids: HashSet<Uuid>,
    used_import_keys: HashSet<Uuid>,
    blocked_flags: HashMap<Uuid, bool>,
    invoice_numbers: NumberRegistry,
    receipt_numbers: NumberRegistry,
    purchases: Purchases,
    retries: Retries,
    invoices: Vec<Invoice>,
    opening_receipts: Vec<AuthoredReceipt>,
}

impl InvoiceRun {
    async fn load(transaction: &mut ShopTransaction<'_>, inputs: &[&NewInvoice]) -> Result<Self> {
        let collect_ids = |get_id: fn(&NewInvoice) -> Option<Uuid>| -> Vec<Uuid> {
            inputs.iter().filter_map(|input| get_id(input)).collect()
        };
        let ids = collect_ids(|input| Some(input.id));
        let receipt_ids = collect_ids(|input| Some(input.opening_balance.as_ref()?.receipt_id));
        let invoice_numbers = collect_column(inputs, |input| input.number.clone());
        let receipt_numbers: Vec<&DocumentNumber> = inputs
            .iter()
            .flat_map(|input| list_receipt_numbers(input))
            .collect();
        let invoice_numbers =
            NumberRegistry::load(transaction, Sequence::Invoice, invoice_numbers).await?;
        let today = transaction.today;
        let reader = &mut transaction.reader();
        let (receipt_keys, _) =
            receipts::load_stored_state(reader, &receipt_ids, &receipt_numbers, Vec::new()).await?;
        Ok(Self {
            today,
            used_ids: find_invoice_ids(reader, &ids).await?,
            used_receipt_ids: HashSet::from_iter(receipt_keys.receipt_ids),
            used_import_keys: find_import_keys(reader, &collect_ids(|input| input.import_key))
                .await?,
            blocked_flags: load_blocked_flags(
                reader,
                &collect_ids(|input| Some(input.customer_id)),
            )
            .await?,
            invoice_numbers,
            receipt_numbers: NumberRegistry::new(Sequence::Receipt, receipt_keys.numbers),
            purchases: Purchases::load(reader, &collect_ids(|input| input.purchase_id)).await?,
            retries: Retries::load(reader, &ids).await?,
            invoices: Vec::new(),
            opening_receipts: Vec::new(),
        })
    }

    fn add(&mut self, input: &NewInvoice, context: &MutationContext) -> Verdict {
        check_terms(input)?;
        self.check_uniqueness(input)?;
        check_past_date(input.sale_date, self.today, "saleDate")?;
        let is_blocked = self
            .blocked_flags
            .get(&input.customer_id)
            .ok_or_else(|| Rejection::not_found("customerId"))?;
        // A resent sale was accepted once, so the block came after it.
        let is_allowed = !is_blocked || input.is_existing_contract || context.is_resend;
        require(is_allowed, RejectionCode::CustomerBlocked, "customerId")?;
        let invoice = build_invoice(input.clone(), context);
        self.purchases.take_cost(&invoice)?;

        self.used_ids.insert(input.id);
        self.used_import_keys.extend(input.import_key);
        self.invoice_numbers.claim(&input.number);
        list_receipt_numbers(input).for_each(|number| self.receipt_numbers.claim(number));
        self.retries.mark_retried(input.id, self.today, context);
        if let Some(opening_balance) = &input.opening_balance {
            self.used_receipt_ids.insert(opening_balance.receipt_id);
            self.opening_receipts.push(AuthoredReceipt {
                receipt: build_opening_receipt(&invoice, opening_balance),
                device_code: context.device_code.clone(),
            });
        }
        self.invoices.push(invoice);
        Ok(())
    }

    fn check_uniqueness(&self, input: &NewInvoice) -> Verdict {
        require(
            !self.used_ids.contains(&input.id),
            RejectionCode::AlreadyExists,
            "id",
        )?;
        self.retries.check_unresolved(input.id)?;
        let is_imported = input
            .import_key
            .is_some_and(|key| self.used_import_keys.contains(&key));
        require(!is_imported, RejectionCode::DuplicateImport, "importKey")?;
        self.invoice_numbers.check_unused(&input.number, "number")?;
        if let Some(number) = &input.down_payment_receipt_number {
            self.receipt_numbers
                .check_unused(number, "downPaymentReceiptNumber")?;
        }
        if let Some(opening_balance) = &input.opening_balance {
            let is_new_id = !self.used_receipt_ids.contains(&opening_balance.receipt_id);
            require(
                is_new_id,
                RejectionCode::AlreadyExists,
                "openingBalance.receiptId",
            )?;
            self.receipt_numbers
                .check_unused(&opening_balance.number, "openingBalance.number")?;
        }
        Ok(())
    }

    async fn store(self, transaction: &mut ShopTransaction<'_>) -> Result<()> {
        insert_invoices(transaction, &self.invoices).await?;
        receipts::queue_receipts(transaction, &self.opening_receipts).await?;
        self.invoice_numbers.queue_claims(&mut transaction.writes);
        self.receipt_numbers.queue_claims(&mut transaction.writes);
        self.retries.store(transaction).await
    }
}

fn list_receipt_numbers(input: &NewInvoice) -> impl Iterator<Item = &DocumentNumber> {
    let opening_number = input
        .opening_balance
        .as_ref()
        .map(|opening_balance| &opening_balance.number);
    input
        .down_payment_receipt_number
        .iter()
        .chain(opening_number)
}

fn build_invoice(input: NewInvoice, context: &MutationContext) -> Invoice {
    Invoice {
        id: input.id,
        number: input.number,
        customer_id: input.customer_id,
        item: input.item,
        currency: input.currency,
        price: input.price,
        down_payment: input.down_payment,
        down_payment_method: input.down_payment_method,
        down_payment_receipt_number: input.down_payment_receipt_number,
        interest_percent: input.interest_percent,
        total_amount: input.total_amount,
        sale_date: input.sale_date,
        installments: input.installments,
        schedule_history: Vec::new(),
        is_existing_contract: input.is_existing_contract,
        contract_number: input.contract_number,
        cancellation: None,
        cost: input.cost,
        purchase_id: input.purchase_id,
        notes: input.notes,
        import_id: input.import_id,
        import_key: input.import_key,
        created_at: context.timestamp,
    }
}

fn build_opening_receipt(invoice: &Invoice, opening_balance: &OpeningBalance) -> Receipt {
    Receipt {
        id: opening_balance.receipt_id,
        number: opening_balance.number.clone(),
        customer_id: Some(invoice.customer_id),
        kind: PaymentKind::OpeningBalance,
        currency: invoice.currency,
        method: PaymentMethod::Cash,
        date: invoice.sale_date,
        rep_id: None,
        author_rep_id: None,
        payments: vec![Payment {
            target_type: PaymentTargetType::Invoice,
            target_id: invoice.id,
            amount: opening_balance.amount,
            balance_after: Amount(invoice.total_amount.0 - opening_balance.amount.0),
            schedule_version: 0,
            installment_index: None,
        }],
        note: None,
        void: None,
        created_at: invoice.created_at,
    }
}
