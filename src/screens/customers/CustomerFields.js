import {observer} from 'mobx-react-lite';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card, FormTextField, PickerField, SectionTitle} from '../../components';
import {getCustomerName} from '../../domain/customer';
import {
  CUSTOMER_FIELD_LENGTHS,
  formatPostalCode,
} from '../../domain/customerSchema';
import {formatPhoneInput} from '../../domain/phoneNumber';
import {formatTaxId} from '../../domain/taxId';
import {useStores} from '../../hooks/useStores';
import {spacing} from '../../theme';

const CODE_INPUT_PROPS = {autoCapitalize: 'characters', autoCorrect: false};

// In the order in which the return key visits them. Autofill is off for all of
// them, because it would offer the seller's own details.
const TEXT_FIELDS = {
  legalName: {autoCapitalize: 'words'},
  tradeName: {autoCapitalize: 'words'},
  taxId: {...CODE_INPUT_PROPS, format: formatTaxId},
  phone: {
    inputMode: 'tel',
    format: formatPhoneInput,
    placeholder: '(11) 99999-0000',
  },
  email: {inputMode: 'email', autoCapitalize: 'none', autoCorrect: false},
  street: {autoCapitalize: 'words'},
  number: {},
  postalCode: {
    inputMode: 'numeric',
    format: formatPostalCode,
    placeholder: '00000-000',
  },
  city: {autoCapitalize: 'words'},
  state: {...CODE_INPUT_PROPS, maxLength: 2, placeholder: 'SP'},
};
const TEXT_FIELD_NAMES = Object.keys(TEXT_FIELDS);

function CustomerTextField({form, name, ...textFieldProps}) {
  const {t} = useTranslation('customers');
  const {customers} = useStores();
  const nextFieldName = TEXT_FIELD_NAMES[TEXT_FIELD_NAMES.indexOf(name) + 1];

  function translateError(code) {
    const duplicate =
      code === 'tax_id_duplicate' &&
      customers.findCustomerByTaxId(form.getValues('taxId'));
    return t([`fieldErrors.${name}.${code}`, `fieldErrors.${code}`], {
      maxLength: CUSTOMER_FIELD_LENGTHS[name],
      customerName: duplicate ? getCustomerName(duplicate) : '',
    });
  }

  return (
    <FormTextField
      control={form.control}
      name={name}
      label={t(`fields.${name}`)}
      translateError={translateError}
      autoComplete="off"
      enterKeyHint={nextFieldName ? 'next' : 'done'}
      submitBehavior={nextFieldName ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={() => nextFieldName && form.setFocus(nextFieldName)}
      {...TEXT_FIELDS[name]}
      {...textFieldProps}
    />
  );
}

const PriceTableField = observer(function PriceTableField({form, customer}) {
  const {t} = useTranslation('customers');
  const {priceTables, usablePriceTables} = useStores().catalog;
  const {field, fieldState} = useController({
    control: form.control,
    name: 'priceTableId',
  });
  // An ERP customer may be on a table that this seller cannot pick.
  const assignedTable = priceTables.find(
    ({id}) => id === customer?.priceTableId,
  );

  return (
    <PickerField
      label={t('fields.priceTableId')}
      value={field.value}
      onChange={field.onChange}
      options={usablePriceTables.map(({id, name}) => ({
        value: id,
        label: name,
      }))}
      placeholder={assignedTable?.name ?? t('form.choosePriceTable')}
      hint={usablePriceTables.length === 0 ? t('form.noPriceTables') : null}
      error={
        fieldState.error &&
        t(`fieldErrors.priceTableId.${fieldState.error.message}`)
      }
    />
  );
});

export function CustomerFields({form, customer}) {
  const {t} = useTranslation('customers');

  return (
    <>
      <SectionTitle isSubtle title={t('form.identification')} />
      <Card style={styles.card}>
        <CustomerTextField form={form} name="legalName" />
        <CustomerTextField
          form={form}
          name="tradeName"
          placeholder={t('form.optional')}
        />
        <CustomerTextField
          form={form}
          name="taxId"
          placeholder={t('form.taxIdPlaceholder')}
        />
        <PriceTableField form={form} customer={customer} />
      </Card>
      <SectionTitle isSubtle title={t('form.contact')} />
      <Card style={styles.card}>
        <CustomerTextField form={form} name="phone" />
        <CustomerTextField
          form={form}
          name="email"
          hint={t('form.emailHint')}
        />
      </Card>
      <SectionTitle isSubtle title={t('form.address')} />
      <Card style={styles.card}>
        <CustomerTextField form={form} name="street" />
        <View style={styles.row}>
          <CustomerTextField
            form={form}
            name="number"
            containerStyle={styles.narrowField}
          />
          <CustomerTextField
            form={form}
            name="postalCode"
            containerStyle={styles.wideField}
          />
        </View>
        <View style={styles.row}>
          <CustomerTextField
            form={form}
            name="city"
            containerStyle={styles.wideField}
          />
          <CustomerTextField
            form={form}
            name="state"
            containerStyle={styles.narrowField}
          />
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  row: {flexDirection: 'row', gap: spacing.md},
  narrowField: {flex: 1},
  wideField: {flex: 2},
});
