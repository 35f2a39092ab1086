import {useTranslation} from 'react-i18next';
import {EmptyState} from '../EmptyState/EmptyState';

export function NoResultsState({title, message, onClearFilters}) {
  const {t} = useTranslation();

  return (
    <EmptyState
      icon="search"
      title={title}
      message={message}
      action={{
        label: t('clearFilters'),
        variant: 'tinted',
        onPress: onClearFilters,
      }}
    />
  );
}
