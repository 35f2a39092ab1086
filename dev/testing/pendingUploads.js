// `arrange` functions for renderApp, each leaving one customer in the outbox.

const NEW_CUSTOMER = {
  legalName: 'Mercearia Sol',
  taxId: '48291736000192',
  priceTableId: null,
};

export async function registerCustomerOffline({stores, services}) {
  services.connectivity.setOnline(false);
  await stores.customers.createCustomer(NEW_CUSTOMER);
}

export async function failCustomerUpload({stores, network}) {
  network.selectFault = ({path}) =>
    path === '/sync/push' ? 'lostRequest' : undefined;
  await stores.customers.createCustomer(NEW_CUSTOMER);
  await stores.sync.syncNow();
}

export async function exhaustCustomerUpload({stores, network}) {
  await failCustomerUpload({stores, network});
  while (stores.sync.pendingUploads[0].state !== 'exhausted') {
    await stores.sync.syncNow();
  }
}
