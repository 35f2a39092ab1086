import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../components';
import {useErrorMessage} from './useErrorMessage';
import {useStores} from './useStores';

/** A manual sync that reports its failure. Background syncs show no spinner. */
export function usePullToSync() {
  const {t} = useTranslation();
  const {sync} = useStores();
  const getErrorMessage = useErrorMessage();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function onRefresh() {
    setIsRefreshing(true);
    await sync.syncNow();
    setIsRefreshing(false);
    if (!sync.isOnline) {
      showToast({message: t('offline.syncLater'), tone: 'neutral'});
    } else if (sync.error) {
      showToast({message: getErrorMessage(sync.error), tone: 'error'});
    }
  }

  return {onRefresh, isRefreshing};
}
