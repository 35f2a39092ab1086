import {existsSync} from 'node:fs';
import path from 'node:path';

const DIRECTORIES = {
  '.png': __dirname,
  '.webp': path.join(
    __dirname,
    '../../node_modules/@lobehub/fluent-emoji-3d/assets',
  ),
};

/** Finds a logo (PNG) or an item photo (WebP). Returns `{path, contentType}` or null. */
export function findPicture(fileName) {
  const {base, ext} = path.parse(fileName);
  const filePath = DIRECTORIES[ext] && path.join(DIRECTORIES[ext], base);
  return filePath && existsSync(filePath)
    ? {path: filePath, contentType: `image/${ext.slice(1)}`}
    : null;
}
