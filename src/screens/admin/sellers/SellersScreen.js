import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  BottomBar,
  Button,
  CardList,
  EmptyState,
  Header,
  Screen,
  SearchField,
} from '../../../components';
import {normalizeSearchText, splitSearchWords} from '../../../domain/search';
import {useFormatters} from '../../../hooks/useFormatters';
import {ROUTES} from '../../../navigation/routes';
import {ConnectionNotice} from '../ConnectionNotice';
import {QueryPlaceholder} from '../QueryPlaceholder';
import {usePullToRefetch} from '../usePullToRefetch';
import {SellerRow} from './SellerRow';
import {useSellers} from './useSellers';

const MIN_SEARCHABLE_SELLER_COUNT = 8;

function searchSellers(sellers, text) {
  const words = splitSearchWords(text);
  return sellers.filter(seller => {
    const searchText = normalizeSearchText(`${seller.name} ${seller.email}`);
    return words.every(word => searchText.includes(word));
  });
}

function SellerList({sellers, onSelect}) {
  const {t} = useTranslation('admin');
  const [text, setText] = useState('');
  const {formatPercent} = useFormatters();
  const matches = searchSellers(sellers, text);
  const describeLimits = seller =>
    t('sellers.limits', {
      count: seller.allowedPriceTableIds.length,
      maxDiscount: formatPercent(seller.maxDiscountPct),
    });

  return (
    <>
      {(sellers.length >= MIN_SEARCHABLE_SELLER_COUNT || text !== '') && (
        <SearchField
          value={text}
          onChangeText={setText}
          placeholder={t('sellers.search')}
        />
      )}
      {matches.length > 0 ? (
        <CardList>
          {matches.map(seller => (
            <SellerRow
              key={seller.id}
              seller={seller}
              detail={describeLimits(seller)}
              onPress={() => onSelect(seller)}
            />
          ))}
        </CardList>
      ) : (
        <EmptyState
          icon="search"
          title={t('sellers.noResults')}
          message={t('sellers.noResultsMessage')}
        />
      )}
    </>
  );
}

export function SellersScreen({navigation}) {
  const {t} = useTranslation('admin');
  const query = useSellers();
  const pullToRefetch = usePullToRefetch(query);
  const header = <Header title={t('menu:sellers')} />;
  const openForm = seller => navigation.navigate(ROUTES.sellerForm, {seller});
  const inviteAction = {
    icon: 'userAdd',
    label: t('sellers.invite'),
    onPress: () => openForm(null),
  };

  if (!query.data) {
    return (
      <Screen header={header} isScrollable={false}>
        <QueryPlaceholder query={query} />
      </Screen>
    );
  }
  if (query.data.length === 0) {
    return (
      <Screen header={header} isScrollable={false}>
        <EmptyState
          icon="sellers"
          title={t('sellers.emptyTitle')}
          message={t('sellers.emptyMessage')}
          action={inviteAction}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <BottomBar>
          <Button {...inviteAction} />
        </BottomBar>
      }
      {...pullToRefetch}
    >
      <ConnectionNotice query={query} />
      <SellerList sellers={query.data} onSelect={openForm} />
    </Screen>
  );
}
