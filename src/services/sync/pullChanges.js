import {pullPage} from '../api/sync';
import {getPriceFeed} from '../storage/Replica';

// Small feeds and the seller's own records come before the catalog.
const ENTITY_ORDER = [
  'priceTable',
  'paymentTerm',
  'policy',
  'customer',
  'openAccount',
  'order',
  'mirrorEmail',
  'item',
  'stock',
];

function listFeeds(status) {
  return [
    ...ENTITY_ORDER.map(entity => ({
      feed: entity,
      params: {entity},
      version: status.entities[entity] ?? null,
    })),
    ...Object.entries(status.prices).map(([priceTableId, version]) => ({
      feed: getPriceFeed(priceTableId),
      params: {entity: 'price', priceTableId},
      version,
    })),
  ];
}

function isOutdated(replica, {feed, version}) {
  return version !== null && replica.getPosition(feed).version !== version;
}

async function pullFeed({api, database, signal}, source, onProgress) {
  const {feed, params, version} = source;
  let rowCount = 0;
  if (isOutdated(database.replica, source)) {
    onProgress(0);
  }
  while (isOutdated(database.replica, source)) {
    const since = database.replica.getPosition(feed).cursor;
    const page = await pullPage(api, {...params, since}, signal);
    await database.applyPullPage({feed, since, page, version});
    rowCount += page.records.length + page.deletedIds.length;
    onProgress(page.hasMore ? rowCount / (rowCount + page.remainingCount) : 1);
  }
}

/** Downloads the feeds whose version in `status` differs from the stored one. */
export async function pullChanges({api, database, signal, status, onProgress}) {
  const {replica} = database;
  await replica.clearPricesExcept(Object.keys(status.prices));

  const sources = listFeeds(status);
  for (const [index, source] of sources.entries()) {
    await pullFeed({api, database, signal}, source, feedFraction =>
      onProgress({
        entity: source.params.entity,
        fraction: (index + feedFraction) / sources.length,
      }),
    );
  }

  await replica.compact();
  await replica.state.save(() => ({
    lastSyncAt: new Date().toISOString(),
    stockCheckedAt: status.stockCheckedAt,
  }));
}
