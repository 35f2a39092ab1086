import {FlashList} from '@shopify/flash-list';
import {act, screen, waitFor} from '@testing-library/react-native';
import {
  getItemId,
  getPriceTableId,
  getUserId,
} from '../../../dev/api/loadCompany';
import {
  openCatalog,
  pressButton,
  searchCatalog,
  startOrder,
} from '../../../dev/testing/catalogSteps';

const HONEY = 'Wildflower honey 500 g';

// Recycled cells keep their position in the element tree, so it has no order.
function listItemCodes() {
  return screen
    .UNSAFE_getByType(FlashList)
    .props.data.map(item => item.erpCode);
}

describe('browsing', () => {
  it("shows an item's code, name, price and stock", async () => {
    const {user} = await openCatalog();

    await searchCatalog(user, 'canastra');

    await waitFor(() =>
      expect(screen.getByRole('button', {name: /Canastra/})).toHaveTextContent(
        /DA-104.*R\$68\.90 \/\skg.*142 in stock/,
      ),
    );
  });

  it('hides items without stock on request', async () => {
    const {user} = await openCatalog();
    await searchCatalog(user, 'peeled');
    await screen.findByText('2 items');

    await pressButton(user, 'In stock only');

    expect(await screen.findByText('No items found')).toBeOnTheScreen();
  });

  it('clears the search and the filters from the no-results state', async () => {
    const {user} = await openCatalog();
    await pressButton(user, 'Dairy');
    await searchCatalog(user, 'honey');

    await pressButton(user, 'Clear filters');

    expect(await screen.findByText('50 items')).toBeOnTheScreen();
  });

  it('remembers the layout after a restart', async () => {
    const {user, restartApp} = await openCatalog();
    await pressButton(user, 'Show as list');
    await screen.findByRole('button', {name: 'Show as grid'});

    restartApp();
    await user.press(await screen.findByRole('tab', {name: 'Catalog'}));

    expect(
      await screen.findByRole('button', {name: 'Show as grid'}),
    ).toBeOnTheScreen();
  });

  it('shows a price change without a tap', async () => {
    const {user, api} = await openCatalog();
    await searchCatalog(user, 'honey');
    await screen.findByText(/R\$24\.50/);

    await act(() =>
      api.setPrice(getPriceTableId('WHOLESALE'), getItemId('PA-220'), {
        unitPrice: 2600,
        minUnitPrice: 2100,
      }),
    );

    expect(await screen.findByText(/R\$26\.00/)).toBeOnTheScreen();
  });

  it('explains why a seller without a price table sees no prices', async () => {
    await openCatalog({
      arrange: ({api}) =>
        api.database.save('user', {
          id: getUserId('ana'),
          allowedPriceTableIds: [],
        }),
    });

    expect(
      await screen.findByText(/You have no valid price table/),
    ).toBeOnTheScreen();
  });

  it('says that the download is incomplete after Clear cache was interrupted', async () => {
    await openCatalog({
      async arrange({stores, network}) {
        network.selectFault = ({query}) =>
          query.entity === 'item' ? 'lostRequest' : undefined;
        await expect(stores.sync.clearCache()).rejects.toThrow();
      },
    });

    expect(
      await screen.findByText('Catalog not downloaded yet'),
    ).toBeOnTheScreen();
  });

  it('says that the catalog is not published before the first ERP import', async () => {
    await openCatalog({loginKey: 'clara'});

    expect(
      await screen.findByText('Catalog not yet published'),
    ).toBeOnTheScreen();
  });
});

describe('with an active order', () => {
  async function addHoney() {
    const app = await openCatalog({arrange: startOrder});
    await searchCatalog(app.user, 'honey');
    await pressButton(app.user, `Add ${HONEY}`);
    await screen.findByLabelText(`Quantity of ${HONEY}`);
    return app;
  }

  it('changes the quantity in place', async () => {
    const {user} = await addHoney();

    await pressButton(user, `Increase ${HONEY}`);

    expect(
      await screen.findByLabelText(/Mercado Boa Vista, 1 item, R\$49\.00/),
    ).toBeOnTheScreen();
  });

  it('offers to undo removing a line', async () => {
    const {user} = await addHoney();
    await pressButton(user, `Decrease ${HONEY}`);

    await pressButton(user, 'Undo');

    expect(
      await screen.findByLabelText(`Quantity of ${HONEY}`),
    ).toHaveDisplayValue('1');
  });

  it('reports a quantity that could not be stored', async () => {
    const {user, services} = await addHoney();
    services.storage.setWriteFailing(true);

    await pressButton(user, `Increase ${HONEY}`);

    expect(await screen.findByText(/could not read or save/)).toBeOnTheScreen();
    expect(screen.getByLabelText(`Quantity of ${HONEY}`)).toHaveDisplayValue(
      '1',
    );
  });

  it('does not offer an item that is not in the price table', async () => {
    const {user} = await openCatalog({arrange: startOrder});

    await searchCatalog(user, 'olives');

    expect(
      await screen.findByText('Not in this price table'),
    ).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', {name: 'Add Green olives 2 kg'}),
    ).toBeNull();
  });

  it('lists what the customer usually buys, most usual first', async () => {
    const {user} = await openCatalog({arrange: startOrder});

    await pressButton(user, 'Usually buys');

    await waitFor(() =>
      expect(listItemCodes().slice(0, 3)).toEqual([
        'DA-104',
        'PA-220',
        'DR-402',
      ]),
    );
  });

  it('adds a usual item at its last quantity', async () => {
    const {user} = await openCatalog({arrange: startOrder});
    await pressButton(user, 'Usually buys');
    await searchCatalog(user, 'honey');

    await pressButton(user, `Add 12 of ${HONEY}`);

    expect(
      await screen.findByLabelText(`Quantity of ${HONEY}`),
    ).toHaveDisplayValue('12');
  });
});
