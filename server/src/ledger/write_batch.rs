//! Sends several writes to PostgreSQL as the `WITH` clauses of one statement. A round trip costs
//! more than a small write does, and SQLx cannot pipeline statements.

use std::fmt::Write;

use anyhow::Result;
use sqlx::error::BoxDynError;
use sqlx::postgres::{PgArguments, PgRow};
use sqlx::{Arguments, AssertSqlSafe, Encode, PgConnection, Postgres, Type};
use uuid::Uuid;

/// In its SQL, `$1` is the shop id and each `?` is the next value given to `bind`.
///
/// The writes share one snapshot: none sees the rows of another, and no two may change one row.
pub struct WriteBatch {
    writes: Vec<&'static str>,
    arguments: Result<PgArguments, BoxDynError>,
}

impl WriteBatch {
    pub fn new(shop_id: Uuid) -> Self {
        let mut batch = Self {
            writes: Vec::new(),
            arguments: Ok(PgArguments::default()),
        };
        batch.bind(shop_id);
        batch
    }

    pub fn is_empty(&self) -> bool {
        self.writes.is_empty()
    }

    pub fn add(&mut self, sql: &'static str) -> &mut Self {
        self.writes.push(sql);
        self
    }

    pub fn bind<'q>(&mut self, value: impl Encode<'q, Postgres> + Type<Postgres>) -> &mut Self {
        if let Ok(arguments) = &mut self.arguments
            && let Err(error) = arguments.add(value)
        {
            self.arguments = Err(error);
        }
        self
    }

    pub async fn execute(self, connection: &mut PgConnection) -> Result<()> {
        if !self.is_empty() {
            self.execute_with_query(connection, "SELECT").await?;
        }
        Ok(())
    }

    /// Returns the rows of `query_sql`, which takes the values bound last and sees the tables as
    /// they were before the writes.
    pub async fn execute_with_query(
        self,
        connection: &mut PgConnection,
        query_sql: &'static str,
    ) -> Result<Vec<PgRow>> {
        let sql = AssertSqlSafe(build_statement(&self.writes, query_sql)?);
        let arguments = self.arguments.map_err(sqlx::Error::Encode)?;
        Ok(sqlx::query_with(sql, arguments)
            .fetch_all(connection)
            .await?)
    }
}

fn build_statement(writes: &[&str], query_sql: &str) -> Result<String> {
    let mut template = String::new();
    for (index, sql) in writes.iter().enumerate() {
        let separator = if index == 0 { "WITH" } else { "," };
        write!(template, "{separator} write_{index} AS ({sql}) ")?;
    }
    template.push_str(query_sql);

    let mut parts = template.split('?');
    let mut statement = String::from(parts.next().unwrap_or_default());
    for (parameter_number, part) in (2..).zip(parts) {
        write!(statement, "${parameter_number}{part}")?;
    }
    Ok(statement)
}

#[cfg(test)]
mod tests {
    use super::build_statement;

    #[test]
    fn numbers_parameters_across_writes_and_query() {
        let writes = ["INSERT INTO a VALUES ($1, ?, ?)", "UPDATE b SET c = ?"];

        assert_eq!(
            build_statement(&writes, "SELECT ?").unwrap(),
            "WITH write_0 AS (INSERT INTO a VALUES ($1, $2, $3)) , write_1 AS (UPDATE b SET c = $4) SELECT $5"
        );
    }
}
