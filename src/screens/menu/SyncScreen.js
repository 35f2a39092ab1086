import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  BottomBar,
  Button,
  Card,
  CardListItem,
  Header,
  IconTile,
  Notice,
  Screen,
  SectionTitle,
  Text,
  VirtualList,
} from '../../components';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useFormatters} from '../../hooks/useFormatters';
import {usePullToSync} from '../../hooks/usePullToSync';
import {useStores} from '../../hooks/useStores';
import {spacing} from '../../theme';
import {PendingUploadRow} from './PendingUploadRow';
import {SyncProgress} from './SyncProgress';
import {getSyncStatus, SYNC_STATUS_APPEARANCE} from './syncStatus';

const SyncSummary = observer(function SyncSummary() {
  const {t} = useTranslation('sync');
  const {sync} = useStores();
  const {formatRelativeDay, formatTime} = useFormatters();
  const getErrorMessage = useErrorMessage();
  const status = getSyncStatus(sync);

  return (
    <View style={styles.summary}>
      <Card style={styles.statusCard}>
        <View style={styles.status}>
          <IconTile {...SYNC_STATUS_APPEARANCE[status]} size={72} isRound />
          <Text
            variant="amount"
            align="center"
            aria-live="polite"
            style={styles.statusTitle}
          >
            {t(`status.${status}`, {count: sync.pendingUploadCount})}
          </Text>
          {sync.lastSyncAt ? (
            <Text color="textSecondary" align="center">
              {t('lastSync', {
                day: formatRelativeDay(sync.lastSyncAt),
                time: formatTime(sync.lastSyncAt),
              })}
            </Text>
          ) : null}
        </View>
        {sync.isSyncing && <SyncProgress />}
      </Card>
      {sync.isOnline && sync.error ? (
        <Notice icon="warning" message={getErrorMessage(sync.error)} />
      ) : null}
      {sync.pendingUploadCount > 0 ? (
        <SectionTitle title={t('waitingTitle')} />
      ) : (
        <Text variant="caption" color="textSecondary" align="center">
          {t('nothingWaiting')}
        </Text>
      )}
    </View>
  );
});

const UploadState = observer(function UploadState({upload}) {
  const {t} = useTranslation('sync');
  const {sync} = useStores();
  const {formatRecentTime} = useFormatters();
  const getErrorMessage = useErrorMessage('sync');
  const state =
    upload.state === 'waiting' && !sync.isOnline
      ? 'waitingForConnection'
      : upload.state;

  return (
    <>
      <Text
        variant="caption"
        color={state === 'exhausted' ? 'error' : 'textSecondary'}
      >
        {t(`uploadState.${state}`, {
          time: upload.nextAttemptAt && formatRecentTime(upload.nextAttemptAt),
        })}
      </Text>
      {upload.lastError ? (
        <Text variant="caption" color="textSecondary">
          {getErrorMessage(upload.lastError)}
        </Text>
      ) : null}
    </>
  );
});

export const SyncScreen = observer(function SyncScreen() {
  const {t} = useTranslation('sync');
  const {pendingUploads} = useStores().sync;
  const {onRefresh, isRefreshing} = usePullToSync();

  return (
    <Screen
      isScrollable={false}
      header={<Header title={t('title')} />}
      footer={
        <BottomBar>
          <Button
            icon="refresh"
            label={t('common:syncNow')}
            isLoading={isRefreshing}
            onPress={onRefresh}
          />
        </BottomBar>
      }
    >
      <VirtualList
        data={pendingUploads}
        keyExtractor={upload => upload.id}
        ListHeaderComponent={SyncSummary}
        renderItem={({item: upload, index}) => (
          <CardListItem
            isFirst={index === 0}
            isLast={index === pendingUploads.length - 1}
          >
            <PendingUploadRow upload={upload}>
              <UploadState upload={upload} />
            </PendingUploadRow>
          </CardListItem>
        )}
      />
    </Screen>
  );
});

const styles = StyleSheet.create({
  summary: {gap: spacing.md, paddingBottom: spacing.md},
  statusCard: {gap: spacing.lg, padding: spacing.xl},
  status: {alignItems: 'center', gap: spacing.xs},
  statusTitle: {marginTop: spacing.sm},
});
