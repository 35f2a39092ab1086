export const errors = {
  unknown: 'Something went wrong. Try again.',
  network_error: 'The server could not be reached. Check your connection.',
  unexpected_response:
    'The server did not answer as expected. If this Wi-Fi asks for a login, sign in to it first.',
  storage_error:
    'This phone could not read or save the data. Free up some space and try again.',
  invalid_credentials: 'Wrong e-mail or password.',
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
  account_removed: 'This account was removed. Talk to your manager.',
  session_expired: 'Your session has expired. Sign in again.',
  forbidden: 'Your account is not allowed to do this.',
  not_found: 'This is no longer available.',
  invalid_request: 'The server did not accept this. Check what you entered.',
  payload_too_large: 'This is too large to send.',
  quantity: {
    invalid: 'Use digits, like 12 or 1.5',
    ambiguous: 'Unclear. Write 1500 or 1.5',
    too_many_decimals: 'Up to 3 decimals',
    too_large: 'Up to {{max, number}}',
  },
};
