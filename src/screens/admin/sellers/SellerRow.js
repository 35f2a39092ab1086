import {useTranslation} from 'react-i18next';
import {Avatar, Badge, ListRow} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';

const STATUS_TONES = {
  active: 'success',
  invited: 'primary',
  invitationExpired: 'warning',
  invitationUndelivered: 'error',
  removed: 'neutral',
};

export function SellerRow({seller, detail, onPress}) {
  const {t} = useTranslation('admin');
  const {formatRecentTime} = useFormatters();
  const {status, lastSyncAt, invitedAt} = seller;

  function describeActivity() {
    const hasJoined = status === 'active' || status === 'removed';
    if (!hasJoined && invitedAt) {
      return t('sellers.invitedAt', {time: formatRecentTime(invitedAt)});
    }
    return lastSyncAt
      ? t('sellers.lastSync', {time: formatRecentTime(lastSyncAt)})
      : t('sellers.neverSynced');
  }

  return (
    <ListRow
      accessible
      leading={<Avatar name={seller.name} />}
      title={seller.name}
      subtitle={`${detail}\n${describeActivity()}`}
      trailing={
        <Badge
          tone={STATUS_TONES[status]}
          label={t(`sellers.status.${status}`)}
        />
      }
      onPress={onPress}
    />
  );
}
