use crate::harness::TestApp;
use crate::harness::sample_shop::SampleShop;

#[actix_web::test]
async fn stores_no_name_phone_or_text_in_any_table() {
    let app = TestApp::start().await;
    SampleShop::create(&app).await;
    app.open_shop("owner@example.com").await;
    app.request_code("+962791000009").await;

    let texts = "96279100000,example.com,Al Noor,Khaled,Test phone,سامي,Private note,Sweileh,0098765432,\
        Rami,Deleted Dana,Held Hani,Zarqa,Will pay,Eid hours,Open late,My question,Refrigerator,\
        Typed twice,Depositor,Safekeeping,scan.png";
    for text in texts.split(',') {
        assert_eq!(app.find_tables_containing(text).await, [""; 0], "{text}");
    }
    // The search does find what is stored in the clear.
    assert_eq!(
        app.find_tables_containing("312.75").await,
        ["public.invoices"]
    );
}
