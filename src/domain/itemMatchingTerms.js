import {NUMBER_WORDS, STOP_WORDS, UNITS} from './pastedOrderVocabulary';
import {normalizeSearchText} from './search';

const TOKEN = /\d+(?:[.,]\d+)?|[a-z]+/g;
const THOUSANDS = /^[1-9]\d{0,2}[.,]000$/;
const PLURAL_ENDINGS = [
  [/(?:oes|aes|aos|ao)$/, 'o'],
  [/(?:ies|ie|y)$/, 'i'],
  [/([aeo])is$/, '$1l'],
  [/ns$/, 'm'],
  [/n$/, 'm'],
  [/([^s])s$/, '$1'],
  [/(r|z|s|x|ch|sh)e$/, '$1'],
];

/** Maps a word's singular and plural, in either language, to one spelling. */
function stemWord(word) {
  return PLURAL_ENDINGS.reduce(
    (stem, [ending, replacement]) => stem.replace(ending, replacement),
    word,
  );
}

function createWordTerm(word) {
  const unit = UNITS.get(word);
  return unit && !unit.isMeasure
    ? {kind: 'word', key: unit.base, word, unit}
    : {kind: 'word', key: stemWord(word), word};
}

function createNumberTerm(numberText, unit) {
  const amount = Number(
    numberText.replace(/[.,]/, THOUSANDS.test(numberText) ? '' : '.'),
  );
  if (!unit?.isMeasure) {
    return {kind: 'number', key: String(amount), amount};
  }
  const baseAmount = Number((amount * unit.factor).toFixed(6));
  const key = `${baseAmount}${unit.base}`;
  return {kind: 'size', key, amount, baseAmount, unit};
}

function splitTokens(text) {
  return (
    normalizeSearchText(text)
      .replace(/['\u2019]/g, '')
      .replace(/\b1\/2/g, '0.5')
      .replace(/(\d) ?x ?(?=\d)/g, '$1 ')
      .replace(/\bs\//g, 'sem ')
      .replace(/\b[cp]\//g, '')
      .match(TOKEN) ?? []
  );
}

/** A single letter only joins two words; in "vitamin E" it names the item. */
function isStopWord(tokens, index) {
  const isBetweenWords = index > 0 && /^[a-z]/.test(tokens[index + 1] ?? '');
  const token = tokens[index];
  return STOP_WORDS.has(token) && (token.length > 1 || isBetweenWords);
}

/**
 * Divides a name or a query into words, sizes and other numbers. Equal `key`s
 * mean the same: "0,5 kg" and "500g", "12 pack" and "12 un", "egg" and "eggs".
 */
export function readTerms(text) {
  const tokens = splitTokens(text);
  const terms = [];
  for (let index = 0; index < tokens.length; index += 1) {
    const token = tokens[index];
    const unit = UNITS.get(tokens[index + 1]);
    const spelledNumber = unit?.isMeasure ? NUMBER_WORDS.get(token) : undefined;
    const numberText = /^\d/.test(token) ? token : spelledNumber;
    if (numberText) {
      terms.push(createNumberTerm(numberText, unit));
      index += unit ? 1 : 0;
    } else if (!isStopWord(tokens, index)) {
      terms.push(createWordTerm(token));
    }
  }
  return terms;
}
