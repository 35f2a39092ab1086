import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {listContactLinks} from '../../domain/contactLinks';
import {useServices} from '../../hooks/useStores';
import {spacing} from '../../theme';
import {Button} from '../Button/Button';
import {showToast} from '../Toast/Toast';

/** Call, WhatsApp and e-mail buttons, for whichever of them the contact has. */
export function ContactButtons({phone, email, message}) {
  const {t} = useTranslation();
  const {links} = useServices();
  const contactLinks = listContactLinks({phone, email, message});

  async function openLink(url) {
    try {
      await links.openUrl(url);
    } catch {
      showToast({message: t('contact.noApp'), tone: 'error'});
    }
  }

  if (contactLinks.length === 0) {
    return null;
  }
  return (
    <View style={styles.links}>
      {contactLinks.map(({channel, url}) => (
        <Button
          key={channel}
          variant="tinted"
          size="small"
          icon={channel}
          label={t(`contact.${channel}`)}
          onPress={() => openLink(url)}
          style={styles.link}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  link: {flexGrow: 1, minWidth: '30%', paddingHorizontal: spacing.sm},
});
