//! Serves the exported web app, and sets the security headers of every response.

use actix_files::{HiddenFilesPolicy, NamedFile, PathBufWrap};
use actix_web::guard::{self, GuardContext};
use actix_web::http::Method;
use actix_web::http::header::{self, HeaderValue};
use actix_web::middleware::DefaultHeaders;
use actix_web::web::{self, Data, ServiceConfig};
use actix_web::{HttpRequest, HttpResponse};

use crate::error::ApiError;
use crate::state::AppState;

/// SQLite needs WebAssembly, react-native-web writes inline styles, and printed documents and
/// attachments are `data:` and `blob:` URLs.
const CONTENT_SECURITY_POLICY: &str = "default-src 'none'; script-src 'self' 'wasm-unsafe-eval'; \
    worker-src 'self'; style-src 'self' 'unsafe-inline'; img-src 'self' data: blob:; \
    font-src 'self' data:; connect-src 'self' data: blob:; frame-src 'self' blob:; \
    object-src blob:; manifest-src 'self'; base-uri 'none'; form-action 'none'; \
    frame-ancestors 'none'";

/// Expo puts a content hash in the name of every file under these.
const IMMUTABLE_DIRECTORIES: [&str; 2] = ["/_expo/static/", "/assets/"];

/// There is no COOP or COEP header: with them Expo starts its worker from a `blob:` URL, which the
/// policy blocks.
pub fn create_security_headers() -> DefaultHeaders {
    DefaultHeaders::new()
        .add((header::CONTENT_SECURITY_POLICY, CONTENT_SECURITY_POLICY))
        .add((header::STRICT_TRANSPORT_SECURITY, "max-age=31536000"))
        .add((header::X_CONTENT_TYPE_OPTIONS, "nosniff"))
        .add((header::X_FRAME_OPTIONS, "DENY"))
        .add((header::REFERRER_POLICY, "no-referrer"))
        .add((
            header::PERMISSIONS_POLICY,
            "geolocation=(), microphone=(), payment=()",
        ))
        .add((header::CACHE_CONTROL, "no-store"))
}

/// Registered before the API, because a screen and a route can share a path, as `/sync` does.
pub fn configure_page_route(config: &mut ServiceConfig) {
    config.service(
        web::resource("/{path:.*}")
            .guard(guard::fn_guard(is_page_request))
            .to(get_page),
    );
}

fn is_page_request(context: &GuardContext) -> bool {
    let head = context.head();
    let accept = head
        .headers
        .get(header::ACCEPT)
        .and_then(|value| value.to_str().ok());
    let path = head.uri.path();
    is_read_method(&head.method)
        && path != "/health"
        && (path == "/" || accept.is_some_and(|accept| accept.contains("text/html")))
}

fn is_read_method(method: &Method) -> bool {
    [Method::GET, Method::HEAD].contains(method)
}

async fn get_page(state: Data<AppState>, request: HttpRequest) -> Result<HttpResponse, ApiError> {
    serve_file(&state, &request, "index.html").await
}

/// Handles every request that matches no route.
pub async fn get_static_file(
    state: Data<AppState>,
    request: HttpRequest,
) -> Result<HttpResponse, ApiError> {
    let path = request.match_info().as_str();
    let mut response = serve_file(&state, &request, path).await?;
    if IMMUTABLE_DIRECTORIES
        .iter()
        .any(|directory| path.starts_with(directory))
    {
        let value = HeaderValue::from_static("public, max-age=31536000, immutable");
        response.headers_mut().insert(header::CACHE_CONTROL, value);
    }
    Ok(response)
}

async fn serve_file(
    state: &AppState,
    request: &HttpRequest,
    path: &str,
) -> Result<HttpResponse, ApiError> {
    let directory = state
        .web_directory
        .as_ref()
        .filter(|_| is_read_method(request.method()));
    // Parsing resolves `..`, so the result stays inside the directory.
    let relative_path = PathBufWrap::parse_path_with_policy(path, HiddenFilesPolicy::Deny).ok();
    let file = directory
        .zip(relative_path)
        .and_then(|(directory, path)| NamedFile::open(directory.join(path)).ok())
        .filter(|file| file.metadata().is_file())
        .ok_or(ApiError::NotFound)?;
    Ok(file.disable_content_disposition().into_response(request))
}
