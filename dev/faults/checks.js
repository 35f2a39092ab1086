import assert from 'node:assert/strict';
import {listOrderRequests} from './faults';

function listValuesById(orders, field) {
  return orders.map(order => `${order.id} ${order[field]}`).sort();
}

/** The paths of requests that started while an earlier one for the same order was open. */
function findOverlappingRequests(requests) {
  const lastEndByPath = new Map();
  const overlappingPaths = [];
  for (const {path, startedAt, endedAt} of requests) {
    const lastEnd = lastEndByPath.get(path) ?? 0;
    if (startedAt < lastEnd) {
      overlappingPaths.push(path);
    }
    lastEndByPath.set(path, Math.max(lastEnd, endedAt ?? Infinity));
  }
  return overlappingPaths;
}

/** Each check takes `{sellers, erpAccount}` and throws when its statement is false. */
export const CHECKS = {
  'The ERP holds exactly the submitted orders, by UUID and total': ({
    sellers,
    erpAccount,
  }) => {
    const submittedOrders = sellers.flatMap(seller => seller.submittedOrders);
    assert.deepEqual(
      listValuesById(erpAccount.orders, 'total'),
      listValuesById(submittedOrders, 'total'),
    );
  },

  'The ERP holds each new customer once': ({sellers, erpAccount}) => {
    const createdCustomers = erpAccount.feeds.customers.filter(
      customer => customer.id,
    );
    const registeredCustomers = sellers.map(seller => seller.newCustomer);
    assert.deepEqual(
      listValuesById(createdCustomers, 'taxId'),
      listValuesById(registeredCustomers, 'taxId'),
    );
  },

  'No order was sent to the ERP by two workers at once': ({erpAccount}) => {
    assert.deepEqual(
      findOverlappingRequests(listOrderRequests(erpAccount)),
      [],
    );
  },

  "Every seller's incremental pulls brought each order's ERP number": ({
    sellers,
    erpAccount,
  }) => {
    const pulledOrders = sellers.flatMap(seller => [
      ...seller.pulledOrders.values(),
    ]);
    assert.deepEqual(
      listValuesById(pulledOrders, 'erpNumber'),
      listValuesById(erpAccount.orders, 'number'),
    );
  },
};
