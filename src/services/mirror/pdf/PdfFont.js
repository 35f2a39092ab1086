import {PDFHexString} from '@cantoo/pdf-lib';

// Single characters need no shaping, and its tables are slow to parse.
const FONT_FEATURES = {
  calt: false,
  ccmp: false,
  kern: false,
  liga: false,
  mark: false,
  mkmk: false,
};
const REPLACEMENT_CHARACTER = '□';
// Emoji and their modifiers, joiners and variation selectors, and control codes.
const DECORATION_PATTERN =
  /[\p{Extended_Pictographic}\p{Emoji_Component}\p{Cf}\p{Cc}\p{Mn}]/u;

/**
 * An embedded font that encodes, measures and wraps text. Each character is
 * laid out once, because laying out every string doubles a long order's time.
 */
export class PdfFont {
  #codePoints;
  #glyphs = new Map();

  static async embed(document, bytes) {
    return new PdfFont(
      await document.embedFont(bytes, {subset: true, features: FONT_FEATURES}),
    );
  }

  constructor(embeddedFont) {
    this.embeddedFont = embeddedFont;
    this.#codePoints = new Set(embeddedFont.getCharacterSet());
  }

  encodeText(text) {
    const codes = this.#getGlyphs(text).map(glyph => glyph.code);
    return PDFHexString.of(codes.join(''));
  }

  measureText(text, size) {
    const glyphs = this.#getGlyphs(text);
    return size * glyphs.reduce((sum, glyph) => sum + glyph.width, 0);
  }

  /** Splits at line breaks, then between words, then inside an overlong word. */
  wrapText(text, size, maxWidth) {
    const fits = row => this.measureText(row, size) <= maxWidth;
    return text.split('\n').flatMap(paragraph => {
      const words = paragraph
        .split(/[ \t\r]/)
        .filter(word => this.measureText(word, size) > 0);
      const fragments = words.flatMap(word => joinWhile([...word], '', fits));
      return joinWhile(fragments, ' ', fits);
    });
  }

  #getGlyphs(text) {
    return [...text.normalize('NFC')].map(character => {
      if (!this.#glyphs.has(character)) {
        this.#glyphs.set(character, this.#createGlyph(character));
      }
      return this.#glyphs.get(character);
    });
  }

  /** Drops an emoji that the font lacks, and marks any other missing character. */
  #createGlyph(character) {
    if (this.#codePoints.has(character.codePointAt(0))) {
      return {
        code: this.embeddedFont.encodeText(character).asString(),
        width: this.embeddedFont.widthOfTextAtSize(character, 1),
      };
    }
    return DECORATION_PATTERN.test(character)
      ? {code: '', width: 0}
      : this.#createGlyph(REPLACEMENT_CHARACTER);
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
