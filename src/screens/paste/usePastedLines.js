import {useState} from 'react';
import {matchPastedOrder} from '../../domain/itemMatching';
import {ItemIndex} from '../../domain/itemMatchingIndex';
import {MAX_LINE_COUNT} from '../../domain/limits';
import {parsePastedOrder} from '../../domain/pastedOrder';
import {useStores} from '../../hooks/useStores';

/** Why `message` cannot be reviewed: 'empty', 'tooLong' or null. */
export function findMessageError(message) {
  const requestCount = parsePastedOrder(message).length;
  if (requestCount === 0) {
    return 'empty';
  }
  return requestCount > MAX_LINE_COUNT ? 'tooLong' : null;
}

/** The clipboard can hold anything; an order has at least one quantity. */
function isOrderMessage(text) {
  return (
    !findMessageError(text) &&
    parsePastedOrder(text).some(({quantity}) => quantity)
  );
}

function createReviewLine(match, id, editor) {
  const line = {...match, id, selection: null, isSkipped: false};
  if (match.status !== 'matched') {
    return line;
  }
  const [candidate] = match.candidates;
  return editor.getPrice(editor.priceTableId, candidate.item.id)
    ? {...line, selection: candidate}
    : {...line, status: 'uncertain', doubt: 'price'};
}

/**
 * The message and its lines, which are kept until the message's text changes.
 * A line is a `matchPastedOrder` result plus the seller's decision: `selection`
 * (`{item, quantity}` or null) and `isSkipped`.
 */
export function usePastedLines({editor, purchases, clipboardText}) {
  const {catalog} = useStores();

  function matchMessage(text) {
    return matchPastedOrder(text, {
      index: new ItemIndex(catalog.items),
      purchasedItemIds: purchases.map(({itemId}) => itemId),
    }).map((match, id) => createReviewLine(match, id, editor));
  }

  const [state, setState] = useState(() => {
    const message = isOrderMessage(clipboardText) ? clipboardText : '';
    const lines = message ? matchMessage(message) : null;
    return {message, lines, isEditing: !lines, isDirty: false};
  });
  const update = changes => setState(current => ({...current, ...changes}));

  return {
    ...state,
    editMessage: () => update({isEditing: true}),
    setMessage: message =>
      update({message, lines: null, isDirty: message !== ''}),
    reviewMessage: () =>
      update({
        isEditing: false,
        lines: state.lines ?? matchMessage(state.message),
      }),
    updateLine: (id, changes) =>
      setState(current => ({
        ...current,
        isDirty: true,
        lines: current.lines.map(line =>
          line.id === id ? {...line, ...changes} : line,
        ),
      })),
  };
}
