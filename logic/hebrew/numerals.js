const UNITS = ['', 'א', 'ב', 'ג', 'ד', 'ה', 'ו', 'ז', 'ח', 'ט'];
const TENS = ['', 'י', 'כ', 'ל', 'מ', 'נ', 'ס', 'ע', 'פ', 'צ'];
const HUNDREDS = ['', 'ק', 'ר', 'ש', 'ת', 'תק', 'תר', 'תש', 'תת', 'תתק'];
// The regular forms of 15 and 16 would spell divine names.
const IRREGULAR_NUMERALS = {15: 'טו', 16: 'טז'};

/** Returns `value` in Hebrew letters, without its thousands: 23 gives כג. */
export function formatHebrewNumeral(value) {
  const remainder = value % 100;
  const ending =
    IRREGULAR_NUMERALS[remainder] ??
    TENS[Math.floor(remainder / 10)] + UNITS[remainder % 10];
  return HUNDREDS[Math.floor((value % 1000) / 100)] + ending;
}

/** Adds the geresh or gershayim that dates carry: 4 gives ד׳, 23 gives כ״ג. */
export function formatPunctuatedNumeral(value) {
  const numeral = formatHebrewNumeral(value);
  return numeral.length === 1
    ? `${numeral}׳`
    : `${numeral.slice(0, -1)}״${numeral.slice(-1)}`;
}
