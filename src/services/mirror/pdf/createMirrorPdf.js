import * as fontkit from '@cantoo/fontkit';
import {PDFDocument} from '@cantoo/pdf-lib';
import {PdfFont} from './PdfFont';
import {PdfWriter} from './PdfWriter';
import {writeLineTable} from './writeLineTable';
import {
  TOTALS_HEIGHT,
  writeBanner,
  writeClosing,
  writeFooters,
  writeNotice,
  writeParties,
  writeTotals,
} from './writeSections';

function createTextStyles(regular, semiBold, colors) {
  return {
    company: {font: semiBold, size: 17, color: colors.onPrimary},
    title: {font: semiBold, size: 14, color: colors.onPrimary},
    date: {font: regular, size: 10, color: colors.onPrimary},
    heading: {font: semiBold, size: 12, color: colors.text},
    body: {font: regular, size: 9.5, color: colors.text},
    strong: {font: semiBold, size: 9.5, color: colors.text},
    secondary: {font: regular, size: 9.5, color: colors.textSecondary},
    columnHeader: {font: semiBold, size: 8.5, color: colors.primaryText},
    total: {font: semiBold, size: 17, color: colors.primaryText},
    footer: {font: regular, size: 8, color: colors.textSecondary},
  };
}

/**
 * Returns the bytes of an A4 PDF of `mirror`. `theme` is the company's light
 * theme, `fontFiles` holds TTF bytes, and `logoPng` is null without a logo.
 */
export async function createMirrorPdf(mirror, {theme, fontFiles, logoPng, t}) {
  const document = await PDFDocument.create();
  document.registerFontkit(fontkit);
  document.setTitle(mirror.title);
  document.setAuthor(mirror.companyName);

  const regular = await PdfFont.embed(document, fontFiles.regular);
  const semiBold = await PdfFont.embed(document, fontFiles.semiBold);
  const context = {
    colors: theme.colors,
    tones: theme.tones,
    styles: createTextStyles(regular, semiBold, theme.colors),
    logo: logoPng && (await document.embedPng(logoPng)),
    t,
  };

  const writer = new PdfWriter(document);
  writeBanner(writer, mirror, context);
  if (mirror.notice) {
    writeNotice(writer, mirror.notice, context);
  }
  writeParties(writer, mirror, context);
  writeLineTable(writer, mirror.lines, TOTALS_HEIGHT, context);
  writeTotals(writer, mirror, context);
  writeClosing(writer, mirror, context);
  writeFooters(writer, mirror, context);
  return document.save();
}
