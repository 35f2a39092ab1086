import {useMutation} from '@tanstack/react-query';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {
  CardList,
  IconTile,
  ListRow,
  showToast,
  useConfirm,
} from '../../components';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useFormatters} from '../../hooks/useFormatters';
import {usePullToSync} from '../../hooks/usePullToSync';
import {useStores} from '../../hooks/useStores';
import {useTheme} from '../../theme';

function TaskRow({icon, isBusy, ...rowProps}) {
  const {colors} = useTheme();

  return (
    <ListRow
      leading={<IconTile icon={icon} size={36} />}
      trailing={
        isBusy && <ActivityIndicator aria-hidden color={colors.primaryText} />
      }
      aria-busy={isBusy}
      disabled={isBusy}
      {...rowProps}
    />
  );
}

export const DataSettings = observer(function DataSettings() {
  const {t} = useTranslation('account');
  const {sync} = useStores();
  const {formatRecentTime} = useFormatters();
  const confirm = useConfirm();
  const getErrorMessage = useErrorMessage();
  const manualSync = usePullToSync();
  const clearMutation = useMutation({
    mutationFn: () => sync.clearCache(),
    onSuccess: () => showToast({message: t('clearCache.done')}),
    onError: error =>
      showToast({message: getErrorMessage(error), tone: 'error'}),
  });

  async function clearCache() {
    if (!sync.isOnline) {
      showToast({message: t('clearCache.offline'), tone: 'neutral'});
      return;
    }
    const isConfirmed = await confirm({
      title: t('clearCache.title'),
      message: t('clearCache.message'),
      confirmLabel: t('clearCache.confirm'),
    });
    if (isConfirmed) {
      clearMutation.mutate();
    }
  }

  return (
    <CardList>
      <TaskRow
        icon="sync"
        title={t('common:syncNow')}
        subtitle={
          sync.lastSyncAt &&
          t('settings.lastSync', {time: formatRecentTime(sync.lastSyncAt)})
        }
        isBusy={manualSync.isRefreshing}
        onPress={manualSync.onRefresh}
      />
      <TaskRow
        icon="trash"
        title={t('clearCache.action')}
        subtitle={t('clearCache.hint')}
        isBusy={clearMutation.isPending}
        onPress={clearCache}
      />
    </CardList>
  );
});
