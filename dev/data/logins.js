export const TEST_PASSWORD = 'mascate-demo';

const AURORA = {
  companyKey: 'aurora',
  companyName: 'Aurora Foods',
  password: TEST_PASSWORD,
};
const SERRA_VERDE = {
  companyKey: 'serra-verde',
  companyName: 'Serra Verde Tools',
  password: TEST_PASSWORD,
};

export const TEST_LOGINS = [
  {
    ...AURORA,
    key: 'ana',
    name: 'Ana Ribeiro',
    email: 'ana@aurora.example',
    role: 'seller',
    maxDiscountPct: '5',
    priceTableCodes: ['WHOLESALE', 'RETAIL'],
  },
  {
    ...AURORA,
    key: 'bruno',
    name: 'Bruno Lima',
    email: 'bruno@aurora.example',
    role: 'seller',
    maxDiscountPct: '10',
    priceTableCodes: ['WHOLESALE', 'RETAIL', 'KEY'],
  },
  {
    ...AURORA,
    key: 'rui',
    name: 'Rui Costa',
    email: 'rui@aurora.example',
    role: 'manager',
    maxDiscountPct: '15',
    priceTableCodes: [],
  },
  {
    ...SERRA_VERDE,
    key: 'clara',
    name: 'Clara Nunes',
    email: 'clara@serra-verde.example',
    role: 'manager',
    maxDiscountPct: '10',
    priceTableCodes: [],
  },
];
