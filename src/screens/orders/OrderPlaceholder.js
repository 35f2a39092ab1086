import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  ErrorState,
  Header,
  LoadingState,
  Screen,
} from '../../components';

/** The screen of an order that is loading, failed to load or no longer exists. */
export function OrderPlaceholder({title, isLoading, error, retry}) {
  const {t} = useTranslation('orders');
  const navigation = useNavigation();

  function renderContent() {
    if (error) {
      return <ErrorState error={error} onRetry={retry} />;
    }
    if (isLoading) {
      return <LoadingState />;
    }
    return (
      <EmptyState
        icon="orders"
        title={t('missing.title')}
        message={t('missing.message')}
        action={{
          label: t('common:close'),
          variant: 'tinted',
          onPress: () => navigation.goBack(),
        }}
      />
    );
  }

  return (
    <Screen isScrollable={false} header={<Header title={title} />}>
      {renderContent()}
    </Screen>
  );
}
