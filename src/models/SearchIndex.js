/** Finds records whose normalized text contains every word of a query. */
export class SearchIndex {
  /** `texts[index]` is the text of `records[index]`, without line breaks. */
  constructor(records, texts) {
    this.records = records;
    this.texts = texts;
    // One native scan of a joined string is faster than one call per record.
    this.joinedText = [...texts, ''].join('\n');
    this.indexesByLineEnd = new Map();
    let lineEnd = -1;
    texts.forEach((text, index) => {
      lineEnd += text.length + 1;
      this.indexesByLineEnd.set(lineEnd, index);
    });
  }

  /** Returns the matching records in their original order. */
  search(words) {
    if (words.length === 0) {
      return this.records;
    }
    // The longest word is likely to be the rarest.
    const [scanWord, ...otherWords] = [...words].sort(
      (a, b) => b.length - a.length,
    );
    let indexes = this.findIndexes(scanWord);
    for (const word of otherWords) {
      indexes = indexes.filter(index => this.texts[index].includes(word));
    }
    return indexes.map(index => this.records[index]);
  }

  findIndexes(word) {
    const {joinedText, indexesByLineEnd} = this;
    const indexes = [];
    let offset = joinedText.indexOf(word);
    while (offset !== -1) {
      const lineEnd = joinedText.indexOf('\n', offset);
      indexes.push(indexesByLineEnd.get(lineEnd));
      offset = joinedText.indexOf(word, lineEnd);
    }
    return indexes;
  }
}
