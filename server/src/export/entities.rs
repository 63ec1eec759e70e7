//! What an export lists: the product's entities, and the synced records that each is made from.

use wafi_protocol::records::RecordType;

/// How an entity's rows come from its records.
#[derive(Clone, Copy)]
pub enum Source {
    Account,
    Sessions,
    Capital,
    Records(RecordType),
    /// The records whose `kind` is one of these.
    RecordsOfKinds(RecordType, &'static [&'static str]),
    Invoices,
    Installments,
    Debts,
    TrustReceipts,
    Payments,
}

pub struct Entity {
    pub name: &'static str,
    pub source: Source,
    /// The CSV columns, separated by spaces. A dot reaches into a nested object.
    pub columns: &'static str,
}

const ENTRY_COLUMNS: &str = "id kind date currency amount method isOpeningBalance partyId repId note \
    periodStart periodEnd void.voidedAt void.reason void.deviceCode createdAt";

pub const ENTITIES: &[Entity] = &[
    Entity {
        name: "Account",
        source: Source::Account,
        columns: "id role shopId recordId phone email",
    },
    Entity {
        name: "DeviceSession",
        source: Source::Sessions,
        columns: "id role repId deviceName deviceCode isCurrent lastSyncAt createdAt",
    },
    Entity {
        name: "Shop",
        source: Source::Records(RecordType::Shop),
        columns: "id name ownerName phone address footer defaultCurrency timeZone reminderDays \
            reminderTemplate invoiceLimitJod invoiceLimitUsd",
    },
    Entity {
        name: "Capital",
        source: Source::Capital,
        columns: "currency amount merchantAmount shareholderAmount updatedAt",
    },
    Entity {
        name: "CapitalEntry",
        source: Source::RecordsOfKinds(
            RecordType::LedgerEntry,
            &["capital_deposit", "capital_withdrawal"],
        ),
        columns: ENTRY_COLUMNS,
    },
    Entity {
        name: "Representative",
        source: Source::Records(RecordType::Representative),
        columns: "id name phone signedInAt removedAt createdAt",
    },
    Entity {
        name: "Customer",
        source: Source::Records(RecordType::Customer),
        columns: "id name phone notes address nationalId guarantorName guarantorPhone isBlocked \
            repId isPhoneHolder signedInAt createdAt",
    },
    Entity {
        name: "Invoice",
        source: Source::Invoices,
        columns: "id number customerId item saleDate currency price downPayment interestPercent \
            totalAmount months monthly paid remaining status cost purchaseId downPaymentMethod \
            downPaymentReceiptNumber isExistingContract contractNumber notes cancellation.date \
            cancellation.refund cancellation.refundMethod cancellation.cancelledAt \
            cancellation.reason cancellation.deviceCode scheduleHistory importId importKey createdAt",
    },
    Entity {
        name: "Installment",
        source: Source::Installments,
        columns: "invoiceId invoiceNumber seq dueDate currency amount paid status",
    },
    Entity {
        name: "Payment",
        source: Source::Payments,
        columns: "receiptId number date customerId targetType targetId kind currency amount method \
            balanceAfter repId authorRepId note scheduleVersion installmentIndex void.voidedAt \
            void.reason void.deviceCode createdAt",
    },
    Entity {
        name: "RejectedPayment",
        source: Source::Records(RecordType::RejectedPayment),
        columns: "id source number date customerId currency amount method repId authorRepId \
            payments rejection resolution createdAt",
    },
    Entity {
        name: "FreeDebt",
        source: Source::Debts,
        columns: "id customerId partyName partyPhone date dueDate currency amount paid remaining \
            status note void.voidedAt void.reason void.deviceCode createdAt",
    },
    Entity {
        name: "Supplier",
        source: Source::RecordsOfKinds(RecordType::Party, &["supplier"]),
        columns: "id kind name phone notes createdAt",
    },
    Entity {
        name: "SupplierEntry",
        source: Source::RecordsOfKinds(
            RecordType::LedgerEntry,
            &["supplier_purchase", "supplier_payment"],
        ),
        columns: ENTRY_COLUMNS,
    },
    Entity {
        name: "TrustReceipt",
        source: Source::TrustReceipts,
        columns: "id number date depositor phone purpose currency amount method status \
            isOpeningBalance returned.date returned.method void.voidedAt void.reason \
            void.deviceCode createdAt",
    },
    Entity {
        name: "Shareholder",
        source: Source::RecordsOfKinds(RecordType::Party, &["shareholder"]),
        columns: "id kind name phone sharePercent notes createdAt",
    },
    Entity {
        name: "ShareEntry",
        source: Source::RecordsOfKinds(
            RecordType::LedgerEntry,
            &[
                "shareholder_contribution",
                "shareholder_withdrawal",
                "profit_distribution",
            ],
        ),
        columns: ENTRY_COLUMNS,
    },
    Entity {
        name: "CashEntry",
        source: Source::RecordsOfKinds(
            RecordType::LedgerEntry,
            &[
                "expense",
                "income",
                "cash_adjustment_in",
                "cash_adjustment_out",
                "handover",
            ],
        ),
        columns: ENTRY_COLUMNS,
    },
    Entity {
        name: "Clearance",
        source: Source::Records(RecordType::Clearance),
        columns: "id invoiceId number date revokedAt createdAt",
    },
    Entity {
        name: "Attachment",
        source: Source::Records(RecordType::Attachment),
        columns: "id ownerType ownerId fileName contentType byteCount isUploaded createdAt",
    },
    Entity {
        name: "ContactNote",
        source: Source::Records(RecordType::ContactNote),
        columns: "id customerId text promiseDate authorRepId createdAt",
    },
    Entity {
        name: "News",
        source: Source::Records(RecordType::News),
        columns: "id title body audience customerIds createdAt",
    },
    Entity {
        name: "Notification",
        source: Source::Records(RecordType::Notification),
        columns: "id content.type content.parameters readAt createdAt",
    },
    Entity {
        name: "ChatMessage",
        source: Source::Records(RecordType::ChatMessage),
        columns: "id thread role text createdAt",
    },
    Entity {
        name: "HeldMutation",
        source: Source::Records(RecordType::HeldMutation),
        columns: "id deviceCode authorRepId mutation.type mutation.payload createdAt",
    },
    Entity {
        name: "Deletion",
        source: Source::Records(RecordType::Deletion),
        columns: "id targetType label number currency amount deviceCode createdAt",
    },
];

#[cfg(test)]
mod tests {
    use utoipa::PartialSchema;
    use wafi_protocol::records::{LedgerEntryKind, PartyKind};

    use super::{ENTITIES, Source};

    #[test]
    fn assigns_every_entry_kind_and_party_kind_to_one_entity() {
        for schema in [LedgerEntryKind::schema(), PartyKind::schema()] {
            for kind in serde_json::to_value(schema).unwrap()["enum"]
                .as_array()
                .unwrap()
            {
                let entities = ENTITIES.iter().filter(|entity| {
                    matches!(entity.source, Source::RecordsOfKinds(_, kinds) if kinds.iter().any(|name| kind == name))
                });
                assert_eq!(entities.count(), 1, "{kind}");
            }
        }
    }
}
