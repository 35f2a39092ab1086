import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {
  Avatar,
  Button,
  CardList,
  DetailRow,
  Header,
  ListRow,
  MenuRow,
  Screen,
  SectionTitle,
  SegmentedControl,
  Text,
} from '../../components';
import {CompanyLogo} from '../../components/CompanyLogo/CompanyLogo';
import {useErrorToast} from '../../hooks/useErrorToast';
import {useFormatters} from '../../hooks/useFormatters';
import {useSignOut} from '../../hooks/useSignOut';
import {useServices, useStores} from '../../hooks/useStores';
import {LANGUAGES} from '../../locales/languages';
import {ROUTES} from '../../navigation/routes';
import {DataSettings} from './DataSettings';

const CompanyCard = observer(function CompanyCard() {
  const {t} = useTranslation('account');
  const {session, catalog} = useStores();
  const {formatPercent} = useFormatters();
  const {user, company} = session;
  const priceTableNames = catalog.usablePriceTables.map(
    priceTable => priceTable.name,
  );

  return (
    <CardList>
      <ListRow
        accessible
        leading={<CompanyLogo />}
        title={company.name}
        subtitle={t(`common:roles.${user.role}`)}
      />
      <DetailRow
        label={t('settings.priceTables')}
        value={priceTableNames.join(', ') || t('settings.noPriceTables')}
      />
      <DetailRow
        label={t('settings.maxDiscount')}
        value={formatPercent(user.maxDiscountPct)}
      />
    </CardList>
  );
});

const LanguageControl = observer(function LanguageControl() {
  const {t} = useTranslation('account');
  const {preferences} = useStores();
  const showError = useErrorToast();
  const options = [null, ...LANGUAGES].map(language => ({
    value: language,
    label: t(`settings.languages.${language ?? 'automatic'}`),
  }));

  return (
    <SegmentedControl
      label={t('settings.language')}
      options={options}
      value={preferences.language}
      onChange={language => preferences.setLanguage(language).catch(showError)}
    />
  );
});

export const SettingsScreen = observer(function SettingsScreen({navigation}) {
  const {t} = useTranslation('account');
  const {user} = useStores().session;
  const {config} = useServices();
  const signOut = useSignOut();

  return (
    <Screen header={<Header title={t('menu:settings')} />}>
      <CardList>
        <ListRow
          accessible
          leading={<Avatar name={user.name} size={36} />}
          title={user.name}
          subtitle={user.email}
        />
        <MenuRow
          icon="lock"
          label={t('changePassword.title')}
          onPress={() => navigation.navigate(ROUTES.changePassword)}
        />
      </CardList>
      <SectionTitle isSubtle title={t('settings.company')} />
      <CompanyCard />
      <SectionTitle isSubtle title={t('settings.language')} />
      <LanguageControl />
      <SectionTitle isSubtle title={t('settings.data')} />
      <DataSettings />
      <Button
        variant="danger"
        icon="signOut"
        label={t('auth:signOut.action')}
        onPress={signOut}
      />
      <Text variant="footnote" color="textSecondary" align="center">
        {t('settings.version', {version: config.appVersion})}
      </Text>
    </Screen>
  );
});
