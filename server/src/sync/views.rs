//! Cuts a record down to what a role may read. Which records it may read is decided in `pull`.

use uuid::Uuid;
use wafi_protocol::errors::Rejection;
use wafi_protocol::records::{
    Cancellation, CustomerForRep, CustomerForSelf, CustomerRecord, Debt, HandoverForRep, Invoice,
    MerchantRecord, NewsForCustomer, PaymentKind, ReceiptForCustomer, ReceiptForRep,
    RejectedPayment, RepRecord, ReplacedSchedule, ScopedRecord, SharedDebt, SharedInvoice,
    ShopForCustomer, ShopForRep, Void,
};

use crate::ledger::context::Scope;

/// Returns `None` for a type that the role never reads.
pub fn restrict_record(record: MerchantRecord, scope: Scope) -> Option<ScopedRecord> {
    match scope {
        Scope::Merchant => Some(ScopedRecord::Merchant(record)),
        Scope::Rep(rep_id) => restrict_for_rep(record, rep_id).map(ScopedRecord::Rep),
        Scope::Customer(_) => restrict_for_customer(record).map(ScopedRecord::Customer),
    }
}

fn restrict_for_rep(record: MerchantRecord, rep_id: Uuid) -> Option<RepRecord> {
    Some(match record {
        MerchantRecord::Shop(shop) => RepRecord::Shop(ShopForRep {
            id: shop.id,
            name: shop.name,
            phone: shop.phone,
            address: shop.address,
            footer: shop.footer,
            logo: shop.logo,
            default_currency: shop.default_currency,
            time_zone: shop.time_zone,
            reminder_days: shop.reminder_days,
            reminder_template: shop.reminder_template,
        }),
        MerchantRecord::Representative(representative) => RepRecord::Representative(representative),
        MerchantRecord::Customer(customer) => RepRecord::Customer(CustomerForRep {
            id: customer.id,
            name: customer.name,
            phone: customer.phone,
            notes: customer.notes,
            address: customer.address,
            guarantor_name: customer.guarantor_name,
            guarantor_phone: customer.guarantor_phone,
            is_blocked: customer.is_blocked,
            rep_id: customer.rep_id,
            is_phone_holder: customer.is_phone_holder,
            created_at: customer.created_at,
        }),
        MerchantRecord::Invoice(invoice) => RepRecord::Invoice(share_invoice(*invoice)),
        MerchantRecord::Debt(debt) => RepRecord::Debt(share_debt(debt)),
        MerchantRecord::Receipt(receipt) => RepRecord::Receipt(ReceiptForRep {
            id: receipt.id,
            number: receipt.number,
            customer_id: receipt.customer_id,
            kind: receipt.kind,
            currency: receipt.currency,
            method: receipt.method,
            date: receipt.date,
            rep_id: receipt.rep_id,
            author_rep_id: receipt.author_rep_id,
            payments: receipt.payments,
            void: receipt.void.map(redact_void),
            created_at: receipt.created_at,
        }),
        MerchantRecord::RejectedPayment(payment) => {
            RepRecord::RejectedPayment(redact_rejection(payment, rep_id))
        }
        MerchantRecord::LedgerEntry(entry) => RepRecord::LedgerEntry(HandoverForRep {
            id: entry.id,
            kind: entry.kind,
            currency: entry.currency,
            amount: entry.amount,
            method: entry.method,
            date: entry.date,
            is_opening_balance: entry.is_opening_balance,
            rep_id: entry.rep_id,
            void: entry.void.map(redact_void),
            created_at: entry.created_at,
        }),
        MerchantRecord::Attachment(attachment) => RepRecord::Attachment(attachment),
        MerchantRecord::ContactNote(note) => RepRecord::ContactNote(note),
        _ => return None,
    })
}

fn restrict_for_customer(record: MerchantRecord) -> Option<CustomerRecord> {
    Some(match record {
        MerchantRecord::Shop(shop) => CustomerRecord::Shop(ShopForCustomer {
            id: shop.id,
            name: shop.name,
            phone: shop.phone,
            address: shop.address,
            footer: shop.footer,
            logo: shop.logo,
            default_currency: shop.default_currency,
            time_zone: shop.time_zone,
            reminder_days: shop.reminder_days,
        }),
        MerchantRecord::Customer(customer) => CustomerRecord::Customer(CustomerForSelf {
            id: customer.id,
            name: customer.name,
            phone: customer.phone,
            is_blocked: customer.is_blocked,
            is_phone_holder: customer.is_phone_holder,
            created_at: customer.created_at,
        }),
        MerchantRecord::Invoice(invoice) => CustomerRecord::Invoice(share_invoice(*invoice)),
        MerchantRecord::Debt(debt) => CustomerRecord::Debt(share_debt(debt)),
        MerchantRecord::Receipt(receipt) => CustomerRecord::Receipt(ReceiptForCustomer {
            id: receipt.id,
            number: receipt.number,
            customer_id: receipt.customer_id,
            kind: match receipt.kind {
                PaymentKind::WriteOff => PaymentKind::Closure,
                kind => kind,
            },
            currency: receipt.currency,
            method: receipt.method,
            date: receipt.date,
            payments: receipt.payments,
            void: receipt.void.map(redact_void),
            created_at: receipt.created_at,
        }),
        MerchantRecord::Clearance(clearance) => CustomerRecord::Clearance(clearance),
        MerchantRecord::News(news) => CustomerRecord::News(NewsForCustomer {
            id: news.id,
            title: news.title,
            body: news.body,
            created_at: news.created_at,
        }),
        MerchantRecord::Notification(notification) => CustomerRecord::Notification(notification),
        _ => return None,
    })
}

fn share_invoice(invoice: Invoice) -> SharedInvoice {
    let redact_schedule = |schedule| ReplacedSchedule {
        reason: None,
        device_code: None,
        ..schedule
    };
    let redact_cancellation = |cancellation| Cancellation {
        reason: None,
        device_code: None,
        ..cancellation
    };
    SharedInvoice {
        id: invoice.id,
        number: invoice.number,
        customer_id: invoice.customer_id,
        item: invoice.item,
        currency: invoice.currency,
        price: invoice.price,
        down_payment: invoice.down_payment,
        down_payment_method: invoice.down_payment_method,
        down_payment_receipt_number: invoice.down_payment_receipt_number,
        interest_percent: invoice.interest_percent,
        total_amount: invoice.total_amount,
        sale_date: invoice.sale_date,
        installments: invoice.installments,
        schedule_history: invoice
            .schedule_history
            .into_iter()
            .map(redact_schedule)
            .collect(),
        is_existing_contract: invoice.is_existing_contract,
        contract_number: invoice.contract_number,
        cancellation: invoice.cancellation.map(redact_cancellation),
        created_at: invoice.created_at,
    }
}

fn share_debt(debt: Debt) -> SharedDebt {
    SharedDebt {
        id: debt.id,
        customer_id: debt.customer_id,
        currency: debt.currency,
        amount: debt.amount,
        date: debt.date,
        due_date: debt.due_date,
        void: debt.void.map(redact_void),
        created_at: debt.created_at,
    }
}

fn redact_void(void: Void) -> Void {
    Void {
        voided_at: void.voided_at,
        reason: None,
        device_code: None,
    }
}

/// A rejection's figures were chosen for its author, who may read more than its collector.
fn redact_rejection(payment: RejectedPayment, rep_id: Uuid) -> RejectedPayment {
    if payment.author_rep_id == Some(rep_id) {
        return payment;
    }
    RejectedPayment {
        rejection: Rejection::new(payment.rejection.code),
        ..payment
    }
}
