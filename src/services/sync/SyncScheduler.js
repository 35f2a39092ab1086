/** Runs one sync at a time, merging the requests that arrive during a run. */
export class SyncScheduler {
  currentRun = Promise.resolve();
  nextRun = null;
  isNextRunManual = false;
  timer = null;
  timerDelayMs = Infinity;
  abortController = new AbortController();

  /** `runSync({isManual, signal})` must not reject. */
  constructor(runSync) {
    this.runSync = runSync;
  }

  get signal() {
    return this.abortController.signal;
  }

  /** Resolves after a run that started later than this call. */
  request({isManual = false} = {}) {
    this.isNextRunManual ||= isManual;
    this.nextRun ??= this.currentRun.then(() => this.startRun());
    return this.nextRun;
  }

  async startRun() {
    const isManual = this.isNextRunManual;
    this.currentRun = this.nextRun;
    this.nextRun = null;
    this.isNextRunManual = false;
    this.clearTimer();
    if (!this.signal.aborted) {
      await this.runSync({isManual, signal: this.signal});
    }
  }

  /** Requests a run after `delayMs`, unless one with a shorter delay is pending. */
  schedule(delayMs) {
    if (this.signal.aborted || delayMs >= this.timerDelayMs) {
      return;
    }
    this.clearTimer();
    this.timerDelayMs = delayMs;
    this.timer = setTimeout(() => this.request(), delayMs);
  }

  clearTimer() {
    clearTimeout(this.timer);
    this.timerDelayMs = Infinity;
  }

  /** Cancels the running sync and prevents any other. */
  stop() {
    this.abortController.abort();
    this.clearTimer();
  }
}
