import {useIsFocused} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useCallback, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Header, QuantityScope, Screen, useConfirm} from '../../../components';
import {useErrorToast} from '../../../hooks/useErrorToast';
import {useLoad} from '../../../hooks/useLoad';
import {useStores} from '../../../hooks/useStores';
import {ROUTES} from '../../../navigation/routes';
import {OrderPlaceholder} from '../OrderPlaceholder';
import {LineList} from './LineList';
import {SubmitBar} from './SubmitBar';

export const OrderEditorScreen = observer(function OrderEditorScreen({
  navigation,
  route,
}) {
  const {orderId} = route.params;
  const {t} = useTranslation('orders');
  const {drafts, orders} = useStores();
  const confirm = useConfirm();
  const showError = useErrorToast();
  const editor = drafts.getEditor(orderId);
  const {isSubmitted} = editor;
  const isFocused = useIsFocused();
  // The catalog adds to the active order, which may have changed since the last focus.
  const loadState = useLoad(
    useCallback(
      () => (isFocused ? drafts.openDraft(orderId) : editor.load()),
      [drafts, editor, orderId, isFocused],
    ),
  );

  useEffect(() => {
    if (isSubmitted && isFocused) {
      navigation.replace(ROUTES.orderDetail, {orderId});
    }
  }, [isSubmitted, isFocused, navigation, orderId]);

  async function discardDraft() {
    const isConfirmed = await confirm({
      title: t('editor.discardTitle'),
      message: t('editor.discardMessage', {
        customerName: editor.draft.customerName,
      }),
      confirmLabel: t('common:discard'),
      cancelLabel: t('editor.keepOrder'),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.goBack();
      await orders.deleteDraft(orderId).catch(showError);
    }
  }

  if (!editor.isReady) {
    const isMissing = !loadState.isLoading && !isSubmitted && !editor.draft;
    return (
      <OrderPlaceholder
        title={t('newOrder')}
        {...loadState}
        isLoading={!isMissing}
      />
    );
  }
  return (
    <QuantityScope>
      <Screen
        isScrollable={false}
        header={
          <Header
            title={t('newOrder')}
            action={{
              label: t('common:discard'),
              onPress: discardDraft,
              isDestructive: true,
            }}
          />
        }
        footer={<SubmitBar editor={editor} />}
      >
        <LineList editor={editor} />
      </Screen>
    </QuantityScope>
  );
});
