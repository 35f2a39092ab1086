import {HttpError} from '../../../dev/api/HttpError';
import {setUpSellerPhones} from '../../../dev/testing/SellerPhone';

const startPhone = setUpSellerPhones();

describe('a mirror e-mail', () => {
  async function queueEmail() {
    const phone = await startPhone();
    const orderId = await phone.submitOrder();
    await phone.stores.mirrorEmails.load();
    await phone.stores.mirrorEmails.queueEmail(
      orderId,
      'compras@boavista.example',
    );
    return {phone, orderId};
  }

  it('waits for its order', async () => {
    const {phone, orderId} = await queueEmail();
    phone.api.failingRecordIds.add(orderId);

    await phone.sync();

    expect(phone.stores.sync.pendingUploads[1].state).toBe(
      'waitingForDependency',
    );
    expect(phone.api.database.list('mirrorEmail')).toEqual([]);
  });

  it('is sent once when the response is lost', async () => {
    const {phone, orderId} = await queueEmail();
    phone.failRequests(`/orders/${orderId}/mirror-email`, 'lostResponse');
    await phone.sync();

    phone.clearFaults();
    await phone.sync();

    expect(phone.api.database.list('mirrorEmail')).toHaveLength(1);
    expect(phone.stores.mirrorEmails.getOrderEmails(orderId)).toMatchObject([
      {status: 'sent'},
    ]);
  });

  it('shows a refusal on the e-mail and leaves the outbox', async () => {
    const {phone, orderId} = await queueEmail();
    phone.api.setRoute('POST /orders/:id/mirror-email', () => {
      throw new HttpError(422, 'mirror_email_limit_reached');
    });

    await phone.sync();

    expect(phone.stores.mirrorEmails.getOrderEmails(orderId)).toMatchObject([
      {status: 'failed', failureCode: 'mirror_email_limit_reached'},
    ]);
    expect(phone.stores.sync.pendingUploadCount).toBe(0);
  });
});
