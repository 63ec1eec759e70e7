//! Tests over real HTTP and PostgreSQL. They form one binary, which links once.

mod harness;

mod health;
