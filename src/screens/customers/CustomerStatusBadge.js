import {useTranslation} from 'react-i18next';
import {Badge} from '../../components';
import {isRegistrationRejected} from '../../domain/customer';

const STATUS_TONES = {
  active: 'success',
  pending: 'warning',
  blocked: 'error',
  rejected: 'error',
};

export function CustomerStatusBadge({customer}) {
  const {t} = useTranslation();
  const status = isRegistrationRejected(customer)
    ? 'rejected'
    : customer.status;

  return (
    <Badge tone={STATUS_TONES[status]} label={t(`customerStatus.${status}`)} />
  );
}
