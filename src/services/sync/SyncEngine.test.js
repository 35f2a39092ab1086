import {getItemId} from '../../../dev/api/loadCompany';
import {setUpSellerPhones} from '../../../dev/testing/SellerPhone';

const startPhone = setUpSellerPhones();
const SUGAR_ID = getItemId('PA-101');
const SECOND = 1000;
const DAY = 24 * 60 * 60 * SECOND;

async function startPhoneWithFailedUpload() {
  const phone = await startPhone();
  const orderId = await phone.submitOrder();
  phone.failRequests('/sync/push', 'serverError');
  await phone.sync();
  return {phone, orderId};
}

function changeSugarStock({api}) {
  api.database.save('stock', {id: SUGAR_ID, stockQty: '7'});
}

async function getSugarStock({stores}) {
  await jest.advanceTimersByTimeAsync(0);
  await stores.catalog.load();
  return stores.catalog.getStock(SUGAR_ID).stockQty;
}

describe('retries', () => {
  it('follow after 30 s, 2 min and 10 min, then stop', async () => {
    const {phone} = await startPhoneWithFailedUpload();
    const failedAt = Date.now();
    const retrySeconds = [];
    phone.network.selectFault = ({path}) => {
      if (path === '/sync/push') {
        retrySeconds.push((Date.now() - failedAt) / SECOND);
        return 'serverError';
      }
    };

    await jest.advanceTimersByTimeAsync(DAY);

    expect(retrySeconds).toEqual([30, 150, 750]);
    expect(phone.stores.sync.pendingUploads).toMatchObject([
      {state: 'exhausted', nextAttemptAt: null},
    ]);
  });

  it('leave an exhausted entry to a manual sync while pulls go on', async () => {
    const {phone, orderId} = await startPhoneWithFailedUpload();
    await jest.advanceTimersByTimeAsync(DAY);
    phone.clearFaults();
    changeSugarStock(phone);
    expect(await getSugarStock(phone)).toBe('7');
    expect(phone.stores.sync.pendingUploadCount).toBe(1);

    await phone.sync();

    expect(phone.stores.orders.getOrder(orderId).status).toBe('received');
  });

  it('continue after a restart', async () => {
    const {phone} = await startPhoneWithFailedUpload();
    phone.clearFaults();

    await phone.restart();
    await jest.advanceTimersByTimeAsync(30 * SECOND);

    expect(phone.stores.sync.pendingUploadCount).toBe(0);
  });

  it('are not postponed by a clock that was set back', async () => {
    const {phone} = await startPhoneWithFailedUpload();
    phone.clearFaults();

    jest.setSystemTime(Date.now() - 365 * DAY);
    await jest.advanceTimersByTimeAsync(30 * SECOND);

    expect(phone.stores.sync.pendingUploadCount).toBe(0);
  });

  it('do not count time offline, even with a manual sync', async () => {
    const phone = await startPhone();
    phone.setOnline(false);
    await phone.submitOrder();

    await jest.advanceTimersByTimeAsync(DAY);
    await phone.sync();

    expect(phone.stores.sync.pendingUploads).toMatchObject([
      {state: 'waiting', attempts: 0},
    ]);
  });

  it('repeat a failed download', async () => {
    const phone = await startPhone();
    phone.failRequests('/sync/pull', 'serverError');
    changeSugarStock(phone);
    expect(await getSugarStock(phone)).toBe('900');

    phone.clearFaults();
    await jest.advanceTimersByTimeAsync(30 * SECOND);

    expect(await getSugarStock(phone)).toBe('7');
  });
});

describe('a sync starts', () => {
  it('shortly after a submission', async () => {
    const phone = await startPhone();
    const orderId = await phone.submitOrder();

    await jest.advanceTimersByTimeAsync(SECOND);

    expect(phone.stores.orders.getOrder(orderId).status).toBe('received');
  });

  it('once for several edits of a draft', async () => {
    const phone = await startPhone();
    const editor = await phone.startDraft();
    await jest.advanceTimersByTimeAsync(SECOND);
    await editor.setNotes('Deliver on Monday');

    await jest.advanceTimersByTimeAsync(10 * SECOND);

    expect(phone.listRequests('/sync/push')).toHaveLength(1);
  });

  it('when the app returns to the foreground', async () => {
    const phone = await startPhone();
    phone.services.appState.setForeground(false);
    changeSugarStock(phone);
    expect(await getSugarStock(phone)).toBe('900');

    phone.services.appState.setForeground(true);

    expect(await getSugarStock(phone)).toBe('7');
  });

  it('when the app leaves the foreground with unsent work', async () => {
    const phone = await startPhone();
    await phone.submitOrder();

    phone.services.appState.setForeground(false);
    await jest.advanceTimersByTimeAsync(0);

    expect(phone.stores.sync.pendingUploadCount).toBe(0);
  });
});

describe('live updates', () => {
  it('bring a stock change without a tap', async () => {
    const phone = await startPhone();

    changeSugarStock(phone);

    expect(await getSugarStock(phone)).toBe('7');
  });

  it('reconnect with a new token after the old one expired', async () => {
    const phone = await startPhone();
    phone.api.sessions.expireAccessTokens();
    phone.api.database.save('item', {id: SUGAR_ID});
    await jest.advanceTimersByTimeAsync(2 * SECOND);

    changeSugarStock(phone);

    expect(await getSugarStock(phone)).toBe('7');
  });

  it('double the reconnection delay up to a minute', async () => {
    jest.spyOn(Math, 'random').mockReturnValue(0);
    const phone = await startPhone();
    const closedAt = Date.now();
    const connectionSeconds = [];
    const {createWebSocket} = phone.network;
    phone.network.createWebSocket = () => {
      connectionSeconds.push((Date.now() - closedAt) / SECOND);
      return createWebSocket();
    };

    phone.network.setOnline(false);
    await jest.advanceTimersByTimeAsync(200 * SECOND);

    expect(connectionSeconds).toEqual([1, 3, 7, 15, 31, 63, 123, 183]);
  });
});

describe('thumbnails', () => {
  it.each([
    [true, true],
    [false, false],
  ])('with isWifi %s are prefetched: %s', async (isWifi, isPrefetched) => {
    const phone = await startPhone({isWifi});

    const hasMediaRequest = phone.network.requests.some(({path}) =>
      path.startsWith('/media/'),
    );

    expect(hasMediaRequest).toBe(isPrefetched);
  });
});
