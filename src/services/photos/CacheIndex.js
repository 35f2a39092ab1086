/** The sizes of the cached files, in download order. */
export class CacheIndex {
  totalByteCount = 0;
  #byteCounts = new Map();

  constructor(files) {
    [...files]
      .sort((first, second) => first.modifiedAt - second.modifiedAt)
      .forEach(({path, byteCount}) => this.add(path, byteCount));
  }

  has(path) {
    return this.#byteCounts.has(path);
  }

  add(path, byteCount) {
    this.remove(path);
    this.#byteCounts.set(path, byteCount);
    this.totalByteCount += byteCount;
  }

  remove(path) {
    this.totalByteCount -= this.#byteCounts.get(path) ?? 0;
    this.#byteCounts.delete(path);
  }

  /** Removes the oldest entries until the total fits, and returns their paths. */
  evict(maxByteCount) {
    const evictedPaths = [];
    for (const path of this.#byteCounts.keys()) {
      if (this.totalByteCount <= maxByteCount) {
        break;
      }
      this.remove(path);
      evictedPaths.push(path);
    }
    return evictedPaths;
  }
}
