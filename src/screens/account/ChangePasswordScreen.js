import {zodResolver} from '@hookform/resolvers/zod';
import {useMutation} from '@tanstack/react-query';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../components';
import {changePasswordSchema} from '../../domain/accountSchemas';
import {useStores} from '../../hooks/useStores';
import {changePassword} from '../../services/api/account';
import {AccountField, NewPasswordField} from './AccountField';
import {FormScreen} from './FormScreen';

export function ChangePasswordScreen({navigation}) {
  const {t} = useTranslation('account');
  const {api} = useStores();
  const {control, handleSubmit, setError, setFocus} = useForm({
    resolver: zodResolver(changePasswordSchema),
    defaultValues: {currentPassword: '', newPassword: ''},
  });
  const mutation = useMutation({
    mutationFn: values => changePassword(api, values),
    onSuccess: () => showToast({message: t('changePassword.done')}),
  });

  function showFieldError({code}) {
    if (code === 'password_incorrect') {
      mutation.reset();
      setError('currentPassword', {message: code}, {shouldFocus: true});
    }
  }

  const submit = handleSubmit(values =>
    mutation.mutate(values, {
      onSuccess: () => navigation.goBack(),
      onError: showFieldError,
    }),
  );

  return (
    <FormScreen
      icon="lock"
      title={t('changePassword.title')}
      message={t('changePassword.message')}
      submitLabel={t('changePassword.action')}
      onSubmit={submit}
      mutation={mutation}
    >
      <AccountField
        control={control}
        name="currentPassword"
        label={t('changePassword.currentPassword')}
        isPassword
        autoComplete="current-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <NewPasswordField
        control={control}
        name="newPassword"
        onSubmitEditing={submit}
      />
    </FormScreen>
  );
}
