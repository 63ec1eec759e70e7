use std::time::Duration;

const WAIT_TIMEOUT: Duration = Duration::from_secs(60);

pub async fn wait_until(description: &str, is_met: impl AsyncFn() -> bool) {
    let polling = async {
        while !is_met().await {
            tokio::time::sleep(Duration::from_millis(20)).await;
        }
    };
    let result = tokio::time::timeout(WAIT_TIMEOUT, polling).await;
    assert!(result.is_ok(), "timed out waiting until {description}");
}
