//! The table of record types and their loaders.

use anyhow::Result;
use uuid::Uuid;
use wafi_protocol::records::{MerchantRecord, RecordType};

use super::held;
use crate::ledger::rows::ShopReader;
use crate::ledger::{
    attachments, chat_messages, clearances, contact_notes, customers, debts, deletions, entries,
    invoices, news, parties, receipts, rejected_payments, representatives, shop, trust_receipts,
};
use crate::notifications::inbox;

/// Loads whole records, with the fields that only the merchant may read.
pub async fn load_records(
    reader: &mut ShopReader<'_>,
    record_type: RecordType,
    ids: &[Uuid],
) -> Result<Vec<MerchantRecord>> {
    use {MerchantRecord as Record, RecordType as Type};
    Ok(match record_type {
        Type::Shop => vec![Record::Shop(shop::load_shop(reader).await?)],
        Type::Representative => wrap_all(
            representatives::load_representatives(reader, ids).await?,
            Record::Representative,
        ),
        Type::Customer => wrap_all(
            customers::load_customers(reader, ids).await?,
            Record::Customer,
        ),
        Type::Invoice => wrap_all(invoices::load_invoices(reader, ids).await?, |invoice| {
            Record::Invoice(Box::new(invoice))
        }),
        Type::Debt => wrap_all(debts::load_debts(reader, ids).await?, Record::Debt),
        Type::Receipt => wrap_all(receipts::load_receipts(reader, ids).await?, Record::Receipt),
        Type::RejectedPayment => wrap_all(
            rejected_payments::load_rejected_payments(reader, ids).await?,
            Record::RejectedPayment,
        ),
        Type::HeldMutation => wrap_all(
            held::load_held_mutations(reader, ids).await?,
            Record::HeldMutation,
        ),
        Type::Clearance => wrap_all(
            clearances::load_clearances(reader, ids).await?,
            Record::Clearance,
        ),
        Type::Party => wrap_all(parties::load_parties(reader, ids).await?, Record::Party),
        Type::TrustReceipt => wrap_all(
            trust_receipts::load_trust_receipts(reader, ids).await?,
            Record::TrustReceipt,
        ),
        Type::LedgerEntry => wrap_all(
            entries::load_entries(reader, ids).await?,
            Record::LedgerEntry,
        ),
        Type::Attachment => wrap_all(
            attachments::load_attachments(reader, ids).await?,
            Record::Attachment,
        ),
        Type::ContactNote => wrap_all(
            contact_notes::load_contact_notes(reader, ids).await?,
            Record::ContactNote,
        ),
        Type::News => wrap_all(news::load_news(reader, ids).await?, Record::News),
        Type::Notification => wrap_all(
            inbox::load_notifications(reader, ids).await?,
            Record::Notification,
        ),
        Type::ChatMessage => wrap_all(
            chat_messages::load_chat_messages(reader, ids).await?,
            Record::ChatMessage,
        ),
        Type::Deletion => wrap_all(
            deletions::load_deletions(reader, ids).await?,
            Record::Deletion,
        ),
    })
}

fn wrap_all<T>(records: Vec<T>, wrap: impl Fn(T) -> MerchantRecord) -> Vec<MerchantRecord> {
    records.into_iter().map(wrap).collect()
}
