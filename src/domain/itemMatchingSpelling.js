const MIN_TYPO_LENGTH = 5;
const MIN_SUBSTITUTION_LENGTH = 7;
const MIN_ABBREVIATION_LENGTH = 3;

/** How much a catalog word counts as evidence for the word that was written. */
export const SIMILARITY = {exact: 1, typo: 0.9, loose: 0.7, none: 0};

/** Merges the letters that people confuse: "mussarela" and "muzzarella". */
function simplifySpelling(word) {
  return word
    .replace(/z/g, 's')
    .replace(/y/g, 'i')
    .replace(/k/g, 'c')
    .replace(/(.)\1/g, '$1');
}

/** The one edit that turns `shorter` into `longer`, or null if it takes more. */
function findEdit(shorter, longer) {
  let index = 0;
  while (index < shorter.length && shorter[index] === longer[index]) {
    index += 1;
  }
  if (shorter.slice(index) === longer.slice(index + 1)) {
    return 'omission';
  }
  if (shorter.slice(index + 1) === longer.slice(index + 1)) {
    return 'substitution';
  }
  const isSwapped =
    shorter[index] === longer[index + 1] &&
    shorter[index + 1] === longer[index] &&
    shorter.slice(index + 2) === longer.slice(index + 2);
  return isSwapped ? 'transposition' : null;
}

function rateEdit(first, second) {
  const [shorter, longer] =
    first.length <= second.length ? [first, second] : [second, first];
  const edit = findEdit(shorter, longer);
  // One changed letter in a short word is usually another word: beer, beef.
  if (!edit || longer.length < MIN_TYPO_LENGTH) {
    return edit === 'transposition' ? SIMILARITY.typo : SIMILARITY.none;
  }
  return edit === 'substitution' && longer.length < MIN_SUBSTITUTION_LENGTH
    ? SIMILARITY.loose
    : SIMILARITY.typo;
}

function rateTypo(writtenWord, catalogWord) {
  if (Math.abs(writtenWord.length - catalogWord.length) > 2) {
    return SIMILARITY.none;
  }
  const written = simplifySpelling(writtenWord);
  const listed = simplifySpelling(catalogWord);
  if (written === listed) {
    return SIMILARITY.typo;
  }
  return Math.max(
    rateEdit(writtenWord, catalogWord),
    rateEdit(written, listed),
  );
}

/** Rates two different word terms as a typo, an abbreviation or unrelated. */
export function rateSimilarity(writtenTerm, catalogTerm) {
  const isAbbreviation =
    writtenTerm.word.length >= MIN_ABBREVIATION_LENGTH &&
    catalogTerm.word.startsWith(writtenTerm.word);
  return Math.max(
    rateTypo(writtenTerm.word, catalogTerm.word),
    rateTypo(writtenTerm.key, catalogTerm.key),
    isAbbreviation ? SIMILARITY.loose : SIMILARITY.none,
  );
}
