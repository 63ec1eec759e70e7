fn main() {
    // `sqlx::migrate!` embeds the directory, but only tracks the files that it already knows.
    println!("cargo:rerun-if-changed=migrations");
}
