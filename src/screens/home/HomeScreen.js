import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {DailySalesChart, Notice, Screen} from '../../components';
import {summarizeSales} from '../../domain/salesSummary';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {usePullToSync} from '../../hooks/usePullToSync';
import {useStores} from '../../hooks/useStores';
import {AttentionList} from './AttentionList';
import {DueCustomerList} from './DueCustomerList';
import {HomeHeader} from './HomeHeader';
import {Shortcuts} from './Shortcuts';
import {TodaySummary} from './TodaySummary';

export const HomeScreen = observer(function HomeScreen() {
  const {t} = useTranslation('home');
  const {session, orders} = useStores();
  const now = useCurrentTime();
  const pullToSync = usePullToSync();
  const sales = summarizeSales(orders.recentSummaries, now);

  return (
    <Screen
      header={<HomeHeader now={now} onSync={pullToSync.onRefresh} />}
      {...pullToSync}
    >
      <TodaySummary sales={sales} draftCount={orders.draftSummaries.length} />
      <Shortcuts />
      {!session.company.lastErpSyncAt && (
        <Notice tone="primary" icon="info" message={t('awaitingErp')} />
      )}
      <DailySalesChart title={t('lastSevenDays')} days={sales.days} />
      <AttentionList />
      <DueCustomerList now={now} />
    </Screen>
  );
});
