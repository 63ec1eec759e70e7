//! One valid mutation of every type.

use serde_json::json;

use super::{
    MERCHANT_PHONE, REP_PHONE, TODAY, TestDevice, TestMutation, TestShop, build_installments,
    create_entry, create_mutation, create_news, create_record, create_trust_receipt, target_record,
    void_record,
};

pub struct Scenario {
    pub shop: TestShop,
    /// The shop's customer is assigned to this representative.
    pub rep: TestDevice,
    /// The merchant can apply these in order. Records of every type exist afterwards.
    pub mutations: Vec<TestMutation>,
}

impl Scenario {
    pub async fn prepare() -> Self {
        let shop = TestShop::open().await;
        let rep = shop.add_rep(REP_PHONE).await;
        let mutations = [
            build_people_mutations(&shop),
            prepare_review_mutations(&shop).await,
            build_sales_mutations(&shop),
            build_books_mutations(&shop, &rep),
        ];
        Self {
            shop,
            rep,
            mutations: mutations.concat(),
        }
    }
}

fn build_people_mutations(shop: &TestShop) -> Vec<TestMutation> {
    let rep = create_record(
        "representative.create",
        json!({ "name": "Zaid Awad", "phone": "+962790000005" }),
    );
    let neighbor = create_record(
        "customer.create",
        json!({ "name": "Layla Mansour", "phone": "+962790000006" }),
    );
    let visitor = create_record("customer.create", json!({ "name": "Rana Odeh" }));
    let question = json!({ "thread": "assistant", "role": "user", "text": "Who owes the most" });
    vec![
        create_mutation(
            "shop.update",
            json!({ "address": "Rainbow Street", "invoiceLimitUsd": "7531.19" }),
        ),
        rep.clone(),
        target_record("representative.update", &rep).with(json!({ "name": "Zaid Awadi" })),
        target_record("representative.remove", &rep),
        neighbor.clone(),
        shop.merchant
            .build_sale(&neighbor)
            .with(json!({ "item": "Washing machine" })),
        target_record("customer.claim_phone", &neighbor),
        target_record("customer.update", &shop.customer).with(json!({
            "notes": "Pays late", "nationalId": "9851037264", "guarantorName": "Fadi Jaber",
        })),
        visitor.clone(),
        target_record("customer.delete", &visitor),
        create_record(
            "contact_note.create",
            json!({ "customerId": shop.customer.id(), "text": "Promised Sunday" }),
        ),
        create_news("Eid hours", &[shop.customer.id(), neighbor.id()]),
        create_news("Private offer", &[neighbor.id()]),
        create_mutation("notification.read", json!({ "ids": [] })),
        create_mutation("chat_thread.clear", json!({ "thread": "assistant" })),
        create_record("chat_message.create", question),
    ]
}

async fn prepare_review_mutations(shop: &TestShop) -> Vec<TestMutation> {
    let overpayment = shop.merchant.build_receipt(&shop.sale, "2000");
    shop.merchant.reject(&overpayment, "overpayment").await;
    let lost_device = shop.sign_in(MERCHANT_PHONE).await;
    shop.revoke_device(&lost_device).await;
    let held = [(); 3].map(|()| create_record("customer.create", json!({ "name": "Nour Qasem" })));
    lost_device
        .post_mutations("/sync/held", &held)
        .await
        .expect_success();
    vec![
        overpayment.build_resolution(&[], "2000"),
        create_mutation("held_mutation.apply", json!({ "id": held[0].0["id"] })),
        create_mutation("held_mutation.discard", json!({ "id": held[1].0["id"] })),
    ]
}

fn build_sales_mutations(shop: &TestShop) -> Vec<TestMutation> {
    let (merchant, sale) = (&shop.merchant, &shop.sale);
    let [cancelled_sale, deleted_sale] = [(); 2].map(|()| merchant.build_sale(&shop.customer));
    let receipt = merchant
        .build_receipt(sale, "110")
        .with(json!({ "note": "Paid by brother" }));
    let [debt, voided_debt] = [(); 2].map(|()| shop.customer.build_debt());
    let id_photo = shop
        .customer
        .build_attachment("customer")
        .with(json!({ "fileName": "Identity card.pdf" }));
    let deleted_attachment = shop.customer.build_attachment("customer");
    vec![
        target_record("invoice.update", sale)
            .with(json!({ "cost": "864.27", "notes": "Dented door" })),
        sale.build_reschedule("0", &build_installments(&["550"; 2], "2026-06-01")),
        receipt.clone(),
        receipt.build_attachment("receipt"),
        void_record("receipt.void", &receipt),
        merchant.build_receipt(sale, "1100"),
        sale.build_clearance(),
        cancelled_sale.clone(),
        cancelled_sale.build_cancellation("0", "0"),
        deleted_sale.clone(),
        target_record("invoice.delete", &deleted_sale),
        debt.clone(),
        target_record("debt.update", &debt).with(json!({ "note": "Borrowed for rent" })),
        merchant
            .build_receipt(&debt, "50")
            .with(json!({ "kind": "write_off" })),
        voided_debt.clone(),
        void_record("debt.void", &voided_debt),
        id_photo,
        deleted_attachment.clone(),
        target_record("attachment.delete", &deleted_attachment),
    ]
}

fn build_books_mutations(shop: &TestShop, rep: &TestDevice) -> Vec<TestMutation> {
    let [supplier, deleted_party] = [(); 2].map(|()| {
        create_record(
            "party.create",
            json!({ "kind": "supplier", "name": "Petra Trading" }),
        )
    });
    let capital = create_entry(
        "capital_deposit",
        "90817.63",
        json!({ "note": "Sold the land" }),
    );
    let trust_receipt = create_trust_receipt(&shop.merchant.take_number());
    vec![
        supplier.clone(),
        target_record("party.update", &supplier).with(json!({ "notes": "Delivers Mondays" })),
        deleted_party.clone(),
        target_record("party.delete", &deleted_party),
        capital.clone(),
        void_record("ledger_entry.void", &capital),
        create_entry(
            "handover",
            "40",
            json!({ "repId": rep.user.account.rep_id, "note": "Counted twice" }),
        ),
        trust_receipt.clone(),
        target_record("trust_receipt.return", &trust_receipt)
            .with(json!({ "date": TODAY, "method": "cash" })),
        void_record("trust_receipt.void", &trust_receipt),
    ]
}
