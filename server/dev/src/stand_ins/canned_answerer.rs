use async_trait::async_trait;
use wafi_protocol::chat::CurrencySummary;
use wafi_protocol::values::{Currency, Language};
use wafi_server::services::{AiAnswerer, Prompt};

/// Quotes the figures that it received, whatever the question.
pub struct CannedAnswerer;

#[async_trait]
impl AiAnswerer for CannedAnswerer {
    async fn answer_prompt(&self, prompt: &Prompt) -> anyhow::Result<String> {
        let heading = match prompt.language {
            Language::Ar => "هذا ملخص دفترك:",
            Language::En => "Here is a summary of your ledger:",
        };
        let mut lines = vec![heading.to_owned()];
        let summaries = prompt.summary.currencies.iter();
        lines.extend(summaries.map(|summary| describe_currency(summary, prompt.language)));
        Ok(lines.join("\n"))
    }
}

fn describe_currency(summary: &CurrencySummary, language: Language) -> String {
    let currency = match summary.currency {
        Currency::Jod => "JOD",
        Currency::Usd => "USD",
    };
    let (capital, owed, profit) = (
        summary.capital.0,
        summary.owed_to_shop.0,
        summary.this_month.net_profit.0,
    );
    match language {
        Language::Ar => format!(
            "رأس المال {capital}، والمستحق لك {owed}، وربح هذا الشهر {profit} ({currency})."
        ),
        Language::En => format!(
            "Capital {capital}, owed to you {owed}, profit this month {profit} ({currency})."
        ),
    }
}
