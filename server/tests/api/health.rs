use crate::harness::TestApp;

#[actix_web::test]
async fn reports_health_while_database_answers() {
    let app = TestApp::start().await;

    assert_eq!(app.anonymous().get("/health").await.status, 200);
}
