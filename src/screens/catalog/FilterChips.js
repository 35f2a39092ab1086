import {useTranslation} from 'react-i18next';
import {Chip, ChipRow} from '../../components';

export const NO_FILTERS = {
  category: null,
  inStockOnly: false,
  usuallyBuys: false,
};

export function FilterChips({filters, categories, hasPurchases, onChange}) {
  const {t} = useTranslation('catalog');
  const {category, inStockOnly, usuallyBuys} = filters;

  return (
    <ChipRow>
      <Chip
        label={t('common:all')}
        isSelected={!category && !inStockOnly && !usuallyBuys}
        onPress={() => onChange(NO_FILTERS)}
      />
      {hasPurchases && (
        <Chip
          label={t('usuallyBuys')}
          isSelected={usuallyBuys}
          onPress={() => onChange({...filters, usuallyBuys: !usuallyBuys})}
        />
      )}
      <Chip
        label={t('inStockOnly')}
        isSelected={inStockOnly}
        onPress={() => onChange({...filters, inStockOnly: !inStockOnly})}
      />
      {categories.map(name => (
        <Chip
          key={name}
          label={name}
          isSelected={name === category}
          onPress={() =>
            onChange({...filters, category: name === category ? null : name})
          }
        />
      ))}
    </ChipRow>
  );
}
