//! Reads what the server has stored, as someone with its disks would.

use sqlx::AssertSqlSafe;

use super::TestApp;

impl TestApp {
    /// Every table of the server and of its job queue, with its schema.
    pub async fn list_tables(&self) -> Vec<String> {
        sqlx::query_scalar(
            "SELECT schemaname || '.' || tablename FROM pg_tables
             WHERE schemaname NOT IN ('pg_catalog', 'information_schema') AND tablename <> '_sqlx_migrations'",
        )
        .fetch_all(&self.state.pool)
        .await
        .unwrap()
    }

    /// The tables that hold `text`, as text or as bytes.
    pub async fn find_tables_containing(&self, text: &str) -> Vec<String> {
        let mut tables = Vec::new();
        for table in self.list_tables().await {
            let sql = format!(
                "SELECT 1 FROM {table} t
                 WHERE strpos(t::text, $1) > 0 OR strpos(t::text, encode(convert_to($1, 'UTF8'), 'hex')) > 0"
            );
            let row = sqlx::query(AssertSqlSafe(sql))
                .bind(text)
                .fetch_optional(&self.state.pool)
                .await
                .unwrap();
            tables.extend(row.map(|_| table));
        }
        tables
    }

    /// The content of every file in the file store.
    pub fn read_stored_files(&self) -> Vec<Vec<u8>> {
        // A deletion job can remove an entry while it is being listed.
        let list_entries = |path| {
            std::fs::read_dir(path)
                .into_iter()
                .flatten()
                .flatten()
                .map(|entry| entry.path())
        };
        list_entries(self.file_directory.path().to_owned())
            .flat_map(list_entries)
            .filter_map(|path| std::fs::read(path).ok())
            .collect()
    }
}
