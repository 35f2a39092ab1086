import {parseAccountLink} from './accountLink';

it.each([
  ['https://example.com/invite?token=a-B_1', 'invitation'],
  ['mascate://reset-password?token=a-B_1', 'passwordReset'],
  [
    'Accept invitation:\n<https://example.com/api/invite?token=a-B_1>.',
    'invitation',
  ],
  [
    'https://scanner.example/?url=https%3A%2F%2Fexample.com%2Finvite%3Ftoken%3Da-B_1&data=1',
    'invitation',
  ],
])('finds the token in %j', (text, purpose) => {
  expect(parseAccountLink(text)).toEqual({purpose, token: 'a-B_1'});
});

it.each([
  '',
  'https://example.com/invite',
  'https://example.com/other?token=1',
])('finds no link in %j', text => {
  expect(parseAccountLink(text)).toBeNull();
});
