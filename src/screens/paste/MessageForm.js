import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  BottomBar,
  Button,
  Header,
  IconTile,
  Screen,
  Text,
  TextField,
} from '../../components';
import {MAX_LINE_COUNT} from '../../domain/limits';
import {useServices} from '../../hooks/useStores';
import {spacing, useThemedStyles} from '../../theme';
import {findMessageError} from './usePastedLines';

export function MessageForm({message, onChange, onSubmit}) {
  const {t} = useTranslation('paste');
  const styles = useThemedStyles(createStyles);
  const {clipboard} = useServices();
  const [error, setError] = useState(null);

  function changeMessage(text) {
    setError(null);
    onChange(text);
  }

  function appendText(text) {
    if (text.trim()) {
      changeMessage(message ? `${message}\n${text}` : text);
    } else {
      setError('emptyClipboard');
    }
  }

  function submitMessage() {
    const messageError = findMessageError(message);
    setError(messageError);
    if (!messageError) {
      onSubmit();
    }
  }

  const pasteClipboard = () =>
    clipboard
      .readText()
      .then(appendText, () => setError('unreadableClipboard'));

  return (
    <Screen
      header={<Header title={t('title')} />}
      footer={
        <BottomBar>
          <Button
            icon="search"
            label={t('form.submit')}
            onPress={submitMessage}
          />
        </BottomBar>
      }
    >
      <View style={styles.introduction}>
        <IconTile icon="paste" />
        <Text color="textSecondary" style={styles.introductionText}>
          {t('form.introduction')}
        </Text>
      </View>
      <TextField
        label={t('form.label')}
        placeholder={t('form.example')}
        value={message}
        onChangeText={changeMessage}
        error={
          error
            ? t(`form.errors.${error}`, {maxLineCount: MAX_LINE_COUNT})
            : undefined
        }
        multiline
        autoCorrect={false}
        autoCapitalize="none"
        boxStyle={styles.box}
        style={styles.input}
      />
      <Button
        variant="tinted"
        icon="paste"
        label={t('form.paste')}
        onPress={pasteClipboard}
      />
    </Screen>
  );
}

const createStyles = ({colors}) =>
  StyleSheet.create({
    introduction: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingVertical: spacing.xs,
    },
    introductionText: {flex: 1},
    box: {backgroundColor: colors.card},
    input: {height: 196, lineHeight: 22},
  });
