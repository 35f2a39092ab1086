import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, IconButton, QuantityStepper} from '../../components';
import {useErrorToast} from '../../hooks/useErrorToast';
import {useFormatters} from '../../hooks/useFormatters';
import {useStores} from '../../hooks/useStores';
import {radius, useThemedStyles} from '../../theme';
import {useLineActions} from '../orders/editor/useLineActions';

function LineStepper({editor, line, isWide}) {
  const styles = useThemedStyles(createStyles);
  const {changeQuantity} = useLineActions(editor, line);

  return (
    <View style={isWide && styles.wideStepper}>
      <QuantityStepper
        name={line.itemName}
        value={line.quantity}
        onChange={changeQuantity}
      />
    </View>
  );
}

function AddButton({item, editor, lastQuantity, isWide}) {
  const {t} = useTranslation('catalog');
  const {formatQuantity} = useFormatters();
  const showError = useErrorToast();
  const quantity = lastQuantity && formatQuantity(lastQuantity);
  const label = t(lastQuantity ? 'addLastQuantity' : 'addItem', {
    name: item.name,
    quantity,
  });
  const addItem = () =>
    editor.setItemQuantity(item, lastQuantity ?? '1').catch(showError);

  if (!isWide && !lastQuantity) {
    return <IconButton icon="add" label={label} onPress={addItem} />;
  }
  return (
    <Button
      variant="tinted"
      size="small"
      icon="add"
      label={lastQuantity ? t('addQuantity', {quantity}) : t('add')}
      aria-label={label}
      onPress={addItem}
    />
  );
}

/** Adds the item to the order, at `lastQuantity` when given, or changes its line. */
export const ItemQuantity = observer(function ItemQuantity({
  item,
  editor,
  priceTableId,
  lastQuantity,
  isWide,
}) {
  const {catalog} = useStores();
  const line = editor.getLine(item.id);

  if (line) {
    // The key drops half-typed text when the list recycles the row.
    return (
      <LineStepper key={item.id} editor={editor} line={line} isWide={isWide} />
    );
  }
  const isPriced = priceTableId && catalog.getPrice(priceTableId, item.id);
  return isPriced ? (
    <AddButton
      item={item}
      editor={editor}
      lastQuantity={lastQuantity}
      isWide={isWide}
    />
  ) : null;
});

const createStyles = ({colors}) =>
  StyleSheet.create({
    wideStepper: {
      alignItems: 'center',
      borderRadius: radius.control,
      backgroundColor: colors.primaryTint,
    },
  });
