import {useTranslation} from 'react-i18next';
import {showToast} from '../../../components';
import {setLineQuantity} from '../../../domain/orderLine';
import {useErrorToast} from '../../../hooks/useErrorToast';

/** Returns a function that removes the lines of `itemIds` and offers Undo. */
export function useLineRemoval(editor) {
  const {t} = useTranslation('orders');
  const showError = useErrorToast();

  return function removeLines(itemIds) {
    const removals = editor.order.lines
      .map((line, index) => ({line, index}))
      .filter(({line}) => itemIds.includes(line.itemId));
    if (removals.length === 0) {
      return;
    }
    const toast = {
      tone: 'neutral',
      message:
        removals.length === 1
          ? t('line.removed', {name: removals[0].line.itemName})
          : t('line.severalRemoved', {lineCount: removals.length}),
      action: {
        label: t('common:undo'),
        onPress: () => editor.restoreLines(removals).catch(showError),
      },
    };
    editor.removeLines(itemIds).then(() => showToast(toast), showError);
  };
}

export function useLineActions(editor, line) {
  const showError = useErrorToast();
  const removeLines = useLineRemoval(editor);
  const removeLine = () => removeLines([line.itemId]);

  function changeQuantity(quantity) {
    if (quantity === '0') {
      removeLine();
    } else {
      editor.saveLine(setLineQuantity(line, quantity)).catch(showError);
    }
  }

  return {removeLine, changeQuantity};
}
