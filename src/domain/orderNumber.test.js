import cases from '../../contracts/order-rule-cases.json';
import {formatOrderNumber} from './orderNumber';

it.each(cases.localNumbers)(
  'derives $expected from the UUID',
  ({orderId, expected}) => {
    expect(formatOrderNumber({id: orderId, erpNumber: null})).toBe(expected);
  },
);

it('prefers the ERP number', () => {
  expect(
    formatOrderNumber({id: cases.localNumbers[0].orderId, erpNumber: '10520'}),
  ).toBe('#10520');
});
