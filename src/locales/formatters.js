import {format} from 'date-fns/format';
import {isThisYear} from 'date-fns/isThisYear';
import {isToday} from 'date-fns/isToday';
import {isYesterday} from 'date-fns/isYesterday';
import {enUS} from 'date-fns/locale/en-US';
import {ptBR} from 'date-fns/locale/pt-BR';
import {parseISO} from 'date-fns/parseISO';
import {formatDecimalInput, formatPriceInput} from '../domain/numberInput';
import {i18n} from './i18n';

const DATE_LOCALES = {en: enUS, 'pt-BR': ptBR};

function createNumberFormatters(language, currency) {
  const twoDecimals = {minimumFractionDigits: 2, maximumFractionDigits: 2};
  const moneyFormat = new Intl.NumberFormat(language, {
    style: 'currency',
    currency,
    ...twoDecimals,
  });
  const amountFormat = new Intl.NumberFormat(language, twoDecimals);
  const decimalFormat = new Intl.NumberFormat(language, {
    maximumFractionDigits: 3,
  });
  // Hermes on iOS has no NumberFormat.formatToParts.
  const decimalSeparator = decimalFormat.format(0.5)[1];
  const currencySymbol = moneyFormat.format(0).replace(/[\d.,\s]/g, '');

  return {
    decimalSeparator,
    currencySymbol,
    formatMoney: cents => moneyFormat.format(cents / 100),
    formatAmount: cents => amountFormat.format(cents / 100),
    formatQuantity: quantity => decimalFormat.format(Number(quantity)),
    formatPercent: pct => `${decimalFormat.format(Number(pct))}%`,
    formatAmountInput: cents => formatPriceInput(cents, decimalSeparator),
    formatDecimalInput: decimal =>
      formatDecimalInput(decimal, decimalSeparator),
  };
}

// parseISO reads YYYY-MM-DD as a local date, whereas `new Date` reads it as UTC.
function parseDate(value) {
  return typeof value === 'string' ? parseISO(value) : value;
}

function createDateFormatters(language) {
  const t = i18n.getFixedT(language, 'common');
  const formatPattern = (value, pattern) =>
    format(parseDate(value), pattern, {locale: DATE_LOCALES[language]});
  const formatDate = value => formatPattern(value, 'd MMM yyyy');
  const formatTime = value => formatPattern(value, 'H:mm');
  const formatShortDate = value =>
    isThisYear(parseDate(value))
      ? formatPattern(value, 'd MMM')
      : formatDate(value);
  const formatDateTime = value =>
    `${formatShortDate(value)}, ${formatTime(value)}`;

  function formatRelativeDay(value) {
    if (isToday(parseDate(value))) {
      return t('today');
    }
    return isYesterday(parseDate(value))
      ? t('yesterday')
      : formatShortDate(value);
  }

  return {
    formatDate,
    formatShortDate,
    formatTime,
    formatDateTime,
    formatRelativeDay,
    formatRecentTime: value =>
      isToday(parseDate(value)) ? formatTime(value) : formatDateTime(value),
    formatDayAndMonth: value => formatPattern(value, 'd MMM'),
    formatWeekday: value => formatPattern(value, 'EEEE').slice(0, 3),
  };
}

/**
 * Money is integer cents, quantities and percentages are decimal strings, and
 * dates are `Date` objects, timestamps or ISO 8601 strings.
 */
export function createFormatters({language, currency}) {
  return {
    language,
    ...createNumberFormatters(language, currency),
    ...createDateFormatters(language),
  };
}
