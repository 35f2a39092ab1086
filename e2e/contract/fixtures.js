import axios from 'axios';
import {InMemoryApi} from '../../dev/api/InMemoryApi';
import {InMemoryNetwork} from '../../dev/api/InMemoryNetwork';
import {SellerClient} from '../../dev/stack/SellerClient';
import {createDemoCompany} from '../../dev/data/companies';
import {test as baseTest} from '../support/fixtures';

export {expect} from '../support/fixtures';

function createBackend(users, clientOptions) {
  const createHttpClient = () =>
    axios.create({...clientOptions, validateStatus: null});
  const getUser = key => users.find(user => user.key === key);
  return {
    createHttpClient,
    getUser,
    signIn: key => SellerClient.signIn(createHttpClient(), getUser(key)),
  };
}

export function createInMemoryBackend(company) {
  const {httpAdapter} = new InMemoryNetwork(new InMemoryApi({company}));
  return createBackend(company.users, {
    baseURL: 'http://api.test',
    adapter: httpAdapter,
  });
}

export async function createServerBackend(stack, company) {
  const {users} = await stack.createIsolatedCompany(company);
  return createBackend(Object.values(users), {
    baseURL: stack.apiUrl,
    proxy: false,
  });
}

/** `backend` is Aurora on the API that the Playwright project selects. */
export const test = baseTest.extend({
  isInMemory: [false, {option: true}],

  backend: async ({stack, isInMemory}, use) => {
    const company = createDemoCompany('aurora');
    await use(
      isInMemory
        ? createInMemoryBackend(company)
        : await createServerBackend(stack, company),
    );
  },

  ana: async ({backend}, use) => use(await backend.signIn('ana')),
  bruno: async ({backend}, use) => use(await backend.signIn('bruno')),
});
