import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useStores} from '../../hooks/useStores';

/** Says that the phone is offline, or that `query` failed to refresh what is on screen. */
export const ConnectionNotice = observer(function ConnectionNotice({query}) {
  const {t} = useTranslation('admin');
  const {sync} = useStores();
  const getErrorMessage = useErrorMessage();

  if (!sync.isOnline) {
    return (
      <Notice
        tone="warning"
        icon="offline"
        title={t('common:connectionNeeded')}
        message={t('offline')}
      />
    );
  }
  if (query?.isRefetchError) {
    return (
      <Notice
        tone="warning"
        icon="warning"
        title={t('refreshFailed')}
        message={getErrorMessage(query.error)}
        action={{label: t('common:retry'), onPress: () => query.refetch()}}
      />
    );
  }
  return null;
});
