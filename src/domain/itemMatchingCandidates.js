import {SIMILARITY} from './itemMatchingSpelling';
import {readTerms} from './itemMatchingTerms';
import {convertQuantity, isSoldBy} from './itemMatchingUnits';
import {DERIVED_PRODUCTS} from './pastedOrderVocabulary';

// From here on, a number without a unit can name a size: "honey 500".
const MIN_BARE_SIZE = 50;
const DERIVED_PRODUCT_KEYS = new Set(
  readTerms(DERIVED_PRODUCTS.join(' ')).map(({key}) => key),
);

function isWord(term) {
  return term.kind === 'word';
}

function isExact(similarity) {
  return similarity === SIMILARITY.exact;
}

function rateTerm(queryTerm, nameTerm, index) {
  if (isWord(queryTerm)) {
    return index.findSpellings(queryTerm).get(nameTerm.key) ?? SIMILARITY.none;
  }
  const isBareSize =
    queryTerm.kind === 'number' &&
    queryTerm.amount >= MIN_BARE_SIZE &&
    queryTerm.amount === nameTerm.amount;
  return isBareSize || queryTerm.key === nameTerm.key
    ? SIMILARITY.exact
    : SIMILARITY.none;
}

/** A word outside the name can still be the item's category or unit of sale. */
function describesItem(term, item, index) {
  return (
    (isWord(term) && term.unit?.factor === 1 && isSoldBy(item, term.unit)) ||
    index.getTerms(item.category ?? '').some(({key}) => key === term.key)
  );
}

/** Pairs each query term with a different term of the item's name. */
function compareTerms(queryTerms, item, index) {
  const extraTerms = [...index.getTerms(item.name)];
  const missingTerms = [];
  const wordSimilarities = [];
  for (const term of queryTerms) {
    const termIndex = extraTerms.findIndex(
      nameTerm => rateTerm(term, nameTerm, index) !== SIMILARITY.none,
    );
    if (termIndex !== -1) {
      const [nameTerm] = extraTerms.splice(termIndex, 1);
      if (isWord(term)) {
        wordSimilarities.push(rateTerm(term, nameTerm, index));
      }
    } else if (!describesItem(term, item, index)) {
      missingTerms.push(term);
    }
  }
  return {extraTerms, missingTerms, wordSimilarities};
}

/** The query's only word is an ingredient of the item rather than the item. */
function isDerivedProduct({extraTerms, wordSimilarities}) {
  return (
    wordSimilarities.length === 1 &&
    extraTerms.some(({key}) => DERIVED_PRODUCT_KEYS.has(key))
  );
}

function findNameDoubt(comparison) {
  const {missingTerms, wordSimilarities} = comparison;
  if (missingTerms.length > 0) {
    return missingTerms.some(isWord) ? 'wording' : 'size';
  }
  // An abbreviation or a changed letter needs an exact word beside it.
  const isUnsupported =
    wordSimilarities.includes(SIMILARITY.loose) &&
    !wordSimilarities.some(isExact);
  return isUnsupported || isDerivedProduct(comparison) ? 'wording' : null;
}

function createCandidate(item, queryTerms, reading, context) {
  const {index, purchaseRanks} = context;
  const nameTerms = index.getTerms(item.name);
  const comparison = compareTerms(queryTerms, item, index);
  const {extraTerms, missingTerms, wordSimilarities} = comparison;
  const {quantity, doubt} = convertQuantity(reading, item, nameTerms);
  return {
    item,
    quantity,
    quantityDoubt: doubt,
    nameDoubt: findNameDoubt(comparison),
    // Size and pack variants of one product share this key.
    productKey: nameTerms
      .filter(term => isWord(term) && !term.unit)
      .map(({key}) => key)
      .join(' '),
    exactWordCount: wordSimilarities.filter(isExact).length,
    missingWordCount: missingTerms.filter(isWord).length,
    missingTermCount: missingTerms.length,
    extraWordCount: extraTerms.filter(term => isWord(term) && !term.unit)
      .length,
    extraTermCount: extraTerms.length,
    similarity: wordSimilarities.reduce((sum, value) => sum + value, 0),
    isPurchased: purchaseRanks.has(item.id),
    purchaseRank: purchaseRanks.get(item.id) ?? purchaseRanks.size,
  };
}

function compareCandidates(a, b) {
  return (
    a.missingWordCount - b.missingWordCount ||
    a.missingTermCount - b.missingTermCount ||
    b.similarity - a.similarity ||
    Boolean(a.nameDoubt) - Boolean(b.nameDoubt) ||
    Math.sign(a.extraWordCount) - Math.sign(b.extraWordCount) ||
    a.purchaseRank - b.purchaseRank ||
    (a.quantityDoubt === 'unit') - (b.quantityDoubt === 'unit') ||
    a.extraWordCount - b.extraWordCount ||
    a.extraTermCount - b.extraTermCount
  );
}

/** The items that `reading.query` can mean, best first. */
export function findCandidates(reading, context) {
  const codeCandidates = context.index
    .findItemsByCode(reading.query)
    .map(({item, remainingQuery}) =>
      createCandidate(item, readTerms(remainingQuery), reading, context),
    );
  const confirmedCandidates = codeCandidates.filter(
    ({nameDoubt}) => !nameDoubt,
  );
  if (confirmedCandidates.length > 0) {
    return confirmedCandidates;
  }

  const queryTerms = readTerms(reading.query);
  const words = queryTerms.filter(isWord);
  const productWords = words.filter(term => !term.unit);
  const nameCandidates = context.index
    .findItemsByWords(productWords.length > 0 ? productWords : words)
    .map(item => createCandidate(item, queryTerms, reading, context));
  const otherCodeCandidates = codeCandidates.filter(({item}) =>
    nameCandidates.every(candidate => candidate.item !== item),
  );
  return [...otherCodeCandidates, ...nameCandidates].sort(compareCandidates);
}
