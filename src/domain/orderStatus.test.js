import {createTestOrder} from '../../dev/testing/orderFactories';
import {buildStatusTimeline} from './orderStatus';

it.each([
  [
    'submitted',
    [
      ['submitted', true],
      ['received', false],
      ['invoiced', false],
    ],
  ],
  [
    'invoiced',
    [
      ['submitted', true],
      ['received', true],
      ['invoiced', true],
    ],
  ],
  [
    'cancelled',
    [
      ['submitted', true],
      ['received', true],
      ['cancelled', true],
    ],
  ],
  [
    'rejected',
    [
      ['submitted', true],
      ['rejected', true],
    ],
  ],
])('builds the timeline of a %s order', (status, expected) => {
  const steps = buildStatusTimeline(createTestOrder({status}));

  expect(steps.map(step => [step.status, step.isReached])).toEqual(expected);
});
