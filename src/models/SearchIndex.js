/** Finds records whose normalized text contains every word of a query. */
export class SearchIndex {
  /** `texts[index]` is the text of `records[index]`, without line breaks. */
  constructor(records, texts) {
    this.records = records;
    this.texts = texts;
    // One native scan of a joined string is faster than one call per record.
    this.joinedText = texts.join('\n');
    this.endOffsets = new Uint32Array(texts.length);
    let offset = 0;
    texts.forEach((text, index) => {
      offset += text.length + 1;
      this.endOffsets[index] = offset;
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
    const matches = [];
    let offset = this.joinedText.indexOf(scanWord);
    while (offset !== -1) {
      const index = this.findRecordIndex(offset);
      if (otherWords.every(word => this.texts[index].includes(word))) {
        matches.push(this.records[index]);
      }
      offset = this.joinedText.indexOf(scanWord, this.endOffsets[index]);
    }
    return matches;
  }

  findRecordIndex(offset) {
    const {endOffsets} = this;
    let low = 0;
    let high = endOffsets.length - 1;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (endOffsets[middle] <= offset) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    return low;
  }
}
