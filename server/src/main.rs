use utoipa::OpenApi;
use wafi_server::openapi::ApiDescription;

fn main() -> anyhow::Result<()> {
    println!("{}", ApiDescription::openapi().to_pretty_json()?);
    Ok(())
}
