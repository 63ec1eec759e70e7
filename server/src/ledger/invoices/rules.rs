//! The arithmetic of sales and schedules.

use chrono::NaiveDate;
use rust_decimal::{Decimal, RoundingStrategy};
use wafi_protocol::errors::RejectionCode::{InvalidAmount, InvalidSchedule};
use wafi_protocol::mutations::NewInvoice;
use wafi_protocol::records::{Installment, Invoice};
use wafi_protocol::values::{Amount, Currency};

use crate::ledger::checks::{
    check_amount, check_date, check_positive_amount, require, require_valid,
};
use crate::ledger::context::Verdict;

const MAX_UNPAID_INSTALLMENT_COUNT: usize = 120;
const MAX_INSTALLMENT_COUNT: usize = 240;

/// The paid amount of each installment, oldest first.
pub fn allocate_payments(installments: &[Installment], paid_total: Decimal) -> Vec<Decimal> {
    let mut unallocated_amount = paid_total;
    let allocate = |installment: &Installment| {
        let paid_amount = unallocated_amount.min(installment.amount.0);
        unallocated_amount -= paid_amount;
        paid_amount
    };
    installments.iter().map(allocate).collect()
}

pub fn check_terms(invoice: &NewInvoice) -> Verdict {
    let currency = invoice.currency;
    check_date(invoice.sale_date, "saleDate")?;
    check_positive_amount(invoice.price, currency, "price")?;
    check_amount(invoice.down_payment, currency, "downPayment")?;
    require(
        invoice.down_payment < invoice.price,
        InvalidAmount,
        "downPayment",
    )?;
    require_valid(
        invoice.down_payment.0.is_zero()
            || invoice.is_existing_contract
            || invoice.down_payment_receipt_number.is_some(),
        "downPaymentReceiptNumber",
        "required for a down payment on a new sale",
    )?;
    require(
        invoice.total_amount.0 == calculate_total(invoice),
        InvalidSchedule,
        "totalAmount",
    )?;
    check_amounts(&invoice.installments, invoice.total_amount, currency)?;
    check_unpaid_dates(&invoice.installments, invoice.sale_date)?;
    if let Some(opening_balance) = &invoice.opening_balance {
        require_valid(
            invoice.is_existing_contract,
            "openingBalance",
            "requires isExistingContract",
        )?;
        require_valid(
            invoice.down_payment_receipt_number.as_ref() != Some(&opening_balance.number),
            "openingBalance.number",
            "must differ from downPaymentReceiptNumber",
        )?;
        check_positive_amount(opening_balance.amount, currency, "openingBalance.amount")?;
        require(
            opening_balance.amount <= invoice.total_amount,
            InvalidAmount,
            "openingBalance.amount",
        )?;
    }
    Ok(())
}

/// The new schedule keeps the total and the part that `paid_total` covers.
pub fn check_reschedule(
    invoice: &Invoice,
    installments: &[Installment],
    paid_total: Decimal,
) -> Verdict {
    check_amounts(installments, invoice.total_amount, invoice.currency)?;
    let paid_part: Vec<Installment> = (invoice.installments.iter())
        .zip(allocate_payments(&invoice.installments, paid_total))
        .filter(|(_, paid_amount)| !paid_amount.is_zero())
        .map(|(installment, paid_amount)| Installment {
            amount: Amount(paid_amount),
            due_date: installment.due_date,
        })
        .collect();
    require(
        installments.starts_with(&paid_part),
        InvalidSchedule,
        "installments",
    )?;
    check_unpaid_dates(&installments[paid_part.len()..], invoice.sale_date)
}

fn calculate_total(invoice: &NewInvoice) -> Decimal {
    let financed_amount = invoice.price.0 - invoice.down_payment.0;
    let factor = Decimal::ONE + invoice.interest_percent.0 / Decimal::ONE_HUNDRED;
    (financed_amount * factor).round_dp_with_strategy(
        invoice.currency.scale(),
        RoundingStrategy::MidpointAwayFromZero,
    )
}

fn check_amounts(
    installments: &[Installment],
    total_amount: Amount,
    currency: Currency,
) -> Verdict {
    let amounts = installments.iter().map(|installment| installment.amount);
    let is_valid = installments.len() <= MAX_INSTALLMENT_COUNT
        && amounts
            .clone()
            .all(|amount| !amount.0.is_zero() && amount.fits_currency(currency))
        && amounts.map(|amount| amount.0).sum::<Decimal>() == total_amount.0;
    require(is_valid, InvalidSchedule, "installments")
}

fn check_unpaid_dates(installments: &[Installment], sale_date: NaiveDate) -> Verdict {
    for installment in installments {
        check_date(installment.due_date, "installments")?;
    }
    let is_valid = installments.len() <= MAX_UNPAID_INSTALLMENT_COUNT
        && installments
            .first()
            .is_some_and(|first| first.due_date >= sale_date)
        && installments.is_sorted_by(|earlier, later| earlier.due_date < later.due_date);
    require(is_valid, InvalidSchedule, "installments")
}
