function applyErratum(text, {verse, source, corrected}) {
  const parts = text.split(source.normalize('NFC'));
  if (parts.length !== 2) {
    throw new Error(
      `Erratum for ${verse} expects "${source}" once, found ${parts.length - 1}`,
    );
  }
  return parts.join(corrected.normalize('NFC'));
}

/**
 * Returns `verses` with `errata` applied. Throws unless the `source` of each
 * erratum occurs exactly once in its verse.
 */
export function applyErrata(verses, errata) {
  const textById = new Map(verses.map(({osisId, text}) => [osisId, text]));
  for (const erratum of errata) {
    const text = textById.get(erratum.verse) ?? '';
    textById.set(erratum.verse, applyErratum(text, erratum));
  }
  return Array.from(textById, ([osisId, text]) => ({osisId, text}));
}
