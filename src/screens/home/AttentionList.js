import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {
  ExpandableList,
  IconTile,
  ListRow,
  SectionTitle,
} from '../../components';
import {getCustomerName, isRegistrationRejected} from '../../domain/customer';
import {useRejectionMessage} from '../../hooks/useRejectionMessage';
import {useStores} from '../../hooks/useStores';
import {ROUTES} from '../../navigation/routes';

function useAttentionItems() {
  const {t} = useTranslation('home');
  const {orders, customers, sync} = useStores();
  const getRejectionMessage = useRejectionMessage();
  const describeRejection = (name, record) =>
    `${name} · ${getRejectionMessage(record)}`;
  const exhaustedCount = sync.pendingUploads.filter(
    upload => upload.state === 'exhausted',
  ).length;

  const uploadItem = {
    id: 'uploads',
    icon: 'offline',
    title: t('attention.uploadsFailed', {count: exhaustedCount}),
    subtitle: t('attention.uploadsFailedHint'),
    route: [ROUTES.sync],
  };
  const orderItems = orders.rejectedSummaries.map(order => ({
    id: order.id,
    icon: 'danger',
    title: t('attention.orderRejected'),
    subtitle: describeRejection(order.customerName, order),
    route: [ROUTES.orderDetail, {orderId: order.id}],
  }));
  const customerItems = customers.rejectedCustomers.map(customer => ({
    id: customer.id,
    icon: 'userRemove',
    title: t(
      isRegistrationRejected(customer)
        ? 'attention.customerRejected'
        : 'attention.editRejected',
    ),
    subtitle: describeRejection(getCustomerName(customer), customer),
    route: [ROUTES.customerDetail, {customerId: customer.id}],
  }));
  return [
    ...(exhaustedCount > 0 ? [uploadItem] : []),
    ...customerItems,
    ...orderItems,
  ];
}

export const AttentionList = observer(function AttentionList() {
  const {t} = useTranslation('home');
  const navigation = useNavigation();
  const items = useAttentionItems();

  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('attention.title')} />
      <ExpandableList
        items={items}
        renderItem={({id, icon, title, subtitle, route}) => (
          <ListRow
            key={id}
            leading={<IconTile icon={icon} tone="error" />}
            title={title}
            subtitle={subtitle}
            hasChevron
            onPress={() => navigation.navigate(...route)}
          />
        )}
      />
    </>
  );
});
