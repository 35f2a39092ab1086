import {useTranslation} from 'react-i18next';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {EmptyState} from '../EmptyState/EmptyState';

export function ErrorState({error, onRetry}) {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isNetworkError = error.code === 'network_error';

  return (
    <EmptyState
      icon={isNetworkError ? 'offline' : 'danger'}
      tone={isNetworkError ? 'neutral' : 'error'}
      title={t(isNetworkError ? 'connectionNeeded' : 'loadFailed')}
      message={getErrorMessage(error)}
      action={{label: t('retry'), icon: 'refresh', onPress: () => onRetry()}}
    />
  );
}
