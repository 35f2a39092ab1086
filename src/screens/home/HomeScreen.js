import {observer} from 'mobx-react-lite';
import {Screen} from '../../components';
import {summarizeSales} from '../../domain/salesSummary';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {usePullToSync} from '../../hooks/usePullToSync';
import {useStores} from '../../hooks/useStores';
import {AttentionList} from './AttentionList';
import {DueCustomerList} from './DueCustomerList';
import {HomeHeader} from './HomeHeader';
import {Shortcuts} from './Shortcuts';
import {TodaySummary} from './TodaySummary';
import {WeekChart} from './WeekChart';

export const HomeScreen = observer(function HomeScreen() {
  const {orders} = useStores();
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
      <WeekChart sales={sales} />
      <AttentionList />
      <DueCustomerList />
    </Screen>
  );
});
