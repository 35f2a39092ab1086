import {when} from 'mobx';
import {RootStore} from '../../src/models/RootStore';
import {InMemoryApi} from '../api/InMemoryApi';
import {InMemoryNetwork} from '../api/InMemoryNetwork';
import {createDemoCompany} from '../data/companies';
import {TEST_LOGINS} from '../data/logins';
import {createFakeServices} from './createFakeServices';

export function getLogin(loginKey) {
  return TEST_LOGINS.find(login => login.key === loginKey);
}

export function createDemoApi(loginKey = 'ana') {
  return new InMemoryApi({
    company: createDemoCompany(getLogin(loginKey).companyKey),
  });
}

/** Device fakes connected to `api`. Going offline also fails the phone's requests. */
export function createTestPhone({
  api = createDemoApi(),
  ...serviceOptions
} = {}) {
  const network = new InMemoryNetwork(api);
  const services = createFakeServices({network, ...serviceOptions});
  services.connectivity.subscribe(({isOnline}) => network.setOnline(isOnline));
  return {api, network, services};
}

/** Resolves to the stores, signed in and synced, and a `dispose` that the caller must call. */
export async function startSignedInStore(services, loginKey = 'ana') {
  const {email, password} = getLogin(loginKey);
  const rootStore = new RootStore(services);
  await rootStore.start();
  await rootStore.session.signIn({email, password});
  const {sync} = rootStore.stores;
  await when(() => sync.hasCompletedFirstSync && !sync.isSyncing);
  return {...rootStore.stores, dispose: () => rootStore.dispose()};
}
