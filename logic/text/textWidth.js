// Advance widths in Noto Serif Hebrew Medium, in ems. Vowel points have none.
const CHARACTER_WIDTHS = {
  א: 0.59,
  ב: 0.54,
  ג: 0.38,
  ד: 0.5,
  ה: 0.61,
  ו: 0.32,
  ז: 0.3,
  ח: 0.63,
  ט: 0.64,
  י: 0.33,
  כ: 0.55,
  ך: 0.5,
  ל: 0.51,
  מ: 0.63,
  ם: 0.59,
  נ: 0.37,
  ן: 0.28,
  ס: 0.59,
  ע: 0.54,
  פ: 0.57,
  ף: 0.55,
  צ: 0.53,
  ץ: 0.5,
  ק: 0.57,
  ר: 0.49,
  ש: 0.73,
  ת: 0.61,
  ' ': 0.26,
  '־': 0.31,
  '׃': 0.29,
  '…': 0.87,
};

export function estimateWidthInEms(text) {
  return [...text].reduce(
    (width, character) => width + (CHARACTER_WIDTHS[character] ?? 0),
    0,
  );
}

/** Drops whole words from the end of `text` until it fits, so none is cut. */
export function shortenToWidth(text, maxWidthInEms) {
  if (estimateWidthInEms(text) <= maxWidthInEms) {
    return text;
  }
  const [firstWord, ...otherWords] = text.split(' ');
  let shortenedText = firstWord;
  for (const word of otherWords) {
    if (estimateWidthInEms(`${shortenedText} ${word}…`) > maxWidthInEms) {
      break;
    }
    shortenedText += ` ${word}`;
  }
  return `${shortenedText.replace(/׃$/, '')}…`;
}
