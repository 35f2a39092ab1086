import {
  CONTENT_WIDTH,
  getLineHeight,
  MARGIN,
  PAGE_HEIGHT,
  PAGE_WIDTH,
  RIGHT_EDGE,
} from './PdfWriter';
import {CELL_PADDING} from './writeLineTable';

/** The totals with a discount row, and the signature under them. */
export const TOTALS_HEIGHT = 120;

const BANNER_HEIGHT = 104;
const MAX_LOGO_WIDTH = 130;
const MAX_LOGO_HEIGHT = 52;
const LOGO_GAP = 14;
const SECTION_GAP = 20;
const NOTICE_PADDING = 9;
const FACTS_WIDTH = 170;
const TOTALS_WIDTH = 250;
const TOTALS_ROW_GAP = 4;
const FOOTER_Y = PAGE_HEIGHT - 38;

/** Returns the x at which the company's name starts. */
function drawLogo(writer, logo, colors) {
  const {width, height} = logo.scaleToFit(MAX_LOGO_WIDTH, MAX_LOGO_HEIGHT);
  const area = {x: MARGIN, y: (BANNER_HEIGHT - height) / 2, width, height};
  writer.fillRectangle(colors.logoBackground, area);
  writer.drawImage(logo, area);
  return MARGIN + width + LOGO_GAP;
}

export function writeBanner(writer, mirror, {styles, colors, logo}) {
  const {company, title, date} = styles;
  const area = {x: 0, y: 0, width: PAGE_WIDTH, height: BANNER_HEIGHT};
  writer.fillRectangle(colors.primary, area);

  const x = logo ? drawLogo(writer, logo, colors) : MARGIN;
  const titleWidth = title.font.measureText(mirror.title, title.size);
  const width = RIGHT_EDGE - titleWidth - SECTION_GAP - x;
  const rows = company.font.wrapText(mirror.companyName, company.size, width);
  writer.y = (BANNER_HEIGHT - rows.length * getLineHeight(company)) / 2;
  writer.writeParagraph(mirror.companyName, company, {x, width});

  writer.y = (BANNER_HEIGHT - getLineHeight(title) - getLineHeight(date)) / 2;
  writer.writeParagraph(mirror.title, title, {x: RIGHT_EDGE, align: 'right'});
  writer.writeParagraph(mirror.date, date, {x: RIGHT_EDGE, align: 'right'});
  writer.y = BANNER_HEIGHT + SECTION_GAP;
}

export function writeNotice(writer, {tone, text}, {styles, tones}) {
  const style = {...styles.strong, color: tones[tone].text};
  const width = CONTENT_WIDTH - 2 * NOTICE_PADDING;
  const rowCount = style.font.wrapText(text, style.size, width).length;
  const height = rowCount * getLineHeight(style) + 2 * NOTICE_PADDING;

  writer.fillRectangle(tones[tone].tint, {height});
  writer.y += NOTICE_PADDING;
  writer.writeParagraph(text, style, {x: MARGIN + NOTICE_PADDING, width});
  writer.y += NOTICE_PADDING + SECTION_GAP;
}

export function writeParties(writer, {customer, facts}, {styles}) {
  const top = writer.y;
  const left = {width: CONTENT_WIDTH - FACTS_WIDTH - SECTION_GAP};
  writer.writeParagraph(customer.label, styles.secondary, left);
  writer.writeParagraph(customer.name, styles.heading, left);
  for (const detail of customer.details) {
    writer.writeParagraph(detail, styles.secondary, left);
  }
  const customerBottom = writer.y;

  writer.y = top;
  const right = {x: RIGHT_EDGE, width: FACTS_WIDTH, align: 'right'};
  for (const {label, value} of facts) {
    writer.writeParagraph(label, styles.secondary, right);
    writer.writeParagraph(value, styles.strong, right);
    writer.y += 2 * TOTALS_ROW_GAP;
  }
  writer.y = Math.max(writer.y, customerBottom) + SECTION_GAP;
}

function writeTotalRow(writer, {label, value}, labelStyle, valueStyle) {
  // The label shares the value's baseline.
  const y = writer.y + valueStyle.size - labelStyle.size;
  writer.drawText(label, labelStyle, {x: RIGHT_EDGE - TOTALS_WIDTH, y});
  writer.drawText(value, valueStyle, {
    x: RIGHT_EDGE - CELL_PADDING,
    align: 'right',
  });
  writer.y += getLineHeight(valueStyle) + TOTALS_ROW_GAP;
}

export function writeTotals(writer, {subtotals, total}, {styles}) {
  writer.y += SECTION_GAP;
  for (const subtotal of subtotals) {
    writeTotalRow(writer, subtotal, styles.secondary, styles.strong);
  }
  writeTotalRow(writer, total, styles.heading, styles.total);
  writer.y += SECTION_GAP;
}

export function writeClosing(writer, {notes, signature}, {styles}) {
  if (notes.value) {
    writer.ensureSpace(2 * getLineHeight(styles.body));
    writer.writeParagraph(notes.label, styles.secondary);
    writer.writeParagraph(notes.value, styles.body);
    writer.y += getLineHeight(styles.body);
  }
  writer.writeParagraph(signature, styles.secondary);
}

export function writeFooters(writer, mirror, {styles, t}) {
  const pages = writer.document.getPages();
  pages.forEach((page, index) => {
    const pageLabel = t('page', {number: index + 1, total: pages.length});
    writer.page = page;
    writer.drawText(mirror.title, styles.footer, {x: MARGIN, y: FOOTER_Y});
    writer.drawText(pageLabel, styles.footer, {
      x: RIGHT_EDGE,
      y: FOOTER_Y,
      align: 'right',
    });
  });
}
