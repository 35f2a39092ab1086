export function createFakeFiles() {
  const contents = new Map();
  let isWriteFailing = false;
  let writeCount = 0;

  const getPathsUnder = directory =>
    [...contents.keys()].filter(path => path.startsWith(`${directory}/`));
  const formatUri = path => `file:///${path}`;

  return {
    contents,
    findUri: async path => (contents.has(path) ? formatUri(path) : null),
    readFile: async path => contents.get(path).bytes,
    async writeFile(path, bytes) {
      if (isWriteFailing) {
        throw new Error(`Cannot write ${path}: no space left on device`);
      }
      writeCount += 1;
      contents.set(path, {bytes, modifiedAt: writeCount});
      return formatUri(path);
    },
    listFiles: async directory =>
      getPathsUnder(directory).map(path => ({
        path,
        byteCount: contents.get(path).bytes.length,
        modifiedAt: contents.get(path).modifiedAt,
      })),
    async remove(path) {
      [path, ...getPathsUnder(path)].forEach(key => contents.delete(key));
    },
    setWriteFailing(isFailing) {
      isWriteFailing = isFailing;
    },
  };
}
