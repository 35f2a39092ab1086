import {
  CachesDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readDir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {fromByteArray, toByteArray} from 'base64-js';

const resolvePath = path => `${CachesDirectoryPath}/${path}`;
const formatUri = path => encodeURI(`file://${resolvePath(path)}`);

/**
 * Files under the app's cache directory, which backups skip and the share
 * sheet may read. Paths are relative to it.
 */
export const files = {
  async findUri(path) {
    return (await exists(resolvePath(path))) ? formatUri(path) : null;
  },

  async readFile(path) {
    return toByteArray(await readFile(resolvePath(path), 'base64'));
  },

  /** Creates a new file and returns its URI. `path` never holds partial content. */
  async writeFile(path, bytes) {
    const targetPath = resolvePath(path);
    const temporaryPath = `${targetPath}.partial`;
    await mkdir(targetPath.slice(0, targetPath.lastIndexOf('/')));
    await writeFile(temporaryPath, fromByteArray(bytes), 'base64');
    await moveFile(temporaryPath, targetPath);
    return formatUri(path);
  },

  async listFiles(directory) {
    if (!(await exists(resolvePath(directory)))) {
      return [];
    }
    const entries = await readDir(resolvePath(directory));
    return entries.map(({name, size, mtime}) => ({
      path: `${directory}/${name}`,
      byteCount: size,
      modifiedAt: Number(mtime),
    }));
  },

  /** Removes a file or a directory, if it exists. */
  async remove(path) {
    if (await exists(resolvePath(path))) {
      await unlink(resolvePath(path));
    }
  },
};
