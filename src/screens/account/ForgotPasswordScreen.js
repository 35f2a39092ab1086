import {zodResolver} from '@hookform/resolvers/zod';
import {useMutation} from '@tanstack/react-query';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button, EmptyState, Header, Screen} from '../../components';
import {forgotPasswordSchema} from '../../domain/accountSchemas';
import {useStores} from '../../hooks/useStores';
import {ROUTES} from '../../navigation/routes';
import {requestPasswordReset} from '../../services/api/account';
import {EmailField} from './AccountField';
import {FormScreen} from './FormScreen';

export function ForgotPasswordScreen({navigation, route}) {
  const {t} = useTranslation('account');
  const {api} = useStores();
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(forgotPasswordSchema),
    defaultValues: {email: route.params?.email ?? ''},
  });
  const mutation = useMutation({
    mutationFn: ({email}) => requestPasswordReset(api, email),
  });
  const submit = handleSubmit(values => mutation.mutate(values));

  if (mutation.isSuccess) {
    return (
      <Screen isPlain isScrollable={false} header={<Header />}>
        <EmptyState
          icon="email"
          title={t('forgotPassword.sentTitle')}
          message={t('forgotPassword.sentMessage', mutation.variables)}
        >
          <Button
            variant="tinted"
            icon="link"
            label={t('forgotPassword.haveLink')}
            onPress={() => navigation.navigate(ROUTES.resetPassword)}
          />
          <Button
            variant="text"
            label={t('forgotPassword.notReceived')}
            onPress={mutation.reset}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <FormScreen
      icon="lock"
      title={t('forgotPassword.title')}
      message={t('forgotPassword.message')}
      submitLabel={t('forgotPassword.action')}
      onSubmit={submit}
      mutation={mutation}
    >
      <EmailField
        control={control}
        placeholder={t('auth:signIn.emailPlaceholder')}
        autoComplete="username"
        returnKeyType="send"
        onSubmitEditing={submit}
      />
    </FormScreen>
  );
}
