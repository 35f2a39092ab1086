import fc from 'fast-check';
import {parsePastedOrder, readPastedLines} from './pastedOrder';

describe('parsePastedOrder', () => {
  it.each([
    ['10 honey', '10', 'honey'],
    ['honey x10', '10', 'honey'],
    ['honey X 10', '10', 'honey'],
    ['honey 10x', '10', 'honey'],
    ['10x honey', '10', 'honey'],
    ['10 × honey', '10', 'honey'],
    ['honey 10', '10', 'honey'],
    ['honey: 10', '10', 'honey'],
    ['honey-10', '10', 'honey'],
    ['10honey', '10', 'honey'],
    ['PA-220;12', '12', 'PA-220'],
    ['honey=10', '10', 'honey'],
    ['honey (10)', '10', 'honey'],
    ['honey qty 10', '10', 'honey'],
    ['10 - honey', '10', 'honey'],
    ['10 jars of honey', '10', 'honey'],
    ['03cx de feijão', '3', 'feijão'],
    ['2,5 kg queijo', '2.5', 'queijo'],
    ['2.5kg cheese', '2.5', 'cheese'],
    ['queijo - 2,5 kg', '2.5', 'queijo'],
    ['500 g de queijo', '0.5', 'queijo'],
    ['meio quilo de queijo', '0.5', 'queijo'],
    ['duas caixas de leite', '2', 'leite'],
    ['half a dozen lemons', '6', 'lemons'],
    ['a case of tomatoes', '1', 'tomatoes'],
    ['DA-104 - 3', '3', 'DA-104'],
    ['3 DA-104', '3', 'DA-104'],
    ['1042 x 3', '3', '1042'],
    ['3 x 1042', '3', '1042'],
  ])('reads the quantity in %j', (text, quantity, query) => {
    expect(parsePastedOrder(text)).toEqual([{quantity, query}]);
  });

  it.each([
    ['honey 500 g', null, 'honey 500 g'],
    ['500g honey', null, '500g honey'],
    ['10 honey 500 g', '10', 'honey 500 g'],
    ['honey 500 g x10', '10', 'honey 500 g'],
    ['honey 500 g 10', '10', 'honey 500 g'],
    ['10x500g honey', '10', '500g honey'],
    ['5kg arroz - 10', '10', '5kg arroz'],
    ['3 chocolate 70%, 12 bars', '3', 'chocolate 70%, 12 bars'],
    ['3 eggs, tray of 30', '3', 'eggs, tray of 30'],
    ['honey $20', null, 'honey $20'],
    ['beer 12x350ml', null, 'beer 12x350ml'],
    ['DA-104', null, 'DA-104'],
  ])('keeps the size or code of %j in the query', (text, quantity, query) => {
    expect(parsePastedOrder(text)).toEqual([{quantity, query}]);
  });

  it.each(['honey', '0 honey', '1.500 honey', '9999999 honey'])(
    'reads no quantity from %j',
    text => {
      expect(parsePastedOrder(text)).toEqual([
        {quantity: null, query: 'honey'},
      ]);
    },
  );

  it.each([
    '- 10 honey',
    '• 10 honey',
    '*10 honey*',
    '✅ 10 honey 🙏',
    '1. 10 honey',
    '2) honey x10',
    '3️⃣ 10 honey',
    '[10/01/2027, 09:12:33] Maria Souza: 10 honey',
    '\u200e[09:12, 10/01/2027] +55 11 99999-0000: 10 honey',
    '10/01/2027 09:12 - Maria: 10 honey',
    '1/10/27, 9:12\u202fAM - Maria: honey: 10',
    'Hi Ana, please send me 10 honey, thanks!',
    'Bom dia! Me vê 10 honey por favor',
  ])('removes what surrounds the request in %j', text => {
    expect(parsePastedOrder(text)).toEqual([{quantity: '10', query: 'honey'}]);
  });

  it('leaves out greetings, headings and blank lines', () => {
    const message = 'Bom dia, Ana!\r\nMy list:\n\n10 honey\n \nThanks\n👍';

    expect(parsePastedOrder(message)).toEqual([
      {quantity: '10', query: 'honey'},
    ]);
  });

  it('does not read list numbers as quantities', () => {
    expect(parsePastedOrder('1 - honey\n2 - 5 butter')).toEqual([
      {quantity: null, query: 'honey'},
      {quantity: '5', query: 'butter'},
    ]);
  });

  it('splits several requests on one line', () => {
    expect(
      parsePastedOrder('10 honey, 5 salt and pepper e 2,5 kg ham'),
    ).toEqual([
      {quantity: '10', query: 'honey'},
      {quantity: '5', query: 'salt and pepper'},
      {quantity: '2.5', query: 'ham'},
    ]);
  });
});

describe('readPastedLines', () => {
  it('keeps a greeting, marked as conversation', () => {
    expect(readPastedLines('Good morning!')).toMatchObject([
      {text: 'Good morning!', isConversation: true},
    ]);
  });

  it('keeps the last word of any text', () => {
    const fragment = fc.constantFrom(
      ...['10', '2,5', 'x', 'kg', 'de', 'hi', 'half', 'a', 'honey', '1.'],
      ...[' ', ' ', ' ', '-', ',', '(', ':', '\n', '🙏', ' e '],
    );
    fc.assert(
      fc.property(fc.array(fragment, {maxLength: 12}), fragments => {
        const lines = readPastedLines(`${fragments.join('')} olives`);

        expect(lines.at(-1).readings[0].query).toMatch(/olives$/);
      }),
      {seed: 1, numRuns: 500},
    );
  });
});
