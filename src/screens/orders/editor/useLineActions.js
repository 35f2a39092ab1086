import {useTranslation} from 'react-i18next';
import {showToast} from '../../../components';
import {setLineQuantity} from '../../../domain/orderLine';
import {useErrorToast} from '../../../hooks/useErrorToast';

export function useLineActions(editor, line) {
  const {t} = useTranslation('orders');
  const showError = useErrorToast();

  function removeLine() {
    const index = editor.itemIds.indexOf(line.itemId);
    const undoAction = {
      label: t('common:undo'),
      onPress: () => editor.saveLine(line, index).catch(showError),
    };
    editor
      .removeLines([line.itemId])
      .then(
        () =>
          showToast({
            tone: 'neutral',
            message: t('line.removed', {name: line.itemName}),
            action: undoAction,
          }),
        showError,
      );
  }

  function changeQuantity(quantity) {
    if (quantity === '0') {
      removeLine();
    } else {
      editor.saveLine(setLineQuantity(line, quantity)).catch(showError);
    }
  }

  return {removeLine, changeQuantity};
}
