import {observer} from 'mobx-react-lite';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  IconButton,
  ListRow,
  Notice,
  QuantityScope,
  QuantityStepper,
  Sheet,
  Text,
  TextField,
  useHasUnfinishedQuantity,
} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {useLoad} from '../../../hooks/useLoad';
import {useRuleMessage} from '../../../hooks/useRuleMessage';
import {useStores} from '../../../hooks/useStores';
import {fonts, spacing} from '../../../theme';
import {LinePhoto} from '../LinePhoto';
import {TotalRow} from '../OrderTotals';
import {LineViolationNotice} from './LineViolationNotice';
import {useLineActions} from './useLineActions';
import {useLineForm} from './useLineForm';

const LineHeading = observer(function LineHeading({
  line,
  customerId,
  onRemove,
}) {
  const {t} = useTranslation('orders');
  const {purchaseHistory} = useStores();
  const {formatMoney} = useFormatters();
  useLoad(
    useCallback(
      () => purchaseHistory.loadPurchases(customerId),
      [purchaseHistory, customerId],
    ),
  );
  const purchase = purchaseHistory
    .getPurchases(customerId)
    .find(({itemId}) => itemId === line.itemId);
  const listPrice = t('line.listPrice', {
    price: formatMoney(line.listUnitPrice),
  });
  const lastPaid =
    purchase &&
    t('line.lastPaid', {price: formatMoney(purchase.lastUnitPrice)});

  return (
    <ListRow
      leading={<LinePhoto itemId={line.itemId} />}
      title={line.itemName}
      subtitle={lastPaid ? `${listPrice} · ${lastPaid}` : listPrice}
      trailing={
        <IconButton
          icon="trash"
          variant="plain"
          color="error"
          label={t('line.remove', {name: line.itemName})}
          onPress={onRemove}
        />
      }
      style={styles.heading}
    />
  );
});

function AmountField({form, name, ...textFieldProps}) {
  return (
    <TextField
      value={form.texts[name]}
      onChangeText={text => form.setFieldText(name, text)}
      inputMode="decimal"
      enterKeyHint="done"
      selectTextOnFocus
      containerStyle={styles.fill}
      style={styles.amountInput}
      {...textFieldProps}
    />
  );
}

const LineForm = observer(function LineForm({editor, line, onClose}) {
  const {t} = useTranslation('orders');
  const {currencySymbol, formatPercent} = useFormatters();
  const getRuleMessage = useRuleMessage();
  const {removeLine} = useLineActions(editor, line);
  const form = useLineForm(editor, line);
  const hasUnfinishedQuantity = useHasUnfinishedQuantity();
  const {maxDiscountPct} = editor.ruleContext.user;
  const unitPriceError = form.errors.unitPrice?.message;
  const discountError = form.errors.discountPct?.message;
  const isDiscountRefused = discountError === 'too_large';
  const violation = isDiscountRefused
    ? {code: 'discount_above_limit', params: {maxDiscountPct}}
    : editor.findLineViolation(line);

  function removeAndClose() {
    onClose();
    removeLine();
  }

  return (
    <Sheet
      isVisible
      onClose={onClose}
      footer={
        <Button
          label={t('common:done')}
          disabled={hasUnfinishedQuantity}
          onPress={form.handleSubmit(onClose)}
        />
      }
    >
      <LineHeading
        line={line}
        customerId={editor.customerId}
        onRemove={removeAndClose}
      />
      <View style={styles.quantity}>
        <Text variant="bodyStrong" style={styles.fill}>
          {t('line.quantity', {unit: line.unit})}
        </Text>
        <QuantityStepper
          name={line.itemName}
          value={line.quantity}
          canRemove={false}
          onChange={form.setQuantity}
        />
      </View>
      <View style={styles.fields}>
        <AmountField
          form={form}
          name="unitPrice"
          label={t('line.unitPrice')}
          prefix={currencySymbol}
          isInvalid={
            Boolean(unitPriceError) || violation?.code === 'price_below_minimum'
          }
        />
        <AmountField
          form={form}
          name="discountPct"
          label={t('line.discount', {pct: formatPercent(maxDiscountPct)})}
          suffix="%"
          isInvalid={Boolean(discountError)}
        />
      </View>
      {unitPriceError && (
        <Notice message={t(`line.unitPriceErrors.${unitPriceError}`)} />
      )}
      {discountError && !isDiscountRefused && (
        <Notice message={t(`line.discountErrors.${discountError}`)} />
      )}
      {violation && (
        <LineViolationNotice
          violation={violation}
          onUnitPriceFix={form.setUnitPrice}
          onDiscountFix={form.setDiscount}
          onRemove={removeAndClose}
        />
      )}
      {form.saveError && <Notice message={getRuleMessage(form.saveError)} />}
      <TotalRow label={t('line.total')} total={line.lineTotal} />
    </Sheet>
  );
});

export const LineSheet = observer(function LineSheet({
  editor,
  itemId,
  onClose,
}) {
  const line = editor.getLine(itemId);

  return line ? (
    <QuantityScope>
      <LineForm editor={editor} line={line} onClose={onClose} />
    </QuantityScope>
  ) : null;
});

const styles = StyleSheet.create({
  heading: {paddingVertical: 0},
  quantity: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  fields: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md},
  fill: {flex: 1},
  amountInput: {fontFamily: fonts.semiBold},
});
