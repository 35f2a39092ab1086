import {
  colorString,
  degrees,
  drawText as createTextOperators,
  PageSizes,
  PDFName,
} from '@cantoo/pdf-lib';

export const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A4;
export const MARGIN = 40;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
export const RIGHT_EDGE = PAGE_WIDTH - MARGIN;

const FOOTER_HEIGHT = 56;
const LINE_HEIGHT_RATIO = 1.4;
const BASELINE_RATIO = 1.06;
const NO_TRANSFORMATION = {
  rotate: degrees(0),
  xSkew: degrees(0),
  ySkew: degrees(0),
};

export const getLineHeight = style => style.size * LINE_HEIGHT_RATIO;

/**
 * Draws on A4 pages from the top down: `y` grows downwards and is the current
 * position. A text style is `{font, size, color}`.
 */
export class PdfWriter {
  #colors = new Map();

  constructor(document) {
    this.document = document;
    this.addPage();
  }

  addPage() {
    this.page = this.document.addPage(PageSizes.A4);
    this.y = MARGIN;
  }

  hasSpace(height) {
    return this.y + height <= PAGE_HEIGHT - FOOTER_HEIGHT;
  }

  ensureSpace(height) {
    if (!this.hasSpace(height)) {
      this.addPage();
    }
  }

  /** Draws one row of text. With `align: 'right'`, `x` is its right edge. */
  drawText(text, style, {x, y = this.y, align = 'left'}) {
    const {font, size, color} = style;
    // page.drawText would register the font on the page again for every call.
    const fontName = PDFName.of(font.embeddedFont.name);
    this.page.node.setFontDictionary(fontName, font.embeddedFont.ref);
    const operators = createTextOperators(font.encodeText(text), {
      x: align === 'right' ? x - font.measureText(text, size) : x,
      y: PAGE_HEIGHT - y - size * BASELINE_RATIO,
      font: fontName,
      size,
      color: this.#parseColor(color),
      ...NO_TRANSFORMATION,
    });
    this.page.pushOperators(...operators);
  }

  /** Draws wrapped text at the current position, and advances it. */
  writeParagraph(text, style, {x = MARGIN, width = CONTENT_WIDTH, align} = {}) {
    for (const row of style.font.wrapText(text, style.size, width)) {
      this.ensureSpace(getLineHeight(style));
      this.drawText(row, style, {x, align});
      this.y += getLineHeight(style);
    }
  }

  fillRectangle(
    color,
    {x = MARGIN, y = this.y, width = CONTENT_WIDTH, height},
  ) {
    this.page.drawRectangle({
      x,
      y: PAGE_HEIGHT - y - height,
      width,
      height,
      color: this.#parseColor(color),
    });
  }

  drawImage(image, {x, y, width, height}) {
    this.page.drawImage(image, {x, y: PAGE_HEIGHT - y - height, width, height});
  }

  #parseColor(hexColor) {
    if (!this.#colors.has(hexColor)) {
      this.#colors.set(hexColor, colorString(hexColor).rgb);
    }
    return this.#colors.get(hexColor);
  }
}
