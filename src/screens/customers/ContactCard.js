import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Avatar, Button, Card, showToast, Text} from '../../components';
import {getCustomerName} from '../../domain/customer';
import {formatPostalCode} from '../../domain/customerSchema';
import {formatPhoneInput, formatWhatsAppNumber} from '../../domain/phoneNumber';
import {formatTaxId} from '../../domain/taxId';
import {useServices} from '../../hooks/useStores';
import {spacing} from '../../theme';
import {CustomerStatusBadge} from './CustomerStatusBadge';

function joinParts(parts, separator) {
  return parts.filter(Boolean).join(separator);
}

function listContactLines({
  legalName,
  tradeName,
  street,
  number,
  city,
  state,
  postalCode,
  phone,
  email,
}) {
  const address = [
    joinParts([street, number], ', '),
    joinParts([city, state], ', '),
    postalCode && formatPostalCode(postalCode),
  ];
  return [
    tradeName && tradeName !== legalName && legalName,
    joinParts(address, ' · '),
    joinParts([phone && formatPhoneInput(phone), email], ' · '),
  ].filter(Boolean);
}

function listContactLinks({phone, email}) {
  const whatsAppNumber = formatWhatsAppNumber(phone);
  return [
    phone && {channel: 'call', url: `tel:${phone.replace(/[^\d+]/g, '')}`},
    whatsAppNumber && {
      channel: 'whatsApp',
      url: `https://wa.me/${whatsAppNumber}`,
    },
    email && {
      channel: 'email',
      url: `mailto:${encodeURIComponent(email).replace('%40', '@')}`,
    },
  ].filter(Boolean);
}

export function ContactCard({customer}) {
  const {t} = useTranslation('customers');
  const {links} = useServices();
  const name = getCustomerName(customer);
  const contactLines = listContactLines(customer);
  const contactLinks = listContactLinks(customer);

  async function openLink(url) {
    try {
      await links.openUrl(url);
    } catch {
      showToast({message: t('contact.noApp'), tone: 'error'});
    }
  }

  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        <Avatar name={name} size={52} />
        <View style={styles.names}>
          <Text role="heading" variant="heading">
            {name}
          </Text>
          <Text selectable variant="caption" color="textSecondary">
            {formatTaxId(customer.taxId ?? '')}
          </Text>
        </View>
        <CustomerStatusBadge customer={customer} />
      </View>
      {contactLines.length > 0 && (
        <Text
          selectable
          variant="caption"
          color="textSecondary"
          style={styles.contactLines}
        >
          {contactLines.join('\n')}
        </Text>
      )}
      {contactLinks.length > 0 && (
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
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  identity: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  names: {flex: 1},
  contactLines: {lineHeight: 20},
  links: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  link: {flexGrow: 1, paddingHorizontal: spacing.sm},
});
