import {screen} from '@testing-library/react-native';
import {
  failCustomerUpload,
  registerCustomerOffline,
} from '../../../dev/testing/pendingUploads';
import {renderApp} from '../../../dev/testing/renderApp';

async function openMenu(options) {
  const app = await renderApp(options);
  await app.user.press(await screen.findByRole('tab', {name: 'Menu'}));
  return app;
}

it('hides the admin group from a seller', async () => {
  await openMenu();

  expect(await screen.findByText('This phone')).toBeVisible();
  expect(screen.queryByText('Admin')).toBeNull();
});

it('shows the admin group to a manager', async () => {
  await openMenu({loginKey: 'rui'});

  expect(await screen.findByRole('button', {name: 'Branding'})).toBeVisible();
});

it('warns about pending uploads before signing out', async () => {
  const {user} = await openMenu({arrange: registerCustomerOffline});

  await user.press(await screen.findByRole('button', {name: 'Sign out'}));

  expect(screen.getByText(/^1 upload is still pending/)).toBeVisible();
});

it('returns to sign-in once signing out is confirmed', async () => {
  const {user} = await openMenu();
  await user.press(await screen.findByRole('button', {name: 'Sign out'}));

  await user.press(screen.getAllByRole('button', {name: 'Sign out'}).at(-1));

  expect(await screen.findByText('Welcome to Mascate')).toBeVisible();
});

describe('the sync screen', () => {
  async function openSyncScreen(arrange) {
    const app = await openMenu({arrange});
    await app.user.press(await screen.findByText('Sync'));
    return app;
  }

  it('says that an offline upload waits for the connection', async () => {
    await openSyncScreen(registerCustomerOffline);

    expect(await screen.findByText('Customer · Mercearia Sol')).toBeVisible();
    expect(screen.getByText('Will send on reconnect.')).toBeVisible();
  });

  it('gives the cause of a failed upload and its next attempt', async () => {
    await openSyncScreen(failCustomerUpload);

    expect(await screen.findByText(/^Next attempt: /)).toBeVisible();
    expect(screen.getByText('The server could not be reached.')).toBeVisible();
  });

  it('uploads at once on Sync now', async () => {
    const {user, network} = await openSyncScreen(failCustomerUpload);
    network.selectFault = () => undefined;

    await user.press(await screen.findByRole('button', {name: 'Sync now'}));

    expect(
      await screen.findByText(/^Nothing is waiting to go out/),
    ).toBeVisible();
  });
});
