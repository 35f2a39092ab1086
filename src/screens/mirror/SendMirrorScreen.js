import {observer} from 'mobx-react-lite';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  ErrorState,
  Header,
  LoadingState,
  Screen,
} from '../../components';
import {useLoad} from '../../hooks/useLoad';
import {useRuleMessage} from '../../hooks/useRuleMessage';
import {useStores} from '../../hooks/useStores';
import {MirrorComposer} from './MirrorComposer';

function useMirrorOrder(orderId) {
  const {orders, customers, drafts} = useStores();
  const load = useCallback(async () => {
    const [order] = await Promise.all([
      orders.loadOrder(orderId),
      customers.load(),
    ]);
    if (order?.status === 'draft') {
      await drafts.getEditor(orderId).load();
    }
  }, [orders, customers, drafts, orderId]);
  const loadState = useLoad(load);

  const storedOrder = orders.getOrder(orderId);
  if (storedOrder?.status !== 'draft') {
    return {...loadState, order: storedOrder, violation: null};
  }
  // A quote has today's prices, which only the editor applies.
  const {order, violation} = drafts.getEditor(orderId);
  return {...loadState, order, violation};
}

export const SendMirrorScreen = observer(function SendMirrorScreen({
  route,
  navigation,
}) {
  const {t} = useTranslation('mirror');
  const getRuleMessage = useRuleMessage();
  const {order, violation, isLoading, error, retry} = useMirrorOrder(
    route.params.orderId,
  );

  if (!isLoading && !error && order && !violation) {
    return <MirrorComposer order={order} />;
  }

  function renderState() {
    if (isLoading) {
      return <LoadingState />;
    }
    if (error) {
      return <ErrorState error={error} onRetry={retry} />;
    }
    return (
      <EmptyState
        icon="document"
        title={t(violation ? 'invalidQuote' : 'orderMissing')}
        message={violation && getRuleMessage(violation)}
        action={{label: t('common:back'), onPress: () => navigation.goBack()}}
      />
    );
  }

  const title = t(order?.status === 'draft' ? 'sendQuote' : 'sendMirror');
  return (
    <Screen isScrollable={false} header={<Header title={title} />}>
      {renderState()}
    </Screen>
  );
});
