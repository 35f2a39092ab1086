import {Collection} from './Collection';
import {DocumentTable} from './DocumentTable';
import {
  selectCurrentOrders,
  selectRejectedCustomers,
  summarizeItem,
  summarizeOrder,
} from './projections';
import {StoredValue} from './StoredValue';

const PRICE_FEED_PREFIX = 'price:';
const SELLER_FEEDS = ['order', 'mirrorEmail'];
const NO_POSITION = {cursor: null, version: null};

/** A feed is what one cursor covers: an entity, or one table's prices. */
export function getPriceFeed(priceTableId) {
  return PRICE_FEED_PREFIX + priceTableId;
}

/** Keeps in `collection`, which is loaded, only the records that `select` picks. */
function writeSubset(transaction, collection, select, records, deletedIds) {
  const changedIds = new Set([...records.map(({id}) => id), ...deletedIds]);
  const unchangedRecords = collection.values.filter(
    ({id}) => !changedIds.has(id),
  );
  const selectedIds = new Set(
    select([...unchangedRecords, ...records]).map(({id}) => id),
  );
  return collection.write(
    transaction,
    records.filter(({id}) => selectedIds.has(id)),
    collection.values.map(({id}) => id).filter(id => !selectedIds.has(id)),
  );
}

/**
 * The phone's copy of the server's records, with a cursor per feed. It holds
 * no unsent work, so any part of it can be downloaded again.
 */
export class Replica {
  targetsByFeed = new Map();
  changedCollections = new Set();

  constructor(database) {
    this.database = database;
    this.state = new StoredValue(database, 'syncState', {
      positions: {},
      lastSyncAt: null,
      stockCheckedAt: null,
      corruptionCount: 0,
    });
    this.priceTables = this.addTable('priceTable');
    this.paymentTerms = this.addTable('paymentTerm');
    this.policies = this.addTable('policy');
    this.stock = this.addTable('stock');
    this.openAccounts = this.addTable('openAccount');
    this.mirrorEmails = this.addTable('mirrorEmail');
    this.itemSummaries = this.addTable('item', {
      name: 'itemSummary',
      project: summarizeItem,
    });
    this.items = this.addTable('item', {Table: DocumentTable});
    this.customers = this.addTable('customer');
    this.rejectedCustomers = this.addTable('customer', {
      name: 'rejectedCustomer',
      select: selectRejectedCustomers,
    });
    this.orders = this.addTable('order', {Table: DocumentTable});
    this.orderSummaries = this.addTable('order', {
      name: 'orderSummary',
      project: summarizeOrder,
    });
    this.currentOrders = this.addTable('order', {
      name: 'currentOrder',
      project: summarizeOrder,
      select: selectCurrentOrders,
    });
  }

  /** Registers a table that receives `feed`, mapped by `project` and filtered by `select`. */
  addTable(feed, {name = feed, Table = Collection, project, select} = {}) {
    const table = new Table(this.database, name, transaction => {
      this.setPosition(transaction, feed, undefined);
      this.state.update(transaction, ({corruptionCount}) => ({
        corruptionCount: corruptionCount + 1,
      }));
    });
    const targets = this.targetsByFeed.get(feed) ?? [];
    this.targetsByFeed.set(feed, [...targets, {table, project, select}]);
    return table;
  }

  getTargets(feed) {
    if (!this.targetsByFeed.has(feed)) {
      // Only price feeds are registered on first use.
      this.addTable(feed).idSource = this.itemSummaries;
    }
    return this.targetsByFeed.get(feed);
  }

  getPrices(priceTableId) {
    return this.getTargets(getPriceFeed(priceTableId))[0].table;
  }

  /** Loads only what does not grow with the catalog or the order history. */
  async open() {
    await this.state.load();
    await Promise.all([
      this.priceTables.load(),
      this.paymentTerms.load(),
      this.policies.load(),
      this.rejectedCustomers.load(),
      this.currentOrders.load(),
    ]);
  }

  /** `version` is the feed's value in the sync status that was last pulled in full. */
  getPosition(feed) {
    return this.state.value.positions[feed] ?? NO_POSITION;
  }

  setPosition(transaction, feed, position) {
    this.state.update(transaction, ({positions}) => {
      const {[feed]: previousPosition, ...otherPositions} = positions;
      return {
        positions: position ? {...positions, [feed]: position} : otherPositions,
      };
    });
  }

  async writeRecords(transaction, feed, records, deletedIds) {
    for (const {table, project, select} of this.getTargets(feed)) {
      const rows = project ? records.map(project) : records;
      if (select) {
        await writeSubset(transaction, table, select, rows, deletedIds);
      } else {
        await table.write(transaction, rows, deletedIds);
      }
      if (table instanceof Collection) {
        this.changedCollections.add(table);
      }
    }
  }

  async compact() {
    for (const collection of [...this.changedCollections]) {
      await this.database.transact(transaction =>
        collection.compact(transaction),
      );
      this.changedCollections.delete(collection);
    }
  }

  async clearFeeds(shouldClear) {
    const feeds = Object.keys(this.state.value.positions).filter(shouldClear);
    await this.database.transact(async transaction => {
      for (const feed of feeds) {
        this.setPosition(transaction, feed, undefined);
        for (const {table} of this.getTargets(feed)) {
          await table.clear(transaction);
        }
      }
    });
  }

  clearMasterData() {
    return this.clearFeeds(feed => !SELLER_FEEDS.includes(feed));
  }

  clearPricesExcept(priceTableIds) {
    const allowedFeeds = priceTableIds.map(getPriceFeed);
    return this.clearFeeds(
      feed =>
        feed.startsWith(PRICE_FEED_PREFIX) && !allowedFeeds.includes(feed),
    );
  }
}
