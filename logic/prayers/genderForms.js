const GENDER_FORMS_PATTERN = /\{([^{|}]*)\|([^{|}]*)\}/g;

/** Replaces each `{men's form|women's form}` in `text` by that of `gender`. */
export function selectGenderForm(text, gender) {
  return text
    .replace(GENDER_FORMS_PATTERN, gender === 'f' ? '$2' : '$1')
    .replace(/ +(?=[ ,.])/g, '')
    .trim();
}
