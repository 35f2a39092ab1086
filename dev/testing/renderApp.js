import {render, screen, userEvent} from '@testing-library/react-native';
import {App} from '../../src/App';
import {
  createDemoApi,
  createTestPhone,
  startSignedInStore,
} from './createTestPhone';

/**
 * Renders the real App on device fakes and the in-memory API, signed in as
 * `loginKey` (null for signed out) and synced. `arrange` runs before the render,
 * on stores that are then disposed of, so it leaves only what was stored.
 */
export async function renderApp({
  loginKey = 'ana',
  arrange,
  ...serviceOptions
} = {}) {
  const phone = createTestPhone({
    api: createDemoApi(loginKey ?? undefined),
    ...serviceOptions,
  });
  const stores =
    loginKey && (await startSignedInStore(phone.services, loginKey));
  await arrange?.({...phone, stores});
  await stores?.dispose();

  const startApp = () => render(<App services={phone.services} />);
  const restartApp = () => {
    screen.unmount();
    startApp();
  };
  startApp();
  return {...phone, user: userEvent.setup(), restartApp};
}
