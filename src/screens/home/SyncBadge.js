import {isToday} from 'date-fns/isToday';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Badge, SpringPressable} from '../../components';
import {useFormatters} from '../../hooks/useFormatters';
import {useStores} from '../../hooks/useStores';
import {sizes} from '../../theme';
import {getSyncStatus, SYNC_STATUS_APPEARANCE} from '../menu/syncStatus';

export const SyncBadge = observer(function SyncBadge({onPress}) {
  const {t} = useTranslation('home');
  const {sync} = useStores();
  const {formatTime, formatShortDate} = useFormatters();
  const status = getSyncStatus(sync);
  const {icon, tone} = SYNC_STATUS_APPEARANCE[status];
  const formatLastSync = isToday(sync.lastSyncAt)
    ? formatTime
    : formatShortDate;
  const label = t(`syncBadge.${status}`, {
    count: sync.pendingUploadCount,
    time: formatLastSync(sync.lastSyncAt),
  });

  return (
    <SpringPressable
      aria-label={`${label}. ${t('common:syncNow')}`}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <Badge
        tone={tone}
        icon={sync.isOnline ? icon : 'offline'}
        label={label}
        style={styles.badge}
      />
    </SpringPressable>
  );
});

const styles = StyleSheet.create({
  touchTarget: {
    justifyContent: 'center',
    maxWidth: '42%',
    minHeight: sizes.touchTarget,
  },
  badge: {minHeight: 30},
});
