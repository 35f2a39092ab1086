import {addMinutes} from 'date-fns/addMinutes';
import {max} from 'date-fns/max';
import {startOfDay} from 'date-fns/startOfDay';
import {subDays} from 'date-fns/subDays';
import {v4 as createUuid} from 'uuid';
import {createOrderLine, setLineUnitPrice} from '../../src/domain/orderLine';
import {calculateOrderTotals} from '../../src/domain/pricing';

const FIRST_ERP_NUMBER = 10498;
const MINUTES_BETWEEN_ORDERS = 23;
const CLOSED_STATUSES = ['invoiced', 'cancelled', 'rejected'];

function createLines({quantities, unitPrices = {}}, priceTableCode, feeds) {
  return Object.entries(quantities).map(([itemCode, quantity]) => {
    const {name, unit} = feeds.items.find(item => item.code === itemCode);
    const {unitPrice} = feeds.prices.find(
      price =>
        price.itemCode === itemCode && price.priceTableCode === priceTableCode,
    );
    const line = createOrderLine({
      item: {erpCode: itemCode, name, unit},
      listUnitPrice: unitPrice,
      quantity: String(quantity),
    });
    return setLineUnitPrice(line, unitPrices[itemCode] ?? unitPrice);
  });
}

/** Past days start at 09:00. Today's orders end before `now`, whatever its hour. */
function calculateOrderTime(template, templates, now) {
  const dayTemplates = templates.filter(
    ({daysAgo}) => daysAgo === template.daysAgo,
  );
  const index = dayTemplates.indexOf(template);
  const dayStart = startOfDay(subDays(now, template.daysAgo));
  if (template.daysAgo > 0) {
    return addMinutes(
      dayStart,
      9 * 60 + (index * 5 + 1) * MINUTES_BETWEEN_ORDERS,
    );
  }
  const laterOrderCount = dayTemplates.length - index;
  return max([
    dayStart,
    addMinutes(now, -laterOrderCount * MINUTES_BETWEEN_ORDERS),
  ]);
}

/** Prices `templates` from `feeds`. The orders refer to master data by ERP code. */
export function createOrderHistory(templates, feeds, now) {
  const [policy] = feeds.policies;
  return templates.map((template, index) => {
    const {
      customerCode,
      sellerKey = 'ana',
      status = 'invoiced',
      notes = '',
      rejectReason = null,
    } = template;
    const {priceTableCode} = feeds.customers.find(
      ({code}) => code === customerCode,
    );
    const lines = createLines(template, priceTableCode, feeds);
    const totals = calculateOrderTotals(lines, policy);
    const createdAt = calculateOrderTime(template, templates, now);
    const formatTimestamp = minuteCount =>
      addMinutes(createdAt, minuteCount).toISOString();
    const isInErp = status !== 'draft' && status !== 'rejected';
    return {
      id: createUuid(),
      sellerKey,
      customerCode,
      priceTableCode,
      policyCode: policy.code,
      paymentTermCode: '30-60',
      erpNumber: isInErp ? String(FIRST_ERP_NUMBER + index) : null,
      erpTotal: isInErp ? totals.total : null,
      status,
      rejectCode: status === 'rejected' ? 'erp_rejected' : null,
      rejectParams: status === 'rejected' ? {} : null,
      rejectReason,
      notes,
      lines,
      ...totals,
      createdAt: formatTimestamp(0),
      submittedAt: status === 'draft' ? null : formatTimestamp(0),
      receivedAt: isInErp ? formatTimestamp(2) : null,
      closedAt: CLOSED_STATUSES.includes(status) ? formatTimestamp(95) : null,
    };
  });
}
