//! Seeded fuzzing of the amount and date parsers.

use chrono::NaiveDate;
use rand::rngs::StdRng;
use rand::seq::IndexedRandom;
use rand::{RngExt, SeedableRng};
use regex::Regex;
use rust_decimal::Decimal;
use serde_json::json;
use wafi_protocol::values::Amount;

const SEED: u64 = 20_270_110;
const RUN_COUNT: usize = 20_000;

#[test]
fn accepts_exactly_the_plain_amounts_and_reads_their_value() {
    let mut random = StdRng::seed_from_u64(SEED);
    let characters: Vec<char> = "0000123456789999...,-+e_ x٣\0".chars().collect();
    let grammar = Regex::new(r"^0*([0-9]{1,9})(?:\.([0-9]{1,3})0*)?$").unwrap();

    for _ in 0..RUN_COUNT {
        let text: String = (0..random.random_range(0..14))
            .map(|_| *characters.choose(&mut random).unwrap())
            .collect();
        let expected_amount = grammar.captures(&text).map(|parts| {
            let fraction = parts.get(2).map_or("", |part| part.as_str());
            let minor_units = format!("{}{fraction:0<3}", &parts[1]).parse().unwrap();
            Amount(Decimal::new(minor_units, 3))
        });

        let amount = Amount::try_from(text.clone()).ok();

        assert_eq!(amount, expected_amount, "seed {SEED}: {text:?}");
    }
}

#[test]
fn reads_a_date_as_written_or_not_at_all() {
    let mut random = StdRng::seed_from_u64(SEED);

    for _ in 0..RUN_COUNT {
        let [year, month, day]: [u32; 3] = [3_000, 14, 33].map(|end| random.random_range(0..end));
        let suffix = ["", "", "", "T00:00", "x", ".5"]
            .choose(&mut random)
            .unwrap();
        let text = format!("{year:04}-{month:02}-{day:02}{suffix}");
        let is_leap_year = year % 4 == 0 && (year % 100 != 0 || year % 400 == 0);
        let day_count = match month {
            1 | 3 | 5 | 7 | 8 | 10 | 12 => 31,
            4 | 6 | 9 | 11 => 30,
            2 => 28 + u32::from(is_leap_year),
            _ => 0,
        };
        let is_valid = suffix.is_empty() && (1..=day_count).contains(&day);

        let date = serde_json::from_value::<NaiveDate>(json!(text)).ok();

        assert_eq!(
            date.map(|date| date.to_string()),
            is_valid.then(|| text.clone()),
            "seed {SEED}: {text:?}"
        );
    }
}
