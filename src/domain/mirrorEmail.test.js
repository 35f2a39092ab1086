import {
  getEmailState,
  mirrorEmailSchema,
  selectLatestEmails,
} from './mirrorEmail';

it('trims and lowercases the recipient', () => {
  expect(mirrorEmailSchema.parse({to: ' Compras@Loja.com.br '})).toEqual({
    to: 'compras@loja.com.br',
  });
});

it.each([
  [' ', 'email_required'],
  ['compras', 'email_invalid'],
  ['a@loja.com, b@loja.com', 'email_invalid'],
  ['a@loja.com\nBcc: b@loja.com', 'email_invalid'],
])('refuses the recipient %j as %s', (to, expectedMessage) => {
  const {error} = mirrorEmailSchema.safeParse({to});

  expect(error.issues[0].message).toBe(expectedMessage);
});

it('selects only the latest e-mail to each recipient', () => {
  const emails = [
    {id: 'third', to: 'a@loja.com'},
    {id: 'second', to: 'b@loja.com'},
    {id: 'first', to: 'a@loja.com'},
  ];

  expect(selectLatestEmails(emails).map(({id}) => id)).toEqual([
    'third',
    'second',
  ]);
});

it.each([
  ['queued', false, {lastError: null}, 'offline'],
  ['queued', true, {lastError: null}, 'sending'],
  ['queued', true, {lastError: {code: 'network_error'}}, 'stalled'],
  ['queued', false, undefined, 'sending'],
  ['failed', false, undefined, 'failed'],
])(
  'maps status %s with isOnline %s and upload %j to %s',
  (status, isOnline, upload, expectedState) => {
    expect(getEmailState({status}, {isOnline, upload})).toBe(expectedState);
  },
);
