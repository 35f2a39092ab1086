import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {Badge, Text} from '../../components';
import {useFormatters} from '../../hooks/useFormatters';
import {useStores} from '../../hooks/useStores';

/** Null when the ERP reports no stock figure for the item. */
function useStockStatus(itemId) {
  const {t} = useTranslation('catalog');
  const {formatQuantity} = useFormatters();
  const stock = useStores().catalog.getStock(itemId);

  if (!stock) {
    return null;
  }
  return Number(stock.stockQty) > 0
    ? {
        tone: 'success',
        label: t('inStock', {quantity: formatQuantity(stock.stockQty)}),
      }
    : {tone: 'error', label: t('outOfStock')};
}

export const StockBadge = observer(function StockBadge({itemId, style}) {
  const status = useStockStatus(itemId);
  return status && <Badge {...status} style={style} />;
});

/** Continues a line of footnote text. */
export const StockText = observer(function StockText({itemId}) {
  const status = useStockStatus(itemId);
  return (
    status && (
      <>
        {' · '}
        <Text
          variant="footnote"
          color={status.tone === 'error' ? 'error' : 'textSecondary'}
        >
          {status.label}
        </Text>
      </>
    )
  );
});
