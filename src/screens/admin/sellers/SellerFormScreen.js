import {zodResolver} from '@hookform/resolvers/zod';
import {useMutation} from '@tanstack/react-query';
import {observer} from 'mobx-react-lite';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  BottomBar,
  Button,
  CardList,
  Header,
  Notice,
  Screen,
  showToast,
  useConfirm,
} from '../../../components';
import {sellerSchema} from '../../../domain/accountSchemas';
import {useErrorMessage} from '../../../hooks/useErrorMessage';
import {useFormatters} from '../../../hooks/useFormatters';
import {useStores} from '../../../hooks/useStores';
import {useUnsavedChangesGuard} from '../../../hooks/useUnsavedChangesGuard';
import {
  inviteSeller,
  removeSeller,
  updateSeller,
} from '../../../services/api/sellers';
import {ConnectionNotice} from '../ConnectionNotice';
import {SellerFields} from './SellerFields';
import {SellerRow} from './SellerRow';
import {SELLERS_QUERY_KEY} from './useSellers';

const PENDING_INVITATION_ACTIONS = {
  submit: 'save',
  canResend: true,
  removal: 'revoke',
};

// Each name is a key of both `requests` below and the `sellerActions` texts.
const ACTIONS_BY_STATUS = {
  new: {submit: 'invite'},
  active: {submit: 'save', removal: 'remove'},
  invited: PENDING_INVITATION_ACTIONS,
  invitationExpired: PENDING_INVITATION_ACTIONS,
  invitationUndelivered: PENDING_INVITATION_ACTIONS,
  removed: {submit: 'invite'},
};

function createDefaultValues(seller, priceTables, formatDecimalInput) {
  const ids = priceTables.map(priceTable => priceTable.id);
  if (!seller) {
    return {
      name: '',
      email: '',
      maxDiscountPct: '',
      allowedPriceTableIds: ids.length === 1 ? ids : [],
    };
  }
  return {
    name: seller.name,
    email: seller.email,
    maxDiscountPct: formatDecimalInput(seller.maxDiscountPct),
    allowedPriceTableIds: ids.filter(id =>
      seller.allowedPriceTableIds.includes(id),
    ),
  };
}

export const SellerFormScreen = observer(function SellerFormScreen({
  navigation,
  route,
}) {
  const {t} = useTranslation('admin');
  const {api, queryClient, catalog} = useStores();
  const {formatDecimalInput} = useFormatters();
  const getErrorMessage = useErrorMessage('admin');
  const confirm = useConfirm();
  const {seller} = route.params;
  const {priceTables} = catalog;
  const status = seller?.status ?? 'new';
  const actions = ACTIONS_BY_STATUS[status];
  const form = useForm({
    resolver: zodResolver(sellerSchema),
    defaultValues: createDefaultValues(seller, priceTables, formatDecimalInput),
  });
  const leaveScreen = useUnsavedChangesGuard(form.formState.isDirty);

  const requests = {
    invite: values => inviteSeller(api, values),
    resend: values => inviteSeller(api, values),
    save: values => updateSeller(api, seller.id, values),
    remove: () => removeSeller(api, seller.id),
    revoke: () => removeSeller(api, seller.id),
  };
  const mutation = useMutation({
    mutationFn: ({action, values}) => requests[action](values),
    onSuccess: async (_, {action, values}) => {
      await queryClient.invalidateQueries({queryKey: SELLERS_QUERY_KEY});
      showToast({
        message: t(`sellerActions.${action}.done`, {replace: values}),
      });
    },
  });

  function runAction(action, values) {
    if (!mutation.isPending) {
      mutation.mutate(
        {action, values},
        {onSuccess: () => leaveScreen(() => navigation.goBack())},
      );
    }
  }

  async function confirmRemoval(action) {
    const isConfirmed = await confirm({
      title: t(`sellerActions.${action}.title`, {name: seller.name}),
      message: t(`sellerActions.${action}.message`),
      confirmLabel: t(`sellerActions.${action}.confirm`),
      isDestructive: true,
    });
    if (isConfirmed) {
      runAction(action, seller);
    }
  }

  const buildButtonProps = action => ({
    label: t(`sellerActions.${action}.label`),
    isLoading: mutation.isPending && mutation.variables.action === action,
    onPress: form.handleSubmit(values => runAction(action, values)),
  });

  return (
    <Screen
      header={
        <Header title={t(seller ? 'common:roles.seller' : 'sellers.invite')} />
      }
      footer={
        <BottomBar>
          {mutation.error && (
            <Notice icon="warning" message={getErrorMessage(mutation.error)} />
          )}
          <Button {...buildButtonProps(actions.submit)} />
        </BottomBar>
      }
    >
      <ConnectionNotice />
      {seller && (
        <CardList>
          <SellerRow seller={seller} detail={seller.email} />
        </CardList>
      )}
      {status === 'invitationUndelivered' && (
        <Notice
          tone="warning"
          icon="email"
          message={t('sellerForm.undelivered')}
        />
      )}
      {actions.canResend && (
        <Button variant="tinted" icon="send" {...buildButtonProps('resend')} />
      )}
      <SellerFields form={form} isNew={!seller} priceTables={priceTables} />
      {actions.removal && (
        <Button
          variant="danger"
          icon="userRemove"
          {...buildButtonProps(actions.removal)}
          onPress={() => confirmRemoval(actions.removal)}
        />
      )}
    </Screen>
  );
});
