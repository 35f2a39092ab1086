import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, EmptyState, Screen} from '../../components';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useSignOut} from '../../hooks/useSignOut';
import {useStores} from '../../hooks/useStores';
import {spacing} from '../../theme';
import {SyncProgress} from '../menu/SyncProgress';

export const FirstSyncScreen = observer(function FirstSyncScreen() {
  const {t} = useTranslation('auth');
  const {session, sync} = useStores();
  const getErrorMessage = useErrorMessage();
  const signOut = useSignOut();
  const isInterrupted =
    !sync.isSyncing && (!sync.isOnline || Boolean(sync.error));

  if (!isInterrupted) {
    return (
      <Screen isScrollable={false}>
        <EmptyState
          icon="download"
          title={t('firstSync.title', {companyName: session.company.name})}
          message={t('firstSync.message')}
        >
          <SyncProgress />
        </EmptyState>
      </Screen>
    );
  }

  const cause = sync.isOnline
    ? getErrorMessage(sync.error)
    : t('firstSync.offline');
  return (
    <Screen isScrollable={false}>
      <EmptyState
        icon="offline"
        tone="warning"
        title={t(
          sync.isOnline ? 'firstSync.failedTitle' : 'common:connectionNeeded',
        )}
        message={`${cause} ${t('firstSync.resumeHint')}`}
      >
        <View style={styles.actions}>
          <Button
            icon="refresh"
            label={t('common:retry')}
            onPress={() => sync.syncNow()}
          />
          <Button
            variant="text"
            label={t('signOut.action')}
            onPress={signOut}
          />
        </View>
      </EmptyState>
    </Screen>
  );
});

const styles = StyleSheet.create({
  actions: {gap: spacing.sm},
});
