import {computed, makeObservable} from 'mobx';
import {formatLocalDate, isPriceTableValid} from '../domain/dates';
import {splitSearchWords} from '../domain/search';
import {compareText} from './RecordView';
import {SearchIndex} from './SearchIndex';

function moveExactCodeFirst(items, words) {
  const codeField = `\t${words.join(' ')}\t`;
  const exactItem = items.find(item => item.searchText.includes(codeField));
  return exactItem
    ? [exactItem, ...items.filter(item => item !== exactItem)]
    : items;
}

/** The ERP's read-only data: items, stock, prices and commercial terms. */
export class CatalogStore {
  constructor({database, session}) {
    this.replica = database.replica;
    this.session = session;
    const cached = computed({keepAlive: true});
    makeObservable(this, {
      items: cached,
      searchIndex: cached,
      categories: cached,
      priceTables: cached,
      paymentTerms: cached,
      stockCheckedAt: computed,
    });
  }

  async load() {
    await Promise.all([
      this.replica.itemSummaries.load(),
      this.replica.stock.load(),
    ]);
  }

  get isLoaded() {
    return this.replica.itemSummaries.isLoaded && this.replica.stock.isLoaded;
  }

  get itemCount() {
    return this.replica.itemSummaries.values.length;
  }

  /** Item summaries by name. */
  get items() {
    return [...this.replica.itemSummaries.values].sort((a, b) =>
      compareText(a.searchText, b.searchText),
    );
  }

  get searchIndex() {
    return new SearchIndex(
      this.items,
      this.items.map(item => item.searchText),
    );
  }

  get categories() {
    const categories = new Set(
      this.replica.itemSummaries.values.map(item => item.category),
    );
    return [...categories].filter(Boolean).sort((a, b) => a.localeCompare(b));
  }

  searchItems({text = '', category, inStockOnly} = {}) {
    const words = splitSearchWords(text);
    let items =
      words.length > 0
        ? moveExactCodeFirst(this.searchIndex.search(words), words)
        : this.items;
    if (category) {
      items = items.filter(item => item.category === category);
    }
    if (inStockOnly) {
      const stockById = this.replica.stock.recordsById;
      items = items.filter(
        item => Number(stockById.get(item.id)?.stockQty) > 0,
      );
    }
    return items;
  }

  getItem(id) {
    return this.replica.itemSummaries.get(id);
  }

  loadItemDetail(id) {
    return this.replica.items.load(id);
  }

  getItemDetail(id) {
    return this.replica.items.get(id);
  }

  get stockCheckedAt() {
    return this.replica.state.value.stockCheckedAt;
  }

  getStock(id) {
    const stock = this.replica.stock.get(id);
    const getCheckedAt = () => this.stockCheckedAt;
    return (
      stock && {
        stockQty: stock.stockQty,
        // A getter, so that each stock check re-renders only what shows the time.
        get asOf() {
          const stockCheckedAt = getCheckedAt();
          const isCheckNewer =
            Date.parse(stockCheckedAt) > Date.parse(stock.stockUpdatedAt);
          return isCheckNewer ? stockCheckedAt : stock.stockUpdatedAt;
        },
      }
    );
  }

  loadPrices(priceTableId) {
    return this.replica.getPrices(priceTableId).load();
  }

  hasLoadedPrices(priceTableId) {
    return this.replica.getPrices(priceTableId).isLoaded;
  }

  getPrice(priceTableId, itemId) {
    return this.replica.getPrices(priceTableId).get(itemId);
  }

  get priceTables() {
    return [...this.replica.priceTables.values].sort((a, b) =>
      a.name.localeCompare(b.name),
    );
  }

  get usablePriceTables() {
    const today = formatLocalDate(new Date());
    const allowedIds = this.session.user?.allowedPriceTableIds ?? [];
    return this.priceTables.filter(
      priceTable =>
        allowedIds.includes(priceTable.id) &&
        isPriceTableValid(priceTable, today),
    );
  }

  get paymentTerms() {
    return [...this.replica.paymentTerms.values].sort(
      (a, b) =>
        a.installments - b.installments || compareText(a.erpCode, b.erpCode),
    );
  }

  get policies() {
    return this.replica.policies.values;
  }
}
