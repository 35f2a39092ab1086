import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {
  Avatar,
  Badge,
  Button,
  CardList,
  ListRow,
  MenuRow,
  Screen,
  SectionTitle,
  TabHeader,
} from '../../components';
import {useFormatters} from '../../hooks/useFormatters';
import {useSignOut} from '../../hooks/useSignOut';
import {useStores} from '../../hooks/useStores';
import {ROUTES} from '../../navigation/routes';
import {getSyncStatus} from './syncStatus';

export const MenuScreen = observer(function MenuScreen({navigation}) {
  const {t} = useTranslation('menu');
  const {session, sync} = useStores();
  const {formatRecentTime} = useFormatters();
  const signOut = useSignOut();
  const {user, company} = session;
  const openRoute = routeName => () => navigation.navigate(routeName);
  const erpStatus = company.lastErpSyncAt
    ? t('erpSynced', {time: formatRecentTime(company.lastErpSyncAt)})
    : t('erpNeverSynced');

  return (
    <Screen header={<TabHeader title={t('common:tabs.menu')} />}>
      <CardList>
        <ListRow
          accessible
          leading={<Avatar name={user.name} size={52} />}
          title={user.name}
          subtitle={company.name}
          trailing={
            <Badge tone="primary" label={t(`common:roles.${user.role}`)} />
          }
        />
      </CardList>
      {session.isManager && (
        <>
          <SectionTitle isSubtle title={t('admin')} />
          <CardList>
            <MenuRow
              icon="chart"
              label={t('teamSales')}
              onPress={openRoute(ROUTES.teamSales)}
            />
            <MenuRow
              icon="sellers"
              label={t('sellers')}
              onPress={openRoute(ROUTES.sellers)}
            />
            <MenuRow
              icon="branding"
              label={t('branding')}
              onPress={openRoute(ROUTES.branding)}
            />
            <MenuRow
              icon="erp"
              label={t('erpConnection')}
              value={erpStatus}
              onPress={openRoute(ROUTES.erpConnection)}
            />
          </CardList>
        </>
      )}
      <SectionTitle isSubtle title={t('thisPhone')} />
      <CardList>
        <MenuRow
          icon="sync"
          label={t('sync:title')}
          value={t(`sync:status.${getSyncStatus(sync)}`, {
            count: sync.pendingUploadCount,
          })}
          onPress={openRoute(ROUTES.sync)}
        />
        <MenuRow
          icon="settings"
          label={t('settings')}
          onPress={openRoute(ROUTES.settings)}
        />
        <MenuRow
          icon="support"
          label={t('support')}
          onPress={openRoute(ROUTES.support)}
        />
      </CardList>
      <Button
        variant="danger"
        icon="signOut"
        label={t('auth:signOut.action')}
        onPress={signOut}
      />
    </Screen>
  );
});
