import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomBar, Button, ButtonRow} from '../../../components';
import {useErrorToast} from '../../../hooks/useErrorToast';
import {useLoad} from '../../../hooks/useLoad';
import {useStores} from '../../../hooks/useStores';
import {ROUTES} from '../../../navigation/routes';
import {useOrderActions} from '../useOrderActions';

const RejectedOrderActions = observer(function RejectedOrderActions({order}) {
  const {t} = useTranslation('orders');
  const {orders} = useStores();
  const navigation = useNavigation();
  const showError = useErrorToast();
  const {fixOrder, openOrder} = useOrderActions();
  const {isLoading} = useLoad(
    useCallback(() => orders.loadSummaries(), [orders]),
  );
  // A second copy of an order that was already resent would duplicate it.
  const replacement = orders.summaries.find(
    ({replacesOrderId}) => replacesOrderId === order.id,
  );
  const needsAttention = orders.rejectedSummaries.some(
    ({id}) => id === order.id,
  );

  if (replacement) {
    return (
      <Button
        variant="tinted"
        label={t('detail.openReplacement')}
        onPress={() => openOrder(replacement)}
      />
    );
  }
  return (
    <ButtonRow>
      {needsAttention && (
        <Button
          variant="tinted"
          label={t('common:dismiss')}
          onPress={() =>
            orders
              .dismissRejection(order.id)
              .then(() => navigation.goBack(), showError)
          }
        />
      )}
      <Button
        icon="edit"
        label={t('detail.fixAndResend')}
        disabled={isLoading}
        onPress={() => fixOrder(order)}
      />
    </ButtonRow>
  );
});

export function OrderDetailActions({order, isOwnOrder}) {
  const {t} = useTranslation('orders');
  const navigation = useNavigation();
  const {repeatOrder} = useOrderActions();

  if (order.status === 'rejected') {
    return (
      isOwnOrder && (
        <BottomBar>
          <RejectedOrderActions order={order} />
        </BottomBar>
      )
    );
  }
  return (
    <BottomBar>
      <ButtonRow>
        {isOwnOrder && (
          <Button
            variant="tinted"
            icon="repeat"
            label={t('detail.repeat')}
            onPress={() => repeatOrder(order.id)}
          />
        )}
        <Button
          icon="send"
          iconVariant="Bold"
          label={t('detail.sendMirror')}
          onPress={() =>
            navigation.navigate(ROUTES.sendMirror, {orderId: order.id})
          }
        />
      </ButtonRow>
    </BottomBar>
  );
}
