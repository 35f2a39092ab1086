import {matchPastedOrder} from './itemMatching';
import {ItemIndex} from './itemMatchingIndex';

const ITEMS = [
  ['DA-104', 'Canastra cheese, aged 60 days', 'kg'],
  ['DA-011', 'Butter 200 g', 'unit'],
  ['DA-012', 'Unsalted butter 200 g', 'unit'],
  ['DA-020', 'Mussarela fatiada', 'kg', 'Queijos'],
  ['DA-030', 'Free-range eggs, 12 pack', 'tray'],
  ['PA-220', 'Wildflower honey 500 g', 'jar'],
  ['PA-221', 'Wildflower honey 1 kg', 'jar'],
  ['PA-118', 'Peeled tomatoes 400 g, 24 cans', 'case'],
  ['PA-301', 'Açúcar Cristal 5kg', 'pct'],
  ['PA-302', 'Pão de forma integral', 'un'],
  ['PA-303', 'Coffee filter 103', 'box'],
  ['SW-031', 'Dark chocolate 70%, 12 bars', 'box'],
  ['DR-401', 'Lager 350 ml', 'can'],
  ['DR-402', 'Lager 350 ml, 24 cans', 'case'],
  ['DR-403', 'Apple juice 1 L', 'unit'],
  ['DA-062', 'Cheese fondue 400 g', 'unit'],
  ['ME-001', 'Beef jerky', 'bag'],
  ['CL-001', 'Saco de lixo 50 L', 'pct'],
  ['7001', 'Green olives 2 kg', 'bucket'],
].map(([erpCode, name, unit, category = 'Grocery']) => ({
  id: erpCode,
  erpCode,
  name,
  unit,
  category,
}));
const index = new ItemIndex(ITEMS);

function matchLine(text, purchasedItemIds = []) {
  const [line] = matchPastedOrder(text, {index, purchasedItemIds});
  return {
    status: line.status,
    doubt: line.doubt,
    candidates: line.candidates.map(({item, quantity}) => [item.id, quantity]),
  };
}

describe('matchPastedOrder', () => {
  it.each([
    ['10 honey 500 g', 'PA-220', '10'],
    ['honey 0,5kg x10', 'PA-220', '10'],
    ['10 honey 500', 'PA-220', '10'],
    ['4 jars of honey 1000g', 'PA-221', '4'],
    ['4 un honey 1kg', 'PA-221', '4'],
    ['a dozen honey 1kg', 'PA-221', '12'],
    ['2,5 kg cheese', 'DA-104', '2.5'],
    ['cheese 2,5 kg', 'DA-104', '2.5'],
    ['750g cheese', 'DA-104', '0.75'],
    ['DA-104 - 3', 'DA-104', '3'],
    ['3 da104', 'DA-104', '3'],
    ['3 DA 104', 'DA-104', '3'],
    ['PA-220 honey x2', 'PA-220', '2'],
    ['7001 - 3', '7001', '3'],
    ['6 ACUCAR CRISTAL', 'PA-301', '6'],
    ['6 pães integrais', 'PA-302', '6'],
    ['2 cases peeled tomato', 'PA-118', '2'],
    ['a case of tomatoes', 'PA-118', '1'],
    ['10 hony 500g', 'PA-220', '10'],
    ['3 chocolte', 'SW-031', '3'],
    ['3 dark choc', 'SW-031', '3'],
    ['2 kg queijo muzzarella', 'DA-020', '2'],
    ['5 butter', 'DA-011', '5'],
    ['2 cx lager', 'DR-402', '2'],
    ['2 sacos de lixo', 'CL-001', '2'],
    ['3 eggs 12 un', 'DA-030', '3'],
    ['3 coffee filter 103', 'PA-303', '3'],
  ])('matches %j automatically', (text, itemId, quantity) => {
    expect(matchLine(text)).toEqual({
      status: 'matched',
      doubt: null,
      candidates: [[itemId, quantity]],
    });
  });

  it.each([
    ['10 honey', 'item', 'PA-220', '10'],
    ['honey 500 g', 'quantity', 'PA-220', '1'],
    ['Hi, honey 500 g please', 'quantity', 'PA-220', '1'],
    ['1.000 butter', 'quantity', 'DA-011', '1'],
    ['2,5 butter', 'quantity', 'DA-011', '2.5'],
    ['12 eggs', 'quantity', 'DA-030', '12'],
    ['coffee filter 103', 'quantity', 'PA-303', '1'],
    ['coffee filter 102', 'quantity', 'PA-303', '102'],
    ['5 kg açúcar', 'quantity', 'PA-301', '1'],
    ['~5 butter~', 'quantity', 'DA-011', '5'],
    ['DA-104', 'quantity', 'DA-104', '1'],
    ['20 kg açúcar', 'unit', 'PA-301', '4'],
    ['2 boxes of butter', 'unit', 'DA-011', '2'],
    ['6 cans peeled tomatoes', 'unit', 'PA-118', '6'],
    ['3 un cheese', 'unit', 'DA-104', '3'],
    ['5 butter 500 g', 'size', 'DA-011', '5'],
    ['2 or 3 butter', 'wording', 'DA-011', '2'],
    ['5 organic butter', 'wording', 'DA-011', '5'],
    ['cancel the 5 butter', 'wording', 'DA-011', '5'],
    ['10 chocolate bars', 'wording', 'SW-031', '10'],
    ['2 apples', 'wording', 'DR-403', '2'],
    ['❌ 5 butter', 'quantity', 'DA-011', '5'],
    ['3 choc', 'wording', 'SW-031', '3'],
    ['5 batter', 'wording', 'DA-011', '5'],
    ['2 PA-220 olives', 'wording', 'PA-220', '2'],
  ])('asks about %j because of the %s', (text, doubt, itemId, quantity) => {
    const line = matchLine(text);

    expect(line).toMatchObject({status: 'uncertain', doubt});
    expect(line.candidates[0]).toEqual([itemId, quantity]);
  });

  it.each(['10 beer', '3 ZZ-999', 'can you deliver before the coffee break?'])(
    'leaves %j unmatched',
    text => {
      expect(matchLine(text).status).toBe('unmatched');
    },
  );

  it.each(['Bom dia, Ana!', 'Thanks, Tom', 'For the coffee:'])(
    'reports %j as conversation',
    text => {
      expect(matchLine(text).status).toBe('conversation');
    },
  );

  it('leaves a paragraph unmatched', () => {
    expect(matchLine('10 honey '.repeat(300)).status).toBe('unmatched');
  });

  it('matches the only variant that the customer buys', () => {
    expect(matchLine('10 honey', ['PA-221'])).toMatchObject({
      status: 'matched',
      candidates: [['PA-221', '10']],
    });
  });

  it('lists the more usual of two purchased variants first', () => {
    expect(matchLine('10 honey', ['PA-221', 'PA-220'])).toMatchObject({
      status: 'uncertain',
      candidates: [
        ['PA-221', '10'],
        ['PA-220', '10'],
      ],
    });
  });

  it('prefers the written size to the purchased one', () => {
    expect(matchLine('10 honey 500g', ['PA-221']).candidates).toEqual([
      ['PA-220', '10'],
    ]);
  });

  it('asks when the exact name is not the item that the customer buys', () => {
    expect(matchLine('5 butter', ['DA-012']).status).toBe('uncertain');
  });
});
