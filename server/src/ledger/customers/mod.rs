//! Customers. Of those that share a phone, exactly one holds it and can sign in with it.

mod store;

use std::collections::HashSet;

use anyhow::Result;
use uuid::Uuid;
use wafi_protocol::accounts::Role;
use wafi_protocol::errors::{Rejection, RejectionCode};
use wafi_protocol::mutations::{CustomerUpdate, NewCustomer};
use wafi_protocol::records::{Customer, Deletion, DeletionTargetType, RecordType};
use wafi_protocol::values::Phone;

pub use self::store::load_customers;
use self::store::{find_held_phones, load_phone_sharers, save_customers};
use super::checks::{require, require_valid};
use super::context::{MutationContext, MutationError, MutationOutcome, Submission, Verdict};
use super::field_writes::keep_winning_fields;
use super::representatives::{load_representatives, reset_scopes, resolve_assignment};
use super::rows::collect_column;
use super::transaction::ShopTransaction;
use super::versions::Audience;
use super::{attachments, contact_notes, deletions};

/// Rejects with `field` unless the customer exists in the author's scope.
pub async fn require_customer(
    transaction: &mut ShopTransaction<'_>,
    context: &MutationContext,
    customer_id: Uuid,
    field: &str,
) -> Result<Customer, MutationError> {
    let customer = load_customers(&mut transaction.reader(), &[customer_id])
        .await?
        .pop();
    customer
        .filter(|customer| context.may_write_for(customer.rep_id))
        .ok_or_else(|| Rejection::not_found(field).into())
}

pub async fn create_customers(
    transaction: &mut ShopTransaction<'_>,
    submissions: &[Submission<'_, NewCustomer>],
) -> Result<Vec<Verdict>> {
    let ids = collect_column(submissions, |submission| submission.payload.id);
    let rep_ids: Vec<Uuid> = submissions
        .iter()
        .filter_map(|submission| submission.payload.rep_id)
        .collect();
    let phones: Vec<&Phone> = submissions
        .iter()
        .filter_map(|submission| submission.payload.phone.as_ref())
        .collect();
    let existing_customers = load_customers(&mut transaction.reader(), &ids).await?;
    let mut used_ids: HashSet<Uuid> = existing_customers
        .iter()
        .map(|customer| customer.id)
        .collect();
    let representatives = load_representatives(&mut transaction.reader(), &rep_ids).await?;
    let mut held_phones = find_held_phones(&mut transaction.reader(), &phones).await?;

    let mut customers = Vec::new();
    let add_customer = |&Submission { payload, context }: &Submission<'_, NewCustomer>| {
        if used_ids.contains(&payload.id) {
            return Ok(());
        }
        let rep_id = resolve_assignment(&representatives, payload.rep_id, context)?;
        let is_phone_holder = payload
            .phone
            .as_ref()
            .is_some_and(|phone| held_phones.insert(phone.0.clone()));
        used_ids.insert(payload.id);
        customers.push(build_customer(
            NewCustomer {
                rep_id,
                ..payload.clone()
            },
            context,
            is_phone_holder,
        ));
        Ok(())
    };
    let verdicts = submissions.iter().map(add_customer).collect();
    save_customers(transaction, &customers).await?;
    Ok(verdicts)
}

pub async fn update_customer(
    transaction: &mut ShopTransaction<'_>,
    context: &MutationContext,
    update: &CustomerUpdate,
) -> MutationOutcome {
    let previous = require_customer(transaction, context, update.id, "id").await?;
    let update = keep_winning_fields(transaction, context, update.id, update).await?;
    let mut customer = merge_update(previous.clone(), update);

    if customer.rep_id != previous.rep_id {
        let representatives =
            load_representatives(&mut transaction.reader(), customer.rep_id.as_slice()).await?;
        customer.rep_id = resolve_assignment(&representatives, customer.rep_id, context)?;
        reset_scopes(transaction, &[previous.rep_id, customer.rep_id]).await?;
    }
    let is_phone_changed = customer.phone != previous.phone;
    if is_phone_changed {
        let held_phones =
            find_held_phones(&mut transaction.reader(), &Vec::from_iter(&customer.phone)).await?;
        customer.is_phone_holder = customer.phone.is_some() && held_phones.is_empty();
        customer.signed_in_at = None;
    }
    save_customers(transaction, &[customer]).await?;
    if is_phone_changed {
        transfer_held_phone(transaction, &previous).await?;
    }
    Ok(())
}

pub async fn claim_phone(
    transaction: &mut ShopTransaction<'_>,
    context: &MutationContext,
    customer_id: Uuid,
) -> MutationOutcome {
    let customer = require_customer(transaction, context, customer_id, "id").await?;
    require_valid(customer.phone.is_some(), "id", "the customer has no phone")?;
    let changed_customers: Vec<Customer> = load_phone_sharers(&mut transaction.reader(), &customer)
        .await?
        .into_iter()
        .filter(|sharer| sharer.is_phone_holder != (sharer.id == customer_id))
        .map(|sharer| Customer {
            is_phone_holder: sharer.id == customer_id,
            signed_in_at: None,
            ..sharer
        })
        .collect();
    Ok(save_customers(transaction, &changed_customers).await?)
}

pub async fn delete_customer(
    transaction: &mut ShopTransaction<'_>,
    context: &MutationContext,
    customer_id: Uuid,
) -> MutationOutcome {
    let customer = require_customer(transaction, context, customer_id, "id").await?;
    let is_in_use = store::has_invoices_or_debts(transaction, customer_id).await?;
    require(!is_in_use, RejectionCode::RecordInUse, "id")?;

    contact_notes::delete_customer_notes(transaction, customer_id).await?;
    attachments::delete_owned_attachments(transaction, &[customer_id]).await?;
    store::delete_customer_row(transaction, customer_id).await?;
    transaction.mark_deleted(
        RecordType::Customer,
        customer_id,
        Audience::for_customer(customer_id),
    );
    transaction
        .revoke_account(Role::Customer, customer_id)
        .await?;
    // The tombstone is outside the representative's scope, which follows from the customer's row.
    reset_scopes(transaction, &[customer.rep_id]).await?;
    transfer_held_phone(transaction, &customer).await?;
    let deletion = Deletion {
        id: customer_id,
        target_type: DeletionTargetType::Customer,
        label: customer.name,
        number: None,
        currency: None,
        amount: None,
        device_code: context.device_code.clone(),
        created_at: context.timestamp,
    };
    Ok(deletions::save_deletion(transaction, &deletion).await?)
}

/// Gives the phone that `previous` held to the earliest customer that still has it.
async fn transfer_held_phone(
    transaction: &mut ShopTransaction<'_>,
    previous: &Customer,
) -> Result<()> {
    if !previous.is_phone_holder {
        return Ok(());
    }
    let earliest_sharer = load_phone_sharers(&mut transaction.reader(), previous)
        .await?
        .into_iter()
        .next();
    let holder = earliest_sharer.map(|sharer| Customer {
        is_phone_holder: true,
        ..sharer
    });
    save_customers(transaction, holder.as_slice()).await
}

fn build_customer(
    input: NewCustomer,
    context: &MutationContext,
    is_phone_holder: bool,
) -> Customer {
    Customer {
        id: input.id,
        name: input.name,
        phone: input.phone,
        notes: input.notes,
        address: input.address,
        national_id: input.national_id,
        guarantor_name: input.guarantor_name,
        guarantor_phone: input.guarantor_phone,
        is_blocked: false,
        rep_id: input.rep_id,
        is_phone_holder,
        signed_in_at: None,
        created_at: context.timestamp,
    }
}

fn merge_update(customer: Customer, update: CustomerUpdate) -> Customer {
    Customer {
        name: update.name.unwrap_or(customer.name),
        phone: update.phone.unwrap_or(customer.phone),
        notes: update.notes.unwrap_or(customer.notes),
        address: update.address.unwrap_or(customer.address),
        national_id: update.national_id.unwrap_or(customer.national_id),
        guarantor_name: update.guarantor_name.unwrap_or(customer.guarantor_name),
        guarantor_phone: update.guarantor_phone.unwrap_or(customer.guarantor_phone),
        is_blocked: update.is_blocked.unwrap_or(customer.is_blocked),
        rep_id: update.rep_id.unwrap_or(customer.rep_id),
        ..customer
    }
}
