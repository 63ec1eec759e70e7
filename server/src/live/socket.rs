//! `GET /live`

use std::time::Duration;

use actix_web::web::{Data, Payload};
use actix_web::{HttpRequest, HttpResponse, get};
use actix_ws::{CloseCode, Message, MessageStream, Session};
use tokio::sync::broadcast::error::RecvError;
use tokio::time::{Instant, interval_at, timeout};
use wafi_protocol::sync::{LiveAuthentication, LiveEvent};

use crate::accounts::authenticate;
use crate::error::ApiError;
use crate::ledger::context::Scope;
use crate::state::AppState;

const AUTHENTICATION_TIMEOUT: Duration = Duration::from_secs(15);
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(30);
const IDLE_TIMEOUT: Duration = Duration::from_secs(90);
const MAX_FRAME_BYTE_COUNT: usize = 4 * 1024;

/// Opens a WebSocket. The client sends a `LiveAuthentication` and then receives `LiveEvent`s.
#[utoipa::path(security(()), responses((status = 101, description = "The WebSocket is open.")))]
#[get("/live")]
pub async fn open_socket(
    state: Data<AppState>,
    request: HttpRequest,
    body: Payload,
) -> Result<HttpResponse, ApiError> {
    let (response, mut session, stream) = actix_ws::handle(&request, body)
        .map_err(|_| ApiError::InvalidRequest("expected a WebSocket handshake".into()))?;
    actix_web::rt::spawn(async move {
        let result = serve_socket(
            &state,
            &mut session,
            stream.max_frame_size(MAX_FRAME_BYTE_COUNT),
        )
        .await;
        let close_code = if result.is_ok() {
            CloseCode::Normal
        } else {
            CloseCode::Policy
        };
        // Closing fails only when the peer is gone already.
        session.close(Some(close_code.into())).await.ok();
    });
    Ok(response)
}

async fn serve_socket(
    state: &AppState,
    session: &mut Session,
    mut stream: MessageStream,
) -> anyhow::Result<()> {
    let Some(Ok(Message::Text(text))) = timeout(AUTHENTICATION_TIMEOUT, stream.recv()).await?
    else {
        anyhow::bail!("the first message must be a LiveAuthentication");
    };
    let LiveAuthentication { token } = serde_json::from_str(&text)?;
    let caller = authenticate(state, &token).await?;
    let customer_id = Scope::from_caller(&caller)?.customer_id();
    let mut signals = state.live.subscribe(caller.shop_id).await;
    send_event(session, LiveEvent::Ready).await?;

    let mut heartbeat = interval_at(Instant::now() + HEARTBEAT_INTERVAL, HEARTBEAT_INTERVAL);
    let mut last_message_at = Instant::now();
    loop {
        tokio::select! {
            signal = signals.recv() => match signal {
                Ok(signal) if !signal.concerns(customer_id) => {}
                Ok(_) | Err(RecvError::Lagged(_)) => send_event(session, LiveEvent::Changed).await?,
                Err(RecvError::Closed) => return Ok(()),
            },
            message = stream.recv() => {
                last_message_at = Instant::now();
                match message.transpose()? {
                    Some(Message::Ping(bytes)) => session.pong(&bytes).await?,
                    Some(Message::Close(_)) | None => return Ok(()),
                    Some(_) => {}
                }
            }
            _ = heartbeat.tick() => {
                anyhow::ensure!(last_message_at.elapsed() < IDLE_TIMEOUT, "the peer answers no pings");
                // Ends the socket of a session that was revoked since it opened.
                authenticate(state, &token).await?;
                session.ping(b"").await?;
            }
        }
    }
}

async fn send_event(session: &mut Session, event: LiveEvent) -> anyhow::Result<()> {
    Ok(session.text(serde_json::to_string(&event)?).await?)
}
