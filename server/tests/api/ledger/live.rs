use std::time::Duration;

use futures_util::{SinkExt, StreamExt};
use serde_json::json;
use tokio::net::TcpStream;
use tokio_tungstenite::tungstenite::Message;
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async};
use uuid::Uuid;
use wafi_protocol::records::RecordType;
use wafi_server::ledger::versions::{Audience, Change};
use wafi_server::live::ChangeSignal;

use super::support::*;
use crate::harness::{ApiClient, TestApp};

type Socket = WebSocketStream<MaybeTlsStream<TcpStream>>;

async fn open_socket(client: &ApiClient) -> Socket {
    let (mut socket, _) = connect_async(format!("{}/live", client.base_url.replace("http", "ws")))
        .await
        .unwrap();
    socket
        .send(Message::text(json!({ "token": client.token }).to_string()))
        .await
        .unwrap();
    socket
}

async fn receive_message(socket: &mut Socket) -> Message {
    tokio::time::timeout(Duration::from_secs(60), socket.next())
        .await
        .unwrap()
        .unwrap()
        .unwrap()
}

async fn expect_event(socket: &mut Socket, event_type: &str) {
    assert_eq!(
        receive_message(socket).await,
        Message::text(json!({ "type": event_type }).to_string())
    );
}

#[actix_web::test]
async fn tells_customer_of_a_payment() {
    let shop = TestShop::open().await;
    let mut socket = open_socket(&shop.sign_in(CUSTOMER_PHONE).await.user).await;
    expect_event(&mut socket, "ready").await;

    shop.pay("110").await;

    expect_event(&mut socket, "changed").await;
}

#[actix_web::test]
async fn tells_device_on_another_instance() {
    let shop = TestShop::open().await;
    let second_instance =
        TestApp::start_with(|settings, _| settings.database_url = shop.app.database.url()).await;
    let mut socket = open_socket(&second_instance.sign_in(MERCHANT_PHONE).await.client).await;
    expect_event(&mut socket, "ready").await;

    shop.pay("110").await;

    expect_event(&mut socket, "changed").await;
}

#[actix_web::test]
async fn closes_socket_with_an_invalid_token() {
    let app = TestApp::start().await;

    let mut socket = open_socket(&app.anonymous().with_token("invalid")).await;

    assert!(receive_message(&mut socket).await.is_close());
}

#[test]
fn signals_only_the_customer_whose_record_changed() {
    let (customer_id, other_customer_id) = (Uuid::from_u128(1), Uuid::from_u128(2));
    let mut signal = ChangeSignal::for_staff(Uuid::nil());

    signal.include(&[Change {
        record_type: RecordType::Receipt,
        record_id: Uuid::nil(),
        audience: Audience::for_customer(customer_id),
        is_deleted: false,
    }]);

    assert_eq!(
        [None, Some(customer_id), Some(other_customer_id)].map(|id| signal.concerns(id)),
        [true, true, false]
    );
}
