import {useMutation, useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {
  BottomBar,
  Button,
  CardList,
  EmptyState,
  Header,
  IconTile,
  ListRow,
  Notice,
  Screen,
} from '../../../components';
import {useErrorMessage} from '../../../hooks/useErrorMessage';
import {useFormatters} from '../../../hooks/useFormatters';
import {useStores} from '../../../hooks/useStores';
import {ROUTES} from '../../../navigation/routes';
import {getErpStatus, startErpImport} from '../../../services/api/erp';
import {ConnectionNotice} from '../ConnectionNotice';
import {QueryPlaceholder} from '../QueryPlaceholder';
import {usePullToRefetch} from '../usePullToRefetch';
import {ImportReport} from './ImportReport';
import {WaitingOrders} from './WaitingOrders';

const QUERY_KEY = ['erpStatus'];
const IMPORTING_POLL_INTERVAL_MS = 2000;
const IDLE_POLL_INTERVAL_MS = 15000;

const STATE_TILES = {
  importing: {icon: 'download', tone: 'primary'},
  notImported: {icon: 'clock', tone: 'neutral'},
  failed: {icon: 'danger', tone: 'error'},
  connected: {icon: 'check', tone: 'success'},
};

function getImportState({isImporting, lastImport}) {
  if (isImporting) {
    return 'importing';
  }
  if (!lastImport) {
    return 'notImported';
  }
  return lastImport.failureCode ? 'failed' : 'connected';
}

function ImportSummary({status}) {
  const {t} = useTranslation('admin');
  const {formatRecentTime} = useFormatters();
  const getErrorMessage = useErrorMessage('admin');
  const {lastImport, lastSuccessfulImportAt} = status;
  const state = getImportState(status);

  return (
    <>
      <CardList>
        <ListRow
          accessible
          aria-live="polite"
          leading={<IconTile {...STATE_TILES[state]} size={52} />}
          title={t(`erp.states.${state}`)}
          subtitle={
            lastSuccessfulImportAt
              ? t('erp.lastCompleteImport', {
                  time: formatRecentTime(lastSuccessfulImportAt),
                })
              : t('erp.neverImported')
          }
        />
      </CardList>
      {state === 'failed' && (
        <Notice
          title={getErrorMessage({code: lastImport.failureCode})}
          message={t('erp.failureAdvice', {
            time: formatRecentTime(lastImport.finishedAt),
          })}
        />
      )}
    </>
  );
}

export function ErpConnectionScreen({navigation}) {
  const {t} = useTranslation('admin');
  const {api, queryClient} = useStores();
  const getErrorMessage = useErrorMessage('admin');
  const query = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => getErpStatus(api),
    refetchInterval: ({state}) =>
      state.data?.isImporting
        ? IMPORTING_POLL_INTERVAL_MS
        : IDLE_POLL_INTERVAL_MS,
  });
  const importMutation = useMutation({
    mutationFn: () => startErpImport(api),
    onSuccess: newStatus => queryClient.setQueryData(QUERY_KEY, newStatus),
  });
  const pullToRefetch = usePullToRefetch(query);
  const status = query.data;
  const header = <Header title={t('menu:erpConnection')} />;

  if (!status) {
    return (
      <Screen header={header} isScrollable={false}>
        <QueryPlaceholder query={query} />
      </Screen>
    );
  }
  if (!status.isConnected) {
    return (
      <Screen header={header} isScrollable={false}>
        <EmptyState
          icon="erp"
          title={t('erp.notConnectedTitle')}
          message={t('erp.notConnectedMessage')}
          action={{
            icon: 'support',
            label: t('erp.contactSupport'),
            onPress: () => navigation.navigate(ROUTES.support),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <BottomBar>
          {importMutation.error && (
            <Notice
              icon="warning"
              message={getErrorMessage(importMutation.error)}
            />
          )}
          <Button
            icon="refresh"
            label={t('erp.importNow')}
            isLoading={importMutation.isPending || status.isImporting}
            onPress={() => importMutation.mutate()}
          />
        </BottomBar>
      }
      {...pullToRefetch}
    >
      <ConnectionNotice query={query} />
      <ImportSummary status={status} />
      <WaitingOrders status={status} />
      {status.lastImport?.feeds.some(feed => !feed.failureCode) && (
        <ImportReport feeds={status.lastImport.feeds} />
      )}
    </Screen>
  );
}
