import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Card,
  CardList,
  ContactButtons,
  DetailRow,
  Header,
  IconTile,
  ListRow,
  Notice,
  Screen,
  SectionTitle,
  Text,
} from '../../components';
import {formatPhoneInput} from '../../domain/phoneNumber';
import {useFormatters} from '../../hooks/useFormatters';
import {useServices, useStores} from '../../hooks/useStores';
import {spacing} from '../../theme';

function SupportContact({company, message}) {
  const {t} = useTranslation('account');
  const {supportName, supportPhone, supportEmail} = company;
  const addresses = [
    supportPhone && formatPhoneInput(supportPhone),
    supportEmail,
  ].filter(Boolean);

  if (addresses.length === 0) {
    return (
      <Notice
        tone="neutral"
        icon="info"
        title={t('support.noContactTitle')}
        message={t('support.noContactMessage')}
      />
    );
  }
  return (
    <Card style={styles.contact}>
      <ListRow
        leading={<IconTile icon="support" size={52} />}
        title={supportName}
        style={styles.identity}
      >
        <Text selectable variant="caption" color="textSecondary">
          {addresses.join('\n')}
        </Text>
      </ListRow>
      <Text color="textSecondary">{t('support.scope')}</Text>
      <ContactButtons
        phone={supportPhone}
        email={supportEmail}
        message={message}
      />
    </Card>
  );
}

export const SupportScreen = observer(function SupportScreen() {
  const {t} = useTranslation('account');
  const {session, sync} = useStores();
  const {config} = useServices();
  const {formatDateTime} = useFormatters();
  const {user, company} = session;
  const formatOptionalTime = time =>
    time ? formatDateTime(time) : t('support.never');

  const diagnostics = [
    {label: t('support.appVersion'), value: config.appVersion},
    {label: t('support.lastSync'), value: formatOptionalTime(sync.lastSyncAt)},
    {
      label: t('support.lastErpImport'),
      value: formatOptionalTime(company.lastErpSyncAt),
    },
    {
      label: t('support.pendingUploads'),
      value: String(sync.pendingUploadCount),
    },
  ];
  const message = [
    t('support.greeting', {name: user.name, companyName: company.name}),
    '',
    ...diagnostics.map(({label, value}) => `${label}: ${value}`),
  ].join('\n');

  return (
    <Screen header={<Header title={t('menu:support')} />}>
      <SupportContact company={company} message={message} />
      <SectionTitle isSubtle title={t('support.diagnostics')} />
      <CardList>
        {diagnostics.map(({label, value}) => (
          <DetailRow key={label} label={label} value={value} />
        ))}
      </CardList>
    </Screen>
  );
});

const styles = StyleSheet.create({
  contact: {gap: spacing.md},
  identity: {paddingVertical: 0},
});
