import {Buffer} from 'node:buffer';

// @dr.pogodin/react-native-fs ships no Jest mock. Contents are base64 strings.
export const contents = new Map();

const getPathsUnder = directory =>
  [...contents.keys()].filter(path => path.startsWith(`${directory}/`));

export const CachesDirectoryPath = '/caches';
export const mkdir = jest.fn(async () => {});
export const readFile = jest.fn(async path => contents.get(path));

export const exists = jest.fn(
  async path => contents.has(path) || getPathsUnder(path).length > 0,
);

export const writeFile = jest.fn(async (path, content) => {
  contents.set(path, content);
});

export const moveFile = jest.fn(async (sourcePath, targetPath) => {
  contents.set(targetPath, contents.get(sourcePath));
  contents.delete(sourcePath);
});

export const unlink = jest.fn(async path => {
  [path, ...getPathsUnder(path)].forEach(key => contents.delete(key));
});

export const readDir = jest.fn(async directory =>
  getPathsUnder(directory).map(path => ({
    name: path.slice(directory.length + 1),
    size: Buffer.byteLength(contents.get(path), 'base64'),
    mtime: new Date(1000),
  })),
);
