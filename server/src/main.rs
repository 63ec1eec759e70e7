fn main() -> anyhow::Result<()> {
    println!("{}", wafi_server::openapi::describe_api().to_pretty_json()?);
    Ok(())
}
