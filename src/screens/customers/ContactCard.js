import {StyleSheet, View} from 'react-native';
import {Avatar, Card, ContactButtons, Icon, Text} from '../../components';
import {getCustomerName} from '../../domain/customer';
import {formatPostalCode} from '../../domain/customerSchema';
import {formatPhoneInput} from '../../domain/phoneNumber';
import {formatTaxId} from '../../domain/taxId';
import {useIsCompact} from '../../hooks/useIsCompact';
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
    {
      icon: 'briefcase',
      text: tradeName && tradeName !== legalName && legalName,
    },
    {icon: 'location', text: joinParts(address, ' · ')},
    {icon: 'call', text: phone && formatPhoneInput(phone)},
    {icon: 'email', text: email},
  ].filter(({text}) => text);
}

function ContactLine({icon, text}) {
  return (
    <View style={styles.contactLine}>
      <Icon name={icon} size={16} color="textSecondary" />
      <Text
        selectable
        variant="caption"
        color="textSecondary"
        style={styles.fill}
      >
        {text}
      </Text>
    </View>
  );
}

export function ContactCard({customer}) {
  const name = getCustomerName(customer);
  const contactLines = listContactLines(customer);
  const isCompact = useIsCompact();
  const badge = <CustomerStatusBadge customer={customer} />;

  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        <Avatar name={name} size={52} />
        <View style={styles.fill}>
          <Text role="heading" variant="heading">
            {name}
          </Text>
          <View style={styles.registration}>
            <Text selectable variant="caption" color="textSecondary">
              {formatTaxId(customer.taxId ?? '')}
            </Text>
            {isCompact && badge}
          </View>
        </View>
        {!isCompact && badge}
      </View>
      {contactLines.length > 0 && (
        <View style={styles.contactLines}>
          {contactLines.map(line => (
            <ContactLine key={line.icon} {...line} />
          ))}
        </View>
      )}
      <ContactButtons phone={customer.phone} email={customer.email} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  identity: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  fill: {flex: 1},
  registration: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  contactLines: {gap: 6},
  contactLine: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
});
