import {COURTESIES, GREETINGS, REQUEST_OPENERS} from './pastedOrderVocabulary';
import {normalizeSearchText} from './search';

// Currency and percent signs stay, so that a price is not read as a quantity.
const EDGE_SYMBOLS = /^[^a-z\d$]+|[^a-z\d%]+$/g;
const MAX_PHRASE_WORD_COUNT = 3;
const GREETING_PHRASES = new Set(GREETINGS);
const CLOSING_PHRASES = new Set(COURTESIES);
const OPENING_PHRASES = new Set([...COURTESIES, ...REQUEST_OPENERS]);

function separateAttachedQuantities(text) {
  return text
    .replace(/\u00d7/g, ' x ')
    .replace(/\u00bd/g, '1/2')
    .replace(/[\u2013\u2014=;]|-+>|\.{2,}/g, ' - ')
    .replace(/(\D:|[^\d\s],|[a-z]\)|[!?])(?=\S)/gi, '$1 ')
    .replace(/\(/g, ' (')
    .replace(/(^|\s)x(?=\d)/gi, '$1x ')
    .replace(/(^|\s)(\d+)x(?=\s|$)/gi, '$1$2 x')
    .replace(/^(\d+)x(?=[a-z]{3}|[\d.,]+\s?[a-z])/i, '$1 x ')
    .replace(/^(\d+)-?(?=[a-z]{4})/i, '$1 ')
    .replace(/([a-z]{4})-(?=\d+$)/, '$1 - ');
}

/**
 * Returns `[{text, key}]`. `key` is the normalized word without the symbols
 * around it, and is empty for punctuation and emoji.
 */
export function splitWords(text) {
  return separateAttachedQuantities(text)
    .split(/\s+/)
    .filter(Boolean)
    .map(word => ({
      text: word,
      key: normalizeSearchText(word)
        .replace(/\u2019/g, "'")
        .replace(EDGE_SYMBOLS, ''),
    }));
}

/** The word count of the longest of `phrases` that `sliceWords` can produce. */
function measurePhrase(phrases, sliceWords) {
  for (let count = MAX_PHRASE_WORD_COUNT; count > 0; count -= 1) {
    const words = sliceWords(count);
    const phrase = words.map(({key}) => key).join(' ');
    if (words.length > 0 && (phrase === '' || phrases.has(phrase))) {
      return words.length;
    }
  }
  return 0;
}

export function startsWithGreeting(words) {
  const textWords = words.filter(({key}) => key);
  return (
    measurePhrase(GREETING_PHRASES, count => textWords.slice(0, count)) > 0
  );
}

function removeOpening(words) {
  const count = measurePhrase(OPENING_PHRASES, size => words.slice(0, size));
  if (count === 0) {
    return words;
  }
  // "Hi Ana, 10 honey": the word between a greeting and a comma is a name.
  const hasName =
    startsWithGreeting(words.slice(0, count)) &&
    /[a-z]$/i.test(words[count - 1].text) &&
    /^\D+[,!]$/.test(words[count]?.text ?? '') &&
    measurePhrase(OPENING_PHRASES, size => words.slice(count, count + size)) ===
      0;
  return removeOpening(words.slice(hasName ? count + 1 : count));
}

function removeClosing(words) {
  const count = measurePhrase(CLOSING_PHRASES, size => words.slice(-size));
  return count === 0 ? words : removeClosing(words.slice(0, -count));
}

/** Removes bullets, emoji, greetings and phrases such as "please send me". */
export function removeCourtesies(words) {
  return removeClosing(removeOpening(words));
}
