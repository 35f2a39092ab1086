import {getItemId} from '../../../dev/api/loadCompany';
import {setUpSellerPhones} from '../../../dev/testing/SellerPhone';

const startPhone = setUpSellerPhones();
const SUGAR_ID = getItemId('PA-101');

describe('a draft submitted on two phones', () => {
  async function openDraftOnTwoPhones() {
    const firstPhone = await startPhone();
    const firstEditor = await firstPhone.startDraft();
    await firstPhone.sync();
    const phone = await startPhone({api: firstPhone.api});
    phone.setOnline(false);
    await firstEditor.submit();
    await firstPhone.sync();
    const editor = phone.stores.drafts.getEditor(firstEditor.orderId);
    await editor.load();
    await editor.setItemQuantity(phone.stores.catalog.getItem(SUGAR_ID), '70');
    return {phone, editor};
  }

  it('keeps the later submission as a rejected copy', async () => {
    const {phone, editor} = await openDraftOnTwoPhones();
    await editor.submit();

    phone.setOnline(true);
    await phone.sync();
    await phone.restart();

    const {orders} = phone.stores;
    const copy = orders.rejectedSummaries.find(
      ({rejectCode}) => rejectCode === 'order_already_submitted',
    );
    expect(await orders.loadOrder(copy.id)).toMatchObject({
      lines: [{quantity: '70'}],
    });
    expect(await orders.loadOrder(editor.orderId)).toMatchObject({
      status: 'received',
      lines: [{quantity: '60'}],
    });
  });

  it('replaces an edited draft with the submitted order', async () => {
    const {phone, editor} = await openDraftOnTwoPhones();

    phone.setOnline(true);
    await phone.sync();

    expect(phone.stores.orders.getOrder(editor.orderId)).toMatchObject({
      status: 'received',
      total: 60000,
    });
  });
});

it.each([
  ['submitted', {status: 'rejected', rejectCode: 'invalid_payload'}],
  ['draft', {status: 'draft'}],
])(
  'keeps a %s order that the server refuses without storing',
  async (status, expectedOrder) => {
    const phone = await startPhone();
    const {order} = await phone.startDraft();
    await phone.stores.orders.saveOrder({
      ...order,
      status,
      createdAt: 'not a timestamp',
    });

    await phone.sync();

    expect(phone.stores.orders.getOrder(order.id)).toMatchObject({
      ...expectedOrder,
      total: 60000,
    });
    expect(phone.stores.sync.pendingUploadCount).toBe(0);
  },
);
