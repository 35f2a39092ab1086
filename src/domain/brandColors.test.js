import {parseHexColor} from './brandColors';

it.each([
  ['#0B7A55', '#0B7A55'],
  [' 0b7a55 ', '#0B7A55'],
  ['#f80', '#FF8800'],
  ['#0B7A5', null],
  ['#0B7A5580', null],
  ['navy', null],
])('parses %j as %j', (text, expectedColor) => {
  expect(parseHexColor(text)).toBe(expectedColor);
});
