import {useTranslation} from 'react-i18next';
import {Badge} from '../../components';

const STATUS_TONES = {
  draft: 'neutral',
  submitted: 'warning',
  received: 'info',
  invoiced: 'success',
  cancelled: 'neutral',
  rejected: 'error',
};

export function OrderStatusBadge({status}) {
  const {t} = useTranslation('orders');

  return <Badge label={t(`status.${status}`)} tone={STATUS_TONES[status]} />;
}
