import {useNavigation, useRoute} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {
  BottomBar,
  Button,
  QuantityScope,
  Sheet,
  Text,
} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {useStores} from '../../../hooks/useStores';
import {ROUTES} from '../../../navigation/routes';
import {QuantityForm} from './QuantityForm';

export const AddToCartBar = observer(function AddToCartBar({
  item,
  editor,
  priceTableId,
  lastQuantity,
}) {
  const {t} = useTranslation('catalog');
  const {catalog} = useStores();
  const {formatQuantity} = useFormatters();
  const navigation = useNavigation();
  // A route parameter, so that the customer picker can return to an open sheet.
  const {askQuantity = false} = useRoute().params;
  const setAskQuantity = value => navigation.setParams({askQuantity: value});

  if (!priceTableId) {
    return (
      <BottomBar>
        <Text variant="caption" color="textSecondary" align="center">
          {t('rules:no_usable_price_table')}
        </Text>
      </BottomBar>
    );
  }
  const price = catalog.getPrice(priceTableId, item.id);
  const line = editor?.getLine(item.id);
  const isUnpriced = !price && catalog.hasLoadedPrices(priceTableId);

  function startAdding() {
    if (editor) {
      setAskQuantity(true);
    } else {
      navigation.navigate(ROUTES.customerPicker, {itemId: item.id});
    }
  }

  return (
    <BottomBar>
      {line && (
        <Text variant="captionStrong" color="success" align="center">
          {t('inOrder', {
            quantity: formatQuantity(line.quantity),
            unit: item.unit,
            customerName: editor.draft.customerName,
          })}
        </Text>
      )}
      {isUnpriced ? (
        <Button label={t('notPriced')} disabled />
      ) : (
        <Button
          icon="cart"
          iconVariant="Bold"
          label={t(line ? 'changeQuantity' : 'addToCart')}
          onPress={startAdding}
        />
      )}
      {editor?.isReady && price && (
        <Sheet isVisible={askQuantity} onClose={() => setAskQuantity(false)}>
          <QuantityScope>
            <QuantityForm
              item={catalog.getItem(item.id)}
              editor={editor}
              listUnitPrice={price.unitPrice}
              lastQuantity={lastQuantity}
              onSaved={() => setAskQuantity(false)}
            />
          </QuantityScope>
        </Sheet>
      )}
    </BottomBar>
  );
});
