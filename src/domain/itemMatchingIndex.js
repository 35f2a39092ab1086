import {rateSimilarity, SIMILARITY} from './itemMatchingSpelling';
import {readTerms} from './itemMatchingTerms';
import {normalizeSearchText} from './search';

function appendToList(listsByKey, key, value) {
  const list = listsByKey.get(key);
  if (list) {
    list.push(value);
  } else {
    listsByKey.set(key, [value]);
  }
}

function compactCode(text) {
  return text.toLowerCase().replace(/[^a-z\d]/g, '');
}

/** Finds items by the words of their names and by their codes. */
export class ItemIndex {
  itemsByWordKey = new Map();
  itemsByCode = new Map();
  wordTermsByInitial = new Map();
  spellingsByWord = new Map();
  termsByText = new Map();

  constructor(items) {
    // Names repeat few words, so each distinct word is analysed only once.
    const itemsByWord = new Map();
    for (const item of items) {
      appendToList(this.itemsByCode, compactCode(item.erpCode), item);
      for (const word of item.name.split(' ')) {
        appendToList(itemsByWord, word, item);
      }
    }
    for (const [word, wordItems] of itemsByWord) {
      this.addWord(word, wordItems);
    }
  }

  addWord(word, items) {
    for (const term of readTerms(word).filter(({kind}) => kind === 'word')) {
      const knownItems = this.itemsByWordKey.get(term.key);
      if (!knownItems) {
        appendToList(this.wordTermsByInitial, term.word[0], term);
      }
      this.itemsByWordKey.set(term.key, knownItems?.concat(items) ?? items);
    }
  }

  /** `readTerms`, remembered for the names and categories of the catalog. */
  getTerms(text) {
    if (!this.termsByText.has(text)) {
      this.termsByText.set(text, readTerms(text));
    }
    return this.termsByText.get(text);
  }

  /** The keys of the catalog words that `term` can mean, with a SIMILARITY. */
  findSpellings(term) {
    if (this.itemsByWordKey.has(term.key)) {
      return new Map([[term.key, SIMILARITY.exact]]);
    }
    if (!this.spellingsByWord.has(term.word)) {
      const spellings = (this.wordTermsByInitial.get(term.word[0]) ?? [])
        .map(listed => [listed.key, rateSimilarity(term, listed)])
        .filter(([, similarity]) => similarity !== SIMILARITY.none);
      this.spellingsByWord.set(term.word, new Map(spellings));
    }
    return this.spellingsByWord.get(term.word);
  }

  /** The items whose names contain the largest number of `wordTerms`. */
  findItemsByWords(wordTerms) {
    const wordCountsByItem = new Map();
    let maxWordCount = 0;
    for (const term of wordTerms) {
      const items = [...this.findSpellings(term).keys()].flatMap(key =>
        this.itemsByWordKey.get(key),
      );
      for (const item of new Set(items)) {
        const wordCount = (wordCountsByItem.get(item) ?? 0) + 1;
        wordCountsByItem.set(item, wordCount);
        maxWordCount = Math.max(maxWordCount, wordCount);
      }
    }
    return [...wordCountsByItem.keys()].filter(
      item => wordCountsByItem.get(item) === maxWordCount,
    );
  }

  /**
   * Returns `[{item, remainingQuery}]` for the codes in `query`. A code may be
   * written as two words ("da 104"); one without a digit must be the whole query.
   */
  findItemsByCode(query) {
    const words = normalizeSearchText(query).split(' ');
    const spans = words.flatMap((_, start) =>
      [start + 1, start + 2]
        .filter(end => end <= words.length)
        .map(end => [start, end]),
    );
    return spans.flatMap(([start, end]) => {
      const code = compactCode(words.slice(start, end).join(''));
      const otherWords = [...words.slice(0, start), ...words.slice(end)];
      const isCode = /\d/.test(code) || (code && otherWords.length === 0);
      const items = (isCode && this.itemsByCode.get(code)) || [];
      return items.map(item => ({item, remainingQuery: otherWords.join(' ')}));
    });
  }
}
