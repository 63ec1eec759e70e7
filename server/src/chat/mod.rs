//! The assistant and the accountant. The route reads and writes no ledger data: the app sends the
//! figures, and saves the conversation through sync.

mod phone_removal;

use actix_web::post;
use actix_web::web::{Data, Json, Path};
use anyhow::anyhow;
use wafi_protocol::chat::{ChatRequest, ChatResponse, ChatRole, ChatThread};
use wafi_protocol::values::{Language, LongText, MAX_LONG_TEXT_LENGTH};

use crate::accounts::Caller;
use crate::error::ApiError;
use crate::rate_limit::enforce_rate_limit;
use crate::services::{Prompt, PromptMessage};
use crate::state::AppState;
use phone_removal::remove_phone_numbers;

const MAX_HISTORY_TURN_COUNT: usize = 20;
const MAX_CURRENCY_COUNT: usize = 2;
const MAX_FORECAST_MONTH_COUNT: usize = 12;

/// Answers a merchant's question from aggregated figures.
#[utoipa::path(
    params(("thread" = ChatThread, Path)),
    responses((status = 200, description = "The answer.", body = ChatResponse))
)]
#[post("/chat/{thread}")]
pub async fn answer_question(
    state: Data<AppState>,
    caller: Caller,
    thread: Path<ChatThread>,
    body: Json<ChatRequest>,
) -> Result<Json<ChatResponse>, ApiError> {
    caller.require_merchant()?;
    check_request_size(&body)?;
    let answerer = state
        .services
        .ai_answerer
        .as_ref()
        .ok_or(ApiError::ChatNotConfigured)?;
    let max_request_count = state.rate_limits.questions_per_shop;
    enforce_rate_limit(
        &state,
        "questions per shop",
        &caller.shop_id.to_string(),
        max_request_count,
    )
    .await?;

    let prompt = build_prompt(*thread, body.into_inner());
    let text = answerer
        .answer_prompt(&prompt)
        .await
        .map_err(ApiError::ChatUnavailable)?;
    let text: String = text.trim().chars().take(MAX_LONG_TEXT_LENGTH).collect();
    let answer = LongText::try_from(text)
        .map_err(|_| ApiError::ChatUnavailable(anyhow!("answer is empty")))?;
    Ok(Json(ChatResponse { answer }))
}

fn check_request_size(request: &ChatRequest) -> Result<(), ApiError> {
    let currencies = &request.summary.currencies;
    let forecast_month_count = currencies
        .iter()
        .map(|summary| summary.forecast.len())
        .max();
    let lists = [
        ("history", request.history.len(), MAX_HISTORY_TURN_COUNT),
        ("summary.currencies", currencies.len(), MAX_CURRENCY_COUNT),
        (
            "forecast",
            forecast_month_count.unwrap_or(0),
            MAX_FORECAST_MONTH_COUNT,
        ),
    ];
    for (name, item_count, max_item_count) in lists {
        if item_count > max_item_count {
            return Err(ApiError::InvalidRequest(format!(
                "{name} must have at most {max_item_count} items"
            )));
        }
    }
    Ok(())
}

fn build_prompt(thread: ChatThread, request: ChatRequest) -> Prompt {
    let thread_instructions = match thread {
        ChatThread::Assistant => include_str!("prompts/assistant.md"),
        ChatThread::Accountant => include_str!("prompts/accountant.md"),
    };
    let language_instruction = match request.language {
        Language::Ar => "Answer in Arabic, with Latin digits, unless the question is in English.",
        Language::En => "Answer in English, unless the question is in Arabic.",
    };
    let turns = request
        .history
        .into_iter()
        .map(|turn| (turn.role, turn.text));
    let messages = turns
        .chain([(ChatRole::User, request.question)])
        .map(|(role, text)| PromptMessage {
            role,
            text: remove_phone_numbers(&text.0),
        })
        .collect();
    Prompt {
        instructions: [
            include_str!("prompts/common.md"),
            thread_instructions,
            language_instruction,
        ]
        .join("\n"),
        summary: request.summary,
        language: request.language,
        messages,
    }
}
