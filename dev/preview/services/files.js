import {openDB} from 'idb';

const STORE_NAME = 'files';
const MIME_TYPES = {
  pdf: 'application/pdf',
  png: 'image/png',
  webp: 'image/webp',
};

const databasePromise = openDB('preview-files', 1, {
  upgrade: database =>
    database.createObjectStore(STORE_NAME, {keyPath: 'path'}),
});

const createDirectoryRange = directory =>
  IDBKeyRange.bound(`${directory}/`, `${directory}/\uffff`);

function createUri({path, bytes}) {
  const type = MIME_TYPES[path.split('.').pop()];
  return URL.createObjectURL(new Blob([bytes], {type}));
}

async function getFile(path) {
  const database = await databasePromise;
  return database.get(STORE_NAME, path);
}

export const files = {
  async findUri(path) {
    const file = await getFile(path);
    return file ? createUri(file) : null;
  },

  async readFile(path) {
    const {bytes} = await getFile(path);
    return bytes;
  },

  async writeFile(path, bytes) {
    const database = await databasePromise;
    await database.put(STORE_NAME, {path, bytes, modifiedAt: Date.now()});
    return createUri({path, bytes});
  },

  async listFiles(directory) {
    const database = await databasePromise;
    const range = createDirectoryRange(directory);
    const storedFiles = await database.getAll(STORE_NAME, range);
    return storedFiles.map(({path, bytes, modifiedAt}) => ({
      path,
      byteCount: bytes.length,
      modifiedAt,
    }));
  },

  async remove(path) {
    const database = await databasePromise;
    await database.delete(STORE_NAME, path);
    await database.delete(STORE_NAME, createDirectoryRange(path));
  },
};
