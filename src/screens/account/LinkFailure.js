import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {EmptyState, ErrorState} from '../../components';
import {ROUTES} from '../../navigation/routes';

const FAILURES = {
  invitation_invalid: {icon: 'link', action: 'pasteLink'},
  invitation_expired: {icon: 'clock', action: 'pasteLink'},
  invitation_revoked: {icon: 'close', action: 'pasteLink'},
  invitation_used: {icon: 'check', action: 'signIn'},
  password_reset_invalid: {icon: 'link', action: 'pasteLink'},
  password_reset_expired: {icon: 'clock', action: 'requestLink'},
  password_reset_revoked: {icon: 'close', action: 'requestLink'},
  password_reset_used: {icon: 'check', action: 'signIn'},
};

export function LinkFailure({error, onRetry}) {
  const {t} = useTranslation('account');
  const navigation = useNavigation();
  const failure = FAILURES[error.code];
  const actionHandlers = {
    pasteLink: () => navigation.setParams({token: undefined}),
    requestLink: () => navigation.popTo(ROUTES.forgotPassword),
    signIn: () => navigation.popTo(ROUTES.signIn),
  };

  if (!failure) {
    return <ErrorState error={error} onRetry={onRetry} />;
  }
  return (
    <EmptyState
      icon={failure.icon}
      tone="warning"
      title={t(`errors.${error.code}`)}
      message={t(`link.advice.${error.code}`)}
      action={{
        label: t(`link.actions.${failure.action}`),
        onPress: actionHandlers[failure.action],
      }}
    />
  );
}
