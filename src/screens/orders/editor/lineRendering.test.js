import {screen} from '@testing-library/react-native';
import {getCustomerId, getPriceTableId} from '../../../../dev/api/loadCompany';
import {renderApp} from '../../../../dev/testing/renderApp';

const mockRenderedIds = new Set();

function mockProfileRenders(Component, getId) {
  const {memo, Profiler} = require('react');
  return memo(props => (
    <Profiler id={getId(props)} onRender={id => mockRenderedIds.add(id)}>
      <Component {...props} />
    </Profiler>
  ));
}
jest.mock('./LineRow', () => ({
  LineRow: mockProfileRenders(
    jest.requireActual('./LineRow').LineRow,
    props => props.itemId,
  ),
}));
jest.mock('./CustomerCard', () => ({
  CustomerCard: mockProfileRenders(
    jest.requireActual('./CustomerCard').CustomerCard,
    () => 'customer',
  ),
}));

async function createLargeOrder({
  api,
  stores: {sync, catalog, customers, drafts},
}) {
  const items = Array.from({length: 500}, (_, index) => ({
    id: `item-${index}`,
    erpCode: `X-${index}`,
    name: `Item ${index}`,
    category: 'Pantry',
    unit: 'box',
    specs: {},
    script: '',
    photoKeys: [],
  }));
  for (const item of items) {
    api.database.save('item', item);
    api.setPrice(getPriceTableId('WHOLESALE'), item.id, {
      unitPrice: 100,
      minUnitPrice: 100,
    });
  }
  await sync.syncNow();
  await Promise.all([catalog.load(), customers.load()]);
  await drafts.startOrder(customers.getCustomer(getCustomerId('C-001')));
  await drafts.activeEditor.addItems(
    items.map(item => ({item, quantity: '1'})),
  );
  await sync.syncNow();
}

it('re-renders only the changed line and the totals of a 500-line order', async () => {
  const {user} = await renderApp({arrange: createLargeOrder});
  await user.press(await screen.findByRole('button', {name: /500 items/}));
  const increaseButton = await screen.findByLabelText('Increase Item 1');
  mockRenderedIds.clear();

  await user.press(increaseButton);
  await screen.findByLabelText('Total R$501.00');

  expect([...mockRenderedIds]).toEqual(['item-1']);
});
