import {act, screen} from '@testing-library/react-native';
import {getItemId, getPriceTableId} from '../../../dev/api/loadCompany';
import {
  openCatalog,
  pressButton,
  searchCatalog,
  startOrder,
} from '../../../dev/testing/catalogSteps';

const mockRenderedCodes = new Set();

// Records every commit inside a card or a row, whichever part of it rendered.
function mockProfileRenders(Component) {
  const {memo, Profiler} = require('react');
  return memo(props => (
    <Profiler
      id={props.item.erpCode}
      onRender={code => mockRenderedCodes.add(code)}
    >
      <Component {...props} />
    </Profiler>
  ));
}
jest.mock('./ItemCard', () => {
  const actual = jest.requireActual('./ItemCard');
  return {...actual, ItemCard: mockProfileRenders(actual.ItemCard)};
});
jest.mock('./ItemRow', () => {
  const actual = jest.requireActual('./ItemRow');
  return {...actual, ItemRow: mockProfileRenders(actual.ItemRow)};
});
// Photos arrive on their own schedule.
jest.mock('../../components/ItemPhoto/ItemPhoto', () => ({
  ItemPhoto: () => null,
}));

const BUTTER = 'Cultured butter 200 g';

describe.each(['grid', 'list'])('a catalog %s', layout => {
  async function showThreeItems() {
    const app = await openCatalog({
      async arrange(phone) {
        await startOrder(phone);
        await phone.stores.preferences.setCatalogLayout(layout);
      },
    });
    await pressButton(app.user, 'In stock only');
    await searchCatalog(app.user, 'butter');
    await screen.findByText('3 items');
    await pressButton(app.user, `Add ${BUTTER}`);
    await pressButton(app.user, 'Add Butter croissant, 24 units');
    await screen.findByLabelText(/Mercado Boa Vista, 2 items/);
    mockRenderedCodes.clear();
    return app;
  }

  it('re-renders only the item whose quantity changed', async () => {
    const {user} = await showThreeItems();

    await pressButton(user, `Increase ${BUTTER}`);
    await screen.findByDisplayValue('2');

    expect([...mockRenderedCodes]).toEqual(['DA-011']);
  });

  it('re-renders only the item whose stock changed', async () => {
    const {api} = await showThreeItems();

    await act(() =>
      api.database.save('stock', {id: getItemId('DA-011'), stockQty: '777'}),
    );
    await screen.findByText('777 in stock');

    expect([...mockRenderedCodes]).toEqual(['DA-011']);
  });

  it('re-renders only the item whose price changed', async () => {
    const {api} = await showThreeItems();

    await act(() =>
      api.setPrice(getPriceTableId('WHOLESALE'), getItemId('DA-011'), {
        unitPrice: 1555,
        minUnitPrice: 1200,
      }),
    );
    await screen.findByText(/R\$15\.55/);

    expect([...mockRenderedCodes]).toEqual(['DA-011']);
  });
});
