//! The text of a push, in the language that its device registered.

use rust_decimal::Decimal;
use wafi_protocol::records::{NotificationContent, PaymentNotice, ReminderItem};
use wafi_protocol::values::{Currency, Language};

pub fn render_body(content: &NotificationContent, language: Language) -> String {
    let select = |english: String, arabic: String| {
        if language == Language::Ar {
            arabic
        } else {
            english
        }
    };
    let format_figures = |notice: &PaymentNotice| {
        [notice.amount, notice.remaining_amount]
            .map(|amount| format_money(amount.0, notice.currency, language))
    };
    match content {
        NotificationContent::PaymentRecorded(notice) => {
            let [amount, remaining] = format_figures(notice);
            select(
                format!("Payment of {amount} received. Remaining: {remaining}."),
                format!("تم استلام دفعة بقيمة {amount}. المتبقي: {remaining}."),
            )
        }
        NotificationContent::DiscountRecorded(notice) => {
            let [amount, remaining] = format_figures(notice);
            select(
                format!("You received a discount of {amount}. Remaining: {remaining}."),
                format!("حصلت على خصم بقيمة {amount}. المتبقي: {remaining}."),
            )
        }
        NotificationContent::PaymentVoided(notice) => {
            let [amount, remaining] = format_figures(notice);
            select(
                format!("A payment of {amount} was voided. Remaining: {remaining}."),
                format!("أُلغيت دفعة بقيمة {amount}. المتبقي: {remaining}."),
            )
        }
        NotificationContent::ClearanceIssued(notice) => select(
            format!(
                "Your invoice is paid in full. Clearance no. {} is ready.",
                notice.number
            ),
            format!(
                "سُدّدت فاتورتك بالكامل. براءة الذمة رقم {} جاهزة.",
                notice.number
            ),
        ),
        NotificationContent::Reminder(notice) => render_reminder(&notice.items, language),
        NotificationContent::NewsPublished(_) => {
            select("News from the shop.".into(), "خبر جديد من المحل.".into())
        }
        NotificationContent::PaymentRejected(notice) => {
            let amount = format_money(notice.amount.0, notice.currency, language);
            select(
                format!("A payment of {amount} needs your review."),
                format!("دفعة بقيمة {amount} بانتظار مراجعتك."),
            )
        }
    }
}

fn render_reminder(items: &[ReminderItem], language: Language) -> String {
    let (overdue_items, upcoming_items): (Vec<_>, Vec<_>) =
        items.iter().partition(|item| item.is_overdue);
    let mut sentences = Vec::new();
    if !overdue_items.is_empty() {
        let totals = format_totals(&overdue_items, language);
        sentences.push(match language {
            Language::En => format!("Overdue: {totals}."),
            Language::Ar => format!("مبلغ متأخر: {totals}."),
        });
    }
    if let Some(last_due_date) = upcoming_items.iter().map(|item| item.due_date).max() {
        let (totals, date) = (
            format_totals(&upcoming_items, language),
            last_due_date.format("%d/%m/%Y"),
        );
        sentences.push(match language {
            Language::En => format!("Due by {date}: {totals}."),
            Language::Ar => format!("مستحق حتى {date}: {totals}."),
        });
    }
    sentences.join(" ")
}

fn format_totals(items: &[&ReminderItem], language: Language) -> String {
    let totals: Vec<String> = [Currency::Jod, Currency::Usd]
        .into_iter()
        .filter_map(|currency| {
            let total: Decimal = items
                .iter()
                .filter(|item| item.currency == currency)
                .map(|item| item.amount.0)
                .sum();
            (!total.is_zero()).then(|| format_money(total, currency, language))
        })
        .collect();
    totals.join(if language == Language::Ar {
        " و"
    } else {
        " and "
    })
}

fn format_money(mut amount: Decimal, currency: Currency, language: Language) -> String {
    amount.rescale(currency.scale());
    let unit = match (currency, language) {
        (Currency::Jod, Language::En) => "JOD",
        (Currency::Usd, Language::En) => "USD",
        (Currency::Jod, Language::Ar) => "دينار",
        (Currency::Usd, Language::Ar) => "دولار",
    };
    format!("{amount} {unit}")
}
