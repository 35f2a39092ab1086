import NetInfo from '@react-native-community/netinfo';
import {render, screen, userEvent} from '@testing-library/react-native';
import axios from 'axios';
import {AppRegistry} from 'react-native';
import {InMemoryNetwork} from './dev/api/InMemoryNetwork';
import {createDemoApi, getLogin} from './dev/testing/createTestPhone';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

// The remaining libraries ship no mock.
jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./dev/testing/reactNativeFsMock'),
);
jest.mock('react-native-config', () => ({API_URL: 'https://api.mascate.test'}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-share', () => ({Social: {}}));
jest.mock('react-native-view-shot', () => ({}));
jest.mock('react-native-keychain', () => {
  const passwords = new Map();
  return {
    ACCESSIBLE: {},
    getGenericPassword: async ({service}) =>
      passwords.has(service) && {password: passwords.get(service)},
    setGenericPassword: async (_, password, {service}) =>
      passwords.set(service, password),
    resetGenericPassword: async ({service}) => passwords.delete(service),
  };
});

function setNetInfoState(state) {
  NetInfo.addEventListener.mockImplementation(listener => {
    listener(state);
    return () => {};
  });
}

/** Evaluates index.js and returns the component that it registers. */
function loadEntryPoint(network) {
  jest.spyOn(axios, 'getAdapter').mockReturnValue(network.httpAdapter);
  global.WebSocket = jest.fn(network.createWebSocket);
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('./index');
  const [, getComponent] = registerComponent.mock.calls.find(
    ([name]) => name === 'Mascate',
  );
  return getComponent();
}

async function signIn({email, password}) {
  const user = userEvent.setup();
  await user.paste(await screen.findByLabelText('E-mail'), email);
  await user.paste(screen.getByLabelText('Password'), password);
  await user.press(screen.getByRole('button', {name: 'Sign in'}));
  await screen.findByRole('tab', {name: 'Catalog'});
}

it('restarts offline from what the device adapters stored', async () => {
  const network = new InMemoryNetwork(createDemoApi());
  const Root = loadEntryPoint(network);
  setNetInfoState({type: 'cellular', isConnected: true, details: {}});
  render(<Root />);
  await signIn(getLogin('ana'));
  await screen.findByTestId('company-logo', {includeHiddenElements: true});
  screen.unmount();

  network.setOnline(false);
  setNetInfoState({type: 'none', isConnected: false, details: null});
  render(<Root />);

  expect(await screen.findByText('Aurora Foods')).toBeOnTheScreen();
});
