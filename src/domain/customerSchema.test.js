import {createCustomerFormValues, createCustomerSchema} from './customerSchema';

const VALID_VALUES = {
  ...createCustomerFormValues(),
  legalName: 'Armazém São Jorge Ltda',
  taxId: '12.ABC.345/01DE-35',
  priceTableId: 'wholesale',
};

function parseValues(values, context) {
  const schema = createCustomerSchema({
    findCustomerByTaxId: () => undefined,
    usablePriceTables: [{id: 'wholesale'}],
    ...context,
  });
  return schema.safeParse(values);
}

function getErrorCodes({error}) {
  return error.issues.map(issue => [issue.path[0], issue.message]);
}

it.each([
  ['legalName', '  Café   do Largo ', 'Café do Largo'],
  ['tradeName', ' ', null],
  ['taxId', '12.abc.345/01de-35', '12ABC34501DE35'],
  ['email', ' Compras@Largo.example ', 'compras@largo.example'],
  ['state', 'sp', 'SP'],
  ['postalCode', '01310-100', '01310100'],
])('cleans %s %j to %j', (fieldName, text, expected) => {
  const {data} = parseValues({...VALID_VALUES, [fieldName]: text});

  expect(data[fieldName]).toBe(expected);
});

it.each([
  ['legalName', '', 'required'],
  ['legalName', 'x'.repeat(121), 'too_long'],
  ['taxId', '12.ABC.345/01DE-36', 'tax_id_invalid'],
  ['email', 'compras@largo', 'email_invalid'],
  ['phone', '9999-0000', 'phone_invalid'],
  ['state', 'XX', 'state_invalid'],
  ['postalCode', '0131', 'postal_code_invalid'],
  ['priceTableId', 'export', 'price_table_not_allowed'],
])('refuses %s %j as %s', (fieldName, text, code) => {
  const result = parseValues({...VALID_VALUES, [fieldName]: text});

  expect(getErrorCodes(result)).toEqual([[fieldName, code]]);
});

it('refuses the tax ID of another customer', () => {
  const result = parseValues(VALID_VALUES, {
    findCustomerByTaxId: () => ({id: 'other'}),
  });

  expect(getErrorCodes(result)).toEqual([['taxId', 'tax_id_duplicate']]);
});

it('keeps the unchanged fields of an ERP customer as stored', () => {
  const customer = {
    id: 'c1',
    erpCode: 'C-1',
    legalName: 'Old',
    taxId: '123',
    phone: 'ramal 12',
    priceTableId: 'export',
  };
  const values = {...createCustomerFormValues(customer), legalName: 'New'};

  const {data} = parseValues(values, {customer});

  expect(data).toMatchObject({
    legalName: 'New',
    taxId: '123',
    phone: 'ramal 12',
    priceTableId: 'export',
  });
});
