import {useTranslation} from 'react-i18next';
import {EmptyState, Screen} from '../../components';

/** Shown in place of the navigator after a rendering error. */
export function RecoveryScreen({resetErrorBoundary}) {
  const {t} = useTranslation();

  return (
    <Screen isScrollable={false}>
      <EmptyState
        icon="danger"
        tone="error"
        title={t('recovery.title')}
        message={t('recovery.message')}
        action={{
          label: t('recovery.action'),
          icon: 'refresh',
          onPress: () => resetErrorBoundary(),
        }}
      />
    </Screen>
  );
}
