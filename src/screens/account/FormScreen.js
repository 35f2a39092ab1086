import {StyleSheet, View} from 'react-native';
import {
  BottomBar,
  Button,
  Header,
  IconTile,
  Notice,
  Screen,
  Text,
} from '../../components';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {sizes, spacing} from '../../theme';

/** A short account form. `mutation`, if given, is the request that `onSubmit` starts. */
export function FormScreen({
  icon,
  title,
  message,
  submitLabel,
  onSubmit,
  mutation,
  children,
}) {
  const getErrorMessage = useErrorMessage('account');

  return (
    <Screen
      isPlain
      header={<Header />}
      footer={
        <BottomBar>
          {mutation?.error && (
            <Notice icon="warning" message={getErrorMessage(mutation.error)} />
          )}
          <Button
            label={submitLabel}
            isLoading={mutation?.isPending}
            onPress={onSubmit}
          />
        </BottomBar>
      }
    >
      <View style={styles.form}>
        <IconTile icon={icon} size={56} />
        <View style={styles.titles}>
          <Text role="heading" variant="title" maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
        </View>
        {children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: {
    alignSelf: 'center',
    gap: spacing.lg,
    width: '100%',
    maxWidth: sizes.maxFormWidth,
  },
  titles: {gap: spacing.sm, marginBottom: spacing.sm},
});
