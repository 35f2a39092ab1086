import {formatPhoneInput, formatWhatsAppNumber} from './phoneNumber';

it.each([
  ['+55 (11) 99999-0000', '5511999990000'],
  ['(11) 99999-0000', '5511999990000'],
  ['011 99999 0000', '5511999990000'],
  ['5511999990000', '5511999990000'],
  ['(55) 99999-0000', '5555999990000'],
  ['+351 912 345 678', '351912345678'],
  ['99999-0000', null],
  ['', null],
  [null, null],
])('converts %j to the WhatsApp number %j', (text, expected) => {
  expect(formatWhatsAppNumber(text)).toBe(expected);
});

it.each([
  ['11', '(11'],
  ['1932345678', '(19) 3234-5678'],
  ['11999990000', '(11) 99999-0000'],
  ['+351 912', '+351 912'],
])('masks %j as %j', (text, expected) => {
  expect(formatPhoneInput(text)).toBe(expected);
});
