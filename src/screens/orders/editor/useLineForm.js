import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {
  applyListPrice,
  setLineDiscount,
  setLineQuantity,
  setLineUnitPrice,
} from '../../../domain/orderLine';
import {createOrderLineSchema} from '../../../domain/orderLineSchema';
import {useFormatters} from '../../../hooks/useFormatters';
import {useStores} from '../../../hooks/useStores';

/**
 * Saves the line as its fields change. While a field's text is invalid, the
 * value it had when the form opened applies, not a prefix of what was typed.
 */
export function useLineForm(editor, line) {
  const {session} = useStores();
  const {formatAmountInput, formatDecimalInput} = useFormatters();
  const [openedLine] = useState(line);
  // A sync may change the list price while the form is open.
  const initialLine = applyListPrice(openedLine, line.listUnitPrice);
  const [saveError, setSaveError] = useState(null);
  const schema = createOrderLineSchema(session.user);
  const form = useForm({
    resolver: zodResolver(schema),
    values: {
      unitPrice: formatAmountInput(initialLine.unitPrice),
      discountPct: formatDecimalInput(initialLine.discountPct),
    },
    resetOptions: {keepDirtyValues: true, keepErrors: true},
  });

  function getFieldValue(name) {
    return (
      schema.shape[name].safeParse(form.getValues(name)).data ??
      initialLine[name]
    );
  }

  function saveLine(quantity) {
    const pricedLine = setLineUnitPrice(
      initialLine,
      getFieldValue('unitPrice'),
    );
    const discountedLine = setLineDiscount(
      pricedLine,
      getFieldValue('discountPct'),
    );
    editor
      .saveLine(setLineQuantity(discountedLine, quantity))
      .then(() => setSaveError(null), setSaveError);
  }

  function setFieldText(name, text) {
    form.setValue(name, text, {shouldDirty: true, shouldValidate: true});
    saveLine(line.quantity);
  }

  return {
    texts: form.watch(),
    errors: form.formState.errors,
    saveError,
    handleSubmit: form.handleSubmit,
    setQuantity: saveLine,
    setFieldText,
    setUnitPrice: unitPrice =>
      setFieldText('unitPrice', formatAmountInput(unitPrice)),
    setDiscount: discountPct =>
      setFieldText('discountPct', formatDecimalInput(discountPct)),
  };
}
