import {StyleSheet, View} from 'react-native';
import {Avatar, Card, ContactButtons, Text} from '../../components';
import {getCustomerName} from '../../domain/customer';
import {formatPostalCode} from '../../domain/customerSchema';
import {formatPhoneInput} from '../../domain/phoneNumber';
import {formatTaxId} from '../../domain/taxId';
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
    phone && formatPhoneInput(phone),
    email,
  ].filter(Boolean);
}

export function ContactCard({customer}) {
  const name = getCustomerName(customer);
  const contactLines = listContactLines(customer);

  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        <Avatar name={name} size={52} />
        <View style={styles.names}>
          <Text role="heading" variant="heading">
            {name}
          </Text>
          <View style={styles.registration}>
            <Text selectable variant="caption" color="textSecondary">
              {formatTaxId(customer.taxId ?? '')}
            </Text>
            <CustomerStatusBadge customer={customer} />
          </View>
        </View>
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
      <ContactButtons phone={customer.phone} email={customer.email} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  identity: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  names: {flex: 1},
  registration: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  contactLines: {lineHeight: 20},
});
