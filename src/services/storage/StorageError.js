export class StorageError extends Error {
  name = 'StorageError';
  code = 'storage_error';
  params = {};
}

export class CorruptValueError extends StorageError {
  name = 'CorruptValueError';

  constructor(key, cause) {
    super(`Stored value "${key}" is missing or malformed`, {cause});
  }
}

/** Resolves to `read()`, or to `recover()` if it met a corrupt value. */
export async function recoverFromCorruption(read, recover) {
  try {
    return await read();
  } catch (error) {
    if (!(error instanceof CorruptValueError)) {
      throw error;
    }
    console.warn(error.message);
    return recover();
  }
}
