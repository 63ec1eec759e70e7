//! Real servers on loopback. Each process is killed when its value is dropped.

use std::net::{TcpListener, TcpStream};
use std::path::Path;
use std::process::Stdio;

use serde_json::Value;
use tempfile::{NamedTempFile, TempDir};
use tokio::process::{Child, Command};

use crate::client::ApiClient;
use crate::wait::wait_until;

const ACCESS_KEY_ID: &str = "GK0123456789abcdef01234567";
const SECRET: &str = "0123456789abcdef0123456789abcdef0123456789abcdef0123456789abcdef";

pub struct Mailpit {
    pub smtp_url: String,
    pub api: ApiClient,
    _process: Child,
}

impl Mailpit {
    pub async fn start() -> Self {
        let [smtp_address, http_address] = find_free_addresses();
        let process = spawn_process(
            Command::new("mailpit")
                .args(["--smtp", &smtp_address, "--listen", &http_address])
                .args(["--smtp-allowed-recipients", r"example\.com$"])
                .args(["--disable-version-check", "--smtp-disable-rdns", "--quiet"]),
        );
        wait_until_listening(&smtp_address).await;
        wait_until_listening(&http_address).await;
        Self {
            smtp_url: format!("smtp://{smtp_address}"),
            api: create_client(&http_address),
            _process: process,
        }
    }

    pub async fn get_latest_message(&self) -> Value {
        self.api
            .get("/api/v1/message/latest")
            .await
            .expect_success()
    }
}

pub struct Garage {
    endpoint: String,
    directory: TempDir,
    pub process: Child,
}

impl Garage {
    pub async fn start() -> Self {
        let directory = TempDir::new().unwrap();
        let [rpc_address, s3_address] = find_free_addresses();
        let root = directory.path().display();
        let configuration = format!(
            "metadata_dir = '{root}/metadata'\ndata_dir = '{root}/data'\ndb_engine = 'sqlite'\n\
             replication_factor = 1\nrpc_bind_addr = '{rpc_address}'\n\
             rpc_public_addr = '{rpc_address}'\nrpc_secret = '{SECRET}'\n\
             [s3_api]\ns3_region = 'garage'\napi_bind_addr = '{s3_address}'\n"
        );
        std::fs::write(directory.path().join("garage.toml"), configuration).unwrap();
        let process = spawn_process(&mut build_garage_command(directory.path(), "server"));
        wait_until_listening(&s3_address).await;

        let garage = Self {
            endpoint: format!("http://{s3_address}"),
            directory,
            process,
        };
        let node_id = garage.run_command("node id --quiet").await;
        for arguments in [
            format!("layout assign --zone test --capacity 1G {}", &node_id[..16]),
            "layout apply --version 1".into(),
            "bucket create wafi".into(),
            format!("key import --yes {ACCESS_KEY_ID} {SECRET}"),
            format!("bucket allow --read --write wafi --key {ACCESS_KEY_ID}"),
        ] {
            garage.run_command(&arguments).await;
        }
        garage
    }

    pub fn list_server_variables(&self) -> [(&str, &str); 3] {
        [
            ("WAFI_S3_ENDPOINT", &self.endpoint),
            ("WAFI_S3_ACCESS_KEY_ID", ACCESS_KEY_ID),
            ("WAFI_S3_SECRET_ACCESS_KEY", SECRET),
        ]
    }

    pub async fn count_objects(&self) -> u32 {
        let description = self.run_command("bucket info wafi").await;
        let count = description
            .lines()
            .find_map(|line| line.strip_prefix("Objects:"));
        count.unwrap().trim().parse().unwrap()
    }

    async fn run_command(&self, arguments: &str) -> String {
        let output = build_garage_command(self.directory.path(), arguments)
            .output()
            .await
            .unwrap();
        assert!(
            output.status.success(),
            "{}",
            String::from_utf8_lossy(&output.stderr)
        );
        String::from_utf8(output.stdout).unwrap()
    }
}

pub struct Server {
    pub client: ApiClient,
    pub process: Child,
    log_file: NamedTempFile,
}

impl Server {
    pub async fn start(command: &mut Command) -> Self {
        let log_file = NamedTempFile::new().unwrap();
        let [address] = find_free_addresses();
        let (_, port) = address.split_once(':').unwrap();
        let process = spawn_process(
            command
                .env("WAFI_PORT", port)
                .stdout(log_file.reopen().unwrap()),
        );
        wait_until_listening(&address).await;
        Self {
            client: create_client(&address),
            process,
            log_file,
        }
    }

    pub fn read_log(&self) -> String {
        std::fs::read_to_string(self.log_file.path()).unwrap()
    }
}

fn build_garage_command(directory: &Path, arguments: &str) -> Command {
    let mut command = Command::new("garage");
    command
        .env("GARAGE_CONFIG_FILE", directory.join("garage.toml"))
        .env("RUST_LOG", "error")
        .args(arguments.split(' '));
    command
}

fn spawn_process(command: &mut Command) -> Child {
    let result = command.stdin(Stdio::null()).kill_on_drop(true).spawn();
    result.unwrap_or_else(|error| {
        panic!(
            "{:?} must be on PATH: {error}",
            command.as_std().get_program()
        )
    })
}

fn find_free_addresses<const COUNT: usize>() -> [String; COUNT] {
    let listeners = [(); COUNT].map(|()| TcpListener::bind("127.0.0.1:0").unwrap());
    listeners.map(|listener| listener.local_addr().unwrap().to_string())
}

async fn wait_until_listening(address: &str) {
    wait_until(&format!("{address} listens"), async || {
        TcpStream::connect(address).is_ok()
    })
    .await;
}

fn create_client(address: &str) -> ApiClient {
    ApiClient::new(format!("http://{address}"))
}
