import {v5 as createNamedUuid} from 'uuid';
import {getCustomerName} from '../../src/domain/customer';
import {createCustomerRow} from './customers';
import {getPriceTableName} from './Database';

function createIdGetter(entity) {
  return code =>
    code ? createNamedUuid(`${entity}/${code}`, createNamedUuid.URL) : null;
}

// Ids derive from ERP codes and login keys, so a test can name a record.
export const getUserId = createIdGetter('user');
export const getItemId = createIdGetter('item');
export const getCustomerId = createIdGetter('customer');
export const getPriceTableId = createIdGetter('priceTable');
export const getPaymentTermId = createIdGetter('paymentTerm');
export const getPolicyId = createIdGetter('policy');
const getOpenAccountId = createIdGetter('openAccount');
const getCompanyId = createIdGetter('company');

function loadAccounts(database, company, importedAt) {
  const {
    name,
    primaryColor,
    secondaryColor,
    currency,
    supportName,
    supportEmail,
    supportPhone,
  } = company;
  const companyId = getCompanyId(company.key);
  database.save('company', {
    id: companyId,
    name,
    logoUrl: company.logoFileName && `/media/${company.logoFileName}`,
    primaryColor,
    secondaryColor,
    currency,
    lastErpSyncAt: importedAt,
    supportName,
    supportEmail,
    supportPhone,
  });
  for (const user of company.users) {
    database.save('user', {
      id: getUserId(user.key),
      companyId,
      email: user.email,
      password: user.password,
      name: user.name,
      role: user.role,
      maxDiscountPct: user.maxDiscountPct,
      allowedPriceTableIds: user.priceTableCodes.map(getPriceTableId),
      active: true,
    });
  }
}

function loadCatalog(database, feeds, importedAt) {
  for (const {code, photoIds, ...item} of feeds.items) {
    const photoKeys = photoIds.map(photoId => `${photoId}.webp`);
    database.save('item', {
      id: getItemId(code),
      erpCode: code,
      ...item,
      photoKeys,
    });
  }
  for (const {itemCode, quantity} of feeds.stock) {
    database.save('stock', {
      id: getItemId(itemCode),
      stockQty: quantity,
      stockUpdatedAt: importedAt,
    });
  }
  for (const {code, ...priceTable} of feeds['price-tables']) {
    database.save('priceTable', {
      id: getPriceTableId(code),
      erpCode: code,
      ...priceTable,
    });
  }
  for (const {priceTableCode, itemCode, ...price} of feeds.prices) {
    database.save(getPriceTableName(getPriceTableId(priceTableCode)), {
      id: getItemId(itemCode),
      ...price,
    });
  }
  for (const {code, ...paymentTerm} of feeds['payment-terms']) {
    database.save('paymentTerm', {
      id: getPaymentTermId(code),
      erpCode: code,
      ...paymentTerm,
    });
  }
  for (const {code, paymentTermCodes, ...policy} of feeds.policies) {
    const paymentTermIds = paymentTermCodes.map(getPaymentTermId);
    database.save('policy', {id: getPolicyId(code), ...policy, paymentTermIds});
  }
}

function loadCustomers(database, {feeds, pendingCustomers}) {
  for (const {
    code,
    version,
    priceTableCode,
    policyCode,
    isBlocked,
    ...customer
  } of feeds.customers) {
    database.save(
      'customer',
      createCustomerRow({
        ...customer,
        id: getCustomerId(code),
        erpCode: code,
        priceTableId: getPriceTableId(priceTableCode),
        policyId: getPolicyId(policyCode),
        status: isBlocked ? 'blocked' : 'active',
      }),
    );
  }
  for (const {sellerKey, priceTableCode, ...customer} of pendingCustomers) {
    database.save(
      'customer',
      createCustomerRow({
        ...customer,
        id: getCustomerId(customer.taxId),
        priceTableId: getPriceTableId(priceTableCode),
        createdBy: getUserId(sellerKey),
      }),
    );
  }
  for (const {code, customerCode, ...account} of feeds['open-accounts']) {
    database.save('openAccount', {
      id: getOpenAccountId(code),
      customerId: getCustomerId(customerCode),
      ...account,
    });
  }
}

function loadOrder(
  database,
  {
    sellerKey,
    customerCode,
    priceTableCode,
    policyCode,
    paymentTermCode,
    ...order
  },
) {
  const seller = database.get('user', getUserId(sellerKey));
  const customer = database.get('customer', getCustomerId(customerCode));
  const priceTable = database.get(
    'priceTable',
    getPriceTableId(priceTableCode),
  );
  const paymentTerm = database.get(
    'paymentTerm',
    getPaymentTermId(paymentTermCode),
  );
  database.save('order', {
    ...order,
    sellerId: seller.id,
    sellerName: seller.name,
    customerId: customer.id,
    customerName: getCustomerName(customer),
    priceTableId: priceTable.id,
    priceTableName: priceTable.name,
    paymentTermId: paymentTerm.id,
    paymentTermLabel: paymentTerm.label,
    policyId: getPolicyId(policyCode),
    replacesOrderId: null,
    lines: order.lines.map(line => ({
      ...line,
      itemId: getItemId(line.itemCode),
    })),
  });
}

/** Fills `database` with a company from dev/data, as the seed and an import would. */
export function loadCompany(database, company) {
  const importedAt = company.isImported ? new Date().toISOString() : null;
  loadAccounts(database, company, importedAt);
  loadCatalog(database, company.feeds, importedAt);
  loadCustomers(database, company);
  company.orders.forEach(order => loadOrder(database, order));
}
