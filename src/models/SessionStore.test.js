import {getUserId} from '../../dev/api/loadCompany';
import {getLogin} from '../../dev/testing/createTestPhone';
import {setUpSellerPhones} from '../../dev/testing/SellerPhone';

const startPhone = setUpSellerPhones();

async function startPhoneWithUnsentOrder() {
  const phone = await startPhone();
  phone.setOnline(false);
  return {phone, orderId: await phone.submitOrder()};
}

async function reconnect(phone) {
  phone.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);
}

describe('signing in', () => {
  it.each([
    ['invalid_credentials', {password: 'wrong'}, undefined],
    ['network_error', {}, 'lostRequest'],
    ['unexpected_response', {}, 'captivePortal'],
  ])('fails with %s', async (code, values, fault) => {
    const phone = await startPhone({loginKey: null});
    phone.failRequests('/auth/login', fault);
    const {session} = phone.stores;

    await expect(
      session.signIn({...getLogin('ana'), ...values}),
    ).rejects.toMatchObject({code});

    expect(session.status).toBe('signedOut');
  });

  it('lasts through an offline restart', async () => {
    const phone = await startPhone({loginKey: 'rui'});
    phone.setOnline(false);

    await phone.restart();

    expect(phone.stores.session).toMatchObject({
      status: 'signedIn',
      isManager: true,
    });
    expect(phone.stores.sync.hasCompletedFirstSync).toBe(true);
  });

  it('stores no token outside the keychain', async () => {
    const {services} = await startPhone();

    const {accessToken, refreshToken} = await services.keychain.loadTokens();

    const storedText = [...services.storage.databases.values()]
      .flatMap(values => [...values.values()])
      .join();
    expect(storedText).not.toContain(accessToken);
    expect(storedText).not.toContain(refreshToken);
  });

  it("is required when the keychain holds another user's tokens", async () => {
    const {phone} = await startPhoneWithUnsentOrder();
    await phone.services.keychain.saveTokens(
      phone.api.sessions.signIn(getLogin('bruno')).tokens,
    );

    await phone.restart();

    expect(phone.stores.session.status).toBe('expired');
  });
});

describe('an expired access token', () => {
  it('is refreshed once for concurrent requests', async () => {
    const phone = await startPhone();
    phone.api.sessions.expireAccessTokens();

    const responses = await Promise.all(
      [1, 2, 3].map(() => phone.stores.api.get('/sync/status')),
    );

    expect(responses.map(({status}) => status)).toEqual([200, 200, 200]);
    expect(phone.listRequests('/auth/refresh')).toHaveLength(1);
  });

  it('does not end the session when the refresh response is lost', async () => {
    const phone = await startPhone();
    phone.api.sessions.expireAccessTokens();
    phone.failRequests('/auth/refresh', 'lostResponse');
    await phone.sync();

    phone.clearFaults();
    await phone.sync();

    expect(phone.stores.session.status).toBe('signedIn');
    expect(phone.stores.sync.error).toBeNull();
  });

  it("is not replaced by the next user's token in a repeated request", async () => {
    const phone = await startPhone();
    phone.network.selectFault = async () => {
      phone.clearFaults();
      await phone.stores.session.signOut();
      await phone.signIn('bruno');
    };

    await expect(phone.stores.api.get('/sync/status')).rejects.toMatchObject({
      code: 'invalid_token',
    });
  });
});

it('loses nothing when the session expires', async () => {
  const {phone, orderId} = await startPhoneWithUnsentOrder();
  phone.api.sessions.expireSessions();
  await reconnect(phone);
  expect(phone.stores.session.status).toBe('expired');

  await phone.signIn();

  expect(phone.stores.orders.getOrder(orderId).status).toBe('received');
});

describe('a removed seller', () => {
  async function removeSeller() {
    const {phone} = await startPhoneWithUnsentOrder();
    phone.api.database.save('user', {id: getUserId('ana'), active: false});
    await reconnect(phone);
    return phone;
  }

  it('is warned about pending uploads, also after a restart', async () => {
    const phone = await removeSeller();

    await phone.restart();

    expect(phone.stores.session.status).toBe('removed');
    expect(phone.stores.sync.pendingUploadCount).toBe(1);
  });

  it('makes no further request', async () => {
    const phone = await removeSeller();
    phone.network.requests.length = 0;

    await jest.advanceTimersByTimeAsync(60 * 60 * 1000);

    expect(phone.network.requests).toEqual([]);
  });

  it('has data, photos and tokens wiped after confirming', async () => {
    const phone = await removeSeller();
    const {files, keychain} = phone.services;
    const photoPath = `photos/${getUserId('ana')}/thumbnail-sugar.webp`;
    await files.writeFile(photoPath, new Uint8Array(1));
    await files.writeFile('mirrors/order.pdf', new Uint8Array(1));

    await phone.stores.session.confirmRemoval();

    expect(phone.stores.session).toMatchObject({
      status: 'signedOut',
      user: null,
      company: null,
    });
    expect(phone.getStoredValues().size).toBe(0);
    expect(await files.findUri(photoPath)).toBeNull();
    expect(await files.findUri('mirrors/order.pdf')).toBeNull();
    expect(await keychain.loadTokens()).toBeNull();
  });
});

describe('signing out', () => {
  it('hides unsent work from the next user', async () => {
    const {phone, orderId} = await startPhoneWithUnsentOrder();
    await phone.stores.session.signOut();
    phone.setOnline(true);

    await phone.signIn('bruno');

    expect(await phone.stores.orders.loadOrder(orderId)).toBeUndefined();
  });

  it('uploads unsent work when its author returns after another user', async () => {
    const {phone, orderId} = await startPhoneWithUnsentOrder();
    await phone.stores.session.signOut();
    phone.setOnline(true);
    await phone.signIn('bruno');
    await phone.stores.session.signOut();

    await phone.signIn('ana');

    expect(phone.api.database.get('order', orderId).sellerName).toBe(
      'Ana Ribeiro',
    );
  });

  it('ends the session on the server and closes the WebSocket', async () => {
    const phone = await startPhone();

    await phone.stores.session.signOut();

    expect(phone.listRequests('/auth/logout')).toHaveLength(1);
    expect(phone.network.sockets.map(socket => socket.readyState)).toEqual([3]);
  });

  it('works with a full disk', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const phone = await startPhone();
    phone.services.storage.setWriteFailing(true);

    await phone.stores.session.signOut();
    await phone.restart();

    expect(phone.stores.sync).toBeUndefined();
  });
});

it("receives the company's new colours at the next sync", async () => {
  const phone = await startPhone();

  phone.api.database.save('company', {
    id: phone.stores.session.company.id,
    primaryColor: '#0B7A55',
  });
  await phone.sync();

  expect(phone.stores.session.company.primaryColor).toBe('#0B7A55');
});

it('sends the chosen language after a restart', async () => {
  const phone = await startPhone({languageTag: 'en-US'});
  await phone.stores.preferences.setLanguage('pt-BR');

  await phone.restart();
  await phone.sync();

  expect(phone.network.requests.pop().headers['accept-language']).toBe('pt-BR');
});
