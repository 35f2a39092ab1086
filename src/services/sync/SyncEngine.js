import {
  action,
  compareShallow,
  makeObservable,
  observable,
  observableRef,
  reaction,
} from 'mobx';
import {getSyncStatus} from '../api/sync';
import {LiveUpdates} from './LiveUpdates';
import {pullChanges} from './pullChanges';
import {pushOutbox} from './pushOutbox';
import {RETRY_DELAYS_MS} from './retrySchedule';
import {SyncScheduler} from './SyncScheduler';
import {getNextUploadDelay} from './uploadOrder';

const WRITE_SYNC_DELAY_MS = 300;
// A draft is saved on every edit, so several edits share one upload.
const DRAFT_SYNC_DELAY_MS = 3000;

function getWriteDelay(entry) {
  return entry.record.status === 'draft'
    ? DRAFT_SYNC_DELAY_MS
    : WRITE_SYNC_DELAY_MS;
}

/** Decides when one user's database syncs, and runs each sync: push, then pull. */
export class SyncEngine {
  connectivity = null;
  isForeground = true;
  isSyncing = false;
  progress = null;
  error = null;
  failureCount = 0;
  disposers = [];

  /** `onStatus(status)` is awaited before the pull; `onSynced()` follows it. */
  constructor({
    services,
    api,
    credentials,
    queryClient,
    database,
    onStatus,
    onSynced,
  }) {
    Object.assign(this, {
      services,
      api,
      queryClient,
      database,
      onStatus,
      onSynced,
    });
    this.scheduler = new SyncScheduler(options => this.runSync(options));
    this.liveUpdates = new LiveUpdates({
      network: services.network,
      apiUrl: services.config.apiUrl,
      credentials,
      requestSync: () => this.scheduler.request(),
    });
    makeObservable(this, {
      connectivity: observableRef,
      isSyncing: observable,
      progress: observableRef,
      error: observableRef,
      setState: action,
    });
  }

  /** Assumed until the device first reports, so the app does not open as offline. */
  get isOnline() {
    return this.connectivity?.isOnline ?? true;
  }

  setState(changes) {
    Object.assign(this, changes);
  }

  start() {
    const {outbox, replica} = this.database;
    this.disposers = [
      this.services.appState.subscribe(isForeground =>
        this.handleAppState(isForeground),
      ),
      this.services.connectivity.subscribe(state =>
        this.handleConnectivity(state),
      ),
      reaction(
        () => outbox.entries.filter(entry => !entry.isSent),
        entries =>
          this.scheduler.schedule(Math.min(...entries.map(getWriteDelay))),
      ),
      reaction(
        () => replica.state.value.corruptionCount,
        () => this.scheduler.request(),
      ),
    ];
  }

  stop() {
    this.disposers.splice(0).forEach(dispose => dispose());
    this.liveUpdates.setEnabled(false);
    this.scheduler.stop();
  }

  handleConnectivity({isOnline, isWifi}) {
    if (!compareShallow({isOnline, isWifi}, this.connectivity)) {
      this.setState({connectivity: {isOnline, isWifi}});
      this.liveUpdates.setEnabled(isOnline && this.isForeground);
      this.scheduler.request();
    }
  }

  handleAppState(isForeground) {
    if (isForeground === this.isForeground) {
      return;
    }
    this.isForeground = isForeground;
    this.liveUpdates.setEnabled(isForeground && this.isOnline);
    // Timers stop in the background, so unsent work goes before the app leaves.
    if (isForeground || this.database.outbox.entries.length > 0) {
      this.scheduler.request();
    }
  }

  async runSync({isManual, signal}) {
    // A manual sync tries anyway: the device can be wrong about being offline.
    if (!this.isOnline && !isManual) {
      return;
    }
    this.setState({isSyncing: true, error: null});
    const error = await this.exchangeChanges({isManual, signal}).catch(
      // A cancelled sync has not failed.
      failure => (signal.aborted ? null : failure),
    );
    this.failureCount = error ? this.failureCount + 1 : 0;
    this.setState({isSyncing: false, progress: null, error});
    this.scheduler.schedule(this.getNextRunDelay());
  }

  /** Returns the push's error or null: a failed upload does not stop the pull. */
  async exchangeChanges({isManual, signal}) {
    const context = {api: this.api, database: this.database, signal};
    const pushError = await pushOutbox({
      ...context,
      isManual,
      isOnline: () => this.isOnline,
    });
    const status = await this.fetchStatus();
    await this.onStatus(status);
    await pullChanges({
      ...context,
      status,
      onProgress: progress => this.setState({progress}),
    });
    this.onSynced();
    return pushError;
  }

  async fetchStatus() {
    const queryKey = ['syncStatus'];
    // After the clock is set back, the cached status would count as fresh.
    await this.queryClient.invalidateQueries({queryKey, refetchType: 'none'});
    return this.queryClient.query({
      queryKey,
      queryFn: () => getSyncStatus(this.api, this.scheduler.signal),
    });
  }

  getNextRunDelay() {
    const uploadDelayMs = getNextUploadDelay(
      this.database.outbox.entries,
      Date.now(),
    );
    if (this.failureCount === 0) {
      return Math.max(uploadDelayMs, WRITE_SYNC_DELAY_MS);
    }
    // An entry that is still due after a failure waits too, or a full disk would spin.
    const delayIndex = Math.min(this.failureCount, RETRY_DELAYS_MS.length) - 1;
    return Math.min(
      uploadDelayMs || RETRY_DELAYS_MS[0],
      RETRY_DELAYS_MS[delayIndex],
    );
  }
}
