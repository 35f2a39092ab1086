import {formatPostalCode} from './customerSchema';
import {formatOrderNumber} from './orderNumber';
import {formatWhatsAppNumber} from './phoneNumber';
import {formatTaxId} from './taxId';

// WhatsApp scales an image down to 1,600 pixels; beyond these it is unreadable.
export const MAX_IMAGE_LINE_COUNT = 15;
const MAX_IMAGE_NOTES_LENGTH = 500;
const MAX_IMAGE_NOTES_ROW_COUNT = 12;

const NOTICE_TONES = {
  draft: 'neutral',
  submitted: 'warning',
  rejected: 'error',
  cancelled: 'error',
};

const joinPresent = (parts, separator) => parts.filter(Boolean).join(separator);

function fitsInImage({lines, notes}) {
  return (
    lines.length <= MAX_IMAGE_LINE_COUNT &&
    notes.length <= MAX_IMAGE_NOTES_LENGTH &&
    notes.split('\n').length <= MAX_IMAGE_NOTES_ROW_COUNT
  );
}

function buildCustomerDetails(customer, displayName) {
  const {legalName, taxId, street, number, city, state, postalCode} = customer;
  return [
    legalName !== displayName && legalName,
    taxId && formatTaxId(taxId),
    joinPresent([street, number], ', '),
    joinPresent(
      [joinPresent([city, state], ', '), formatPostalCode(postalCode ?? '')],
      ' · ',
    ),
  ].filter(Boolean);
}

function buildLine(line, {formatMoney, formatPercent, formatQuantity}) {
  const hasDiscount = Number(line.discountPct) > 0;
  return {
    id: line.id,
    code: line.itemCode,
    name: line.itemName,
    quantity: `${formatQuantity(line.quantity)} ${line.unit}`,
    unitPrice: formatMoney(line.unitPrice),
    discount: hasDiscount ? formatPercent(line.discountPct) : null,
    total: formatMoney(line.lineTotal),
  };
}

function buildSubtotals(order, t, {formatMoney, formatPercent}) {
  const subtotal = {label: t('subtotal'), value: formatMoney(order.subtotal)};
  if (order.policyDiscount === 0) {
    return [subtotal];
  }
  const discount = {
    label: t('policyDiscount', {
      percent: formatPercent(order.policyDiscountPct),
    }),
    value: `−${formatMoney(order.policyDiscount)}`,
  };
  return [subtotal, discount];
}

function buildNotice(order, company, t, {formatMoney}) {
  const companyName = company.name;
  const tone = NOTICE_TONES[order.status];
  if (tone) {
    return {tone, text: t(`notices.${order.status}`, {companyName})};
  }
  if (order.erpTotal !== null && order.erpTotal !== order.total) {
    const total = formatMoney(order.erpTotal);
    return {tone: 'neutral', text: t('notices.erpTotal', {companyName, total})};
  }
  return null;
}

/**
 * Everything that the customer sees of an order, as formatted text, for the
 * preview, the image and the PDF. A draft becomes a quote dated `now`.
 * `customer` is undefined when the phone no longer has that record.
 */
export function buildMirror({order, customer, company, now, t, formatters}) {
  const isQuote = order.status === 'draft';
  const kind = t(isQuote ? 'quote' : 'order');
  const number = formatOrderNumber(order);
  const title = `${kind} ${number}`;
  const total = formatters.formatMoney(order.total);

  return {
    isQuote,
    fitsInImage: fitsInImage(order),
    title,
    fileName: title
      .normalize('NFD')
      .replace(/[^\w -]/g, '')
      .replace(/ /g, '-'),
    message: `${company.name} · ${title} · ${total}`,
    whatsAppNumber: formatWhatsAppNumber(customer?.phone),
    companyName: company.name,
    date: formatters.formatDate(order.submittedAt ?? now),
    notice: buildNotice(order, company, t, formatters),
    customer: {
      label: t('customer'),
      name: order.customerName,
      details: customer
        ? buildCustomerDetails(customer, order.customerName)
        : [],
    },
    facts: [
      {label: t('payment'), value: order.paymentTermLabel},
      {label: t('status'), value: t(`statuses.${order.status}`)},
    ].filter(fact => fact.value),
    lines: order.lines.map(line => buildLine(line, formatters)),
    subtotals: buildSubtotals(order, t, formatters),
    total: {label: t('total'), value: total},
    notes: {label: t('notes'), value: order.notes.trim()},
    signature: t('representative', {name: order.sellerName}),
  };
}
