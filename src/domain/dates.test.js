import {isOverdue} from './dates';

it('is not overdue late on the local due date', () => {
  expect(isOverdue('2027-03-10', new Date(2027, 2, 10, 23, 59))).toBe(false);
});

it('is overdue from the start of the next local day', () => {
  expect(isOverdue('2027-03-10', new Date(2027, 2, 11, 0, 0))).toBe(true);
});
