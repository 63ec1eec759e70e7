//! Removes phone numbers from text that leaves the server, and keeps amounts and dates. Digits
//! that can be read either way, such as `5351234`, are removed.

use std::sync::LazyLock;

use regex::Regex;

const REPLACEMENT: &str = "[phone]";

/// Runs on the output of `map_to_ascii`. The earliest alternative wins. Each group is a phone; the
/// other alternatives consume a date or an amount whole, so that no phone starts inside it.
static NUMBER_PATTERN: LazyLock<Regex> = LazyLock::new(|| {
    let separator = r"[\ .()/-]{0,3}";
    let digit = format!(r"(?:{separator}[0-9])");
    let national_number = format!(r"(?:7{digit}{{8}}|[2-6]{digit}{{7}})");
    // A landline without its leading zero, or without its area code too.
    let local_number = r"\b(?:
        [2356]?[2-9][0-9]{2}(?:[\ .-]{0,3}[0-9]{4}|(?:[\ -][0-9]{2}){2})
        | [2-9](?:[\ -][0-9]){6}
    )\b";
    let pattern = format!(
        r"(?x)
        \b[0-9]{{1,2}}[/.-][0-9]{{1,2}}[/.-](?:19|20)[0-9]{{2}}\b
        | (?<phone>
            # Jordanian numbers have a known length, so an amount after one survives.
            (?:\+\ ?|\b00\ ?|\b)962{separator}(?:0{separator})?{national_number}\b
            | \b0[\ )-]{{0,3}}{national_number}\b
            | \b7[789](?:[\ -]?[0-9]){{7}}\b
            | \b07[789](?:,?[0-9]){{7}}\b
            | \+?[0-9]{{10,}}
            | (?:\+\ ?\(?|\b00\ ?)[1-9](?:[\ ()-]{{0,3}}[0-9]){{7,14}}\b
            | (?:\+|\b00)[1-9]{digit}{{9,14}}\b
            | \b0[1-9]{digit}{{7,10}}\b
            | \(?\b[0-9]{{3}}[\ ).-]{{1,2}}[0-9]{{3}}[.-][0-9]{{4}}\b
        )
        # Without this, the prefix of the phone would be read as the amount's last group.
        | (?:[0-9]+[.,])+(?<phone_after_amount>07[789][\ -][0-9]{{3}}[\ -]?[0-9]{{4}})\b
        | (?:19|20)[0-9]{{2}}[/.-][0-9]{{1,2}}[/.-][0-9]{{1,2}}\b
        # The digits of a local number end an amount with a fraction, or start a date.
        | {local_number}(?:\.[0-9]{{1,3}}|[/-][0-9]{{1,2}}[/-][0-9]{{1,2}})\b
        | (?<local_phone>{local_number})
        | [0-9]+(?:[.,][0-9]{{1,3}}\b)*"
    );
    Regex::new(&pattern).expect("NUMBER_PATTERN is a valid expression")
});

static DECIMAL_DIGIT: LazyLock<Regex> =
    LazyLock::new(|| Regex::new(r"\p{Nd}").expect("DECIMAL_DIGIT is a valid expression"));

pub fn remove_phone_numbers(text: &str) -> String {
    let characters: Vec<char> = text
        .chars()
        .filter(|character| !is_direction_mark(*character))
        .collect();
    let ascii_text: String = characters.iter().copied().map(map_to_ascii).collect();
    let mut result = String::new();
    let mut index = 0;
    for phone in NUMBER_PATTERN
        .captures_iter(&ascii_text)
        .filter_map(|groups| groups.iter().skip(1).flatten().next())
    {
        result.extend(&characters[index..phone.start()]);
        result.push_str(REPLACEMENT);
        index = phone.end();
    }
    result.extend(&characters[index..]);
    result
}

/// Contact lists put these invisible characters between the digit groups of a copied number.
fn is_direction_mark(character: char) -> bool {
    matches!(character, '\u{061C}' | '\u{200B}' | '\u{200E}' | '\u{200F}' | '\u{202A}'..='\u{202E}' | '\u{2066}'..='\u{2069}')
}

/// One byte per character, so that a match's offsets index the characters. Letters become `#`,
/// which makes `\b` the edge of a run of digits.
fn map_to_ascii(character: char) -> char {
    match character {
        '0'..='9' | '+' | '.' | ',' | '(' | ')' | '/' | '-' => character,
        '\u{2010}'..='\u{2015}' | '\u{2212}' | 'ـ' | '_' => '-',
        '＋' => '+',
        '٫' => '.',
        '٬' => ',',
        '\n' => '#',
        _ if character.is_whitespace() => ' ',
        _ => convert_digit(character).unwrap_or('#'),
    }
}

/// Unicode encodes every script's digits in order from zero, in blocks of ten.
fn convert_digit(character: char) -> Option<char> {
    let digit_count = ('\0'..=character)
        .rev()
        .take_while(|candidate| {
            candidate.is_numeric() && DECIMAL_DIGIT.is_match(candidate.encode_utf8(&mut [0; 4]))
        })
        .count();
    char::from_digit(digit_count.checked_sub(1)? as u32 % 10, 10)
}

#[cfg(test)]
mod tests {
    use super::remove_phone_numbers;

    #[test]
    fn removes_phones_and_keeps_amounts_and_dates() {
        let cases: Vec<(String, String)> =
            serde_json::from_str(include_str!("../../../fixtures/phone-removal.json")).unwrap();

        for (text, expected) in cases {
            assert_eq!(remove_phone_numbers(&text), expected);
        }
    }
}
