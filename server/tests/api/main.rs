//! Tests over real HTTP and PostgreSQL. They form one binary, which links once.

mod harness;

mod bad_input;
mod chat;
mod health;
mod rate_limits;
mod sessions;
mod sign_in;
mod startup;
mod web_app;
