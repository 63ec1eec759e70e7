//! An HTTP client for one caller.

use reqwest::header::HeaderMap;
use reqwest::{Method, RequestBuilder};
use serde_json::Value;

#[derive(Clone)]
pub struct ApiClient {
    pub http: reqwest::Client,
    pub base_url: String,
    pub token: Option<String>,
}

pub struct ApiResponse {
    pub status: u16,
    pub headers: HeaderMap,
    pub bytes: Vec<u8>,
    /// `Null` when the body is not JSON.
    pub body: Value,
}

impl ApiClient {
    pub fn new(base_url: String) -> Self {
        // Loading the system's certificates is slow, and tests use plain HTTP.
        let http = reqwest::Client::builder()
            .no_proxy()
            .tls_certs_only([])
            .build()
            .unwrap();
        Self {
            http,
            base_url,
            token: None,
        }
    }

    pub fn with_token(&self, token: &str) -> Self {
        Self {
            token: Some(token.into()),
            ..self.clone()
        }
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let request = self
            .http
            .request(method, format!("{}{path}", self.base_url));
        match &self.token {
            Some(token) => request.bearer_auth(token),
            None => request,
        }
    }

    pub async fn get(&self, path: &str) -> ApiResponse {
        send_request(self.build_request(Method::GET, path)).await
    }

    pub async fn post(&self, path: &str, body: Value) -> ApiResponse {
        send_request(self.build_request(Method::POST, path).json(&body)).await
    }

    pub async fn put_bytes(&self, path: &str, bytes: &[u8]) -> ApiResponse {
        send_request(self.build_request(Method::PUT, path).body(bytes.to_vec())).await
    }

    pub async fn delete(&self, path: &str) -> ApiResponse {
        send_request(self.build_request(Method::DELETE, path)).await
    }
}

pub async fn send_request(request: RequestBuilder) -> ApiResponse {
    let response = request.send().await.unwrap();
    let (status, headers) = (response.status().as_u16(), response.headers().clone());
    let bytes = response.bytes().await.unwrap().to_vec();
    let body = serde_json::from_slice(&bytes).unwrap_or_default();
    ApiResponse {
        status,
        headers,
        bytes,
        body,
    }
}

impl ApiResponse {
    /// Returns the body of a 2xx response.
    #[track_caller]
    pub fn expect_success(self) -> Value {
        assert!(
            (200..300).contains(&self.status),
            "{} {}",
            self.status,
            self.body
        );
        self.body
    }

    #[track_caller]
    pub fn assert_error(&self, status: u16, code: &str) {
        assert_eq!(
            (self.status, self.body["code"].as_str()),
            (status, Some(code)),
            "{}",
            self.body
        );
    }
}
