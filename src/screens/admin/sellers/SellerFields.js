import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card, SectionTitle} from '../../../components';
import {spacing} from '../../../theme';
import {AccountField, EmailField} from '../../account/AccountField';
import {PriceTableChoices} from './PriceTableChoices';

export function SellerFields({form, isNew, priceTables}) {
  const {t} = useTranslation('admin');
  const {control, setFocus} = form;
  const buildNextKeyProps = fieldName => ({
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => setFocus(fieldName),
  });

  return (
    <>
      <Card style={styles.fields}>
        <AccountField
          control={control}
          name="name"
          label={t('sellerForm.name')}
          autoCapitalize="words"
          autoComplete="off"
          {...buildNextKeyProps(isNew ? 'email' : 'maxDiscountPct')}
        />
        {isNew && (
          <EmailField
            control={control}
            hint={t('sellerForm.emailHint')}
            autoComplete="off"
            {...buildNextKeyProps('maxDiscountPct')}
          />
        )}
        <AccountField
          control={control}
          name="maxDiscountPct"
          label={t('sellerForm.maxDiscount')}
          hint={t('sellerForm.maxDiscountHint')}
          placeholder="0"
          suffix="%"
          inputMode="decimal"
          returnKeyType="done"
          selectTextOnFocus
        />
      </Card>
      <SectionTitle isSubtle title={t('sellerForm.priceTables')} />
      <PriceTableChoices control={control} priceTables={priceTables} />
    </>
  );
}

const styles = StyleSheet.create({
  fields: {gap: spacing.lg},
});
