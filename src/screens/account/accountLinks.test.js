import {act, screen} from '@testing-library/react-native';
import {getLogin} from '../../../dev/testing/createTestPhone';
import {renderApp} from '../../../dev/testing/renderApp';
import {refuseWith, respondWith} from '../../../dev/testing/routeHandlers';

const OWNER = {
  name: 'Ana Ribeiro',
  email: 'ana@aurora.example',
  companyName: 'Aurora Foods',
  primaryColor: null,
};

function signInAsAna(request, api) {
  return api.handleRequest({
    method: 'POST',
    path: '/auth/login',
    headers: {},
    body: getLogin('ana'),
  });
}

async function renderSignedOut(routes) {
  const app = await renderApp({loginKey: null});
  Object.entries({
    'POST /auth/invite/check': respondWith(OWNER),
    'POST /auth/password/reset/check': respondWith(OWNER),
    ...routes,
  }).forEach(([signature, handler]) => app.api.setRoute(signature, handler));
  await screen.findByText('Welcome to Mascate');
  return app;
}

async function openLink(path, routes) {
  const app = await renderSignedOut(routes);
  await act(() =>
    app.services.links.receiveUrl(`mascate://${path}?token=secret`),
  );
  return app;
}

async function pasteLink(text) {
  const {user, services} = await renderSignedOut();
  services.clipboard.setText(text);
  await user.press(screen.getByRole('button', {name: 'I have an invitation'}));
  await user.press(await screen.findByRole('button', {name: 'Paste link'}));
}

async function submitPassword(user, password, buttonName = 'Join the team') {
  await user.paste(await screen.findByLabelText('New password'), password);
  await user.press(screen.getByRole('button', {name: buttonName}));
}

it.each([
  ['invite', 'POST /auth/invite/accept', 'Join the team'],
  ['reset-password', 'POST /auth/password/reset', 'Save and sign in'],
])(
  'signs in with the password chosen for the %s link',
  async (path, route, buttonName) => {
    const setPassword = jest.fn(signInAsAna);
    const {user} = await openLink(path, {[route]: setPassword});

    await submitPassword(user, ' a passphrase ', buttonName);

    expect(await screen.findByRole('tab', {name: 'Home'})).toBeVisible();
    expect(setPassword.mock.calls[0][0].body).toEqual({
      token: 'secret',
      password: ' a passphrase ',
    });
  },
);

it('names the minimum length of a short password', async () => {
  const {user} = await openLink('invite');

  await submitPassword(user, 'short');

  expect(await screen.findByText('Use at least 8 characters.')).toBeVisible();
});

it('keeps the typed password when the request fails', async () => {
  const {user, network} = await openLink('invite');
  network.selectFault = ({path}) =>
    path.endsWith('/accept') ? 'lostRequest' : undefined;

  await submitPassword(user, 'a passphrase');

  expect(
    await screen.findByText(/^The server could not be reached/),
  ).toBeVisible();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue(
    'a passphrase',
  );
});

it.each([
  ['invitation_expired', 'This invitation has expired'],
  ['invitation_used', 'This invitation was already used'],
  ['invitation_revoked', 'This invitation was revoked'],
  ['invitation_invalid', 'This invitation link is not valid'],
])('explains %s', async (code, expectedTitle) => {
  await openLink('invite', {'POST /auth/invite/check': refuseWith(400, code)});

  expect(await screen.findByText(expectedTitle)).toBeVisible();
});

it('offers a new link in place of an expired reset link', async () => {
  const {user} = await openLink('reset-password', {
    'POST /auth/password/reset/check': refuseWith(
      400,
      'password_reset_expired',
    ),
  });

  await user.press(await screen.findByRole('button', {name: 'Get a new link'}));

  expect(await screen.findByText('Forgot your password?')).toBeVisible();
});

it.each([
  ['https://example.com/invite?token=secret', 'Join Aurora Foods'],
  ['https://example.com/reset-password?token=secret', 'Choose a new password'],
  ['See you on Monday', /^That is not a Mascate link/],
])('answers the pasted text %j', async (text, expectedText) => {
  await pasteLink(text);

  expect(await screen.findByText(expectedText)).toBeVisible();
});

it('requests a reset link for the address typed at sign-in', async () => {
  const {user} = await renderSignedOut({
    'POST /auth/password/forgot': respondWith(),
  });
  await user.paste(screen.getByLabelText('E-mail'), ' Ana@Aurora.example');
  await user.press(screen.getByRole('button', {name: 'Forgot password?'}));

  await user.press(await screen.findByRole('button', {name: 'Send link'}));

  expect(
    await screen.findByText(/^If ana@aurora.example has an account/),
  ).toBeVisible();
});
