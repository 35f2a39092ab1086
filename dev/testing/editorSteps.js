import {screen} from '@testing-library/react-native';
import {getCustomerId, getItemId} from '../api/loadCompany';
import {renderApp} from './renderApp';

export const SUGAR = 'Açúcar Cristal 5kg';

export async function openEditor({
  customerCode = 'C-001',
  quantities = {'PA-101': '60'},
} = {}) {
  const app = await renderApp({
    async arrange({stores: {catalog, customers, drafts}}) {
      await Promise.all([catalog.load(), customers.load()]);
      await drafts.startOrder(
        customers.getCustomer(getCustomerId(customerCode)),
      );
      await drafts.activeEditor.addItems(
        Object.entries(quantities).map(([code, quantity]) => ({
          item: catalog.getItem(getItemId(code)),
          quantity,
        })),
      );
    },
  });
  await app.user.press(
    await screen.findByRole('button', {name: /^Open order for/}),
  );
  await screen.findByRole('button', {name: 'Submit'});
  return app;
}

export async function typeInLineField(user, label, text) {
  await user.press(screen.getByText(SUGAR));
  const field = await screen.findByLabelText(label);
  await user.clear(field);
  await user.type(field, text);
}

/** A sheet or a dialog renders last, and may repeat a label of the editor. */
export function pressLastButton(user, name) {
  return user.press(screen.getAllByRole('button', {name}).pop());
}
