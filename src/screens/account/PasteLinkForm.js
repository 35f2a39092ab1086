import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, TextField} from '../../components';
import {parseAccountLink} from '../../domain/accountLink';
import {useServices} from '../../hooks/useStores';
import {ROUTES} from '../../navigation/routes';
import {FormScreen} from './FormScreen';

const PURPOSE_ROUTES = {
  invitation: ROUTES.acceptInvitation,
  passwordReset: ROUTES.resetPassword,
};

/** Opens the screen of whichever kind of link is pasted, whatever `purpose` is. */
export function PasteLinkForm({purpose}) {
  const {t} = useTranslation('account');
  const navigation = useNavigation();
  const {clipboard} = useServices();
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);

  function changeText(newText) {
    setText(newText);
    setIsInvalid(false);
  }

  function openLink(linkText) {
    const link = parseAccountLink(linkText);
    if (link) {
      navigation.navigate(PURPOSE_ROUTES[link.purpose], {token: link.token});
    } else {
      setIsInvalid(true);
    }
  }

  async function pasteLink() {
    const clipboardText = await clipboard.readText();
    changeText(clipboardText);
    openLink(clipboardText);
  }

  return (
    <FormScreen
      icon="link"
      title={t(`${purpose}.pasteTitle`)}
      message={t('link.pasteMessage')}
      submitLabel={t('link.continue')}
      onSubmit={() => openLink(text)}
    >
      <TextField
        label={t('link.label')}
        placeholder="https://"
        value={text}
        onChangeText={changeText}
        error={isInvalid ? t('link.notFound') : undefined}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => openLink(text)}
      />
      <Button
        variant="tinted"
        icon="paste"
        label={t('link.paste')}
        onPress={pasteLink}
      />
    </FormScreen>
  );
}
