import {computed, makeObservable} from 'mobx';
import {getCustomerName} from '../domain/customer';
import {getSyncStatus} from '../services/api/sync';
import {getRetryDelay, isExhausted} from '../services/sync/retrySchedule';
import {SyncEngine} from '../services/sync/SyncEngine';
import {
  findFirstEntries,
  isWaitingForDependency,
} from '../services/sync/uploadOrder';

const LABEL_GETTERS = {
  customer: getCustomerName,
  order: order => order.customerName,
  mirrorEmail: email => email.to,
};

function getUploadState(entry, entries) {
  if (isWaitingForDependency(entry, entries)) {
    return 'waitingForDependency';
  }
  if (isExhausted(entry)) {
    return 'exhausted';
  }
  return entry.attempts > 0 ? 'retrying' : 'waiting';
}

/** Describes a record by its latest edit, and by the attempts of its oldest entry. */
function describeUpload(entry, outbox) {
  const {id, entity, recordId, attempts, lastError} = entry;
  const {op, record} = outbox.getRecordEntries(recordId).pop();
  const state = getUploadState(entry, outbox.entries);
  const now = Date.now();
  const nextAttemptAt =
    state === 'retrying'
      ? new Date(now + getRetryDelay(entry, now)).toISOString()
      : null;
  const label = LABEL_GETTERS[entity](record);
  return {
    id,
    entity,
    recordId,
    op,
    label,
    attempts,
    lastError,
    nextAttemptAt,
    state,
  };
}

/** The sync engine, with the state and the actions that screens use. */
export class SyncStore extends SyncEngine {
  prefetchedItems = null;

  constructor({session, photos, ...engineOptions}) {
    super({
      ...engineOptions,
      onStatus: status => session.updateProfile(status),
      onSynced: () => this.prefetchThumbnails().catch(console.warn),
    });
    this.photos = photos;
    makeObservable(this, {
      lastSyncAt: computed,
      hasCompletedFirstSync: computed,
      pendingUploads: computed,
      pendingUploadCount: computed,
    });
  }

  get lastSyncAt() {
    return this.database.replica.state.value.lastSyncAt;
  }

  get hasCompletedFirstSync() {
    return this.lastSyncAt !== null;
  }

  /** One element per record, however often it was edited. */
  get pendingUploads() {
    const {outbox} = this.database;
    return findFirstEntries(outbox.entries).map(entry =>
      describeUpload(entry, outbox),
    );
  }

  get pendingUploadCount() {
    return findFirstEntries(this.database.outbox.entries).length;
  }

  /** Also retries exhausted entries. Never rejects: a failure is left in `error`. */
  syncNow() {
    return this.scheduler.request({isManual: true});
  }

  /** Downloads master data again. Removes nothing unless the server answers. */
  async clearCache() {
    await getSyncStatus(this.api, this.scheduler.signal);
    await this.photos.clear();
    await this.database.replica.clearMasterData();
    await this.syncNow();
    if (this.error) {
      throw this.error;
    }
  }

  async prefetchThumbnails() {
    const {itemSummaries} = this.database.replica;
    if (!this.connectivity?.isWifi || this.scheduler.signal.aborted) {
      return;
    }
    await itemSummaries.load();
    // `values` is a new array only after the items have changed.
    const items = itemSummaries.values;
    if (items !== this.prefetchedItems) {
      this.prefetchedItems = items;
      const photoKeys = items.map(item => item.photoKey).filter(Boolean);
      const error = await this.photos.prefetchThumbnails(photoKeys);
      if (error) {
        this.prefetchedItems = null;
      }
    }
  }

  handleConnectivity(state) {
    super.handleConnectivity(state);
    if (!state.isOnline || !state.isWifi) {
      this.photos.cancelPrefetch();
      this.prefetchedItems = null;
    }
  }
}
