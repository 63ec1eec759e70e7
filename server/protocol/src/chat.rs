//! `POST /chat/<thread>`. The summary has no field for free text, so it cannot carry a name or phone.

use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::values::{Currency, Language, LongText};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum ChatThread {
    Assistant,
    Accountant,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum ChatRole {
    User,
    Ai,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChatTurn {
    pub role: ChatRole,
    pub text: LongText,
}

/// A signed decimal string. A sum may exceed the limit of a single amount.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[schema(value_type = String, example = "-1250.5")]
pub struct Total(#[serde(with = "rust_decimal::serde::str")] pub rust_decimal::Decimal);

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PeriodSummary {
    pub sales: Total,
    pub collections: Total,
    pub expenses: Total,
    pub net_profit: Total,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AgingSummary {
    pub days_1_to_30: Total,
    pub days_31_to_60: Total,
    pub days_61_to_90: Total,
    pub days_over_90: Total,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CurrencySummary {
    pub currency: Currency,
    pub capital: Total,
    pub invested_amount: Total,
    pub remaining_capital: Total,
    pub owed_to_shop: Total,
    pub owed_to_suppliers: Total,
    pub due_today: Total,
    pub collected_today: Total,
    pub this_month: PeriodSummary,
    pub last_month: PeriodSummary,
    pub this_year: PeriodSummary,
    pub aging: AgingSummary,
    /// Collections due in each of the next 12 months, starting with the current one.
    pub forecast: Vec<Total>,
    pub active_invoice_count: u32,
    pub overdue_invoice_count: u32,
    pub sales_without_cost_count: u32,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LedgerSummary {
    pub today: NaiveDate,
    pub customer_count: u32,
    pub currencies: Vec<CurrencySummary>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChatRequest {
    pub question: LongText,
    /// At most 20 earlier turns, oldest first.
    pub history: Vec<ChatTurn>,
    pub summary: LedgerSummary,
    pub language: Language,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChatResponse {
    pub answer: LongText,
}
