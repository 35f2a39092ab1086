import {observer} from 'mobx-react-lite';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Button,
  CardList,
  IconTile,
  ListRow,
  Notice,
  Text,
} from '../../components';
import {getEmailState, selectLatestEmails} from '../../domain/mirrorEmail';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useFormatters} from '../../hooks/useFormatters';
import {useLoad} from '../../hooks/useLoad';
import {useStores} from '../../hooks/useStores';
import {EmailSheet} from './EmailSheet';

const STATE_APPEARANCES = {
  offline: {icon: 'offline', tone: 'warning', color: 'warning'},
  stalled: {icon: 'warning', tone: 'warning', color: 'warning'},
  sending: {icon: 'clock', tone: 'neutral', color: 'textSecondary'},
  sent: {icon: 'check', tone: 'success', color: 'success'},
  failed: {icon: 'danger', tone: 'error', color: 'error'},
};

const EmailRow = observer(function EmailRow({email, onResend}) {
  const {t} = useTranslation('mirror');
  const {formatDateTime} = useFormatters();
  const {sync} = useStores();
  const state = getEmailState(email, {
    isOnline: sync.isOnline,
    upload: sync.pendingUploads.find(({recordId}) => recordId === email.id),
  });
  const {icon, tone, color} = STATE_APPEARANCES[state];
  const description =
    state === 'failed'
      ? t([`email.failures.${email.failureCode}`, 'email.failures.unknown'])
      : t(`email.states.${state}`, {
          time: email.sentAt && formatDateTime(email.sentAt),
        });
  const action = {
    failed: {label: t('email.sendAgain'), onPress: onResend},
    stalled: {label: t('common:retry'), onPress: () => sync.syncNow()},
  }[state];

  return (
    <ListRow leading={<IconTile icon={icon} tone={tone} />} title={email.to}>
      <Text variant="caption" color={color} aria-live="polite">
        {description}
      </Text>
      {action && (
        <Button variant="text" size="small" style={styles.action} {...action} />
      )}
    </ListRow>
  );
});

/** The state of an order's latest e-mail to each recipient, if it has any. */
export const MirrorEmailStatus = observer(function MirrorEmailStatus({
  orderId,
}) {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const {mirrorEmails} = useStores();
  const [resendRecipient, setResendRecipient] = useState(null);
  const {error, retry} = useLoad(
    useCallback(() => mirrorEmails.load(), [mirrorEmails]),
  );
  const emails = selectLatestEmails(mirrorEmails.getOrderEmails(orderId));

  if (error) {
    const action = {label: t('retry'), onPress: retry};
    return <Notice message={getErrorMessage(error)} action={action} />;
  }
  if (emails.length === 0) {
    return null;
  }
  return (
    <>
      <CardList>
        {emails.map(email => (
          <EmailRow
            key={email.id}
            email={email}
            onResend={() => setResendRecipient(email.to)}
          />
        ))}
      </CardList>
      {resendRecipient && (
        <EmailSheet
          orderId={orderId}
          initialRecipient={resendRecipient}
          onClose={() => setResendRecipient(null)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  action: {alignSelf: 'flex-start'},
});
