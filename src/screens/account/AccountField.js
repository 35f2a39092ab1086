import {useTranslation} from 'react-i18next';
import {FormTextField} from '../../components';

/** A field of one of the schemas in `domain/accountSchemas`. */
export function AccountField(props) {
  const {t} = useTranslation('account');

  return (
    <FormTextField
      translateError={code => t(`validation.${code}`)}
      {...props}
    />
  );
}

export function EmailField(props) {
  const {t} = useTranslation('account');

  return (
    <AccountField
      name="email"
      label={t('email')}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function NewPasswordField(props) {
  const {t} = useTranslation('account');

  return (
    <AccountField
      isPassword
      label={t('newPassword')}
      hint={t('newPasswordHint')}
      autoComplete="new-password"
      returnKeyType="go"
      {...props}
    />
  );
}
