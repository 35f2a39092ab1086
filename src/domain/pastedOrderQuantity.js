import Big from 'big.js';
import {parseQuantityInput} from './numberInput';
import {NUMBER_WORDS, QUANTITY_LABELS, UNITS} from './pastedOrderVocabulary';

const NUMBER_WITH_SUFFIX = /^(1\/2|\d+(?:[.,]\d+)*)([a-z]*)$/;
const ARTICLES = ['a', 'an'];
const CONNECTORS = ['', 'x', 'of', 'de', 'do', 'da'];
// From here on, an unmarked number after a name is more likely a size or a model.
const MIN_MODEL_NUMBER = 100;

// Where a line's quantity can stand, most likely first. The positions after
// `none` are read as a quantity only when the item's name does not explain them.
const POSITIONS = [
  'multiplier',
  'leading',
  'labelled',
  'leadingMeasure',
  'trailing',
  'none',
  'size',
  'inner',
];
const EXPLICIT_POSITIONS = ['multiplier', 'leading', 'labelled'];

/** Reads "10", "2,5kg", "two boxes" or "half a dozen" at `words[start]`. */
function readAmount(words, start) {
  const {key} = words[start];
  const [, digits, suffix] = NUMBER_WITH_SUFFIX.exec(key) ?? [];
  if (suffix) {
    const unit = UNITS.get(suffix);
    return unit && {numberText: digits, unit, start, end: start + 1};
  }
  const hasArticle = key === 'half' && ARTICLES.includes(words[start + 1]?.key);
  const unitIndex = start + (hasArticle ? 2 : 1);
  const unit = UNITS.get(words[unitIndex]?.key);
  const isArticle = start === 0 && unit && ARTICLES.includes(key);
  const numberText = isArticle ? '1' : (digits ?? NUMBER_WORDS.get(key));
  return (
    numberText && {
      numberText,
      unit,
      start,
      end: unit ? unitIndex + 1 : start + 1,
    }
  );
}

/** In the base unit; null when zero, too large or ambiguous ("1.500"). */
function calculateQuantity({numberText, unit}) {
  const {value} = parseQuantityInput(numberText === '1/2' ? '0.5' : numberText);
  if (!value || value === '0') {
    return null;
  }
  return Big(value)
    .times(unit?.factor ?? 1)
    .toFixed();
}

function isLabelled(words, {start}) {
  const previous = words[start - 1];
  return (
    /^[(-]/.test(words[start].text) ||
    /[:-]$/.test(previous.text) ||
    QUANTITY_LABELS.has(previous.key) ||
    previous.key === 'x'
  );
}

function findMeasurePosition(words, amount) {
  const {start, end, unit} = amount;
  const isWholeUnit = unit.factor === 1;
  if (start === 0 && (isWholeUnit || CONNECTORS.includes(words[end]?.key))) {
    return 'leadingMeasure';
  }
  const isLast = start > 0 && end === words.length;
  return isLast && isWholeUnit && isLabelled(words, amount)
    ? 'trailing'
    : 'size';
}

function findPosition(words, amount) {
  const {start, end} = amount;
  if (amount.unit?.isMeasure) {
    return findMeasurePosition(words, amount);
  }
  const isAfterMultiplier = words[start - 1]?.key === 'x';
  const isBeforeMultiplier = words[end]?.key === 'x';
  const isFirst = start === (isAfterMultiplier ? 1 : 0);
  const isLast = end === words.length - (isBeforeMultiplier ? 1 : 0);
  if ((isFirst || isLast) && (isAfterMultiplier || isBeforeMultiplier)) {
    return 'multiplier';
  }
  if (isFirst) {
    return 'leading';
  }
  if (isLast) {
    return isLabelled(words, amount) ? 'labelled' : 'trailing';
  }
  return 'inner';
}

function isDoubtful(words, amount, position) {
  if (amount.unit) {
    return false;
  }
  const isModelNumber = Number(amount.numberText) >= MIN_MODEL_NUMBER;
  return (
    (position === 'trailing' && isModelNumber) ||
    (position === 'inner' && words[amount.start - 1].key !== 'x')
  );
}

function joinWords(words) {
  return words
    .map(({text}) => text)
    .join(' ')
    .replace(/^[\s*_"-]+|[\s*_",.;:!?-]+$/g, '');
}

function removeAmount(words, {start, end}) {
  const before = words.slice(0, start);
  const after = words.slice(end);
  const isMarker = ({key}) =>
    key === '' || key === 'x' || QUANTITY_LABELS.has(key);
  while (before.length > 0 && isMarker(before[before.length - 1])) {
    before.pop();
  }
  // "DA 104" is a code, not the preposition.
  const isConnector = ({key, text}) =>
    CONNECTORS.includes(key) && !/^D[AEO]$/.test(text);
  while (after.length > 0 && isConnector(after[0])) {
    after.shift();
  }
  return [...before, ...after];
}

function createReading(words, amount) {
  const position = findPosition(words, amount);
  return {
    position,
    quantity: calculateQuantity(amount),
    unit: amount.unit ?? null,
    query: joinWords(removeAmount(words, amount)),
    isQuantityFirst: amount.start === 0,
    isExplicit: EXPLICIT_POSITIONS.includes(position),
    isDoubtful: isDoubtful(words, amount, position),
  };
}

export function createWholeReading(query) {
  return {
    position: 'none',
    quantity: null,
    unit: null,
    query,
    isQuantityFirst: false,
    isExplicit: false,
    isDoubtful: false,
  };
}

function compareReadings(a, b) {
  // In "1042 x 3" the longer number is the code.
  const areNumbers = /^\d+$/.test(a.query + b.query);
  return areNumbers
    ? b.query.length - a.query.length
    : POSITIONS.indexOf(a.position) - POSITIONS.indexOf(b.position);
}

/**
 * Every way to divide `words` into a quantity and a query, most likely first.
 * Only the catalog can tell whether "filter 103" is a name or 103 filters, so
 * one reading (position `none`) always takes all the words as the query.
 */
export function listReadings(words) {
  const wholeReading = createWholeReading(joinWords(words));
  const readings = words
    .map((_, index) => readAmount(words, index))
    .filter(Boolean)
    .map(amount => createReading(words, amount))
    .filter(reading => reading.query !== '');
  return [...readings, wholeReading].sort(compareReadings);
}
