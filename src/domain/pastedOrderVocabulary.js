// English and Portuguese words of a chat order, as `normalizeSearchText` spells them.

function splitList(text) {
  return text.split(',').map(entry => entry.trim());
}

// [base unit, base units in one of these, spellings]
const UNIT_ROWS = [
  ['kg', 1, 'kg, kgs, k, kilo, kilos, kilogram, kilograms, quilo, quilos'],
  ['kg', 0.001, 'g, gr, grs, gram, grams, grama, gramas'],
  ['l', 1, 'l, lt, lts, ltr, liter, liters, litre, litres, litro, litros'],
  ['l', 0.001, 'ml'],
  ['m', 1, 'm, mt, mts, meter, meters, metre, metres, metro, metros'],
  ['m', 0.01, 'cm'],
  ['m', 0.001, 'mm'],
  ['lb', 1, 'lb, lbs'],
  ['lb', 0.0625, 'oz'],
  ['unit', 1, 'u, un, und, unds, unid, unids, unidade, unidades, unit, units'],
  ['unit', 1, 'ea, each, pc, pcs, piece, pieces, peca, pecas'],
  ['unit', 12, 'dz, doz, dozen, dozens, duzia, duzias'],
  ['box', 1, 'box, boxes, case, cases, cs, cx, cxs, caixa, caixas'],
  ['bale', 1, 'bale, bales, bundle, bundles, fd, fds, fardo, fardos'],
  ['crate', 1, 'crate, crates, engradado, engradados'],
  ['pallet', 1, 'pallet, pallets, palete, paletes'],
  ['pack', 1, 'pack, packs, pk, packet, packets, pct, pcts, pacote, pacotes'],
  ['tray', 1, 'tray, trays, bdj, bandeja, bandejas, cartela, cartelas'],
  ['bag', 1, 'bag, bags, sack, sacks, sc, saco, sacos'],
  ['bar', 1, 'bar, bars, barra, barras'],
  ['bottle', 1, 'bottle, bottles, btl, garrafa, garrafas, frasco, frascos'],
  ['bucket', 1, 'bucket, buckets, balde, baldes'],
  ['can', 1, 'can, cans, tin, tins, lata, latas'],
  ['carton', 1, 'carton, cartons, caixinha, caixinhas'],
  ['jar', 1, 'jar, jars, tub, tubs, pot, pots, pote, potes, vidro, vidros'],
  ['jug', 1, 'jug, jugs, galao, galoes'],
  ['loaf', 1, 'loaf, loaves'],
  ['roll', 1, 'roll, rolls, rolo, rolos'],
  ['sachet', 1, 'sachet, sachets, sache, saches'],
];
const MEASURE_BASES = splitList('kg, l, m, lb');
const MULTIPACK_BASES = splitList('box, bale, crate, pallet, pack, tray');

/** Spelling to `{base, factor, isMeasure, isMultipack}`. */
export const UNITS = new Map(
  UNIT_ROWS.flatMap(([base, factor, spellings]) =>
    splitList(spellings).map(spelling => [
      spelling,
      {
        base,
        factor,
        isMeasure: MEASURE_BASES.includes(base),
        isMultipack: MULTIPACK_BASES.includes(base),
      },
    ]),
  ),
);

export const NUMBER_WORDS = new Map(
  [
    ['0.5', 'half, meio, meia'],
    ['1', 'one, um, uma'],
    ['2', 'two, dois, duas'],
    ['3', 'three, tres'],
    ['4', 'four, quatro'],
    ['5', 'five, cinco'],
    ['6', 'six, seis'],
    ['7', 'seven, sete'],
    ['8', 'eight, oito'],
    ['9', 'nine, nove'],
    ['10', 'ten, dez'],
    ['11', 'eleven, onze'],
    ['12', 'twelve, doze'],
    ['15', 'fifteen, quinze'],
    ['20', 'twenty, vinte'],
    ['30', 'thirty, trinta'],
    ['40', 'forty, quarenta'],
    ['50', 'fifty, cinquenta'],
    ['100', 'cem'],
  ].flatMap(([value, words]) => splitList(words).map(word => [word, value])),
);

export const QUANTITY_LABELS = new Set(
  splitList('qty, qt, qtd, qtde, quant, quantity, quantidade'),
);

/** Words that do not tell items apart. "Sem" and "without" do. */
export const STOP_WORDS = new Set(
  splitList(`a, an, and, the, of, in, with, for, o, os, as, e, de, do, da, dos,
    das, em, com, para, pra, cod, codigo, code, ref, sku`),
);

/** "Apple" does not ask for apple juice, nor "morango" for bolo de morango. */
export const DERIVED_PRODUCTS = splitList(`juice, sauce, paste, puree, powder,
  oil, jam, syrup, soup, tea, cake, pie, pudding, fondue, cookie, biscuit,
  croissant, candy, sorbet, yogurt, flavour, flavor, suco, molho, extrato, polpa,
  po, oleo, geleia, xarope, sopa, cha, bolo, torta, pudim, biscoito, bala, doce,
  creme, sorvete, iogurte, farinha, sabor`);

export const GREETINGS = splitList(`hi, hello, hey, hiya, good morning, morning,
  good afternoon, good evening, how are you, thanks, thank you, many thanks,
  thx, cheers, regards, kind regards, best regards, that's all, bye,
  oi, ola, opa, e ai, bom dia, boa tarde, boa noite,
  tudo bem, tudo bom, obrigado, obrigada, muito obrigado, muito obrigada, obg,
  valeu, vlw, grato, grata, abraco, abracos, abs, att, atenciosamente, so isso,
  tchau`);

/** Phrases that can open or close a request without changing it. */
export const COURTESIES = [
  ...GREETINGS,
  ...splitList(`please, pls, plz, ok, also, too, as well, por favor, pfv, pf,
    por gentileza, tambem, tb, tbm, pra mim, para mim, today, tomorrow,
    for today, for tomorrow, this week, for this week, hoje, amanha, pra hoje,
    para hoje, pra amanha, para amanha, essa semana, esta semana`),
];

/** Phrases that can only open a request. */
export const REQUEST_OPENERS = splitList(`i, we, i'd, we'd, i'll, we'll, will,
  would, like, need, want, take, send, add, bring, give, put, order, me, us,
  can you, could you, can i get, can i have, can we get, can we have,
  could i get, could i have, could we get, could we have, and, plus, another,
  oh, ah, e, eu, vou, vamos, quero, queria, querer, gostaria de, preciso,
  precisamos, precisar, de, pode, poderia, manda, mande, mandar, envia, envie,
  enviar, traz, traga, trazer, coloca, coloque, colocar, bota, poe, separa,
  inclui, adiciona, acrescenta, anota, ve, ai, mais, segue, o pedido, pedido`);
