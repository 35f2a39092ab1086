import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {CardList, Icon, ListRow, Notice} from '../../../components';
import {formatLocalDate, isPriceTableValid} from '../../../domain/dates';

export function PriceTableChoices({control, priceTables}) {
  const {t} = useTranslation('admin');
  const {field} = useController({control, name: 'allowedPriceTableIds'});
  const today = formatLocalDate(new Date());
  const isChecked = priceTable => field.value.includes(priceTable.id);

  function togglePriceTable(toggledTable) {
    // Keeping the tables' order lets the form see that two toggles change nothing.
    const checkedTables = priceTables.filter(priceTable =>
      priceTable === toggledTable
        ? !isChecked(priceTable)
        : isChecked(priceTable),
    );
    field.onChange(checkedTables.map(priceTable => priceTable.id));
  }

  if (priceTables.length === 0) {
    return (
      <Notice
        tone="neutral"
        icon="info"
        message={t('sellerForm.noPriceTables')}
      />
    );
  }
  return (
    <>
      <CardList>
        {priceTables.map(priceTable => (
          <ListRow
            key={priceTable.id}
            role="checkbox"
            aria-checked={isChecked(priceTable)}
            title={priceTable.name}
            subtitle={
              isPriceTableValid(priceTable, today)
                ? null
                : t('sellerForm.priceTableNotValid')
            }
            trailing={
              isChecked(priceTable) ? (
                <Icon
                  name="checkboxOn"
                  variant="Bold"
                  size={24}
                  color="primaryText"
                />
              ) : (
                <Icon name="checkboxOff" size={24} color="textSecondary" />
              )
            }
            onPress={() => togglePriceTable(priceTable)}
          />
        ))}
      </CardList>
      {field.value.length === 0 && (
        <Notice
          tone="neutral"
          icon="info"
          message={t('sellerForm.noPriceTableChosen')}
        />
      )}
    </>
  );
}
