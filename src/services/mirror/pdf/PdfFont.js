// pdf-lib positions glyphs by their advance alone, so shaping is switched off.
const FONT_FEATURES = {calt: false, liga: false, kern: false};
const REPLACEMENT_CHARACTER = '□';
// Emoji and their modifiers, joiners and variation selectors, and control codes.
const DECORATION_PATTERN =
  /[\p{Extended_Pictographic}\p{Emoji_Component}\p{Cf}\p{Cc}\p{Mn}]/u;

/** An embedded font that measures, wraps and sanitizes text. */
export class PdfFont {
  #codePoints;
  #characterWidths = new Map();

  static async embed(document, bytes) {
    const options = {subset: true, features: FONT_FEATURES};
    return new PdfFont(await document.embedFont(bytes, options));
  }

  constructor(embeddedFont) {
    this.embeddedFont = embeddedFont;
    this.#codePoints = new Set(embeddedFont.getCharacterSet());
  }

  /** Drops emoji that the font lacks, and marks any other missing character. */
  sanitizeText(text) {
    return [...text.normalize('NFC').replace(/[\t\r\n]/g, ' ')]
      .map(character => this.#sanitizeCharacter(character))
      .join('');
  }

  measureText(text, size) {
    const characters = [...this.sanitizeText(text)];
    return size * characters.reduce((sum, c) => sum + this.#getWidth(c), 0);
  }

  /** Splits at line breaks, then between words, then inside an overlong word. */
  wrapText(text, size, maxWidth) {
    const fits = row => this.measureText(row, size) <= maxWidth;
    return text.split('\n').flatMap(paragraph => {
      const words = this.sanitizeText(paragraph).split(' ').filter(Boolean);
      const fragments = words.flatMap(word => joinWhile([...word], '', fits));
      return joinWhile(fragments, ' ', fits);
    });
  }

  #sanitizeCharacter(character) {
    if (this.#codePoints.has(character.codePointAt(0))) {
      return character;
    }
    return DECORATION_PATTERN.test(character) ? '' : REPLACEMENT_CHARACTER;
  }

  #getWidth(character) {
    if (!this.#characterWidths.has(character)) {
      const width = this.embeddedFont.widthOfTextAtSize(character, 1);
      this.#characterWidths.set(character, width);
    }
    return this.#characterWidths.get(character);
  }
}

/** Joins consecutive parts into as few rows as `fits` allows. */
function joinWhile(parts, separator, fits) {
  const wholeText = parts.join(separator);
  if (fits(wholeText)) {
    return [wholeText];
  }
  const rows = [parts[0]];
  for (const part of parts.slice(1)) {
    const extendedRow = `${rows[rows.length - 1]}${separator}${part}`;
    if (fits(extendedRow)) {
      rows[rows.length - 1] = extendedRow;
    } else {
      rows.push(part);
    }
  }
  return rows;
}
