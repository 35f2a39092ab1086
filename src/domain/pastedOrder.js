import {createWholeReading, listReadings} from './pastedOrderQuantity';
import {
  removeCourtesies,
  splitWords,
  startsWithGreeting,
} from './pastedOrderWords';

// A longer text is a paragraph: it is shown, but neither read nor matched.
export const MAX_REQUEST_LENGTH = 200;

const INVISIBLE_MARKS = /[\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;
// "[10/01/2027, 09:12] Maria: " and "1/10/27, 9:12 AM - Maria: "
const CHAT_PREFIX =
  /^(?:\[[^\]]*\d:\d\d[^\]]*\]|(?:[\d/.-]{3,10},?\s+)?\d{1,2}:\d\d(?::\d\d)?(?:\s*[ap]\.?m\.?)?\s+-)\s*(?:[^:]{1,40}:(?:\s+|$))?/i;
const BULLET = /^[-*\u2022\u00b7>]+\s*/;
// "1. ", "2) ", "(3) ", "#4 " and keycap emoji
const LIST_NUMBER =
  /^(?:\(?\d{1,3}(?:\.?\)|\.(?!\d))|#\d{1,2}\s|(?:\d\ufe0f?\u20e3)+)\s*/;
const DASHED_NUMBER = /^(\d{1,3})\s*[-\u2013]\s*/;
const REQUEST_SEPARATOR =
  /(\s*;\s*|,\s+|(?<=[a-z]),|(?<=[a-z]{4})\.\s+|\s+(?:and|e|\+|\/)\s+)/i;

/** "2 - honey" is a quantity, unless the dashed numbers count up from 1. */
function removeDashedNumbering(lines) {
  const numbers = lines
    .map(line => DASHED_NUMBER.exec(line))
    .filter(Boolean)
    .map(match => Number(match[1]));
  const isNumbered =
    numbers.length > 1 &&
    numbers.every((number, index) => number === index + 1);
  return isNumbered
    ? lines.map(line => line.replace(DASHED_NUMBER, ''))
    : lines;
}

function splitLines(message) {
  const lines = message
    .replace(INVISIBLE_MARKS, '')
    .split(/[\r\n\u2028]+/)
    .map(line =>
      line
        .replace(/\s+/g, ' ')
        .trim()
        .replace(CHAT_PREFIX, '')
        .replace(BULLET, '')
        .replace(LIST_NUMBER, ''),
    );
  return removeDashedNumbering(lines).filter(Boolean);
}

function readRequest(text) {
  if (text.length > MAX_REQUEST_LENGTH) {
    const readings = [createWholeReading(text)];
    return {text, readings, isHeading: false, isConversation: false};
  }
  const words = splitWords(text);
  const readings = listReadings(removeCourtesies(words));
  const [{position, query}] = readings;
  const hasNumber = position !== 'none' || /\d/.test(query);
  const isHeading = !hasNumber && text.endsWith(':');
  const isGreeting = !hasNumber && startsWithGreeting(words);
  const isConversation = query === '' || isHeading || isGreeting;
  return {text, readings, isHeading, isConversation};
}

/**
 * Names contain separators too ("3 eggs, tray of 30"), so two requests both
 * need a query and a quantity, written on the same side.
 */
function areSeparateRequests(...texts) {
  const [first, second] = texts.map(text => readRequest(text).readings[0]);
  return (
    first.position !== 'none' &&
    second.position !== 'none' &&
    first.isQuantityFirst === second.isQuantityFirst
  );
}

/** Splits "10 honey, 5 butter and 2 kg cheese". */
function splitRequests(line) {
  const [firstPart, ...parts] = line.split(REQUEST_SEPARATOR);
  const requests = [firstPart];
  for (let index = 0; index < parts.length; index += 2) {
    const [separator, part] = parts.slice(index, index + 2);
    const previous = requests.pop();
    if (areSeparateRequests(previous, part)) {
      requests.push(previous, part);
    } else {
      requests.push(previous + separator + part);
    }
  }
  return requests;
}

/**
 * Returns `[{text, readings, isHeading, isConversation}]`, one for each request, greeting
 * or remark in `message`. See `listReadings` for `readings`.
 */
export function readPastedLines(message) {
  return splitLines(message).flatMap(splitRequests).map(readRequest);
}

/**
 * The most likely reading of each request, without consulting a catalog.
 * `quantity` is a decimal string, or null when it is missing or ambiguous.
 */
export function parsePastedOrder(text) {
  return readPastedLines(text)
    .filter(line => !line.isConversation)
    .map(({readings: [{quantity, query}]}) => ({quantity, query}));
}
