import {findCandidates} from './itemMatchingCandidates';
import {MAX_REQUEST_LENGTH, readPastedLines} from './pastedOrder';

const MAX_CANDIDATE_COUNT = 3;
// WhatsApp's strikethrough, and the cross mark and prohibition emoji.
const CANCELLATION_MARK = /~|\u274c|\ud83d\udeab/;

/** The candidates that satisfy `predicate`, or all of them when none does. */
function preferCandidates(candidates, predicate) {
  const preferred = candidates.filter(predicate);
  return preferred.length > 0 ? preferred : candidates;
}

function filterFitting(candidates) {
  return candidates.filter(candidate => candidate.missingTermCount === 0);
}

/** The one candidate that the wording and the purchases single out, or null. */
function selectCandidate(candidates) {
  const fitting = filterFitting(candidates);
  let remaining = preferCandidates(fitting, each => !each.nameDoubt);
  remaining = preferCandidates(remaining, each => each.extraWordCount === 0);
  remaining = preferCandidates(remaining, each => each.isPurchased);
  if (new Set(remaining.map(each => each.productKey)).size === 1) {
    remaining = preferCandidates(remaining, each => !each.quantityDoubt);
    remaining = preferCandidates(remaining, each => each.extraTermCount === 0);
  }
  const contradictsPurchases =
    fitting.some(each => each.isPurchased) && !remaining[0].isPurchased;
  return remaining.length === 1 && !contradictsPurchases ? remaining[0] : null;
}

/** Whether `interpretation` fully explains the line as a variant of `candidate`. */
function fitsProduct(interpretation, candidate) {
  return filterFitting(interpretation.candidates).some(
    ({productKey}) => productKey === candidate.productKey,
  );
}

function selectInterpretation(interpretations) {
  const countMissing = ({candidates}) => candidates[0].missingTermCount;
  const fewestMissing = Math.min(...interpretations.map(countMissing));
  const best = interpretations.filter(
    each => countMissing(each) === fewestMissing,
  );
  // "5 kg rice" and "filter 103" are names when the catalog has such items.
  const whole = best.find(({reading}) => reading.position === 'none');
  const isName =
    whole &&
    !best[0].reading.isExplicit &&
    fitsProduct(whole, best[0].candidates[0]);
  return isName ? whole : best[0];
}

/** "12 eggs" can be twelve trays or one tray of twelve. */
function hasRivalQuantity(selected, candidate, interpretations) {
  return interpretations.some(
    other =>
      other !== selected &&
      (other.reading.position === 'none'
        ? fitsProduct(other, candidate)
        : other.reading.isExplicit &&
          filterFitting(other.candidates).length > 0),
  );
}

/** Without a quantity, chat that resembles a name is not a request for it. */
function isPlausible({reading, candidates: [best]}, line) {
  if (!best || line.isHeading) {
    return false;
  }
  if (reading.position !== 'none' || !best.nameDoubt) {
    return true;
  }
  return !line.isConversation && best.exactWordCount > best.missingWordCount;
}

function createUncertainMatch(doubt, candidates) {
  return {
    status: 'uncertain',
    doubt,
    candidates: candidates
      .slice(0, MAX_CANDIDATE_COUNT)
      .map(({item, quantity}) => ({item, quantity})),
  };
}

function matchLine(line, context) {
  const interpretations = line.readings
    .filter(reading => reading.query.length <= MAX_REQUEST_LENGTH)
    .map(reading => ({reading, candidates: findCandidates(reading, context)}))
    .filter(interpretation => isPlausible(interpretation, line));
  if (interpretations.length === 0) {
    const status = line.isConversation ? 'conversation' : 'unmatched';
    return {status, doubt: null, candidates: []};
  }

  const selected = selectInterpretation(interpretations);
  const {candidates} = selected;
  const candidate = selectCandidate(candidates);
  if (!candidate) {
    const doubt = candidates[0].nameDoubt ?? 'item';
    return createUncertainMatch(doubt, candidates);
  }
  const hasRival = hasRivalQuantity(selected, candidate, interpretations);
  const isCancelled = CANCELLATION_MARK.test(line.text);
  const doubt =
    candidate.nameDoubt ??
    candidate.quantityDoubt ??
    (hasRival || isCancelled ? 'quantity' : null);
  if (doubt) {
    const others = candidates.filter(other => other !== candidate);
    return createUncertainMatch(doubt, [candidate, ...others]);
  }
  const {item, quantity} = candidate;
  return {status: 'matched', doubt: null, candidates: [{item, quantity}]};
}

/**
 * Matches each line of `message` against `index` (an ItemIndex), preferring
 * `purchasedItemIds` (most usual first).
 *
 * Returns `[{text, quantity, status, doubt, candidates: [{item, quantity}]}]`.
 * The line's `quantity` is as written; a candidate's is in its unit of sale.
 * `status` is 'matched' (one candidate), 'uncertain', 'unmatched' or
 * 'conversation'. An uncertain line's `doubt` is 'item', 'wording', 'size',
 * 'unit' or 'quantity'.
 */
export function matchPastedOrder(message, {index, purchasedItemIds}) {
  const purchaseRanks = new Map(purchasedItemIds.map((id, rank) => [id, rank]));
  return readPastedLines(message).map(line => ({
    text: line.text,
    quantity: line.readings[0].quantity,
    ...matchLine(line, {index, purchaseRanks}),
  }));
}
