import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {useRuleMessage} from '../../../hooks/useRuleMessage';

/** Names the limit that a line breaks and offers the nearest allowed value. */
export function LineViolationNotice({
  violation,
  onUnitPriceFix,
  onDiscountFix,
  onRemove,
}) {
  const {t} = useTranslation('orders');
  const {formatAmount, formatPercent} = useFormatters();
  const getRuleMessage = useRuleMessage();
  const {code, params} = violation;

  if (code === 'price_below_minimum') {
    const price = formatAmount(params.minUnitPrice);
    return (
      <Notice
        message={t('line.lowestPrice', {price})}
        action={{
          label: t('line.use', {value: price}),
          onPress: () => onUnitPriceFix(params.minUnitPrice),
        }}
      />
    );
  }
  if (code === 'discount_above_limit') {
    const pct = formatPercent(params.maxDiscountPct);
    return (
      <Notice
        message={t('line.highestDiscount', {pct})}
        action={{
          label: t('line.use', {value: pct}),
          onPress: () => onDiscountFix(params.maxDiscountPct),
        }}
      />
    );
  }
  return (
    <Notice
      message={
        code === 'item_not_priced'
          ? t('line.notPriced')
          : getRuleMessage(violation)
      }
      action={{label: t('common:remove'), onPress: onRemove}}
    />
  );
}
