const SPACES_AND_DIRECTION_MARKS =
  /[\s\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;

/** Returns the device's wall-clock time at `instant` as HH:MM. */
export function formatClockTime(instant) {
  return [instant.getHours(), instant.getMinutes()]
    .map(value => String(value).padStart(2, '0'))
    .join(':');
}

/** Returns the `hour` and `minute` of a valid HH:MM `time`. */
export function parseClockTime(time) {
  const [hour, minute] = time.split(':').map(Number);
  return {hour, minute};
}

function isCharacterDeletion(text, previousText) {
  return [...previousText].some(
    (_, index) =>
      previousText.slice(0, index) + previousText.slice(index + 1) === text,
  );
}

/**
 * Completes typed or pasted `text` towards HH:MM: 0730, 730 and 7.30 all give
 * 07:30. A deletion from `previousText` is kept as is, so that it is not undone.
 */
export function formatTimeInput(text, previousText = '') {
  if (isCharacterDeletion(text, previousText)) {
    return text;
  }
  return text
    .replace(SPACES_AND_DIRECTION_MARKS, '')
    .replace('.', ':')
    .replace(/^([3-9])(\d\d)$/, '$1:$2')
    .replace(/^(\d\d)(\d\d?)$/, '$1:$2')
    .replace(/^\d:/, '0$&');
}
