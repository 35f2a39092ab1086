export const ORDER_STATUSES = [
  'draft',
  'submitted',
  'received',
  'invoiced',
  'cancelled',
  'rejected',
];

const SALE_STATUSES = ['submitted', 'received', 'invoiced'];

export function isSale(order) {
  return SALE_STATUSES.includes(order.status);
}

/** The ISO timestamp under which an order is listed. */
export function getOrderTimestamp(order) {
  return order.submittedAt ?? order.createdAt;
}

/** Returns the steps of a non-draft order as `{status, isReached, reachedAt}`. */
export function buildStatusTimeline(order) {
  const {status, submittedAt, receivedAt, closedAt} = order;
  const submitted = {
    status: 'submitted',
    isReached: true,
    reachedAt: submittedAt,
  };
  if (status === 'rejected') {
    return [submitted, {status, isReached: true, reachedAt: closedAt}];
  }
  return [
    submitted,
    {
      status: 'received',
      isReached: status !== 'submitted',
      reachedAt: receivedAt,
    },
    {
      status: status === 'cancelled' ? 'cancelled' : 'invoiced',
      isReached: status === 'cancelled' || status === 'invoiced',
      reachedAt: closedAt,
    },
  ];
}
