import {autorun} from 'mobx';
import {setUpSellerPhones} from '../../dev/testing/SellerPhone';

const startPhone = setUpSellerPhones();

it('does not search the history for due customers on each edit of a draft', async () => {
  const phone = await startPhone();
  const {purchaseHistory} = phone.stores;
  const editor = await phone.startDraft();
  await purchaseHistory.loadDueCustomers();
  const findDueCustomers = jest.fn(() =>
    purchaseHistory.getDueCustomers(new Date()),
  );
  const dispose = autorun(findDueCustomers);

  await editor.setNotes('Side entrance');
  dispose();

  expect(findDueCustomers).toHaveBeenCalledTimes(1);
});
