//! CSV that a spreadsheet opens with text intact and no cell run as a formula.

use serde_json::Value;

/// Excel reads a file as UTF-8 only when it starts with this.
pub const BYTE_ORDER_MARK: &str = "\u{FEFF}";

/// The invisible left-to-right mark, after which a cell is neither a number nor a formula. Excel
/// shows an apostrophe in a CSV file as part of the phone, and an import that trims drops a tab.
const TEXT_MARK: char = '\u{200E}';

const FORMULA_PREFIXES: [char; 8] = ['=', '+', '-', '@', '＝', '＋', '－', '＠'];

/// Where the list separator is a semicolon, as on Arabic Windows, Excel starts a cell after these
/// even inside quotes.
const CELL_SEPARATORS: [char; 4] = [';', '\t', '\r', '\n'];

/// Digits that a spreadsheet would turn into a number, dropping leading zeros.
const IDENTIFIER_COLUMNS: [&str; 2] = ["nationalId", "contractNumber"];

/// The only columns that can hold a negative number.
const SIGNED_COLUMNS: [&str; 3] = ["amount", "merchantAmount", "shareholderAmount"];

pub fn encode_lines(lines: impl IntoIterator<Item = Vec<String>>) -> anyhow::Result<Vec<u8>> {
    let mut writer = csv::WriterBuilder::new()
        .terminator(csv::Terminator::CRLF)
        .from_writer(Vec::new());
    for cells in lines {
        writer.write_record(cells)?;
    }
    Ok(writer.into_inner()?)
}

pub fn format_cell(row: &Value, column: &str) -> String {
    match column.split('.').fold(row, |value, key| &value[key]) {
        Value::Null => String::new(),
        Value::String(text) if SIGNED_COLUMNS.contains(&column) => text.clone(),
        Value::String(text) if IDENTIFIER_COLUMNS.contains(&column) => {
            format!("{TEXT_MARK}{}", escape_formulas(text))
        }
        Value::String(text) => escape_formulas(text),
        value => escape_formulas(&value.to_string()),
    }
}

/// This also keeps an E.164 phone as text, since it starts with a plus sign.
fn escape_formulas(text: &str) -> String {
    let mut escaped_text = String::with_capacity(text.len());
    for part in text.split_inclusive(CELL_SEPARATORS) {
        if part
            .trim_start_matches(|character: char| {
                character.is_whitespace() || character.is_control() || character == '"'
            })
            .starts_with(FORMULA_PREFIXES)
        {
            escaped_text.push(TEXT_MARK);
        }
        escaped_text.push_str(part);
    }
    escaped_text
}

#[cfg(test)]
mod tests {
    use serde_json::json;

    use super::format_cell;

    #[test]
    fn marks_formulas_phones_and_identifiers_as_text() {
        for (column, text, expected) in [
            ("name", "=1+1", "\u{200E}=1+1"),
            ("name", " @SUM(A1)", "\u{200E} @SUM(A1)"),
            ("name", "\0=1+1", "\u{200E}\0=1+1"),
            ("notes", "a;=1+1\n-2", "a;\u{200E}=1+1\n\u{200E}-2"),
            ("phone", "+962791234567", "\u{200E}+962791234567"),
            ("nationalId", "0012", "\u{200E}0012"),
            ("name", "سامي", "سامي"),
            ("amount", "-20.5", "-20.5"),
        ] {
            assert_eq!(format_cell(&json!({ column: text }), column), expected);
        }
    }
}
