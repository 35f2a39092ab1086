import {observer} from 'mobx-react-lite';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, Header, Screen} from '../../components';
import {useLoad} from '../../hooks/useLoad';
import {useOrder} from '../../hooks/useOrder';
import {useRuleMessage} from '../../hooks/useRuleMessage';
import {useStores} from '../../hooks/useStores';
import {OrderPlaceholder} from '../orders/OrderPlaceholder';
import {MirrorComposer} from './MirrorComposer';

// A quote has today's prices and rules, which only the draft's editor applies.
const QuoteScreen = observer(function QuoteScreen({orderId, navigation}) {
  const {t} = useTranslation('mirror');
  const getRuleMessage = useRuleMessage();
  const editor = useStores().drafts.getEditor(orderId);
  const loadState = useLoad(useCallback(() => editor.load(), [editor]));

  if (!editor.order) {
    return <OrderPlaceholder title={t('sendQuote')} {...loadState} />;
  }
  if (!editor.violation) {
    return <MirrorComposer order={editor.order} />;
  }
  return (
    <Screen isScrollable={false} header={<Header title={t('sendQuote')} />}>
      <EmptyState
        icon="document"
        title={t('invalidQuote')}
        message={getRuleMessage(editor.violation)}
        action={{label: t('editDraft'), onPress: () => navigation.goBack()}}
      />
    </Screen>
  );
});

export const SendMirrorScreen = observer(function SendMirrorScreen({
  route,
  navigation,
}) {
  const {t} = useTranslation('mirror');
  const {customers} = useStores();
  const {order, ...orderLoad} = useOrder(route.params.orderId);
  const customerLoad = useLoad(
    useCallback(() => customers.load(), [customers]),
  );

  if (!order || !customers.isLoaded) {
    const loadState = order ? customerLoad : orderLoad;
    return <OrderPlaceholder title={t('sendMirror')} {...loadState} />;
  }
  if (order.status === 'draft') {
    return <QuoteScreen orderId={order.id} navigation={navigation} />;
  }
  return <MirrorComposer order={order} />;
});
