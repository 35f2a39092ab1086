import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ChipRow, PickerField} from '../../../components';
import {ORDER_STATUSES} from '../../../domain/orderStatus';
import {SALES_PERIODS} from '../../../domain/salesPeriod';
import {useStores} from '../../../hooks/useStores';
import {spacing} from '../../../theme';
import {useSellers} from '../sellers/useSellers';

// Picker values are non-empty strings, so this stands for a filter of null.
const ALL = 'all';
const SUBMITTED_STATUSES = ORDER_STATUSES.filter(status => status !== 'draft');

/** `filters` is `{period, seller: {id, name} | null, status: string | null}`. */
export const TeamSalesFilters = observer(function TeamSalesFilters({
  filters,
  onChange,
}) {
  const {t} = useTranslation('admin');
  const {user} = useStores().session;
  const {data: sellers = []} = useSellers();
  // Managers sell too, and another one may have been chosen from the ranking.
  const candidates = [...sellers, user, filters.seller].filter(Boolean);
  const sellersById = new Map(candidates.map(({id, name}) => [id, {id, name}]));

  return (
    <ChipRow style={styles.filters}>
      <PickerField
        variant="chip"
        label={t('teamSales.period')}
        value={filters.period}
        options={SALES_PERIODS.map(period => ({
          value: period,
          label: t(`teamSales.periods.${period}`),
        }))}
        onChange={period => onChange({...filters, period})}
      />
      <PickerField
        variant="chip"
        label={t('common:roles.seller')}
        value={filters.seller?.id ?? ALL}
        options={[
          {value: ALL, label: t('teamSales.allSellers')},
          ...[...sellersById.values()].map(({id, name}) => ({
            value: id,
            label: name,
          })),
        ]}
        onChange={id =>
          onChange({...filters, seller: sellersById.get(id) ?? null})
        }
      />
      <PickerField
        variant="chip"
        label={t('teamSales.status')}
        value={filters.status ?? ALL}
        options={[
          {value: ALL, label: t('teamSales.anyStatus')},
          ...SUBMITTED_STATUSES.map(status => ({
            value: status,
            label: t(`orders:status.${status}`),
          })),
        ]}
        onChange={status =>
          onChange({...filters, status: status === ALL ? null : status})
        }
      />
    </ChipRow>
  );
});

const styles = StyleSheet.create({
  filters: {marginBottom: spacing.md},
});
