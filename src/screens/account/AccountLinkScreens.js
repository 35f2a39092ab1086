import {zodResolver} from '@hookform/resolvers/zod';
import {useMutation, useQuery} from '@tanstack/react-query';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Header, LoadingState, Screen, TextField} from '../../components';
import {setPasswordSchema} from '../../domain/accountSchemas';
import {useStores} from '../../hooks/useStores';
import {
  acceptInvitation,
  checkInvitation,
  checkPasswordReset,
  resetPassword,
} from '../../services/api/account';
import {ThemeProvider} from '../../theme';
import {NewPasswordField} from './AccountField';
import {FormScreen} from './FormScreen';
import {LinkFailure} from './LinkFailure';
import {PasteLinkForm} from './PasteLinkForm';

const PURPOSES = {
  invitation: {
    icon: 'userAdd',
    checkLink: checkInvitation,
    setPassword: acceptInvitation,
  },
  passwordReset: {
    icon: 'lock',
    checkLink: checkPasswordReset,
    setPassword: resetPassword,
  },
};

function SetPasswordForm({purpose, token, owner}) {
  const {t} = useTranslation('account');
  const {api, session} = useStores();
  const {icon, setPassword} = PURPOSES[purpose];
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(setPasswordSchema),
    defaultValues: {password: ''},
  });
  const mutation = useMutation({
    mutationFn: async ({password}) =>
      session.startSession(await setPassword(api, {token, password})),
  });
  const submit = handleSubmit(values => mutation.mutate(values));

  return (
    <FormScreen
      icon={icon}
      title={t(`${purpose}.title`, {companyName: owner.companyName})}
      message={t(`${purpose}.message`, {name: owner.name})}
      submitLabel={t(`${purpose}.action`)}
      onSubmit={submit}
      mutation={mutation}
    >
      {/* A password manager saves the new password under this field's value. */}
      <TextField
        label={t('email')}
        value={owner.email}
        readOnly
        autoComplete="username"
      />
      <NewPasswordField
        control={control}
        name="password"
        onSubmitEditing={submit}
      />
    </FormScreen>
  );
}

function AccountLinkFlow({purpose, token}) {
  const {api} = useStores();
  const ownerQuery = useQuery({
    queryKey: ['linkOwner', purpose, token],
    queryFn: () => PURPOSES[purpose].checkLink(api, token),
    enabled: Boolean(token),
    gcTime: 0,
  });

  if (!token) {
    return <PasteLinkForm purpose={purpose} />;
  }
  if (ownerQuery.data) {
    return (
      <ThemeProvider primaryColor={ownerQuery.data.primaryColor}>
        <SetPasswordForm
          key={token}
          purpose={purpose}
          token={token}
          owner={ownerQuery.data}
        />
      </ThemeProvider>
    );
  }
  return (
    <Screen isPlain isScrollable={false} header={<Header />}>
      {ownerQuery.error ? (
        <LinkFailure error={ownerQuery.error} onRetry={ownerQuery.refetch} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}

export function AcceptInvitationScreen({route}) {
  return <AccountLinkFlow purpose="invitation" token={route.params?.token} />;
}

export function ResetPasswordScreen({route}) {
  return (
    <AccountLinkFlow purpose="passwordReset" token={route.params?.token} />
  );
}
