import {useNavigation, useRoute} from '@react-navigation/native';
import {useRef} from 'react';
import {useErrorToast} from '../../hooks/useErrorToast';
import {useStores} from '../../hooks/useStores';
import {ROUTES} from '../../navigation/routes';

const CUSTOMER_CHOICE_ROUTES = [ROUTES.customerPicker, ROUTES.customerForm];

/** Actions that open an order. A refusal or a failed write shows as a toast. */
export function useOrderActions() {
  const {drafts, orders} = useStores();
  const navigation = useNavigation();
  const route = useRoute();
  const showError = useErrorToast();
  const isCreatingDraft = useRef(false);

  function showNewDraft({id: orderId}) {
    if (!CUSTOMER_CHOICE_ROUTES.includes(route.name)) {
      navigation.navigate(ROUTES.orderEditor, {orderId});
    } else if (route.params?.itemId) {
      navigation.popTo(ROUTES.itemDetail, {
        itemId: route.params.itemId,
        askQuantity: true,
      });
    } else {
      navigation.replace(ROUTES.orderEditor, {orderId});
    }
  }

  async function openNewDraft(createDraft) {
    // The second tap of a double tap arrives during the write or the transition.
    if (isCreatingDraft.current || !navigation.isFocused()) {
      return;
    }
    isCreatingDraft.current = true;
    await createDraft().then(showNewDraft, showError);
    isCreatingDraft.current = false;
  }

  function openOrder({id: orderId, status}) {
    if (navigation.isFocused()) {
      navigation.push(
        status === 'draft' ? ROUTES.orderEditor : ROUTES.orderDetail,
        {orderId},
      );
    }
  }

  return {
    startOrder: customer => openNewDraft(() => drafts.startOrder(customer)),
    repeatOrder: orderId =>
      openNewDraft(async () =>
        drafts.repeatOrder(await orders.loadOrder(orderId)),
      ),
    fixOrder: order => openNewDraft(() => drafts.copyRejectedOrder(order)),
    openOrder,
  };
}
