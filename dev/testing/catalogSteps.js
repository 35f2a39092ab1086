import {screen} from '@testing-library/react-native';
import {getCustomerId} from '../api/loadCompany';
import {renderApp} from './renderApp';

export async function pressButton(user, name) {
  await user.press(await screen.findByRole('button', {name}));
}

export async function searchCatalog(user, text) {
  await user.paste(
    await screen.findByLabelText('Search by name or code'),
    text,
  );
}

/** An `arrange` for `renderApp` that makes an order for Mercado Boa Vista active. */
export async function startOrder({stores}) {
  await stores.customers.load();
  await stores.drafts.startOrder(
    stores.customers.getCustomer(getCustomerId('C-001')),
  );
}

export async function openCatalog(options) {
  const app = await renderApp(options);
  await app.user.press(await screen.findByRole('tab', {name: 'Catalog'}));
  return app;
}
