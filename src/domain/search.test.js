import {normalizeSearchText, splitSearchWords} from './search';

it('removes accents, case and extra white space', () => {
  expect(normalizeSearchText('  AÇÚCAR \t Cristal 5kg ')).toBe(
    'acucar cristal 5kg',
  );
});

it('finds no words in blank text', () => {
  expect(splitSearchWords('  ')).toEqual([]);
});
