import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Avatar, CardList, ListRow, PickerField} from '../../../components';
import {getCustomerName} from '../../../domain/customer';
import {
  findPaymentTermViolation,
  findPriceTableViolation,
} from '../../../domain/orderRules';
import {formatTaxId} from '../../../domain/taxId';
import {useErrorToast} from '../../../hooks/useErrorToast';
import {useFormatters} from '../../../hooks/useFormatters';
import {useRuleMessage} from '../../../hooks/useRuleMessage';
import {useStores} from '../../../hooks/useStores';
import {spacing} from '../../../theme';

const CustomerSummary = observer(function CustomerSummary({editor}) {
  const {t} = useTranslation('orders');
  const {formatMoney} = useFormatters();
  const {customer, availableCredit} = editor;
  const name = customer
    ? getCustomerName(customer)
    : (editor.draft?.customerName ?? '');

  function getSubtitle() {
    if (availableCredit === null) {
      return formatTaxId(customer?.taxId ?? '');
    }
    const amount = formatMoney(Math.abs(availableCredit));
    return t(
      availableCredit < 0 ? 'editor.creditExceeded' : 'editor.creditAvailable',
      {amount},
    );
  }

  return (
    <ListRow
      leading={<Avatar name={name} size={40} />}
      title={name}
      subtitle={getSubtitle()}
    />
  );
});

function TermPicker({choices, labelKey, violation, onSelect, ...pickerProps}) {
  const {t} = useTranslation('orders');
  const getRuleMessage = useRuleMessage();
  const showError = useErrorToast();

  return (
    <PickerField
      variant="inline"
      placeholder={t('editor.choose')}
      options={choices.map(choice => ({
        value: choice.id,
        label: choice[labelKey],
      }))}
      onChange={id =>
        onSelect(choices.find(choice => choice.id === id)).catch(showError)
      }
      error={violation && getRuleMessage(violation)}
      style={styles.picker}
      {...pickerProps}
    />
  );
}

export const CustomerCard = observer(function CustomerCard({editor}) {
  const {t} = useTranslation('orders');
  const {catalog} = useStores();
  const {ruleContext, priceTableId, paymentTermId} = editor;

  return (
    <CardList>
      <CustomerSummary editor={editor} />
      <View style={styles.pickers}>
        <TermPicker
          label={t('editor.priceTable')}
          value={priceTableId}
          choices={catalog.usablePriceTables}
          labelKey="name"
          violation={findPriceTableViolation(ruleContext)}
          onSelect={priceTable => editor.setPriceTable(priceTable)}
        />
        {catalog.paymentTerms.length > 0 && (
          <TermPicker
            label={t('editor.paymentTerm')}
            value={paymentTermId}
            choices={editor.allowedPaymentTerms}
            labelKey="label"
            violation={findPaymentTermViolation({paymentTermId}, ruleContext)}
            onSelect={paymentTerm => editor.setPaymentTerm(paymentTerm)}
          />
        )}
      </View>
    </CardList>
  );
});

const styles = StyleSheet.create({
  pickers: {flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.sm},
  picker: {flex: 1},
});
