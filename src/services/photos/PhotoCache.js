import {observable, runInAction} from 'mobx';
import {CacheIndex} from './CacheIndex';
import {downloadPhoto} from './downloadPhoto';

const DEFAULT_MAX_BYTE_COUNT = 300 * 1024 * 1024;
// The rest is kept for viewed photos, so a prefetch never causes an eviction.
const PREFETCH_CAPACITY_RATIO = 0.75;

/**
 * One user's item photos and company logo on disk. A photo is
 * `{photoKey, size}`. Keys are immutable, so a file is never revalidated.
 */
export class PhotoCache {
  #files;
  #api;
  #directory;
  #maxByteCount;
  #uris = observable.map({}, {deep: false});
  #pendingLoads = new Map();
  #abortController = new AbortController();
  #indexPromise = null;
  #activePrefetch = null;

  constructor({files, api, userId, maxByteCount = DEFAULT_MAX_BYTE_COUNT}) {
    this.#files = files;
    this.#api = api;
    this.#directory = `photos/${userId}`;
    this.#maxByteCount = maxByteCount;
  }

  /** Observable; undefined until `loadPhoto` has succeeded. */
  getUri(photo) {
    return this.#uris.get(this.#getPath(photo));
  }

  /** Downloads the photo unless it is cached, and rejects if that fails. */
  loadPhoto(photo) {
    const path = this.#getPath(photo);
    if (!this.#pendingLoads.has(path)) {
      const load = this.#findOrDownload(photo).finally(() =>
        this.#pendingLoads.delete(path),
      );
      this.#pendingLoads.set(path, load);
    }
    return this.#pendingLoads.get(path);
  }

  /** The photo's bytes, or null when it is not cached. */
  async readCachedPhoto(photo) {
    const path = this.#getPath(photo);
    const isCached = (await this.#files.findUri(path)) !== null;
    return isCached ? this.#files.readFile(path) : null;
  }

  /**
   * Downloads the missing thumbnails one by one, replacing any earlier
   * prefetch. Never rejects: it resolves with the error that ended it, or null,
   * and the next call resumes.
   */
  async prefetchThumbnails(photoKeys) {
    const prefetch = Symbol('prefetch');
    this.#activePrefetch = prefetch;
    const maxByteCount = this.#maxByteCount * PREFETCH_CAPACITY_RATIO;
    try {
      const index = await this.#loadIndex();
      for (const photoKey of photoKeys) {
        const isCancelled = this.#activePrefetch !== prefetch;
        if (isCancelled || index.totalByteCount >= maxByteCount) {
          break;
        }
        await this.#prefetchPhoto({photoKey, size: 'thumbnail'}, index);
      }
      return null;
    } catch (error) {
      return error;
    }
  }

  cancelPrefetch() {
    this.#activePrefetch = null;
  }

  async clear() {
    this.dispose();
    await Promise.allSettled(this.#pendingLoads.values());
    await this.#files.remove(this.#directory);
    this.#indexPromise = null;
    this.#abortController = new AbortController();
    runInAction(() => this.#uris.clear());
  }

  dispose() {
    this.cancelPrefetch();
    this.#abortController.abort();
  }

  #getPath({photoKey, size}) {
    return `${this.#directory}/${size}-${encodeURIComponent(photoKey)}`;
  }

  // Listing thousands of files is slow, so showing a cached photo avoids it.
  #loadIndex() {
    this.#indexPromise ??= this.#files
      .listFiles(this.#directory)
      .then(files => new CacheIndex(files));
    return this.#indexPromise;
  }

  async #prefetchPhoto(photo, index) {
    if (index.has(this.#getPath(photo))) {
      return;
    }
    try {
      await this.loadPhoto(photo);
    } catch (error) {
      // A photo withdrawn since the last sync must not block the others.
      if (error.status !== 404) {
        throw error;
      }
    }
  }

  async #findOrDownload(photo) {
    const path = this.#getPath(photo);
    const uri =
      (await this.#files.findUri(path)) ?? (await this.#download(photo));
    runInAction(() => this.#uris.set(path, uri));
  }

  async #download(photo) {
    const path = this.#getPath(photo);
    const {signal} = this.#abortController;
    const bytes = await downloadPhoto(this.#api, photo, signal);
    const index = await this.#loadIndex();
    const uri = await this.#files.writeFile(path, bytes);
    index.add(path, bytes.length);

    for (const evictedPath of index.evict(this.#maxByteCount)) {
      await this.#files.remove(evictedPath);
      runInAction(() => this.#uris.delete(evictedPath));
    }
    return uri;
  }
}
