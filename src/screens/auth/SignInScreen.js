import {zodResolver} from '@hookform/resolvers/zod';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  FormTextField,
  IconTile,
  Notice,
  Screen,
  Text,
} from '../../components';
import {signInSchema} from '../../domain/accountSchemas';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useStores} from '../../hooks/useStores';
import {ROUTES} from '../../navigation/routes';
import {sizes, spacing} from '../../theme';

function SignInError({error}) {
  const {t} = useTranslation('auth');
  const getErrorMessage = useErrorMessage();

  if (error.code === 'network_error') {
    return (
      <Notice
        icon="offline"
        title={t('common:connectionNeeded')}
        message={t('signIn.offline')}
      />
    );
  }
  return <Notice icon="warning" message={getErrorMessage(error)} />;
}

export const SignInScreen = observer(function SignInScreen({navigation}) {
  const {t} = useTranslation('auth');
  const {session} = useStores();
  const [error, setError] = useState(null);
  const isExpired = session.status === 'expired';
  const {control, handleSubmit, setFocus, getValues, formState} = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: {email: isExpired ? session.user.email : '', password: ''},
  });

  const translateError = code => t(`signIn.${code}`);
  const submit = handleSubmit(async credentials => {
    setError(null);
    await session.signIn(credentials).catch(setError);
  });

  return (
    <Screen isPlain>
      <View style={styles.topSpace} />
      <View style={styles.form}>
        <IconTile icon="briefcase" size={64} isSolid />
        <View style={styles.titles}>
          <Text role="heading" variant="display" maxFontSizeMultiplier={1.3}>
            {t(isExpired ? 'expired.title' : 'signIn.title')}
          </Text>
          <Text color="textSecondary">
            {t(isExpired ? 'expired.message' : 'signIn.subtitle')}
          </Text>
        </View>
        <FormTextField
          control={control}
          name="email"
          label={t('signIn.email')}
          placeholder={t('signIn.emailPlaceholder')}
          translateError={translateError}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="username"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
        <View>
          <FormTextField
            control={control}
            name="password"
            label={t('signIn.password')}
            placeholder={t('signIn.passwordPlaceholder')}
            translateError={translateError}
            isPassword
            autoComplete="current-password"
            returnKeyType="go"
            onSubmitEditing={submit}
          />
          <Button
            variant="text"
            size="small"
            label={t('signIn.forgotPassword')}
            onPress={() =>
              navigation.navigate(ROUTES.forgotPassword, {
                email: getValues('email'),
              })
            }
            style={styles.forgotPassword}
          />
        </View>
        {error && <SignInError error={error} />}
        <Button
          label={t('signIn.action')}
          isLoading={formState.isSubmitting}
          onPress={submit}
        />
        <Button
          variant="tinted"
          icon="link"
          label={t('signIn.invitation')}
          onPress={() => navigation.navigate(ROUTES.acceptInvitation)}
        />
      </View>
      <View style={styles.bottomSpace} />
    </Screen>
  );
});

const styles = StyleSheet.create({
  topSpace: {flexGrow: 1},
  bottomSpace: {flexGrow: 3},
  form: {
    alignSelf: 'center',
    gap: spacing.lg,
    width: '100%',
    maxWidth: sizes.maxFormWidth,
    paddingHorizontal: spacing.sm,
  },
  titles: {gap: spacing.sm, marginBottom: spacing.sm},
  forgotPassword: {
    alignSelf: 'flex-end',
    marginTop: spacing.xs,
    marginBottom: -spacing.sm,
  },
});
