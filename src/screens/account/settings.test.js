import {act, screen, waitFor} from '@testing-library/react-native';
import {openMenuItem} from '../../../dev/testing/openMenuItem';
import {refuseWith} from '../../../dev/testing/routeHandlers';

async function registerCustomerOffline({stores, services}) {
  services.connectivity.setOnline(false);
  await stores.customers.createCustomer({
    legalName: 'Mercearia Sol',
    taxId: '48291736000192',
    priceTableId: null,
  });
}

describe('Settings', () => {
  it('shows the seller’s price tables and discount limit', async () => {
    await openMenuItem('Settings');

    expect(await screen.findByText('Retail, Wholesale')).toBeVisible();
    expect(screen.getByText('5%')).toBeVisible();
  });

  it('keeps the chosen language after a restart', async () => {
    const {user, restartApp} = await openMenuItem('Settings');
    await user.press(await screen.findByRole('radio', {name: 'Português'}));
    await screen.findByText('Idioma');

    restartApp();

    expect(await screen.findByRole('tab', {name: 'Pedidos'})).toBeVisible();
  });

  it('downloads the catalog again when the cache is cleared', async () => {
    const {user, network} = await openMenuItem('Settings');
    await user.press(await screen.findByRole('button', {name: /^Clear cache/}));
    network.requests.length = 0;

    await user.press(await screen.findByRole('button', {name: 'Clear'}));

    expect(await screen.findByText('Cache cleared')).toBeOnTheScreen();
    expect(network.requests.map(request => request.query.entity)).toContain(
      'item',
    );
  });

  it('refuses to clear the cache offline', async () => {
    const {user, services} = await openMenuItem('Settings');
    await act(() => services.connectivity.setOnline(false));

    await user.press(await screen.findByRole('button', {name: /^Clear cache/}));

    expect(
      await screen.findByText('Clearing the cache needs a connection.'),
    ).toBeOnTheScreen();
  });

  it('warns about pending uploads before signing out', async () => {
    const {user} = await openMenuItem('Settings', {
      arrange: registerCustomerOffline,
    });

    await user.press(await screen.findByRole('button', {name: 'Sign out'}));

    expect(await screen.findByText(/^1 upload is still pending/)).toBeVisible();
  });

  it('reports an incorrect current password', async () => {
    const {user} = await openMenuItem('Settings', {
      routes: {
        'POST /auth/password/change': refuseWith(400, 'password_incorrect'),
      },
    });
    await user.press(
      await screen.findByRole('button', {name: 'Change password'}),
    );
    await user.paste(
      await screen.findByLabelText('Current password'),
      'incorrect',
    );
    await user.paste(screen.getByLabelText('New password'), 'a passphrase');

    await user.press(screen.getByRole('button', {name: 'Save password'}));

    expect(
      await screen.findByText('That is not your current password.'),
    ).toBeVisible();
  });
});

describe('Support', () => {
  it.each([
    ['E-mail', 'body'],
    ['WhatsApp', 'text'],
  ])(
    'prefills the %s message with the state of the app',
    async (buttonName, parameterName) => {
      const {user, services} = await openMenuItem('Support', {
        arrange: registerCustomerOffline,
      });

      await user.press(await screen.findByRole('button', {name: buttonName}));

      await waitFor(() => expect(services.links.openedUrls).toHaveLength(1));
      const message = new URL(services.links.openedUrls[0]).searchParams.get(
        parameterName,
      );
      expect(message.split('\n')).toEqual([
        'Hello, this is Ana Ribeiro from Aurora Foods. I need help with Mascate.',
        '',
        'App version: 1.0.0',
        expect.stringMatching(/^Last sync: \d/),
        expect.stringMatching(/^Last ERP import: \d/),
        'Pending uploads: 1',
      ]);
    },
  );

  it('says so when the company has no contact', async () => {
    await openMenuItem('Support', {loginKey: 'clara'});

    expect(await screen.findByText('No support contact yet')).toBeVisible();
  });
});
