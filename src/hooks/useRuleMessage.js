import {useTranslation} from 'react-i18next';
import {useErrorMessage} from './useErrorMessage';
import {useFormatters} from './useFormatters';

const AMOUNT_PARAMS = ['minUnitPrice', 'minOrderTotal', 'maxTotal', 'total'];

/**
 * Returns a function that translates a rule violation or a rejection. `reason`
 * is the ERP's own text. Any other code gets its general error message.
 */
export function useRuleMessage() {
  const {t, i18n} = useTranslation('rules');
  const {formatAmount, formatPercent} = useFormatters();
  const getErrorMessage = useErrorMessage();

  function formatParam([name, value]) {
    if (AMOUNT_PARAMS.includes(name)) {
      return [name, formatAmount(value)];
    }
    return [name, name === 'maxDiscountPct' ? formatPercent(value) : value];
  }

  return ({code, params, reason}) => {
    if (code === 'erp_rejected' && reason) {
      return reason;
    }
    if (!i18n.exists(`rules:${code}`)) {
      return reason || getErrorMessage({code, params});
    }
    const formattedParams = Object.entries(params ?? {}).map(formatParam);
    return t(code, {
      context: params?.customerRejectCode,
      replace: Object.fromEntries(formattedParams),
    });
  };
}
