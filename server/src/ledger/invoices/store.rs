//! The `invoices` and `installments` tables.

use std::collections::{HashMap, HashSet};

use anyhow::Result;
use uuid::Uuid;
use wafi_protocol::records::{Cancellation, Installment, Invoice, RecordType};

use crate::ledger::rows::{
    RecordRow, ShopReader, collect_column, encrypt, encrypt_column, encrypt_optional,
};
use crate::ledger::transaction::ShopTransaction;
use crate::ledger::versions::Audience;

pub async fn load_invoices(reader: &mut ShopReader<'_>, ids: &[Uuid]) -> Result<Vec<Invoice>> {
    let mut installments = load_installments(reader, ids).await?;
    let sql = "SELECT invoice.* FROM UNNEST($2) AS requested (id),
               LATERAL (SELECT * FROM invoices WHERE shop_id = $1 AND id = requested.id LIMIT 1) AS invoice";
    reader
        .fetch_by_ids(sql, ids, |row| {
            read_invoice(
                row,
                installments.remove(&row.get("id")?).unwrap_or_default(),
            )
        })
        .await
}

pub async fn load_installments(
    reader: &mut ShopReader<'_>,
    invoice_ids: &[Uuid],
) -> Result<HashMap<Uuid, Vec<Installment>>> {
    let sql = "SELECT installment.* FROM UNNEST($2) AS requested (id),
               LATERAL (SELECT invoice_id, index, amount, due_date FROM installments
                        WHERE shop_id = $1 AND invoice_id = requested.id OFFSET 0) AS installment
               ORDER BY index";
    let mut installments: HashMap<Uuid, Vec<Installment>> = HashMap::new();
    reader
        .fetch_by_ids(sql, invoice_ids, |row| {
            let installment = Installment {
                amount: row.get("amount")?,
                due_date: row.get("due_date")?,
            };
            installments
                .entry(row.get("invoice_id")?)
                .or_default()
                .push(installment);
            Ok(())
        })
        .await?;
    Ok(installments)
}

pub async fn find_invoice_ids(reader: &mut ShopReader<'_>, ids: &[Uuid]) -> Result<HashSet<Uuid>> {
    let sql = "SELECT invoice.id FROM UNNEST($2) AS requested (id),
               LATERAL (SELECT id FROM invoices WHERE shop_id = $1 AND id = requested.id LIMIT 1) AS invoice";
    Ok(HashSet::from_iter(
        reader
            .fetch_by_ids(sql, ids, |row| row.get::<Uuid>("id"))
            .await?,
    ))
}

pub async fn find_import_keys(reader: &mut ShopReader<'_>, keys: &[Uuid]) -> Result<HashSet<Uuid>> {
    let sql = "SELECT import_key FROM invoices WHERE shop_id = $1 AND import_key = ANY($2)";
    Ok(HashSet::from_iter(
        reader
            .fetch_by_ids(sql, keys, |row| row.get::<Uuid>("import_key"))
            .await?,
    ))
}

/// Whether each of the customers that exist is blocked.
pub async fn load_blocked_flags(
    reader: &mut ShopReader<'_>,
    customer_ids: &[Uuid],
) -> Result<HashMap<Uuid, bool>> {
    let sql = "SELECT id, is_blocked FROM customers WHERE shop_id = $1 AND id = ANY($2)";
    let entries = reader
        .fetch_by_ids(sql, customer_ids, |row| {
            Ok((row.get("id")?, row.get("is_blocked")?))
        })
        .await?;
    Ok(HashMap::from_iter(entries))
}

pub async fn insert_invoices(
    transaction: &mut ShopTransaction<'_>,
    invoices: &[Invoice],
) -> Result<()> {
    let cipher = transaction.cipher;
    sqlx::query(
        "INSERT INTO invoices (shop_id, id, number, customer_id, item, currency, price, down_payment,
             down_payment_method, down_payment_receipt_number, interest_percent, total_amount, sale_date,
             is_existing_contract, contract_number, cost, purchase_id, notes, import_id, import_key, created_at)
         SELECT $1, * FROM UNNEST($2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17,
             $18, $19, $20, $21)",
    )
    .bind(transaction.shop_id)
    .bind(collect_column(invoices, |invoice| invoice.id))
    .bind(collect_column(invoices, |invoice| &invoice.number))
    .bind(collect_column(invoices, |invoice| invoice.customer_id))
    .bind(encrypt_column(cipher, invoices, |invoice| Some(&invoice.item))?)
    .bind(collect_column(invoices, |invoice| invoice.currency))
    .bind(collect_column(invoices, |invoice| invoice.price))
    .bind(collect_column(invoices, |invoice| invoice.down_payment))
    .bind(collect_column(invoices, |invoice| invoice.down_payment_method))
    .bind(collect_column(invoices, |invoice| &invoice.down_payment_receipt_number))
    .bind(collect_column(invoices, |invoice| invoice.interest_percent))
    .bind(collect_column(invoices, |invoice| invoice.total_amount))
    .bind(collect_column(invoices, |invoice| invoice.sale_date))
    .bind(collect_column(invoices, |invoice| invoice.is_existing_contract))
    .bind(encrypt_column(cipher, invoices, |invoice| invoice.contract_number.as_ref())?)
    .bind(collect_column(invoices, |invoice| invoice.cost))
    .bind(collect_column(invoices, |invoice| invoice.purchase_id))
    .bind(encrypt_column(cipher, invoices, |invoice| invoice.notes.as_ref())?)
    .bind(collect_column(invoices, |invoice| invoice.import_id))
    .bind(collect_column(invoices, |invoice| invoice.import_key))
    .bind(collect_column(invoices, |invoice| invoice.created_at))
    .execute(&mut *transaction.database)
    .await?;
    for invoice in invoices {
        transaction.mark_changed(
            RecordType::Invoice,
            invoice.id,
            Audience::for_customer(invoice.customer_id),
        );
    }
    insert_installments(transaction, invoices).await
}

/// Writes the columns that can change after the sale.
pub async fn save_invoice_changes(
    transaction: &mut ShopTransaction<'_>,
    invoice: &Invoice,
) -> Result<()> {
    let cipher = transaction.cipher;
    let cancellation = invoice.cancellation.as_ref();
    sqlx::query(
        "UPDATE invoices SET item = $3, notes = $4, cost = $5, purchase_id = $6, schedule_history = $7,
             cancelled_at = $8, cancellation_date = $9, cancellation_reason = $10,
             cancellation_device_code = $11, refund = $12, refund_method = $13
         WHERE shop_id = $1 AND id = $2",
    )
    .bind(transaction.shop_id)
    .bind(invoice.id)
    .bind(encrypt(cipher, &invoice.item)?)
    .bind(encrypt_optional(cipher, &invoice.notes)?)
    .bind(invoice.cost)
    .bind(invoice.purchase_id)
    .bind(encrypt(cipher, &invoice.schedule_history)?)
    .bind(cancellation.map(|cancellation| cancellation.cancelled_at))
    .bind(cancellation.map(|cancellation| cancellation.date))
    .bind(encrypt_optional(cipher, &cancellation.and_then(|cancellation| cancellation.reason.as_ref()))?)
    .bind(cancellation.and_then(|cancellation| cancellation.device_code.as_ref()))
    .bind(cancellation.map(|cancellation| cancellation.refund))
    .bind(cancellation.map(|cancellation| cancellation.refund_method))
    .execute(&mut *transaction.database)
    .await?;
    transaction.mark_changed(
        RecordType::Invoice,
        invoice.id,
        Audience::for_customer(invoice.customer_id),
    );
    Ok(())
}

pub async fn replace_installments(
    transaction: &mut ShopTransaction<'_>,
    invoice: &Invoice,
) -> Result<()> {
    sqlx::query("DELETE FROM installments WHERE shop_id = $1 AND invoice_id = $2")
        .bind(transaction.shop_id)
        .bind(invoice.id)
        .execute(&mut *transaction.database)
        .await?;
    insert_installments(transaction, std::slice::from_ref(invoice)).await
}

pub async fn delete_invoice_row(
    transaction: &mut ShopTransaction<'_>,
    invoice: &Invoice,
) -> Result<()> {
    sqlx::query("DELETE FROM invoices WHERE shop_id = $1 AND id = $2")
        .bind(transaction.shop_id)
        .bind(invoice.id)
        .execute(&mut *transaction.database)
        .await?;
    transaction.mark_deleted(
        RecordType::Invoice,
        invoice.id,
        Audience::for_customer(invoice.customer_id),
    );
    Ok(())
}

async fn insert_installments(
    transaction: &mut ShopTransaction<'_>,
    invoices: &[Invoice],
) -> Result<()> {
    let mut rows: Vec<(Uuid, i32, &Installment)> = Vec::new();
    for invoice in invoices {
        rows.extend(
            (0..)
                .zip(&invoice.installments)
                .map(|(index, installment)| (invoice.id, index, installment)),
        );
    }
    sqlx::query(
        "INSERT INTO installments (shop_id, invoice_id, index, amount, due_date)
         SELECT $1, * FROM UNNEST($2, $3, $4, $5)",
    )
    .bind(transaction.shop_id)
    .bind(collect_column(&rows, |(invoice_id, _, _)| *invoice_id))
    .bind(collect_column(&rows, |(_, index, _)| *index))
    .bind(collect_column(&rows, |(_, _, installment)| {
        installment.amount
    }))
    .bind(collect_column(&rows, |(_, _, installment)| {
        installment.due_date
    }))
    .execute(&mut *transaction.database)
    .await?;
    Ok(())
}

fn read_invoice(row: &RecordRow, installments: Vec<Installment>) -> Result<Invoice> {
    Ok(Invoice {
        id: row.get("id")?,
        number: row.get("number")?,
        customer_id: row.get("customer_id")?,
        item: row.decrypt("item")?,
        currency: row.get("currency")?,
        price: row.get("price")?,
        down_payment: row.get("down_payment")?,
        down_payment_method: row.get("down_payment_method")?,
        down_payment_receipt_number: row.get("down_payment_receipt_number")?,
        interest_percent: row.get("interest_percent")?,
        total_amount: row.get("total_amount")?,
        sale_date: row.get("sale_date")?,
        installments,
        schedule_history: row
            .decrypt::<Option<_>>("schedule_history")?
            .unwrap_or_default(),
        is_existing_contract: row.get("is_existing_contract")?,
        contract_number: row.decrypt("contract_number")?,
        cancellation: read_cancellation(row)?,
        cost: row.get("cost")?,
        purchase_id: row.get("purchase_id")?,
        notes: row.decrypt("notes")?,
        import_id: row.get("import_id")?,
        import_key: row.get("import_key")?,
        created_at: row.get("created_at")?,
    })
}

fn read_cancellation(row: &RecordRow) -> Result<Option<Cancellation>> {
    let Some(cancelled_at) = row.get("cancelled_at")? else {
        return Ok(None);
    };
    Ok(Some(Cancellation {
        date: row.get("cancellation_date")?,
        refund: row.get("refund")?,
        refund_method: row.get("refund_method")?,
        cancelled_at,
        reason: row.decrypt("cancellation_reason")?,
        device_code: row.get("cancellation_device_code")?,
    }))
}
