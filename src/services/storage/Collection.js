import {makeObservable, observable} from 'mobx';
import {applyRows, serializeChunks} from './chunks';
import {RecordMap} from './RecordMap';
import {CorruptValueError, recoverFromCorruption} from './StorageError';

// A log's cost estimates the work of loading it, in rows.
const CHUNK_COST = 20;
const MIN_COMPACTION_COST = 500;

const EMPTY_MANIFEST = {startIndex: 0, endIndex: 0, cost: 0, baseCost: 0};

/**
 * Records stored as an append-only log of chunks, which a manifest delimits.
 * A write costs only its own rows and needs nothing loaded. `load` replays the
 * log into memory, and `compact` drops superseded rows.
 */
export class Collection {
  isLoaded = false;
  recordMap = new RecordMap();
  /** A collection with the same ids, whose id strings are reused to save memory. */
  idSource = null;

  /** A corrupt collection is emptied, with `onCorruption(transaction)`. */
  constructor(database, name, onCorruption) {
    this.database = database;
    this.name = name;
    this.onCorruption = onCorruption;
    makeObservable(this, {isLoaded: observable});
  }

  get(id) {
    return this.recordMap.get(id);
  }

  get values() {
    return this.recordMap.values;
  }

  /** For bulk lookups: observes the whole collection instead of each record. */
  get recordsById() {
    return this.recordMap.recordsById;
  }

  load() {
    return this.database.transact(async transaction => {
      if (this.isLoaded) {
        return;
      }
      const recordsById = await this.readRecords(transaction);
      transaction.onCommit(() => {
        this.recordMap.replace(recordsById);
        this.isLoaded = true;
      });
    });
  }

  async write(transaction, records, deletedIds) {
    const rows = [...records, ...deletedIds];
    if (rows.length === 0) {
      return;
    }
    const manifest = await this.readManifest(transaction);
    transaction.write(this.name, this.appendRows(transaction, manifest, rows));
    transaction.onCommit(() => {
      if (this.isLoaded) {
        applyRows(this.recordMap, rows);
      }
    });
  }

  async clear(transaction) {
    transaction.discard(await transaction.findKeys(`${this.name}#`));
    transaction.write(this.name, EMPTY_MANIFEST);
    transaction.onCommit(() => this.recordMap.replace(new Map()));
  }

  /** Rewrites the log once it costs twice as much as its live records. */
  async compact(transaction) {
    const manifest = await this.readManifest(transaction);
    const {cost, baseCost, endIndex} = manifest;
    if (baseCost === 0 && cost > 0) {
      // The first download is the baseline, so that it is not written twice.
      transaction.write(this.name, {...manifest, baseCost: cost});
    }
    const liveCost = this.isLoaded
      ? this.recordMap.records.size
      : baseCost || cost;
    if (cost < 2 * liveCost + MIN_COMPACTION_COST) {
      return;
    }
    const records = [...(await this.readRecords(transaction)).values()];
    const emptyLog = {...EMPTY_MANIFEST, startIndex: endIndex, endIndex};
    const log = this.appendRows(transaction, emptyLog, records);
    transaction.write(this.name, {...log, baseCost: log.cost});
    transaction.discard(this.getChunkKeys(manifest));
  }

  /** Writes the chunks of `rows` and returns the manifest that includes them. */
  appendRows(transaction, manifest, rows) {
    const chunks = serializeChunks(rows);
    const endIndex = manifest.endIndex + chunks.length;
    const keys = this.getChunkKeys({startIndex: manifest.endIndex, endIndex});
    keys.forEach((key, index) => transaction.writeJson(key, chunks[index]));
    const cost = manifest.cost + rows.length + chunks.length * CHUNK_COST;
    return {...manifest, endIndex, cost};
  }

  getChunkKeys({startIndex, endIndex}) {
    return Array.from(
      {length: endIndex - startIndex},
      (_, offset) => `${this.name}#${startIndex + offset}`,
    );
  }

  async readManifest(transaction) {
    const manifest = await recoverFromCorruption(
      () => transaction.read(this.name),
      () => this.reset(transaction),
    );
    return manifest ?? EMPTY_MANIFEST;
  }

  async readRecords(transaction) {
    const keys = this.getChunkKeys(await this.readManifest(transaction));
    const chunks = await recoverFromCorruption(
      () => readChunks(transaction, keys),
      () => this.reset(transaction),
    );
    const recordsById = new Map();
    for (const rows of chunks ?? []) {
      this.idSource?.shareIds(rows);
      applyRows(recordsById, rows);
    }
    return recordsById;
  }

  shareIds(rows) {
    const {records} = this.recordMap;
    for (const row of rows) {
      const record = records.get(row.id);
      if (record) {
        row.id = record.id;
      }
    }
  }

  async reset(transaction) {
    await this.clear(transaction);
    this.onCorruption?.(transaction);
  }
}

async function readChunks(transaction, keys) {
  const chunks = await transaction.readMany(keys);
  const invalidIndex = chunks.findIndex(chunk => !Array.isArray(chunk));
  if (invalidIndex !== -1) {
    throw new CorruptValueError(keys[invalidIndex]);
  }
  return chunks;
}
