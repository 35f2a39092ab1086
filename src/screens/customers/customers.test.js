import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {getCustomerId} from '../../../dev/api/loadCompany';
import {renderApp} from '../../../dev/testing/renderApp';

async function openCustomers(options) {
  const app = await renderApp(options);
  await app.user.press(await screen.findByRole('tab', {name: 'Customers'}));
  return app;
}

async function searchCustomers(text) {
  fireEvent.changeText(
    await screen.findByLabelText('Search by name or tax ID'),
    text,
  );
}

async function openCustomer(name, options) {
  const app = await openCustomers(options);
  await searchCustomers(name);
  await app.user.press(await screen.findByText(name));
  await screen.findByRole('heading', {name});
  return app;
}

describe('the list', () => {
  it.each(['emporio', '11.222.333', '11222333'])(
    'finds a customer by %p',
    async text => {
      await openCustomers();

      await searchCustomers(text);

      expect(await screen.findByText('Empório da Vila')).toBeVisible();
      expect(screen.queryByText('Café do Largo')).toBeNull();
    },
  );

  it('filters by status', async () => {
    const {user} = await openCustomers();

    await user.press(
      (await screen.findAllByRole('button', {name: 'Blocked'}))[0],
    );

    expect(await screen.findByText('Empório da Vila')).toBeVisible();
    expect(screen.queryByText('Café do Largo')).toBeNull();
  });

  it('clears a search without results', async () => {
    const {user} = await openCustomers();
    await searchCustomers('farmácia');

    await user.press(
      await screen.findByRole('button', {name: 'Clear filters'}),
    );

    expect(await screen.findByText('Café do Largo')).toBeVisible();
  });

  it('invites a new company to register a customer', async () => {
    await openCustomers({loginKey: 'clara'});

    expect(
      await screen.findByText('Register your first customer'),
    ).toBeVisible();
  });
});

describe('the detail', () => {
  it('subtracts the open accounts from the credit limit', async () => {
    await openCustomer('Mercado Boa Vista');

    expect(screen.getByText('R$2,870.00 available')).toBeVisible();
  });

  it('tells no credit limit from a limit of zero', async () => {
    await openCustomer('Armazém do Porto');

    expect(screen.getByText('No limit')).toBeVisible();
  });

  it.each([
    ['Call', 'tel:19999990000'],
    ['WhatsApp', 'https://wa.me/5519999990000'],
    ['E-mail', 'mailto:compras@boavista.example'],
  ])('opens %s', async (name, expectedUrl) => {
    const {user, services} = await openCustomer('Mercado Boa Vista');

    await user.press(screen.getByRole('button', {name}));

    expect(services.links.openedUrls).toEqual([expectedUrl]);
  });

  it('adds other sellers’ orders when online', async () => {
    await openCustomer('Mercado Boa Vista');

    expect(await screen.findByText('#10502')).toBeVisible();
  });

  it('shows the seller’s own orders offline', async () => {
    await openCustomer('Mercado Boa Vista', {
      arrange: ({services}) => services.connectivity.setOnline(false),
    });

    expect(await screen.findByText('#10505')).toBeVisible();
    expect(
      screen.getByText('Other sellers’ orders appear when you are online.'),
    ).toBeVisible();
  });

  it('says so when the customer leaves the ERP', async () => {
    const {api} = await openCustomer('Mercado Boa Vista');

    act(() => api.database.remove('customer', getCustomerId('C-001')));

    expect(await screen.findByText('Customer not found')).toBeVisible();
  });
});

describe('an edit that conflicts with the ERP', () => {
  async function createConflict({stores, api, services}) {
    const customerId = getCustomerId('C-001');
    services.connectivity.setOnline(false);
    await stores.customers.updateCustomer(customerId, {
      phone: '(19) 98888-7777',
    });
    api.erp.changeCustomer(customerId, {city: 'Valinhos'});
    services.connectivity.setOnline(true);
    await stores.sync.syncNow();
  }

  it('lists what was not applied', async () => {
    await openCustomer('Mercado Boa Vista', {arrange: createConflict});

    expect(screen.getByRole('alert')).toHaveTextContent(
      /Your changes were not applied.*Phone: \(19\) 98888-7777/s,
    );
  });

  it('can be dismissed', async () => {
    const {user} = await openCustomer('Mercado Boa Vista', {
      arrange: createConflict,
    });

    await user.press(screen.getByRole('button', {name: 'Dismiss'}));

    await waitFor(() => expect(screen.queryByRole('alert')).toBeNull());
  });
});
